import { z } from 'zod';
import type { RecordFormat } from '../../../storage';
import { PERSONAS } from '../../profile';
import { plannedRouteSchema } from '../../routes';
import { encodedTrackSchema } from './track';

export const latLngSchema = z.object({ lat: z.number(), lng: z.number() });

export const stopSchema = latLngSchema.extend({
  id: z.string(),
  name: z.string(),
  kind: z.enum(['category', 'address']),
  reachedAtMs: z.number().nullable(),
});

export const endReasonSchema = z.enum(['arrived', 'ended', 'abandoned']);

/** Health figures. They stay on the device: never put them in a request, a log or an export. */
export const vitalsSchema = z.object({
  avgHr: z.number().nullable(),
  maxStrain: z.number().nullable(),
  strainSeries: z.array(z.object({ elapsedS: z.number(), strain: z.number() })),
});

export type Vitals = z.infer<typeof vitalsSchema>;

export const NO_VITALS: Vitals = {
  avgHr: null,
  maxStrain: null,
  strainSeries: [],
};

/** What lists, rings and badges need of a finished walk. */
export const walkEntrySchema = z.object({
  id: z.string(),
  routeId: z.string(),
  name: z.string(),
  persona: z.enum(PERSONAS),
  state: z.enum(['completed', 'abandoned']),
  endReason: endReasonSchema,
  startedAtMs: z.number(),
  endedAtMs: z.number(),
  distanceM: z.number(),
  /** Without pauses. */
  durationS: z.number(),
  /** Without pauses and rests. */
  movingS: z.number(),
  /** Null when no part of the walk was on a route, or when the sun was down. */
  shadePct: z.number().nullable(),
  /** The track, or the planned route when the walker hardly moved, in a few dozen points. */
  thumbnailPolyline: z.string(),
});

export type WalkEntry = z.infer<typeof walkEntrySchema>;

const walkRecordSchema = walkEntrySchema.extend({
  ...vitalsSchema.shape,
  /** A snapshot, so that deleting the saved route leaves the walk whole. */
  planned: plannedRouteSchema,
  track: encodedTrackSchema,
  stops: z.array(stopSchema),
  shareId: z.string().nullable(),
});

export type WalkRecord = z.infer<typeof walkRecordSchema>;

export const WALK_RECORD_FORMAT: RecordFormat<WalkRecord> = {
  version: 1,
  schema: walkRecordSchema,
};
