import { label } from '@linteau/core/language.js';
import { sql } from '../../platform/sql.js';
import { isStillAdvertised } from './feeds.js';

/** A property's page and photos are open while any target carries its ad, since portals and QR codes link to them. */
export const hasOpenPage = (ctx, id) =>
  sql`(exists (select from publications where property_id = ${id} and version_id is not null) and ${isStillAdvertised(ctx, id)})`;

/** Null for a property that has never had a page, since nothing then counts its views. */
export const viewsOf = (id, { from, to }) => sql`
  case when exists (select from listing_versions where property_id = ${id})
    then (select coalesce(sum(count), 0) from page_views where property_id = ${id} and day between ${from} and ${to}) end`;

/**
 * `{views, shownOn}`: the views of a property's own page between two dates, inclusive, and the names of the targets
 * that show its ad now, in the agency's language. Portals report no views.
 */
export async function audienceOf({ db, agency }, propertyId, period) {
  const counted = await db.one(
    sql`select ${viewsOf(sql`own.id`, period)} as views from properties own where agency_id = ${agency.id} and id = ${propertyId}`,
  );
  const shown = await db.all(sql`
    select p.target, a.name from publications p left join portal_accounts a on a.id = p.portal_account_id
    where p.agency_id = ${agency.id} and p.property_id = ${propertyId} and p.shown_version_id is not null and p.version_id is not null
    order by a.name nulls first, p.target desc`);
  const names = shown.map(({ target, name }) => name ?? label('ownTarget', target, agency.language));
  return { views: counted?.views ?? null, shownOn: [...new Set(names)] };
}

/** Counts a visitor once a day for each page. All that is kept of them is a keyed hash, until the next daily job. */
export const countView = ({ db, secrets, clientIp }, { agencyId, propertyId, day }) =>
  db.run(sql`
    with first as (
      insert into page_visits values (${agencyId}, ${day}, ${secrets.digest('visit', day, propertyId, clientIp())})
      on conflict do nothing returning agency_id, day)
    insert into page_views as v select agency_id, ${propertyId}, day, 1 from first
    on conflict (property_id, day) do update set count = v.count + 1`);

export const forgetVisitors = ({ db, agency, today }) =>
  db.run(sql`delete from page_visits where agency_id = ${agency.id} and day < ${today}`);
