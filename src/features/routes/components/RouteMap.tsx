import { useMemo } from 'react';
import { BaseMap, type BaseMapProps } from '../../../components/BaseMap';
import { useTranslation } from '../../../i18n';
import { decodePolyline } from '../../../lib/geo';
import type { MapCamera, MapPolyline } from '../../../platform';
import { buildRoutePolylines, type RouteLine } from '../routePolylines';
import { buildEndpointMarkers } from './mapMarkers';

interface RouteMapProps extends Omit<BaseMapProps, 'camera' | 'polylines'> {
  route: RouteLine;
  /** Defaults to framing the route. */
  camera?: MapCamera;
  /** Lines drawn beneath the route. */
  underlays?: readonly MapPolyline[];
}

/** An interactive map of a route in the three exposure colours, with its start and end. */
export function RouteMap({
  route,
  camera,
  underlays,
  markers,
  ...props
}: RouteMapProps) {
  const { t } = useTranslation('routes');
  const points = useMemo(
    () => decodePolyline(route.polyline),
    [route.polyline],
  );
  const routeLines = useMemo(() => buildRoutePolylines(route), [route]);
  const polylines = useMemo(
    () => [...(underlays ?? []), ...routeLines],
    [underlays, routeLines],
  );
  const allMarkers = useMemo(
    () => [
      ...(markers ?? []),
      ...buildEndpointMarkers(points[0], points[points.length - 1]),
    ],
    [markers, points],
  );
  return (
    <BaseMap
      testID="route-map"
      accessibilityLabel={t('map.route')}
      {...props}
      camera={camera ?? { mode: 'fit', points }}
      polylines={polylines}
      markers={allMarkers}
    />
  );
}
