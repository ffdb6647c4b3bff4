import type { Page } from '@playwright/test';
import type { AppDriver, LaunchOptions } from './support/AppDriver';
import { generateLoop } from './support/planning';
import { expect, test } from './support/test';
import { endWalk, followRoute, startWalk } from './support/walking';

/** Opens the watch in a window of its own, which the phone page's simulated link joins to the phone. */
async function openWatch({ page }: AppDriver): Promise<Page> {
  const popup = page.waitForEvent('popup');
  await page.evaluate(() => {
    window.open('/wearable.html');
  });
  const watch = await popup;
  await watch.setViewportSize({ width: 192, height: 192 });
  return watch;
}

const getButton = (watch: Page, name: string) =>
  watch.getByRole('button', { name, exact: true });

async function startWalkWithWatch(
  app: AppDriver,
  options?: LaunchOptions,
): Promise<Page> {
  await app.launch(options);
  await generateLoop(app);
  const watch = await openWatch(app);
  await startWalk(app);
  await expect(getButton(watch, 'End')).toBeVisible();
  return watch;
}

test('a walk starts and ends from the watch', async ({ app, page }) => {
  await app.launch();
  await expect(page.getByRole('tab', { name: 'Plan' })).toBeVisible();
  const watch = await openWatch(app);
  await expect(watch.getByText('No route yet')).toBeVisible();

  await generateLoop(app);
  await getButton(watch, 'Start').click();
  await expect(page.getByTestId('navigation-screen')).toBeVisible();

  await followRoute(app, 60);
  await getButton(watch, 'End').click();
  await getButton(watch, 'End walk').click();
  await expect(page.getByTestId('walk-summary-screen')).toBeVisible();
  await expect(watch.getByText('Walk ended')).toBeVisible();
});

test('the watch shows the live figures of a walk started on the phone, and ends with it', async ({
  app,
}) => {
  const watch = await startWalkWithWatch(app, {
    weather: 20,
    simulator: { speedMps: 1.25, wearableHeartRateBpm: 104 },
  });
  await followRoute(app, 160);
  await expect(watch.getByLabel(/^Distance: (190|200) metres$/)).toBeVisible();
  await expect(watch.getByLabel(/^Pace: 1[23]:\d\d\/km$/)).toBeVisible();
  await expect(watch.getByLabel('Heart rate: 104')).toBeVisible();
  await expect(watch.getByLabel('Guardian · Easy')).toBeVisible();

  await endWalk(app);
  await expect(watch.getByText('Walk ended')).toBeVisible();
});

test('a stop chosen on the watch is added on the phone', async ({ app }) => {
  const watch = await startWalkWithWatch(app);
  await getButton(watch, 'Add stop').click();
  await getButton(watch, 'Coffee').click();
  await expect(watch.getByText(/^Adds /)).toBeVisible();
  await app.expectSpoken(
    new RegExp(await watch.getByRole('heading').innerText()),
  );
});

test('the watch’s heart rate raises the Guardian prompt, and Accept there heads back', async ({
  app,
  page,
}) => {
  const watch = await startWalkWithWatch(app, {
    weather: 20,
    profile: { birthYear: 1955 },
  });
  await app.configureSimulator({ wearableHeartRateBpm: 145 });
  await followRoute(app, 200);
  await expect(page.getByText('Head back the comfortable way?')).toBeVisible();
  await expect(
    watch.getByText('Wellness guidance, not medical advice.'),
  ).toBeVisible();

  await getButton(watch, 'Accept').click();
  await expect(watch.getByText('Heading back')).toBeVisible();
  await expect(page.getByText('Head back the comfortable way?')).toBeHidden();
});

test('a watch that was out of range catches up with the phone', async ({
  app,
}) => {
  const watch = await startWalkWithWatch(app);
  await app.configureSimulator({ isWearableConnected: false });
  await followRoute(app, 60);
  await expect(watch.getByText('No phone')).toBeVisible();

  await endWalk(app);
  await app.configureSimulator({ isWearableConnected: true });
  await expect(watch.getByText('Walk ended')).toBeVisible();
});
