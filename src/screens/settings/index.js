import { TeamReader } from '../../queries/team.js';
import AgencyFormScreen from './AgencyFormScreen.js';
import { ContactOwnerRow, PropertyOwnerRow } from './OwnerRows.js';
import PasswordScreen from './PasswordScreen.js';
import ProfileScreen from './ProfileScreen.js';
import ServiceHealthScreen from './ServiceHealthScreen.js';
import SettingsScreen from './SettingsScreen.js';
import TeamScreen from './TeamScreen.js';

export default {
  screens: {
    Settings: SettingsScreen,
    Profile: ProfileScreen,
    Password: PasswordScreen,
    AgencyForm: AgencyFormScreen,
    Team: TeamScreen,
    ServiceHealth: ServiceHealthScreen,
  },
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
      order: 1,
      group: 'account',
      title: 'profile.title',
      hint: 'profile.hint',
      icon: 'person-outline',
      tone: 'blue',
      opens: ['Profile'],
    },
    {
      order: 2,
      group: 'account',
      title: 'profile.password',
      hint: 'profile.passwordHint',
      icon: 'lock-closed-outline',
      tone: 'teal',
      opens: ['Password'],
    },
    {
      order: 1,
      group: 'agency',
      title: 'agencyForm.title',
      hint: 'agencyForm.hint',
      icon: 'business-outline',
      tone: 'gold',
      opens: ['AgencyForm'],
      managersOnly: true,
    },
    {
      order: 2,
      group: 'agency',
      title: 'team.title',
      hint: 'team.hint',
      icon: 'people-outline',
      tone: 'purple',
      opens: ['Team'],
    },
    {
      order: 90,
      group: 'agency',
      title: 'health.title',
      hint: 'health.hint',
      icon: 'pulse-outline',
      tone: 'green',
      opens: ['ServiceHealth'],
      managersOnly: true,
    },
  ],
  backgroundWork: [{ order: 0, Worker: TeamReader }],
  propertyRows: [{ order: 90, Row: PropertyOwnerRow }],
  contactRows: [{ order: 80, Row: ContactOwnerRow }],
};
