import { createEmitter, type Emitter } from '../../../src/lib/emitter';
import type { WearableLink } from '../../../src/platform';

/** The phone's end of an in-memory transport. */
export interface FakeWearableLink extends WearableLink {
  /** The wearable's end. */
  peer: WearableLink;
  /** While false, `send` rejects at both ends. */
  isConnected: boolean;
}

export function createFakeWearableLink(): FakeWearableLink {
  const toPhone = createEmitter<string>();
  const toWearable = createEmitter<string>();

  function createEndpoint(
    incoming: Emitter<string>,
    outgoing: Emitter<string>,
  ): WearableLink {
    return {
      subscribe: incoming.subscribe,
      async send(message) {
        // A real transport never delivers inside the sender's call stack.
        await Promise.resolve();
        if (!link.isConnected) {
          throw new Error('No peer is reachable');
        }
        outgoing.emit(message);
      },
    };
  }

  const link: FakeWearableLink = {
    ...createEndpoint(toPhone, toWearable),
    peer: createEndpoint(toWearable, toPhone),
    isConnected: true,
  };
  return link;
}
