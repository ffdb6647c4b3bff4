import { screen } from '@testing-library/react-native';
import { buildPlannedRoute } from '../../../../test/fixtures/routes';
import { createTestServices } from '../../../../test/services';
import { getHeartRateStore, startGuardian } from '../../guardian';
import { getBuilderStore, getSavedRouteStore } from '../../routes';
import { getActiveWalk, getWalkController } from '../../walk';
import { connectWearable } from './connectWearable';

const FAVOURITE = buildPlannedRoute({ id: 'favourite', name: 'River walk' });

async function startDevices() {
  const phone = createTestServices();
  await startGuardian(phone);
  await getSavedRouteStore(phone)
    .getState()
    .save(FAVOURITE, { favourite: true });
  return connectWearable(phone);
}

async function startWalking() {
  const devices = await startDevices();
  await devices.pressButton('Start');
  return devices;
}

describe('starting', () => {
  test('Start begins the favourite route on the phone', async () => {
    const { phone } = await startWalking();
    expect(getActiveWalk(phone)?.planned.name).toBe('River walk');
  });

  test('the route in preview is offered before the favourite', async () => {
    const { phone, advanceTime } = await startDevices();
    getBuilderStore(phone).setState({
      lastPlanned: buildPlannedRoute({ name: 'To the park' }),
    });
    await advanceTime(2);
    expect(screen.getByText('To the park')).toBeOnTheScreen();
  });

  test('Start works when the route cannot be evaluated again', async () => {
    const { phone, pressButton } = await startDevices();
    jest
      .spyOn(phone.router, 'evaluateRoute')
      .mockRejectedValue(new Error('unreachable'));
    await pressButton('Start');
    expect(getActiveWalk(phone)?.state).toBe('active');
  });

  test('a hidden phone asks for a tap instead of starting', async () => {
    const { phone, pressButton } = await startDevices();
    phone.appVisibility.setVisible(false);
    await pressButton('Start');
    expect(screen.getByText('Check your phone')).toBeOnTheScreen();
    expect(phone.notifications.history).toMatchObject([
      { title: 'Tap to start your walk' },
    ]);
    expect(getActiveWalk(phone)).toBeNull();
  });

  test('that tap starts the walk once the app is visible', async () => {
    const { phone, pressButton, advanceTime } = await startDevices();
    phone.appVisibility.setVisible(false);
    await pressButton('Start');
    phone.notifications.press('wearable-start');
    await advanceTime(1);
    expect(getActiveWalk(phone)).toBeNull();
    phone.appVisibility.setVisible(true);
    await advanceTime(1);
    expect(screen.getByRole('button', { name: 'End' })).toBeOnTheScreen();
  });

  test('a blocked location permission sends the user to the phone', async () => {
    const { phone, pressButton } = await startDevices();
    phone.location.permission.status = 'blocked';
    await pressButton('Start');
    expect(screen.getByText('Check your phone')).toBeOnTheScreen();
  });
});

describe('during a walk', () => {
  test('Keep going leaves the walk running', async () => {
    const { phone, pressButton } = await startWalking();
    await pressButton('End');
    await pressButton('Keep going');
    expect(getActiveWalk(phone)?.state).toBe('active');
  });

  test('Resume continues a walk that the phone paused', async () => {
    const { phone, pressButton, advanceTime } = await startWalking();
    getWalkController(phone).pause();
    await advanceTime(0);
    await pressButton('Resume');
    expect(getActiveWalk(phone)?.state).toBe('active');
  });

  test('offline, a stop says that it needs a connection', async () => {
    const { phone, pressButton } = await startWalking();
    phone.connectivity.setOnline(false);
    await pressButton('Add stop');
    await pressButton('Coffee');
    expect(screen.getByText('Stops need a connection.')).toBeOnTheScreen();
  });
});

describe('heart rate', () => {
  test('reaches Guardian while both screens are off', async () => {
    const { phone, wearable, advanceTime } = await startWalking();
    phone.appVisibility.setVisible(false);
    wearable.appVisibility.setVisible(false);
    wearable.wristSensor.emitHeartRate(131);
    await advanceTime(2);
    expect(getHeartRateStore(phone).getState().bpm).toBe(131);
  });

  test('is not repeated after the sensor goes silent', async () => {
    const { phone, wearable, advanceTime } = await startWalking();
    wearable.wristSensor.emitHeartRate(131);
    await advanceTime(30);
    expect(getHeartRateStore(phone).getState().bpm).toBeNull();
  });

  test('is not measured without permission', async () => {
    const { wearable, pressButton } = await startDevices();
    wearable.wristSensor.permission.status = 'blocked';
    await pressButton('Start');
    expect(wearable.wristSensor.isMeasuring()).toBe(false);
  });
});

describe('battery', () => {
  test('the sensor and the foreground service stop with the walk', async () => {
    const { phone, wearable, advanceTime } = await startWalking();
    expect(wearable.backgroundTracking.notice).not.toBeNull();
    getWalkController(phone).end();
    await advanceTime(0);
    expect([
      wearable.wristSensor.isMeasuring(),
      wearable.backgroundTracking.notice,
    ]).toEqual([false, null]);
  });

  test('the sensor stops after 10 minutes without the phone', async () => {
    const { phone, wearable, advanceTime } = await startWalking();
    phone.wearableLink.isConnected = false;
    await advanceTime(600);
    expect(wearable.wristSensor.isMeasuring()).toBe(false);
  });

  test('an idle watch with its screen off sends nothing', async () => {
    const { wearable, advanceTime } = await startDevices();
    wearable.appVisibility.setVisible(false);
    const send = jest.spyOn(wearable.wearableLink, 'send');
    await advanceTime(60);
    expect(send).not.toHaveBeenCalled();
  });
});
