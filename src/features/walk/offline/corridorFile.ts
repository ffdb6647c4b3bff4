import { z } from 'zod';
import type { Corridor } from '../../../api';
import type { FileStore } from '../../../platform';
import {
  decodeRecord,
  encodeRecord,
  type RecordFormat,
} from '../../../storage';

const CORRIDOR_PATH = 'corridors/latest.json';

export interface StoredCorridor {
  /** Identifies the route and persona that the corridor was built for. */
  routeKey: string;
  departureMs: number;
  corridor: Corridor;
}

// Checking each of a million numbers would take seconds. Building the graph checks the structure.
const CORRIDOR_FORMAT: RecordFormat<StoredCorridor> = {
  version: 1,
  schema: z.object({
    routeKey: z.string(),
    departureMs: z.number(),
    corridor: z.custom<Corridor>(),
  }),
};

export function writeCorridor(
  files: FileStore,
  stored: StoredCorridor,
): Promise<void> {
  return files.writeText(CORRIDOR_PATH, encodeRecord(CORRIDOR_FORMAT, stored));
}

/** Resolves to null when the file is missing, corrupt or for another route. */
export async function readCorridor(
  files: FileStore,
  routeKey: string,
): Promise<StoredCorridor | null> {
  const text = await files.readText(CORRIDOR_PATH).catch(() => null);
  const stored = decodeRecord(CORRIDOR_FORMAT, text ?? '');
  return stored?.routeKey === routeKey ? stored : null;
}
