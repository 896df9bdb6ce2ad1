import SettingsScreen from './SettingsScreen.js';
import TeamScreen from './TeamScreen.js';

export default {
  screens: { Settings: SettingsScreen, Team: TeamScreen },
  moreTiles: [
    {
      order: 99,
      title: 'settings.title',
      hint: 'settings.hint',
      icon: 'settings-outline',
      tone: 'grey',
      opens: ['Settings'],
    },
  ],
  settingsRows: [
    {
      order: 2,
      group: 'agency',
      title: 'team.title',
      hint: 'team.hint',
      icon: 'people-outline',
      tone: 'purple',
      opens: ['Team'],
    },
  ],
};
