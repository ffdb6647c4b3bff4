import { StyleSheet, View } from 'react-native';
import { GUARDIAN_LEVEL_STYLES } from '../../../components/guardianLevelStyles';
import { Card, Disclaimer, Pill, Text } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { spacing } from '../../../theme';
import type { StrainPoint } from '../strain/guardianSession';
import { getStrainLevel } from '../strain/strain';
import { StrainChart } from './StrainChart';

interface StrainSummaryProps {
  walk: { maxStrain: number | null; strainSeries: readonly StrainPoint[] };
}

/** The peak and the chart in Walk Summary. A walk that Guardian could not measure shows nothing. */
export function StrainSummary({
  walk: { maxStrain, strainSeries },
}: StrainSummaryProps) {
  const { t } = useTranslation('guardian');
  if (maxStrain === null) return null;
  const level = getStrainLevel(maxStrain);
  const { icon, tone } = GUARDIAN_LEVEL_STYLES[level];
  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <Text role="heading" variant="bodyStrong">
          {t('summary.title')}
        </Text>
        <Pill
          icon={icon}
          tone={tone}
          label={t('summary.peak', {
            strain: maxStrain,
            level: t(`levels.${level}`),
          })}
        />
      </View>
      {maxStrain > 0 && strainSeries.length > 1 && (
        <StrainChart series={strainSeries} maxStrain={maxStrain} />
      )}
      <Disclaimer />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
