import {
  CommonActions,
  createNavigationContainerRef,
} from '@react-navigation/native';
import { memoizePerServices, type Services } from '../services';
import type { RootStackParamList } from './types';

export const getNavigationRef = memoizePerServices(() =>
  createNavigationContainerRef<RootStackParamList>(),
);

/** Opens a screen from outside React, such as from a notification. Waits for the navigator to mount. */
export function navigateWhenReady<Name extends keyof RootStackParamList>(
  services: Services,
  name: Name,
  params?: RootStackParamList[Name],
): void {
  const navigationRef = getNavigationRef(services);
  const openScreen = () =>
    navigationRef.dispatch(CommonActions.navigate(name, params, { pop: true }));
  if (navigationRef.isReady()) {
    openScreen();
    return;
  }
  const unsubscribe = navigationRef.addListener('ready', () => {
    unsubscribe();
    openScreen();
  });
}
