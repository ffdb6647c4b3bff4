import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import {
  getPaddedMidpoint,
  NO_PADDING,
  resolveCamera,
  type Size,
} from '../../../lib/mercator';
import { mapColors } from '../../../theme';
import type { MapViewProps } from '../../mapView';
import { fromNativeLatLng, toNativeCamera } from './camera';
import { LineLayer, MarkerLayer, TileLayer } from './mapLayers';

// Shorter than the 1 s between fixes, so following never falls behind.
const ANIMATION_DURATION_MS = 600;

export function NativeMapView(props: MapViewProps) {
  const {
    baseTiles,
    shadowTiles,
    polylines = [],
    markers = [],
    isOffline = false,
    logoInset = 0,
  } = props;
  const { padding = NO_PADDING, onPress, onUserPan, onCenterChange } = props;
  const mapRef = useRef<MapView>(null);
  const isMotionReduced = useReducedMotion();
  const [size, setSize] = useState<Size | null>(null);
  const [isReady, setIsReady] = useState(false);
  const [headingDeg, setHeadingDeg] = useState(0);

  const logoInsets = { ...NO_PADDING, bottom: logoInset };
  // Only `mapPadding` moves Google's logo, and it also centres the camera in the area above it.
  const mapPadding = Platform.OS === 'android' ? logoInsets : undefined;
  const cameraInset = mapPadding?.bottom ?? 0;
  const position =
    size &&
    resolveCamera(
      props.camera,
      { width: size.width, height: size.height - cameraInset },
      { ...padding, bottom: padding.bottom - cameraInset },
    );
  const camera = position && toNativeCamera(position, size.height);
  const moveCamera = useEffectEvent(() => {
    if (camera) {
      mapRef.current?.animateCamera(camera, {
        duration: isMotionReduced ? 0 : ANIMATION_DURATION_MS,
      });
      setHeadingDeg(camera.heading);
    }
  });
  const cameraKey = JSON.stringify(camera);
  useEffect(() => {
    if (isReady) {
      moveCamera();
    }
    // A change of `mapPadding` cancels a running camera animation.
  }, [isReady, cameraKey, cameraInset]);

  async function reportCenter() {
    if (onCenterChange && size && mapRef.current) {
      const center = await mapRef.current.coordinateForPoint(
        getPaddedMidpoint(size, padding),
      );
      onCenterChange(fromNativeLatLng(center));
    }
  }

  return (
    <View
      accessibilityLabel={props.accessibilityLabel}
      style={[styles.container, props.style]}
      testID={props.testID ?? 'map'}
      onLayout={({ nativeEvent: { layout } }) => setSize(layout)}
    >
      {size && (
        <MapView
          ref={mapRef}
          style={StyleSheet.absoluteFill}
          initialCamera={camera ?? undefined}
          // On iOS, the base layer's `shouldReplaceMapContent` hides Apple's map instead.
          mapType={Platform.OS === 'android' ? 'none' : 'standard'}
          userInterfaceStyle="light"
          mapPadding={mapPadding}
          legalLabelInsets={logoInsets}
          appleLogoInsets={logoInsets}
          rotateEnabled={false}
          pitchEnabled={false}
          showsCompass={false}
          toolbarEnabled={false}
          moveOnMarkerPress={false}
          onMapReady={() => setIsReady(true)}
          onPress={event =>
            onPress?.(fromNativeLatLng(event.nativeEvent.coordinate))
          }
          onPanDrag={onUserPan && (() => onUserPan())}
          // Reports a pinch as well, but only on Google Maps.
          onRegionChangeStart={(_, { isGesture }) => isGesture && onUserPan?.()}
          onRegionChangeComplete={reportCenter}
        >
          <TileLayer source={baseTiles} isOffline={isOffline} isBase />
          {shadowTiles && (
            <TileLayer
              key={shadowTiles.cacheKey}
              source={shadowTiles}
              isOffline={isOffline}
            />
          )}
          {polylines.map((line, index) => (
            // Apple Maps stacks overlays in mounting order. These keys mount a line only after
            // every layer that belongs below it.
            <LineLayer
              key={`${shadowTiles?.cacheKey}/${index}`}
              line={line}
              zIndex={index}
            />
          ))}
          {markers.map((marker, index) => (
            <MarkerLayer
              key={marker.id}
              marker={marker}
              zIndex={index}
              mapHeadingDeg={headingDeg}
            />
          ))}
        </MapView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { backgroundColor: mapColors.land, overflow: 'hidden' },
});
