import { View } from 'react-native';
import type { Weighting } from '../../../api';
import { Skeleton, Text } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { formatDuration } from '../../../lib/format';
import { createStyles, radius, spacing } from '../../../theme';
import {
  ExposureBar,
  getExposurePct,
  hasSteepPart,
  hasSteps,
} from '../../routes';
import type { LegRoute } from '../../walk';

interface ReturnRouteCardProps {
  /** Undefined while it is being planned; null when the walker is at the start. */
  route: LegRoute | null | undefined;
  weighting: Weighting;
  isSunDown: boolean;
  /** True for a persona that must be told when slopes are unknown. */
  needsSlopes: boolean;
}

export function ReturnRouteCard({
  route,
  weighting,
  isSunDown,
  needsSlopes,
}: ReturnRouteCardProps) {
  const { t } = useTranslation('guardian');
  const styles = useStyles();
  if (route === undefined)
    return <Skeleton height={66} borderRadius={radius.card} />;
  if (route === null) {
    return (
      <View style={styles.card}>
        <Text variant="detail">{t('prompt.atStart')}</Text>
      </View>
    );
  }
  const metric = weighting === 'winter' ? 'sun' : 'shade';
  const warnings = [
    hasSteps(route) && t('prompt.steps'),
    hasSteepPart(route) && t('prompt.steep'),
    route.mayOpposeOneWay === true && t('prompt.oneWay'),
    needsSlopes && route.maxGradePct === null && t('prompt.slopesUnknown'),
  ].filter(warning => warning !== false);
  return (
    <View style={styles.card}>
      <View style={styles.titleRow}>
        <Text variant="bodyStrong">
          {t('prompt.toStart', { duration: formatDuration(route.durationS) })}
        </Text>
        {!isSunDown && (
          <Text
            variant="bodyStrong"
            color={metric === 'sun' ? 'warning' : 'primary'}
          >
            {t(`prompt.${metric}`, {
              percent: getExposurePct(route.shadePct, metric),
            })}
          </Text>
        )}
      </View>
      {!isSunDown && <ExposureBar segments={route.segments} height={8} />}
      {warnings.map(warning => (
        <Text key={warning} variant="label" color="warning">
          {warning}
        </Text>
      ))}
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
