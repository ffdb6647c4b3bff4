import { HISTORY_NOW_MS } from '../../../../test/fixtures/history';
import { buildHourPlan } from '../../../../test/fixtures/hourPlan';
import { createTestServices } from '../../../../test/services';
import { ApiError, type HourPlanRequest } from '../../../api';
import { loadHourPlan } from '../hourPlanSource';

const HOUR_MS = 3_600_000;

async function loadOfflineAfter(
  elapsedHours: number,
  changes: Partial<HourPlanRequest> = {},
) {
  const services = createTestServices();
  jest
    .spyOn(services.weatherSource, 'rankHours')
    .mockResolvedValueOnce(buildHourPlan())
    .mockRejectedValue(new ApiError());
  const buildRequest = (): HourPlanRequest => ({
    startAt: new Date(services.clock.now()).toISOString(),
    persona: 'walker',
    location: { lat: 50.9, lng: -1 },
  });
  await loadHourPlan(services, buildRequest(), 'home');
  services.clock.setTime(HISTORY_NOW_MS + elapsedHours * HOUR_MS);
  return loadHourPlan(services, { ...buildRequest(), ...changes }, 'home');
}

test('offline, the stored plan is used without the hours that have passed', async () => {
  const { isStored, hours } = await loadOfflineAfter(6);
  expect([isStored, hours.length]).toEqual([true, 18]);
});

test('a stored plan over 6 hours old is not used', async () => {
  await expect(loadOfflineAfter(7)).rejects.toBeInstanceOf(ApiError);
});

test('a stored plan for another place is not used', async () => {
  await expect(
    loadOfflineAfter(1, { location: { lat: 52.5, lng: 13.4 } }),
  ).rejects.toBeInstanceOf(ApiError);
});
