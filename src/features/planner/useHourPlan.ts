import { skipToken, useQuery } from '@tanstack/react-query';
import { getApiErrorCode, type Persona } from '../../api';
import { getHourStartMs } from '../../lib/getHourStartMs';
import {
  useLocationPermission,
  useNow,
  usePositionQuery,
  useServices,
} from '../../services';
import { useProfile } from '../profile';
import { useBuilder, useFavouriteRoute } from '../routes';
import {
  buildHourPlanRequest,
  loadHourPlan,
  type HourPlanConsumer,
  type HourPlanTarget,
  type LoadedHourPlan,
} from './hourPlanSource';

export type HourPlanProblem =
  | 'locationOff'
  | 'noPosition'
  | 'outsideCoverage'
  | 'routeChanged'
  | 'offline'
  | 'failed';

export type HourPlanState =
  | { status: 'loading' }
  | { status: 'unavailable'; problem: HourPlanProblem }
  | { status: 'ready'; plan: LoadedHourPlan };

export interface HourPlanResult {
  target: HourPlanTarget | null;
  state: HourPlanState;
  /** Asks for the location permission when that is the problem, and otherwise loads again. */
  retry(): void;
}

function getProblem(error: unknown): HourPlanProblem {
  switch (getApiErrorCode(error)) {
    case 'outside_coverage':
      return 'outsideCoverage';
    case 'route_not_matched':
      return 'routeChanged';
    case 'unreachable':
      return 'offline';
    default:
      return 'failed';
  }
}

/** Ranks the next 24 hours for `preferredTarget`, else for the streets around the user as `persona`. */
export function useHourPlan(
  preferredTarget: HourPlanTarget | null,
  consumer: HourPlanConsumer,
  persona?: Persona,
): HourPlanResult {
  const services = useServices();
  const profile = useProfile();
  const hourStartMs = getHourStartMs(useNow());
  const permission = useLocationPermission();
  const location = usePositionQuery();
  const target: HourPlanTarget | null =
    preferredTarget ??
    (location.position && {
      kind: 'area',
      location: location.position,
      persona: persona ?? profile.persona,
      name: null,
    });
  const request = target && buildHourPlanRequest(target, profile, hourStartMs);
  const { data, error, refetch } = useQuery({
    queryKey: ['hourPlan', consumer, request],
    queryFn: request
      ? () => loadHourPlan(services, request, consumer)
      : skipToken,
    // A stored plan counts as a fresh result, and says that the phone is offline.
    refetchOnReconnect: ({ state }) => (state.data?.isStored ? 'always' : true),
  });

  if (target) {
    const fallback: HourPlanState = error
      ? { status: 'unavailable', problem: getProblem(error) }
      : { status: 'loading' };
    return {
      target,
      state: data ? { status: 'ready', plan: data } : fallback,
      retry: () => refetch(),
    };
  }
  if (permission.isOff) {
    return {
      target,
      state: { status: 'unavailable', problem: 'locationOff' },
      retry: permission.requestAccess,
    };
  }
  const state: HourPlanState = location.hasFailed
    ? { status: 'unavailable', problem: 'noPosition' }
    : { status: 'loading' };
  return { target, state, retry: location.retry };
}

/** The planner's hours: for the current route, else the favourite, else the streets around the builder's start. */
export function usePlannerHours(): HourPlanResult {
  const { lastPlanned, start, persona } = useBuilder();
  const favourite = useFavouriteRoute();
  const planned = lastPlanned ?? favourite;
  const startArea: HourPlanTarget | null =
    start?.kind === 'place'
      ? { kind: 'area', location: start.position, persona, name: start.name }
      : null;
  return useHourPlan(
    planned ? { kind: 'route', planned } : startArea,
    'planner',
    persona,
  );
}
