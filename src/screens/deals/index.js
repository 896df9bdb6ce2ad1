import { isBuyer } from '@linteau/core/contacts.js';
import DealScreen from './DealScreen.js';
import DealsScreen from './DealsScreen.js';
import { DEAL_LOOK, OFFER_LOOK } from './looks.js';
import OfferFormScreen from './OfferFormScreen.js';
import OffersScreen, { BuyerOffers, OffersAction } from './OffersScreen.js';
import SalesSections from './SalesSections.js';

export default {
  screens: { Offers: OffersScreen, OfferForm: OfferFormScreen, Deals: DealsScreen, Deal: DealScreen },
  records: [
    { resource: 'offers', form: 'OfferForm' },
    { resource: 'deals', screen: 'Deal' },
  ],
  moreTiles: [{ order: 15, title: 'deals.title', hint: 'deals.hint', ...DEAL_LOOK, opens: ['Deals'] }],
  propertyActions: [{ order: 30, Action: OffersAction }],
  appointmentActions: [
    {
      order: 10,
      title: 'offers.record',
      ...OFFER_LOOK,
      when: ({ kind, outcome, interest }) => kind === 'viewing' && outcome === 'done' && interest !== 'none',
      opens: ({ contactId, propertyId }) => ['OfferForm', { defaults: { contactId, propertyId } }],
    },
    {
      order: 10,
      title: 'offers.openDeal',
      ...DEAL_LOOK,
      when: ({ kind, propertyId }) => kind === 'signing' && Boolean(propertyId),
      opens: ({ propertyId }) => ['Deal', { propertyId }],
    },
  ],
  contactTabs: [{ order: 46, name: 'offers', title: 'offers.title', Pane: BuyerOffers, when: isBuyer }],
  activitySections: [{ order: 10, Section: SalesSections }],
  historyKinds: [
    { kind: 'offer.made', ...OFFER_LOOK, title: 'offers.one', detail: ({ amount }, { money }) => money(amount) },
    {
      kind: 'offer.answered',
      ...OFFER_LOOK,
      title: 'offers.one',
      detail: ({ state, amount }, { label, money }) => `${label('offerState', state)} · ${money(amount)}`,
    },
    {
      kind: 'deal.ended',
      ...DEAL_LOOK,
      title: 'deals.one',
      detail: ({ state, price }, { label, money }) => `${label('dealState', state)} · ${money(price)}`,
    },
  ],
};
