import { View } from 'react-native';
import { Card, Text } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import type { Units } from '../../../lib/format';
import { createStyles, spacing, useIsLargeText } from '../../../theme';
import { useUnits } from '../../profile';
import { useAchievements } from '../awardStore';
import { findNextBadge, type Badge } from '../badges';
import { formatBadgeTitle, formatNextBadgeHint } from '../badgeText';
import { BadgeArtwork } from './BadgeArtwork';

interface NewBadgeCardProps {
  badge: Badge;
  nextBadge: Badge | null;
  units: Units;
}

export function NewBadgeCard({ badge, nextBadge, units }: NewBadgeCardProps) {
  const { t } = useTranslation('achievements');
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <Card
      accessible
      testID="new-badge"
      style={[styles.card, isLargeText && styles.stacked]}
    >
      <BadgeArtwork badge={badge} units={units} size={76} />
      <View style={styles.texts}>
        <Text variant="captionStrong" color="warning">
          {t('badges.new')}
        </Text>
        <Text variant="heading">{formatBadgeTitle(badge, units)}</Text>
        <Text variant="detail" color="textSecondary">
          {formatNextBadgeHint(nextBadge, units)}
        </Text>
      </View>
    </Card>
  );
}

/** One card for each badge that the walk earned. */
export function NewBadges({ walkId }: { walkId: string }) {
  const { badges } = useAchievements();
  const units = useUnits();
  return badges
    .filter(badge => badge.award?.walkId === walkId)
    .map(badge => (
      <NewBadgeCard
        key={badge.code}
        badge={badge}
        nextBadge={findNextBadge(badges, badge.metric)}
        units={units}
      />
    ));
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    backgroundColor: colors.warningTint,
    borderColor: colors.warningTint,
  },
  stacked: {
    flexDirection: 'column',
    alignItems: 'flex-start',
    gap: spacing.sm,
  },
  texts: { flexShrink: 1 },
}));
