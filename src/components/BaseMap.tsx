import { useId, useMemo } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { getBaseTiles, getShadowTiles } from '../api';
import { useTranslation } from '../i18n';
import type { MapViewProps } from '../platform';
import { useIsOnline, useServices } from '../services';
import { mapColors, spacing, useTheme } from '../theme';
import { Text } from './ui';

/** The height above a sheet that the credit takes, with its margins. */
export const MAP_CREDIT_CLEARANCE = 28;

export interface BaseMapProps extends Omit<
  MapViewProps,
  'baseTiles' | 'shadowTiles' | 'isOffline' | 'logoInset'
> {
  /** Draws the shadows for this time. */
  shadowTimeMs?: number;
  /** Height that a sheet covers. The credit sits above it, and the provider's logo above the credit. */
  coveredHeight?: number;
}

/** The OpenStreetMap attribution that every map must show. */
export function MapCredit({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation('routes');
  return (
    <View style={[styles.credit, style]}>
      <Text
        variant="caption"
        maxFontSizeMultiplier={1.2}
        style={styles.creditText}
      >
        {t('map.credit')}
      </Text>
    </View>
  );
}

/** The interactive map with our tiles and their credit. It fills its parent. */
export function BaseMap({
  shadowTimeMs,
  coveredHeight = 0,
  style,
  ...props
}: BaseMapProps) {
  const { MapView, serverUrl } = useServices();
  const isOnline = useIsOnline();
  const baseTiles = useMemo(() => getBaseTiles(serverUrl), [serverUrl]);
  const shadowTiles = useMemo(
    () =>
      shadowTimeMs === undefined
        ? undefined
        : getShadowTiles(serverUrl, shadowTimeMs),
    [serverUrl, shadowTimeMs],
  );
  return (
    <View style={[styles.map, style]}>
      <MapView
        {...props}
        baseTiles={baseTiles}
        shadowTiles={shadowTiles}
        isOffline={!isOnline}
        logoInset={coveredHeight + MAP_CREDIT_CLEARANCE}
        style={styles.map}
      />
      <MapCredit style={{ bottom: coveredHeight + spacing.xs }} />
    </View>
  );
}

/** Keeps the status bar legible over a full-screen map, which is light in both colour schemes. */
export function StatusBarScrim() {
  const { colors } = useTheme();
  const gradientId = useId();
  const height = useSafeAreaInsets().top + spacing.md;
  return (
    <View aria-hidden style={styles.scrim}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop
              offset="0.45"
              stopColor={colors.background}
              stopOpacity={0.8}
            />
            <Stop offset="1" stopColor={colors.background} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, backgroundColor: mapColors.land },
  credit: {
    position: 'absolute',
    left: spacing.sm,
    bottom: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: spacing.xs,
    backgroundColor: mapColors.creditBackground,
    pointerEvents: 'none',
  },
  creditText: { color: mapColors.creditText, fontSize: 11 },
  scrim: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
});
