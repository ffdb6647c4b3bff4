import 'react-native-get-random-values';
import { registerApp } from '../../src/app/registerApp';
import {
  createNativePlatform,
  hideLaunchScreen,
} from '../../src/platform/native';
import { createApiServices } from '../../src/services';
import { createFakePushGateway } from '../fakes/platform/notifications';
import { getDevServerUrl } from './devServerUrl';

// The entry point of debug builds: the real device, and the dev server on the machine that runs Metro.
registerApp(
  {
    ...createNativePlatform(),
    ...createApiServices(getDevServerUrl()),
    pushGateway: createFakePushGateway(),
  },
  hideLaunchScreen,
);
