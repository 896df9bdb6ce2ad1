import { randomUUID } from 'node:crypto';
import { addressOf } from '@linteau/core/messages.js';
import { purposeOf } from '@linteau/core/messaging/builtInTemplates.js';
import { writeText } from '@linteau/core/messaging/drafts.js';
import { sql } from '../../platform/sql.js';
import { getAgency } from '../accounts/agencies.js';
import { memberOrManagerRow } from '../accounts/members.js';
import { findChannel } from './channels/store.js';
import { insertMessages, wordReason } from './queries.js';
import { askSendChecks, stoppedBy, TO_POST, wakeDelivery } from './stops.js';
import { builtInPicker } from './templates.js';

/** Who signs a message and gets its replies: that member or, once they have left, a manager. */
export const signerOf = (ctx, memberId) =>
  ctx.db.one(sql`select m.id, m.display_name, m.phone, (select email from users where id = m.user_id)
    from ${memberOrManagerRow(ctx, memberId)}`);

export const isBlocked = ({ stop }) => Boolean(stop) && !stop.holds;

export const describeBlocked = (ctx, { contactId, name, channel, stop }) => ({
  contactId,
  name,
  reason: stop.reason,
  message: wordReason(ctx, stop, channel),
});

/**
 * Writes and checks messages, storing nothing. A request is `{contact, channel, values, propertyId, memberId, sourceRef}`
 * with a `template` or the key of a `builtIn` one. For a letter, `contact` may be just `{name, postalAddress}`.
 */
export async function draftMessages(ctx, requests) {
  const agency = await getAgency(ctx);
  const pickBuiltIn = requests.some(({ builtIn }) => builtIn) && (await builtInPicker(ctx));
  const sms = requests.some(({ channel }) => channel === 'sms') ? await findChannel(ctx, 'sms') : null;
  const signers = new Map();
  const drafts = [];
  for (const request of requests) {
    const { contact, channel, values, appendix, propertyId, sourceRef, template = pickBuiltIn(request) } = request;
    const memberId = request.memberId ?? ctx.member?.id ?? contact.ownerMemberId;
    if (!signers.has(memberId)) signers.set(memberId, await signerOf(ctx, memberId));
    const agent = signers.get(memberId);
    drafts.push({
      id: randomUUID(),
      contactId: contact.id ?? null,
      name: contact.name,
      propertyId,
      memberId: agent.id,
      templateId: template.id,
      sourceRef,
      channel,
      purpose: purposeOf(template),
      address: addressOf(contact, channel),
      ...writeText({
        channel,
        template,
        stopMention: sms?.stopMention,
        contact,
        agent,
        agency,
        today: ctx.today,
        values,
        appendix,
      }),
    });
  }
  const written = drafts.filter(({ stop }) => !stop);
  (await askSendChecks(ctx, written)).forEach((stop, index) => (written[index].stop = stop));
  return drafts;
}

/** Stores drafts. A blocked one is stored as failed, so pass only those that should show in the log. */
export async function storeDrafts(ctx, drafts) {
  if (drafts.length === 0) return;
  const rows = drafts.map(({ name, ...draft }) => {
    const stop = draft.stop ?? (draft.channel === 'letter' && TO_POST);
    return {
      ...draft,
      addresseeName: draft.contactId ? null : name,
      ...(stop ? stoppedBy(stop) : { status: 'queued', dueAt: ctx.now }),
    };
  });
  await insertMessages(ctx, rows);
  if (rows.some(({ dueAt }) => dueAt === ctx.now)) await wakeDelivery(ctx);
}

/** Drafts messages and queues those that are not blocked. Gives every draft, in order. */
export async function queueMessages(ctx, requests) {
  const drafts = await draftMessages(ctx, requests);
  await storeDrafts(
    ctx,
    drafts.filter((draft) => !isBlocked(draft)),
  );
  return drafts;
}
