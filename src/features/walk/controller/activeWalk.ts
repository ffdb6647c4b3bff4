import type { Persona, Segment, WeatherHour } from '../../../api';
import { findWeatherHour } from '../../../lib/findWeatherHour';
import type { Units } from '../../../lib/format';
import { encodePolyline, sliceLine, type LatLng } from '../../../lib/geo';
import type { LocationErrorCode, LocationFix } from '../../../platform';
import type { PlannedRoute } from '../../routes';
import { getSegmentAt } from '../core/course';
import {
  getActiveDurationS,
  getRemaining,
  getSnappedPosition,
} from '../core/progress';
import type {
  NavigationState,
  ReturnTarget,
  Stop,
  WalkState,
} from '../core/types';
import type { Conditions } from './cueText';
import type { WalkData, WalkDetails } from './walkData';

const MAX_FORECAST_AGE_MS = 6 * 3_600_000;
const MAX_GOOD_FIX_AGE_MS = 15_000;
const MAX_GOOD_ACCURACY_M = 30;
const NO_HOURS: WeatherHour[] = [];

export type GpsStatus = 'waiting' | 'good' | 'weak' | 'denied';

/** The walk in progress. It is replaced on each fix, each command, and at least every 5 s. */
export interface ActiveWalk extends Pick<WalkDetails, 'vitals' | 'shareId'> {
  id: string;
  planned: PlannedRoute;
  persona: Persona;
  /** `active`, `paused` or `returning`. */
  state: WalkState;
  /** Not null while heading back, also during a pause. */
  returnTarget: ReturnTarget | null;
  startedAtMs: number;
  updatedAtMs: number;
  /** Snapped to the route while close to it. Null before the first fix. */
  position: LatLng | null;
  /** The last fix that passed the filter. */
  lastFix: LocationFix | null;
  headingDeg: number | null;
  isMoving: boolean;
  isOffRoute: boolean;
  gpsStatus: GpsStatus;
  distanceM: number;
  /** Without pauses. */
  durationS: number;
  /** Without pauses and rests. */
  movingS: number;
  remainingM: number;
  remainingS: number;
  /** The segment being walked. Null off the route and before the first fix. */
  segment: Segment | null;
  /** Empty without a forecast, or when it is over 6 hours old. */
  forecastHours: WeatherHour[];
  /** The forecast for `updatedAtMs`. */
  weather: WeatherHour | null;
  /** From the forecast, or else from the plan. */
  isSunDown: boolean;
  stops: Stop[];
  /** The line of the current leg. The array changes only when the leg does. */
  legPoints: readonly LatLng[];
  legProgressM: number;
  /** `navigation.legs` changes identity only when the way ahead or its guidance changes. */
  navigation: NavigationState;
}

function getGpsStatus(
  lastFix: LocationFix | null,
  locationError: LocationErrorCode | null,
  nowMs: number,
): GpsStatus {
  if (locationError === 'permission_denied') {
    return 'denied';
  }
  if (lastFix === null) {
    return 'waiting';
  }
  const isRecent = nowMs - lastFix.timestampMs <= MAX_GOOD_FIX_AGE_MS;
  return isRecent && lastFix.accuracyM <= MAX_GOOD_ACCURACY_M ? 'good' : 'weak';
}

export function buildActiveWalk(
  { id, planned, navigation, details }: WalkData,
  nowMs: number,
  locationError: LocationErrorCode | null = null,
): ActiveWalk {
  const { lastFix, motion, match, deviation } = navigation;
  const { course } = navigation.legs[0];
  const remaining = getRemaining(navigation);
  const { hours, fetchedAtMs } = details.forecast;
  const forecastHours =
    nowMs - fetchedAtMs <= MAX_FORECAST_AGE_MS ? hours : NO_HOURS;
  const weather = findWeatherHour(forecastHours, nowMs);
  return {
    id,
    planned,
    persona: planned.persona,
    state: navigation.walkState,
    returnTarget: navigation.returnTarget,
    startedAtMs: navigation.startedAtMs,
    updatedAtMs: nowMs,
    position: getSnappedPosition(navigation),
    lastFix,
    headingDeg: motion?.headingDeg ?? null,
    isMoving: motion?.isMoving ?? false,
    isOffRoute: deviation.isOffRoute,
    gpsStatus: getGpsStatus(lastFix, locationError, nowMs),
    distanceM: navigation.odometer.distanceM,
    durationS: getActiveDurationS(navigation, nowMs),
    movingS: navigation.movingS,
    remainingM: remaining.distanceM,
    remainingS: remaining.durationS,
    segment:
      lastFix && !deviation.isOffRoute
        ? getSegmentAt(course, match.alongM)
        : null,
    forecastHours,
    weather,
    isSunDown: weather ? !weather.isDay : planned.notices.includes('sun_down'),
    stops: navigation.stops,
    legPoints: course.line.points,
    legProgressM: match.furthestM,
    vitals: details.vitals,
    shareId: details.shareId,
    navigation,
  };
}

export function getConditions(
  { planned, weather, isSunDown }: ActiveWalk,
  units: Units,
): Conditions {
  return {
    units,
    persona: planned.persona,
    weighting: planned.weighting,
    weather,
    isSunDown,
  };
}

/** Encodes every leg of the way ahead as one line. Its cost grows with the route. */
export function encodeWayAhead({ navigation }: ActiveWalk): string {
  return encodePolyline(
    navigation.legs.flatMap(({ course: { line }, startM }) =>
      sliceLine(line, startM, line.lengthM),
    ),
  );
}
