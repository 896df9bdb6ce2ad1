import { EnquiriesPane, EnquiriesScreen, ENQUIRY_LOOK, TodaysEnquiries } from './EnquiryLists.js';
import EnquiryFormScreen from './EnquiryFormScreen.js';
import EnquiryScreen from './EnquiryScreen.js';
import InboxScreen from './InboxScreen.js';

const TAB = { order: 45, name: 'enquiries', title: 'enquiries.title', Pane: EnquiriesPane };

export default {
  screens: { Enquiries: EnquiriesScreen, Enquiry: EnquiryScreen, EnquiryForm: EnquiryFormScreen, Inbox: InboxScreen },
  records: [{ resource: 'enquiries', screen: 'Enquiry', form: 'EnquiryForm' }],
  moreTiles: [{ order: 5, title: 'enquiries.title', hint: 'enquiries.hint', ...ENQUIRY_LOOK, opens: ['Enquiries'] }],
  quickActions: [{ order: 0, title: 'enquiries.one', hint: 'enquiries.new', ...ENQUIRY_LOOK, opens: ['EnquiryForm'] }],
  todaySections: [{ order: -1, Section: TodaysEnquiries }],
  propertyTabs: [TAB],
  contactTabs: [TAB],
  settingsRows: [
    {
      order: 4,
      group: 'channels',
      managersOnly: true,
      title: 'inbox.title',
      hint: 'inbox.hint',
      ...ENQUIRY_LOOK,
      opens: ['Inbox'],
    },
  ],
  historyKinds: [
    {
      kind: 'enquiry.received',
      ...ENQUIRY_LOOK,
      title: 'enquiries.one',
      detail: ({ source, sourceName }, { label }) => sourceName ?? label('enquirySource', source),
    },
  ],
};
