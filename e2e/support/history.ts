import type { WalkRecord } from '../../src/features/walk';

/** The storage items of finished walks, for `app.launch`. The app builds its index from them. */
export function encodeWalks(walks: WalkRecord[]): Record<string, string> {
  return Object.fromEntries(
    walks.map(walk => [
      `walk/${walk.id}`,
      JSON.stringify({ version: 1, data: walk }),
    ]),
  );
}
