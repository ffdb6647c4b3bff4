import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import ThermometerSnowflake from 'lucide-react-native/icons/thermometer-snowflake';
import ThermometerSun from 'lucide-react-native/icons/thermometer-sun';
import { StyleSheet, View } from 'react-native';
import { Icon, ProgressBar, Text } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { spacing } from '../../../theme';
import { MAX_STRAIN } from '../strain/thermalStrain';
import type { StrainPart } from '../strainParts';

const PART_STYLES = {
  heat: { icon: ThermometerSun, color: 'heat' },
  cold: { icon: ThermometerSnowflake, color: 'cold' },
  effort: { icon: HeartPulse, color: 'heart' },
} as const;

interface StrainPartRowProps {
  part: StrainPart;
  isRuleShown?: boolean;
}

export function StrainPartRow({ part, isRuleShown }: StrainPartRowProps) {
  const { t } = useTranslation('guardian');
  const { icon, color } = PART_STYLES[part.name];
  const name = t(`parts.${part.name}`);
  return (
    <View style={styles.row}>
      <Icon icon={icon} size={22} color="textSecondary" />
      <View style={styles.body}>
        <View style={styles.labels}>
          <Text variant="label">{name}</Text>
          <Text variant="detail" color="textSecondary">
            {part.status}
          </Text>
        </View>
        <ProgressBar
          height={6}
          color={color}
          progress={part.strain / MAX_STRAIN}
          label={t('parts.points', {
            part: name,
            strain: Math.round(part.strain),
          })}
        />
        {isRuleShown && (
          <Text variant="caption" color="textSecondary">
            {part.rule}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  body: { flex: 1, gap: spacing.xs },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
