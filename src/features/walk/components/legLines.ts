import type { Exposure } from '../../../api';
import { sliceLine } from '../../../lib/geo';
import { clipSpans, joinSpans, type Span } from '../../../lib/guide';
import type { MapPolyline } from '../../../platform';
import { mapColors } from '../../../theme';
import type { Leg } from '../core/types';

const LINE_WIDTH = 8;
const CASING_WIDTH = 12;

/** A part of a leg with one exposure. */
export interface ExposureRun extends Span {
  leg: Leg;
  exposure: Exposure;
  lengthM: number;
  polyline: MapPolyline;
}

/** Lists the runs of all `legs` in walking order. Compute it once per change of legs. */
export function listExposureRuns(legs: Leg[]): ExposureRun[] {
  return legs.flatMap((leg, legIndex) => {
    const { line, segments } = leg.course;
    const legSegments = clipSpans(segments, {
      startM: leg.startM,
      endM: line.lengthM,
    });
    return joinSpans(legSegments, segment => segment.exposure).map(
      ({ startM, endM, exposure }) => ({
        leg,
        startM,
        endM,
        exposure,
        lengthM: endM - startM,
        polyline: {
          id: `leg-${legIndex}-${exposure}-${Math.round(startM)}`,
          points: sliceLine(line, startM, endM),
          color: mapColors[exposure],
          width: LINE_WIDTH,
        },
      }),
    );
  });
}

/** A white casing for each leg, and a grey line that shows where the current leg has been walked. */
export function buildLegUnderlays(legs: Leg[]): MapPolyline[] {
  const casings = legs.map(({ course: { line }, startM }, index) => ({
    id: `casing-${index}`,
    points: sliceLine(line, startM, line.lengthM),
    color: mapColors.casing,
    width: CASING_WIDTH,
  }));
  return [
    ...casings,
    {
      ...casings[0],
      id: 'walked',
      color: mapColors.alternative,
      width: LINE_WIDTH,
    },
  ];
}

/** The coloured lines from `progressM` on. Nearer ones come last, so they show where a route overlaps itself. */
export function listLinesAhead(
  runs: ExposureRun[],
  currentLeg: Leg,
  progressM: number,
): MapPolyline[] {
  return runs
    .filter(run => run.leg !== currentLeg || run.endM > progressM)
    .map(({ leg, startM, endM, polyline }) =>
      leg === currentLeg && startM < progressM
        ? { ...polyline, points: sliceLine(leg.course.line, progressM, endM) }
        : polyline,
    )
    .reverse();
}
