import { useEffect, useMemo, useState } from 'react';
import { Platform, View } from 'react-native';
import { Marker, Polyline, UrlTile } from 'react-native-maps';
import type { MapMarker, MapPolyline } from '../../mapView';
import type { TileSource } from '../../tileCache';
import { getLayerDirectory } from '../tileCache';
import { toNativeLatLng } from './camera';

const TILE_SIZE_PX = 512;
const MAX_TILE_ZOOM = 19;
// On Android, 0 would download every cached tile again each time it is drawn.
const TILE_MAX_AGE_S = 14 * 24 * 3600;

interface TileLayerProps {
  source: TileSource;
  isOffline: boolean;
  isBase?: boolean;
}

export function TileLayer({
  source,
  isOffline,
  isBase = false,
}: TileLayerProps) {
  return (
    <UrlTile
      urlTemplate={source.urlTemplate}
      tileSize={TILE_SIZE_PX}
      maximumNativeZ={MAX_TILE_ZOOM}
      tileCachePath={getLayerDirectory(source.cacheKey)}
      tileCacheMaxAge={TILE_MAX_AGE_S}
      offlineMode={isOffline}
      shouldReplaceMapContent={isBase}
      zIndex={isBase ? -2 : -1}
    />
  );
}

export function LineLayer({
  line,
  zIndex,
}: {
  line: MapPolyline;
  zIndex: number;
}) {
  const coordinates = useMemo(
    () => line.points.map(toNativeLatLng),
    [line.points],
  );
  return (
    <Polyline
      coordinates={coordinates}
      strokeColor={line.color}
      strokeWidth={line.width}
      lineCap="round"
      lineJoin="round"
      lineDashPattern={line.isDashed ? [1, 2 * line.width] : undefined}
      tappable={line.onPress !== undefined}
      onPress={line.onPress}
      zIndex={zIndex}
    />
  );
}

// Android redraws a tracked marker's bitmap continuously, so tracking ends once it has rendered.
const VIEW_TRACKING_DURATION_MS = 500;

interface MarkerLayerProps {
  marker: MapMarker;
  zIndex: number;
  mapHeadingDeg: number;
}

/** Google Maps rotates a marker with `rotation`. Apple Maps ignores it, so there the content is rotated. */
export function MarkerLayer({
  marker,
  zIndex,
  mapHeadingDeg,
}: MarkerLayerProps) {
  const { rotationDeg } = marker;
  const [isTrackingView, setIsTrackingView] = useState(true);
  useEffect(() => {
    const timer = setTimeout(
      () => setIsTrackingView(false),
      VIEW_TRACKING_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, []);

  const contentStyle = Platform.OS === 'ios' &&
    rotationDeg !== undefined && {
      transform: [{ rotate: `${rotationDeg - mapHeadingDeg}deg` }],
    };
  return (
    <Marker
      coordinate={toNativeLatLng(marker.position)}
      anchor={{ x: 0.5, y: 0.5 }}
      flat={rotationDeg !== undefined}
      rotation={rotationDeg}
      tracksViewChanges={isTrackingView}
      zIndex={zIndex}
      accessibilityLabel={marker.accessibilityLabel}
      onPress={marker.onPress}
      stopPropagation
    >
      <View collapsable={false}>
        <View style={contentStyle}>{marker.content}</View>
      </View>
    </Marker>
  );
}
