import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import { hideLaunchScreen } from '../../src/platform/native/launchScreen';
import { createFakeStorage } from '../fakes/platform';
// Generated when Metro starts.
import { view } from './storybook.requires';

AppRegistry.registerComponent(appName, () =>
  view.getStorybookUI({ storage: createFakeStorage() }),
);
hideLaunchScreen();
