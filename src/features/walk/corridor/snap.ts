import { projectOntoLine, type LatLng } from '../../../lib/geo';
import { searchNear, type CorridorGraph } from './graph';

// Most positions are next to a way, so the search starts small. Beyond the last radius,
// a position is outside the corridor.
const SEARCH_RADII_M = [15, 50, 150];

export interface EdgePosition {
  edge: number;
  /** Distance from the edge's first node. */
  alongM: number;
  /** Distance from the snapped position to the edge. */
  offsetM: number;
}

/** Returns the edges within `radiusM` of `position`, nearest first. */
export function listEdgesNear(
  graph: CorridorGraph,
  position: LatLng,
  radiusM: number,
): EdgePosition[] {
  return searchNear(graph.edgeIndex, position, radiusM)
    .map(edge => {
      const { alongM, offsetM } = projectOntoLine(
        graph.getEdgeLine(edge),
        position,
      );
      return { edge, alongM, offsetM };
    })
    .filter(({ offsetM }) => offsetM <= radiusM)
    .sort((first, second) => first.offsetM - second.offsetM);
}

/**
 * Returns the nearest edge and those at most `toleranceM` further, because a fix cannot tell
 * them apart. The list is empty when `position` is outside the corridor.
 */
export function snapToEdges(
  graph: CorridorGraph,
  position: LatLng,
  toleranceM: number,
): EdgePosition[] {
  for (const radiusM of SEARCH_RADII_M) {
    const candidates = listEdgesNear(graph, position, radiusM + toleranceM);
    if (candidates.length > 0 && candidates[0].offsetM <= radiusM) {
      return candidates.filter(
        ({ offsetM }) => offsetM <= candidates[0].offsetM + toleranceM,
      );
    }
  }
  return [];
}
