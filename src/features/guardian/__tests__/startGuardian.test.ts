import {
  buildPlannedRoute,
  buildRoute,
  buildWeatherHour,
  ROUTE_START,
} from '../../../../test/fixtures/routes';
import {
  createTestServices,
  type TestServices,
} from '../../../../test/services';
import { ApiError } from '../../../api';
import { startApp } from '../../../app/startApp';
import { movePoint } from '../../../lib/geo';
import { getActiveWalk, getHistoryStore, getWalkController } from '../../walk';
import { getGuardianStore, selectIsPromptOpen } from '../guardianStore';
import { reportWearableHeartRate } from '../heartRate/heartRateStore';
import { acceptReturnPrompt, dismissReturnPrompt } from '../returnPrompt';

const FIX_INTERVAL_S = 10;
/** In shade, a Walker gains 4 points a minute at this temperature. */
const EXTREME_FEELS_C = 48;

async function launchApp(options?: Parameters<typeof createTestServices>[0]) {
  const services = createTestServices(options);
  jest
    .spyOn(services.weatherSource, 'getForecast')
    .mockRejectedValue(new ApiError());
  await startApp(services);
  return services;
}

/** Starts a straight, shaded walk with no signal and no corridor. */
async function startWalk(feelsC = EXTREME_FEELS_C) {
  const services = await launchApp({ profile: { maxHeartRateBpm: 200 } });
  services.connectivity.setOnline(false);
  const time = new Date(services.clock.now()).toISOString();
  await getWalkController(services).start(
    buildPlannedRoute({
      departureAt: time,
      route: buildRoute([{ lengthM: 5000 }]),
      weatherHours: [buildWeatherHour({ time, feelsC })],
    }),
  );
  services.location.emitFix(ROUTE_START);
  return services;
}

async function walkForMinutes(
  services: TestServices,
  minutes: number,
  bpm?: number,
) {
  for (let elapsedS = 0; elapsedS < minutes * 60; elapsedS += FIX_INTERVAL_S) {
    if (bpm) reportWearableHeartRate(services, bpm);
    await services.clock.advance(FIX_INTERVAL_S * 1000);
    services.location.emitFix(
      movePoint(
        getActiveWalk(services)?.lastFix ?? ROUTE_START,
        0,
        FIX_INTERVAL_S,
      ),
    );
  }
  await services.clock.advance(0);
}

function countSpokenPrompts({ speech }: TestServices) {
  return speech.spokenTexts.filter(text =>
    text.includes('Head back the comfortable way?'),
  ).length;
}

function isPromptOpen(services: TestServices) {
  return selectIsPromptOpen(getGuardianStore(services).getState());
}

test('high strain is announced once, with its cause and the disclaimer', async () => {
  const services = await startWalk();
  await walkForMinutes(services, 19);
  expect(
    services.speech.spokenTexts.filter(text => text.includes('Head back')),
  ).toEqual([
    'The heat is adding up. Head back the comfortable way? Wellness guidance, not medical advice.',
  ]);
});

test('high strain vibrates', async () => {
  const services = await startWalk();
  await walkForMinutes(services, 18);
  expect(services.haptics.playedPatterns).toContain('alert');
});

test('effort alone opens the prompt', async () => {
  const services = await startWalk(15);
  await walkForMinutes(services, 4, 175);
  expect(isPromptOpen(services)).toBe(true);
});

test('Accept heads back with no signal', async () => {
  const services = await startWalk();
  await walkForMinutes(services, 18);
  await acceptReturnPrompt(services);
  expect(getActiveWalk(services)).toMatchObject({
    state: 'returning',
    returnTarget: 'start',
  });
});

test('Accept at the start finishes the walk', async () => {
  const services = await startWalk();
  await acceptReturnPrompt(services);
  await services.clock.advance(0);
  expect(getActiveWalk(services)).toBeNull();
});

test('there is no further prompt while returning', async () => {
  const services = await startWalk();
  await walkForMinutes(services, 18);
  await acceptReturnPrompt(services);
  await services.clock.advance(10 * 60_000);
  expect(countSpokenPrompts(services)).toBe(1);
});

describe('on a locked phone', () => {
  async function reachPrompt() {
    const services = await startWalk();
    services.appVisibility.setVisible(false);
    await walkForMinutes(services, 18);
    return services;
  }

  test('the prompt is a notification with both actions', async () => {
    const { notifications } = await reachPrompt();
    expect(
      notifications.displayed
        .get('guardian-return')
        ?.actions?.map(({ title }) => title),
    ).toEqual(['Accept', 'Dismiss']);
  });

  test('its Accept action heads back', async () => {
    const services = await reachPrompt();
    services.notifications.press('guardian-return', 'accept');
    await services.clock.advance(1);
    expect(getActiveWalk(services)?.state).toBe('returning');
  });

  test('its Dismiss action closes the prompt', async () => {
    const services = await reachPrompt();
    services.notifications.press('guardian-return', 'dismiss');
    expect(isPromptOpen(services)).toBe(false);
  });

  test('ending the walk removes the notification', async () => {
    const services = await reachPrompt();
    getWalkController(services).end();
    expect(services.notifications.displayed.has('guardian-return')).toBe(false);
  });
});

describe('after a restart', () => {
  async function restartAfterDismissal() {
    const services = await startWalk();
    await walkForMinutes(services, 18);
    dismissReturnPrompt(services);
    await services.clock.advance(0);
    const { storage, files, clock } = services;
    return launchApp({ storage, files, clock });
  }

  test('strain continues from where it was', async () => {
    const restarted = await restartAfterDismissal();
    expect(getGuardianStore(restarted).getState().strain?.total).toBe(72);
  });

  test('a dismissed prompt does not come back', async () => {
    const restarted = await restartAfterDismissal();
    await restarted.clock.advance(30_000);
    expect([isPromptOpen(restarted), countSpokenPrompts(restarted)]).toEqual([
      false,
      0,
    ]);
  });
});

test('the walk record keeps the average heart rate and the peak strain', async () => {
  const services = await startWalk();
  await walkForMinutes(services, 10, 100);
  const walkId = getWalkController(services).getWalkId();
  getWalkController(services).end();
  expect(
    await getHistoryStore(services).getState().readWalk(walkId),
  ).toMatchObject({ avgHr: 100, maxStrain: 40 });
});
