import Clock from 'lucide-react-native/icons/clock';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Plus from 'lucide-react-native/icons/plus';
import Sun from 'lucide-react-native/icons/sun';
import TreeDeciduous from 'lucide-react-native/icons/tree-deciduous';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Header,
  Pill,
  Screen,
  Skeleton,
  Text,
} from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { formatLongDate } from '../../../lib/format';
import { radius, spacing, useIsLargeText } from '../../../theme';
import { RingsCard } from '../../achievements';
import {
  BestHourCard,
  HourPlanProblemNotice,
  type HourPlanState,
} from '../../planner';
import { FavouriteCard, type Favourite } from '../components/FavouriteCard';
import { RecentWalks, type RecentWalksProps } from '../components/RecentWalks';

const SEASON_PILLS = {
  summer: { icon: TreeDeciduous, tone: 'primary' },
  winter: { icon: Sun, tone: 'warning' },
  neutral: { icon: CloudSun, tone: 'success' },
} as const;

export interface HomeViewProps extends RecentWalksProps {
  hourPlan: HourPlanState;
  favourite: Favourite | null;
  /** Set when location is off and the hour plan, which is for the favourite, does not say so. */
  onAllowLocation?: () => void;
  onRetry(): void;
  onNewRoute(): void;
  onOpenPlanner(): void;
  onRepeatFavourite(): void;
  onOpenProgress(): void;
}

function getPartOfDay(timeMs: number) {
  const hour = new Date(timeMs).getHours();
  if (hour >= 18 || hour < 4) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

export function HomeView(props: HomeViewProps) {
  const {
    hourPlan,
    favourite,
    nowMs,
    units,
    onAllowLocation,
    onNewRoute,
    onOpenPlanner,
  } = props;
  const { t } = useTranslation(['home', 'routes']);
  const isLargeText = useIsLargeText();
  const plan = hourPlan.status === 'ready' ? hourPlan.plan : null;
  const credits = [
    plan?.forecastFetchedAt && t('routes:preview.forecastCredit'),
    favourite && t('mapCredit'),
  ].filter(Boolean);
  return (
    <Screen testID="home-screen">
      <Header
        eyebrow={formatLongDate(nowMs)}
        title={t(`greetings.${getPartOfDay(nowMs)}`)}
        trailing={
          plan && (
            <Pill
              {...SEASON_PILLS[plan.weighting]}
              label={t(`seasons.${plan.weighting}`)}
            />
          )
        }
      />
      {hourPlan.status === 'loading' && (
        <Skeleton height={206} borderRadius={radius.card} />
      )}
      {hourPlan.status === 'unavailable' && (
        <HourPlanProblemNotice
          layout="banner"
          problem={hourPlan.problem}
          onRetry={props.onRetry}
          onPlanRoute={onNewRoute}
        />
      )}
      {plan && (
        <BestHourCard
          plan={plan}
          nowMs={nowMs}
          units={units}
          onPress={onOpenPlanner}
        />
      )}
      {onAllowLocation && (
        <HourPlanProblemNotice
          layout="banner"
          problem="locationOff"
          onRetry={onAllowLocation}
          onPlanRoute={onNewRoute}
        />
      )}
      <View style={[styles.actions, !isLargeText && styles.actionRow]}>
        <Button
          icon={Plus}
          label={t('newRoute')}
          onPress={onNewRoute}
          style={!isLargeText && styles.action}
        />
        <Button
          icon={Clock}
          variant="secondary"
          label={t('planner')}
          onPress={onOpenPlanner}
          style={!isLargeText && styles.action}
        />
      </View>
      {favourite && (
        <FavouriteCard
          favourite={favourite}
          units={units}
          onPress={props.onRepeatFavourite}
        />
      )}
      <RingsCard onPress={props.onOpenProgress} />
      <RecentWalks {...props} />
      {credits.length > 0 && (
        <Text variant="caption" color="textSecondary" align="center">
          {credits.join('\n')}
        </Text>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
  actionRow: { flexDirection: 'row' },
  action: { flex: 1 },
});
