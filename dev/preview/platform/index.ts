import type { PlatformServices } from '../../../src/platform';
import { createFakeClock, createFakePlatform } from '../../fakes/platform';
import {
  createFakeFileStore,
  createFakeSecureStorage,
} from '../../fakes/platform/storage';
import { LeafletMapView } from './LeafletMapView';
import { browserPasskeys } from './passkeys';
import { createCacheStorage, createLocalStorage } from './storage';
import { createBrowserTileCache } from './tileCache';

export { LeafletMapView } from './LeafletMapView';

export type PreviewPlatform = ReturnType<typeof createPreviewPlatform>;

/** The fakes, with data that survives a reload and a map that draws. The simulator drives the clock. */
export function createPreviewPlatform() {
  const fakes = createFakePlatform({ clock: createFakeClock(Date.now()) });
  return {
    ...fakes,
    storage: createLocalStorage('storage:'),
    secureStorage: createFakeSecureStorage(createLocalStorage('keychain:')),
    files: createFakeFileStore(createCacheStorage('dapple-files')),
    tileCache: createBrowserTileCache(fakes.connectivity),
    passkeys: browserPasskeys,
    MapView: LeafletMapView,
  } satisfies PlatformServices;
}
