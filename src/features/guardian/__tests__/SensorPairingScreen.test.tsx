import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderWithServices } from '../../../../test/render';
import {
  createTestServices,
  type TestServices,
} from '../../../../test/services';
import { SensorPairingScreen } from '../screens/SensorPairingScreen';

async function startScan(
  configureSensor?: (sensor: TestServices['heartRateSensor']) => void,
) {
  const services = createTestServices();
  configureSensor?.(services.heartRateSensor);
  renderWithServices(<SensorPairingScreen />, services);
  await act(async () =>
    fireEvent.press(screen.getByRole('button', { name: 'Search for devices' })),
  );
  return services;
}

test('choosing a device connects it and shows its heart rate', async () => {
  const { heartRateSensor } = await startScan();
  await act(async () => fireEvent.press(screen.getByText('Chest strap')));
  act(() => heartRateSensor.emitReading(74));
  expect(screen.getByText('74 bpm')).toBeOnTheScreen();
});

test('a scan that finds nothing says so after 15 s', async () => {
  const { clock } = await startScan(sensor => sensor.setNearbyDevices([]));
  await act(() => clock.advance(15_000));
  expect(screen.getByText('Nothing found')).toBeOnTheScreen();
});

test('a scan begins by itself when Bluetooth is turned on', async () => {
  const { heartRateSensor } = await startScan(sensor => sensor.setState('off'));
  expect(screen.getByText('Bluetooth is off')).toBeOnTheScreen();
  act(() => heartRateSensor.setState('on'));
  expect(screen.getByText('Chest strap')).toBeOnTheScreen();
});

test('a refused permission offers the settings', async () => {
  await startScan(sensor => {
    sensor.permission.status = 'blocked';
  });
  expect(
    screen.getByRole('button', { name: 'Open settings' }),
  ).toBeOnTheScreen();
});

test('leaving the screen stops the scan', async () => {
  const { heartRateSensor } = await startScan();
  screen.unmount();
  expect(heartRateSensor.isScanning()).toBe(false);
});
