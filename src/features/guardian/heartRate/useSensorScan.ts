import { useEffect, useRef, useState } from 'react';
import type { HeartRateDevice, Unsubscribe } from '../../../platform';
import { useServices } from '../../../services';
import { BLUETOOTH_PROBLEMS, type BluetoothProblem } from './sensorConnection';

/** Sensors advertise about once a second; a longer scan only drains the battery. */
const SCAN_DURATION_MS = 15_000;

export type ScanStatus =
  BluetoothProblem | 'idle' | 'scanning' | 'finished' | 'failed';

/** Scans on request. A scan that waits for Bluetooth begins by itself when Bluetooth is turned on. */
export function useSensorScan() {
  const { heartRateSensor, clock } = useServices();
  const [status, setStatus] = useState<ScanStatus>('idle');
  const [devices, setDevices] = useState<HeartRateDevice[]>([]);
  const [scanId, setScanId] = useState<number | null>(null);
  const nextScanId = useRef(0);

  useEffect(() => {
    if (scanId === null) return;
    let stopTimedScan: Unsubscribe | undefined;

    function startTimedScan(): Unsubscribe {
      setStatus('scanning');
      const finishScan = (finalStatus: ScanStatus) => {
        setStatus(finalStatus);
        setScanId(null);
      };
      const cancelTimeout = clock.setTimeout(
        () => finishScan('finished'),
        SCAN_DURATION_MS,
      );
      const stopSensorScan = heartRateSensor.startScan(
        device =>
          setDevices(known =>
            known.some(({ id }) => id === device.id)
              ? known
              : [...known, device],
          ),
        () => finishScan('failed'),
      );
      return () => {
        cancelTimeout();
        stopSensorScan();
      };
    }

    const unsubscribe = heartRateSensor.subscribeToState(state => {
      stopTimedScan?.();
      if (state === 'on') {
        stopTimedScan = startTimedScan();
      } else {
        // A listed device cannot be reached now, and the list would hide the reason.
        setDevices([]);
        setStatus(BLUETOOTH_PROBLEMS[state]);
      }
    });
    return () => {
      unsubscribe();
      stopTimedScan?.();
    };
  }, [scanId, heartRateSensor, clock]);

  async function startScan() {
    setDevices([]);
    if ((await heartRateSensor.requestPermission()) === 'granted') {
      setScanId(nextScanId.current++);
    } else {
      setStatus('permissionDenied');
    }
  }

  function resetScan() {
    setScanId(null);
    setStatus('idle');
    setDevices([]);
  }

  return { status, devices, startScan, resetScan };
}
