import Heart from 'lucide-react-native/icons/heart';
import Repeat from 'lucide-react-native/icons/repeat';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, IconDisc, Text } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { formatDistance, type Units } from '../../../lib/format';
import { spacing, useIsLargeText, useIsNarrow } from '../../../theme';
import { ExposureBar, RouteThumbnail, type PlannedRoute } from '../../routes';

export interface Favourite {
  planned: PlannedRoute;
  /** False while the figures are those of the day it was saved. */
  isCurrent: boolean;
}

interface FavouriteCardProps {
  favourite: Favourite;
  units: Units;
  onPress(): void;
}

export function FavouriteCard({
  favourite: { planned, isCurrent },
  units,
  onPress,
}: FavouriteCardProps) {
  const { t } = useTranslation('home');
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrow();
  const { name, route, weighting, notices } = planned;
  const isSunDown = notices.includes('sun_down');

  function describeRoute(): string {
    const distance = formatDistance(route.distanceM, units);
    const shadePct = Math.round(route.shadePct);
    if (isSunDown)
      return isCurrent ? t('favourite.dark', { distance }) : distance;
    if (!isCurrent)
      return t('favourite.stored', { distance, percent: shadePct });
    return weighting === 'winter'
      ? t('favourite.sun', { distance, percent: 100 - shadePct })
      : t('favourite.shade', { distance, percent: shadePct });
  }

  const description = describeRoute();
  return (
    <Card
      isPadded={false}
      aria-label={t('favourite.repeat', { name, description })}
      onPress={onPress}
      style={[styles.card, isNarrow && styles.narrowCard]}
    >
      {!isLargeText && (
        <RouteThumbnail route={route} width={isNarrow ? 64 : 80} />
      )}
      <View style={styles.texts}>
        <View style={styles.label}>
          <Icon icon={Heart} size={14} color="heart" isFilled />
          <Text
            variant="caption"
            color="textSecondary"
            style={styles.labelText}
          >
            {t('favourite.title')}
          </Text>
        </View>
        <Text variant="bodyStrong" numberOfLines={isLargeText ? undefined : 2}>
          {name}
        </Text>
        <Text variant="detail" color="textSecondary">
          {description}
        </Text>
        {!isSunDown && <ExposureBar segments={route.segments} height={6} />}
      </View>
      <IconDisc icon={Repeat} tone="primary" size={44} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  narrowCard: { gap: spacing.sm },
  texts: { flex: 1, gap: spacing.xxs },
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  labelText: { flexShrink: 1 },
});
