import type { Services } from '../../../services';
import {
  acceptReturnPrompt,
  dismissReturnPrompt,
  getGuardianStore,
  reportWearableHeartRate,
  selectIsPromptOpen,
} from '../../guardian';
import { getWalkController, getWalkStore } from '../../walk';
import type { Action, CommandResult } from '../protocol/messages';
import { startPhoneEndpoint } from '../protocol/phoneEndpoint';
import { addWearableStop } from './addWearableStop';
import { buildSnapshot } from './snapshot';
import { handleStartNotification, requestStart } from './startFromWearable';

async function runAction(
  services: Services,
  action: Action,
): Promise<CommandResult> {
  switch (action.type) {
    case 'start':
      return requestStart(services);
    case 'addStop':
      return addWearableStop(services, action.choice);
    case 'acceptReturn':
      await acceptReturnPrompt(services);
      return {
        status: getGuardianStore(services).getState().hasRoutingFailed
          ? 'failed'
          : 'done',
      };
    case 'dismissReturn':
      dismissReturnPrompt(services);
      return { status: 'done' };
    case 'resume':
      getWalkController(services).resume();
      return { status: 'done' };
    case 'end':
      getWalkController(services).end();
      return { status: 'done' };
  }
}

/** Serves the watch app from the phone. Run it after the walk in progress has been restored. */
export function startWearableSync(services: Services): void {
  const { sendState } = startPhoneEndpoint(
    services.wearableLink,
    services.clock,
    {
      getSnapshot: () => buildSnapshot(services),
      runAction: action => runAction(services, action),
      onHeartRate: bpm => reportWearableHeartRate(services, bpm),
    },
  );
  handleStartNotification(services);

  // These changes are pushed at once. The live figures travel in the replies to the wearable's polls.
  getWalkStore(services).subscribe(({ walk }, previous) => {
    if (walk?.state !== previous.walk?.state) {
      sendState();
    }
  });
  getGuardianStore(services).subscribe((state, previous) => {
    if (selectIsPromptOpen(state) !== selectIsPromptOpen(previous)) {
      sendState();
    }
  });
}
