import BackgroundFetch from 'react-native-background-fetch';
import { createBackgroundRefresh } from '../backgroundRefresh';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test('finishes the event when the task fails', async () => {
  await createBackgroundRefresh().register(() =>
    Promise.reject(new Error('unreachable')),
  );
  const handleEvent = jest.mocked(BackgroundFetch.configure).mock.calls[0][1];
  await expect(handleEvent('fetch')).rejects.toThrow('unreachable');
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});

test('runs a headless event that arrives before the task is registered', async () => {
  const refresh = createBackgroundRefresh();
  const handleEvent = jest.mocked(BackgroundFetch.registerHeadlessTask).mock
    .calls[0][0];
  const event = handleEvent({ taskId: 'fetch', timeout: false });
  const task = jest.fn();
  await refresh.register(task);
  await event;
  expect(task).toHaveBeenCalledTimes(1);
});
