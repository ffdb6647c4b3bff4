import type { Page } from '@playwright/test';

import type { Schemas } from '../../src/api';
import type { AppDriver } from '../support/AppDriver';
import { generateLoop, generateRoute } from '../support/planning';
import { expect, test } from '../support/test';
import {
  followRoute,
  followRouteUntilSpoken,
  startWalk,
  waitUntilReadyOffline,
  walkToEnd,
} from '../support/walking';

async function sayRequest(app: AppDriver, phrase: string) {
  await app.pressButton('Add stop');
  await app.pressButton(/Tap and say where/);
  await expect(app.page.getByText('Listening…')).toBeVisible();
  await app.page.evaluate(text => window.simulator.sayPhrase(text), phrase);
}

async function waitForNearbyPlaces(page: Page) {
  const response = await page.waitForResponse(
    candidate =>
      candidate.url().endsWith('/places/nearby') &&
      candidate.request().method() === 'POST',
  );
  const { places }: Schemas['PlaceList'] = await response.json();
  return places;
}

async function readWalkedKm(page: Page): Promise<number> {
  const label = await page
    .getByTestId('walk-summary-screen')
    .getByLabel(/^Distance: /)
    .getAttribute('aria-label');
  return Number(/[\d.]+/.exec(label ?? '')?.[0]);
}

test.beforeEach(({ app }) =>
  app.launch({ profile: { units: 'metric' }, simulator: { timeScale: 0 } }),
);

test('"route me to a coffee shop" inserts the nearest café, and guidance then resumes on the route', async ({
  app,
  page,
}) => {
  await generateRoute(app, { to: '12 Main Street' });
  await startWalk(app);
  await waitUntilReadyOffline(app);
  await followRoute(app, 180);

  const [places] = await Promise.all([
    waitForNearbyPlaces(page),
    sayRequest(app, 'route me to a coffee shop'),
  ]);

  const distancesM = places.map(place => place.walkingDistanceM ?? Infinity);
  expect(places.length).toBeGreaterThan(1);
  expect(distancesM[0]).toBe(Math.min(...distancesM));
  const { name } = places[0];
  await expect(
    page.getByTestId('add-stop-sheet').getByText(name),
  ).toBeVisible();
  await app.expectSpoken(new RegExp(`^Heading to ${name}, .* It adds`));
  await app.pressButton('Done');

  await followRouteUntilSpoken(app, new RegExp(`^You’ve reached ${name}`));
  await followRouteUntilSpoken(app, /Main Street/);
  await walkToEnd(app);
});

test('two stops on a loop leave the rest of the loop to walk', async ({
  app,
  page,
}) => {
  const { routes } = await generateLoop(app);
  await startWalk(app);
  await waitUntilReadyOffline(app);
  await followRoute(app, 300);

  await sayRequest(app, 'I need a toilet');
  await app.pressButton('Done');
  await sayRequest(app, 'somewhere to sit');
  await app.pressButton('Done');

  await followRouteUntilSpoken(app, /^You’ve reached the seat/);
  await followRouteUntilSpoken(app, /^You’ve reached the toilets/);
  await walkToEnd(app);
  expect(await readWalkedKm(page)).toBeGreaterThan(
    (0.95 * routes[0].distanceM) / 1000,
  );
});

test('a typed address beyond the offline corridor becomes a stop', async ({
  app,
  page,
}) => {
  await generateRoute(app, { to: 'Café Linden' });
  await startWalk(app);
  await waitUntilReadyOffline(app);

  await app.pressButton('Add stop');
  await page.getByLabel('Place or address').fill('123 meadow way');
  await page.keyboard.press('Enter');
  await app.pressButton('Done');

  await followRouteUntilSpoken(app, /^You’ve reached 123 Meadow Way/);
  await walkToEnd(app);
});

test('offline, stops need a connection but "take me home" works', async ({
  app,
  page,
  context,
}) => {
  await generateRoute(app, { to: '12 Main Street' });
  await startWalk(app);
  await waitUntilReadyOffline(app);
  await followRoute(app, 300);
  await context.setOffline(true);

  await sayRequest(app, 'route me to a coffee shop');
  await expect(page.getByText('Stops need a connection.')).toBeVisible();
  await app.pressButton('Close');
  await expect(page.getByTestId('add-stop-sheet')).toBeHidden();
  await sayRequest(app, 'take me home');

  await expect(page.getByText('Heading back', { exact: true })).toBeVisible();
  await walkToEnd(app);
});
