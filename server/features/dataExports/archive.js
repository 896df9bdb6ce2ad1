import { Readable } from 'node:stream';
import { EXPORTED_LISTS } from '@linteau/core/imports.js';
import { download, inChunks } from '../../platform/downloads.js';
import { everyItem } from '../../platform/paging.js';
import { raw, sql } from '../../platform/sql.js';
import { getAgency } from '../accounts/agencies.js';
import { readPhoto } from '../portfolio/photos/service.js';
import { registerCsv } from '../portfolio/register/exports.js';
import { listCsv, photoPathOf } from './lists.js';

/** The agency's own records. No table of credentials, and nothing that a partner shares, is among them. */
const TABLES = [
  ...EXPORTED_LISTS,
  'members',
  'criteria',
  'matches',
  'consent_log',
  'register_lines',
  'events',
  'templates',
  'seller_reports',
  'listing_versions',
];
const WORKING_FIELDS = /^(pageKey|searchText|sortName|polygons|radiusCentres|reach)$|(Fingerprint|Token)$/;

/** Records of one table, a line each. */
function jsonLinesOf(records) {
  const working = Object.keys(records[0]).filter((field) => WORKING_FIELDS.test(field));
  const blanks = Object.fromEntries(working.map((field) => [field, undefined]));
  return records.map((record) => `${JSON.stringify(Object.assign(record, blanks))}\n`).join('');
}

async function* jsonLines(ctx, table) {
  const list = { select: sql`t.*`, from: sql`${raw(table)} t where t.agency_id = ${ctx.agency.id}`, orderBy: ['t.id'] };
  for await (const records of inChunks(everyItem(ctx, list))) yield jsonLinesOf(records);
}

async function* contentOf(read) {
  yield await read();
}

/** The whole agency as a zip that is written as it is read, one member at a time. */
export async function agencyArchive(ctx) {
  const { ZipFile } = await import('yazl');
  const zip = new ZipFile();
  const photos = await ctx.db
    .all(sql`select unnest(photo_keys) as key from properties where agency_id = ${ctx.agency.id}
    union select logo_key from agencies where id = ${ctx.agency.id} and logo_key is not null`);

  // A download that is cut short must fail, and never pass for a whole archive.
  const fail = (error) => zip.outputStream.destroy(error);
  zip.on('error', fail);
  const add = (name, open, options = {}) =>
    zip.addReadStreamLazy(name, options, (give) => give(null, open().on('error', fail)));
  const streamOf = (parts) => Readable.from(parts, { objectMode: false });

  for (const list of EXPORTED_LISTS) add(`${list}.csv`, () => listCsv(ctx, list));
  add('register.csv', () => registerCsv(ctx).body);
  add('records/agency.json', () => streamOf(contentOf(async () => jsonLinesOf([await getAgency(ctx)]))));
  for (const table of TABLES) add(`records/${table}.jsonl`, () => streamOf(jsonLines(ctx, table)));
  for (const { key } of photos)
    add(photoPathOf(key), () => streamOf(contentOf(() => readPhoto(ctx, key, 'full'))), { compress: false });
  zip.end();
  return download(`linteau-${ctx.today}.zip`, 'application/zip', zip.outputStream);
}
