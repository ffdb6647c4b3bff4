import { Image, StyleSheet, View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';
import { formatTileUrl } from '../../lib/mercator';
import type { MapMarker, MapPolyline, TileSource } from '../../platform';
import { computeLayout } from './layout';

export interface StaticMapProps {
  tiles: TileSource;
  /** The map frames these lines. */
  polylines: readonly MapPolyline[];
  /** Centred on their positions. */
  markers?: readonly MapMarker[];
  width: number;
  height: number;
  /** Distance in dp between the lines and the edges. Defaults to 12% of the shorter side. */
  inset?: number;
}

const MARKER_BOX_SIZE = 64;

/**
 * A decorative, non-interactive map made of tile images, which needs no native map view and so
 * suits lists. It is transparent where a tile fails to load: give its parent the land colour.
 */
export function StaticMap({
  tiles,
  polylines,
  markers = [],
  width,
  height,
  inset,
}: StaticMapProps) {
  const points = polylines.flatMap(line => line.points);
  if (points.length === 0 || width === 0 || height === 0) {
    return <View style={{ width, height }} />;
  }
  const layout = computeLayout(
    points,
    { width, height },
    inset ?? 0.12 * Math.min(width, height),
  );
  const tileStyle = { width: layout.tileSize, height: layout.tileSize };
  const formatPoints = (line: MapPolyline) =>
    line.points
      .map(layout.project)
      .map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`)
      .join(' ');

  return (
    <View aria-hidden style={[styles.container, { width, height }]}>
      {layout.tiles.map(tile => (
        <Image
          key={`${tile.z}/${tile.x}/${tile.y}`}
          source={{ uri: formatTileUrl(tiles.urlTemplate, tile) }}
          style={[styles.tile, tileStyle, { left: tile.left, top: tile.top }]}
        />
      ))}
      <View style={StyleSheet.absoluteFill}>
        <Svg width={width} height={height}>
          {polylines.map(line => (
            <Polyline
              key={line.id}
              points={formatPoints(line)}
              fill="none"
              stroke={line.color}
              strokeWidth={line.width}
              strokeDasharray={line.isDashed ? [1, 2 * line.width] : undefined}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          ))}
        </Svg>
      </View>
      {markers.map(marker => {
        const { x, y } = layout.project(marker.position);
        return (
          <View key={marker.id} style={[styles.marker, { left: x, top: y }]}>
            {marker.content}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden', pointerEvents: 'none' },
  tile: { position: 'absolute' },
  marker: {
    position: 'absolute',
    width: MARKER_BOX_SIZE,
    height: MARKER_BOX_SIZE,
    marginLeft: -MARKER_BOX_SIZE / 2,
    marginTop: -MARKER_BOX_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
