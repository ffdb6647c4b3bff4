import { t } from '../../i18n';
import type { Units } from './measurement';

function roundDegrees(temperatureC: number, units: Units): number {
  return Math.round(
    units === 'metric' ? temperatureC : temperatureC * 1.8 + 32,
  );
}

/** "24°" or "75°". */
export function formatTemperature(temperatureC: number, units: Units): string {
  return `${roundDegrees(temperatureC, units)}°`;
}

/** "24 degrees", for speech and screen readers. */
export function formatSpokenTemperature(
  temperatureC: number,
  units: Units,
): string {
  return t('units:spoken.degrees', {
    count: roundDegrees(temperatureC, units),
  });
}
