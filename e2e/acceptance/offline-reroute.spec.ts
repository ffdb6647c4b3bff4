import { generateRoute } from '../support/planning';
import { expect, test } from '../support/test';
import {
  followRoute,
  leaveRoute,
  startWalk,
  waitUntilReadyOffline,
  walkToEnd,
} from '../support/walking';

test('in airplane mode, walking 60 m off the route recalculates it and the voice cues continue', async ({
  app,
  page,
  context,
}) => {
  await app.launch({ simulator: { timeScale: 0 } });
  await generateRoute(app, { to: '12 Main Street' });
  await startWalk(app);
  await waitUntilReadyOffline(app);
  await followRoute(app, 300);

  await context.setOffline(true);
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await leaveRoute(app, 60);
  await app.advanceTime(10);
  await app.expectSpoken(/^Route updated/);

  await followRoute(app, 420);
  const { spokenTexts } = await app.getDeviceOutput();
  const textsAfterReroute = spokenTexts.slice(
    spokenTexts.indexOf('Route updated.'),
  );
  expect(textsAfterReroute).toContainEqual(
    expect.stringMatching(/^(Turn|Bear) /),
  );

  // The walker is now beyond every tile that was on screen while online.
  const baseLayer = page
    .getByTestId('navigation-map')
    .locator('.leaflet-tile-pane > .leaflet-layer')
    .first();
  await expect(
    baseLayer.locator('.leaflet-tile-loaded').first(),
  ).toBeAttached();
  await expect(
    baseLayer.locator('.leaflet-tile:not(.leaflet-tile-loaded)'),
  ).toHaveCount(0);

  await walkToEnd(app);
});
