import { takesPlace } from '@linteau/core/agenda/appointments.js';
import { localDate } from '@linteau/core/dates.js';
import { takeTurn } from '../../platform/context.js';
import { raw, sql, valuesOf } from '../../platform/sql.js';
import { getAppointment } from '../calendar/queries.js';

function tally({ db }, kind, step, statement) {
  const column = raw(`${kind}s`);
  return db.run(sql`with fact as (${statement} returning agency_id, day, member_id)
    insert into activity_days as d (agency_id, day, member_id, ${column}) select *, ${step} from fact
    on conflict (agency_id, day, member_id) do update set ${column} = d.${column} + excluded.${column}`);
}

/**
 * Counts a fact once, as `readFact()` now gives it: `{memberId, at}`, or nothing to take it back.
 * Reactions may run out of order, so the fact is read from its record, in turn, and not from the event.
 */
async function recount(ctx, kind, sourceId, readFact) {
  const { id: agencyId, timeZone } = ctx.agency;
  await takeTurn(ctx, 'activity');
  await tally(
    ctx,
    kind,
    -1,
    sql`delete from activity_events where agency_id = ${agencyId} and kind = ${kind} and source_id = ${sourceId}`,
  );
  const { memberId, at } = (await readFact()) ?? {};
  if (!memberId) return;
  const row = { agencyId, kind, sourceId, memberId, at, day: localDate(at, timeZone) };
  await tally(ctx, kind, 1, sql`insert into activity_events ${valuesOf(row)}`);
}

export const countCall = (ctx, { id, memberId, at, data }) =>
  recount(ctx, 'call', id, () => ({ memberId, at: data.at ?? at }));

export const countMandate = (ctx, event) => recount(ctx, 'mandate', event.subjectId, () => event);

export const countMessage = (ctx, event) => recount(ctx, 'message', event.subjectId, () => event);

export const countViewing = (ctx, { subjectId }) =>
  recount(ctx, 'viewing', subjectId, async () => {
    const appointment = await getAppointment(ctx, subjectId);
    return appointment.kind === 'viewing' && takesPlace(appointment) ? { ...appointment, at: appointment.start } : null;
  });

/** A deal counts under its own id, so that a flat which is let again keeps its former lettings. */
export const countDeal = (ctx, { subjectId }) =>
  recount(ctx, 'sale', subjectId, () =>
    ctx.db
      .one(sql`select (deed_date + time '12:00') at time zone ${ctx.agency.timeZone} as at, selling_member_id as member_id
      from deals where agency_id = ${ctx.agency.id} and id = ${subjectId} and state = 'completed'`),
  );

export const countSaleWithoutDeal = (ctx, { propertyId }) =>
  recount(ctx, 'sale', propertyId, () =>
    ctx.db.one(sql`
      select coalesce(p.sold_at, e.at) as at, coalesce(e.member_id, p.owner_member_id) as member_id
      from properties p join events e on e.property_id = p.id
      where p.agency_id = ${ctx.agency.id} and p.id = ${propertyId} and p.status = 'sold'
        and e.kind = 'property.changed' and e.data #>> '{changes,status,to}' = 'sold'
        and not exists (select from deals where property_id = p.id and state = 'completed'
          and deed_date = (p.sold_at at time zone ${ctx.agency.timeZone})::date)
      order by e.id desc limit 1`),
  );
