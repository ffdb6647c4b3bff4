import type {
  BluetoothState,
  Clock,
  HeartRateReading,
  HeartRateSensor,
  Unsubscribe,
} from '../../../platform';
import { READING_LIFETIME_MS } from '../strain/effortStrain';

/** Retries back off, so a strap left at home costs little battery. */
const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 30_000;

export type BluetoothProblem =
  'bluetoothOff' | 'permissionDenied' | 'unsupported';
export type ConnectionStatus =
  BluetoothProblem | 'connecting' | 'connected' | 'noContact' | 'signalLost';

export const BLUETOOTH_PROBLEMS: Record<
  Exclude<BluetoothState, 'on'>,
  BluetoothProblem
> = {
  off: 'bluetoothOff',
  unauthorized: 'permissionDenied',
  unsupported: 'unsupported',
};

interface ConnectionOptions {
  sensor: HeartRateSensor;
  clock: Clock;
  deviceId: string;
  onStatus(status: ConnectionStatus): void;
  onBpm(bpm: number): void;
}

/** Keeps a sensor connected, through dropouts and Bluetooth changes, until the returned function is called. */
export function maintainSensorConnection(
  options: ConnectionOptions,
): Unsubscribe {
  let stopConnecting: Unsubscribe | undefined;
  const unsubscribe = options.sensor.subscribeToState(state => {
    stopConnecting?.();
    if (state === 'on') {
      stopConnecting = connectWithRetry(options);
    } else {
      options.onStatus(BLUETOOTH_PROBLEMS[state]);
    }
  });
  return () => {
    unsubscribe();
    stopConnecting?.();
  };
}

function connectWithRetry({
  sensor,
  clock,
  deviceId,
  onStatus,
  onBpm,
}: ConnectionOptions): Unsubscribe {
  let isStopped = false;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let cancelTimer: Unsubscribe | undefined;
  let disconnect: Unsubscribe | undefined;

  function replaceTimer(callback: () => void, delayMs: number) {
    cancelTimer?.();
    cancelTimer = clock.setTimeout(callback, delayMs);
  }

  function scheduleRetry(status: ConnectionStatus) {
    if (isStopped) return;
    disconnect?.();
    onStatus(status);
    replaceTimer(connectSensor, retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  function handleSignalLoss() {
    scheduleRetry('signalLost');
  }

  function handleReading({ bpm, hasContact }: HeartRateReading) {
    if (isStopped) return;
    retryDelayMs = FIRST_RETRY_DELAY_MS;
    replaceTimer(handleSignalLoss, READING_LIFETIME_MS);
    // Sensors without contact detection report 0 bpm when they are off the skin.
    const isOnSkin = hasContact !== false && bpm > 0;
    onStatus(isOnSkin ? 'connected' : 'noContact');
    if (isOnSkin) onBpm(bpm);
  }

  async function connectSensor() {
    try {
      if ((await sensor.getPermission()) !== 'granted') {
        scheduleRetry('permissionDenied');
        return;
      }
      disconnect = await sensor.connect(deviceId, {
        onReading: handleReading,
        onDisconnect: handleSignalLoss,
      });
      if (isStopped) {
        disconnect();
      } else {
        replaceTimer(handleSignalLoss, READING_LIFETIME_MS);
      }
    } catch {
      handleSignalLoss();
    }
  }

  onStatus('connecting');
  connectSensor();
  return () => {
    isStopped = true;
    cancelTimer?.();
    disconnect?.();
  };
}
