import { createStore } from 'zustand/vanilla';
import { createEmitter } from '../../src/lib/emitter';
import { SAMPLE_HEART_RATE_DEVICE, type FakePlatform } from '../fakes/platform';
import { createGpsNoise } from './gpsNoise';
import {
  DEFAULT_SETTINGS,
  PERMISSION_NAMES,
  type SimulatorSettings,
} from './settings';
import {
  createRouteFollower,
  planDeparture,
  type ActiveRoute,
  type Step,
} from './walker';

export type SimulatedPlatform = Omit<
  FakePlatform,
  'storage' | 'tileCache' | 'passkeys'
>;
export type Simulator = ReturnType<typeof createSimulator>;

const TICK_MS = 1000;
const MIN_ACCURACY_M = 5;

/**
 * Turns `SimulatorSettings` into sensor input, once per second of the platform's clock.
 * It reads the active route from the app and writes nothing to the app's state.
 */
export function createSimulator(
  platform: SimulatedPlatform,
  getActiveRoute: () => ActiveRoute | null,
  initialSettings: Partial<SimulatorSettings> = {},
) {
  const settings = createStore(() => ({
    ...DEFAULT_SETTINGS,
    ...initialSettings,
  }));
  const followRoute = createRouteFollower();
  const addNoise = createGpsNoise();
  const wearableHeartRates = createEmitter<number>();
  const permissionGates = {
    location: platform.location,
    notifications: platform.notifications,
    microphone: platform.speechRecognizer,
    bluetooth: platform.heartRateSensor,
  };
  let departureSteps: Step[] = [];

  function applyChanges(changes: Partial<SimulatorSettings>) {
    const current = settings.getState();
    platform.connectivity.setOnline(current.isOnline);
    platform.appVisibility.setVisible(!current.isScreenLocked);
    platform.wearableLink.isConnected = current.isWearableConnected;
    for (const name of PERMISSION_NAMES) {
      const status = changes.permissions?.[name];
      if (status) {
        const promptResult = status === 'undetermined' ? 'granted' : status;
        Object.assign(permissionGates[name].permission, {
          status,
          promptResult,
        });
      }
    }
    if (changes.bluetoothState) {
      platform.heartRateSensor.setState(changes.bluetoothState);
    }
    if (changes.isStrapInRange !== undefined) {
      const devices = changes.isStrapInRange ? [SAMPLE_HEART_RATE_DEVICE] : [];
      platform.heartRateSensor.setNearbyDevices(devices);
    }
    if (changes.movement || changes.position) {
      departureSteps = [];
    }
    if (changes.position || changes.hasGpsSignal !== undefined) {
      emitFix({ position: current.position, headingDeg: null });
    }
  }

  function emitFix({ position, headingDeg }: Step) {
    const { hasGpsSignal, gpsNoiseM, speedMps } = settings.getState();
    if (!hasGpsSignal) {
      platform.location.currentFix = null;
      return;
    }
    platform.location.emitFix({
      ...addNoise(position, gpsNoiseM),
      accuracyM: Math.max(MIN_ACCURACY_M, 1.5 * gpsNoiseM),
      headingDeg,
      speedMps: headingDeg === null ? 0 : speedMps,
    });
  }

  function takeStep(): Step {
    const { position, movement, speedMps } = settings.getState();
    const route = movement === 'following' ? getActiveRoute() : null;
    if (route) {
      return followRoute(position, route, (speedMps * TICK_MS) / 1000);
    }
    return departureSteps.shift() ?? { position, headingDeg: null };
  }

  function handleTick() {
    const step = takeStep();
    const { position, heartRateBpm, hasSkinContact, wearableHeartRateBpm } =
      settings.getState();
    if (step.position !== position) {
      settings.setState({ position: step.position });
    }
    emitFix(step);
    if (heartRateBpm !== null) {
      platform.heartRateSensor.emitReading(heartRateBpm, hasSkinContact);
    }
    if (wearableHeartRateBpm !== null) {
      wearableHeartRates.emit(wearableHeartRateBpm);
    }
  }

  function configure(changes: Partial<SimulatorSettings>) {
    const permissions = {
      ...settings.getState().permissions,
      ...changes.permissions,
    };
    settings.setState({ ...changes, permissions });
    applyChanges(changes);
  }

  applyChanges(settings.getState());
  platform.clock.setInterval(handleTick, TICK_MS);

  return {
    settings,
    configure,
    subscribeToWearableHeartRate: wearableHeartRates.subscribe,
    /** Walks straight away from the route until `offsetM` from it, then stands. Returns the duration in seconds. */
    leaveRoute(offsetM: number): number {
      const route = getActiveRoute();
      if (!route) {
        throw new Error('leaveRoute requires an active walk');
      }
      configure({ movement: 'still' });
      const { position, speedMps } = settings.getState();
      departureSteps = planDeparture(
        position,
        route,
        offsetM,
        (speedMps * TICK_MS) / 1000,
      );
      return (departureSteps.length * TICK_MS) / 1000;
    },
  };
}
