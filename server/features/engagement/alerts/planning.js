import { ALERTS, alertWindowStart, planAlerts } from '@linteau/core/alerts.js';
import { startOfDay } from '@linteau/core/dates.js';
import { MATCH_THRESHOLD } from '@linteau/core/matching.js';
import { takeTurn } from '../../../platform/context.js';
import { filtersOf, sql } from '../../../platform/sql.js';
import { wakeDelivery } from '../../messages/stops.js';

/** Matches that deserve an alert, whatever their property's status: `m`, with its property `p` and buyer `c`. */
export const deservingMatches = ({ agency }, scope) => sql`matches m
  join properties p on p.id = m.property_id
  join contacts c on c.id = m.contact_id and c.consent_email and c.email is not null
  where m.agency_id = ${agency.id} ${filtersOf('m', scope)} and m.state = 'new' and not m.imported and m.score >= ${MATCH_THRESHOLD}`;

/** Takes back the alerts that have not left and no longer fit. A released draft's is among them, to compete afresh. */
const takeBackStale = (ctx, scope) =>
  ctx.db.run(
    sql`delete from messages g
    where g.agency_id = ${ctx.agency.id} ${filtersOf('g', scope)} and g.purpose = 'alert' and g.status = 'queued' and g.attempts = 0
      and not exists (
        select from ${deservingMatches(ctx, {})} and m.property_id = g.property_id and m.contact_id = g.contact_id
          and p.status = case when g.hold_reason = 'draft' then 'draft' else 'available' end offset 0)`,
    { replan: true },
  );

/** Each buyer with unalerted matches: the best few of those, and what is used of the buyer's allowance. */
function waitingBuyers(ctx, scope) {
  const { db, today, agency } = ctx;
  return db.all(
    sql`select w.contact_id, w.matches, spent.used, spent.held
    from (
      select contact_id, json_agg(json_build_object('propertyId', property_id, 'score', score, 'propertyStatus', status) order by rank) as matches
      from (
        select m.contact_id, m.property_id, m.score, p.status,
          row_number() over (partition by m.contact_id, p.status order by m.score desc, m.created_at, p.created_at) as rank
        from ${deservingMatches(ctx, scope)}
          and (p.status = 'draft' or (p.status = 'available' and greatest(m.created_at, p.available_since) >= ${alertWindowStart(today, agency.timeZone)}))
          and not exists (select from messages g where g.purpose = 'alert' and g.property_id = m.property_id and g.contact_id = m.contact_id offset 0)
      ) ranked
      where rank <= ${Math.max(ALERTS.perDay, ALERTS.held)} group by contact_id
    ) w
    cross join lateral (
      select count(*) filter (where g.hold_reason = 'draft') as held, count(*) filter (where g.hold_reason is distinct from 'draft') as used
      from messages g
      where g.contact_id = w.contact_id and g.purpose = 'alert' and (g.status = 'queued' or g.sent_at >= ${startOfDay(today, agency.timeZone)})
    ) spent`,
    { replan: true },
  );
}

// The id comes from the pair, so an alert that is held and then released stays one message.
const queueAlerts = ({ db, agency, now }, alerts) =>
  db.run(sql`
    insert into messages (id, agency_id, contact_id, property_id, channel, purpose, hold_reason, due_at, created_at)
    select md5(concat('alert', "propertyId", "contactId"))::uuid, ${agency.id}, "contactId", "propertyId", 'email', 'alert',
      case when held then 'draft' end, case when not held then ${now}::timestamptz end, ${now}
    from json_to_recordset(${JSON.stringify(alerts)}) as alert("contactId" uuid, "propertyId" uuid, held boolean)
    on conflict do nothing`);

/** Queues, holds and takes back alerts for one property, one contact or, with an empty scope, the whole agency. */
export async function reviewAlerts(ctx, scope) {
  // One review at a time, or two could each spend a buyer's last alert of the day.
  await takeTurn(ctx, 'matches');
  await takeBackStale(ctx, scope);
  const alerts = (await waitingBuyers(ctx, scope)).flatMap(({ contactId, matches, ...spent }) => {
    const { send, hold } = planAlerts(matches, spent);
    return [...send, ...hold].map((match) => ({ contactId, propertyId: match.propertyId, held: hold.includes(match) }));
  });
  if (alerts.length === 0) return;
  await queueAlerts(ctx, alerts);
  if (alerts.some(({ held }) => !held)) await wakeDelivery(ctx);
}
