import { z } from 'zod';
import { id, instant, listQuery } from './fields.js';
import { mandateAnswer } from './mandates.js';

/** What a line of the register records of a mandate: all of it, as it stood after that line. */
export const registeredTerms = mandateAnswer.omit({ agencyId: true, status: true, ownerMemberId: true });

export const registerLineQuery = listQuery({ mandateId: id });

export const registerLineAnswer = z.object({
  id: z.int(),
  number: z.int(),
  act: z.enum(['entry', 'amendment', 'renewal', 'cancellation', 'lost']),
  terms: registeredTerms.nullable(),
  note: z.string().nullable(),
  authorName: z.string(),
  at: instant,
  hash: z.string(),
});
