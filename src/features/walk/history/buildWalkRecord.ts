import {
  encodePolyline,
  measureLine,
  simplifyLine,
  type LatLng,
} from '../../../lib/geo';
import type { WalkData } from '../controller/walkData';
import { getShadePct } from '../core/odometer';
import { getActiveDurationS } from '../core/progress';
import type { Ending } from '../core/types';
import { encodeTrack } from './track';
import type { WalkRecord } from './walkRecord';

// As a share of the line's length. It leaves a few dozen points.
const THUMBNAIL_TOLERANCE = 1 / 300;
// A shorter track has no recognisable shape.
const MIN_THUMBNAIL_TRACK_M = 50;

function encodeThumbnail(points: readonly LatLng[]): string {
  return encodePolyline(
    simplifyLine(points, measureLine(points).lengthM * THUMBNAIL_TOLERANCE),
  );
}

export function buildWalkRecord(data: WalkData, ending: Ending): WalkRecord {
  const { id, planned, navigation, track, details } = data;
  const { odometer } = navigation;
  const hasTrack =
    track.length > 1 && odometer.distanceM >= MIN_THUMBNAIL_TRACK_M;
  return {
    id,
    routeId: planned.id,
    name: planned.name,
    persona: planned.persona,
    state: ending.reason === 'abandoned' ? 'abandoned' : 'completed',
    endReason: ending.reason,
    startedAtMs: navigation.startedAtMs,
    endedAtMs: ending.atMs,
    distanceM: Math.round(odometer.distanceM),
    durationS: Math.round(getActiveDurationS(navigation, ending.atMs)),
    movingS: Math.round(navigation.movingS),
    shadePct: planned.notices.includes('sun_down')
      ? null
      : getShadePct(odometer),
    thumbnailPolyline: encodeThumbnail(
      hasTrack ? track : navigation.planned.line.points,
    ),
    ...details.vitals,
    // A walk that turned back did not make the trip that the shortest route is for.
    planned:
      navigation.returnTarget === null
        ? planned
        : { ...planned, shortest: null },
    track: encodeTrack(track),
    stops: navigation.stops,
    shareId: details.shareId,
  };
}
