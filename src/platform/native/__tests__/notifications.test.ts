import notifee, {
  AndroidForegroundServiceType,
  EventType,
  type Event,
} from '@notifee/react-native';
import { AppState, Platform } from 'react-native';
import { createFakeClock } from '../../../../dev/fakes/platform';
import type { LocalNotification } from '../../notifications';
import { createBackgroundTracking } from '../backgroundTracking';
import { createNotifications } from '../notifications';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  ...jest.requireActual('@notifee/react-native/dist/types/Trigger'),
  default: {
    createChannel: jest.fn(async ({ id }) => id),
    createTriggerNotification: jest.fn(),
    displayNotification: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
    registerForegroundService: jest.fn(),
    setNotificationCategories: jest.fn(),
    stopForegroundService: jest.fn(),
  },
}));

// The library runs this on each notification before it calls native code.
const { default: validateNotification } = jest.requireActual(
  '@notifee/react-native/dist/validators/validateNotification',
);
jest.mock('@notifee/react-native/dist/utils', () => ({
  ...jest.requireActual('@notifee/react-native/dist/utils'),
  isAndroid: true,
}));

const PROMPT: LocalNotification = {
  id: 'guardian',
  channel: 'alert',
  title: 'Head back?',
  body: 'Parks & <lakes>',
  actions: [{ id: 'accept', title: 'Accept' }],
};
const ACCEPT_EVENT: Event = {
  type: EventType.ACTION_PRESS,
  detail: { notification: { id: 'guardian' }, pressAction: { id: 'accept' } },
};

const getDisplayed = () =>
  validateNotification(
    jest.mocked(notifee.displayNotification).mock.lastCall?.[0],
  );
const emitBackgroundEvent = (event: Event) =>
  jest.mocked(notifee.onBackgroundEvent).mock.lastCall?.[0](event);

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
  jest.replaceProperty(Platform, 'OS', 'android');
});

describe('notifications', () => {
  test('an Android action runs without opening the app', async () => {
    await createNotifications(createFakeClock()).show(PROMPT);
    expect(getDisplayed().android.actions).toEqual([
      { title: 'Accept', pressAction: { id: 'accept' } },
    ]);
  });

  test('Android text is escaped, because the library renders it as HTML', async () => {
    await createNotifications(createFakeClock()).show(PROMPT);
    expect(getDisplayed().body).toBe('Parks &amp; &lt;lakes&gt;');
  });

  test('iOS keeps the actions of earlier notifications', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    const notifications = createNotifications(createFakeClock());
    await notifications.show(PROMPT);
    await notifications.show({
      id: 'daily',
      channel: 'daily',
      title: 'Title',
      body: 'Body',
    });
    expect(notifee.setNotificationCategories).toHaveBeenLastCalledWith([
      { id: 'guardian', actions: [{ id: 'accept', title: 'Accept' }] },
      { id: 'daily', actions: [] },
    ]);
  });

  test('schedules with an inexact alarm that fires in Doze mode', async () => {
    await createNotifications(createFakeClock()).schedule(PROMPT, 5000);
    expect(notifee.createTriggerNotification).toHaveBeenCalledWith(
      expect.anything(),
      {
        type: 0,
        timestamp: 5000,
        alarmManager: { type: 1 },
      },
    );
  });

  test('delivers the launching press to a listener that subscribes during start-up', async () => {
    const notifications = createNotifications(createFakeClock());
    await emitBackgroundEvent(ACCEPT_EVENT);
    const listener = jest.fn();
    notifications.subscribeToPresses(listener);
    expect(listener.mock.calls).toEqual([
      [{ notificationId: 'guardian', actionId: 'accept' }],
    ]);
  });

  test('does not replay the launching press after start-up', async () => {
    const clock = createFakeClock();
    const notifications = createNotifications(clock);
    await emitBackgroundEvent(ACCEPT_EVENT);
    await clock.advance(10_000);
    const listener = jest.fn();
    notifications.subscribeToPresses(listener);
    expect(listener).not.toHaveBeenCalled();
  });

  test('a dismissal is not a press', async () => {
    const listener = jest.fn();
    createNotifications(createFakeClock()).subscribeToPresses(listener);
    await emitBackgroundEvent({ ...ACCEPT_EVENT, type: EventType.DISMISSED });
    expect(listener).not.toHaveBeenCalled();
  });
});

describe('background tracking', () => {
  const NOTICE = { title: 'Walking', body: '1 km to go' };
  const createTracking = () =>
    createBackgroundTracking(
      AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
    );

  test('starts a foreground service of type location on Android', async () => {
    await createTracking().start(NOTICE);
    expect(getDisplayed().android).toMatchObject({
      asForegroundService: true,
      foregroundServiceTypes: [8],
    });
  });

  test('stop ends the service and its task', async () => {
    const tracking = createTracking();
    await tracking.start(NOTICE);
    const task = jest
      .mocked(notifee.registerForegroundService)
      .mock.calls[0][0]({});
    await tracking.stop();
    await expect(task).resolves.toBeUndefined();
    expect(notifee.stopForegroundService).toHaveBeenCalled();
  });

  test('refuses to start while the app is hidden', async () => {
    AppState.currentState = 'background';
    await expect(createTracking().start(NOTICE)).rejects.toThrow('hidden');
  });

  test('updates a running service while the app is hidden', async () => {
    const tracking = createTracking();
    await tracking.start(NOTICE);
    AppState.currentState = 'background';
    await tracking.start({ ...NOTICE, body: '500 m to go' });
    expect(getDisplayed().body).toBe('500 m to go');
  });

  test('a stop that overtakes a start leaves no service running', async () => {
    const tracking = createTracking();
    await Promise.all([tracking.start(NOTICE), tracking.stop()]);
    expect(notifee.displayNotification).not.toHaveBeenCalled();
  });

  test('shows no notification on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    await createTracking().start(NOTICE);
    expect(notifee.displayNotification).not.toHaveBeenCalled();
  });
});
