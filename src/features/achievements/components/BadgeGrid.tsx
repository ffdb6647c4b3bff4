import { format } from 'date-fns/format';
import { StyleSheet, View } from 'react-native';
import { Card, ModalSheet, ProgressBar, Text } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { formatDistance, type Units } from '../../../lib/format';
import { spacing, useIsLargeText } from '../../../theme';
import { MIN_OUTING_DISTANCE_M, type Badge } from '../badges';
import { formatBadgeTitle, formatRemaining } from '../badgeText';
import { BadgeArtwork } from './BadgeArtwork';

interface BadgeProps {
  badge: Badge;
  units: Units;
}

function BadgeStatus({ badge, units }: BadgeProps) {
  const { t } = useTranslation('achievements');
  if (badge.award) {
    return (
      <Text variant="caption" color="success" align="center">
        {t('badges.earned', {
          date: format(badge.award.earnedAtMs, 'd MMM yyyy'),
        })}
      </Text>
    );
  }
  return (
    <View style={styles.progress}>
      <Text variant="caption" color="textSecondary" align="center">
        {formatRemaining(badge, units)}
      </Text>
      <ProgressBar
        progress={badge.progress}
        label={formatBadgeTitle(badge, units)}
      />
    </View>
  );
}

interface BadgeGridProps {
  badges: Badge[];
  units: Units;
  onSelect: (badge: Badge) => void;
}

export function BadgeGrid({ badges, units, onSelect }: BadgeGridProps) {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.grid}>
      {badges.map(badge => (
        <Card
          key={badge.code}
          onPress={() => onSelect(badge)}
          style={[styles.tile, isLargeText && styles.wideTile]}
        >
          <BadgeArtwork badge={badge} units={units} size={88} />
          <Text variant="bodyStrong" align="center" style={styles.tileTitle}>
            {formatBadgeTitle(badge, units)}
          </Text>
          <BadgeStatus badge={badge} units={units} />
        </Card>
      ))}
    </View>
  );
}

interface BadgeSheetProps extends BadgeProps {
  isVisible: boolean;
  onClose: () => void;
}

export function BadgeSheet({
  badge,
  units,
  isVisible,
  onClose,
}: BadgeSheetProps) {
  const { t } = useTranslation('achievements');
  return (
    <ModalSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t(`badges.names.${badge.code}`)}
    >
      <View style={styles.details}>
        <BadgeArtwork badge={badge} units={units} size={168} />
        <Text variant="title" align="center">
          {formatBadgeTitle(badge, units)}
        </Text>
        <BadgeStatus badge={badge} units={units} />
        <Text color="textSecondary" align="center">
          {t(`badges.rules.${badge.metric}`, {
            distance: formatDistance(MIN_OUTING_DISTANCE_M, units),
          })}
        </Text>
      </View>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.md,
  },
  wideTile: { flexBasis: '100%' },
  tileTitle: { marginTop: 6 },
  progress: { width: '100%', maxWidth: 220, gap: spacing.sm },
  details: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
});
