import { useRead } from './reads.js';

/** Only a property's estimate is kept for when there is no signal. */
export const useEstimate = (query) => useRead('estimate', query, { saved: Boolean(query.propertyId) });
