import { z } from 'zod';
import { CONSENTS } from './consent.js';
import { CONTACT_KINDS } from './contacts.js';
import { id, instant, listOf, listQuery, optional, wholeNumber } from './fields.js';
import { detailFields } from './properties/schemas.js';

export const IMPORT_KINDS = ['contacts', 'properties'];
export const IMPORT_LIMITS = { megabytes: 50, unpackedMegabytes: 100, rows: 200_000, columns: 400, keptDays: 14 };
export const ROW_OUTCOMES = ['imported', 'merged', 'rejected'];
export const EXPORTED_LISTS = [
  'contacts',
  'properties',
  'mandates',
  'tasks',
  'appointments',
  'enquiries',
  'offers',
  'deals',
  'ads',
  'messages',
];

/** What a column can hold, by kind of import. */
export const IMPORT_FIELDS = {
  contacts: [
    'name',
    'firstName',
    'kind',
    'email',
    'phone',
    'otherPhone',
    'fax',
    'postalAddress',
    'postcode',
    'city',
    'notes',
    ...CONSENTS,
    'consentCallsAt',
    'doNotContact',
    'prefersFax',
    'lastActivityAt',
    'ownerMemberId',
    'transaction',
    'types',
    'minPrice',
    'maxPrice',
    'minSurface',
    'minRooms',
    'searchTown',
    'radiusKm',
    'onlyInAreas',
    'onlyWithinBudget',
    'searchCenter',
    'drawnAreas',
    'otherSearches',
  ],
  properties: [
    'reference',
    'type',
    'transaction',
    'status',
    'price',
    'surfaceM2',
    'rooms',
    'address',
    'postcode',
    'city',
    'sellerName',
    'sellerFirstName',
    'sellerEmail',
    'sellerPhone',
    'sellerAddress',
    'sellerNotes',
    'mandateNumber',
    'mandateKind',
    'startDate',
    'endDate',
    'feePct',
    'feePayer',
    'ownerMemberId',
    'photoUrls',
    ...Object.keys(detailFields),
    'features',
    'energyCostYears',
    'showExactAddress',
    'soldAt',
  ],
};

/** Several columns may hold these, and are then joined. */
export const JOINED_FIELDS = ['notes', 'postalAddress', 'address', 'photoUrls'];

const REQUIRED_FIELDS = { contacts: ['name'], properties: ['type', 'price', 'surfaceM2', 'address'] };

/** The fields without which no row can be imported, and that no column holds. A town will do for an address. */
export function missingFields({ kind, columns }) {
  const fields = columns.map(({ field }) => (['postcode', 'city'].includes(field) ? 'address' : field));
  return REQUIRED_FIELDS[kind].filter((field) => !fields.includes(field));
}

export const isCommitted = ({ state }) => !['checking', 'ready'].includes(state);
export const rowsSeen = ({ imported, merged, rejected }) => imported + merged + rejected;
export const awaitsRelease = ({ state, releasedAt, imported, merged }) =>
  ['done', 'failed'].includes(state) && !releasedAt && imported + merged > 0;

const kind = z.enum(IMPORT_KINDS);
const field = z.enum([...new Set(Object.values(IMPORT_FIELDS).flat())]).nullable();
const settings = { contactKind: z.enum(CONTACT_KINDS), mandateMonths: optional(wholeNumber(1, 36)) };

export const importUpload = z.object({ kind });
export const importEdit = z.object({ columns: listOf(field, IMPORT_LIMITS.columns), ...settings }).partial();
export const importRowQuery = listQuery({ outcome: z.enum(ROW_OUTCOMES) });

export const importSummary = z.object({
  id,
  kind,
  fileName: z.string(),
  state: z.enum(['checking', 'ready', 'importing', 'done', 'failed']),
  rowCount: z.int(),
  /** Until the commit, these three are what it would do. */
  imported: z.int(),
  merged: z.int(),
  rejected: z.int(),
  releasedAt: instant.nullable(),
  createdAt: instant,
});

export const importAnswer = importSummary.extend({
  ...settings,
  columns: z.array(z.object({ heading: z.string(), field, example: z.string().nullable() })),
  photos: z.object({ waiting: z.int(), fetched: z.int(), failed: z.int() }),
  error: z.string().nullable(),
});

export const importRowAnswer = z.object({
  id: z.int(),
  line: z.int(),
  outcome: z.enum(ROW_OUTCOMES),
  summary: z.string(),
  reason: z.string().nullable(),
});

export const listExportQuery = z.object({ list: z.enum(EXPORTED_LISTS) });
