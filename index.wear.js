import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { startWristController, WristApp } from './src/features/wearable/wrist';
import { createNativeWearablePlatform } from './src/platform/native/wearablePlatform';

// The controller outlives the screen, so heart rate keeps flowing while the wrist is down.
const controller = startWristController(createNativeWearablePlatform());

AppRegistry.registerComponent(
  'DappleWear',
  () => () => createElement(WristApp, { controller }),
);
