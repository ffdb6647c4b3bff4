import { millisecondsInHour } from 'date-fns/constants';
import { z } from 'zod';
import {
  getApiErrorCode,
  type HourPlan,
  type HourPlanRequest,
  type Persona,
} from '../../api';
import type { LatLng } from '../../lib/geo';
import type { Services } from '../../services';
import { getRecordStorage, type RecordFormat } from '../../storage';
import type { Profile } from '../profile';
import {
  noticeSchema,
  weatherHourSchema,
  weightingSchema,
  type PlannedRoute,
} from '../routes';

export const MAX_FORECAST_AGE_MS = 6 * millisecondsInHour;
/** About 100 m, so that GPS drift does not make a new request. */
const LOCATION_DECIMALS = 3;

/** What the hours are ranked for. */
export type HourPlanTarget =
  | { kind: 'route'; planned: PlannedRoute }
  | { kind: 'area'; location: LatLng; persona: Persona; name: string | null };

/** Each consumer keeps its last plan on the device, for use with no signal. */
export type HourPlanConsumer = 'home' | 'planner' | 'notice';

export interface LoadedHourPlan extends HourPlan {
  /** True when the server was unreachable and this is the stored plan, without the hours that have passed. */
  isStored: boolean;
}

const STORED_PLAN_FORMAT: RecordFormat<{ requestKey: string; plan: HourPlan }> =
  {
    version: 1,
    schema: z.object({
      requestKey: z.string(),
      plan: z.object({
        weighting: weightingSchema,
        notices: z.array(noticeSchema),
        forecastFetchedAt: z.string().nullable(),
        hours: z.array(
          z.object({
            time: z.string(),
            rank: z.number().nullable(),
            score: z.number(),
            shadePct: z.number(),
            isDaylight: z.boolean(),
            weighting: weightingSchema,
            weather: weatherHourSchema.optional(),
          }),
        ),
      }),
    }),
  };

export function buildHourPlanRequest(
  target: HourPlanTarget,
  { hasBikeLights, seasonOverride }: Profile,
  startMs: number,
): HourPlanRequest {
  const common = {
    startAt: new Date(startMs).toISOString(),
    hasBikeLights,
    seasonOverride,
  };
  if (target.kind === 'route') {
    return {
      ...common,
      polyline: target.planned.route.polyline,
      persona: target.planned.persona,
    };
  }
  const roundCoordinate = (degrees: number) =>
    Number(degrees.toFixed(LOCATION_DECIMALS));
  const { lat, lng } = target.location;
  return {
    ...common,
    location: { lat: roundCoordinate(lat), lng: roundCoordinate(lng) },
    persona: target.persona,
  };
}

export function isForecastFresh(
  { forecastFetchedAt }: HourPlan,
  timeMs: number,
): boolean {
  return (
    forecastFetchedAt !== null &&
    timeMs - Date.parse(forecastFetchedAt) <= MAX_FORECAST_AGE_MS
  );
}

/** Falls back to the consumer's stored plan for the same target while its forecast is at most 6 hours old. */
export async function loadHourPlan(
  services: Services,
  request: HourPlanRequest,
  consumer: HourPlanConsumer,
): Promise<LoadedHourPlan> {
  const records = getRecordStorage(services);
  const storageKey = `hourPlan/${consumer}`;
  const { startAt, ...targetFields } = request;
  const requestKey = JSON.stringify(targetFields);
  try {
    const plan = await services.weatherSource.rankHours(request);
    records.writeRecord(storageKey, STORED_PLAN_FORMAT, { requestKey, plan });
    return { ...plan, isStored: false };
  } catch (error) {
    const stored =
      getApiErrorCode(error) === 'unreachable'
        ? await records.readRecord(storageKey, STORED_PLAN_FORMAT)
        : null;
    if (
      stored?.requestKey !== requestKey ||
      !isForecastFresh(stored.plan, services.clock.now())
    )
      throw error;
    const hours = stored.plan.hours.filter(
      ({ time }) => Date.parse(time) >= Date.parse(startAt),
    );
    if (hours.length === 0) throw error;
    return { ...stored.plan, hours, isStored: true };
  }
}
