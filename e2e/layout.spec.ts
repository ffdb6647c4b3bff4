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
