import { appointmentAnswer, fallsIn, MAX_APPOINTMENT_DAYS, OUTCOME_DAYS } from '@linteau/core/agenda/appointments.js';
import { daysOf, spanOf } from '@linteau/core/agenda/periods.js';
import { addDays, later, startOfDay } from '@linteau/core/dates.js';
import { found } from '@linteau/core/refusal.js';
import { readPage } from '../../platform/paging.js';
import { assignmentsOf, empty, filtersOf, sql, valuesOf, when } from '../../platform/sql.js';
import { columnsWithLinks } from '../portfolio/linkedRecords.js';

const SHOWN_TODAY = 100;

// `end` is a reserved word, so the columns have other names than the fields.
const COLUMNS = sql`${columnsWithLinks(appointmentAnswer, 'a', { except: ['start', 'end'] })}, a.starts_at as start, a.ends_at as end`;
const toRow = ({ start, end, ...values }) => ({ ...values, startsAt: start, endsAt: end });

const NOT_CANCELLED = sql`and a.outcome is distinct from 'cancelled'`;

// The limit on an appointment's length bounds how far back the index is read.
const reaches = (instant) =>
  sql`and a.starts_at >= ${later(instant, -MAX_APPOINTMENT_DAYS, 'day')} and a.ends_at >= ${instant} and (a.ends_at > ${instant} or a.starts_at = a.ends_at)`;

function inPeriod({ agency }, period) {
  const { start, end } = spanOf(period, agency.timeZone);
  return sql`appointments a where a.agency_id = ${agency.id} ${start ? reaches(start) : empty} ${when(end, sql`and a.starts_at < ${end}`)}`;
}

const pageFrom = (ctx, from) =>
  readPage(ctx, { select: COLUMNS, from, orderBy: ['a.starts_at', 'a.id'], descending: ctx.query.latestFirst });

export async function getAppointment({ db, agency }, id, { lock = false } = {}) {
  return found(
    await db.one(
      sql`select ${COLUMNS} from appointments a where agency_id = ${agency.id} and id = ${id} ${when(lock, sql`for update`)}`,
    ),
  );
}

export function listAppointments(ctx) {
  const { memberId, mine, kind, outcome, contactId, propertyId } = ctx.query;
  const filters = { memberId: mine ? ctx.member.id : memberId, kind, outcome, contactId, propertyId };
  return pageFrom(ctx, sql`${inPeriod(ctx, ctx.query)} ${filtersOf('a', filters)}`);
}

/** Today's, and the last days' viewings that have no outcome, in one walk of the index. */
export async function todaysAppointments(ctx) {
  const { today, member, agency } = ctx;
  const day = spanOf({ from: today, to: today }, agency.timeZone);
  const from = sql`${inPeriod(ctx, { from: addDays(today, -OUTCOME_DAYS), to: today })} and a.member_id = ${member.id}
    ${NOT_CANCELLED} and (a.kind = 'viewing' and a.outcome is null or true ${reaches(day.start)})`;
  const { items } = await pageFrom({ ...ctx, query: { limit: SHOWN_TODAY, latestFirst: true } }, from);
  items.reverse();
  return {
    appointments: items.filter((item) => fallsIn(item, day)),
    unreportedViewings: items.filter((item) => !fallsIn(item, day)),
  };
}

/** How many appointments each agent has on each day. One that runs past midnight counts on every day that it touches. */
export async function listBusyDays(ctx) {
  const days = daysOf(ctx.query);
  const midnights = sql`${days.map((day) => startOfDay(day, ctx.agency.timeZone))}::timestamptz[]`;
  const items = await ctx.db.all(sql`
    select (${days}::date[])[rank] as date, member_id, sum(count) as count
    from (
      select member_id, width_bucket(starts_at, ${midnights}) as first,
        width_bucket(greatest(starts_at, ends_at - interval '1 millisecond'), ${midnights}) as last, count(*)
      from ${inPeriod(ctx, ctx.query)} ${NOT_CANCELLED} group by 1, 2, 3
    ) spans, generate_series(greatest(first, 1), last) rank
    group by rank, member_id order by rank, member_id`);
  return { items, nextCursor: null };
}

export const lockUpcoming = ({ db, agency, now }, memberId) =>
  db.all(sql`select ${COLUMNS} from appointments a
    where agency_id = ${agency.id} and member_id = ${memberId} and starts_at > ${now} and outcome is null for update`);

export const insertAppointment = ({ db }, appointment) =>
  db.one(sql`insert into appointments as a ${valuesOf(toRow(appointment))} returning ${COLUMNS}`);

export const writeAppointment = ({ db, agency }, id, changes) =>
  db.one(
    sql`update appointments a set ${assignmentsOf(toRow(changes))} where agency_id = ${agency.id} and id = ${id} returning ${COLUMNS}`,
  );
