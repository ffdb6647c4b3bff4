import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, {
  Circle,
  Defs,
  Line,
  LinearGradient,
  Polygon,
  Polyline,
  Stop,
  Text as SvgText,
} from 'react-native-svg';
import type { Route, RouteAmenity } from '../../../api';
import { IconDisc } from '../../../components/ui';
import { clamp } from '../../../lib/clamp';
import { fonts, mapColors, useTheme } from '../../../theme';
import {
  createChartScale,
  getElevationAt,
  getElevationRange,
  type ChartPoint,
} from '../elevationChart';
import {
  roundGradePct,
  sortBySeverity,
  type FlaggedPart,
} from '../flaggedParts';
import { thinByGap } from '../thinByGap';
import { AMENITY_ICONS } from './amenityIcons';

const REST_ICON_SIZE = 24;
/** A stop with no room for an icon is drawn as a dot, unless an icon would partly cover it. */
const MIN_DOT_OFFSET = REST_ICON_SIZE / 2 + 4;
const PLOT_TOP = 22;
const PLOT_BOTTOM = 72;
const PLOT_HEIGHT = 86;
const MIN_LABEL_GAP = 34;
/** A drag must move this far sideways to scrub, which leaves vertical drags to the sheet. */
const SCRUB_ACTIVATION_OFFSET = 6;

const formatPoints = (points: ChartPoint[]) =>
  points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ');

interface ElevationChartProps {
  route: Route;
  flaggedParts: readonly FlaggedPart[];
  /** The distance along the route that the chart and the map both mark. */
  cursorM: number | null;
  onCursorChange: (alongM: number) => void;
}

/** The elevation profile with its flagged parts, above a track of rest stops. Without elevation, only the track. */
export function ElevationChart({
  route,
  flaggedParts,
  cursorM,
  onCursorChange,
}: ElevationChartProps) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const { elevationProfile, distanceM, restStops } = route;
  const plotHeight = getElevationRange(elevationProfile) ? PLOT_HEIGHT : 0;
  const trackY = plotHeight + REST_ICON_SIZE / 2 + 2;
  const height = trackY + REST_ICON_SIZE / 2;
  const box = {
    left: REST_ICON_SIZE / 2,
    right: width - REST_ICON_SIZE / 2,
    top: PLOT_TOP,
    bottom: PLOT_BOTTOM,
  };
  const { getX, getY, getAlongM, buildLines } = createChartScale(
    elevationProfile,
    distanceM,
    box,
  );
  const lines = buildLines({ startM: 0, endM: distanceM });
  const flaggedLines = sortBySeverity(flaggedParts).flatMap(part =>
    buildLines(part).map(points => ({ part, points })),
  );
  const gradeLabels = flaggedLines
    .filter(({ part }) => part.kind !== 'steps')
    .map(({ part, points }) => ({
      text: `${roundGradePct(part.gradePct)}%`,
      x: clamp(getX((part.startM + part.endM) / 2), box.left, box.right),
      y: Math.min(...points.map(point => point.y)) - 8,
    }));
  const getStopX = (stop: RouteAmenity) => getX(stop.distanceAlongM);
  const iconStops = thinByGap(restStops, getStopX, REST_ICON_SIZE + 4);
  const dotStops = restStops.filter(stop =>
    iconStops.every(
      iconStop =>
        Math.abs(getStopX(iconStop) - getStopX(stop)) > MIN_DOT_OFFSET,
    ),
  );
  const cursorElevationM =
    cursorM === null ? null : getElevationAt(elevationProfile, cursorM);

  const moveCursor = ({ x }: { x: number }) => onCursorChange(getAlongM(x));
  const scrub = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-SCRUB_ACTIVATION_OFFSET, SCRUB_ACTIVATION_OFFSET])
      .onUpdate(moveCursor),
    Gesture.Tap().runOnJS(true).onStart(moveCursor).withTestId('elevation-tap'),
  );
  const stroke = {
    fill: 'none',
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;

  return (
    <GestureDetector gesture={scrub}>
      <View
        testID="elevation-chart"
        collapsable={false}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        style={{ height }}
      >
        {width > 0 && (
          <>
            <Svg width={width} height={height}>
              <Defs>
                <LinearGradient id="elevationFill" x1="0" y1="0" x2="0" y2="1">
                  <Stop
                    offset="0"
                    stopColor={colors.shaded}
                    stopOpacity={0.22}
                  />
                  <Stop offset="1" stopColor={colors.shaded} stopOpacity={0} />
                </LinearGradient>
              </Defs>
              {lines.map((points, index) => (
                <Polygon
                  key={index}
                  fill="url(#elevationFill)"
                  points={formatPoints([
                    { x: points[0].x, y: plotHeight },
                    ...points,
                    { x: points[points.length - 1].x, y: plotHeight },
                  ])}
                />
              ))}
              {lines.map((points, index) => (
                <Polyline
                  key={index}
                  {...stroke}
                  points={formatPoints(points)}
                  stroke={colors.shaded}
                  strokeWidth={2.5}
                />
              ))}
              {flaggedLines.map(({ points }, index) => (
                <Polyline
                  key={index}
                  {...stroke}
                  points={formatPoints(points)}
                  stroke={mapColors.flagged}
                  strokeWidth={5}
                />
              ))}
              {thinByGap(gradeLabels, label => label.x, MIN_LABEL_GAP).map(
                ({ text, x, y }) => (
                  <SvgText
                    key={x}
                    x={x}
                    y={y}
                    textAnchor="middle"
                    fontFamily={fonts.bold}
                    fontSize={12}
                    fill={colors.danger}
                  >
                    {text}
                  </SvgText>
                ),
              )}
              <Line
                {...stroke}
                x1={box.left}
                x2={box.right}
                y1={trackY}
                y2={trackY}
                stroke={colors.track}
                strokeWidth={3}
              />
              {dotStops.map((stop, index) => (
                <Circle
                  key={index}
                  cx={getStopX(stop)}
                  cy={trackY}
                  r={2.5}
                  fill={colors.success}
                />
              ))}
              {cursorM !== null && (
                <Line
                  x1={getX(cursorM)}
                  x2={getX(cursorM)}
                  y1={0}
                  y2={height}
                  stroke={colors.text}
                  strokeWidth={1.5}
                  strokeDasharray="3 3"
                />
              )}
              {cursorM !== null && cursorElevationM !== null && (
                <Circle
                  cx={getX(cursorM)}
                  cy={getY(cursorElevationM)}
                  r={6}
                  fill={colors.text}
                  stroke={colors.card}
                  strokeWidth={2.5}
                />
              )}
            </Svg>
            {iconStops.map((stop, index) => (
              <View
                key={index}
                style={[
                  styles.restStop,
                  { left: getStopX(stop) - REST_ICON_SIZE / 2 },
                ]}
              >
                <IconDisc
                  icon={AMENITY_ICONS[stop.kind]}
                  tone="success"
                  size={REST_ICON_SIZE}
                />
              </View>
            ))}
          </>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  restStop: { position: 'absolute', bottom: 0, pointerEvents: 'none' },
});
