import { editDeal } from '@linteau/core/deals/deals.js';
import { editOffer, newOffer } from '@linteau/core/deals/offers.js';
import { formatMoney, propertyTitle } from '@linteau/core/format.js';
import { useLinked } from './links.js';
import { useList, useRead, useRecord } from './reads.js';

export const useOffers = (filters) => useLinked(useList('offers', filters));
export const useDeals = (filters) => useList('deals', filters);

export const useSales = (period) => useRead('activity/sales', period);

/** The deal of this `id`, or a property's latest. */
export function useDeal({ id, propertyId }) {
  const list = useList('deals', { propertyId }, { enabled: !id, staleTime: 0 });
  const record = useRecord('deals', id);
  return id ? record : { ...list, data: list.data?.[0], hasNone: list.data?.length === 0 };
}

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
