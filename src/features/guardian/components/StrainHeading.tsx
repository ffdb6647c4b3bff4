import { StyleSheet, View } from 'react-native';
import { GUARDIAN_LEVEL_STYLES } from '../../../components/guardianLevelStyles';
import { Icon, Ring, Text } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { spacing, useIsLargeText } from '../../../theme';
import type { Strain } from '../strain/strain';
import { MAX_STRAIN } from '../strain/thermalStrain';

interface StrainHeadingProps {
  strain: Strain;
  title: string;
  subtitle?: string;
}

export function StrainHeading({
  strain: { total, level },
  title,
  subtitle,
}: StrainHeadingProps) {
  const { t } = useTranslation('guardian');
  const isLargeText = useIsLargeText();
  const { accent, icon } = GUARDIAN_LEVEL_STYLES[level];
  const isAvailable = level !== 'unavailable';
  return (
    <View style={styles.row}>
      {/* With large text the ring gives its space to the question and the buttons. */}
      {!isLargeText && (
        <Ring
          size={80}
          strokeWidth={9}
          color={accent}
          progress={isAvailable ? total / MAX_STRAIN : 0}
          label={isAvailable ? t('strainLabel', { strain: total }) : undefined}
        >
          {isAvailable ? (
            <Text variant="title" isTabular>
              {total}
            </Text>
          ) : (
            <Icon icon={icon} size={26} color="textSecondary" />
          )}
        </Ring>
      )}
      <View style={styles.texts}>
        <Text role="heading" variant={isLargeText ? 'bodyStrong' : 'title'}>
          {title}
        </Text>
        {isLargeText && isAvailable && (
          <Text variant="detail">{t('strainLabel', { strain: total })}</Text>
        )}
        {subtitle !== undefined && (
          <Text variant="detail" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  texts: { flex: 1, gap: spacing.xxs },
});
