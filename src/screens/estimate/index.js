import EstimateFormScreen from './EstimateFormScreen.js';
import EstimateScreen from './EstimateScreen.js';
import PropertyEstimate from './PropertyEstimate.js';
import { ESTIMATE_LOOK } from './Valuation.js';

export default {
  screens: { EstimateForm: EstimateFormScreen, Estimate: EstimateScreen },
  moreTiles: [{ order: 30, title: 'estimate.title', hint: 'estimate.hint', ...ESTIMATE_LOOK, opens: ['EstimateForm'] }],
  appointmentActions: [
    {
      order: 20,
      title: 'estimate.title',
      ...ESTIMATE_LOOK,
      when: ({ kind }) => kind === 'valuation',
      opens: ({ propertyId, contactId, place }) =>
        propertyId
          ? ['Property', { id: propertyId, tab: 'estimate' }]
          : ['EstimateForm', { contactId, defaults: { address: place } }],
    },
  ],
  propertyTabs: [{ order: 40, name: 'estimate', title: 'estimate.title', Pane: PropertyEstimate }],
};
