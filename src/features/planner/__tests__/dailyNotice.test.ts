import { buildHourPlan } from '../../../../test/fixtures/hourPlan';
import { buildPlannedRoute } from '../../../../test/fixtures/routes';
import {
  createTestServices,
  type TestServices,
} from '../../../../test/services';
import { ApiError } from '../../../api';
import { startBackgroundRefresh } from '../../../services';
import { updateProfile } from '../../profile';
import { getSavedRouteStore } from '../../routes';
import { listNoticeTimes, startDailyNotice } from '../dailyNotice';

const HOUR_MS = 3_600_000;

/** It is 15:00 in the tests' time zone, and the forecast is from that time. */
async function startNotices(
  dailyNoticeHour: number,
  prepareServices?: (services: TestServices) => void,
) {
  const services = createTestServices({
    profile: { isDailyNoticeOn: true, dailyNoticeHour },
  });
  jest
    .spyOn(services.weatherSource, 'rankHours')
    .mockResolvedValue(buildHourPlan());
  await getSavedRouteStore(services)
    .getState()
    .save(buildPlannedRoute({ name: 'River loop' }), { favourite: true });
  prepareServices?.(services);
  startDailyNotice(services);
  startBackgroundRefresh(services);
  await services.backgroundRefresh.runTask();
  return services;
}

async function readFirstNotice({ clock, notifications }: TestServices) {
  await clock.advance(24 * HOUR_MS);
  return notifications.history[0];
}

test("names the favourite's best hour", async () => {
  expect(await readFirstNotice(await startNotices(17))).toMatchObject({
    title: '8 – 9 PM is best for River loop',
    body: 'Feels like 28° · UV 2 · 61% shade',
  });
});

test('says so when its forecast is stale by the time it fires', async () => {
  const notice = await readFirstNotice(await startNotices(8));
  expect(notice.body).toBe(
    'An earlier forecast pointed to 8 – 9 AM for River loop. Tap for the latest.',
  );
});

test('fires without an hour when the refresh fails', async () => {
  const services = await startNotices(17, ({ weatherSource }) => {
    jest.spyOn(weatherSource, 'rankHours').mockRejectedValue(new ApiError());
  });
  expect((await readFirstNotice(services)).body).toBe(
    'Tap to see the most comfortable hour for River loop.',
  );
});

test('fires when the gateway is unreachable', async () => {
  const services = await startNotices(17, ({ pushGateway }) => {
    pushGateway.isReachable = false;
  });
  expect((await readFirstNotice(services)).title).toBe(
    '8 – 9 PM is best for River loop',
  );
});

test('hands the next notice to the gateway', async () => {
  const { pushGateway } = await startNotices(17);
  expect(pushGateway.calls).toContainEqual({
    method: 'schedule',
    message: expect.objectContaining({
      fireAtMs: Date.parse('2026-07-15T17:00:00+02:00'),
    }),
  });
});

test('keeps firing for a week with no refresh', async () => {
  const { clock, notifications } = await startNotices(17);
  await clock.advance(7 * 24 * HOUR_MS);
  expect(notifications.history).toHaveLength(7);
});

test('turning it off cancels every notice', async () => {
  const services = await startNotices(17);
  await updateProfile(services, { isDailyNoticeOn: false });
  await services.clock.advance(0);
  expect(services.notifications.scheduled.size).toBe(0);
});

test('keeps its local hour across a daylight-saving change', () => {
  expect(
    listNoticeTimes(8, Date.parse('2026-10-24T07:00:00+02:00')).slice(0, 2),
  ).toEqual([
    Date.parse('2026-10-24T08:00:00+02:00'),
    Date.parse('2026-10-25T08:00:00+01:00'),
  ]);
});

test('a refresh keeps a notice that is overdue', async () => {
  const { backgroundRefresh, clock, notifications } = await startNotices(17);
  const fireAtMs = Date.parse('2026-07-15T17:00:00+02:00');
  clock.setTime(fireAtMs + 60_000);
  await backgroundRefresh.runTask();
  expect([...notifications.scheduled.values()]).toContainEqual(
    expect.objectContaining({ fireAtMs }),
  );
});

test("moving it to an hour that has passed cancels today's notice", async () => {
  const services = await startNotices(17);
  await updateProfile(services, { dailyNoticeHour: 8 });
  await services.backgroundRefresh.runTask();
  await services.clock.advance(9 * HOUR_MS);
  expect(services.notifications.history).toEqual([]);
});
