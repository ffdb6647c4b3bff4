import { t } from '../../i18n';
import { joinMeasurement, type Measurement } from './measurement';

interface DurationTerm {
  count: number;
  unit: 'h' | 'min';
}

/** Rounds to minutes. A duration above zero is at least 1 minute. */
function splitDuration(durationS: number): DurationTerm[] {
  const totalMinutes =
    durationS > 0 ? Math.max(1, Math.round(durationS / 60)) : 0;
  const hours: DurationTerm = {
    count: Math.floor(totalMinutes / 60),
    unit: 'h',
  };
  const minutes: DurationTerm = { count: totalMinutes % 60, unit: 'min' };
  if (hours.count === 0) {
    return [minutes];
  }
  return minutes.count === 0 ? [hours] : [hours, minutes];
}

/** "15 min", "2 h" or "1 h 20 min". */
export function formatDuration(durationS: number): string {
  return splitDuration(durationS)
    .map(({ count, unit }) =>
      joinMeasurement({
        value: String(count),
        unit: t(`units:symbols.${unit}`),
      }),
    )
    .join(' ');
}

/** `{ value: '15', unit: 'min' }` or `{ value: '1:05', unit: 'h' }`. */
export function getDurationParts(durationS: number): Measurement {
  const [first, minutes] = splitDuration(durationS);
  return {
    value: minutes
      ? `${first.count}:${String(minutes.count).padStart(2, '0')}`
      : String(first.count),
    unit: t(`units:symbols.${first.unit}`),
  };
}

/** "1 hour 20 minutes", for speech and screen readers. */
export function formatSpokenDuration(durationS: number): string {
  return splitDuration(durationS)
    .map(({ count, unit }) => t(`units:spoken.${unit}`, { count }))
    .join(' ');
}

/** "just now" for under a minute, then "5 min ago". */
export function formatTimeAgo(timeMs: number, nowMs: number): string {
  const elapsedS = (nowMs - timeMs) / 1000;
  return elapsedS < 60
    ? t('units:ago.now')
    : t('units:ago.duration', { duration: formatDuration(elapsedS) });
}
