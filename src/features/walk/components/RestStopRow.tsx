import Armchair from 'lucide-react-native/icons/armchair';
import { StyleSheet, View } from 'react-native';
import { Button, IconDisc, Text } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { formatDistance, type Units } from '../../../lib/format';
import { spacing, useIsLargeText } from '../../../theme';
import { getConditions, type ActiveWalk } from '../controller/activeWalk';
import { getNextRestStop } from '../core/progress';

interface RestStopRowProps {
  walk: ActiveWalk;
  units: Units;
  onGoToBench: () => void;
}

export function RestStopRow({ walk, units, onGoToBench }: RestStopRowProps) {
  const { t } = useTranslation('walk');
  const isLargeText = useIsLargeText();
  const restStop = getNextRestStop(walk.navigation);
  const hasShadeToReport =
    restStop !== null && !getConditions(walk, units).isSunDown;
  return (
    <View style={[styles.container, !isLargeText && styles.row]}>
      <View
        style={[styles.row, styles.container, !isLargeText && styles.texts]}
      >
        <IconDisc
          icon={Armchair}
          tone={restStop ? 'success' : 'neutral'}
          size={36}
        />
        <View accessible style={styles.texts}>
          <Text variant="label" isTabular>
            {restStop
              ? t(`rest.next.${restStop.kind}`, {
                  distance: formatDistance(restStop.distanceM, units),
                })
              : t('rest.none')}
          </Text>
          {hasShadeToReport && (
            <Text variant="caption" color="textSecondary">
              {t(restStop.isShaded ? 'rest.shaded' : 'rest.exposed')}
            </Text>
          )}
        </View>
      </View>
      <Button
        size="small"
        variant="neutral"
        label={t('rest.nearestBench')}
        accessibilityHint={t('rest.nearestBenchHint')}
        onPress={onGoToBench}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
});
