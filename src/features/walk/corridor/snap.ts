import { projectOntoLine, type LatLng } from '../../../lib/geo';
import { searchNear, type CorridorGraph } from './graph';

// Most positions are next to a way, so the search starts small. Beyond the last radius,
// a position is outside the corridor.
const SEARCH_RADII_M = [15, 50, 150];
// Edges this much further than the nearest one are equally likely to be the walker's.
const SNAP_TOLERANCE_M = 10;
// A route lies on the corridor's edges, apart from rounding.
export const ON_EDGE_RADIUS_M = 2;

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
 * Returns the nearest edge and those only a little further, because a fix cannot tell
 * them apart. The list is empty when `position` is outside the corridor.
 */
export function snapToEdges(
  graph: CorridorGraph,
  position: LatLng,
): EdgePosition[] {
  for (const radiusM of SEARCH_RADII_M) {
    const candidates = listEdgesNear(
      graph,
      position,
      radiusM + SNAP_TOLERANCE_M,
    );
    if (candidates.length > 0 && candidates[0].offsetM <= radiusM) {
      return candidates.filter(
        ({ offsetM }) => offsetM <= candidates[0].offsetM + SNAP_TOLERANCE_M,
      );
    }
  }
  return [];
}
