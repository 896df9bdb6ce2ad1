import { answerMatch } from '@linteau/core/matching.js';
import { useList } from './reads.js';

/** `of` is `{propertyId}` or `{contactId}`. */
export const useMatches = (of) => useList('matches', of);

export const MATCH = { resource: 'matches', labelOf: ({ contact }) => contact.name, check: answerMatch };
