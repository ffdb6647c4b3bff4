import { generateRoute } from './support/planning';
import { expect, test } from './support/test';
import {
  endWalk,
  followRoute,
  leaveRoute,
  startWalk,
  waitUntilReadyOffline,
} from './support/walking';

test.beforeEach(async ({ app }) => {
  await app.launch({ simulator: { timeScale: 0 } });
  await generateRoute(app, { to: 'Linden Park' });
  await startWalk(app);
  await waitUntilReadyOffline(app);
  await followRoute(app, 120);
});

test('a killed app reopens on its walk and can still reroute', async ({
  app,
  page,
}) => {
  await page.route('**/{routes,corridors}', route => route.abort());
  await page.reload();
  await expect(page.getByLabel(/^So far: 1[56]0 m/)).toBeVisible();

  await leaveRoute(app, 60);
  await app.advanceTime(10);
  await app.expectSpoken(/^Route updated/);
});

test('an ended walk shows its summary and is in the Library', async ({
  app,
  page,
}) => {
  await endWalk(app);
  await expect(page.getByLabel(/^Distance: 1[56]0 m/)).toBeVisible();

  await app.pressButton('Done');
  await app.openTab('Library');
  await expect(page.getByText(/Linden Park/).last()).toBeVisible();
});
