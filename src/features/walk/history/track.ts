import { z } from 'zod';
import { decodePolyline, encodePolyline, getDistanceM } from '../../../lib/geo';
import type { TrackPoint } from '../core/types';

const EXPOSURE_CODES = [null, 'shaded', 'partial', 'exposed'] as const;

/** A track in columns, which is about a tenth of the size of its points as JSON. */
export const encodedTrackSchema = z.object({
  polyline: z.string(),
  startMs: z.number(),
  offsetsS: z.array(z.number()),
  /** One digit per point: an index into `EXPOSURE_CODES`. */
  exposures: z.string(),
});

export type EncodedTrack = z.infer<typeof encodedTrackSchema>;

export function encodeTrack(points: readonly TrackPoint[]): EncodedTrack {
  const startMs = points[0]?.timestampMs ?? 0;
  return {
    polyline: encodePolyline(points),
    startMs,
    offsetsS: points.map(point =>
      Math.round((point.timestampMs - startMs) / 1000),
    ),
    exposures: points
      .map(point => EXPOSURE_CODES.indexOf(point.exposure))
      .join(''),
  };
}

export function decodeTrack({
  polyline,
  startMs,
  offsetsS,
  exposures,
}: EncodedTrack): TrackPoint[] {
  return decodePolyline(polyline).map((point, index) => ({
    ...point,
    timestampMs: startMs + 1000 * (offsetsS[index] ?? 0),
    exposure: EXPOSURE_CODES[Number(exposures[index])] ?? null,
  }));
}

/** A part of a track with one exposure. It shares its first point with the run before it. */
export interface TrackRun {
  exposure: TrackPoint['exposure'];
  points: TrackPoint[];
  lengthM: number;
}

export function listTrackRuns(track: readonly TrackPoint[]): TrackRun[] {
  const runs: TrackRun[] = [];
  track.slice(1).forEach((point, index) => {
    const previous = track[index];
    if (runs[runs.length - 1]?.exposure !== point.exposure) {
      runs.push({ exposure: point.exposure, points: [previous], lengthM: 0 });
    }
    const run = runs[runs.length - 1];
    run.points.push(point);
    run.lengthM += getDistanceM(previous, point);
  });
  return runs;
}
