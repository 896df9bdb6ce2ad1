import SyncScreen from './SyncScreen.js';

export default {
  screens: { Sync: SyncScreen },
  settingsRows: [
    {
      order: 30,
      group: 'phone',
      title: 'sync.title',
      hint: 'sync.hint',
      icon: 'cloud-upload-outline',
      tone: 'orange',
      opens: ['Sync'],
    },
  ],
};
