import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  Card,
  Divider,
  SegmentedControl,
  Slider,
  Text,
} from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import {
  formatDistance,
  formatDuration,
  type Units,
} from '../../../lib/format';
import { spacing, useIsLargeText } from '../../../theme';
import type { Endpoint, EndpointField, LoopTarget } from '../builderStore';
import { getLoopSteps } from '../loopSteps';
import { EndpointRow } from './EndpointsCard';

const TARGET_KINDS = ['distance', 'duration'] as const;
/** Fits the longer label on one line at the default text size. */
const MEASURE_WIDTH = 162;

interface LoopCardProps {
  start: Endpoint | null;
  target: LoopTarget;
  units: Units;
  onEdit: (field: EndpointField) => void;
  onTargetChange: (target: LoopTarget) => void;
}

export function LoopCard({
  start,
  target,
  units,
  onEdit,
  onTargetChange,
}: LoopCardProps) {
  const { t } = useTranslation('routes');
  const isLargeText = useIsLargeText();
  const { fontScale } = useWindowDimensions();
  const { steps, index } = getLoopSteps(target, units);
  const isByDistance = target.kind === 'distance';
  const valueText = isByDistance
    ? formatDistance(target.distanceM, units)
    : formatDuration(target.durationS);
  return (
    <Card isPadded={false}>
      <EndpointRow
        field="start"
        label={t('builder.loopStart')}
        endpoint={start}
        onPress={onEdit}
      />
      <Divider />
      <View style={styles.length}>
        <View style={isLargeText ? styles.stacked : styles.row}>
          <Text
            testID="loop-length"
            variant={isByDistance ? 'title' : 'heading'}
            isTabular
            aria-live="polite"
            style={styles.value}
          >
            {valueText}
          </Text>
          <View style={!isLargeText && { width: MEASURE_WIDTH * fontScale }}>
            <SegmentedControl
              label={t('builder.loopMeasure')}
              options={TARGET_KINDS.map(kind => ({
                value: kind,
                label: t(`builder.loopMeasures.${kind}`),
              }))}
              value={target.kind}
              onChange={kind => onTargetChange({ ...target, kind })}
            />
          </View>
        </View>
        <Slider
          label={t('builder.loopLength')}
          valueText={valueText}
          value={index}
          min={0}
          max={steps.length - 1}
          onChange={stepIndex =>
            onTargetChange({
              ...target,
              [isByDistance ? 'distanceM' : 'durationS']: steps[stepIndex],
            })
          }
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  length: { gap: spacing.xs, padding: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  stacked: { gap: spacing.sm },
  value: { flexShrink: 1, paddingLeft: spacing.sm },
});
