import { addDays } from '@linteau/core/dates.js';
import { BREATHING_DAYS } from '@linteau/core/followUps.js';
import { REPORT_DAYS } from '@linteau/core/sellerReports.js';
import { inBatches } from '../../../platform/bulk.js';
import { sql } from '../../../platform/sql.js';
import { isUnreleased } from '../../contacts/importHold.js';
import { reportedColumns } from './queries.js';
import { issueReports } from './sending.js';

const BATCH = 500;

const lastAutomatic = (propertyId) =>
  sql`select cycle, period_end from seller_reports where property_id = ${propertyId} and cycle is not null order by cycle desc limit 1`;

/** One report for each available property that has begun a new fortnight. It covers every day since the last one. */
export async function sendDueReports(ctx) {
  const { db, agency, today } = ctx;
  const due = await db.all(
    sql`select ${reportedColumns(ctx)}, listed.cycle, coalesce(last.period_end + 1, listed.day) as period_start, ${addDays(today, -1)}::date as period_end
    from properties p
    cross join lateral (select day, (${today}::date - day) / ${REPORT_DAYS} as cycle from (select (p.listed_at at time zone ${agency.timeZone})::date as day) first) listed
    left join lateral (${lastAutomatic(sql`p.id`)}) last on true
    where p.agency_id = ${agency.id} and p.status = 'available' and not ${isUnreleased('p')} and listed.cycle > coalesce(last.cycle, 0)
      and (last.period_end is null or last.period_end < ${addDays(today, -BREATHING_DAYS)})`,
    { replan: true },
  );
  for (const batch of inBatches(due, BATCH)) await issueReports(ctx, batch);
}

/** The day of an available property's next automatic report. */
export async function nextReportDay({ db, today }, propertyId, listedOn) {
  const last = await db.one(lastAutomatic(propertyId));
  const fortnight = addDays(listedOn, ((last?.cycle ?? 0) + 1) * REPORT_DAYS);
  return [today, fortnight, last ? addDays(last.periodEnd, BREATHING_DAYS + 1) : today].sort().at(-1);
}
