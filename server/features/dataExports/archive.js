import { EXPORTED_LISTS } from '@linteau/core/imports.js';
import { download, inChunks } from '../../platform/downloads.js';
import { everyItem } from '../../platform/paging.js';
import { raw, sql } from '../../platform/sql.js';
import { zipOf } from '../../platform/zip.js';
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

export async function agencyArchive(ctx) {
  const photos = await ctx.db
    .all(sql`select unnest(photo_keys) as key from properties where agency_id = ${ctx.agency.id}
    union select logo_key from agencies where id = ${ctx.agency.id} and logo_key is not null`);
  const zip = zipOf([
    ...EXPORTED_LISTS.map((list) => ({ name: `${list}.csv`, open: () => listCsv(ctx, list) })),
    { name: 'register.csv', open: () => registerCsv(ctx).body },
    { name: 'records/agency.json', open: () => contentOf(async () => jsonLinesOf([await getAgency(ctx)])) },
    ...TABLES.map((table) => ({ name: `records/${table}.jsonl`, open: () => jsonLines(ctx, table) })),
    ...photos.map(({ key }) => ({
      name: photoPathOf(key),
      open: () => contentOf(() => readPhoto(ctx, key, 'full')),
      compress: false,
    })),
  ]);
  return download(`linteau-${ctx.today}.zip`, 'application/zip', zip);
}
