import { addDays, startOfDay } from '@linteau/core/dates.js';
import { isApproximate } from '@linteau/core/geo.js';
import { ADVERTISED_STATUSES } from '@linteau/core/listing/ads.js';
import { propertySearchText } from '@linteau/core/search.js';
import { sharedFacts } from '@linteau/core/sharing/listings.js';
import { recordEvent } from '../../platform/events.js';
import { assignmentsOf, sql, valuesOf } from '../../platform/sql.js';
import { isUnreleased } from '../contacts/importHold.js';
import { readListings } from '../portfolio/listings.js';

/** A public listing as a row of `shared_listings`. Of its precision, others learn only that it is a town's centre. */
export const rowOf = (listing, { precision }) => ({
  ...Object.fromEntries(Object.keys(sharedFacts.shape).map((name) => [name, listing[name]])),
  precision: isApproximate({ precision }) ? precision : null,
  outside: listing.agency.id === null,
  coverUrl: listing.photoUrls?.[0] ?? null,
  searchText: propertySearchText(listing),
});

async function mandatedPeriods({ db, agency, today }, propertyId) {
  const mandates = await db.all(sql`
    select start_date, end_date from mandates where property_id = ${propertyId} and cancelled_at is null and end_date >= ${today}`);
  const midnight = (date) => startOfDay(date, agency.timeZone);
  return `{${mandates.map(({ startDate, endDate }) => `[${midnight(startDate)},${midnight(addDays(endDate, 1))})`)}}`;
}

async function share(ctx, property) {
  const [listing] = await readListings(ctx, [property.id]);
  const { id, ...row } = {
    ...rowOf(listing, property),
    withGroupings: property.sharedScope === 'grouping',
    shownDuring: await mandatedPeriods(ctx, property.id),
    endedAt: null,
  };
  return ctx.db.run(sql`
    insert into shared_listings as l ${valuesOf({ ...row, id, agencyId: ctx.agency.id, sharedAt: ctx.now })}
    on conflict (id) do update set ${assignmentsOf(row)}, shared_at = case when l.ended_at is null then l.shared_at else excluded.shared_at end`);
}

const unshare = ({ db, now }, { id }) =>
  db.run(sql`update shared_listings set shown_during = '{}', ended_at = ${now} where id = ${id} and ended_at is null`);

/** Brings what other agencies see of a property in line with it. Its writers hold the lock that this takes. */
export async function refreshShare(ctx, { propertyId, data: { changes } }) {
  const property = await ctx.db.one(sql`
    select id, shared_scope, status, precision, ${isUnreleased('p')} as unreleased
    from properties p where agency_id = ${ctx.agency.id} and id = ${propertyId} for no key update`);
  if (property.sharedScope === 'none' && !changes?.sharedScope) return;
  const isOffered =
    property.sharedScope !== 'none' && !property.unreleased && ADVERTISED_STATUSES.includes(property.status);
  if (await (isOffered ? share : unshare)(ctx, property))
    await recordEvent(ctx, 'share.changed', { data: { propertyId, fields: changes && Object.keys(changes) } });
}

export async function refreshShares(ctx) {
  const shared = await ctx.db.all(
    sql`select id from shared_listings where source_id = ${ctx.agency.id} and ended_at is null order by id`,
  );
  for (const { id } of shared) await refreshShare(ctx, { propertyId: id, data: { changes: {} } });
}
