import { z } from 'zod';
import type { Persona, Route, RoutePlan, WeatherHour } from '../../api';
import { PERSONAS } from '../profile';

const segmentSchema = z.object({
  startIndex: z.int(),
  endIndex: z.int(),
  lengthM: z.number(),
  durationS: z.number(),
  exposure: z.enum(['shaded', 'partial', 'exposed']),
  shadePct: z.number(),
  streetSide: z.enum(['left', 'right', 'center']),
  gradePct: z.number().nullable(),
  isOverGradeCap: z.boolean(),
  hasSteps: z.boolean(),
  surface: z.enum(['asphalt', 'grass', 'dirt', 'paved']),
  isRough: z.boolean(),
  isWindSheltered: z.boolean(),
  streetName: z.string(),
  wayKind: z.enum([
    'street',
    'sidewalk',
    'crossing',
    'path',
    'park_path',
    'plaza',
    'steps',
    'lift',
    'bridge',
    'tunnel',
  ]),
});

const amenitySchema = z.object({
  kind: z.enum(['bench', 'shelter', 'picnic_table', 'water', 'toilets']),
  lat: z.number(),
  lng: z.number(),
  distanceAlongM: z.number(),
  isShaded: z.boolean(),
});

/** Validates a stored route. The constraint fails to compile when the API's `Route` gains a field. */
export const routeSchema = z.object({
  polyline: z.string().min(1),
  distanceM: z.number(),
  durationS: z.number(),
  shadePct: z.number(),
  comfortScore: z.number(),
  maxGradePct: z.number().nullable(),
  longestRestGapM: z.number(),
  sunlitAsphaltM: z.number(),
  restStops: z.array(amenitySchema),
  amenities: z.array(amenitySchema),
  elevationProfile: z.array(
    z.object({ distanceAlongM: z.number(), elevationM: z.number().nullable() }),
  ),
  junctionIndexes: z.array(z.int()),
  segments: z.array(segmentSchema).min(1),
}) satisfies z.ZodType<Route>;

export const weatherHourSchema: z.ZodType<WeatherHour> = z.object({
  time: z.string(),
  tempC: z.number().nullable(),
  feelsC: z.number().nullable(),
  uv: z.number().nullable(),
  windKph: z.number().nullable(),
  cloudPct: z.number().nullable(),
  precipitationProbabilityPct: z.number().nullable(),
  isThunderstorm: z.boolean(),
  isDay: z.boolean(),
});

export const weightingSchema = z.enum(['summer', 'winter', 'neutral']);

export const noticeSchema = z.enum([
  'shade_geometry_only',
  'weather_stale',
  'sun_down',
  'grades_estimated',
  'grades_unknown',
  'grade_cap_exceeded',
  'steps_unavoidable',
]);

export const plannedRouteSchema = z.object({
  id: z.string(),
  name: z.string(),
  mode: z.enum(['ab', 'loop']),
  persona: z.enum(PERSONAS),
  /** RFC 3339. The shade, the notices and the weather are for this time. */
  departureAt: z.string(),
  route: routeSchema,
  weighting: weightingSchema,
  gradeCapPct: z.number(),
  notices: z.array(noticeSchema),
  /** From the hour of departure. Empty without a forecast. */
  weatherHours: z.array(weatherHourSchema),
  /** The shortest route between the same points. Null for a loop and for a repeat. */
  shortest: z
    .object({
      distanceM: z.number(),
      durationS: z.number(),
      shadePct: z.number(),
    })
    .nullable(),
});

/** A route with everything that its preview and its walk need. It holds no graph identifiers. */
export type PlannedRoute = z.infer<typeof plannedRouteSchema>;

export type RouteMode = PlannedRoute['mode'];

type RouteIdentity = Pick<
  PlannedRoute,
  'id' | 'name' | 'mode' | 'persona' | 'departureAt'
>;

export function createPlannedRoute(
  { id, name, mode, persona, departureAt }: RouteIdentity,
  route: Route,
  plan: RoutePlan,
): PlannedRoute {
  const { weighting, gradeCapPct, notices, weatherHours, shortestRoute } = plan;
  const shortest = shortestRoute
    ? {
        distanceM: shortestRoute.distanceM,
        durationS: shortestRoute.durationS,
        shadePct: shortestRoute.shadePct,
      }
    : null;
  return {
    id,
    name,
    mode,
    persona,
    departureAt,
    route,
    weighting,
    gradeCapPct,
    notices,
    weatherHours,
    shortest,
  };
}

/** True for the personas whose preview leads with slopes, steps and rest stops. */
export function needsGentleRoute(persona: Persona): boolean {
  return persona === 'senior' || persona === 'stroller';
}
