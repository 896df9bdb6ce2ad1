import PhoneSyncScreen from './PhoneSyncScreen.js';
import { offerRemoval } from './removal.js';
import SyncWorker from './SyncWorker.js';

export default {
  screens: { PhoneSync: PhoneSyncScreen },
  settingsRows: [
    {
      order: 20,
      group: 'phone',
      title: 'phoneSync.title',
      hint: 'phoneSync.hint',
      icon: 'phone-portrait-outline',
      tone: 'teal',
      opens: ['PhoneSync'],
    },
  ],
  backgroundWork: [{ order: 10, Worker: SyncWorker }],
  beforeSignOut: [{ order: 10, run: offerRemoval }],
};
