import { CONSENTS } from '@linteau/core/consent.js';
import { Refusal } from '@linteau/core/refusal.js';
import { raw, sql, valuesOf } from '../../platform/sql.js';
import { updateAppointment } from '../calendar/service.js';
import { personalFingerprints } from '../contacts/fingerprints.js';
import { getContact } from '../contacts/queries.js';
import { addObjections } from '../prospecting/objections.js';
import { HOLDINGS, isTheirs } from './holdings.js';
import { personOf } from './person.js';
import { getErasure, weighErasure } from './receipts.js';
import { holdContacts, retireContact } from './shells.js';
import { eraseAnswers, eraseFeedback, eraseMentions } from './traces.js';

/** A private ad holds its own proof of consent, which must outlive it. */
const keepAdConsents = ({ db, agency }, contact, { adIds }) =>
  db.run(sql`insert into consent_log (agency_id, contact_id, consent, given, source, member_id, at)
    select ${agency.id}, ${contact.id}, name, (entry.changes ->> name)::boolean, coalesce(entry.changes ->> 'consentSource', 'unstated'), entry."memberId", entry.at
    from ads, jsonb_to_recordset(log) as entry (event text, changes jsonb, "memberId" uuid, at timestamptz), unnest(${CONSENTS}::text[]) name
    where ads.id = any (${adIds}) and entry.event = 'consent' and entry.changes ->> name is not null
      and not exists (select from consent_log l where l.contact_id = ${contact.id} and l.consent = name and l.at = entry.at)`);

async function callOffPlans(ctx, contact) {
  const coming = await ctx.db.all(
    sql`select id from appointments where contact_id = ${contact.id} and outcome is null and starts_at > ${ctx.now}`,
  );
  for (const { id } of coming) await updateAppointment(ctx, id, { outcome: 'cancelled' });
  await ctx.db.run(sql`update enquiries set state = 'closed' where contact_id = ${contact.id} and state = 'new'`);
}

/** Empties every holding, and gives the ids of the records that it touched. */
async function eraseHoldings(ctx, person) {
  const touched = [];
  for (const holding of HOLDINGS) {
    const { table, stay = 'false', blanked } = holding;
    const theirs = isTheirs(ctx, holding, person);
    const run = async (statement) =>
      touched.push(
        await ctx.db.all(sql`${statement} returning to_jsonb(${raw(table)}) ->> 'id' as id`, { replan: true }),
      );
    await run(sql`delete from ${raw(table)} where ${theirs} and not (${raw(stay)})`);
    if (blanked)
      await run(
        sql`update ${raw(table)} set ${raw(blanked.map((column) => `${column} = null`).join(', '))} where ${theirs}`,
      );
  }
  // Events are numbered, and a number could stand in any answer.
  return touched
    .flat()
    .map(({ id }) => id)
    .filter((id) => id?.includes('-'));
}

/** The contact as it is, then with each other e-mail or number of theirs. */
function guisesOf(contact, { details: { emails, phones } }) {
  const withEach = (field, values) =>
    values.filter((value) => value !== contact[field]).map((value) => ({ ...contact, [field]: value }));
  return [contact, ...withEach('email', emails), ...withEach('phone', phones)];
}

async function keepFingerprints(ctx, guises) {
  for (const guise of guises) await addObjections(ctx, guise, { hints: false });
  return [...new Set(guises.flatMap((guise) => personalFingerprints(ctx, guise)))];
}

export async function erasePerson(ctx, id) {
  const { db, agency, member, now } = ctx;
  await holdContacts(ctx, [id]);
  const contact = await getContact(ctx, id);
  const person = await personOf(ctx, contact);
  await keepAdConsents(ctx, contact, person);
  const { obstacle, kept } = await weighErasure(ctx, contact);
  if (obstacle) throw new Refusal(obstacle);

  const guises = guisesOf(contact, person);
  for (const step of ctx.offered('erasure')) for (const guise of guises) await step(ctx, guise);
  await callOffPlans(ctx, contact);
  // An agency that answered a viewing request has the request's note in its stored answer.
  const holders = await db.all(sql`select holder_id as id from viewing_requests where contact_id = ${contact.id}`);
  const recordIds = [...person.ids, ...(await eraseFeedback(ctx, person)), ...(await eraseHoldings(ctx, person))];
  await retireContact(ctx, contact.id);
  await eraseAnswers(ctx, { agencyIds: [agency, ...holders].map((holder) => holder.id), recordIds });
  await eraseMentions(ctx, person);

  const fingerprints = await keepFingerprints(ctx, guises);
  const receipt = {
    id: contact.id,
    agencyId: agency.id,
    fingerprints,
    kept: JSON.stringify(kept),
    authorName: member.displayName,
    createdAt: now,
  };
  await db.run(sql`insert into erasures ${valuesOf(receipt)}`);
  return getErasure(ctx, contact.id);
}
