import { expectTilesLoaded, getBaseLayer } from './support/map';
import { chooseOption, generateLoop } from './support/planning';
import { expect, test } from './support/test';

test('a change of time never blanks the preview map', async ({ app, page }) => {
  await app.launch();
  await generateLoop(app);
  const baseLayer = getBaseLayer(page, 'route-map');
  await expectTilesLoaded(baseLayer);
  const tileCounts = await baseLayer.evaluateHandle(layer => {
    const counts: number[] = [];
    const recordCount = () =>
      counts.push(layer.querySelectorAll('.leaflet-tile-loaded').length);
    recordCount();
    new MutationObserver(recordCount).observe(layer, {
      childList: true,
      subtree: true,
    });
    return counts;
  });

  await app.pressButton(/^Shadows at/);
  await chooseOption(app, '7 PM');
  await expect(page.getByText(/^Shadows at 7:00/)).toBeVisible();

  expect(await tileCounts.jsonValue()).not.toContain(0);
});
