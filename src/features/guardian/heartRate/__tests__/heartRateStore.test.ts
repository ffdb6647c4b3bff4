import { SAMPLE_HEART_RATE_DEVICE } from '../../../../../dev/fakes/platform/heartRate';
import { createTestServices } from '../../../../../test/services';
import {
  acquireHeartRateSensor,
  forgetSensor,
  getHeartRateStore,
  loadPairedSensor,
  pairSensor,
  reportWearableHeartRate,
} from '../heartRateStore';

async function connectSensor() {
  const services = createTestServices();
  await pairSensor(services, SAMPLE_HEART_RATE_DEVICE);
  const releaseSensor = acquireHeartRateSensor(services);
  await services.clock.advance(1);
  services.heartRateSensor.emitReading(80);
  const { heartRateSensor: sensor, clock } = services;
  return {
    services,
    sensor,
    clock,
    releaseSensor,
    getState: getHeartRateStore(services).getState,
  };
}

test('a reading reaches the store', async () => {
  const { getState } = await connectSensor();
  expect(getState()).toMatchObject({ connectionStatus: 'connected', bpm: 80 });
});

test('a reading without skin contact is not used', async () => {
  const { sensor, getState } = await connectSensor();
  sensor.emitReading(190, false);
  expect(getState()).toMatchObject({ connectionStatus: 'noContact', bpm: 80 });
});

test('an impossible reading is not used', async () => {
  const { sensor, getState } = await connectSensor();
  sensor.emitReading(255);
  expect(getState().bpm).toBe(80);
});

test('15 s of silence is a lost signal', async () => {
  const { clock, getState } = await connectSensor();
  await clock.advance(15_000);
  expect(getState()).toMatchObject({
    connectionStatus: 'signalLost',
    bpm: null,
  });
});

test('a sensor reconnects when it is back in range', async () => {
  const { sensor, clock } = await connectSensor();
  sensor.setNearbyDevices([]);
  await clock.advance(5_000);
  sensor.setNearbyDevices([SAMPLE_HEART_RATE_DEVICE]);
  await clock.advance(5_000);
  expect(sensor.getConnectedDeviceId()).toBe('sample-strap');
});

test('turning Bluetooth off is reported', async () => {
  const { sensor, clock, getState } = await connectSensor();
  sensor.setState('off');
  await clock.advance(60_000);
  expect(getState().connectionStatus).toBe('bluetoothOff');
});

test('turning Bluetooth on again reconnects', async () => {
  const { sensor, clock } = await connectSensor();
  sensor.setState('off');
  sensor.setState('on');
  await clock.advance(1);
  expect(sensor.getConnectedDeviceId()).toBe('sample-strap');
});

test('a withdrawn permission is reported', async () => {
  const { sensor, clock, getState } = await connectSensor();
  sensor.permission.status = 'blocked';
  sensor.dropConnection();
  await clock.advance(2_000);
  expect(getState().connectionStatus).toBe('permissionDenied');
});

test('the sensor disconnects when nothing uses it', async () => {
  const { sensor, releaseSensor } = await connectSensor();
  releaseSensor();
  expect(sensor.getConnectedDeviceId()).toBeNull();
});

test('the pairing survives a restart', async () => {
  const { services } = await connectSensor();
  const restarted = createTestServices({ storage: services.storage });
  await loadPairedSensor(restarted);
  expect(getHeartRateStore(restarted).getState().device).toEqual({
    id: 'sample-strap',
    name: 'Chest strap',
  });
});

test('forgetting a sensor disconnects it', async () => {
  const { services, sensor } = await connectSensor();
  await forgetSensor(services);
  expect(sensor.getConnectedDeviceId()).toBeNull();
});

test('the watch app is ignored while a Bluetooth sensor is connected', async () => {
  const { services, getState } = await connectSensor();
  reportWearableHeartRate(services, 120);
  expect(getState().bpm).toBe(80);
});

test('the watch app takes over when the Bluetooth signal is lost', async () => {
  const { services, sensor, getState } = await connectSensor();
  sensor.dropConnection();
  reportWearableHeartRate(services, 120);
  expect(getState().bpm).toBe(120);
});
