import fc from 'fast-check';
import { parseDeepLink } from '../deepLinks';

const SERVER_URL = 'https://dapple.test';

test.each([
  ['https://dapple.test/sign-in?token=a-b_c', 'SignIn', { token: 'a-b_c' }],
  ['dapple://sign-in?token=abc', 'SignIn', { token: 'abc' }],
  ['https://dapple.test/watch/abc123', 'ShareViewer', { shareId: 'abc123' }],
  [
    'https://dapple.test/watch/abc123/#map',
    'ShareViewer',
    { shareId: 'abc123' },
  ],
])('%s opens %s', (url, name, params) => {
  expect(parseDeepLink(url, SERVER_URL)).toMatchObject({ name, params });
});

test.each([
  'https://dapple.test.example/watch/abc',
  'https://dapple.test/',
  'dapple://Navigation',
  'dapple://watch',
])('%s opens nothing', url => {
  expect(parseDeepLink(url, SERVER_URL)).toBeNull();
});

test('no path opens a screen other than the two linked ones', () => {
  fc.assert(
    fc.property(fc.string(), path => {
      expect([undefined, 'SignIn', 'ShareViewer']).toContain(
        parseDeepLink(`dapple://${path}`, SERVER_URL)?.name,
      );
    }),
    { seed: 1 },
  );
});
