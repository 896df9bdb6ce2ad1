import DetailsFormScreen from './DetailsFormScreen.js';
import DetailsScreen, { DetailsRow } from './DetailsScreen.js';
import PropertiesScreen from './PropertiesScreen.js';
import PropertyFormScreen from './PropertyFormScreen.js';
import PropertyScreen from './PropertyScreen.js';

export default {
  tabs: [{ order: 2, name: 'Properties', title: 'properties.title', icon: 'home', Screen: PropertiesScreen }],
  screens: {
    Property: PropertyScreen,
    PropertyForm: PropertyFormScreen,
    PropertyDetails: DetailsScreen,
    PropertyDetailsForm: DetailsFormScreen,
  },
  propertyRows: [{ order: 10, Row: DetailsRow }],
  records: [{ resource: 'properties', screen: 'Property', form: 'PropertyForm' }],
  quickActions: [{ order: 1, title: 'properties.new', icon: 'home-outline', tone: 'blue', opens: ['PropertyForm'] }],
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
