import { useNavigation } from '@react-navigation/native';
import { useNow, useServices } from '../../../services';
import { useUnits } from '../../profile';
import { hasEnteredTrip, loadRouteIntoBuilder, useBuilder } from '../../routes';
import { usePlannerHours } from '../useHourPlan';
import { HourPlannerView } from './HourPlannerScreen.view';

export function HourPlannerScreen({
  isFromBuilder = false,
}: {
  isFromBuilder?: boolean;
}) {
  const services = useServices();
  const navigation = useNavigation();
  const nowMs = useNow();
  const units = useUnits();
  const builder = useBuilder();
  const { target, state, retry } = usePlannerHours();

  function openBuilder() {
    navigation.navigate('Tabs', { screen: 'Plan' }, { pop: true });
  }

  function handleChoose(startMs: number) {
    // A user who left the builder only to pick an hour must find the trip as entered.
    const isEditingTrip = isFromBuilder && hasEnteredTrip(builder);
    if (target?.kind === 'route' && !isEditingTrip) {
      loadRouteIntoBuilder(services, target.planned);
    }
    builder.setDepartureAt(startMs > nowMs ? startMs : null);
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
