import type { LucideIcon } from 'lucide-react-native';
import Armchair from 'lucide-react-native/icons/armchair';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Footprints from 'lucide-react-native/icons/footprints';
import Pause from 'lucide-react-native/icons/pause';
import Scan from 'lucide-react-native/icons/scan';
import Undo2 from 'lucide-react-native/icons/undo-2';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useMemo, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BaseMap, StatusBarScrim } from '../../../components/BaseMap';
import {
  BackButton,
  Banner,
  IconButton,
  IconDisc,
  Text,
  useBottomPadding,
} from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { decodePolyline } from '../../../lib/geo';
import {
  createStyles,
  mapColors,
  radius,
  shadows,
  spacing,
  tones,
  TOUCH_TARGET,
  useIsLargeText,
} from '../../../theme';
import {
  buildEndpointMarkers,
  buildRoutePolylines,
  MapDot,
} from '../../routes';
import { WalkerMarker } from '../../walk';
import { describeLiveWalk, type WalkerStatus } from '../viewer/describeViewer';
import type { LiveViewerState } from '../viewer/followShare';
import { getFramedPoints } from '../viewer/framing';

const STATUS_ICONS: Record<WalkerStatus, LucideIcon> = {
  notStarted: Clock,
  moving: Footprints,
  stationary: Armchair,
  paused: Pause,
  returning: Undo2,
  noSignal: WifiOff,
  outdated: CloudOff,
};

const MAP_MARGIN = 48;
const ENDPOINT_SIZE = 18;

export function LiveWalk({
  state,
  nowMs,
  onBack,
}: {
  state: LiveViewerState;
  nowMs: number;
  onBack: () => void;
}) {
  const { t } = useTranslation('sharing');
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  const isLargeText = useIsLargeText();
  const [isFramed, setIsFramed] = useState(true);
  const { polyline, lastPing } = state.share;
  const walk = describeLiveWalk(state, nowMs);

  const points = useMemo(() => decodePolyline(polyline), [polyline]);
  const polylines = useMemo(
    () =>
      buildRoutePolylines({
        polyline,
        segments: [
          { startIndex: 0, endIndex: points.length - 1, exposure: 'shaded' },
        ],
      }),
    [polyline, points],
  );
  // The start is hollow, so that it is not mistaken for the walker.
  const markers = buildEndpointMarkers(
    points[0] ?? null,
    points.at(-1) ?? null,
    ENDPOINT_SIZE,
  ).map(marker =>
    marker.id === 'start'
      ? {
          ...marker,
          content: (
            <MapDot isHollow color={mapColors.shaded} size={ENDPOINT_SIZE} />
          ),
        }
      : marker,
  );
  if (lastPing) {
    markers.push({
      id: walk.isPositionStale ? 'stale-walker' : 'walker',
      position: lastPing,
      accessibilityLabel: t('viewer.position'),
      content: (
        <WalkerMarker hasHeading={false} isUncertain={walk.isPositionStale} />
      ),
    });
  }

  return (
    <View style={styles.screen}>
      <BaseMap
        accessibilityLabel={t('viewer.map')}
        camera={
          isFramed
            ? { mode: 'fit', points: getFramedPoints(points, lastPing) }
            : { mode: 'free' }
        }
        padding={{
          top: top + TOUCH_TARGET + MAP_MARGIN,
          bottom: radius.sheet + MAP_MARGIN,
          left: MAP_MARGIN,
          right: MAP_MARGIN,
        }}
        coveredHeight={radius.sheet}
        polylines={polylines}
        markers={markers}
        onUserPan={() => setIsFramed(false)}
      />
      <StatusBarScrim />
      <View style={[styles.buttons, { top: top + spacing.sm }]}>
        <BackButton isFloating onPress={onBack} />
        {!isFramed && (
          <IconButton
            variant="floating"
            icon={Scan}
            label={t('viewer.recentre')}
            onPress={() => setIsFramed(true)}
          />
        )}
      </View>
      <ScrollView
        style={styles.panel}
        contentContainerStyle={[styles.panelContent, { paddingBottom }]}
      >
        <Text
          role="heading"
          variant={isLargeText ? 'bodyStrong' : 'title'}
          numberOfLines={2}
        >
          {walk.title}
        </Text>
        <View style={styles.status}>
          <IconDisc
            icon={STATUS_ICONS[walk.status]}
            tone={walk.tone}
            size={TOUCH_TARGET}
          />
          <View style={styles.statusText}>
            <Text
              aria-live="polite"
              variant="heading"
              color={tones[walk.tone].foreground}
            >
              {walk.label}
            </Text>
            {walk.updateText !== null && (
              <Text variant="detail" color="textSecondary" isTabular>
                {walk.updateText}
              </Text>
            )}
          </View>
        </View>
        {walk.connectionText === null ? (
          <Text color="textSecondary">{walk.message}</Text>
        ) : (
          <Banner
            tone="warning"
            icon={CloudOff}
            message={walk.connectionText}
          />
        )}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.card },
  buttons: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  panel: {
    flexGrow: 0,
    maxHeight: '50%',
    marginTop: -radius.sheet,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.sheet,
  },
  panelContent: { gap: spacing.md, padding: 20 },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  statusText: { flex: 1 },
}));
