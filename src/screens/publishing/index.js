import AdVersionsScreen from './AdVersionsScreen.js';
import BlockedAdsScreen from './BlockedAdsScreen.js';
import { PORTALS_LOOK, WEBSITE_LOOK } from './looks.js';
import PortalFormScreen from './PortalFormScreen.js';
import PortalScreen from './PortalScreen.js';
import PortalsScreen from './PortalsScreen.js';
import PublishingPane from './PublishingPane.js';
import TroublesSection from './TroublesSection.js';
import WebsiteScreen from './WebsiteScreen.js';

const IN_SETTINGS = { group: 'channels', managersOnly: true };
const targetName = ({ name }, { label }) => name ?? label('ownTarget', 'website');

export default {
  screens: {
    Portals: PortalsScreen,
    Portal: PortalScreen,
    PortalForm: PortalFormScreen,
    Website: WebsiteScreen,
    BlockedAds: BlockedAdsScreen,
    AdVersions: AdVersionsScreen,
  },
  records: [{ resource: 'portal-accounts', screen: 'Portal', form: 'PortalForm' }],
  propertyTabs: [{ order: 20, name: 'publishing', title: 'publishing.title', Pane: PublishingPane }],
  todaySections: [{ order: 15, Section: TroublesSection }],
  settingsRows: [
    { order: 1, title: 'portals.title', hint: 'portals.hint', opens: ['Portals'], ...PORTALS_LOOK, ...IN_SETTINGS },
    { order: 2, title: 'website.title', hint: 'website.hint', opens: ['Website'], ...WEBSITE_LOOK, ...IN_SETTINGS },
  ],
  historyKinds: [
    { kind: 'listing.published', icon: 'megaphone-outline', tone: 'green', title: 'publishing.events.published' },
    { kind: 'listing.removed', icon: 'megaphone-outline', tone: 'grey', title: 'publishing.events.removed' },
    {
      kind: 'listing.switchedOn',
      icon: 'eye-outline',
      tone: 'blue',
      title: 'publishing.events.switchedOn',
      detail: targetName,
    },
    {
      kind: 'listing.switchedOff',
      icon: 'eye-off-outline',
      tone: 'grey',
      title: 'publishing.events.switchedOff',
      detail: targetName,
    },
    {
      kind: 'listing.banOverridden',
      icon: 'warning-outline',
      tone: 'orange',
      title: 'publishing.events.banOverridden',
      detail: ({ overrideReason }) => overrideReason,
    },
  ],
};
