import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { t } from '../../../i18n';
import { getDistanceM, type LatLng } from '../../../lib/geo';
import type { MapMarker } from '../../../platform';
import { mapColors, radius } from '../../../theme';

/** Endpoints nearer than this would cover each other, so a loop gets one marker. */
const MIN_ENDPOINT_GAP_M = 15;

interface DotProps {
  color: string;
  size?: number;
  isHollow?: boolean;
  icon?: LucideIcon;
}

/** A coloured dot with a white rim, for use as a marker's content. */
export function MapDot({ color, size = 22, isHollow, icon: Glyph }: DotProps) {
  return (
    <View
      style={[
        styles.dot,
        {
          width: size,
          height: size,
          borderWidth: size / (Glyph ? 11 : 7),
          backgroundColor: color,
        },
      ]}
    >
      {isHollow && (
        <View style={[styles.hole, { width: size / 4, height: size / 4 }]} />
      )}
      {Glyph && (
        <Glyph size={size * 0.55} strokeWidth={2.5} color={mapColors.casing} />
      )}
    </View>
  );
}

export function buildEndpointMarkers(
  start: LatLng | null,
  end: LatLng | null,
  size = 24,
): MapMarker[] {
  const markers: MapMarker[] = [];
  if (end && (!start || getDistanceM(start, end) >= MIN_ENDPOINT_GAP_M)) {
    markers.push({
      id: 'end',
      position: end,
      accessibilityLabel: t('routes:map.end'),
      content: <MapDot color={mapColors.ink} size={size} isHollow />,
    });
  }
  if (start) {
    markers.push({
      id: 'start',
      position: start,
      accessibilityLabel: t('routes:map.start'),
      content: <MapDot color={mapColors.shaded} size={size} />,
    });
  }
  return markers;
}

const styles = StyleSheet.create({
  dot: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderColor: mapColors.casing,
  },
  hole: { borderRadius: radius.pill, backgroundColor: mapColors.casing },
});
