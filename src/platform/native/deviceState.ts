import NetInfo from '@react-native-community/netinfo';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { AppState } from 'react-native';
import { createObservableFlag } from '../../lib/observableFlag';
import type { AppVisibility, Connectivity, KeepAwake } from '../device';

export function createConnectivity(): Connectivity {
  const { getValue, setValue, subscribe } = createObservableFlag(true);
  // By default the library polls a Google address to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) =>
    setValue(isConnected !== false),
  );
  return { isOnline: getValue, subscribe };
}

export function createAppVisibility(): AppVisibility {
  // `inactive` on iOS still shows the app, as behind a permission prompt.
  const { getValue, setValue, subscribe } = createObservableFlag(
    AppState.currentState !== 'background',
  );
  AppState.addEventListener('change', state =>
    setValue(state !== 'background'),
  );
  return { isVisible: getValue, subscribe };
}

export function createKeepAwake(): KeepAwake {
  const holders = new Set<symbol>();
  return {
    acquire() {
      const holder = Symbol();
      holders.add(holder);
      activateKeepAwake();
      return () => {
        if (holders.delete(holder) && holders.size === 0) {
          deactivateKeepAwake();
        }
      };
    },
  };
}
