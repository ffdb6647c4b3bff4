import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Screen, Skeleton, Text } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { radius, spacing, useIsLargeText } from '../../../theme';
import { RingsCard } from '../../achievements';
import {
  BestHourCard,
  HourPlanProblemNotice,
  type HourPlanState,
} from '../../planner';
import type { Profile } from '../../profile';
import { FavouriteCard, type Favourite } from '../components/FavouriteCard';
import { HomeHeader } from '../components/HomeHeader';
import { RecentWalks, type RecentWalksProps } from '../components/RecentWalks';

export interface HomeViewProps extends RecentWalksProps {
  /** Problems of other features that need the user. */
  banners?: ReactNode;
  hourPlan: HourPlanState;
  favourite: Favourite | null;
  seasonOverride: Profile['seasonOverride'];
  /** Set when location is off and the hour plan, which is for the favourite, does not say so. */
  onAllowLocation?: () => void;
  onRetry(): void;
  onNewRoute(): void;
  onOpenPlanner(): void;
  onRepeatFavourite(): void;
  onOpenProgress(): void;
}

export function HomeView(props: HomeViewProps) {
  const {
    hourPlan,
    favourite,
    seasonOverride,
    nowMs,
    units,
    onAllowLocation,
    onNewRoute,
    onOpenPlanner,
  } = props;
  const { t } = useTranslation(['home', 'routes']);
  const isLargeText = useIsLargeText();
  const plan = hourPlan.status === 'ready' ? hourPlan.plan : null;
  const season = seasonOverride === 'auto' ? plan?.weighting : seasonOverride;
  const credits = [
    plan?.forecastFetchedAt && t('routes:preview.forecastCredit'),
    favourite && t('mapCredit'),
  ].filter(Boolean);
  return (
    <Screen testID="home-screen">
      <HomeHeader nowMs={nowMs} season={season} />
      {props.banners}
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
