import { useNavigation } from '@react-navigation/native';
import { RoutePreviewScreen } from '../../features/routes';

export function RoutePreview() {
  const navigation = useNavigation();
  return (
    <RoutePreviewScreen onBack={navigation.goBack} renderStart={() => null} />
  );
}
