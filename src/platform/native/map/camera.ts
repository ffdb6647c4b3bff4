import type { Camera, LatLng as NativeLatLng } from 'react-native-maps';
import { getMetersPerLngDegree } from '../../../lib/geo';
import { TILE_SIZE_DP, type CameraPosition } from '../../../lib/mercator';
import type { LatLng } from '../../common';

// Apple Maps takes an altitude instead of a zoom. Its camera has this vertical field of view.
const FIELD_OF_VIEW_RAD = Math.PI / 6;

export const toNativeLatLng = ({ lat, lng }: LatLng): NativeLatLng => ({
  latitude: lat,
  longitude: lng,
});

export const fromNativeLatLng = ({
  latitude,
  longitude,
}: NativeLatLng): LatLng => ({
  lat: latitude,
  lng: longitude,
});

export function toNativeCamera(
  position: CameraPosition,
  mapHeight: number,
): Camera {
  const { center, zoom, headingDeg } = position;
  const metersPerDp =
    (360 * getMetersPerLngDegree(center.lat)) / (TILE_SIZE_DP * 2 ** zoom);
  return {
    center: toNativeLatLng(center),
    heading: headingDeg,
    pitch: 0,
    zoom,
    altitude: (mapHeight * metersPerDp) / 2 / Math.tan(FIELD_OF_VIEW_RAD / 2),
  };
}
