import { editDeal } from '@linteau/core/deals/deals.js';
import { editOffer, newOffer } from '@linteau/core/deals/offers.js';
import { formatMoney, propertyTitle } from '@linteau/core/format.js';
import { cachedRecord } from '../offline/cache.js';
import { useList, useRead, useRecord } from './reads.js';
import { useWorkspace } from './session.js';

export const useOffers = (filters) => useList('offers', filters);
export const useOffer = (id) => useRecord('offers', id);
export const useDeals = (filters) => useList('deals', filters);

export const useSales = (period) => useRead('activity/sales', period);

/** The deal of this `id`, or a property's latest. */
export function useDeal({ id, propertyId }) {
  const list = useList('deals', { propertyId }, { enabled: !id, staleTime: 0 });
  const record = useRecord('deals', id);
  return id ? record : { ...list, data: list.data?.[0], hasNone: list.data?.length === 0 };
}

/** Gives a function that returns the server's latest copy of an offer, if the phone has one. */
export function useStoredOffer() {
  const { queryClient } = useWorkspace();
  return (id) => cachedRecord(queryClient, 'offers', id);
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
