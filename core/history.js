import { z } from 'zod';
import { id, instant, listQuery } from './fields.js';

export const historyQuery = listQuery({ propertyId: id, contactId: id }).refine(
  ({ propertyId, contactId }) => propertyId || contactId,
  { path: ['propertyId'], error: 'required' },
);

export const eventAnswer = z.object({
  id: z.int(),
  kind: z.string(),
  subjectId: id.nullable(),
  data: z.looseObject({}),
  at: instant,
  /** Null when Linteau acted by itself. */
  authorName: z.string().nullable(),
  contactName: z.string().nullable(),
  propertyReference: z.string().nullable(),
});
