import AdFormScreen from './AdFormScreen.js';
import AdScreen from './AdScreen.js';
import AdsScreen from './AdsScreen.js';
import ConvertScreen from './ConvertScreen.js';
import FeedFormScreen from './feeds/FeedFormScreen.js';
import FeedsScreen from './feeds/FeedsScreen.js';
import { AD_LOOK, FEED_LOOK, OBJECTION_LOOK } from './looks.js';
import ObjectionsScreen, { ObjectedRow } from './ObjectionsScreen.js';
import TodaysAds from './TodaysAds.js';

export default {
  screens: {
    PrivateAds: AdsScreen,
    PrivateAd: AdScreen,
    PrivateAdForm: AdFormScreen,
    ConvertAd: ConvertScreen,
    AdFeeds: FeedsScreen,
    AdFeedForm: FeedFormScreen,
    Objections: ObjectionsScreen,
  },
  records: [{ resource: 'ads', screen: 'PrivateAd', form: 'PrivateAdForm' }],
  moreTiles: [{ order: 20, title: 'prospecting.title', hint: 'prospecting.hint', ...AD_LOOK, opens: ['PrivateAds'] }],
  todaySections: [{ order: 60, Section: TodaysAds }],
  settingsRows: [
    {
      order: 5,
      group: 'channels',
      managersOnly: true,
      title: 'adFeeds.title',
      hint: 'adFeeds.hint',
      ...FEED_LOOK,
      opens: ['AdFeeds'],
    },
    {
      order: 6,
      group: 'channels',
      title: 'doNotContact.title',
      hint: 'doNotContact.hint',
      ...OBJECTION_LOOK,
      opens: ['Objections'],
    },
  ],
  contactRows: [{ order: 5, Row: ObjectedRow, when: ({ doNotContact }) => doNotContact }],
  historyKinds: [
    { kind: 'ad.converted', ...AD_LOOK, title: 'prospecting.converted' },
    { kind: 'contact.objected', ...OBJECTION_LOOK, title: 'doNotContact.objected' },
    { kind: 'contact.objectionLifted', ...OBJECTION_LOOK, tone: 'green', title: 'doNotContact.lifted' },
  ],
};
