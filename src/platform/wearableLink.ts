import type { Unsubscribe } from './common';

/** Text messages between the phone and the wearable. They can be lost, duplicated or reordered. */
export interface WearableLink {
  /** Rejects when no peer is reachable. */
  send(message: string): Promise<void>;
  subscribe(listener: (message: string) => void): Unsubscribe;
}
