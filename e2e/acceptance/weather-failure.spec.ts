import { generateRoute } from '../support/planning';
import { expect, test } from '../support/test';

test('with a failing weather service and no cache, routes come with a "shade geometry only" notice', async ({
  app,
  page,
}) => {
  await app.launch({ weather: 'failing' });

  const { routes, weatherHours } = await generateRoute(app, {
    to: 'Linden Park',
  });

  expect(weatherHours).toEqual([]);
  await expect(
    page.getByText(`${Math.round(routes[0].shadePct)}% shade`).first(),
  ).toBeInViewport();
  await expect(
    page.getByTestId('route-preview').getByText('Shade geometry only'),
  ).toBeInViewport();
});

test('with a failing weather service and a recent cache, the forecast is labelled stale', async ({
  app,
  page,
}) => {
  await app.launch({ weather: 'stale' });

  await generateRoute(app, { to: 'Linden Park' });

  await expect(page.getByText('The forecast is stale')).toBeInViewport();
  await expect(
    page.getByTestId('route-preview').getByText('Shade geometry only'),
  ).toBeHidden();
});
