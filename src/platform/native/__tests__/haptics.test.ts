import { Vibration } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import { deviceHaptics } from '../haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

test.each(['turn', 'alert'] as const)(
  '%s uses the motor, which works when locked',
  pattern => {
    deviceHaptics.play(pattern);
    expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
  },
);

test('selection uses light haptic feedback', () => {
  deviceHaptics.play('selection');
  expect(trigger).toHaveBeenCalledWith('selection');
});
