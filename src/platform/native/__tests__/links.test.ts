import { Linking } from 'react-native';
import { systemLinks } from '../links';

test.each([
  ['(030) 123-456', 'tel:030123456'],
  ['+44 (0)20 7946 0000', 'tel:+442079460000'],
])('dials "%s" as %s', async (phoneNumber, expected) => {
  await systemLinks.callPhone(phoneNumber);
  expect(Linking.openURL).toHaveBeenLastCalledWith(expected);
});

test('delivers the URL of a deep link', () => {
  const listener = jest.fn();
  systemLinks.subscribeToUrls(listener);
  jest
    .mocked(Linking.addEventListener)
    .mock.lastCall?.[1]({ url: 'dapple://watch/abc' });
  expect(listener).toHaveBeenCalledWith('dapple://watch/abc');
});
