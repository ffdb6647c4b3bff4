import type { Maneuver } from './maneuvers';
import { findSpanIndex, type MeasuredRoute } from './measuredRoute';
import { getWay } from './way';

// A fork this near another maneuver is part of it, and its cue would cut that maneuver's cue off.
const MIN_FORK_GAP_M = 25;

/** A junction with two ways on. `side` is the one that the route takes. */
export interface Fork {
  alongM: number;
  side: 'left' | 'right';
}

/** Returns `maneuvers` with a `keep` for each of `forks` that none of them covers. */
export function insertForks(
  route: MeasuredRoute,
  maneuvers: Maneuver[],
  forks: Fork[],
): Maneuver[] {
  const result = [...maneuvers];
  for (const { alongM, side } of forks) {
    const index = findSpanIndex(result, alongM);
    const previous = result[index];
    if (
      alongM - previous.startM >= MIN_FORK_GAP_M &&
      previous.endM - alongM >= MIN_FORK_GAP_M
    ) {
      const span = { startM: alongM, endM: previous.endM };
      result.splice(
        index,
        1,
        { ...previous, endM: alongM },
        { type: 'keep', side, ...span, way: getWay(route, span) },
      );
    }
  }
  return result;
}
