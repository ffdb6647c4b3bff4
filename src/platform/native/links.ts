import { Linking } from 'react-native';
import type { Links } from '../links';

export const systemLinks: Links = {
  getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,
  subscribeToUrls(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) =>
      listener(url),
    );
    return () => subscription.remove();
  },
  openUrl: url => Linking.openURL(url),
  // In "+44 (0)20 ...", the bracketed trunk prefix is not dialled.
  callPhone: phoneNumber =>
    Linking.openURL(`tel:${phoneNumber.replace(/\(0\)|[^\d+]/g, '')}`),
  openSettings: () => Linking.openSettings(),
};
