import { NavigationScreen } from '../../features/walk';

export function NavigationRoute() {
  return <NavigationScreen />;
}
