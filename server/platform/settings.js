import { resolve } from 'node:path';
import { z } from 'zod';
import { fieldOf } from './sql.js';

const count = (min, max) => z.coerce.number().int().min(min).max(max);
const commaList = z.string().transform((text) =>
  text
    .split(',')
    .map((item) => item.trim().toLowerCase())
    .filter(Boolean),
);

/** Each setting's schema, and what to say when it does not fit. */
const SETTINGS = {
  DATABASE_URL: [z.string().regex(/^postgres(ql)?:\/\//), 'an address such as postgres://user:password@host/database'],
  DATABASE_CONNECTIONS: [count(3, 200).default(10), 'a number from 3 to 200'],
  SECRET_KEY: [z.string().min(32), 'a random text of 32 characters or more'],
  HOST: [z.string().default('127.0.0.1'), 'an address to listen on'],
  PORT: [count(0, 65535).default(3000), 'a port number'],
  PUBLIC_URL: [
    z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, '')),
    'the server’s public address, such as https://api.example.fr',
  ],
  SMTP_URL: [z.url({ protocol: /^smtps?$/ }), 'an address such as smtps://user:password@host:465'],
  MAIL_FROM: [z.string().regex(/^([^<>\r\n]*<[^@\s]+@[^@\s]+>|[^@\s<>]+@[^@\s<>]+)$/), 'an e-mail address'],
  MAIL_DAILY_QUOTA: [count(1, 10_000_000).default(2000), 'a number of e-mails a day, from 1'],
  MEDIA_DIR: [z.string().transform((path) => resolve(path)), 'a folder for photos and PDFs'],
  ALLOWED_PRIVATE_HOSTS: [commaList.default([]), 'a comma-separated list of hosts'],
  AGENCY_EMAIL_DOMAINS: [
    commaList.pipe(z.array(z.hostname())).default([]),
    'a comma-separated list of domains, such as example.fr',
  ],
  OPENIMMO_SENDER_ID: [
    z
      .string()
      .regex(/^[A-Za-z\d]{1,20}$/)
      .optional(),
    'the id that the OpenImmo association issued',
  ],
  TRUSTED_PROXIES: [
    commaList.pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]))).default(['127.0.0.1', '::1']),
    'a comma-separated list of IP addresses or ranges',
  ],
  LOG_LEVEL: [
    z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
    'debug, info, warn, error or silent',
  ],
};

/** A fault that the operator can mend, told in a line and without a stack. */
export class SetupError extends Error {}

/** The settings under camelCase names, or a SetupError that names each missing or bad one. */
export function readSettings(env) {
  const settings = {};
  const faults = [];
  for (const [name, [schema, expected]] of Object.entries(SETTINGS)) {
    const result = schema.safeParse(env[name] || undefined);
    if (!result.success) faults.push(`${name} is ${env[name] ? 'not valid' : 'missing'}: set it to ${expected}.`);
    settings[fieldOf(name.toLowerCase())] = result.data;
  }
  if (faults.length > 0) throw new SetupError(faults.join('\n'));
  return settings;
}
