import { contactAnswer } from '@linteau/core/contacts.js';
import { retentionCutoff } from '@linteau/core/privacy/erasure.js';
import { taskRefOf } from '@linteau/core/prospecting/followUp.js';
import { answerPage } from '../../platform/paging.js';
import { answerColumnsOf, sql } from '../../platform/sql.js';
import { namesSeller } from '../portfolio/mandates/sellers.js';
import { lettersOfAds } from './holdings.js';
import { LAST_DAY } from './receipts.js';

/** For a client, the three years start when their last mandate or deal ended. */
export function listSilentProspects(ctx) {
  const cutoff = sql`${retentionCutoff(ctx.now)}::timestamptz`;
  return answerPage(ctx, {
    select: answerColumnsOf(contactAnswer, 'c'),
    from: sql`contacts c where c.agency_id = ${ctx.agency.id} and c.retired_at is null and c.last_activity_at < ${cutoff}
      and not exists (select from offers where contact_id = c.id and created_at >= ${cutoff} offset 0)
      and not exists (select from deals where contact_id = c.id and (state = 'open' or deed_date >= ${cutoff}) offset 0)
      and not exists (select from (select * from mandates m where ${namesSeller(sql`c.id`)} order by m.end_date offset 0) m
        join properties p on p.id = m.property_id where ${LAST_DAY} >= ${cutoff})`,
    orderBy: ['c.last_activity_at', 'c.id'],
  });
}

/** Private ads and unsorted enquiries name people who are not contacts, and so never come up for review. */
export async function purgeStaleLeads({ db, agency, now }) {
  const cutoff = sql`${retentionCutoff(now)}::timestamptz`;
  const ads =
    await db.all(sql`select id from ads where agency_id = ${agency.id} and contact_id is null and posted_at < ${cutoff}
    and greatest(created_at, next_follow_up, (select max(at) from jsonb_to_recordset(log) as entry (at timestamptz))) < ${cutoff} for update`);
  const enquiries = await db.all(sql`delete from enquiries where agency_id = ${agency.id} and contact_id is null
    and created_at < ${cutoff} and coalesce(answered_at < ${cutoff}, true) returning id`);
  const ids = [...ads, ...enquiries].map(({ id }) => id);
  if (ids.length === 0) return;
  await db.run(sql`delete from tasks where agency_id = ${agency.id} and source_ref = any (${ads.map(taskRefOf)})`);
  await db.run(sql`delete from messages where agency_id = ${agency.id} and id = any (${lettersOfAds(ids)})`);
  await db.run(sql`delete from events where agency_id = ${agency.id} and subject_id = any (${ids})`);
  await db.run(sql`delete from ads where agency_id = ${agency.id} and id = any (${ids})`);
}
