import { t } from '../../i18n';
import {
  joinMeasurement,
  METRES_PER_FOOT,
  METRES_PER_MILE,
  roundToStep,
  type Measurement,
  type Units,
} from './measurement';

interface RoundedDistance {
  count: number;
  unit: 'm' | 'km' | 'ft' | 'mi';
}

const SHORT_UNITS = {
  metric: { unit: 'm', lengthM: 1 },
  imperial: { unit: 'ft', lengthM: METRES_PER_FOOT },
} as const;

const LONG_UNITS = {
  metric: { unit: 'km', lengthM: 1000 },
  imperial: { unit: 'mi', lengthM: METRES_PER_MILE },
} as const;

/** From this many metres or feet, a distance is given in kilometres or miles. */
const SHORT_UNIT_LIMIT = 1000;

function roundLongDistance(distanceM: number, units: Units): RoundedDistance {
  const { unit, lengthM } = LONG_UNITS[units];
  const count = distanceM / lengthM;
  return { count: Number(count.toFixed(count < 100 ? 1 : 0)), unit };
}

function roundDistance(distanceM: number, units: Units): RoundedDistance {
  const { unit, lengthM } = SHORT_UNITS[units];
  const exactCount = distanceM / lengthM;
  const count = roundToStep(exactCount, exactCount < 10 ? 1 : 10);
  return count < SHORT_UNIT_LIMIT
    ? { count, unit }
    : roundLongDistance(distanceM, units);
}

function toMeasurement({ count, unit }: RoundedDistance): Measurement {
  return { value: String(count), unit: t(`units:symbols.${unit}`) };
}

/** `{ value: '320', unit: 'm' }` or `{ value: '1.2', unit: 'km' }`. */
export function getDistanceParts(distanceM: number, units: Units): Measurement {
  return toMeasurement(roundDistance(distanceM, units));
}

/** Like `getDistanceParts`, but always in kilometres or miles, for totals and goals. */
export function getLongDistanceParts(
  distanceM: number,
  units: Units,
): Measurement {
  return toMeasurement(roundLongDistance(distanceM, units));
}

/** "320 m", "1.2 km", "500 ft" or "0.7 mi". */
export function formatDistance(distanceM: number, units: Units): string {
  return joinMeasurement(getDistanceParts(distanceM, units));
}

/** "300 metres" or "1.2 miles", for speech and screen readers. */
export function formatSpokenDistance(distanceM: number, units: Units): string {
  const { count, unit } = roundDistance(distanceM, units);
  return t(`units:spoken.${unit}`, { count });
}

/** "114 m" or "374 ft", to the nearest whole unit. */
export function formatElevation(elevationM: number, units: Units): string {
  const { unit, lengthM } = SHORT_UNITS[units];
  return joinMeasurement(
    toMeasurement({ count: Math.round(elevationM / lengthM), unit }),
  );
}

/** `{ value: '12:30', unit: '/km' }`. `speedMps` must be above zero. */
export function getPaceParts(speedMps: number, units: Units): Measurement {
  const { unit, lengthM } = LONG_UNITS[units];
  const paceS = Math.round(lengthM / speedMps);
  const seconds = String(paceS % 60).padStart(2, '0');
  return {
    value: `${Math.floor(paceS / 60)}:${seconds}`,
    unit: `/${t(`units:symbols.${unit}`)}`,
  };
}

/** "18 km/h" or "11 mph". */
export function formatSpeed(speedKph: number, units: Units): string {
  return joinMeasurement({
    value: String(Math.round((speedKph * 1000) / LONG_UNITS[units].lengthM)),
    unit: t(units === 'metric' ? 'units:symbols.kph' : 'units:symbols.mph'),
  });
}
