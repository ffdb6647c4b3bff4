import { decodePolyline, getDistanceM } from '../../src/lib/geo';
import type { AppDriver } from '../support/AppDriver';
import { pairStrap } from '../support/heartRate';
import { generateRoute } from '../support/planning';
import { expect, test } from '../support/test';
import {
  followRoute,
  startWalk,
  waitUntilReadyOffline,
  walkToEnd,
} from '../support/walking';

const ARRIVAL_RADIUS_M = 25;

function getPosition(app: AppDriver) {
  return app.page.evaluate(() => window.simulator.getSettings().position);
}

/** 154 bpm is 85.6% of the maximum, which is an effort of 72 once it has lasted three minutes. */
async function walkUntilStrainIs72(app: AppDriver) {
  await app.launch({ profile: { maxHeartRateBpm: 180 }, weather: 20 });
  await pairStrap(app, 154);
  const { routes } = await generateRoute(app, { to: '12 Main Street' });
  await startWalk(app);
  await waitUntilReadyOffline(app);
  await followRoute(app, 240);
  return decodePolyline(routes[0].polyline)[0];
}

test('at strain 72 the prompt appears once, and Accept leads back to the start offline', async ({
  app,
  page,
  context,
}) => {
  const start = await walkUntilStrainIs72(app);
  const prompt = page.getByTestId('return-prompt');
  await expect(prompt.getByLabel('Strain 72 of 100')).toBeVisible();
  await expect(prompt).toContainText(/\d+\smin back to the start/);
  await expect(prompt).toContainText('Wellness guidance, not medical advice.');

  await context.setOffline(true);
  await app.pressButton('Accept');

  await expect(prompt).toBeHidden();
  await expect(page.getByText('Heading back').first()).toBeVisible();
  await walkToEnd(app);
  expect(getDistanceM(await getPosition(app), start)).toBeLessThanOrEqual(
    ARRIVAL_RADIUS_M,
  );
  const { spokenTexts } = await app.getDeviceOutput();
  expect(
    spokenTexts.filter(text => text.includes('Head back the comfortable way?')),
  ).toHaveLength(1);
  await expect(page.getByText('Peak 72 · High')).toBeVisible();
});

test('a dismissed prompt stays closed when the app is killed and reopened', async ({
  app,
  page,
}) => {
  await walkUntilStrainIs72(app);
  await app.pressButton('Dismiss');

  await page.reload();
  await expect(page.getByTestId('navigation-screen')).toBeVisible();
  await followRoute(app, 240);

  await expect(
    page.getByRole('button', { name: 'Guardian · High' }),
  ).toBeVisible();
  await expect(page.getByTestId('return-prompt')).toBeHidden();
});

test('Route Preview warns when the forecast alone would make strain high', async ({
  app,
  page,
}) => {
  await app.launch({ profile: { persona: 'senior' }, weather: 41 });

  await generateRoute(app, { to: '12 Main Street' });

  await expect(page.getByTestId('strain-warning')).toContainText(
    'This heat may be too much',
  );
});
