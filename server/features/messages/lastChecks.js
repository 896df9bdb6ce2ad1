import { addressOf, blockOf } from '@linteau/core/messages.js';
import { recordEvent } from '../../platform/events.js';
import { getAgency } from '../accounts/agencies.js';
import { getContact } from '../contacts/queries.js';
import { signerOf } from './drafting.js';
import { writeMessage } from './queries.js';
import { askSendChecks, stoppedBy } from './stops.js';

// docs/architecture.md describes what features above offer under `messagePurposes`.
const hooksOf = ({ offered }, message) =>
  offered('messagePurposes').find(({ purpose }) => purpose === message.purpose) ?? {};

/** Checks a locked message once more. Gives `{parcel}`, all that a carrier needs, or `{stop}`, or `{}` if its feature took it back. */
export async function makeLastChecks(ctx, message) {
  const { contactId, channel, name } = message;
  const contact = contactId ? await getContact(ctx, contactId) : { name, postalAddress: message.address };
  const block = blockOf(contact, channel);
  if (block) return { stop: { reason: block } };
  const addressed = { ...message, address: addressOf(contact, channel) };
  const [stop] = await askSendChecks(ctx, [addressed]);
  if (stop) return { stop };

  const agent = await signerOf(ctx, message.memberId ?? contact.ownerMemberId);
  const parcel = { ...addressed, contact, agent, agency: await getAgency(ctx), date: ctx.today };
  const { compose } = hooksOf(ctx, message);
  const composed = compose ? await compose(ctx, parcel) : {};
  if (!composed) return {};
  return composed.stop ? { stop: composed.stop } : { parcel: { ...parcel, ...composed } };
}

export async function stopMessage(ctx, message, stop, changes) {
  await writeMessage(ctx, message.id, { ...stoppedBy(stop), ...changes });
  if (!stop.holds) await hooksOf(ctx, message).onFailed?.(ctx, message, stop);
}

export async function markSent(ctx, message, { providerId = null } = {}) {
  const { id, contactId, propertyId, channel, purpose, subject } = message;
  await writeMessage(ctx, id, {
    status: 'sent',
    providerId,
    holdReason: null,
    error: null,
    errorDetail: null,
    sentAt: ctx.now,
    dueAt: null,
  });
  const author = purpose === 'manual' ? { id: message.memberId } : null;
  await recordEvent({ ...ctx, member: author }, 'message.sent', {
    subjectId: id,
    contactId,
    // Hundreds of alerts would bury the rest of a property's history.
    propertyId: purpose === 'alert' ? null : propertyId,
    data: { channel, purpose, subject },
  });
  await hooksOf(ctx, message).onSent?.(ctx, message);
}
