import { millisecondsInHour } from 'date-fns/constants';
import type { WeatherHour } from '../../api';
import type { PlannedRoute } from '../routes';
import { getMaxSafeTempC } from './breeds';

/** The heat advisory begins this far below the breed's limit. */
const HEAT_MARGIN_C = 3;
/** From this air temperature, asphalt in the sun can burn paws. */
const HOT_ASPHALT_AIR_C = 25;

type Temperatures = Pick<WeatherHour, 'tempC' | 'feelsC'>;

function findHighest(values: (number | null)[]): number | null {
  const knownValues = values.filter(value => value !== null);
  return knownValues.length > 0 ? Math.max(...knownValues) : null;
}

/** The highest air or feels-like temperature of `hours`. Null when none is known. */
export function getPeakTempC(hours: Temperatures[]): number | null {
  return findHighest(hours.flatMap(hour => [hour.tempC, hour.feelsC]));
}

export function isTooWarm(breedId: number | null, peakTempC: number): boolean {
  return peakTempC >= getMaxSafeTempC(breedId) - HEAT_MARGIN_C;
}

export function isAsphaltHot({ tempC }: Temperatures): boolean {
  return tempC !== null && tempC >= HOT_ASPHALT_AIR_C;
}

export interface RouteAdvisories {
  /** Null without a forecast, when neither advisory can be checked. */
  peakTempC: number | null;
  hasHeatAdvisory: boolean;
  hasAsphaltAdvisory: boolean;
}

/** Applies both rules to the forecast hours that the walk overlaps. */
export function getRouteAdvisories(
  { departureAt, route, weatherHours }: PlannedRoute,
  breedId: number | null,
): RouteAdvisories {
  const startMs = Date.parse(departureAt);
  const endMs = startMs + route.durationS * 1000;
  const hours = weatherHours.filter(
    hour =>
      Date.parse(hour.time) < endMs &&
      Date.parse(hour.time) + millisecondsInHour > startMs,
  );
  const peakTempC = getPeakTempC(hours);
  return {
    peakTempC,
    hasHeatAdvisory: peakTempC !== null && isTooWarm(breedId, peakTempC),
    hasAsphaltAdvisory: route.sunlitAsphaltM > 0 && hours.some(isAsphaltHot),
  };
}
