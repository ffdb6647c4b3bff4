import { generateRoute } from '../support/planning';
import { expect, test } from '../support/test';

test("the planner ranks 24 hours, and the top row sets the builder's departure", async ({
  app,
  page,
}) => {
  await app.launch();

  await app.pressButton('Planner');

  const rows = page.getByTestId('hour-row');
  await expect(rows).toHaveCount(24);
  const labels = await rows.evaluateAll(elements =>
    elements.map(element => element.ariaLabel ?? ''),
  );
  expect(labels.map(label => label.split(' · ')[0])).toEqual(
    Array.from({ length: 24 }, (_, index) => `Rank ${index + 1}`),
  );
  expect(labels[0]).toMatch(/\d+° · Feels \d+° · UV \d+ · \d+% shade$/);

  await rows.first().click();

  const [, topHour] = labels[0].split(' · ');
  await expect(page.getByTestId('departure-time')).toContainText(topHour);
});

test('the daily notice opens the planner', async ({ app, page }) => {
  await app.launch({ profile: { isDailyNoticeOn: true, dailyNoticeHour: 15 } });
  await expect
    .poll(async () => (await app.getDeviceOutput()).scheduledNotifications)
    .toHaveLength(7);

  await page.evaluate(() =>
    window.simulator.pressNotification('daily-notice-0'),
  );

  await expect(page.getByTestId('hour-planner')).toBeVisible();
});

test('the strain warning moves the departure to a better hour', async ({
  app,
  page,
}) => {
  await app.launch({ profile: { persona: 'senior' }, weather: 41 });
  await generateRoute(app, { to: '12 Main Street' });
  const suggestion = page.getByTestId('strain-warning').getByRole('button');
  const hour = (await suggestion.innerText()).match(/\d+/)?.[0];

  await suggestion.click();

  await expect(page.getByText(`Shadows at ${hour}:00`)).toBeVisible();
});
