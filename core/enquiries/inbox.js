import { z } from 'zod';
import { instant, line, optional, wholeNumber } from '../fields.js';
import { hostName, SMTP_SECURITIES } from '../messaging/channelSettings.js';

export const INBOX_DEFAULTS = { imapPort: 993, imapSecurity: 'tls', folder: 'INBOX' };
export const INBOX_EVERY_SECONDS = 60;

const settings = z.object({
  imapHost: hostName,
  imapPort: wholeNumber(1, 65_535).default(INBOX_DEFAULTS.imapPort),
  imapSecurity: z.enum(SMTP_SECURITIES).default(INBOX_DEFAULTS.imapSecurity),
  login: line(254),
  folder: line(200).default(INBOX_DEFAULTS.folder),
});

export const inboxInput = settings.extend({ password: optional(z.string().max(500)) });
export const inboxAnswer = z.object({
  settings: settings.nullable(),
  readAt: instant.nullable(),
  problem: z.string().nullable(),
  siteUrl: z.string(),
});
