import { View } from 'react-native';
import { Text, Touchable } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { formatDuration, getDurationParts } from '../../../lib/format';
import { createStyles, radius, spacing, useIsLargeText } from '../../../theme';
import {
  getCandidateLabels,
  getExposureMetric,
  getExposurePct,
} from '../comparison';
import type { PlannedRoute } from '../plannedRoute';

interface CandidatePickerProps {
  candidates: readonly PlannedRoute[];
  selectedId: string;
  onSelect: (id: string) => void;
}

export function CandidatePicker({
  candidates,
  selectedId,
  onSelect,
}: CandidatePickerProps) {
  const { t } = useTranslation('routes');
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const labels = getCandidateLabels(candidates);
  return (
    <View
      role="radiogroup"
      aria-label={t('candidates.group')}
      style={[styles.group, !isLargeText && styles.row]}
    >
      {candidates.map((candidate, index) => {
        const { id, route } = candidate;
        const isSelected = id === selectedId;
        const metric = getExposureMetric(candidate);
        const { value, unit } = metric
          ? {
              value: `${getExposurePct(route.shadePct, metric)}%`,
              unit: t(`candidates.${metric}`),
            }
          : getDurationParts(route.durationS);
        const label = t(`candidates.labels.${labels[index]}`);
        const comfort = t('candidates.comfort', { score: route.comfortScore });
        return (
          <Touchable
            key={id}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${label}, ${value} ${unit}, ${comfort}`}
            accessibilityHint={formatDuration(route.durationS)}
            onPress={() => onSelect(id)}
            style={[
              styles.card,
              isLargeText ? styles.wideCard : styles.equalWidth,
              isSelected && styles.selected,
            ]}
          >
            <Text
              variant="captionStrong"
              color={isSelected ? 'primary' : 'textSecondary'}
              style={isLargeText && styles.fullWidth}
            >
              {label}
            </Text>
            <View style={styles.figure}>
              <Text variant="heading" isTabular>{`${value} `}</Text>
              <Text variant="caption" color="textSecondary">
                {unit}
              </Text>
            </View>
            <Text variant="caption" color="textSecondary">
              {comfort}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, isDark }) => ({
  group: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  card: {
    paddingVertical: 10,
    paddingLeft: 10,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: isDark ? colors.borderStrong : colors.border,
  },
  figure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
  },
  equalWidth: { flex: 1 },
  wideCard: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    paddingRight: 10,
  },
  fullWidth: { width: '100%' },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
    boxShadow: `inset 0 0 0 1px ${colors.primary}`,
  },
}));
