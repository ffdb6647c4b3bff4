import { Platform } from 'react-native';
import { sendMessage, watchEvents } from 'react-native-wear-connectivity';
import { wearDataLayerLink } from '../wearableLink';

jest.mock('react-native-wear-connectivity', () => ({
  sendMessage: jest.fn(),
  watchEvents: { on: jest.fn() },
}));

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
});

test('rejects when no peer is connected', async () => {
  jest
    .mocked(sendMessage)
    .mockImplementation((_message, _onSent, onError) => onError('No nodes'));
  await expect(wearDataLayerLink.send('{}')).rejects.toThrow('No nodes');
});

test('delivers the text of a message, and ignores other payloads', () => {
  const listener = jest.fn();
  wearDataLayerLink.subscribe(listener);
  [{ text: 'state' }, { count: 1 }].forEach(
    jest.mocked(watchEvents.on).mock.calls[0][1],
  );
  expect(listener.mock.calls).toEqual([['state']]);
});

test('rejects on iOS, where the library would never call back', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  await expect(wearDataLayerLink.send('{}')).rejects.toThrow('iOS');
});
