import { useList } from './reads.js';

/** `of` is `{propertyId}` or `{contactId}`. */
export const useHistory = (of) => useList('events', of);
