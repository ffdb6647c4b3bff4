import type { Page } from '@playwright/test';
import type { Schemas } from '../../src/api';
import type { AppDriver } from '../support/AppDriver';
import { generateRoute } from '../support/planning';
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

test.beforeEach(({ app }) => app.launch({ simulator: { timeScale: 0 } }));

test('"route me to a coffee shop" inserts the nearest café, and guidance then resumes on the route', async ({
  app,
  page,
}) => {
  await generateRoute(app, { to: 'Saffron House' });
  await startWalk(app);
  await waitUntilReadyOffline(app);
  await followRoute(app, 45);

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
  await expect(page.getByTestId('navigation-screen')).toBeVisible();
  await walkToEnd(app);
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

  await app.expectSpoken(/^Heading to 123 Meadow Way/);
  await app.pressButton('Done');
  await expect(
    page.getByRole('img', { name: '123 Meadow Way' }),
  ).toBeAttached();
});

test('offline, stops need a connection but "take me home" works', async ({
  app,
  page,
  context,
}) => {
  await generateRoute(app, { to: 'Saffron House' });
  await startWalk(app);
  await waitUntilReadyOffline(app);
  await followRoute(app, 90);
  await context.setOffline(true);

  await sayRequest(app, 'route me to a coffee shop');
  await expect(page.getByText('Stops need a connection.')).toBeVisible();
  await app.pressButton('Close');
  await expect(page.getByTestId('add-stop-sheet')).toBeHidden();
  await sayRequest(app, 'take me home');

  await expect(page.getByText('Heading back', { exact: true })).toBeVisible();
  await walkToEnd(app);
});
