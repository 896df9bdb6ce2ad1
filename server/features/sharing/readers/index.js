import { setImmediate as nextTurn } from 'node:timers/promises';
import { z } from 'zod';
import { date, decimal, line, listOf, optional, paragraph, phone } from '@linteau/core/fields.js';
import { PHOTO_LIMITS } from '@linteau/core/photos.js';
import { propertyInput } from '@linteau/core/properties/schemas.js';
import { Refusal } from '@linteau/core/refusal.js';
import { validate } from '@linteau/core/validate.js';
import { MEGABYTE } from '../../../platform/http/input.js';
import { textOf } from '../../../platform/spreadsheets.js';
import { unpack } from './archive.js';
import { kyeroEntries } from './kyero.js';
import { STOCK_FILE_LIMITS } from './limits.js';
import { polirisEntries } from './poliris.js';

const extras = {
  key: line(100),
  reference: optional(line(100)),
  postcode: optional(line(12)),
  city: optional(line(100)),
  photoUrls: listOf(z.string().max(1000), PHOTO_LIMITS.perProperty).default([]),
  photoFiles: z.array(z.string()).default([]),
  exclusive: z.boolean().optional(),
  feePayer: z.string().optional(),
  feePct: optional(decimal(0, 100)),
  mandateNumber: optional(line(40)),
  mandateDate: optional(date),
  agentName: optional(line(200)),
  agentPhone: optional(phone),
  sellerName: optional(line(200)),
  sellerAddress: optional(paragraph(500)),
  sellerPhone: optional(phone),
  privateNotes: optional(paragraph(10_000)),
};
// Other work passes between turns, so that a large file stalls nothing.
const LISTINGS_PER_TURN = 50;
const ENTRY = propertyInput.extend(extras);
const ESSENTIAL = ['key', 'type', 'transaction', 'price', 'surfaceM2', 'rooms', 'address'];

/** `{values, fields}`. A faulty detail is left out, and a faulty essential leaves no values. */
function checked(entry) {
  try {
    return { values: validate(ENTRY, entry) };
  } catch (error) {
    const fields = error.problems;
    if (!fields) throw error;
    if (ESSENTIAL.some((name) => name in fields)) return { fields };
    const sound = Object.entries(entry).filter(([name]) => !(name in fields));
    return { ...checked(Object.fromEntries(sound)), fields };
  }
}

function listingOf(values, lineNumber) {
  const listing = { line: lineNumber, facts: {} };
  const isPlaced = typeof values.lat === 'number' && typeof values.lng === 'number' && values.lat !== 0;
  for (const [name, value] of Object.entries(isPlaced ? values : { ...values, lat: null, lng: null })) {
    if (value !== null && value !== undefined) (name in extras ? listing : listing.facts)[name] = value;
  }
  return listing;
}

function entriesOf(bytes) {
  const packed = unpack(bytes);
  if (packed?.length === 0) return [];
  const text = textOf(packed ?? bytes);
  if (/^\s*</.test(text)) return kyeroEntries(text);
  if (text.includes('"!#"')) return polirisEntries(text);
  throw new Refusal('not_a_stock_file');
}

/**
 * Reads a Poliris or a Kyero file, zipped or not. One that is broken as a whole throws a Refusal.
 * - `listings`: `{line, facts}` and the `extras` above that the file gives. `facts` is a valid `propertyInput`.
 * - `problems`: `{line, reference, skipped, fields}`, which `invalid(fields)` puts into words.
 */
export async function readStock(bytes) {
  if (bytes.length > STOCK_FILE_LIMITS.megabytes * MEGABYTE)
    throw new Refusal('too_large', { params: STOCK_FILE_LIMITS });
  const [listings, problems] = [new Map(), []];
  let count = 0;
  for (const { line: lineNumber, faults, entry } of entriesOf(bytes)) {
    count += 1;
    if (count % LISTINGS_PER_TURN === 0) await nextTurn();
    if (count > STOCK_FILE_LIMITS.listings) throw new Refusal('too_many_listings', { params: STOCK_FILE_LIMITS });
    const known = faults ?? (listings.has(entry.key) ? { listingKey: 'listed_twice' } : null);
    const { values, fields } = known ? { fields: known } : checked(entry);
    if (values) listings.set(values.key, listingOf(values, lineNumber));
    if (!fields) continue;
    const { key: listingKey, ...others } = fields;
    problems.push({
      line: lineNumber,
      reference: extras.reference.safeParse(entry.reference).data ?? null,
      skipped: !values,
      fields: listingKey ? { listingKey, ...others } : others,
    });
  }
  return { listings: [...listings.values()], problems };
}
