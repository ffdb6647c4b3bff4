import { z } from 'zod';

/** Increase it for any change that the other side's schema would reject or misread. */
export const PROTOCOL_VERSION = 1;

export const STOP_CHOICES = ['coffee', 'water', 'restroom', 'home'] as const;
export type StopChoice = (typeof STOP_CHOICES)[number];

const walkSchema = z.object({
  id: z.string(),
  state: z.enum(['active', 'paused', 'returning']),
  isCycling: z.boolean(),
  distanceM: z.number(),
  durationS: z.number(),
  /** Average over the moving time. Null until enough distance is covered. */
  speedMps: z.number().positive().nullable(),
  heartRateBpm: z.number().nullable(),
  guardianLevel: z.enum(['easy', 'building', 'high', 'unavailable']),
  strain: z.number(),
  isPromptOpen: z.boolean(),
});

const nextWalkSchema = z.object({
  /** The id that the walk will have. */
  id: z.string(),
  name: z.string(),
  distanceM: z.number(),
  durationS: z.number(),
});

const snapshotSchema = z.object({
  units: z.enum(['metric', 'imperial']),
  walk: walkSchema.nullable(),
  /** What Start would begin. Null during a walk, and when there is no route. */
  nextWalk: nextWalkSchema.nullable(),
});

const actionSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.enum(['start', 'end', 'resume', 'acceptReturn', 'dismissReturn']),
  }),
  z.object({ type: z.literal('addStop'), choice: z.enum(STOP_CHOICES) }),
]);

const commandSchema = z.object({
  /** Increases with each command. */
  id: z.number(),
  action: actionSchema,
  /** The walk that the user was looking at. The phone refuses a command for any other. */
  walkId: z.string(),
  /** The revision of the state that the user was looking at. */
  stateRevision: z.number(),
});

const resultSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('done') }),
  z.object({
    status: z.enum(['failed', 'needs_phone', 'offline', 'nothing_nearby']),
  }),
  z.object({
    status: z.literal('stop_added'),
    name: z.string(),
    /** 0 for a stop that is on the way. */
    addedDurationS: z.number(),
  }),
]);

/** Phone to wearable. It carries the whole state, so any one message repairs all earlier losses. */
const stateMessageSchema = z.object({
  revision: z.number(),
  snapshot: snapshotSchema,
  /** `result` is null while the command is running. */
  lastCommand: z
    .object({ id: z.number(), result: resultSchema.nullable() })
    .nullable(),
});

/** Wearable to phone, periodically. It repeats `command` until a state reports its result. */
const pollMessageSchema = z.object({
  revision: z.number(),
  heartRateBpm: z.number().nullable(),
  command: commandSchema.nullable(),
});

const envelopeSchema = z.object({ version: z.number(), body: z.unknown() });

export type WalkSnapshot = z.infer<typeof walkSchema>;
export type NextWalk = z.infer<typeof nextWalkSchema>;
export type Snapshot = z.infer<typeof snapshotSchema>;
export type Action = z.infer<typeof actionSchema>;
export type Command = z.infer<typeof commandSchema>;
export type CommandResult = z.infer<typeof resultSchema>;
export type StateMessage = z.infer<typeof stateMessageSchema>;
export type PollMessage = z.infer<typeof pollMessageSchema>;

export function encodeMessage(body: StateMessage | PollMessage): string {
  return JSON.stringify({ version: PROTOCOL_VERSION, body });
}

function decodeMessage<Body>(text: string, schema: z.ZodType<Body>) {
  try {
    const { version, body } = envelopeSchema.parse(JSON.parse(text));
    return version === PROTOCOL_VERSION
      ? schema.parse(body)
      : ('incompatible' as const);
  } catch {
    return 'malformed' as const;
  }
}

export const decodeState = (text: string) =>
  decodeMessage(text, stateMessageSchema);
export const decodePoll = (text: string) =>
  decodeMessage(text, pollMessageSchema);

/** The walk that a command must name: the active one, or else the next one. */
export function getTargetWalkId({
  walk,
  nextWalk,
}: Snapshot): string | undefined {
  return (walk ?? nextWalk)?.id;
}
