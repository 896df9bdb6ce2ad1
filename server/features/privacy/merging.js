import { SEARCH_LIMITS } from '@linteau/core/criteria.js';
import { IDENTITY_FIELDS, mergeChanges } from '@linteau/core/privacy/merging.js';
import { Refusal } from '@linteau/core/refusal.js';
import { recordEvent } from '../../platform/events.js';
import { raw, sql } from '../../platform/sql.js';
import { findContact, getContact } from '../contacts/queries.js';
import { changeContact } from '../contacts/service.js';
import { addObjections } from '../prospecting/objections.js';
import { HOLDINGS } from './holdings.js';
import { holdContacts, retireContact } from './shells.js';

/** Of two matches with one property, the one that went further stays. */
async function settleMatches({ db }, kept, duplicate) {
  for (const table of ['matches', 'shared_matches'].map(raw)) {
    await db.run(sql`delete from ${table} where id = any (array(
      select (array_agg(id order by state <> 'new', state <> 'sent', contact_id = ${kept.id}))[1]
      from ${table} where contact_id in (${kept.id}, ${duplicate.id}) group by property_id having count(*) > 1))`);
  }
}

/** Of two alerts for one property, one that has not left is taken back. Two that have left both stay. */
async function settleAlerts({ db }, kept, duplicate) {
  const pairs = sql`messages ours join messages theirs using (property_id, purpose)
    where purpose = 'alert' and ours.contact_id = ${kept.id} and theirs.contact_id = ${duplicate.id}`;
  await db.run(sql`delete from messages where id in (
    select case when theirs.status = 'queued' then theirs.id when ours.status = 'queued' then ours.id end from ${pairs})`);
  await db.run(
    sql`update messages set source_ref = 'messages:' || id || ':merged' where id in (select theirs.id from ${pairs})`,
  );
}

/** The silence that counts is that of whoever was heard from last. */
const settleSilences = ({ db }, kept, duplicate) =>
  db.run(
    sql`delete from silences where contact_id = ${duplicate.lastActivityAt > kept.lastActivityAt ? kept.id : duplicate.id}`,
  );

async function moveRecords({ db, agency }, kept, duplicate) {
  const renamed = (column) => sql`replace(${raw(column)}::text, ${duplicate.id}, ${kept.id})`;
  await db.run(sql`update tasks t set source_ref = ${renamed('t.source_ref')} where contact_id = ${duplicate.id} and source_ref like 'contacts:%'
    and not exists (select from tasks where agency_id = ${agency.id} and source_ref = ${renamed('t.source_ref')})`);
  await db.run(sql`update seller_reports set recipients = ${renamed('recipients')}::jsonb
    where agency_id = ${agency.id} and recipients @> ${JSON.stringify([{ contactId: duplicate.id }])}`);
  for (const { table } of HOLDINGS)
    await db.run(
      sql`update ${raw(table)} set contact_id = ${kept.id} where agency_id = ${agency.id} and contact_id = ${duplicate.id}`,
    );
}

export async function mergeContacts(ctx, keptId, duplicateId) {
  await holdContacts(ctx, [keptId, duplicateId]);
  const [kept, duplicate] = [await getContact(ctx, keptId), await findContact(ctx, duplicateId)];
  const changes = mergeChanges(kept, duplicate, ctx);
  const { count } = await ctx.db.one(
    sql`select count(*) from criteria where contact_id in (${kept.id}, ${duplicate.id})`,
  );
  if (count > SEARCH_LIMITS.perContact)
    throw new Refusal('too_many_searches', { params: { max: SEARCH_LIMITS.perContact } });

  for (const step of [settleMatches, settleAlerts, settleSilences, moveRecords]) await step(ctx, kept, duplicate);
  await retireContact(ctx, duplicate.id, { mergedInto: kept.id });
  const { phone, fax, email, doNotContact } = await changeContact(ctx, kept, changes);
  if (duplicate.doNotContact && !doNotContact) await addObjections(ctx, { phone, fax, email });
  await recordEvent(ctx, 'contact.merged', {
    contactId: kept.id,
    data: Object.fromEntries(IDENTITY_FIELDS.map((field) => [field, duplicate[field]])),
  });
  return getContact(ctx, kept.id);
}
