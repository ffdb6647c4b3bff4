import type { AppDriver } from './AppDriver';
import { expect } from './test';

const WALK_STEP_S = 60;
const MAX_WALK_DURATION_S = 3 * 3600;

/** From Route Preview to Navigation. The simulated walker stands still until `followRoute`. */
export async function startWalk(app: AppDriver) {
  await app.pressButton('Start');
  await expect(app.page.getByTestId('navigation-screen')).toBeVisible();
}

/** Call it straight after `startWalk`, because the notice goes away after 20 simulated seconds. */
export async function waitUntilReadyOffline(app: AppDriver) {
  await expect(app.page.getByText('Ready offline')).toBeVisible({
    timeout: 60_000,
  });
}

/** Walks along whatever the app is guiding for `durationS` of simulated time, then stands still. */
export async function followRoute(app: AppDriver, durationS: number) {
  await app.configureSimulator({ movement: 'following' });
  await app.advanceTime(durationS);
  await app.configureSimulator({ movement: 'still' });
}

/** Walks until the app has said something that matches `pattern`. */
export async function followRouteUntilSpoken(app: AppDriver, pattern: RegExp) {
  for (let walkedS = 0; walkedS < MAX_WALK_DURATION_S; walkedS += WALK_STEP_S) {
    const { spokenTexts } = await app.getDeviceOutput();
    if (spokenTexts.some(text => pattern.test(text))) {
      return;
    }
    await followRoute(app, WALK_STEP_S);
  }
  throw new Error(
    `No spoken text matched ${pattern} within ${MAX_WALK_DURATION_S} s`,
  );
}

/** Walks to the end of the route and waits for Walk Summary. */
export async function walkToEnd(app: AppDriver) {
  await followRouteUntilSpoken(app, /Walk complete/);
  await expect(app.page.getByTestId('walk-summary-screen')).toBeVisible();
}

export async function leaveRoute(app: AppDriver, offsetM: number) {
  await app.page.evaluate(
    meters => window.simulator.leaveRoute(meters),
    offsetM,
  );
}

/** Presses End, confirms, and waits for Walk Summary. */
export async function endWalk(app: AppDriver) {
  await app.pressButton('End');
  await app.pressButton('End walk');
  await expect(app.page.getByTestId('walk-summary-screen')).toBeVisible();
}
