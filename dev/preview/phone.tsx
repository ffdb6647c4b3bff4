import './device/emulation';

import { App } from '../../src/app/App';
import { startApp } from '../../src/app/startApp';
import type { WearablePlatform } from '../../src/platform';
import { createApiServices } from '../../src/services';
import { createFakeWearablePlatform } from '../fakes/platform/wearablePlatform';
import { startSimulator } from '../simulator/startSimulator';
import { Device } from './device/Device';
import { createPageRoot, SERVER_URL } from './environment';
import { createPreviewPlatform } from './platform';
import { createSimulatorHost, failRequestsWhileOffline } from './simulatorHost';

declare global {
  interface Window {
    /** The paired wearable's devices, for wearable.html. */
    wearablePlatform: WearablePlatform;
  }
}

const platform = createPreviewPlatform();
failRequestsWhileOffline(platform.connectivity);
const services = { ...platform, ...createApiServices(SERVER_URL) };

const simulator = startSimulator(platform, createSimulatorHost(services));
const wearablePlatform = createFakeWearablePlatform(platform);
simulator.subscribeToWearableHeartRate(
  wearablePlatform.wristSensor.emitHeartRate,
);
window.wearablePlatform = wearablePlatform;

startApp(services);

createPageRoot().render(
  <Device>
    <App services={services} />
  </Device>,
);
