import type { Clock } from '../../../platform';

/** A peer that has been silent for this long is disconnected. */
export const PEER_TIMEOUT_MS = 10_000;

/** The wearable stops retrying a command after this long, and the phone refuses an older one. */
export const COMMAND_TIMEOUT_MS = 20_000;

/** Returns strictly increasing numbers. They follow the clock, so they also increase across a restart. */
export function createRevisionCounter(clock: Clock): () => number {
  let revision = 0;
  return () => (revision = Math.max(revision + 1, clock.now()));
}

/** Tells new messages from duplicated and late ones. It never compares the two devices' clocks. */
export function createRevisionFilter(clock: Clock) {
  let newest: { revision: number; receivedAtMs: number } | null = null;

  function isPeerConnected(): boolean {
    return (
      newest !== null &&
      Math.abs(clock.now() - newest.receivedAtMs) < PEER_TIMEOUT_MS
    );
  }

  return {
    isPeerConnected,
    /** After a silence any revision is accepted: the peer may have restarted with its clock set back. */
    acceptRevision(revision: number): boolean {
      if (newest && revision <= newest.revision && isPeerConnected()) {
        return false;
      }
      newest = { revision, receivedAtMs: clock.now() };
      return true;
    },
  };
}
