import { recordEvent } from '../../platform/events.js';
import { noteActivity } from '../contacts/service.js';

/** Records that a contact answered, which ends their silence. Gives the contact. */
export async function logReply(ctx, contactId, { text = null, channel, at = ctx.now }) {
  const contact = await noteActivity(ctx, contactId, at);
  await recordEvent(ctx, 'reply.logged', { contactId: contact.id, data: { text, channel } });
  return contact;
}
