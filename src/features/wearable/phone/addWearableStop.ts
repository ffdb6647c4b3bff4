import { capitalize } from '../../../lib/guide';
import type { Services } from '../../../services';
import {
  MIN_NOTABLE_DETOUR_S,
  requestStop,
  type StopRequest,
} from '../../stops';
import type { CommandResult, StopChoice } from '../protocol/messages';

const STOP_REQUESTS: Record<StopChoice, StopRequest> = {
  coffee: { type: 'category', category: 'coffee' },
  water: { type: 'category', category: 'water' },
  restroom: { type: 'category', category: 'toilets' },
  home: { type: 'home' },
};

export async function addWearableStop(
  services: Services,
  choice: StopChoice,
): Promise<CommandResult> {
  const outcome = await requestStop(services, STOP_REQUESTS[choice]);
  switch (outcome.type) {
    case 'added':
      return {
        status: 'stop_added',
        name: capitalize(outcome.stop.name),
        addedDurationS:
          outcome.addedDurationS >= MIN_NOTABLE_DETOUR_S
            ? outcome.addedDurationS
            : 0,
      };
    // The next state shows these: the walk is heading back, or has ended.
    case 'returning':
    case 'cancelled':
      return { status: 'done' };
    case 'offline':
    case 'nothing_nearby':
      return { status: outcome.type };
    default:
      return { status: 'failed' };
  }
}
