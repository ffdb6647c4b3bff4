import { z } from 'zod';

/** How one kind of record is stored. Raise `version` when `schema` no longer accepts stored data. */
export interface RecordFormat<Value> {
  version: number;
  schema: z.ZodType<Value>;
  /** Converts the data of an earlier version. The result is validated by `schema`. */
  migrate?(data: unknown, storedVersion: number): unknown;
}

const envelopeSchema = z.object({ version: z.number(), data: z.unknown() });

export function encodeRecord<Value>(
  format: RecordFormat<Value>,
  value: Value,
): string {
  return JSON.stringify({ version: format.version, data: value });
}

/** Returns null when `text` is not JSON, has a version that cannot be migrated, or fails validation. */
export function decodeRecord<Value>(
  format: RecordFormat<Value>,
  text: string,
): Value | null {
  try {
    const { version, data } = envelopeSchema.parse(JSON.parse(text));
    if (version === format.version) {
      return format.schema.parse(data);
    }
    return version < format.version && format.migrate
      ? format.schema.parse(format.migrate(data, version))
      : null;
  } catch {
    return null;
  }
}
