import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import {
  Banner,
  Card,
  Header,
  ListCard,
  Screen,
  SegmentedControl,
  Skeleton,
  Text,
} from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import type { Units } from '../../../lib/format';
import { radius, useTheme } from '../../../theme';
import { sortByRank } from '../bestHour';
import { HourChart } from '../components/HourChart';
import { HourPlanProblemNotice } from '../components/HourPlanProblemNotice';
import { HourRow } from '../components/HourRow';
import type { HourPlanTarget, LoadedHourPlan } from '../hourPlanSource';
import { describeCaveat, describeTarget } from '../hourText';
import type { HourPlanState } from '../useHourPlan';

const ORDERS = ['rank', 'time'] as const;

export interface HourPlannerViewProps {
  target: HourPlanTarget | null;
  state: HourPlanState;
  nowMs: number;
  units: Units;
  onChoose(startMs: number): void;
  onRetry(): void;
  onPlanRoute(): void;
  onBack(): void;
}

export function HourPlannerView(props: HourPlannerViewProps) {
  const { target, state, onRetry, onPlanRoute, onBack } = props;
  const { t } = useTranslation('planner');
  return (
    <Screen
      testID="hour-planner"
      header={
        <Header
          title={t('title')}
          subtitle={target ? describeTarget(target) : undefined}
          onBack={onBack}
        />
      }
    >
      {state.status === 'loading' && (
        <>
          <Skeleton height={108} borderRadius={radius.card} />
          <Skeleton height={48} borderRadius={radius.button} />
          <Skeleton height={448} borderRadius={radius.card} />
        </>
      )}
      {state.status === 'unavailable' && (
        <HourPlanProblemNotice
          layout="screen"
          problem={state.problem}
          onRetry={onRetry}
          onPlanRoute={onPlanRoute}
        />
      )}
      {state.status === 'ready' && <RankedHours {...props} plan={state.plan} />}
    </Screen>
  );
}

function RankedHours({
  plan,
  nowMs,
  units,
  onChoose,
}: HourPlannerViewProps & { plan: LoadedHourPlan }) {
  const { t } = useTranslation(['planner', 'routes']);
  const { colors } = useTheme();
  const [order, setOrder] = useState<(typeof ORDERS)[number]>('rank');
  const rankedHours = sortByRank(plan.hours);
  const caveat = describeCaveat(plan, nowMs);
  return (
    <>
      {caveat && <Banner tone="warning" icon={Clock} message={caveat} />}
      <Card>
        <HourChart
          hours={plan.hours}
          best={rankedHours[0]}
          barColors={{
            best: colors.primaryFill,
            daylight: colors.primarySoft,
            dark: colors.borderStrong,
          }}
          labelColor="textSecondary"
        />
      </Card>
      <SegmentedControl
        label={t('order')}
        options={ORDERS.map(value => ({ value, label: t(`orders.${value}`) }))}
        value={order}
        onChange={setOrder}
      />
      <ListCard>
        {(order === 'rank' ? rankedHours : plan.hours).map(hour => (
          <HourRow
            key={hour.time}
            hour={hour}
            nowMs={nowMs}
            units={units}
            onPress={() => onChoose(Date.parse(hour.time))}
          />
        ))}
      </ListCard>
      {plan.forecastFetchedAt !== null && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('routes:preview.forecastCredit')}
        </Text>
      )}
    </>
  );
}
