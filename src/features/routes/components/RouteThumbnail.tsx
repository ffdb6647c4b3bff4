import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { getBaseTiles } from '../../../api';
import { MapCredit } from '../../../components/BaseMap';
import { StaticMap } from '../../../components/StaticMap';
import { useServices } from '../../../services';
import { mapColors, radius } from '../../../theme';
import { buildRoutePolylines, type RouteLine } from '../routePolylines';
import { buildEndpointMarkers } from './mapMarkers';

/** From this width the picture is a map in its own right, with endpoints and a credit. */
const MIN_DETAILED_WIDTH = 200;

interface RouteThumbnailProps {
  route: RouteLine;
  width?: number;
  height?: number;
  borderRadius?: number;
}

/** A decorative picture of a route. A screen of small thumbnails must credit OpenStreetMap itself. */
export const RouteThumbnail = memo(function RouteThumbnailImage({
  route,
  width = 80,
  height = width,
  borderRadius = radius.banner,
}: RouteThumbnailProps) {
  const { serverUrl } = useServices();
  const isDetailed = width >= MIN_DETAILED_WIDTH;
  const polylines = buildRoutePolylines(route, isDetailed ? 5 : 3);
  const [{ points }] = polylines;
  return (
    <View style={[styles.frame, { width, height, borderRadius }]}>
      <StaticMap
        tiles={getBaseTiles(serverUrl)}
        polylines={polylines}
        markers={
          isDetailed
            ? buildEndpointMarkers(points[0], points[points.length - 1], 20)
            : []
        }
        width={width}
        height={height}
      />
      {isDetailed && <MapCredit />}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: mapColors.land },
});
