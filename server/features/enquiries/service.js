import { editEnquiry, newEnquiry } from '@linteau/core/enquiries/enquiries.js';
import { invalid } from '@linteau/core/refusal.js';
import { takeTurn } from '../../platform/context.js';
import { recordEvent } from '../../platform/events.js';
import { assignmentsOf, sql, valuesOf } from '../../platform/sql.js';
import { memberOrManager, requireActiveMember } from '../accounts/members.js';
import { findContact } from '../contacts/queries.js';
import { createContact, noteActivity } from '../contacts/service.js';
import { findProperty } from '../portfolio/properties/queries.js';
import { getEnquiry } from './queries.js';

export const findByReference = ({ db, agency }, references) =>
  db.one(
    sql`select id from properties where agency_id = ${agency.id} and reference = any (${references}) order by array_position(${references}, reference) limit 1`,
  );

export const findKnownPerson = ({ db, agency }, { email, phone }) =>
  db.one(
    sql`select id from contacts where agency_id = ${agency.id} and (email = ${email} or phone = ${phone}) order by email is distinct from ${email}, created_at limit 1`,
  );

/** A known person's details and consents are left as they are: anyone can type anyone's address in a form. */
async function contactIdFor(ctx, { name, email, phone, assigneeId }, consents) {
  await takeTurn(ctx, 'enquirers');
  const known = await findKnownPerson(ctx, { email, phone });
  if (known) return known.id;
  const owner = { id: await memberOrManager(ctx, assigneeId), agencyId: ctx.agency.id };
  return (await createContact(ctx, { kind: 'buyer', name, email, phone, ...consents }, owner)).id;
}

async function linkedProperty(ctx, { propertyId, contactId, assigneeId }) {
  await requireActiveMember(ctx, 'assigneeId', assigneeId ?? undefined);
  if (contactId && !(await findContact(ctx, contactId))) throw invalid({ contactId: 'unknown_record' });
  const property = propertyId && (await findProperty(ctx, propertyId));
  if (propertyId && !property) throw invalid({ propertyId: 'unknown_record' });
  return property;
}

async function announce(ctx, { id, propertyId, contactId, source, sourceName, createdAt }) {
  if (!contactId) return;
  await noteActivity(ctx, contactId, createdAt);
  await recordEvent(ctx, 'enquiry.received', { subjectId: id, propertyId, contactId, data: { source, sourceName } });
}

/** Stores an enquiry from any source. It goes to the property's agent, and its person becomes a contact. */
export async function receiveEnquiry(ctx, draft, consents) {
  const property = await linkedProperty(ctx, draft);
  const assigneeId =
    draft.assigneeId ?? (property ? await memberOrManager(ctx, property.ownerMemberId) : ctx.member?.id);
  const contactId =
    draft.contactId ?? (draft.name ? await contactIdFor(ctx, { ...draft, assigneeId }, consents) : null);
  const { id } = await ctx.db.one(
    sql`insert into enquiries ${valuesOf({ ...draft, assigneeId, contactId, agencyId: ctx.agency.id })} returning id`,
  );
  const enquiry = await getEnquiry(ctx, id);
  await announce(ctx, enquiry);
  return enquiry;
}

export const createEnquiry = (ctx) => receiveEnquiry(ctx, newEnquiry(ctx.body, ctx));

export async function updateEnquiry(ctx, id, edit) {
  const before = await getEnquiry(ctx, id, { lock: true });
  const changes = editEnquiry(before, edit, ctx);
  if (Object.keys(changes).length === 0) return before;
  await linkedProperty(ctx, changes);

  const after = { ...before, ...changes };
  const assigneeId = after.assigneeId ?? ctx.member.id;
  const contactId = after.contactId ?? (after.name ? await contactIdFor(ctx, { ...after, assigneeId }) : null);
  await ctx.db.run(
    sql`update enquiries set ${assignmentsOf({ ...changes, assigneeId, contactId })} where agency_id = ${ctx.agency.id} and id = ${id}`,
  );
  const enquiry = await getEnquiry(ctx, id);
  if (enquiry.contactId !== before.contactId) await announce(ctx, enquiry);
  return enquiry;
}

/** A call, a message by hand or an appointment answers what the contact had asked before it. */
export const markAnswered = ({ db, agency }, { contactId, at, data }) =>
  db.run(sql`update enquiries set state = 'answered', answered_at = coalesce(answered_at, greatest(created_at, ${data.at ?? at}))
    where agency_id = ${agency.id} and contact_id = ${contactId} and state = 'new' and created_at <= ${at}`);

export const handOverEnquiries = ({ db, agency }, { fromId, toId }) =>
  db.run(
    sql`update enquiries set assignee_id = ${toId} where agency_id = ${agency.id} and state = 'new' and assignee_id = ${fromId}`,
  );
