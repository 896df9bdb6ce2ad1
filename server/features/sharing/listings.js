import { found } from '@linteau/core/refusal.js';
import { sharedListingSummary } from '@linteau/core/sharing/listings.js';
import { placeConditions, readClusters } from '../../platform/clusters.js';
import { agencyContext } from '../../platform/context.js';
import { answerPage } from '../../platform/paging.js';
import { answerColumnsOf, containsWords, filtersOf, sql, when } from '../../platform/sql.js';
import { readListings } from '../portfolio/listings.js';
import { holderNameOf, isSharedWith, isShown, listAllies, sourcesOf, termsOf } from './sources.js';

const L = sql`l`;
const FACTS = answerColumnsOf(sharedListingSummary, 'l', { except: ['holderName', 'feeSharePct'] });
const ORDERS = {
  newest: { orderBy: ['l.shared_at', 'l.id'], descending: true },
  cheapest: { orderBy: ['l.price', 'l.id'] },
  dearest: { orderBy: ['l.price', 'l.id'], descending: true },
  largest: { orderBy: ['l.surface_m2', 'l.id'], descending: true },
};

// The sources are read first and named in the query, so that the planner can tell one partner from a national grouping.
async function stockOf(ctx) {
  const { direction, through } = ctx.query;
  if (direction === 'out')
    return { among: sql`l.source_id = ${ctx.agency.id} and ${isShown(ctx, L)}`, feeShares: null };
  const { ids, feeShares } = await ctx.db.one(sql`
    select array_agg(source_id)::text as ids, json_object_agg(source_id, fee_share_pct)::text as fee_shares from ${termsOf(ctx)}
    ${when(through, sql`where source_id in (select source_id from ${sourcesOf(ctx)} where ally_id = ${through})`)}`);
  return { among: sql`l.source_id = any (${ids ?? '{}'}::uuid[]) and ${isSharedWith(ctx, L)}`, feeShares };
}

function filtered({ query }, among) {
  const { type, transaction, minPrice, maxPrice, minSurface, minRooms, q } = query;
  return sql`shared_listings l where ${among}
    ${filtersOf('l', { type: type ?? undefined, transaction: transaction ?? undefined })}
    ${when(minPrice, sql`and l.price >= ${minPrice}`)} ${when(maxPrice, sql`and l.price <= ${maxPrice}`)}
    ${when(minSurface, sql`and l.surface_m2 >= ${minSurface}`)} ${when(minRooms, sql`and l.rooms >= ${minRooms}`)}
    ${containsWords('l.search_text', q)} ${placeConditions('l', query)}`;
}

export async function listSharedListings(ctx) {
  const { among, feeShares } = await stockOf(ctx);
  return answerPage(ctx, {
    select: sql`${FACTS}, ${feeShares ? holderNameOf(L) : sql`null`} as "holderName", ${feeShares}::jsonb -> l.source_id::text as "feeSharePct"`,
    from: filtered(ctx, among),
    ...ORDERS[ctx.query.sort ?? 'newest'],
    replan: true,
  });
}

export const mapSharedListings = async (ctx) =>
  readClusters(ctx, sql`select l.id, l.lat, l.lng from ${filtered(ctx, (await stockOf(ctx)).among)}`);

/** The public view of a listing that is shared with this agency, or a 404. `agency.id` is null for a feed's. */
export async function getSharedListing(ctx, id) {
  const { agencyId, content, allyId } = found(
    await ctx.db.one(sql`
      select l.agency_id, l.content, ally_id from shared_listings l join ${termsOf(ctx)} using (source_id)
      where l.id = ${id} and ${isSharedWith(ctx, L)}`),
  );
  const { feeSharePct, ...through } = found((await listAllies(ctx)).find((ally) => ally.id === allyId));
  const [listing] = content ? [content] : await readListings(await agencyContext(ctx, ctx.db, agencyId), [id]);
  return { photoUrls: [], ...listing, through, feeSharePct };
}

export const isSharedPhoto = async (ctx, key) =>
  (
    await ctx.db.all(
      sql`select l.id from shared_listings l where l.photo_keys @> array[${key}] and ${isSharedWith(ctx, L)}`,
    )
  ).length > 0;
