import { z } from 'zod';
import { email, id, instant, line, listQuery, optional, paragraph, phone } from '../fields.js';

const details = { phone: optional(phone), email: optional(email), postalAddress: optional(paragraph(300)) };

export const objectionInput = z
  .object(details)
  .refine((values) => Object.values(values).some(Boolean), { path: ['phone'], error: 'one_detail_needed' });

/** `q` is a whole number, e-mail or address: the list holds nothing that a part could be looked for in. */
export const objectionQuery = listQuery({ q: optional(line(300)), contactId: id });

export const objectionAnswer = z.object({
  id,
  kind: z.enum(Object.keys(details)),
  hint: z.string().nullable(),
  authorName: z.string().nullable(),
  createdAt: instant,
});
