import { MATCH_THRESHOLD, MATCHABLE_STATUSES, NEAR_BUDGET_PERCENT, WEIGHTS } from '@linteau/core/matching.js';
import { takeTurn } from '../../platform/context.js';
import { recordEvent } from '../../platform/events.js';
import { distanceKmSql } from '../../platform/geoSql.js';
import { empty, filtersOf, raw, sql } from '../../platform/sql.js';

// This is core/matching.js again, set-based because that is nine times faster.
// test/api/matchingModel.test.js holds the two equal.

const VERDICTS = sql`select
  case
    when p.price < s.min_price then 'underBudget'
    when p.price * 100::bigint > s.max_price * ${raw(`${NEAR_BUDGET_PERCENT}::bigint`)} then 'overBudget'
    when p.price > s.max_price then 'nearBudget'
  end as budget,
  case
    when cardinality(s.polygons) + cardinality(s.radius_centres) = 0 then true
    when p.lat is null then false
    when point(floor(p.lng * 1e6::float8 + 0.5), floor(p.lat * 1e6::float8 + 0.5)) <@ any (s.polygons) then true
    when s.radius_km is null then false
    else exists (select from unnest(s.radius_centres) c where ${distanceKmSql({ lat: raw('c[1]'), lng: raw('c[0]') }, 'p')} <= s.radius_km)
  end as location,
  p.surface_m2 >= coalesce(s.min_surface, 0) as surface,
  p.rooms >= coalesce(s.min_rooms, 0) as rooms`;

const CRITERIA = ['location', 'surface', 'rooms'];
const SCORE = raw(`
  case when v.budget is null then ${WEIGHTS.withinBudget} when v.budget = 'nearBudget' then ${WEIGHTS.nearBudget} else 0 end
  + ${CRITERIA.map((name) => `v.${name}::int * ${WEIGHTS[name]}`).join(' + ')}`);
const MISSES = raw(
  `array_remove(array[v.budget, ${CRITERIA.map((name) => `case when not v.${name} then '${name}' end`)}], null)`,
);

// `offset 0` keeps the planner from copying the geometry into each place that reads its verdict.
const bestScores = (agencyId, { propertyId, contactId }, properties, admits = sql`p.agency_id = ${agencyId}`) => sql`
  select distinct on (s.contact_id, p.id)
    p.id as property_id, s.contact_id, p.status = any (${MATCHABLE_STATUSES}) as matchable, ${SCORE} as score, ${MISSES} as misses
  from ${properties} p
  join criteria s on s.agency_id = ${agencyId} and s.transaction = p.transaction and (cardinality(s.types) = 0 or p.type = any (s.types))
  cross join lateral (${VERDICTS} offset 0) v
  where ${admits} ${filtersOf('p', { id: propertyId })} ${filtersOf('s', { contactId })}
    and s.contact_id not in (select id from contacts c where agency_id = ${agencyId} and kind = 'seller' ${filtersOf('c', { id: contactId })})
    and (v.budget is null or not s.only_within_budget) and (v.location or not s.only_in_areas)
  order by s.contact_id, p.id, score desc, s.id`;

/** The buyers who would match a home that is no property of ours. A fact that is not known meets no criterion. */
export function matchingBuyers({ db, agency }, { type, transaction, price, surfaceM2, rooms, lat, lng }) {
  const row = {
    agency_id: agency.id,
    type,
    transaction,
    price,
    surface_m2: surfaceM2 ?? 0,
    rooms: rooms ?? 0,
    lat,
    lng,
  };
  const scores = bestScores(agency.id, {}, sql`json_populate_record(null::properties, ${row})`);
  return db.one(
    sql`with matching as (select contact_id, score from (${scores}) b where score >= ${MATCH_THRESHOLD})
    select (select count(*) from matching) as buyer_count, coalesce(json_agg(best), '[]') as buyers from (
      select id, name, score from (select * from matching order by score desc, contact_id limit 20) m
      join contacts on id = contact_id order by score desc, sort_name) best`,
    { replan: true },
  );
}

/** Scores the pairs that `admits` lets in from the table `stock`, and writes them over those of `table` that are `among` them. */
export async function reconcileMatches(ctx, scope, { table, stock, admits, among = empty }) {
  const { db, agency, now } = ctx;
  // Two recomputations of one pair, from its two sides, must not cross.
  await takeTurn(ctx, 'matches');
  await db.run(
    sql`with pairs as (
      select property_id, contact_id, m.id, m.state, b.matchable,
        coalesce(b.score, 0) as score, coalesce(b.misses, '{}') as misses,
        coalesce(b.score, 0) >= ${MATCH_THRESHOLD} as qualifies,
        (m.score, m.misses) is distinct from (coalesce(b.score, 0), coalesce(b.misses, '{}')) as differs
      from (${bestScores(agency.id, scope, stock, admits)}) b
      full join (select * from ${table} m where agency_id = ${agency.id} ${filtersOf('m', scope)} ${among}) m using (property_id, contact_id)
    ),
    dropped as (delete from ${table} where id = any (array(select id from pairs where state = 'new' and not qualifies)) and state = 'new'),
    rescored as (
      update ${table} m set score = pairs.score, misses = pairs.misses
      from pairs where m.id = pairs.id and differs and (qualifies or pairs.state <> 'new')
    )
    insert into ${table} (agency_id, property_id, contact_id, score, misses, created_at)
    select ${agency.id}, property_id, contact_id, score, misses, ${now} from pairs where id is null and qualifies and matchable`,
    { replan: true },
  );
}

/** Brings the matches of one property, or of one contact, in line with their scores. States are kept. */
export async function recomputeMatches(ctx, scope) {
  await reconcileMatches(ctx, scope, { table: sql`matches`, stock: sql`properties` });
  await recordEvent(ctx, 'matches.recomputed', { data: scope });
}
