import 'react-native-get-random-values';
import { registerApp } from './src/app/registerApp';
import {
  createNativePlatform,
  getServerUrl,
  hideLaunchScreen,
} from './src/platform/native';
import { createApiServices } from './src/services';

registerApp(
  { ...createNativePlatform(), ...createApiServices(getServerUrl()) },
  hideLaunchScreen,
);
