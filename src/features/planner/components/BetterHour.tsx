import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import { StyleSheet } from 'react-native';
import { Button, Icon, Text, Touchable } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { useNow } from '../../../services';
import { spacing, TOUCH_TARGET } from '../../../theme';
import {
  resolveDepartureMs,
  useBuilder,
  type PlannedRoute,
} from '../../routes';
import { findBetterHour } from '../bestHour';
import { formatUpcomingHour } from '../hourText';
import { useHourPlan, usePlannerHours } from '../useHourPlan';

/** Beside the builder's departure time: names a better hour if there is one, and opens the planner. */
export function BetterHourHint({ onPress }: { onPress(): void }) {
  const { t } = useTranslation('planner');
  const nowMs = useNow();
  const { departureAtMs } = useBuilder();
  const { state } = usePlannerHours();
  const departureMs = resolveDepartureMs(departureAtMs, nowMs);
  const better =
    state.status === 'ready'
      ? findBetterHour(state.plan.hours, departureMs, nowMs)
      : null;
  return (
    <Touchable
      accessibilityHint={t('card.hint')}
      onPress={onPress}
      style={styles.hint}
    >
      <Text variant="label" color="primary" style={styles.hintLabel}>
        {better
          ? t('betterAt', {
              time: formatUpcomingHour(Date.parse(better.time), nowMs),
            })
          : t('title')}
      </Text>
      <Icon icon={ChevronRight} size={16} color="primary" />
    </Touchable>
  );
}

interface BetterHourButtonProps {
  planned: PlannedRoute;
  onChoose(departureAtMs: number): void;
}

/** Inside a warning in Route Preview: moves the departure to a better hour, if there is one. */
export function BetterHourButton({ planned, onChoose }: BetterHourButtonProps) {
  const { t } = useTranslation('planner');
  const nowMs = useNow();
  const { state } = useHourPlan({ kind: 'route', planned }, 'planner');
  const departureMs = resolveDepartureMs(
    Date.parse(planned.departureAt),
    nowMs,
  );
  const better =
    state.status === 'ready'
      ? findBetterHour(state.plan.hours, departureMs, nowMs)
      : null;
  if (!better) return null;
  const startMs = Date.parse(better.time);
  return (
    <Button
      variant="secondary"
      size="small"
      icon={Clock}
      label={t('leaveAt', { time: formatUpcomingHour(startMs, nowMs) })}
      onPress={() => onChoose(startMs)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  hint: {
    minHeight: TOUCH_TARGET,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xs,
  },
  hintLabel: { flexShrink: 1 },
  button: { marginTop: spacing.xs },
});
