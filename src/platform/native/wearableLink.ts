import { Platform } from 'react-native';
import { sendMessage, watchEvents } from 'react-native-wear-connectivity';
import type { WearableLink } from '../wearableLink';

/** The Wear OS data layer, on both the phone and the wearable. On iOS no peer is ever reachable. */
export const wearDataLayerLink: WearableLink = {
  send: message =>
    new Promise((resolve, reject) => {
      if (Platform.OS === 'ios') {
        reject(new Error('The Wear OS data layer is not available on iOS'));
        return;
      }
      sendMessage(
        { text: message },
        () => resolve(),
        reason => reject(new Error(reason)),
      );
    }),
  subscribe(listener) {
    if (Platform.OS === 'ios') {
      return () => {};
    }
    const unsubscribe = watchEvents.on(
      'message',
      ({ text }: { text?: unknown }) => {
        if (typeof text === 'string') {
          listener(text);
        }
      },
    );
    return () => unsubscribe();
  },
};
