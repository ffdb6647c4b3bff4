import L from 'leaflet';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { createPortal } from 'react-dom';
import type { MapMarker, MapPolyline, TileSource } from '../../../src/platform';
import { CachedTileLayer } from './CachedTileLayer';

function useLayer(map: L.Map, layer: L.Layer) {
  useEffect(() => {
    layer.addTo(map);
    return () => {
      layer.remove();
    };
  }, [map, layer]);
}

interface TilesProps {
  map: L.Map;
  source: TileSource;
  isOffline: boolean;
  zIndex: number;
}

export function LeafletTiles({ map, source, isOffline, zIndex }: TilesProps) {
  const { cacheKey, urlTemplate } = source;
  const layer = useMemo(
    () => new CachedTileLayer({ cacheKey, urlTemplate }, isOffline, zIndex),
    [cacheKey, urlTemplate, isOffline, zIndex],
  );
  useLayer(map, layer);
  return null;
}

function createPolyline({
  points,
  color,
  width,
  isDashed,
  onPress,
}: MapPolyline): L.Polyline {
  return L.polyline([...points], {
    color,
    weight: width,
    dashArray: isDashed ? [1, 2 * width] : undefined,
    interactive: onPress !== undefined,
    bubblingMouseEvents: false,
  }).on('click', () => onPress?.());
}

export function LeafletPolylines({
  map,
  lines,
}: {
  map: L.Map;
  lines: readonly MapPolyline[];
}) {
  const layer = useMemo(() => L.layerGroup(lines.map(createPolyline)), [lines]);
  useLayer(map, layer);
  return null;
}

interface MarkerProps {
  map: L.Map;
  marker: MapMarker;
  zIndex: number;
}

// Leaflet orders markers by their y position in px plus this offset, which must dominate it.
const Z_INDEX_STEP = 10_000;

export function LeafletMarker({ map, marker, zIndex }: MarkerProps) {
  const {
    position,
    rotationDeg = 0,
    accessibilityLabel,
    onPress,
    content,
  } = marker;
  const isPressable = onPress !== undefined;
  const element = useMemo(() => document.createElement('div'), []);
  const layer = useMemo(() => {
    const icon = L.divIcon({ html: element, className: '', iconSize: [0, 0] });
    return L.marker([0, 0], {
      icon,
      keyboard: false,
      interactive: isPressable,
    });
  }, [element, isPressable]);
  const handlePress = useEffectEvent(() => onPress?.());

  useLayer(map, layer);
  useEffect(() => {
    layer.on('click', () => handlePress());
  }, [layer]);
  useEffect(() => {
    layer
      .setLatLng([position.lat, position.lng])
      .setZIndexOffset(zIndex * Z_INDEX_STEP);
  }, [layer, position.lat, position.lng, zIndex]);

  const style = {
    width: 'max-content',
    transform: `translate(-50%, -50%) rotate(${rotationDeg}deg)`,
  };
  return createPortal(
    <div
      role={isPressable ? 'button' : 'img'}
      aria-label={accessibilityLabel}
      style={style}
    >
      {content}
    </div>,
    element,
  );
}
