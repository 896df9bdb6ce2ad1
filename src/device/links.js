import { Linking } from 'react-native';

export const links = {
  /** Opens a `tel:`, `sms:`, `mailto:` or web address in the app that handles it. */
  open: (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
};
