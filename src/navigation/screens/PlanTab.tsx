import { useNavigation } from '@react-navigation/native';
import { RouteBuilderScreen } from '../../features/routes';

export function PlanTab() {
  const navigation = useNavigation();
  return (
    <RouteBuilderScreen
      onGenerated={() => navigation.navigate('RoutePreview')}
    />
  );
}
