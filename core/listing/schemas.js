import { z } from 'zod';
import { id, instant, line, listOf, listQuery, optional, webAddress } from '../fields.js';
import { propertySummary, TRANSACTIONS } from '../properties/schemas.js';

export const WEBSITE = 'website';
export const PRINT = 'print';
const PUBLICATION_STATES = ['pending', 'live', 'error', 'removed'];
export const PUBLISHING_LIMITS = { accounts: 200, sites: 300, printBatch: 100 };
export const VIEW_DAYS = 30;

const text = z.string().nullable();
const state = z.enum(PUBLICATION_STATES);
const fieldNames = z.array(z.string());

export const publicationQuery = listQuery({ propertyId: id, portalAccountId: id, target: line(60), state });

export const publicationAnswer = z.object({
  id,
  propertyId: id,
  target: z.string(),
  portalAccountId: id.nullable(),
  name: z.string(),
  enabled: z.boolean(),
  state,
  error: text,
  missing: fieldNames,
  removing: z.boolean(),
  lastPushAt: instant.nullable(),
  receipt: z.enum(['sent', 'confirmed', 'served', 'collected', 'printed']).nullable(),
  receiptAt: instant.nullable(),
  nextDeliveryAt: instant.nullable(),
  awaitsVerdict: z.boolean(),
  sites: z.array(z.object({ name: z.string(), state, detail: text.optional(), url: text.optional() })),
});

/** With no `portalAccountId`, the target is the website. */
export const targetSwitch = z.object({ portalAccountId: id.nullish(), enabled: z.boolean() });
export const banOverrideInput = z.object({ overrideReason: line(500) });

export const listingAnswer = z.object({
  pageUrl: text,
  views: z.int().nullable(),
  waivedClass: text,
  /** The property came in an import that no manager has released yet. */
  unreleased: z.boolean().optional(),
  publications: z.array(publicationAnswer),
  accounts: z.array(z.object({ id, name: z.string(), paused: z.boolean(), confirmed: z.boolean() })),
});

export const versionQuery = listQuery().extend({ propertyId: id });
export const versionAnswer = z.object({
  id: z.int(),
  mandateNumber: z.int().or(z.string()),
  transaction: z.enum(TRANSACTIONS),
  price: z.int(),
  title: z.string(),
  description: text,
  mentions: z.array(z.string()),
  publishedAt: instant,
  endedAt: instant.nullable(),
});

export const blockedAdAnswer = propertySummary.extend({ missing: fieldNames });

const FILE_SERVER = /^(s?ftp|ftps):\/\/([^/?#\s]*@)?([a-z\d._-]+|\[[a-f\d:.]+\])(:\d{1,5})?(\/[^?#@]*)?$/i;

export const API_ADDRESS = /^https?:\/\/([a-z\d._-]+|\[[a-f\d:.]+\])(:\d{1,5})?(\/[^?#@\s]*)?$/i;

const isApiAddress = (value) => API_ADDRESS.test(value) && webAddress.safeParse(value).success;
const sites = z.array(z.object({ code: z.string(), name: z.string() }));

const accountFields = {
  name: line(80),
  accountId: optional(line(60)),
  url: optional(line(500).refine((value) => FILE_SERVER.test(value) || isApiAddress(value), 'not_a_file_server')),
  signInUrl: optional(line(500).refine(isApiAddress, 'not_an_api_address')),
  sites: z.array(z.object({ code: line(60), name: line(120) })).max(PUBLISHING_LIMITS.sites),
  username: optional(line(200)),
  password: optional(
    z
      .string()
      .max(200)
      .regex(/^[^\p{Cc}\p{Cs}]*$/u),
  ),
  fileName: optional(line(100).refine((value) => /^\w[\w.-]*$/.test(value), 'not_a_file_name')),
  options: z.record(z.string().max(40), line(60)),
  paused: z.boolean(),
};

/**
 * The first upload waits until a manager has seen what it holds, unless `confirmed` is true.
 * An account `forGrouping` gets only the properties that are shared with groupings.
 */
export const portalAccountInput = z
  .object({
    id,
    portal: line(60),
    format: line(40),
    ...accountFields,
    confirmed: z.boolean(),
    forGrouping: z.boolean(),
  })
  .partial()
  .refine(({ portal, name }) => portal ?? name, { path: ['name'], error: 'required' })
  .refine(({ portal, format }) => portal ?? format, { path: ['format'], error: 'required' });

/** `hostKey: null` forgets the SFTP server's key, so that the next connection accepts its new one. */
export const portalAccountEdit = z
  .object({ ...accountFields, confirmed: z.literal(true), hostKey: z.null() })
  .partial();

export const portalAccountAnswer = z.object({
  id,
  portal: text,
  name: z.string(),
  format: z.string(),
  options: z.record(z.string(), z.string()),
  accountId: text,
  url: text,
  username: text,
  hasPassword: z.boolean(),
  fileName: text,
  hostKey: text,
  realTime: z.boolean(),
  signInUrl: text,
  sites,
  feedUrl: text,
  forGrouping: z.boolean(),
  paused: z.boolean(),
  confirmed: z.boolean(),
  error: text,
  errorCode: text,
  deliveredAt: instant.nullable(),
  nextDeliveryAt: instant.nullable(),
  createdAt: instant,
});

/** `held` counts the ads that its file holds, `shown` those that the portal has, and `leftOut` those that lack something. */
export const portalAccountDetail = portalAccountAnswer.extend({
  formatName: z.string(),
  file: text,
  uploadsPerDay: z.int().nullable(),
  held: z.int(),
  shown: z.int(),
  leftOut: z.int(),
});

export const catalogueAnswer = z.object({
  items: z.array(
    z.object({
      code: z.string(),
      name: z.string(),
      country: z.string(),
      format: z.string(),
      also: text,
      via: text,
      note: text,
      listsAbroad: z.boolean(),
      source: z.string(),
      evidence: z.enum(['A', 'B', 'C']),
      year: z.int().nullable(),
      uploadsPerDay: z.int().nullable(),
      ignoresEmptyFile: z.boolean(),
      options: z.record(z.string(), z.string()),
    }),
  ),
  nextCursor: z.null(),
  formats: z.array(
    z.object({
      code: z.string(),
      name: z.string(),
      asks: z.string(),
      api: z.object({ url: z.string(), signInUrl: z.string() }).nullable(),
      secondHand: z.boolean(),
      usuallyPushed: z.boolean(),
      choices: z.record(z.string(), z.array(z.string())),
    }),
  ),
});

export const siteListAnswer = z.object({ items: sites });

export const connectionTestAnswer = z.object({ ok: z.boolean(), error: text, errorCode: text });

export const websiteEdit = z.object({ webhookUrl: optional(webAddress) });
export const websiteAnswer = z.object({
  pageUrl: z.string(),
  jsonFeedUrl: z.string(),
  kyeroFeedUrl: z.string(),
  webhookUrl: text,
  webhookSecret: text,
  webhookError: text,
  webhookDeliveredAt: instant.nullable(),
});

export const printBatchInput = z.object({ propertyIds: listOf(id, PUBLISHING_LIMITS.printBatch) });
export const printBatchAnswer = z.object({
  ads: z.array(z.looseObject({ id, url: z.string() })),
  blocked: z.array(z.object({ id, title: z.string(), reason: z.string() })),
});
