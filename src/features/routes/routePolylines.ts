import type { Route } from '../../api';
import { decodePolyline } from '../../lib/geo';
import { groupConsecutive } from '../../lib/groupConsecutive';
import type { MapPolyline } from '../../platform';
import { mapColors } from '../../theme';

type ColoredSegment = Pick<
  Route['segments'][number],
  'startIndex' | 'endIndex' | 'exposure'
>;

export interface RouteLine {
  polyline: string;
  segments: readonly ColoredSegment[];
}

const CASING_WIDTH_RATIO = 1.6;

/** Returns a white casing, then one line for each run of equal exposure. */
export function buildRoutePolylines(
  route: RouteLine,
  width = 6,
  idPrefix = 'route',
): MapPolyline[] {
  const points = decodePolyline(route.polyline);
  const runs = groupConsecutive(route.segments, ({ exposure }) => exposure).map(
    run => ({ ...run[0], endIndex: run[run.length - 1].endIndex }),
  );
  return [
    {
      id: `${idPrefix}-casing`,
      points,
      color: mapColors.casing,
      width: width * CASING_WIDTH_RATIO,
    },
    ...runs.map(({ startIndex, endIndex, exposure }) => ({
      id: `${idPrefix}-${exposure}-${startIndex}`,
      points: points.slice(startIndex, endIndex + 1),
      color: mapColors[exposure],
      width,
    })),
  ];
}
