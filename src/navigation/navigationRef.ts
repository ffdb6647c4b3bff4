import {
  CommonActions,
  createNavigationContainerRef,
} from '@react-navigation/native';
import { memoizePerServices, type Services } from '../services';
import type { RootStackParamList } from './types';

export const getNavigationRef = memoizePerServices(() =>
  createNavigationContainerRef<RootStackParamList>(),
);

function runWhenReady(services: Services, action: () => void): void {
  const navigationRef = getNavigationRef(services);
  if (navigationRef.isReady()) {
    action();
    return;
  }
  const unsubscribe = navigationRef.addListener('ready', () => {
    unsubscribe();
    action();
  });
}

/** Opens a screen from outside React, such as from a notification. Waits for the navigator to mount. */
export function navigateWhenReady<Name extends keyof RootStackParamList>(
  services: Services,
  name: Name,
  params?: RootStackParamList[Name],
): void {
  runWhenReady(services, () =>
    getNavigationRef(services).dispatch(
      CommonActions.navigate(name, params, { pop: true }),
    ),
  );
}

/** Like `navigateWhenReady`, but closes every screen above the first one. */
export function replaceStackWhenReady<Name extends keyof RootStackParamList>(
  services: Services,
  name: Name,
  params?: RootStackParamList[Name],
): void {
  runWhenReady(services, () => {
    const navigationRef = getNavigationRef(services);
    const firstRoutes = navigationRef.getRootState()?.routes.slice(0, 1) ?? [];
    navigationRef.dispatch(
      CommonActions.reset({
        index: firstRoutes.length,
        routes: [
          ...firstRoutes.map(route => ({ key: route.key, name: route.name })),
          { name, params },
        ],
      }),
    );
  });
}
