import { useNavigation } from '@react-navigation/native';
import { useNow } from '../../../services';
import { useUnits } from '../../profile';
import { useBuilder } from '../../routes';
import { usePlannerHours } from '../useHourPlan';
import { HourPlannerView } from './HourPlannerScreen.view';

export function HourPlannerScreen() {
  const navigation = useNavigation();
  const nowMs = useNow();
  const units = useUnits();
  const { setDepartureAt } = useBuilder();
  const { target, state, retry } = usePlannerHours();

  function openBuilder() {
    navigation.navigate('Tabs', { screen: 'Plan' }, { pop: true });
  }

  function handleChoose(startMs: number) {
    setDepartureAt(startMs > nowMs ? startMs : null);
    openBuilder();
  }

  return (
    <HourPlannerView
      target={target}
      state={state}
      nowMs={nowMs}
      units={units}
      onChoose={handleChoose}
      onRetry={retry}
      onPlanRoute={openBuilder}
      onBack={navigation.goBack}
    />
  );
}
