import FeedScreen from './alliances/FeedScreen.js';
import GroupingScreen from './alliances/GroupingScreen.js';
import PartnersScreen from './alliances/PartnersScreen.js';
import { SHARING_LOOK, VIEWING_LOOK } from './looks.js';
import SharedListingScreen from './SharedListingScreen.js';
import SharedListingsScreen from './SharedListingsScreen.js';
import SharingRow from './SharingRow.js';
import RequestFormScreen from './viewings/RequestFormScreen.js';
import RequestScreen from './viewings/RequestScreen.js';

export default {
  screens: {
    SharedListings: SharedListingsScreen,
    SharedListing: SharedListingScreen,
    ViewingRequest: RequestScreen,
    ViewingRequestForm: RequestFormScreen,
    Partners: PartnersScreen,
    Grouping: GroupingScreen,
    OutsideGrouping: FeedScreen,
  },
  records: [{ resource: 'viewing-requests', screen: 'ViewingRequest' }],
  moreTiles: [{ order: 25, title: 'sharing.title', hint: 'sharing.hint', ...SHARING_LOOK, opens: ['SharedListings'] }],
  settingsRows: [
    {
      order: 8,
      group: 'agency',
      managersOnly: true,
      title: 'partners.title',
      hint: 'partners.hint',
      ...SHARING_LOOK,
      opens: ['Partners'],
    },
  ],
  propertyRows: [{ order: 30, Row: SharingRow }],
  sharedMatchActions: [
    {
      order: 10,
      title: 'viewingRequests.ask',
      ...VIEWING_LOOK,
      when: ({ property }) => !property.outside,
      opens: ({ propertyId, contactId }) => ['ViewingRequestForm', { propertyId, contactId }],
    },
  ],
  historyKinds: [
    {
      kind: 'viewingRequest.changed',
      ...VIEWING_LOOK,
      title: 'viewingRequests.one',
      detail: ({ agencyName, state }, { label }) => `${agencyName} · ${label('viewingRequestState', state)}`,
    },
  ],
};
