import { z } from 'zod';

import { decodePolyline, encodePolyline } from '../../../lib/geo';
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
