import type { Services } from '../../../services';
import { getAmenityStop, getWalkController } from '../../walk';
import type { CommandResult, StopChoice } from '../protocol/messages';

export async function addWearableStop(
  services: Services,
  choice: StopChoice,
): Promise<CommandResult> {
  const controller = getWalkController(services);
  if (choice === 'home') {
    return { status: (await controller.returnTo('start')) ? 'done' : 'failed' };
  }
  const nearest =
    choice === 'coffee'
      ? null
      : controller.findNearest(choice === 'water' ? 'water' : 'toilets');
  const added = nearest && (await controller.addStop(getAmenityStop(nearest)));
  return added
    ? {
        status: 'stop_added',
        name: added.stop.name,
        addedDurationS: added.addedDurationS,
      }
    : { status: 'nothing_nearby' };
}
