import { isDeepStrictEqual } from 'node:util';
import { criteriaInput, SEARCH_LIMITS } from '@linteau/core/criteria.js';
import { insertAll } from '../../platform/bulk.js';
import { columnsOf, sql } from '../../platform/sql.js';
import { placeColumns } from '../contacts/criteria.js';
import { recomputeSharedMatches } from '../matching/sharedStock.js';
import { matchQuietly } from './quietMatches.js';

const SEARCH = criteriaInput.omit({ id: true });

const isSameSearch = (left, right) =>
  Object.keys(SEARCH.shape).every((field) => isDeepStrictEqual(left[field], right[field]));

export async function writeSearches(ctx, rows) {
  const held = new Map(rows.map(({ person }) => [person.id, []]));
  const storedIds = rows.filter(({ person }) => person.stored).map(({ person }) => person.id);
  for (const search of await ctx.db.all(
    sql`select contact_id, ${columnsOf(SEARCH, 's')} from criteria s where contact_id = any (${storedIds})`,
    { replan: true },
  ))
    held.get(search.contactId).push(search);

  const added = [];
  for (const row of rows) {
    const own = held.get(row.person.id);
    for (const search of row.searches) {
      if (own.some((other) => isSameSearch(search, other))) continue;
      if (own.length >= SEARCH_LIMITS.perContact) {
        row.remarks = { ...row.remarks, otherSearches: ['too_many', { max: SEARCH_LIMITS.perContact }] };
        continue;
      }
      own.push(search);
      added.push({ agencyId: ctx.agency.id, ...placeColumns(search), ...search, contactId: row.person.id });
    }
  }
  if (added.length === 0) return;
  await insertAll(ctx, 'criteria', added);
  const contactIds = added.map(({ contactId }) => contactId);
  await matchQuietly(ctx, 'contact', contactIds);
  await recomputeSharedMatches(ctx, { contactIds });
}
