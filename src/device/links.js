import { Linking, Share } from 'react-native';

export const links = {
  /** Opens a `tel:`, `sms:`, `mailto:` or web address in the app that handles it. */
  open: (url) => Linking.openURL(url),
  share: (message) => Share.share({ message }),
  openSettings: () => Linking.openSettings(),
};
