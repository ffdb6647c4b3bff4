import { useNavigation } from '@react-navigation/native';
import { useLocationPermission, useNow, useServices } from '../../../services';
import { useRepeatWalk } from '../../library';
import { useHourPlan } from '../../planner';
import { useProfile } from '../../profile';
import { openRepeat, useFavouriteRoute } from '../../routes';
import { UnclosedLinkBanner } from '../../sharing';
import { useWalkEntries } from '../../walk';
import { useFavourite } from '../useFavourite';
import { HomeView } from './HomeScreen.view';

const RECENT_WALK_COUNT = 3;

export function HomeScreen() {
  const services = useServices();
  const navigation = useNavigation();
  const nowMs = useNow();
  const { units, seasonOverride } = useProfile();
  const walks = useWalkEntries();
  const repeatWalk = useRepeatWalk();
  const permission = useLocationPermission();
  const savedFavourite = useFavouriteRoute();
  const favourite = useFavourite();
  const { state, retry } = useHourPlan(
    savedFavourite && { kind: 'route', planned: savedFavourite },
    'home',
  );

  function handleRepeatFavourite() {
    if (!savedFavourite) return;
    openRepeat(services, savedFavourite);
    navigation.navigate('RoutePreview');
  }

  return (
    <HomeView
      banners={<UnclosedLinkBanner />}
      hourPlan={state}
      favourite={favourite}
      walks={walks.slice(0, RECENT_WALK_COUNT)}
      nowMs={nowMs}
      units={units}
      seasonOverride={seasonOverride}
      onAllowLocation={
        savedFavourite && permission.isOff
          ? permission.requestAccess
          : undefined
      }
      onRetry={retry}
      onNewRoute={() => navigation.navigate('Tabs', { screen: 'Plan' })}
      onOpenPlanner={() => navigation.navigate('HourPlanner')}
      onRepeatFavourite={handleRepeatFavourite}
      onOpenProgress={() => navigation.navigate('Tabs', { screen: 'Progress' })}
      onOpenLibrary={() =>
        navigation.navigate('Tabs', {
          screen: 'Library',
          params: { section: 'walks' },
        })
      }
      onOpenWalk={walkId => navigation.navigate('WalkSummary', { walkId })}
      onRepeatWalk={repeatWalk}
    />
  );
}
