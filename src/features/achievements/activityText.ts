import { t } from '../../i18n';
import {
  formatDay,
  formatSpokenDistance,
  formatSpokenDuration,
  type Units,
} from '../../lib/format';
import { DAILY_GOALS, type DayActivity } from './activity';

/** Rounds down, so that the figure reaches its goal only when the ring closes. */
export function getMovingMinutes({ movingS }: DayActivity): number {
  return Math.floor(movingS / 60);
}

/** The sentence that a screen reader announces for one day's rings. */
export function describeActivity(
  activity: DayActivity,
  nowMs: number,
  units: Units,
): string {
  return t('achievements:rings.summary', {
    day: formatDay(activity.dayStartMs, nowMs),
    moving: formatSpokenDuration(getMovingMinutes(activity) * 60),
    movingGoal: formatSpokenDuration(DAILY_GOALS.movingS),
    distance: formatSpokenDistance(activity.distanceM, units),
    distanceGoal: formatSpokenDistance(DAILY_GOALS.distanceM, units),
  });
}
