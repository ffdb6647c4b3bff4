import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameDay } from 'date-fns/isSameDay';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import type { HourPlan } from '../../api';
import { t } from '../../i18n';
import { formatHourRange, type Units } from '../../lib/format';
import { subscribeToBackgroundRefresh, type Services } from '../../services';
import { getProfile, getProfileStore } from '../profile';
import {
  findFavouriteRoute,
  getSavedRouteStore,
  type SavedRoute,
} from '../routes';
import { findBestHour } from './bestHour';
import {
  buildHourPlanRequest,
  isForecastFresh,
  loadHourPlan,
} from './hourPlanSource';
import { describeConditions } from './hourText';

/** A week is scheduled at once, so notices keep coming when the system never runs a refresh. */
const SCHEDULED_DAY_COUNT = 7;

/**
 * Android can deliver a notice late. With one id more than the scheduled days, scheduling from
 * tomorrow does not replace today's notice while it is overdue.
 */
const NOTICE_IDS = Array.from(
  { length: SCHEDULED_DAY_COUNT + 1 },
  (_, index) => `daily-notice-${index}`,
);

function getNoticeId(fireAtMs: number): string {
  return NOTICE_IDS[differenceInCalendarDays(fireAtMs, 0) % NOTICE_IDS.length];
}

export function isDailyNotice(notificationId: string): boolean {
  return NOTICE_IDS.includes(notificationId);
}

/** Returns the next occurrences of `hour` on the local clock, one for each notice. */
export function listNoticeTimes(hour: number, nowMs: number): number[] {
  const getTimeMs = (dayOffset: number) =>
    setHours(addDays(startOfDay(nowMs), dayOffset), hour).getTime();
  const firstDayOffset = getTimeMs(0) > nowMs ? 0 : 1;
  return Array.from({ length: SCHEDULED_DAY_COUNT }, (_, dayIndex) =>
    getTimeMs(firstDayOffset + dayIndex),
  );
}

/** The text is fixed when it is scheduled, so it says so if its forecast will be stale at `fireAtMs`. */
function composeNotice(
  routeName: string | null,
  plan: HourPlan | null,
  fireAtMs: number,
  units: Units,
) {
  const best = plan?.forecastFetchedAt
    ? findBestHour(plan.hours, fireAtMs)
    : null;
  if (routeName === null)
    return { title: t('planner:notice.title'), body: t('planner:notice.open') };
  if (!plan || !best)
    return {
      title: t('planner:notice.title'),
      body: t('planner:notice.openRoute', { name: routeName }),
    };

  const startMs = Date.parse(best.time);
  const range = formatHourRange(startMs);
  const hours = isSameDay(startMs, fireAtMs)
    ? range
    : t('planner:tomorrowAt', { time: range });
  return isForecastFresh(plan, fireAtMs)
    ? {
        title: t('planner:notice.best', { name: routeName, hours }),
        body: describeConditions(best, units),
      }
    : {
        title: t('planner:notice.title'),
        body: t('planner:notice.earlierForecast', { name: routeName, hours }),
      };
}

function getFavourite(services: Services): SavedRoute | null {
  return findFavouriteRoute(getSavedRouteStore(services).getState().routes);
}

async function cancelNotices({
  notifications,
  pushGateway,
}: Services): Promise<void> {
  await Promise.allSettled(
    NOTICE_IDS.flatMap(id => [
      notifications.cancel(id),
      pushGateway.cancel(id),
    ]),
  );
}

async function scheduleNotices(services: Services): Promise<void> {
  const { clock, notifications, pushGateway } = services;
  const profile = getProfile(services);
  if (!profile.isDailyNoticeOn) return cancelNotices(services);
  const planned = getFavourite(services);
  const fireTimesMs = listNoticeTimes(profile.dailyNoticeHour, clock.now());
  const request =
    planned &&
    buildHourPlanRequest({ kind: 'route', planned }, profile, fireTimesMs[0]);
  const plan =
    request &&
    (await loadHourPlan(services, request, 'notice').catch(() => null));
  const messages = fireTimesMs.map((fireAtMs, dayIndex) => ({
    id: getNoticeId(fireAtMs),
    fireAtMs,
    ...composeNotice(
      planned?.name ?? null,
      dayIndex === 0 ? plan : null,
      fireAtMs,
      profile.units,
    ),
  }));
  await Promise.allSettled(
    messages.map(({ fireAtMs, ...content }) =>
      notifications.schedule({ ...content, channel: 'daily' }, fireAtMs),
    ),
  );
  // The local notices are in place, so a failing gateway costs nothing.
  await pushGateway
    .register()
    .then(() => pushGateway.schedule(messages[0]))
    .catch(() => {});
}

/** Keeps the notices scheduled: at launch, in the background, and when something in them changes. */
export function startDailyNotice(services: Services): void {
  let lastRun = Promise.resolve();
  let lastInputs = '';

  function reschedule(): Promise<void> {
    lastRun = lastRun.then(() => scheduleNotices(services));
    return lastRun;
  }

  function rescheduleIfChanged() {
    const {
      isDailyNoticeOn,
      dailyNoticeHour,
      units,
      seasonOverride,
      hasBikeLights,
    } = getProfile(services);
    const favourite = getFavourite(services);
    const inputs = JSON.stringify(
      isDailyNoticeOn && [
        dailyNoticeHour,
        units,
        seasonOverride,
        hasBikeLights,
        favourite?.id,
        favourite?.name,
      ],
    );
    if (inputs !== lastInputs) {
      lastInputs = inputs;
      reschedule();
    }
  }

  getProfileStore(services).subscribe((profile, previous) => {
    // When the new hour has passed, nothing replaces today's notice for the previous hour.
    if (profile.dailyNoticeHour !== previous.dailyNoticeHour) {
      lastRun = lastRun.then(() => cancelNotices(services));
    }
    rescheduleIfChanged();
  });
  getSavedRouteStore(services).subscribe(rescheduleIfChanged);
  services.appVisibility.subscribe(
    () => getProfile(services).isDailyNoticeOn && reschedule(),
  );
  subscribeToBackgroundRefresh(services, reschedule);
  rescheduleIfChanged();
}
