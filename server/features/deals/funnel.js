import { spanOf } from '@linteau/core/agenda/periods.js';
import { STAGES } from '@linteau/core/deals/funnel.js';
import { raw, sql } from '../../platform/sql.js';
import { readFees } from './fees.js';

const stage = (name) => raw(String(STAGES.indexOf(name)));
const OF_ENQUIRY = raw('r.contact_id = e.contact_id and (e.property_id is null or r.property_id = e.property_id)');

/** Reads from the records how far each of a contact's enquiries has gone, so that a cancellation takes its stage back. */
export const restage = ({ db, agency }, { contactId }) =>
  db.run(sql`update enquiries e set stage = case
      when exists (select from deals r where ${OF_ENQUIRY} and r.created_at >= e.created_at and r.state = 'completed') then ${stage('signed')}
      when exists (select from offers r where ${OF_ENQUIRY} and r.created_at >= e.created_at) then ${stage('offered')}
      when exists (select from appointments r where ${OF_ENQUIRY} and r.ends_at >= e.created_at and r.kind = 'viewing' and coalesce(r.outcome, 'done') = 'done') then ${stage('viewed')}
      else 0 end
    where agency_id = ${agency.id} and contact_id = ${contactId}`);

export async function readSales(ctx) {
  const { db, agency } = ctx;
  const { from, to } = ctx.query;
  const { start, end } = spanOf({ from, to }, agency.timeZone);
  const [fees, enquiries] = await Promise.all([
    readFees(ctx, { from, to, start, end }),
    // A mail that nobody has sorted may be anything, and is no lead until someone takes it up.
    db.all(
      sql`select assignee_id as member_id, source, source_name, greatest(stage, (wait_minutes is not null)::int) as stage, count(*), count(wait_minutes) as answered,
        count(*) filter (where wait_minutes <= 60) as within_hour, coalesce(sum(wait_minutes), 0) as minutes
      from enquiries where agency_id = ${agency.id} and created_at >= ${start} and created_at < ${end} and contact_id is not null
      group by 1, 2, 3, enquiries.stage, wait_minutes is not null`,
      { replan: true },
    ),
  ]);
  return { fees, enquiries };
}
