import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getBaseTiles } from '../../../api';
import { MAP_CREDIT_CLEARANCE, MapCredit } from '../../../components/BaseMap';
import { StaticMap } from '../../../components/StaticMap';
import { useTranslation } from '../../../i18n';
import { decodePolyline } from '../../../lib/geo';
import type { MapPolyline } from '../../../platform';
import { useServices } from '../../../services';
import { mapColors } from '../../../theme';
import { buildEndpointMarkers } from '../../routes';
import type { TrackRun } from '../history/track';

const HEIGHT = 224;
const LINE_WIDTH = 5;
const MARKER_SIZE = 20;

interface TrackMapProps {
  runs: TrackRun[];
  /** Drawn dotted beneath the track when the walk did not follow it to its end. */
  plannedPolyline: string | null;
}

export function TrackMap({ runs, plannedPolyline }: TrackMapProps) {
  const { t } = useTranslation('walk');
  const { serverUrl } = useServices();
  const [width, setWidth] = useState(0);
  const points = useMemo(() => runs.flatMap(run => run.points), [runs]);
  const polylines = useMemo(
    (): MapPolyline[] => [
      {
        id: 'planned',
        points: decodePolyline(plannedPolyline ?? ''),
        color: mapColors.creditText,
        width: 3,
        isDashed: true,
      },
      { id: 'casing', points, color: mapColors.casing, width: LINE_WIDTH + 3 },
      ...runs.map((run, index) => ({
        id: `run-${index}`,
        points: run.points,
        color: run.exposure ? mapColors[run.exposure] : mapColors.alternative,
        width: LINE_WIDTH,
      })),
    ],
    [plannedPolyline, points, runs],
  );
  return (
    <View
      accessible
      role="img"
      aria-label={t('map.track')}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={styles.map}
    >
      <StaticMap
        tiles={getBaseTiles(serverUrl)}
        polylines={polylines}
        markers={buildEndpointMarkers(
          points[0] ?? null,
          points[points.length - 1] ?? null,
          MARKER_SIZE,
        )}
        width={width}
        height={HEIGHT}
        inset={MAP_CREDIT_CLEARANCE + MARKER_SIZE / 2}
      />
      <MapCredit />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { height: HEIGHT, backgroundColor: mapColors.land },
});
