import { mapColors } from '../../src/theme/tokens';
import {
  chooseEndpoint,
  generateLoop,
  generateRoute,
  pressGenerate,
} from '../support/planning';
import { expect, test } from '../support/test';

const TRIP = { to: 'Linden Park' };

test('in summer, Generate offers up to three routes, each with its shade', async ({
  app,
  page,
}) => {
  await app.launch({ weather: 'hot' });

  const { routes, weighting } = await generateRoute(app, TRIP);

  expect(weighting).toBe('summer');
  expect([2, 3]).toContain(routes.length);
  const candidates = page
    .getByRole('radiogroup', { name: 'Routes to choose from' })
    .getByRole('radio');
  for (const [index, route] of routes.entries()) {
    await expect(candidates.nth(index)).toHaveAccessibleName(
      new RegExp(`, ${Math.round(route.shadePct)}% shade, `),
    );
  }
  await expect(candidates).toHaveCount(routes.length);
});

test('the map colours the route as shaded, partial and exposed', async ({
  app,
  page,
}) => {
  await app.launch({ weather: 'hot' });

  await generateRoute(app, TRIP);

  for (const color of [
    mapColors.shaded,
    mapColors.partial,
    mapColors.exposed,
  ]) {
    await expect(
      page.getByTestId('route-map').locator(`path[stroke="${color}"]`).first(),
    ).toBeVisible();
  }
});

test('Details shows the street-by-street guide through to the arrival', async ({
  app,
  page,
}) => {
  await app.launch();
  await generateRoute(app, TRIP);

  await app.pressButton('Details');

  await expect(
    page.getByRole('heading', { name: 'Street by street' }),
  ).toBeVisible();
  await expect(page.getByTestId('guide-step').first()).toContainText('Head');
  await expect(page.getByTestId('guide-step').last()).toContainText(
    'destination',
  );
});

test('a loop is within 15% of its target distance', async ({ app, page }) => {
  await app.launch();

  const { routes } = await generateLoop(app);

  expect(Math.abs(routes[0].distanceM - 3000)).toBeLessThanOrEqual(450);
  await expect(page.getByText('Ends where you start')).toBeVisible();
});

test('a destination can be chosen by moving the map under the pin', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.openTab('Plan');
  await app.pressButton(/^To: /);
  await app.pressButton('Choose on the map');
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.mouse.move(60, 200);
  await page.mouse.down();
  await page.mouse.move(300, 420, { steps: 8 });
  const lookup = page.waitForResponse('**/places/reverse');
  await page.mouse.up();
  await lookup;
  await app.pressButton('Use this spot');

  const { routes } = await pressGenerate(app);
  expect(routes[0].distanceM).toBeGreaterThan(150);
});

test('with location denied, a route between two addresses still works', async ({
  app,
  page,
}) => {
  await app.launch({
    simulator: {
      permissions: { location: 'blocked' },
    },
  });
  await app.openTab('Plan');
  await expect(
    page.getByTestId('route-builder').getByText('Location is off'),
  ).toBeVisible();

  await chooseEndpoint(app, 'From', '12 Main Street');
  await chooseEndpoint(app, 'To', 'Linden Park');
  await pressGenerate(app);

  await expect(page.getByText(/^\d+\smin\s· /)).toBeVisible();
});
