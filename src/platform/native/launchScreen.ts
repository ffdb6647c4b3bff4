import BootSplash from 'react-native-bootsplash';

/** Call it each time the root component mounts: on Android, JavaScript outlives the activity. */
export function hideLaunchScreen(): Promise<void> {
  return BootSplash.hide({ fade: true });
}
