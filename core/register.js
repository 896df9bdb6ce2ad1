import { z } from 'zod';
import { id, instant, listQuery, wholeNumber } from './fields.js';
import { mandateAnswer } from './mandates.js';

/** What a line of the register records of a mandate: all of it, as it stood after that line. */
export const registeredTerms = mandateAnswer.omit({
  agencyId: true,
  formerNumber: true,
  status: true,
  ownerMemberId: true,
});

/** A bound on a typing mistake, since a lost number stays in the register for good. */
export const MAX_LOST_NUMBERS = 500;

export const lastNumberInput = z.object({ lastNumber: wholeNumber(0, 200_000_000) });
export const registerAnswer = z.object({ held: z.boolean(), lastNumber: z.int(), lostNumbers: z.array(z.int()) });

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
