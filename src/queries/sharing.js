import { Refusal } from '@linteau/core/refusal.js';
import { polling } from './polling.js';
import { useList, useRead, useRecord, useWholeList } from './reads.js';

const LOOK_AGAIN_MS = 1500;
// Another agency can end a share, or answer a request, at any moment.
const ALWAYS_FRESH = { staleTime: 0 };

export const useSharedListings = (filters, options) =>
  useList('shared-listings', filters, { ...ALWAYS_FRESH, ...options });

export function useSharedListing(id) {
  const query = useRead(`shared-listings/${id}`, {}, ALWAYS_FRESH);
  return { ...query, isGone: query.error?.code === 'not_found' };
}

export const useAllies = () => useRead('partners').data?.items ?? [];
/** Gives a function that asks whether the agency has nobody to share with. With no signal, it says no. */
export function useIsAlone() {
  const { refetch } = useRead('sharing', {}, { enabled: false, saved: false });
  return async () => {
    const { data } = await refetch();
    return ['partners', 'groupings', 'outlets'].every((list) => data?.[list].length === 0);
  };
}

export const useViewingRequests = () => useList('viewing-requests', {}, ALWAYS_FRESH);
export const useRequestsOfListing = (propertyId) => useWholeList('viewing-requests', { propertyId }, ALWAYS_FRESH);
export const useViewingRequest = (id) => useRecord('viewing-requests', id);

/** It holds codes, so it stays off the disk. It is read again while a pull is awaited. */
export const useSharing = () =>
  useRead(
    'sharing',
    {},
    {
      ...ALWAYS_FRESH,
      saved: false,
      ...polling(({ feeds }) => feeds.some(({ waiting }) => waiting) && LOOK_AGAIN_MS),
    },
  );

/** One of its `groupings` or `feeds` as `data`, and all of it as `whole`. */
export function useSharingPart(list, id) {
  const query = useSharing();
  const data = query.data?.[list].find((item) => item.id === id);
  const isGone = !data && !query.error && query.isFetchedAfterMount;
  return { ...query, whole: query.data, data, ...(isGone && { error: new Refusal('not_found') }) };
}
