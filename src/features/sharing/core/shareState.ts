import { z } from 'zod';
import type { RecordFormat } from '../../../storage';

const pingSchema = z.object({
  lat: z.number(),
  lng: z.number(),
  ts: z.string(),
  status: z.enum(['moving', 'stationary', 'paused', 'returning']),
});

const activeShareSchema = z.object({
  id: z.string(),
  url: z.string(),
  /** The route that the user agreed to share. A walk on another route is not shared. */
  plannedPolyline: z.string(),
  /** Null until a walk starts. The share then belongs to that walk only. */
  walkId: z.string().nullable(),
  /** On the device's clock, which can differ from the server's. */
  expiresAtMs: z.number(),
  isExpiring: z.boolean(),
  /** The newest ping, whether delivered or not. */
  lastPing: pingSchema.nullable(),
  /** Oldest first. */
  queuedPings: z.array(pingSchema),
  queuedPolyline: z.string().nullable(),
});

const queuedEndSchema = z.object({
  shareId: z.string(),
  reason: z.enum(['arrived', 'ended', 'abandoned', 'revoked']),
  expiresAtMs: z.number(),
});

const audienceSchema = z.object({
  displayName: z.string(),
  watcherLabels: z.array(z.string()),
});

const lapseReasonSchema = z.enum(['linkClosed', 'otherRoute']);

const shareStateSchema = z.object({
  share: activeShareSchema.nullable(),
  /** Shares that are over on the device, but not yet on the server. */
  queuedEnds: z.array(queuedEndSchema),
  /** Of the current share, or else of the last one, as the form's defaults. */
  audience: audienceSchema,
  /** Why the walk in progress is not shared, although the user made a link and did not stop it. */
  lapseReason: lapseReasonSchema.nullable(),
});

export type ActiveShare = z.infer<typeof activeShareSchema>;
export type QueuedEnd = z.infer<typeof queuedEndSchema>;
export type Audience = z.infer<typeof audienceSchema>;
export type LapseReason = z.infer<typeof lapseReasonSchema>;
export type ShareState = z.infer<typeof shareStateSchema>;

export const INITIAL_SHARE_STATE: ShareState = {
  share: null,
  queuedEnds: [],
  audience: { displayName: '', watcherLabels: [] },
  lapseReason: null,
};

export const SHARE_STATE_FORMAT: RecordFormat<ShareState> = {
  version: 1,
  schema: shareStateSchema,
};
