import { Linking, Share } from 'react-native';
import { Hindrance } from '../lib/failures.js';

// iOS also rejects when the user cancels a call. The error quotes the address, so it must not reach a crash report.
const notOpened = (url) => new Hindrance(url.startsWith('tel:') ? 'failure.callNotPlaced' : 'failure.notOpened');

export const links = {
  /** Opens a `tel:`, `sms:`, `mailto:` or web address in the app that handles it. */
  open: (url) => Linking.openURL(url).catch(() => Promise.reject(notOpened(url))),
  share: (message) => Share.share({ message }),
  openSettings: () => Linking.openSettings(),
};
