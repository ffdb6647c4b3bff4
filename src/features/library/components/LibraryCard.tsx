import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Heart from 'lucide-react-native/icons/heart';
import Repeat from 'lucide-react-native/icons/repeat';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  Icon,
  IconButton,
  Text,
  Touchable,
} from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import type { Units } from '../../../lib/format';
import { spacing, useIsLargeText, useIsNarrow } from '../../../theme';
import { ExposureBar, RouteThumbnail, type SavedRoute } from '../../routes';
import type { WalkEntry } from '../../walk';
import { formatLength, formatWalkOutcome, formatWalkStart } from '../itemText';
import type { LibraryItem } from '../libraryItems';
import { WalkThumbnail } from './WalkThumbnail';

function RouteDetails({ saved, units }: { saved: SavedRoute; units: Units }) {
  const { t } = useTranslation(['library', 'profile']);
  return (
    <>
      <View style={styles.eyebrow}>
        {saved.favourite && (
          <Icon icon={Heart} size={13} color="heart" isFilled />
        )}
        <Text
          variant="caption"
          color="textSecondary"
          style={styles.eyebrowText}
        >
          {`${t(saved.favourite ? 'favourite' : `modes.${saved.mode}`)} · ${t(`profile:personas.${saved.persona}`)}`}
        </Text>
      </View>
      <Text variant="bodyStrong" numberOfLines={2}>
        {saved.name}
      </Text>
      <Text variant="detail" color="textSecondary">
        {formatLength(saved.route, units)}
      </Text>
      {!saved.notices.includes('sun_down') && (
        <View aria-hidden style={styles.exposure}>
          <ExposureBar segments={saved.route.segments} />
        </View>
      )}
    </>
  );
}

function WalkDetails({
  walk,
  nowMs,
  units,
}: {
  walk: WalkEntry;
  nowMs: number;
  units: Units;
}) {
  const outcome = formatWalkOutcome(walk);
  return (
    <>
      <Text variant="caption" color="textSecondary">
        {formatWalkStart(walk, nowMs)}
      </Text>
      <Text variant="bodyStrong" numberOfLines={2}>
        {walk.name}
      </Text>
      <Text variant="detail" color="textSecondary">
        {formatLength(walk, units)}
      </Text>
      {outcome && (
        <Text
          variant="captionStrong"
          color={walk.state === 'abandoned' ? 'warning' : 'primary'}
        >
          {outcome}
        </Text>
      )}
    </>
  );
}

interface LibraryCardProps {
  item: LibraryItem;
  nowMs: number;
  units: Units;
  onOpen: () => void;
  onRepeat: () => void;
  onMore: () => void;
}

export function LibraryCard({
  item,
  nowMs,
  units,
  onOpen,
  onRepeat,
  onMore,
}: LibraryCardProps) {
  const { t } = useTranslation('library');
  const isLargeText = useIsLargeText();
  const thumbnailSize = useIsNarrow() ? 68 : 88;
  const thumbnail =
    item.type === 'route' ? (
      <RouteThumbnail route={item.route.route} width={thumbnailSize} />
    ) : (
      <WalkThumbnail
        polyline={item.walk.thumbnailPolyline}
        size={thumbnailSize}
      />
    );
  return (
    <Card
      isPadded={false}
      testID="library-item"
      style={!isLargeText && styles.row}
    >
      <Touchable
        onPress={onOpen}
        style={[styles.content, isLargeText && styles.fullWidthContent]}
      >
        {!isLargeText && thumbnail}
        <View style={styles.texts}>
          {item.type === 'route' ? (
            <RouteDetails saved={item.route} units={units} />
          ) : (
            <WalkDetails walk={item.walk} nowMs={nowMs} units={units} />
          )}
        </View>
      </Touchable>
      <View style={[styles.buttons, isLargeText && styles.row]}>
        <IconButton
          icon={Ellipsis}
          label={t('more', { name: item.name })}
          color="textSecondary"
          onPress={onMore}
        />
        <IconButton
          icon={Repeat}
          label={t('repeat', { name: item.name })}
          variant="tinted"
          onPress={onRepeat}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: 0,
  },
  fullWidthContent: { paddingRight: spacing.md, paddingBottom: 0 },
  texts: { flex: 1, gap: spacing.xxs },
  eyebrow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  eyebrowText: { flexShrink: 1 },
  exposure: { marginTop: spacing.xs },
  buttons: {
    justifyContent: 'space-between',
    paddingHorizontal: 10,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
});
