import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { t } from '../../i18n';

/** True when the device's locale writes 1 PM as 13. */
const uses24HourClock = new Intl.DateTimeFormat(undefined, { hour: 'numeric' })
  .format(new Date(2000, 0, 1, 13))
  .includes('13');

/** "4:05 PM" or "16:05", in the device's time zone and clock convention. */
export function formatTime(timeMs: number): string {
  return format(timeMs, uses24HourClock ? 'HH:mm' : 'h:mm a');
}

/** "4 PM" or "16:00". Minutes are shown when `timeMs` is not on the hour. */
export function formatHour(timeMs: number): string {
  return formatTime(timeMs).replace(':00 ', ' ');
}

/** Formats an hour of the day from 0 to 23, like `formatHour`. */
export function formatHourOfDay(hour: number): string {
  return formatHour(new Date(2000, 0, 1, hour).getTime());
}

/** Joins two formatted times and drops the first day period when both are the same. */
function joinRange(start: string, end: string): string {
  const [startClock, startPeriod] = start.split(' ');
  return `${startPeriod === end.split(' ')[1] ? startClock : start} – ${end}`;
}

/** "4:00 – 4:16 PM" or "16:00 – 16:16". */
export function formatTimeRange(startMs: number, endMs: number): string {
  return joinRange(formatTime(startMs), formatTime(endMs));
}

/** The hour that begins at `startMs`: "7 – 8 PM" or "19:00 – 20:00". */
export function formatHourRange(startMs: number): string {
  return joinRange(formatHour(startMs), formatHour(startMs + 3_600_000));
}

/** "Today", "Tomorrow", "Yesterday", "Thu 15 Jul", or "15 Jul 2026" in another year. */
export function formatDay(timeMs: number, nowMs: number): string {
  switch (differenceInCalendarDays(timeMs, nowMs)) {
    case -1:
      return t('units:days.yesterday');
    case 0:
      return t('units:days.today');
    case 1:
      return t('units:days.tomorrow');
    default:
      return format(
        timeMs,
        isSameYear(timeMs, nowMs) ? 'EEE d MMM' : 'd MMM yyyy',
      );
  }
}

/** "Thursday 15 July". */
export function formatLongDate(timeMs: number): string {
  return format(timeMs, 'EEEE d MMMM');
}
