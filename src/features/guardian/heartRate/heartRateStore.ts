import { z } from 'zod';
import { createStore, useStore } from 'zustand';
import type { HeartRateDevice, Unsubscribe } from '../../../platform';
import {
  memoizePerServices,
  useServices,
  type Services,
} from '../../../services';
import {
  getRecordStorage,
  subscribeToLocalDataDeletion,
  type RecordFormat,
} from '../../../storage';
import {
  appendHeartRateSample,
  READING_LIFETIME_MS,
  type HeartRateSample,
} from '../strain/effortStrain';
import {
  maintainSensorConnection,
  type ConnectionStatus,
} from './sensorConnection';

const DEVICE_KEY = 'heartRateDevice';
const DEVICE_FORMAT: RecordFormat<HeartRateDevice> = {
  version: 1,
  schema: z.object({ id: z.string(), name: z.string().nullable() }),
};

/** A value outside this range is a sensor fault. */
const MIN_PLAUSIBLE_BPM = 25;
const MAX_PLAUSIBLE_BPM = 250;

export interface HeartRateState {
  /** The paired Bluetooth sensor. */
  device: HeartRateDevice | null;
  /** Null unless a walk or the pairing screen is using the paired sensor. */
  connectionStatus: ConnectionStatus | null;
  /** Null once the newest reading has expired. */
  bpm: number | null;
  /** The last few minutes of readings. They exist only in memory. */
  samples: HeartRateSample[];
}

export const getHeartRateStore = memoizePerServices(() =>
  createStore<HeartRateState>(() => ({
    device: null,
    connectionStatus: null,
    bpm: null,
    samples: [],
  })),
);

const getMonitor = memoizePerServices(services => {
  const { clock, heartRateSensor } = services;
  const store = getHeartRateStore(services);
  const consumers = new Set<symbol>();
  let stopConnection: Unsubscribe | undefined;
  let cancelExpiry: Unsubscribe | undefined;

  function recordBpm(bpm: number) {
    if (bpm < MIN_PLAUSIBLE_BPM || bpm > MAX_PLAUSIBLE_BPM) return;
    cancelExpiry?.();
    cancelExpiry = clock.setTimeout(
      () => store.setState({ bpm: null }),
      READING_LIFETIME_MS,
    );
    store.setState(({ samples }) => ({
      bpm,
      samples: appendHeartRateSample(samples, { timeMs: clock.now(), bpm }),
    }));
  }

  function restartConnection() {
    stopConnection?.();
    store.setState({ connectionStatus: null });
    const { device } = store.getState();
    if (!device || consumers.size === 0) return;
    stopConnection = maintainSensorConnection({
      sensor: heartRateSensor,
      clock,
      deviceId: device.id,
      onStatus: connectionStatus => store.setState({ connectionStatus }),
      onBpm: recordBpm,
    });
  }

  function setDevice(device: HeartRateDevice | null) {
    store.setState({ device, bpm: null, samples: [] });
    restartConnection();
  }

  function acquireSensor(): Unsubscribe {
    const consumer = Symbol();
    consumers.add(consumer);
    if (consumers.size === 1) restartConnection();
    return () => {
      if (consumers.delete(consumer) && consumers.size === 0)
        restartConnection();
    };
  }

  subscribeToLocalDataDeletion(services, () => setDevice(null));
  return { recordBpm, setDevice, acquireSensor };
});

export async function loadPairedSensor(services: Services): Promise<void> {
  getMonitor(services).setDevice(
    await getRecordStorage(services).readRecord(DEVICE_KEY, DEVICE_FORMAT),
  );
}

export function pairSensor(
  services: Services,
  device: HeartRateDevice,
): Promise<boolean> {
  getMonitor(services).setDevice(device);
  return getRecordStorage(services).writeRecord(
    DEVICE_KEY,
    DEVICE_FORMAT,
    device,
  );
}

export function forgetSensor(services: Services): Promise<boolean> {
  getMonitor(services).setDevice(null);
  return getRecordStorage(services).removeRecord(DEVICE_KEY);
}

/** Keeps the paired sensor connected until every caller has called its returned function. */
export function acquireHeartRateSensor(services: Services): Unsubscribe {
  return getMonitor(services).acquireSensor();
}

/** Takes a reading from the watch app. A connected Bluetooth sensor has priority, so two sources never mix. */
export function reportWearableHeartRate(services: Services, bpm: number): void {
  if (getHeartRateStore(services).getState().connectionStatus !== 'connected') {
    getMonitor(services).recordBpm(bpm);
  }
}

export function useHeartRate<Value>(
  select: (state: HeartRateState) => Value,
): Value {
  return useStore(getHeartRateStore(useServices()), select);
}
