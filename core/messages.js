import { z } from 'zod';
import { id, instant, line, listOf, listQuery, optional, PAGE_SIZE, paragraph } from './fields.js';

/** For each channel, the contact's field that holds the address, and the one that holds consent. */
const CHANNEL_NEEDS = {
  email: { address: 'email', consent: 'consentEmail' },
  sms: { address: 'phone', consent: 'consentSms' },
  letter: { address: 'postalAddress' },
  fax: { address: 'fax' },
};

export const CHANNELS = Object.keys(CHANNEL_NEEDS);
const MESSAGE_STATUSES = ['queued', 'sent', 'delivered', 'failed'];
const MESSAGE_PURPOSES = ['manual', 'alert', 'followUp', 'sellerReport'];
export const MESSAGE_LIMITS = { recipients: 500, text: 10_000, filledText: 20_000 };

/** One try, then a retry after each of these waits. */
const RETRY_SECONDS = [10, 60, 600];
export const MAX_ATTEMPTS = 1 + RETRY_SECONDS.length;

/** Seconds to wait after a failed attempt, or null when there is to be no other. */
export const retryDelay = (attempts, { permanent }) => (permanent ? null : (RETRY_SECONDS[attempts - 1] ?? null));

export const addressOf = (contact, channel) => contact[CHANNEL_NEEDS[channel].address] ?? null;

/** Why a contact cannot be written to on a channel: `noAddress`, `noConsent`, or null when they can. */
export function blockOf(contact, channel) {
  const { consent } = CHANNEL_NEEDS[channel];
  if (!addressOf(contact, channel)) return 'noAddress';
  return consent && !contact[consent] ? 'noConsent' : null;
}

export const isOnPaper = ({ channel }) => channel === 'letter' || channel === 'fax';
/** An alert is written as it leaves. Any other message that could not be written has nothing to send. */
export const canRetry = ({ status, purpose, body }) => status === 'failed' && (purpose === 'alert' || body !== null);
export const canCancel = ({ status, holdReason }) => status === 'queued' && holdReason !== null;

export const textFields = { subject: optional(line(200)), body: paragraph(MESSAGE_LIMITS.text) };
const kindFields = { channel: z.enum(CHANNELS), purpose: z.enum(MESSAGE_PURPOSES), status: z.enum(MESSAGE_STATUSES) };

/** Someone who is no contact, and so can only get a letter. */
const addressee = z.object({ name: line(200), postalAddress: paragraph(300) });

export const sendInput = z
  .object({
    templateId: optional(id),
    contactIds: listOf(id, MESSAGE_LIMITS.recipients).default([]),
    addressees: listOf(addressee, MESSAGE_LIMITS.recipients).default([]),
    propertyId: optional(id),
    channel: kindFields.channel,
    subject: textFields.subject,
    body: optional(textFields.body),
  })
  .refine(({ contactIds, addressees }) => contactIds.length + addressees.length > 0, {
    path: ['contactIds'],
    message: 'required',
  });

export const lettersInput = z.object({ messageIds: listOf(id, PAGE_SIZE.max) });

/** `at` is when the reply came, for one that is logged with no signal. */
export const replyInput = z.object({
  channel: kindFields.channel.default('email'),
  text: optional(paragraph(5000)),
  at: instant.optional(),
});

export const messageQuery = listQuery({ contactId: id, propertyId: id, holdReason: line(40), ...kindFields });

const words = z.string().nullable();
const textAnswer = { address: words, subject: words, body: words, parts: z.int().nullable(), holdText: words };
const recipient = { contactId: id.nullable(), name: z.string() };

/** `error`, `holdText` and a blocked recipient's `message` are in the language asked for. */
export const messageAnswer = z.object({
  id,
  ...recipient,
  propertyId: id.nullable(),
  templateId: id.nullable(),
  memberId: id.nullable(),
  ...kindFields,
  ...textAnswer,
  holdReason: words,
  attempts: z.int(),
  providerId: words,
  error: words,
  errorCode: words,
  dueAt: instant.nullable(),
  sentAt: instant.nullable(),
  createdAt: instant,
});

const blocked = z.array(z.object({ ...recipient, reason: z.string(), message: z.string() }));
export const sendAnswer = z.object({ queued: z.array(messageAnswer), blocked });
export const previewAnswer = z.object({
  ready: z.array(z.object({ ...recipient, ...textAnswer })),
  blocked,
  warning: z.enum(['smsUnavailable', 'faxUnavailable', 'quietHours', 'quota']).nullable(),
});
