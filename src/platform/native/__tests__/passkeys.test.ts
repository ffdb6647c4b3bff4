import { NativeModules, Platform } from 'react-native';

const nativeModule = { get: jest.fn() };
NativeModules.Passkey = nativeModule;
const { devicePasskeys } =
  jest.requireActual<typeof import('../passkeys')>('../passkeys');

const OPTIONS = { challenge: 'Y2hhbGxlbmdl', rpId: 'dapple.test' };

beforeEach(() => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue('17.0');
});

test('returns the assertion with its credential type', async () => {
  nativeModule.get.mockResolvedValue({ id: 'credential' });
  expect(await devicePasskeys.getAssertion(OPTIONS)).toEqual({
    id: 'credential',
    type: 'public-key',
  });
});

test.each([
  ['UserCancelled', 'cancelled'],
  ['NoCredentials', 'no_credential'],
  ['NotSupported', 'unsupported'],
  ['RequestFailed', 'failed'],
])('reports the native error %s as %s', async (code, expected) => {
  nativeModule.get.mockRejectedValue({ code });
  await expect(devicePasskeys.getAssertion(OPTIONS)).rejects.toMatchObject({
    code: expected,
  });
});
