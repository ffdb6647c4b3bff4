import type { Locator, Page } from '@playwright/test';
import { expect } from './test';

export function getBaseLayer(page: Page, mapTestId: string): Locator {
  return page
    .getByTestId(mapTestId)
    .locator('.leaflet-tile-pane > .leaflet-layer')
    .first();
}

/** Expects `layer` to have at least one tile, and all of its tiles to be loaded. */
export async function expectTilesLoaded(layer: Locator) {
  await expect(layer.locator('.leaflet-tile-loaded').first()).toBeAttached();
  await expect(
    layer.locator('.leaflet-tile:not(.leaflet-tile-loaded)'),
  ).toHaveCount(0);
}
