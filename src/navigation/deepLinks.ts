import { getStateFromPath, type Route } from '@react-navigation/native';
import type { Services } from '../services';
import { navigateWhenReady } from './navigationRef';
import type { RootStackParamList } from './types';

const APP_SCHEME_PREFIX = 'dapple://';

/** The paths match the server's pages, so one link opens in a browser or in the app. */
const SCREEN_PATHS = {
  SignIn: 'sign-in',
  ShareViewer: 'watch/:shareId',
};

type LinkedScreen = keyof typeof SCREEN_PATHS;
type LinkedRoute = Omit<
  Route<LinkedScreen, RootStackParamList[LinkedScreen]>,
  'key'
>;

/** Returns null for a link of another origin, an unknown path or a malformed escape sequence. */
export function parseDeepLink(
  url: string,
  serverUrl: string,
): LinkedRoute | null {
  const prefix = [APP_SCHEME_PREFIX, `${serverUrl}/`].find(candidate =>
    url.startsWith(candidate),
  );
  if (!prefix) {
    return null;
  }
  const [path] = url.slice(prefix.length).split('#');
  try {
    const route = getStateFromPath(path, { screens: SCREEN_PATHS })?.routes[0];
    return route && route.name in SCREEN_PATHS ? (route as LinkedRoute) : null;
  } catch {
    return null;
  }
}

export function startDeepLinks(services: Services): void {
  function openLink(url: string | null) {
    const route = url ? parseDeepLink(url, services.serverUrl) : null;
    if (route) {
      navigateWhenReady(services, route.name, route.params);
    }
  }
  services.links.subscribeToUrls(openLink);
  services.links.getInitialUrl().then(openLink);
}
