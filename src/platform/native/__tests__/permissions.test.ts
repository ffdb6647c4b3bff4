import {
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
  type PermissionStatus,
} from 'react-native-permissions';
import { createPermissionGate } from '../permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const { MICROPHONE, SPEECH_RECOGNITION } = PERMISSIONS.IOS;
const createGate = () => createPermissionGate([MICROPHONE, SPEECH_RECOGNITION]);

function setStatus(query: typeof checkMultiple, status: PermissionStatus) {
  (query as jest.Mock).mockResolvedValue({
    [MICROPHONE]: 'granted',
    [SPEECH_RECOGNITION]: status,
  });
}

test.each([
  ['granted', 'granted'],
  ['denied', 'undetermined'],
  ['blocked', 'blocked'],
  ['unavailable', 'blocked'],
] as const)(
  'reports a check that returns %s as %s',
  async (status, expected) => {
    setStatus(checkMultiple, status);
    expect(await createGate().getPermission()).toBe(expected);
  },
);

test('remembers a blocked request, which a check on Android does not reveal', async () => {
  setStatus(checkMultiple, 'denied');
  setStatus(requestMultiple, 'blocked');
  const gate = createGate();
  await gate.requestPermission();
  expect(await gate.getPermission()).toBe('blocked');
});

test('sees a permission that was granted in the system settings after a refusal', async () => {
  setStatus(requestMultiple, 'blocked');
  const gate = createGate();
  await gate.requestPermission();
  setStatus(checkMultiple, 'granted');
  expect(await gate.getPermission()).toBe('granted');
});
