import 'leaflet/dist/leaflet.css';

import L from 'leaflet';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { View } from 'react-native';
import {
  getPaddedMidpoint,
  NO_PADDING,
  resolveCamera,
  type Size,
} from '../../../src/lib/mercator';
import type { MapViewProps } from '../../../src/platform';
import { mapColors } from '../../../src/theme';
import { LeafletMarker, LeafletPolylines, LeafletTiles } from './leafletLayers';

const containerStyle = {
  position: 'absolute',
  inset: 0,
  background: mapColors.land,
} as const;

// Leaflet draws nothing until it has a view, so a map whose camera starts free shows the world.
const WORLD_VIEW = { center: { lat: 30, lng: 0 }, zoom: 2 };

/** The preview's stand-in for the phone's map. Leaflet cannot rotate, so north is always up. */
export function LeafletMapView(props: MapViewProps) {
  const {
    baseTiles,
    shadowTiles,
    polylines,
    markers = [],
    isOffline = false,
  } = props;
  const { camera, padding = NO_PADDING } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<L.Map | null>(null);
  const [size, setSize] = useState<Size | null>(null);
  const [hasView, setHasView] = useState(false);

  const handlePress = useEffectEvent(({ latlng }: L.LeafletMouseEvent) =>
    props.onPress?.({ lat: latlng.lat, lng: latlng.lng }),
  );
  const handleUserPan = useEffectEvent(() => props.onUserPan?.());
  const handleMoveEnd = useEffectEvent((leafletMap: L.Map) => {
    if (size) {
      const { x, y } = getPaddedMidpoint(size, padding);
      const { lat, lng } = leafletMap.containerPointToLatLng([x, y]);
      props.onCenterChange?.({ lat, lng });
    }
  });

  useEffect(() => {
    const container = containerRef.current;
    if (!container) {
      return;
    }
    const leafletMap = L.map(container, {
      zoomControl: false,
      attributionControl: false,
      keyboard: false,
      zoomSnap: 0,
      maxZoom: 19,
      // Leaflet ignores `setView` during a zoom animation, and screenshots must not catch a fade.
      zoomAnimation: false,
      fadeAnimation: false,
    });
    leafletMap.on('click', event => handlePress(event));
    leafletMap.on('dragstart', () => handleUserPan());
    leafletMap.on('moveend', () => handleMoveEnd(leafletMap));
    container.onwheel = () => handleUserPan();
    const observer = new ResizeObserver(([{ contentRect }]) => {
      // A screen that is hidden behind another one reports a size of 0.
      if (contentRect.width > 0 && contentRect.height > 0) {
        leafletMap.invalidateSize();
        setSize({ width: contentRect.width, height: contentRect.height });
      }
    });
    observer.observe(container);
    setMap(leafletMap);
    return () => {
      observer.disconnect();
      leafletMap.remove();
    };
  }, []);

  const northUpCamera =
    camera.mode === 'center' ? { ...camera, headingDeg: 0 } : camera;
  const target =
    size &&
    (resolveCamera(northUpCamera, size, padding) ??
      (hasView ? null : WORLD_VIEW));
  const lat = target?.center.lat;
  const lng = target?.center.lng;
  const zoom = target?.zoom;
  useEffect(() => {
    if (map && lat !== undefined && lng !== undefined) {
      map.setView([lat, lng], zoom, { animate: false });
      setHasView(true);
    }
  }, [map, lat, lng, zoom]);

  return (
    <View
      aria-label={props.accessibilityLabel}
      style={props.style}
      testID={props.testID ?? 'map'}
    >
      <div ref={containerRef} style={containerStyle} />
      {map && hasView && (
        <>
          <LeafletTiles
            map={map}
            source={baseTiles}
            isOffline={isOffline}
            zIndex={1}
          />
          {shadowTiles && (
            <LeafletTiles
              map={map}
              source={shadowTiles}
              isOffline={isOffline}
              zIndex={2}
            />
          )}
          {polylines && <LeafletPolylines map={map} lines={polylines} />}
          {markers.map((marker, index) => (
            <LeafletMarker
              key={marker.id}
              map={map}
              marker={marker}
              zIndex={index}
            />
          ))}
        </>
      )}
    </View>
  );
}
