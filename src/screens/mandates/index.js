import { canEdit } from '@linteau/core/permissions.js';
import MandateFormScreen from './MandateFormScreen.js';
import MandateScreen from './MandateScreen.js';
import RegisterScreen from './RegisterScreen.js';
import SellerMandates from './SellerMandates.js';

const LOOK = { icon: 'document-text-outline', tone: 'gold' };

export default {
  screens: { Register: RegisterScreen, Mandate: MandateScreen, MandateForm: MandateFormScreen },
  records: [{ resource: 'mandates', screen: 'Mandate' }],
  contactTabs: [
    {
      order: 15,
      name: 'mandates',
      title: 'mandates.title',
      Pane: SellerMandates,
      when: ({ kind }) => kind !== 'buyer',
    },
  ],
  appointmentActions: [
    {
      order: 30,
      title: 'mandates.add',
      ...LOOK,
      when: ({ kind, outcome, property }, member) =>
        kind === 'valuation' && outcome === 'done' && (!property || canEdit(member, property)),
      opens: ({ propertyId, contactId }) => ['MandateForm', { defaults: { propertyId, sellerContactId: contactId } }],
    },
  ],
  moreTiles: [{ order: 10, title: 'mandates.title', hint: 'mandates.hint', ...LOOK, opens: ['Register'] }],
  quickActions: [{ order: 3, title: 'mandates.one', hint: 'mandates.new', ...LOOK, opens: ['MandateForm'] }],
};
