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

/** Returns the amenities that meet `need` at `timeMs`, nearest first in a straight line. */
export function listAmenitiesByDistance(
  graph: CorridorGraph,
  position: LatLng,
  need: AmenityNeed,
  timeMs: number,
): CorridorAmenity[] {
  const slot = getSlot(graph, timeMs);
  return graph.corridor.amenities
    .filter(amenity => meetsNeed(amenity, need, slot))
    .map(amenity => ({ amenity, distanceM: getDistanceM(position, amenity) }))
    .sort((first, second) => first.distanceM - second.distanceM)
    .map(({ amenity }) => amenity);
}

/** Lists the amenities beside `line` in the order in which they are passed. */
export function listAmenitiesAlong(
  graph: CorridorGraph,
  line: MeasuredLine,
  timeMs: number,
) {
  const slot = getSlot(graph, timeMs);
  const nearestByIndex = new Map<number, { offsetM: number; alongM: number }>();
  for (
    let alongM = 0;
    graph.amenityIndex && alongM <= line.lengthM;
    alongM += SAMPLE_INTERVAL_M
  ) {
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
  const passed = [...nearestByIndex]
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
    .sort((first, second) => first.distanceAlongM - second.distanceAlongM);
  return {
    restStops: passed.filter(isRestStop),
    amenities: passed.filter(amenity => !isRestStop(amenity)),
  };
}
