import { buildDailyWalks } from '../test/fixtures/history';
import { encodeWalks } from './support/history';
import { generateRoute } from './support/planning';
import { expect, test } from './support/test';

test('a saved route keeps its new name after a restart and repeats in fresh weather', async ({
  app,
  page,
}) => {
  await app.launch({ weather: 'hot' });
  await generateRoute(app, { to: 'Linden Park' });
  await app.pressButton(/^Save/);
  await app.pressButton('Back');
  await app.openTab('Library');
  await app.pressButton(/^More for /);
  await app.pressButton('Rename');
  await page
    .getByRole('textbox', { name: 'Name', exact: true })
    .fill('Sunday stroll');
  await app.pressButton('Save');
  await expect(page.getByTestId('library-item')).toContainText('Sunday stroll');

  await app.setWeather('cold');
  await page.reload();
  await app.openTab('Library');
  const evaluation = page.waitForResponse(
    response =>
      response.url().endsWith('/routes/evaluate') &&
      response.request().method() === 'POST',
  );
  await app.pressButton('Repeat Sunday stroll');

  await expect(page.getByTestId('route-preview')).toBeVisible();
  expect((await (await evaluation).json()).weighting).toBe('winter');
});

test('one corrupt walk hides no other', async ({ app, page }) => {
  await app.launch({
    storageItems: {
      ...encodeWalks(buildDailyWalks(3)),
      'walk/1-walk': '{"version":1,"da',
    },
  });

  await app.openTab('Library');

  await expect(page.getByTestId('library-item')).toHaveCount(2);
});

test('deleting local data returns to onboarding, also after a restart', async ({
  app,
  page,
}) => {
  await app.launch({ storageItems: encodeWalks(buildDailyWalks(3)) });
  await app.openTab('Settings');

  await app.pressButton('Delete local data');
  await app.pressButton('Delete everything');

  await expect(page.getByRole('button', { name: 'Get started' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('button', { name: 'Get started' })).toBeVisible();
});
