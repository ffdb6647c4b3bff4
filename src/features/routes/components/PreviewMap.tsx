import { useMemo } from 'react';
import {
  decodePolyline,
  getPointAt,
  measureLine,
  sliceLine,
  type MeasuredLine,
} from '../../../lib/geo';
import type { Span } from '../../../lib/guide';
import type {
  MapCamera,
  MapMarker,
  MapPadding,
  MapPolyline,
} from '../../../platform';
import { mapColors } from '../../../theme';
import { sortBySeverity, type FlaggedPart } from '../flaggedParts';
import { needsGentleRoute, type PlannedRoute } from '../plannedRoute';
import { thinByGap } from '../thinByGap';
import { AMENITY_ICONS } from './amenityIcons';
import { FLAG_ICONS } from './FlaggedPartList';
import { MapDot } from './mapMarkers';
import { RouteMap } from './RouteMap';

/** More markers of one kind than this would hide the route. */
const MAX_MARKER_COUNT = 7;
/** A focused part is framed with this much of the route before and after it. */
const FOCUS_CONTEXT_M = 40;

function buildRouteMarkers(
  { route, persona }: PlannedRoute,
  line: MeasuredLine,
  flaggedParts: readonly FlaggedPart[],
): MapMarker[] {
  const minGapM = route.distanceM / MAX_MARKER_COUNT;
  const restStops = needsGentleRoute(persona)
    ? thinByGap(route.restStops, stop => stop.distanceAlongM, minGapM)
    : [];
  return [
    ...restStops.map(({ kind, lat, lng, distanceAlongM }) => ({
      id: `${kind}-${distanceAlongM}`,
      position: { lat, lng },
      content: (
        <MapDot
          color={mapColors.restStop}
          size={20}
          icon={AMENITY_ICONS[kind]}
        />
      ),
    })),
    ...thinByGap(
      sortBySeverity(flaggedParts),
      part => part.startM,
      minGapM,
    ).map(({ kind, startM, endM }) => ({
      id: `${kind}-${startM}`,
      position: getPointAt(line, (startM + endM) / 2),
      content: (
        <MapDot color={mapColors.flagged} size={24} icon={FLAG_ICONS[kind]} />
      ),
    })),
  ];
}

interface PreviewMapProps {
  selected: PlannedRoute;
  candidates: readonly PlannedRoute[];
  flaggedParts: readonly FlaggedPart[];
  /** The part of the route to frame. Null frames all of it. */
  focus: Span | null;
  cursorM: number | null;
  /** False when the route's colours are for another time. */
  hasShadows: boolean;
  padding: MapPadding;
  coveredHeight: number;
  onSelect: (id: string) => void;
}

export function PreviewMap({
  selected,
  candidates,
  flaggedParts,
  focus,
  cursorM,
  hasShadows,
  onSelect,
  ...props
}: PreviewMapProps) {
  const line = useMemo(
    () => measureLine(decodePolyline(selected.route.polyline)),
    [selected],
  );
  const underlays = useMemo(
    (): MapPolyline[] => [
      ...candidates
        .filter(({ id }) => id !== selected.id)
        .map(({ id, route }) => ({
          id,
          points: decodePolyline(route.polyline),
          color: mapColors.alternative,
          width: 5,
          onPress: () => onSelect(id),
        })),
      ...flaggedParts.map(({ startM, endM }) => ({
        id: `flagged-${startM}`,
        points: sliceLine(line, startM, endM),
        color: mapColors.flagged,
        width: 15,
      })),
    ],
    [candidates, flaggedParts, line, onSelect, selected.id],
  );
  const routeMarkers = useMemo(
    () => buildRouteMarkers(selected, line, flaggedParts),
    [selected, line, flaggedParts],
  );
  const camera = useMemo(
    (): MapCamera => ({
      mode: 'fit',
      points: focus
        ? sliceLine(
            line,
            focus.startM - FOCUS_CONTEXT_M,
            focus.endM + FOCUS_CONTEXT_M,
          )
        : line.points,
    }),
    [focus, line],
  );
  const cursorMarkers =
    cursorM === null
      ? []
      : [
          {
            id: 'cursor',
            position: getPointAt(line, cursorM),
            content: <MapDot color={mapColors.ink} size={18} />,
          },
        ];
  return (
    <RouteMap
      {...props}
      route={selected.route}
      camera={camera}
      shadowTimeMs={hasShadows ? Date.parse(selected.departureAt) : undefined}
      underlays={underlays}
      markers={[...routeMarkers, ...cursorMarkers]}
    />
  );
}
