import DetailsFormScreen from './DetailsFormScreen.js';
import DetailsScreen, { DetailsRow } from './DetailsScreen.js';
import PropertiesScreen from './PropertiesScreen.js';
import PropertyFormScreen from './PropertyFormScreen.js';
import PropertyScreen from './PropertyScreen.js';
import SellerProperties from './SellerProperties.js';
import SellerRow from './SellerRow.js';

export default {
  tabs: [{ order: 2, name: 'Properties', title: 'properties.title', icon: 'home', Screen: PropertiesScreen }],
  screens: {
    Property: PropertyScreen,
    PropertyForm: PropertyFormScreen,
    PropertyDetails: DetailsScreen,
    PropertyDetailsForm: DetailsFormScreen,
  },
  propertyRows: [
    { order: 5, Row: SellerRow, when: ({ contactId }) => Boolean(contactId) },
    { order: 10, Row: DetailsRow },
  ],
  contactTabs: [
    {
      order: 12,
      name: 'properties',
      title: 'properties.title',
      Pane: SellerProperties,
      when: ({ kind }) => kind !== 'buyer',
    },
  ],
  records: [{ resource: 'properties', screen: 'Property', form: 'PropertyForm' }],
  quickActions: [
    {
      order: 1,
      title: 'today.add.property',
      hint: 'properties.new',
      icon: 'home-outline',
      tone: 'green',
      opens: ['PropertyForm'],
    },
  ],
  todayFigures: [
    {
      order: 9,
      title: 'properties.available',
      icon: 'home-outline',
      tone: 'green',
      count: ({ availableCount }) => availableCount,
      opens: ['Properties', { status: 'available' }],
    },
  ],
};
