import type {
  AmenityKind,
  CorridorAmenity,
  RouteAmenity,
} from '../../../api/types';
import {
  getDistanceM,
  getPointAt,
  type LatLng,
  type MeasuredLine,
} from '../../../lib/geo';
import { getSlot, searchNear, type CorridorGraph } from './graph';

const REST_STOP_KINDS: readonly AmenityKind[] = [
  'bench',
  'shelter',
  'picnic_table',
];
// The distance within which the server also counts an amenity as being on a route.
const MAX_AMENITY_OFFSET_M = 25;
const SAMPLE_INTERVAL_M = 10;
// A search widens only until it has enough amenities, so it does not sort all of a long corridor's.
const SEARCH_RADII_M = [300, 1_000, Infinity];

export type AmenityNeed = 'bench' | 'shadedBench' | 'water' | 'toilets';

function isRestStop({ kind }: { kind: AmenityKind }): boolean {
  return REST_STOP_KINDS.includes(kind);
}

function meetsNeed(
  amenity: CorridorAmenity,
  need: AmenityNeed,
  slot: number,
): boolean {
  switch (need) {
    case 'bench':
      return isRestStop(amenity);
    case 'shadedBench':
      return isRestStop(amenity) && amenity.isShadedBySlot[slot];
    case 'water':
    case 'toilets':
      return amenity.kind === need;
  }
}

/** Returns the `count` amenities that meet `need` at `timeMs` and are nearest in a straight line. */
export function listNearestAmenities(
  graph: CorridorGraph,
  position: LatLng,
  need: AmenityNeed,
  timeMs: number,
  count: number,
): CorridorAmenity[] {
  const slot = getSlot(graph, timeMs);
  let nearby: { amenity: CorridorAmenity; distanceM: number }[] = [];
  for (const radiusM of SEARCH_RADII_M) {
    nearby = searchNear(graph.amenityIndex, position, radiusM)
      .map(index => graph.corridor.amenities[index])
      .filter(amenity => meetsNeed(amenity, need, slot))
      .map(amenity => ({ amenity, distanceM: getDistanceM(position, amenity) }))
      .filter(({ distanceM }) => distanceM <= radiusM);
    if (nearby.length >= count) {
      break;
    }
  }
  return nearby
    .sort((first, second) => first.distanceM - second.distanceM)
    .slice(0, count)
    .map(({ amenity }) => amenity);
}

/** Lists the rest stops beside `line` in the order in which they are passed. */
export function listRestStopsAlong(
  graph: CorridorGraph,
  line: MeasuredLine,
  timeMs: number,
): RouteAmenity[] {
  const slot = getSlot(graph, timeMs);
  const nearestByIndex = new Map<number, { offsetM: number; alongM: number }>();
  for (let alongM = 0; alongM <= line.lengthM; alongM += SAMPLE_INTERVAL_M) {
    const point = getPointAt(line, alongM);
    for (const index of searchNear(
      graph.amenityIndex,
      point,
      MAX_AMENITY_OFFSET_M,
    )) {
      const offsetM = getDistanceM(point, graph.corridor.amenities[index]);
      if (
        offsetM < (nearestByIndex.get(index)?.offsetM ?? MAX_AMENITY_OFFSET_M)
      ) {
        nearestByIndex.set(index, { offsetM, alongM });
      }
    }
  }
  return [...nearestByIndex]
    .map(([index, { alongM }]): RouteAmenity => {
      const { kind, lat, lng, isShadedBySlot } =
        graph.corridor.amenities[index];
      return {
        kind,
        lat,
        lng,
        distanceAlongM: alongM,
        isShaded: isShadedBySlot[slot],
      };
    })
    .filter(isRestStop)
    .sort((first, second) => first.distanceAlongM - second.distanceAlongM);
}
