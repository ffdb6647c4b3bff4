import type { Route, Segment } from '../../api/types';
import { findFirstIndex } from '../findFirstIndex';
import { decodePolyline, measureLine, type MeasuredLine } from '../geo';
import { groupConsecutive } from '../groupConsecutive';

/** A range of distances along a line. */
export interface Span {
  startM: number;
  endM: number;
}

export type MeasuredSegment = Segment & Span;

/** A route's geometry, with its segments and junctions located by distance from the start. */
export interface MeasuredRoute {
  line: MeasuredLine;
  segments: MeasuredSegment[];
  junctionsM: number[];
}

export type RouteShape = Pick<
  Route,
  'polyline' | 'segments' | 'junctionIndexes'
>;

export function measureRoute(route: RouteShape): MeasuredRoute {
  const line = measureLine(decodePolyline(route.polyline));
  return {
    line,
    segments: route.segments.map(segment => ({
      ...segment,
      startM: line.distancesM[segment.startIndex],
      endM: line.distancesM[segment.endIndex],
    })),
    junctionsM: route.junctionIndexes.map(index => line.distancesM[index]),
  };
}

/** Returns the index of the span that contains `alongM`, or of the last one. `spans` is sorted. */
export function findSpanIndex(spans: readonly Span[], alongM: number): number {
  return Math.min(
    findFirstIndex(spans, span => span.endM > alongM),
    spans.length - 1,
  );
}

/** Returns copies of the sorted `spans` that overlap `range`, shortened to fit inside it. */
export function clipSpans<Item extends Span>(
  spans: readonly Item[],
  range: Span,
): Item[] {
  const firstIndex = findFirstIndex(spans, span => span.endM > range.startM);
  const endIndex = findFirstIndex(spans, span => span.startM >= range.endM);
  return spans.slice(firstIndex, endIndex).map(span => ({
    ...span,
    startM: Math.max(span.startM, range.startM),
    endM: Math.min(span.endM, range.endM),
  }));
}

/** Joins neighbouring spans that have the same key. A run keeps the fields of its first span. */
export function joinSpans<Item extends Span>(
  spans: readonly Item[],
  getKey: (span: Item) => string,
): Item[] {
  return groupConsecutive(spans, getKey).map(run => ({
    ...run[0],
    endM: run[run.length - 1].endM,
  }));
}

/** Returns a span whose key covers the greatest total length, with that length. */
export function findDominantSpan<Item extends Span>(
  spans: readonly Item[],
  getKey: (span: Item) => string,
): { span: Item; lengthM: number } | null {
  const lengthsM = new Map<string, number>();
  let dominant = null;
  for (const span of spans) {
    const lengthM = (lengthsM.get(getKey(span)) ?? 0) + span.endM - span.startM;
    lengthsM.set(getKey(span), lengthM);
    if (dominant === null || lengthM > dominant.lengthM) {
      dominant = { span, lengthM };
    }
  }
  return dominant;
}
