import { z } from 'zod';
import { id } from '../fields.js';

/** How far an enquiry has gone. Reaching a stage counts for all those before it. */
export const STAGES = ['received', 'answered', 'viewed', 'offered', 'signed'];

export const salesAnswer = z.object({
  fees: z.array(z.object({ memberId: id, earned: z.number(), expected: z.number() })),
  /** The period's enquiries, grouped. `stage` is a place in STAGES, and `minutes` the total wait of those `answered`. */
  enquiries: z.array(
    z.object({
      memberId: id.nullable(),
      source: z.string(),
      sourceName: z.string().nullable(),
      stage: z.int(),
      count: z.int(),
      answered: z.int(),
      withinHour: z.int(),
      minutes: z.number(),
    }),
  ),
});
