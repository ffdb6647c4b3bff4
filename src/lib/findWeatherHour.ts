import { millisecondsInHour } from 'date-fns/constants';

/** Returns the forecast hour that contains `timeMs`, or null when `hours` has none. */
export function findWeatherHour<Hour extends { time: string }>(
  hours: readonly Hour[],
  timeMs: number,
): Hour | null {
  const hour = hours.find(({ time }) => {
    const elapsedMs = timeMs - Date.parse(time);
    return elapsedMs >= 0 && elapsedMs < millisecondsInHour;
  });
  return hour ?? null;
}
