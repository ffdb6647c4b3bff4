import { expect, test } from './support/test';

const MIN_TARGET_SIZE = 44;

test('each day of the week strip is a large enough target at 320 dp', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await app.launch();
  await app.openTab('Progress');
  const days = page.getByTestId('week-strip').getByRole('radio');
  await expect(days).toHaveCount(7);

  const widths = await days.evaluateAll(elements =>
    elements.map(element => element.getBoundingClientRect().width),
  );

  expect(Math.min(...widths)).toBeGreaterThanOrEqual(MIN_TARGET_SIZE);
});

test('the builder shows the hour chosen in the planner on a small phone', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await app.launch();
  await app.pressButton('Planner');

  await page
    .getByTestId('hour-row')
    .filter({ hasText: 'Tomorrow' })
    .first()
    .click();

  await expect(page.getByTestId('departure-time')).toContainText('Tomorrow');
  await expect(page.getByRole('button', { name: 'Generate' })).toBeInViewport();
  await expect(page.getByText('Show more')).toBeHidden();
});

test('focusing the place search leaves its sheet’s title in view on a small phone', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await app.launch();
  await app.openTab('Plan');
  await expect(page.getByText(/^Better at/)).toBeVisible();
  await expect(
    page
      .getByTestId('builder-map')
      .locator('.leaflet-tile:not(.leaflet-tile-loaded)'),
  ).toHaveCount(0);

  await app.pressButton(/^To: /);

  await expect(
    page.getByRole('textbox', { name: 'Address or place' }),
  ).toBeFocused();
  await expect(page.getByRole('heading', { name: 'Go to' })).toBeInViewport({
    ratio: 1,
  });
});
