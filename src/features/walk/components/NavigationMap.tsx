import Armchair from 'lucide-react-native/icons/armchair';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useMemo } from 'react';
import { BaseMap } from '../../../components/BaseMap';
import { t } from '../../../i18n';
import type {
  MapCamera,
  MapMarker,
  MapPadding,
  MapPolyline,
} from '../../../platform';
import { mapColors } from '../../../theme';
import { MapDot, buildEndpointMarkers } from '../../routes';
import type { ActiveWalk } from '../controller/activeWalk';
import { getEndPoint, getStartPoint } from '../core/legs';
import { getNextRestStop, getWayBack, isAwayFromLeg } from '../core/progress';
import { NAVIGATION_ZOOM } from '../offline/offlineCache';
import {
  buildLegUnderlays,
  listLinesAhead,
  type ExposureRun,
} from './legLines';
import { WalkerMarker } from './WalkerMarker';

interface NavigationMapProps {
  walk: ActiveWalk;
  runs: ExposureRun[];
  isFollowing: boolean;
  padding: MapPadding;
  shadowTimeMs?: number;
  onUserPan: () => void;
}

function getCamera({ position, legPoints, persona }: ActiveWalk): MapCamera {
  const zoom = persona === 'cyclist' ? NAVIGATION_ZOOM - 1 : NAVIGATION_ZOOM;
  return { mode: 'center', center: position ?? legPoints[0], zoom };
}

function listMarkers(walk: ActiveWalk): MapMarker[] {
  const { navigation, position, headingDeg, stops } = walk;
  const markers = buildEndpointMarkers(
    getStartPoint(navigation.planned),
    getEndPoint(navigation.planned),
  );
  const restStop = getNextRestStop(navigation);
  if (restStop) {
    markers.push({
      id: 'rest-stop',
      position: restStop,
      accessibilityLabel: t('walk:map.restStop'),
      content: <MapDot color={mapColors.restStop} size={26} icon={Armchair} />,
    });
  }
  for (const stop of stops.filter(({ reachedAtMs }) => reachedAtMs === null)) {
    markers.push({
      id: `stop-${stop.id}`,
      position: stop,
      accessibilityLabel: stop.name,
      content: <MapDot color={mapColors.ink} size={32} icon={MapPin} />,
    });
  }
  if (position) {
    const hasHeading = headingDeg !== null;
    const isUncertain = walk.gpsStatus !== 'good';
    markers.push({
      id: `walker-${hasHeading}-${isUncertain}`,
      position,
      rotationDeg: headingDeg ?? undefined,
      accessibilityLabel: t('walk:map.walker'),
      content: (
        <WalkerMarker hasHeading={hasHeading} isUncertain={isUncertain} />
      ),
    });
  }
  return markers;
}

function listWayBackLines({ position, navigation }: ActiveWalk): MapPolyline[] {
  if (!isAwayFromLeg(navigation) || position === null) {
    return [];
  }
  const points = [position, getWayBack(navigation).point];
  return [
    { id: 'way-back', points, color: mapColors.ink, width: 4, isDashed: true },
  ];
}

export function NavigationMap({
  walk,
  runs,
  isFollowing,
  padding,
  ...props
}: NavigationMapProps) {
  const { legs } = walk.navigation;
  const underlays = useMemo(() => buildLegUnderlays(legs), [legs]);
  return (
    <BaseMap
      {...props}
      testID="navigation-map"
      accessibilityLabel={t('walk:map.navigation')}
      camera={isFollowing ? getCamera(walk) : { mode: 'free' }}
      padding={padding}
      coveredHeight={padding.bottom}
      polylines={[
        ...underlays,
        ...listLinesAhead(runs, legs[0], walk.legProgressM),
        ...listWayBackLines(walk),
      ]}
      markers={listMarkers(walk)}
    />
  );
}
