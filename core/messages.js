import { z } from 'zod';
import { id, instant, listQuery } from './fields.js';

/** For each channel, the contact's field that holds the address, and the one that holds consent. */
const CHANNEL_NEEDS = {
  email: { address: 'email', consent: 'consentEmail' },
  sms: { address: 'phone', consent: 'consentSms' },
  letter: { address: 'postalAddress' },
  fax: { address: 'fax' },
};

export const CHANNELS = Object.keys(CHANNEL_NEEDS);
export const MESSAGE_STATUSES = ['queued', 'sent', 'delivered', 'failed'];
export const MESSAGE_PURPOSES = ['alert'];

/** One try, then a retry after each of these waits. */
const RETRY_SECONDS = [10, 60, 600];

/** Seconds to wait after a failed attempt, or null when there is to be no other. */
export const retryDelay = (attempts, { permanent }) => (permanent ? null : (RETRY_SECONDS[attempts - 1] ?? null));

export const addressOf = (contact, channel) => contact[CHANNEL_NEEDS[channel].address];

/** Why a contact cannot be written to on a channel: `noAddress`, `noConsent`, or null when they can. */
export function blockOf(contact, channel) {
  const { consent } = CHANNEL_NEEDS[channel];
  if (!addressOf(contact, channel)) return 'noAddress';
  return consent && !contact[consent] ? 'noConsent' : null;
}

const kindFields = { channel: z.enum(CHANNELS), purpose: z.enum(MESSAGE_PURPOSES), status: z.enum(MESSAGE_STATUSES) };

export const messageQuery = listQuery({ contactId: id, propertyId: id, ...kindFields });

export const messageAnswer = z.object({
  id,
  contactId: id,
  propertyId: id.nullable(),
  ...kindFields,
  holdReason: z.enum(['draft']).nullable(),
  address: z.string().nullable(),
  subject: z.string().nullable(),
  body: z.string().nullable(),
  attempts: z.int(),
  providerId: z.string().nullable(),
  error: z.string().nullable(),
  sentAt: instant.nullable(),
  createdAt: instant,
});
