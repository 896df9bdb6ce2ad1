import { sql } from '../../platform/sql.js';

/** Each way by which an agency or a feed, `source_id`, shares with this agency. Between agencies it holds both ways. */
export const sourcesOf = ({ agency }) => sql`(
  select partner_agency_id as source_id, 'partner' as kind, id as ally_id, fee_share_pct, created_at
  from partners where agency_id = ${agency.id}
  union all
  select fellow.agency_id, 'grouping', g.id, g.fee_share_pct, g.created_at
  from grouping_members own join groupings g on g.id = own.grouping_id
  join grouping_members fellow on fellow.grouping_id = g.id and fellow.id <> own.id where own.agency_id = ${agency.id}
  union all
  select id, 'outside', id, fee_share_pct, created_at from shared_feeds where agency_id = ${agency.id}) sources`;

/** One row for each source. A partnership's terms come before a grouping's, and an older grouping's before a newer one's. */
export const termsOf = (ctx) =>
  sql`(select distinct on (source_id) * from ${sourcesOf(ctx)} order by source_id, kind = 'grouping', created_at) terms`;

export const isShown = ({ now }, listing) => sql`${listing}.shown_during @> ${now}::timestamptz`;

/** That this agency may see a row of `shared_listings` now. Every read of another agency's stock goes through this. */
export const isSharedWith = (ctx, listing) => sql`${isShown(ctx, listing)}
  and case when ${listing}.with_groupings
    then ${listing}.source_id in (select source_id from ${sourcesOf(ctx)})
    else ${listing}.source_id in (select source_id from ${sourcesOf(ctx)} where kind <> 'grouping') end`;

export const holderNameOf = (listing) => sql`coalesce(
  (select name from agencies where id = ${listing}.source_id), (select name from shared_feeds where id = ${listing}.source_id))`;

/** The agency's partners, groupings and outside groupings. `feeSharePct` goes to whichever side brings the buyer. */
export const listAllies = ({ db, agency }) =>
  db.all(sql`
    select p.id, 'partner' as kind, a.name, p.fee_share_pct
    from partners p join agencies a on a.id = p.partner_agency_id where p.agency_id = ${agency.id}
    union all
    select g.id, 'grouping', g.name, g.fee_share_pct
    from groupings g join grouping_members m on m.grouping_id = g.id where m.agency_id = ${agency.id}
    union all
    select id, 'outside', name, fee_share_pct from shared_feeds where agency_id = ${agency.id}
    order by name, id`);
