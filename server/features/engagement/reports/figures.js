import { addDays, localDate, startOfDay } from '@linteau/core/dates.js';
import { sql } from '../../../platform/sql.js';
import { audienceOf } from '../../publishing/audience.js';

const MAX_FEEDBACK = 30;

// A viewing whose time has passed counts, unless it was closed as cancelled or as a no-show.
const readOwnFigures = ({ db, agency, now }, periods) =>
  db.all(sql`select visits.viewings, visits.feedback,
      (select count(*) from messages g where g.property_id = w."propertyId" and g.purpose = 'alert' and g.sent_at >= w."from" and g.sent_at < w.until) as buyers_alerted
    from rows from (json_to_recordset(${JSON.stringify(periods)}) as ("propertyId" uuid, "from" timestamptz, until timestamptz)) with ordinality w
    cross join lateral (
      select count(*) as viewings,
        coalesce(json_agg(json_build_object('at', a.starts_at, 'interest', a.interest, 'text', a.feedback) order by a.starts_at)
          filter (where a.outcome = 'done' and coalesce(a.feedback, a.interest) is not null), '[]') as feedback
      from appointments a
      where a.agency_id = ${agency.id} and a.property_id = w."propertyId" and a.kind = 'viewing' and a.starts_at >= w."from" and a.starts_at < w.until
        and coalesce(a.outcome = 'done', a.starts_at <= ${now})
    ) visits
    order by w.ordinality`);

/** The content of a report for each `{propertyId, periodStart, periodEnd}`, in order. */
export async function readFigures(ctx, wanted) {
  const { timeZone } = ctx.agency;
  const periods = wanted.map(({ propertyId, periodStart, periodEnd }) => ({
    propertyId,
    from: startOfDay(periodStart, timeZone),
    until: startOfDay(addDays(periodEnd, 1), timeZone),
  }));
  const [countEnquiries] = ctx.offered('enquiryCounts');
  const enquiries = await countEnquiries?.(ctx, periods);
  const reports = [];
  for (const [index, own] of (await readOwnFigures(ctx, periods)).entries()) {
    const { propertyId, periodStart, periodEnd } = wanted[index];
    reports.push({
      periodStart,
      periodEnd,
      ...own,
      ...(await audienceOf(ctx, propertyId, { from: periodStart, to: periodEnd })),
      enquiries: enquiries?.[index] ?? null,
      feedback: own.feedback
        .slice(-MAX_FEEDBACK)
        .map(({ at, ...said }) => ({ date: localDate(at, timeZone), ...said })),
    });
  }
  return reports;
}
