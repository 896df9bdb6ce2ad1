import { chartUnitOf, MEASURES, totalOf } from '@linteau/core/agenda/activity.js';
import { periodAround, periodBefore, slicesOf } from '@linteau/core/agenda/periods.js';
import { raw, sql } from '../../platform/sql.js';

const SUMS = raw(MEASURES.map((measure) => `sum(${measure}) as ${measure}`).join(', '));

async function readSlices({ db, agency }, period, unit) {
  const slices = slicesOf(period, unit).map((slice) => ({ ...slice, items: [] }));
  const rows = await db.all(sql`
    select width_bucket(day, ${slices.map(({ from }) => from)}::date[]) as rank, member_id, ${SUMS}
    from activity_days where agency_id = ${agency.id} and day between ${period.from} and ${period.to} group by 1, 2`);
  for (const { rank, ...counts } of rows) slices[rank - 1].items.push(counts);
  return slices;
}

/** Every active member has a line, and so has anyone who did something in the period and has since left. */
function totalsOf(slices, members) {
  const rowsOf = new Map(members.map(({ id }) => [id, []]));
  for (const { items } of slices) items.forEach((row) => rowsOf.get(row.memberId)?.push(row));
  return members.flatMap(({ id, active }) => {
    const own = rowsOf.get(id);
    const totals = Object.fromEntries(MEASURES.map((measure) => [measure, totalOf(own, measure)]));
    return active || own.length > 0 ? [{ memberId: id, ...totals }] : [];
  });
}

/** A date that is left out is the first or last of the other's month, or of this one. */
export function periodAsked({ query: { from, to }, today }) {
  const month = periodAround(from ?? to ?? today, 'month');
  return { from: from ?? month.from, to: to ?? month.to };
}

export async function readActivity(ctx) {
  const { db, agency } = ctx;
  const period = periodAsked(ctx);
  const unit = chartUnitOf(period);
  const members = await db.all(
    sql`select id, active from members where agency_id = ${agency.id} order by created_at, id`,
  );

  async function reportOf(dates) {
    const slices = await readSlices(ctx, dates, unit);
    return { ...dates, items: totalsOf(slices, members), slices };
  }
  const [report, previous] = await Promise.all([period, periodBefore(period)].map(reportOf));
  return { ...report, unit, previous, nextCursor: null };
}
