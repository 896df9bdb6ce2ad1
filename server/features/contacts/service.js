import { withConsentProofs } from '@linteau/core/consent.js';
import { activityChanges, editContact, newContact } from '@linteau/core/contacts.js';
import { changedFields, describeChanges } from '@linteau/core/edits.js';
import { recordEvent } from '../../platform/events.js';
import { requireActiveMember } from '../accounts/members.js';
import { lapsedCallConsents, logConsents } from './consent.js';
import { findContact, getContact, insertContact, writeContact } from './queries.js';

export async function createContact(ctx, input, author = ctx.member) {
  const draft = newContact(input, { ...ctx, member: author });
  await requireActiveMember(ctx, 'ownerMemberId', draft.ownerMemberId);
  const contact = await insertContact(ctx, draft);
  await logConsents(ctx, {}, contact);
  await recordEvent(ctx, 'contact.created', { contactId: contact.id });
  return contact;
}

/** A buyer who is named as a property's seller is both from then on. */
export async function countAsSeller(ctx, id) {
  if (!id || (await findContact(ctx, id))?.kind !== 'buyer') return;
  await changeContact(ctx, await getContact(ctx, id, { lock: true }), { kind: 'both' });
}

/** Writes changes that the rules have already allowed, with their history. `before` must be locked. */
export async function changeContact(ctx, before, changes) {
  if (Object.keys(changes).length === 0) return before;
  const contact = await writeContact(ctx, before, changes);
  const { consentProofs, ...shown } = changes;
  if (consentProofs) await logConsents(ctx, before, contact);
  await recordEvent(ctx, 'contact.changed', {
    contactId: contact.id,
    data: { changes: describeChanges(before, shown) },
  });
  return contact;
}

export async function updateContact(ctx, id, edit) {
  const before = await getContact(ctx, id, { lock: true });
  const changes = editContact(before, edit, ctx);
  await requireActiveMember(ctx, 'ownerMemberId', changes.ownerMemberId);
  return changeContact(ctx, before, changes);
}

/** Gives or withdraws consents on the contact's own behalf, as in `setConsents(ctx, id, { consentSms: false }, 'stop')`. */
export async function setConsents(ctx, id, consents, source) {
  const before = await getContact(ctx, id, { lock: true });
  return changeContact(
    ctx,
    before,
    withConsentProofs(before, changedFields(before, consents), { source, now: ctx.now }),
  );
}

export async function endLapsedCallConsents(ctx) {
  for (const { id } of await lapsedCallConsents(ctx)) await setConsents(ctx, id, { consentCalls: false }, 'expired');
}

/** For a reply, an appointment or a call. This is no edit, so any member may cause it. */
export async function noteActivity(ctx, id, at = ctx.now) {
  const before = await getContact(ctx, id, { lock: true });
  return writeContact(ctx, before, activityChanges(before, at, ctx));
}

export async function logCall(ctx, id, { note = null, at = ctx.now }) {
  const contact = await noteActivity(ctx, id, at);
  await recordEvent(ctx, 'call.logged', { contactId: contact.id, data: { note, at: at < ctx.now ? at : ctx.now } });
  return contact;
}
