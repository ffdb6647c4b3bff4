import { t } from '../../i18n';
import {
  formatDay,
  formatDistance,
  formatDuration,
  formatTime,
  type Units,
} from '../../lib/format';
import type { WalkEntry } from '../walk';

const SEPARATOR = ' · ';

/** "1.8 km · 22 min". */
export function formatLength(
  { distanceM, durationS }: { distanceM: number; durationS: number },
  units: Units,
): string {
  return [formatDistance(distanceM, units), formatDuration(durationS)].join(
    SEPARATOR,
  );
}

/** "Today · 4:05 PM". */
export function formatWalkStart(
  { startedAtMs }: WalkEntry,
  nowMs: number,
): string {
  return [formatDay(startedAtMs, nowMs), formatTime(startedAtMs)].join(
    SEPARATOR,
  );
}

/** "76% shade" or "Not finished". Null for a completed walk whose shade is unknown. */
export function formatWalkOutcome({
  state,
  shadePct,
}: WalkEntry): string | null {
  if (state === 'abandoned') {
    return t('library:unfinished');
  }
  return shadePct === null
    ? null
    : t('library:shade', { percent: Math.round(shadePct) });
}
