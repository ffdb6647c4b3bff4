import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import RouteOff from 'lucide-react-native/icons/route-off';
import Ruler from 'lucide-react-native/icons/ruler';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';
import { Button, EmptyState, ModalSheet } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { formatDistance, type Units } from '../../../lib/format';
import { spacing } from '../../../theme';
import { MAX_LOOP_DISTANCE_M, MIN_LOOP_DISTANCE_M } from '../loopSteps';
import type {
  FailureReason,
  PlanningFailure,
  Remedy,
} from '../planningFailure';

const MAX_ROUTE_DISTANCE_M = 50_000;

const FAILURE_ICONS: Record<FailureReason, LucideIcon> = {
  startOutsideCoverage: MapPinOff,
  endOutsideCoverage: MapPinOff,
  tooFar: Ruler,
  loopOutOfRange: Ruler,
  loopLength: Ruler,
  tooClose: MapPinCheck,
  noRoute: RouteOff,
  noLoop: RouteOff,
  noStepFreeRoute: RouteOff,
  noStepFreeLoop: RouteOff,
  locationUnavailable: LocateOff,
  rateLimited: Hourglass,
  busy: Hourglass,
  unreachable: WifiOff,
  unexpected: CircleAlert,
};

interface FailureSheetProps {
  isVisible: boolean;
  failure: PlanningFailure;
  units: Units;
  onRemedy: (remedy: Remedy) => void;
  onClose: () => void;
}

/** Says why no route was generated, and offers the next steps. */
export function FailureSheet({
  isVisible,
  failure,
  units,
  onRemedy,
  onClose,
}: FailureSheetProps) {
  const { t } = useTranslation(['routes', 'ui']);
  const { reason, remedies, nearestDistanceM = 0 } = failure;
  const distances = {
    nearest: formatDistance(nearestDistanceM, units),
    maxRoute: formatDistance(MAX_ROUTE_DISTANCE_M, units),
    minLoop: formatDistance(MIN_LOOP_DISTANCE_M, units),
    maxLoop: formatDistance(MAX_LOOP_DISTANCE_M, units),
  };
  return (
    <ModalSheet isVisible={isVisible} onClose={onClose}>
      <View role="alert">
        <EmptyState
          icon={FAILURE_ICONS[reason]}
          tone="warning"
          title={t(`failures.${reason}.title`)}
          message={t(`failures.${reason}.message`, distances)}
          style={styles.explanation}
        />
      </View>
      <View style={styles.actions}>
        {remedies.map((remedy, index) => (
          <Button
            key={remedy}
            variant={index === 0 ? 'primary' : 'neutral'}
            label={t(`remedies.${remedy}`, distances)}
            onPress={() => onRemedy(remedy)}
          />
        ))}
        <Button variant="plain" label={t('ui:close')} onPress={onClose} />
      </View>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  explanation: { paddingVertical: spacing.sm, paddingHorizontal: spacing.sm },
  actions: { gap: spacing.sm },
});
