import 'react-native-get-random-values';
import { NativeModules } from 'react-native';
import { registerApp } from '../../src/app/registerApp';
import {
  createNativePlatform,
  hideLaunchScreen,
} from '../../src/platform/native';
import { createApiServices } from '../../src/services';
import { createFakePushGateway } from '../fakes/platform/notifications';

// The entry point of debug builds: the real device, and the dev server on the machine that runs Metro.
const metroHost = new URL(NativeModules.SourceCode.getConstants().scriptURL)
  .hostname;

registerApp(
  {
    ...createNativePlatform(),
    ...createApiServices(`http://${metroHost}:8080`),
    pushGateway: createFakePushGateway(),
  },
  hideLaunchScreen,
);
