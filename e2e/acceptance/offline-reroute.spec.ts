import { expectTilesLoaded, getBaseLayer } from '../support/map';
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
  const baseLayer = getBaseLayer(page, 'navigation-map');
  await expectTilesLoaded(baseLayer);

  await walkToEnd(app);
});
