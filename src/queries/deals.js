import { editDeal } from '@linteau/core/deals/deals.js';
import { editOffer, newOffer } from '@linteau/core/deals/offers.js';
import { formatMoney, propertyTitle } from '@linteau/core/format.js';
import { useList, useRead, useRecord } from './reads.js';

export const useOffers = (filters) => useList('offers', filters);
export const useOffer = (id) => useRecord('offers', id);
export const useDeals = (filters) => useList('deals', filters);
export const useDeal = (id) => useRecord('deals', id);
export const useSales = (period) => useRead('activity/sales', period);

export const OFFER = {
  resource: 'offers',
  labelOf: ({ amount }, language) => formatMoney(amount, language),
  create: newOffer,
  check: editOffer,
};
export const DEAL = {
  resource: 'deals',
  labelOf: ({ property }, language) => propertyTitle(property, language),
  check: editDeal,
};
