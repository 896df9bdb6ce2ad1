import { z } from 'zod';
import { id, optional } from '../fields.js';
import { propertySummary } from '../properties/schemas.js';

/** The contact and the property that a task or an appointment may be about. */
export const linkFields = { contactId: optional(id), propertyId: optional(id) };

export const linkedContact = z.object({
  id,
  name: z.string(),
  phone: z.string().nullable(),
  doNotContact: z.boolean(),
});
export const linkedProperty = propertySummary
  .pick({
    id: true,
    reference: true,
    title: true,
    type: true,
    transaction: true,
    ownerMemberId: true,
    rooms: true,
    surfaceM2: true,
  })
  .extend({ address: z.string() });

/** What an answer carries of them, so that a row needs no request of its own. */
export const linkedRecords = { contact: linkedContact.nullable(), property: linkedProperty.nullable() };
