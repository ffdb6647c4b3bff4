import { useNavigation } from '@react-navigation/native';
import { BetterHourHint } from '../../features/planner';
import { RouteBuilderScreen } from '../../features/routes';

export function PlanTab() {
  const navigation = useNavigation();
  return (
    <RouteBuilderScreen
      departureHint={
        <BetterHourHint
          onPress={() =>
            navigation.navigate('HourPlanner', { isFromBuilder: true })
          }
        />
      }
      onGenerated={() => navigation.navigate('RoutePreview')}
    />
  );
}
