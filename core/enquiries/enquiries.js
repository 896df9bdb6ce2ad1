import { z } from 'zod';
import { linkedRecords } from '../agenda/links.js';
import { CONSENTS } from '../consent.js';
import { editOf, mergeEdit } from '../edits.js';
import { blanks, email, flag, id, instant, line, listQuery, optional, paragraph, phone } from '../fields.js';
import { invalid } from '../refusal.js';

export const SOURCES_BY_HAND = ['phone', 'walkIn', 'email', 'portal', 'other'];
const SOURCES = [...SOURCES_BY_HAND, 'website'];
export const ENQUIRY_STATES = ['new', 'answered', 'closed'];
export const MAX_ENQUIRY_TEXT = 20_000;
const MAX_FORM_TEXT = 3000;

const personFields = { name: optional(line(200)), email: optional(email), phone: optional(phone) };
const detailFields = {
  ...personFields,
  message: optional(paragraph(MAX_ENQUIRY_TEXT)),
  propertyId: optional(id),
  contactId: optional(id),
  assigneeId: optional(id),
};
const state = z.enum(ENQUIRY_STATES);

export const enquiryInput = z.object({ id, source: z.enum(SOURCES), ...detailFields }).partial();
export const enquiryEdit = editOf({ ...detailFields, source: z.enum(SOURCES), state });
export const enquiryQuery = listQuery({
  state,
  source: z.enum(SOURCES),
  propertyId: id,
  contactId: id,
  assigneeId: id,
  mine: flag,
});

export const enquiryAnswer = z.object({
  id,
  source: z.enum(SOURCES),
  sourceName: z.string().nullable(),
  ...detailFields,
  state,
  createdAt: instant,
  answeredAt: instant.nullable(),
  ...linkedRecords,
});

const ticked = z.union([z.boolean(), flag]).optional();

/** What a visitor sends, from a public page or from the agency's own site. */
export const visitorInput = z
  .object({
    ...personFields,
    name: line(200),
    message: optional(paragraph(MAX_FORM_TEXT)),
    propertyId: optional(id),
    reference: optional(line(60)),
    ...Object.fromEntries(CONSENTS.map((name) => [name, ticked])),
  })
  .refine((visitor) => visitor.email || visitor.phone, { path: ['email'], error: 'email_or_phone' });

export function newEnquiry(input, { now }) {
  if (!input.name && !input.contactId) throw invalid({ name: 'required' });
  return {
    ...blanks({ ...detailFields, sourceName: null, answeredAt: null }),
    source: 'other',
    ...input,
    state: 'new',
    createdAt: now,
  };
}

/** Anyone may take an enquiry up, since the first to answer wins the buyer. */
export function editEnquiry(enquiry, { base: { state: seen, ...base } = {}, ...edit }, { now }) {
  const changes = mergeEdit(enquiry, { ...edit, base });
  return changes.state === 'answered' ? { ...changes, answeredAt: enquiry.answeredAt ?? now } : changes;
}

/** A mail in which nobody could be made out. */
export const needsSorting = ({ name, contactId }) => !name && !contactId;

const roundedTo = (step, value) => Math.round(value / step) * step;

/** The search of someone who liked this property, for the agent to adjust. */
export function searchLike({ type, transaction, price, surfaceM2, rooms, lat, lng, city }) {
  const step = transaction === 'rent' ? 10 : 1000;
  return {
    transaction,
    types: [type],
    minPrice: roundedTo(step, price * 0.8),
    maxPrice: Math.max(price, roundedTo(step, price * 1.1)),
    minSurface: Math.floor(surfaceM2 * 0.85),
    minRooms: rooms,
    ...(lat !== null && { center: { lat, lng }, centerLabel: city, radiusKm: 3 }),
  };
}
