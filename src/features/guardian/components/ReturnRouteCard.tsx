import { View } from 'react-native';
import type { Route, Weighting } from '../../../api';
import { Skeleton, Text } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { formatDuration } from '../../../lib/format';
import { createStyles, radius, spacing } from '../../../theme';
import { ExposureBar } from '../../routes';

interface ReturnRouteCardProps {
  /** Undefined while it is being planned; null when there is none to show. */
  route: Route | null | undefined;
  weighting: Weighting;
  isSunDown: boolean;
}

export function ReturnRouteCard({
  route,
  weighting,
  isSunDown,
}: ReturnRouteCardProps) {
  const { t } = useTranslation('guardian');
  const styles = useStyles();
  if (route === undefined)
    return <Skeleton height={66} borderRadius={radius.card} />;
  if (route === null) {
    return (
      <View style={styles.card}>
        <Text variant="detail">{t('prompt.noPreview')}</Text>
      </View>
    );
  }
  const shadePct = Math.round(route.shadePct);
  return (
    <View style={styles.card}>
      <View style={styles.titleRow}>
        <Text variant="bodyStrong">
          {t('prompt.toStart', { duration: formatDuration(route.durationS) })}
        </Text>
        {!isSunDown && (
          <Text
            variant="bodyStrong"
            color={weighting === 'winter' ? 'warning' : 'primary'}
          >
            {weighting === 'winter'
              ? t('prompt.sun', { percent: 100 - shadePct })
              : t('prompt.shade', { percent: shadePct })}
          </Text>
        )}
      </View>
      {!isSunDown && <ExposureBar segments={route.segments} height={8} />}
      {route.segments.some(({ hasSteps }) => hasSteps) && (
        <Text variant="label" color="warning">
          {t('prompt.steps')}
        </Text>
      )}
      {route.segments.some(({ isOverGradeCap }) => isOverGradeCap) && (
        <Text variant="label" color="warning">
          {t('prompt.steep')}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.primaryTint,
  },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
}));
