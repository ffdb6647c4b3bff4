import { Vibration } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import type { HapticPattern, Haptics } from '../device';

// Haptic feedback stops when the app is hidden, so the patterns for a pocket use the vibration motor.
const PLAYERS: Record<HapticPattern, () => void> = {
  selection: () => trigger('selection'),
  success: () => trigger('notificationSuccess'),
  turn: () => Vibration.vibrate(400),
  alert: () => Vibration.vibrate([0, 500, 250, 500, 250, 500]),
};

export const deviceHaptics: Haptics = {
  play: pattern => PLAYERS[pattern](),
};
