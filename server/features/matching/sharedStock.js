import { recordEvent } from '../../platform/events.js';
import { filtersOf, raw, sql, when } from '../../platform/sql.js';
import { isSharedWith, sourcesOf } from '../sharing/sources.js';
import { reconcileMatches } from './scoring.js';

const isAmong = (column, ids) => when(ids, sql`and ${raw(column)} = any (${ids})`);

/** Matches some shared listings, some contacts, or all that one agency or feed shares, inside the places that searches name. */
export const recomputeSharedMatches = (ctx, { sourceId, propertyIds, contactIds, ...scope }) =>
  reconcileMatches(ctx, scope, {
    table: sql`shared_matches`,
    stock: sql`shared_listings`,
    admits: sql`exists (select from ${sourcesOf(ctx)}) and box(point(p.lng, p.lat)) && s.reach and v.location
      and ${isSharedWith(ctx, sql`p`)} ${filtersOf('p', { sourceId })} ${isAmong('p.id', propertyIds)} ${isAmong('s.contact_id', contactIds)}`,
    among: sql`${when(sourceId, sql`and m.property_id in (select id from shared_listings where source_id = ${sourceId})`)}
      ${isAmong('m.property_id', propertyIds)} ${isAmong('m.contact_id', contactIds)}`,
  });

// Each agency matches in a job of its own, so that the holder's work never touches another's buyers.
const tell = (ctx, agencyId, data) =>
  recordEvent({ ...ctx, agency: { id: agencyId }, member: null }, 'sharedStock.changed', { data });

/** Tells of a changed listing those agencies that search around it, or that have matched it. */
export async function announceShare(ctx, { data: { propertyId } }) {
  const concerned = await ctx.db.all(
    sql`select distinct source_id from ${sourcesOf(ctx)}
    where source_id in (select s.agency_id from shared_listings l join criteria s on s.reach && box(point(l.lng, l.lat)) where l.id = ${propertyId})
      or exists (select from shared_matches where property_id = ${propertyId} and agency_id = source_id)`,
    { replan: true },
  );
  for (const { sourceId } of concerned) await tell(ctx, sourceId, { propertyId });
}

export async function announceStocks(ctx, { data: { agencyIds } }) {
  for (const agencyId of agencyIds) {
    await tell(ctx, agencyId, { sourceId: ctx.agency.id });
    await tell(ctx, ctx.agency.id, { sourceId: agencyId });
  }
}
