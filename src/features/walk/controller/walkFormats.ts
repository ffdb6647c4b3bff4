import { z } from 'zod';
import type { RecordFormat } from '../../../storage';
import { plannedRouteSchema, routeSchema } from '../../routes';
import type { LegRoute } from '../core/course';
import type { Itinerary, Tracking } from '../core/types';
import { encodedTrackSchema } from '../history/track';
import {
  endReasonSchema,
  latLngSchema,
  stopSchema,
  vitalsSchema,
} from '../history/walkRecord';
import type { WalkDetails } from './walkData';

const number = z.number();
const optionalNumber = number.nullable();

function defineFormat<Value>(schema: z.ZodType<Value>): RecordFormat<Value> {
  return { version: 1, schema };
}

export const trackingSchema: z.ZodType<Tracking> = z.object({
  walkState: z.enum([
    'planned',
    'active',
    'paused',
    'returning',
    'completed',
    'abandoned',
  ]),
  ending: z.object({ reason: endReasonSchema, atMs: number }).nullable(),
  startedAtMs: number,
  lastMovedAtMs: number,
  lastTrackPointAtMs: number,
  pausedMs: number,
  pausedAtMs: optionalNumber,
  movingS: number,
  lastFix: latLngSchema
    .extend({
      timestampMs: number,
      accuracyM: number,
      headingDeg: optionalNumber,
      speedMps: optionalNumber,
    })
    .nullable(),
  motion: z
    .object({
      position: latLngSchema,
      isMoving: z.boolean(),
      headingDeg: optionalNumber,
      anchor: latLngSchema,
      anchorAtMs: number,
      slowSinceMs: optionalNumber,
      isSpeedIgnored: z.boolean(),
    })
    .nullable(),
  match: z.object({
    alongM: number,
    furthestM: number,
    offsetM: number,
    unmatchedM: number,
    suspectM: number,
  }),
  deviation: z.object({
    isOffRoute: z.boolean(),
    farSinceMs: optionalNumber,
    veryFarSinceMs: optionalNumber,
  }),
  approachM: number,
  odometer: z.object({
    distanceM: number,
    onRouteM: number,
    shadedM: number,
    countedPosition: latLngSchema.nullable(),
    countedAlongM: optionalNumber,
  }),
  announced: z.object({
    hasDeparted: z.boolean(),
    preparedM: number,
    instructedM: number,
    hazardM: number,
  }),
  plannedProgress: z.object({ alongM: number, distanceM: number }),
  reroute: z.object({
    status: z.enum(['idle', 'pending', 'failed']),
    requestedAtMs: number,
  }),
  earlyReturn: z.enum(['near_start', 'away', 'asking']),
});

const legRouteSchema: z.ZodType<LegRoute> = routeSchema
  .pick({
    polyline: true,
    distanceM: true,
    durationS: true,
    shadePct: true,
    maxGradePct: true,
    restStops: true,
    junctionIndexes: true,
    segments: true,
  })
  .extend({ mayOpposeOneWay: z.boolean().optional() });

const itinerarySchema: z.ZodType<Itinerary> = z.object({
  legs: z
    .array(
      z.discriminatedUnion('kind', [
        z.object({ kind: z.literal('planned'), startM: number }),
        z.object({
          kind: z.literal('rejoin'),
          route: legRouteSchema,
          rejoinM: number,
        }),
        z.object({
          kind: z.literal('stop'),
          route: legRouteSchema,
          stopId: z.string(),
        }),
        z.object({ kind: z.literal('return'), route: legRouteSchema }),
      ]),
    )
    .min(1),
  stops: z.array(stopSchema),
  returnTarget: z.enum(['start', 'destination']).nullable(),
});

export const PLAN_FORMAT = defineFormat(
  z.object({
    id: z.string(),
    startedAtMs: number,
    planned: plannedRouteSchema,
  }),
);

/** `revision` pairs an itinerary with the checkpoints whose distances refer to its first leg. */
export const ITINERARY_FORMAT = defineFormat(
  z.object({ revision: number, itinerary: itinerarySchema }),
);

export const CHECKPOINT_FORMAT = defineFormat(
  z.object({ revision: number, tracking: trackingSchema }),
);

export const TRACK_CHUNK_FORMAT = defineFormat(encodedTrackSchema);

export const DETAILS_FORMAT = defineFormat<WalkDetails>(
  z.object({
    forecast: z.object({
      hours: plannedRouteSchema.shape.weatherHours,
      fetchedAtMs: number,
    }),
    vitals: vitalsSchema,
    shareId: z.string().nullable(),
  }),
);
