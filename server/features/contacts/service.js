import { editContact, newContact } from '@linteau/core/contacts.js';
import { describeChanges } from '@linteau/core/edits.js';
import { recordEvent } from '../../platform/events.js';
import { requireActiveMember } from '../accounts/members.js';
import { getContact, insertContact, writeContact } from './queries.js';

export async function createContact(ctx, input) {
  const draft = newContact(input, ctx);
  await requireActiveMember(ctx, 'ownerMemberId', draft.ownerMemberId);
  const contact = await insertContact(ctx, draft);
  await recordEvent(ctx, 'contact.created', { contactId: contact.id });
  return contact;
}

/** Writes changes that the rules have already allowed, with their history. `before` must be locked. */
export async function changeContact(ctx, before, changes) {
  if (Object.keys(changes).length === 0) return before;
  const contact = await writeContact(ctx, before, changes);
  await recordEvent(ctx, 'contact.changed', {
    contactId: contact.id,
    data: { changes: describeChanges(before, changes) },
  });
  return contact;
}

export async function updateContact(ctx, id, edit) {
  const before = await getContact(ctx, id, { lock: true });
  const changes = editContact(before, edit, ctx);
  await requireActiveMember(ctx, 'ownerMemberId', changes.ownerMemberId);
  return changeContact(ctx, before, changes);
}
