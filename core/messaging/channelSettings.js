import { z } from 'zod';
import { email, line, optional, phone, wholeNumber } from '../fields.js';

export const SMTP_SECURITIES = ['starttls', 'tls', 'none'];
export const REQUEST_STYLES = ['query', 'form', 'json'];
export const AUTHENTICATIONS = ['fields', 'basic', 'bearer', 'header'];
export const FAX_NUMBER_STYLES = ['national', 'zeros', 'digits', 'plus'];

export const hostName = line(253).pipe(
  z
    .string()
    .toLowerCase()
    .regex(/^(localhost|[a-z\d-]+(\.[a-z\d-]+)+)$/, 'not_a_host'),
);
const password = optional(z.string().max(500));

// Credentials in the address would be stored and shown in clear.
const PLAIN_ADDRESS = /^https?:\/\/[^\s@?#]+$/i;
const gatewayUrl = line(500).refine(
  (value) => PLAIN_ADDRESS.test(value) && z.url().safeParse(value).success,
  'not_a_gateway_address',
);

const fieldName = line(60).pipe(z.string().regex(/^[\w.-]+$/, 'not_a_field_name'));
const phrase = optional(line(300));

/** How a gateway is spoken to, and how it answers. */
const dialectFields = {
  requestStyle: z.enum(REQUEST_STYLES),
  authentication: z.enum(AUTHENTICATIONS),
  loginField: fieldName,
  passwordField: fieldName,
  toField: fieldName,
  textField: fieldName,
  senderField: fieldName,
  receiptField: optional(fieldName),
  extraFields: phrase,
  unicodeFields: phrase,
  successText: phrase,
  receiptFields: phrase,
  statusField: fieldName,
  deliveredValues: phrase,
  failedValues: phrase,
  replyFromField: fieldName,
  replyTextField: fieldName,
};

/** Kannel's sendsms interface. Mask 19 asks for the receipts "delivered" (1), "failed" (2) and "rejected" (16). */
export const KANNEL = {
  requestStyle: 'query',
  authentication: 'fields',
  loginField: 'username',
  passwordField: 'password',
  toField: 'to',
  textField: 'text',
  senderField: 'from',
  receiptField: 'dlr-url',
  extraFields: 'charset=UTF-8&dlr-mask=19',
  unicodeFields: 'coding=2',
  successText: null,
  receiptFields: 'status=%d',
  statusField: 'status',
  deliveredValues: '1',
  failedValues: '2, 16',
  replyFromField: 'from',
  replyTextField: 'text',
};

const login = optional(line(254));

/** For each channel, its settings, and the ones that say where the password goes. */
export const CHANNEL_SETTINGS = {
  email: {
    destination: ['smtpHost', 'smtpPort', 'smtpSecurity'],
    input: z.object({
      smtpHost: hostName,
      smtpPort: wholeNumber(1, 65535).default(587),
      smtpSecurity: z.enum(SMTP_SECURITIES).default('starttls'),
      fromAddress: email,
      login,
      password,
    }),
  },
  sms: {
    destination: ['gatewayUrl', 'authentication', 'passwordField'],
    input: z.object({
      gatewayUrl,
      login,
      password,
      sender: optional(line(16)),
      stopMention: optional(line(60)),
      ...Object.fromEntries(
        Object.entries(dialectFields).map(([name, schema]) => [name, schema.default(KANNEL[name])]),
      ),
    }),
  },
  fax: {
    destination: ['faxDomain'],
    input: z.object({
      faxDomain: hostName,
      faxNumberStyle: z.enum(FAX_NUMBER_STYLES).default('national'),
      subject: phrase,
      password,
    }),
  },
};

const shown = (channel, more) =>
  CHANNEL_SETTINGS[channel].input
    .omit({ password: true })
    .extend({ hasPassword: z.boolean(), ...more })
    .nullable();

export const channelsAnswer = z.object({
  email: shown('email'),
  sms: shown('sms', { inboundUrl: z.string() }),
  fax: shown('fax'),
  quota: z.object({ approved: z.boolean(), limit: z.int(), used: z.int() }),
});

export const smsTestInput = z.object({ phone });

/** A fax number as the provider wants it before the @. */
export function faxNumber(e164, style) {
  const digits = e164.slice(1);
  const national = digits.startsWith('33') ? `0${digits.slice(2)}` : `00${digits}`;
  return { national, zeros: `00${digits}`, digits, plus: e164 }[style];
}
