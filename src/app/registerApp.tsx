import { AppRegistry } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { name as appName } from '../../app.json';
import type { Services } from '../services';
import { App } from './App';
import { startApp } from './startApp';

/** Starts the app on a phone. Start-up runs here because a background task mounts no component. */
export function registerApp(
  services: Services,
  onFirstScreen: () => void,
): void {
  function Root() {
    return (
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <App services={services} onFirstScreen={onFirstScreen} />
      </SafeAreaProvider>
    );
  }
  startApp(services);
  AppRegistry.registerComponent(appName, () => Root);
}
