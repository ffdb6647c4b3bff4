import { getWalkController } from '../features/walk';
import type { Services } from '../services';
import { replaceStackWhenReady } from './navigationRef';

/** A walk can start or finish from the wearable, on arrival or at launch, so the screens follow the walk. */
export function startWalkNavigation(services: Services): void {
  getWalkController(services).subscribe(event => {
    if (event.type === 'started') {
      replaceStackWhenReady(services, 'Navigation');
    } else {
      replaceStackWhenReady(services, 'WalkSummary', {
        walkId: event.record.id,
      });
    }
  });
}
