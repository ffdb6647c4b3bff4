import { millisecondsInMinute } from 'date-fns/constants';
import type { ApiErrorCode } from '../../api';

/** The sun moves about 5° in this time, enough to move a shadow off a pavement. */
const MAX_PLAN_AGE_MS = 20 * millisecondsInMinute;

/** Why stored figures could not be replaced. */
export type StoredCause = 'unreachable' | 'failed' | 'changed' | 'steps';

/** Whether the figures on screen are for the departure time. They are `outdated` once that time is long past. */
export type Freshness =
  | { status: 'current' | 'updating' | 'outdated' }
  | { status: 'stored'; storedAtMs: number; cause: StoredCause };

export function isPlanOutdated(departureAtMs: number, nowMs: number): boolean {
  return nowMs - departureAtMs > MAX_PLAN_AGE_MS;
}

export function getStoredCause(errorCode: ApiErrorCode): StoredCause {
  switch (errorCode) {
    case 'no_step_free_route':
      return 'steps';
    case 'route_not_matched':
    case 'outside_coverage':
      return 'changed';
    case 'unreachable':
      return 'unreachable';
    default:
      return 'failed';
  }
}

/** True when the figures were calculated for the departure time that the preview names. */
export function isEvaluated({ status }: Freshness): boolean {
  return status === 'current' || status === 'outdated';
}

/** True when the server's map contradicts the stored route, so its steps and slopes cannot be trusted. */
export function hasMapChanged(freshness: Freshness): boolean {
  return (
    freshness.status === 'stored' &&
    (freshness.cause === 'changed' || freshness.cause === 'steps')
  );
}
