import { PAGE_SIZE } from '@linteau/core/fields.js';
import { itemsOf } from '../offline/cache.js';
import { polling } from './polling.js';
import { useList, useRead } from './reads.js';

const WHOLE = { limit: PAGE_SIZE.max };
const LOOK_AGAIN_MS = 2000;
const SOON_MS = 60_000;

const isDueSoon = ({ nextDeliveryAt }) => nextDeliveryAt && Date.parse(nextDeliveryAt) < Date.now() + SOON_MS;

/** Reads again and again while an upload is about to change what is shown. */
const followingUploads = (recordsOf) => ({
  staleTime: 0,
  ...polling((data) => recordsOf(data).some(isDueSoon) && LOOK_AGAIN_MS),
});

/** A property that only this phone holds has no reference yet, and nothing to read. */
export const useListingState = ({ id, reference }) =>
  useRead(
    `properties/${id}/listing`,
    {},
    { enabled: Boolean(reference), ...followingUploads(({ publications }) => publications) },
  );

export const useAdVersions = (propertyId) => useList('listing-versions', { propertyId });
export const useBlockedAds = (portalAccountId) => useList('blocked-listings', { portalAccountId });
export const useCatalogue = () => useRead('portals');
export const usePortalAccounts = () =>
  useList('portal-accounts', WHOLE, { saved: false, ...followingUploads(itemsOf) });

export const usePortalAccount = (id) =>
  useRead(
    `portal-accounts/${id}`,
    {},
    { enabled: Boolean(id), saved: false, ...followingUploads((account) => [account]) },
  );

export const usePortalSites = (id) => useRead(`portal-accounts/${id}/sites`, {}, { saved: false });

export const useWebsite = () => useRead('website', {}, { saved: false });
