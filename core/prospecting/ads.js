import { z } from 'zod';
import { consentProofs } from '../consent.js';
import { contactInput } from '../contacts.js';
import { editOf } from '../edits.js';
import { date, flag, id, instant, line, listQuery, optional, paragraph, phone, webAddress } from '../fields.js';
import { propertyFields } from '../properties/schemas.js';

export const AD_OUTCOMES = ['new', 'contacted', 'callback', 'refused'];
export const AD_STATES = [...AD_OUTCOMES, 'converted'];
export const ATTEMPT_CHANNELS = ['call', 'sms'];
const LOG_EVENTS = ['note', 'outcome', 'assigned', 'priceDrop', 'consent', 'letter', ...ATTEMPT_CHANNELS];

const { type, transaction, price, surfaceM2, rooms, address } = propertyFields;

/** What an ad may say of a home and its seller, besides its title. Null means that it does not say. */
export const adDetails = {
  price: optional(price),
  address: optional(address),
  phone: optional(phone),
  sellerName: optional(line(200)),
  type: optional(type),
  surfaceM2: optional(surfaceM2),
  rooms: optional(rooms),
  description: propertyFields.description,
  url: optional(webAddress),
};

const title = line(200);
const adFields = { title, ...adDetails, assigneeId: optional(id) };
const note = optional(paragraph(2000));

export const leadInput = z.object({ id: id.optional(), ...adFields });
export const adEdit = editOf({ ...adFields, state: z.enum(AD_OUTCOMES), nextFollowUp: optional(date), note });

/** With a `contactId` the seller is that contact, whose details stay as they are. */
export const conversionInput = contactInput
  .pick({ name: true, phone: true, email: true, postalAddress: true, consentEmail: true, consentSource: true })
  .extend({ contactId: optional(id), type, transaction, price, surfaceM2, rooms, address });

export const adQuery = listQuery({
  state: z.enum(AD_STATES),
  assigneeId: id,
  mine: flag,
  type,
  sourceName: line(100),
  externalId: line(200),
  priceDropped: flag,
  hasTwin: flag,
  q: optional(line(200)),
});

const logEntry = z.object({
  at: instant,
  event: z.enum(LOG_EVENTS),
  memberId: id.nullable(),
  authorName: z.string().nullable(),
  note: z.string().nullable(),
  /** The values that the entry gave the ad. */
  changes: z.looseObject({}),
});

const consents = { consentCalls: z.boolean(), consentSms: z.boolean(), consentProofs };

export const adAnswer = z.object({
  id,
  agencyId: id,
  sourceName: z.string(),
  externalId: z.string(),
  ...adFields,
  postedAt: instant,
  /** The price before the drops, for as long as the price is lower. */
  previousPrice: z.int().nullable(),
  noAgencies: z.boolean(),
  hasTwin: z.boolean(),
  /** Which of its details is on the do-not-contact list. */
  objection: z.enum(['phone', 'postalAddress']).nullable(),
  state: z.enum(AD_STATES),
  nextFollowUp: date.nullable(),
  ...consents,
  log: z.array(logEntry),
  /** What the agency's other ads with this number hold, since the law counts by person. */
  sameNumber: z.array(z.object({ phone: z.string(), ...consents, attempts: z.array(instant) })),
  contactId: id.nullable(),
  propertyId: id.nullable(),
  createdAt: instant,
});

export const adInsightAnswer = z.object({
  /** Null when the ad gives no price. */
  buyerCount: z.int().nullable(),
  /** The best twenty of them. */
  buyers: z.array(z.object({ id, name: z.string(), score: z.int() })),
  twins: z.array(adAnswer),
});
