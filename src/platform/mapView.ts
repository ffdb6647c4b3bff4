import type { ComponentType, ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { LatLng } from './common';
import type { TileSource } from './tileCache';

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/**
 * The map moves when this value changes (compared by content), and otherwise stays where the user
 * left it. `free` never moves it: switch to `free` in `onUserPan`, and back to recentre.
 */
export type MapCamera =
  | { mode: 'fit'; points: readonly LatLng[] }
  | {
      mode: 'center';
      center: LatLng;
      /** Web Mercator zoom of 256 dp tiles: 17 shows a few streets, 13 a district. */
      zoom: number;
      /** Compass direction at the top of the screen. Defaults to 0. */
      headingDeg?: number;
    }
  | { mode: 'free' };

export interface MapPolyline {
  id: string;
  points: readonly LatLng[];
  color: string;
  /** In dp. For a casing, put a wider line earlier in the list. */
  width: number;
  isDashed?: boolean;
  onPress?: () => void;
}

export interface MapMarker {
  /** The phone draws `content` once as a bitmap, so change `id` when its appearance changes. */
  id: string;
  position: LatLng;
  /** A view with a fixed size, centred on `position`. It handles no touches of its own. */
  content: ReactElement;
  /** Compass direction in which the top of `content` points. Without it, the marker stays upright. */
  rotationDeg?: number;
  accessibilityLabel?: string;
  onPress?: () => void;
}

export interface MapViewProps {
  baseTiles: TileSource;
  /** Drawn over the base layer. Changing it leaves the base layer on screen. */
  shadowTiles?: TileSource;
  camera: MapCamera;
  /** Edges covered by other UI, in dp. The camera fits and centres within the remaining area. */
  padding?: MapPadding;
  /** Height above the bottom edge, in dp, at which the map provider's logo and legal link are drawn. */
  logoInset?: number;
  /** Later entries are drawn on top. */
  polylines?: readonly MapPolyline[];
  /** Later entries are drawn on top. */
  markers?: readonly MapMarker[];
  /** Draws cached tiles only. */
  isOffline?: boolean;
  accessibilityLabel?: string;
  onPress?: (position: LatLng) => void;
  /** The user started to drag or pinch the map. */
  onUserPan?: () => void;
  /** The centre of the padded area, after the map stops moving. */
  onCenterChange?: (center: LatLng) => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** An interactive map. The caller draws the OpenStreetMap credit. For lists, use `StaticMap`. */
export type MapViewComponent = ComponentType<MapViewProps>;
