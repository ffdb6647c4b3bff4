import Armchair from 'lucide-react-native/icons/armchair';
import { StyleSheet, View } from 'react-native';
import { Button, IconDisc, Text } from '../../../components/ui';
import { t } from '../../../i18n';
import { formatDistance, type Units } from '../../../lib/format';
import { spacing, useIsLargeText } from '../../../theme';
import type { ActiveWalk } from '../controller/activeWalk';
import { getNextRestStop } from '../core/progress';

const HERE_M = 10;

function describeRestStop(
  restStop: ReturnType<typeof getNextRestStop>,
  units: Units,
): string {
  if (restStop === null) {
    return t('walk:rest.none');
  }
  return restStop.distanceM < HERE_M
    ? t('walk:rest.here')
    : t(`walk:rest.next.${restStop.kind}`, {
        distance: formatDistance(restStop.distanceM, units),
      });
}

interface RestStopRowProps {
  walk: ActiveWalk;
  units: Units;
  onGoToBench: () => void;
}

export function RestStopRow({ walk, units, onGoToBench }: RestStopRowProps) {
  const isLargeText = useIsLargeText();
  const restStop = getNextRestStop(walk.navigation);
  const hasShadeToReport = restStop !== null && !walk.isSunDown;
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
            {describeRestStop(restStop, units)}
          </Text>
          {hasShadeToReport && (
            <Text variant="caption" color="textSecondary">
              {t(restStop.isShaded ? 'walk:rest.shaded' : 'walk:rest.exposed')}
            </Text>
          )}
        </View>
      </View>
      <Button
        size="small"
        variant="neutral"
        label={t('walk:rest.nearestBench')}
        accessibilityHint={t('walk:rest.nearestBenchHint')}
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
