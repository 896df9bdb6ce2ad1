import { canCancel, canRetry } from '@linteau/core/messages.js';
import { allBlocked, templateOfSend } from '@linteau/core/messaging/drafts.js';
import { propertyValues } from '@linteau/core/messaging/placeholders.js';
import { found, invalid, Refusal } from '@linteau/core/refusal.js';
import { readListings } from '../portfolio/listings.js';
import { findProperty } from '../portfolio/properties/queries.js';
import { nextTextingTime } from './carriers.js';
import { findChannel } from './channels/store.js';
import { describeBlocked, draftMessages, isBlocked, queueMessages } from './drafting.js';
import { getMessage, lockMessage, partsOf, readMessages, wordReason, writeMessage } from './queries.js';
import { readQuota } from './quota.js';
import { findRecipients } from './recipients.js';
import { stoppedBy, wakeDelivery } from './stops.js';
import { findTemplate } from './templates.js';

async function placeholderValuesOf(ctx, propertyId) {
  if (!propertyId) return {};
  const property = await findProperty(ctx, propertyId);
  if (!property) throw invalid({ propertyId: 'unknown_record' });
  const [listing] = await readListings(ctx, [propertyId]);
  return { property: propertyValues(property, ctx.agency.language, listing) };
}

async function requestsOf(ctx, send) {
  const { channel, templateId, propertyId, addressees } = send;
  const ids = [...new Set(send.contactIds)];
  const contacts = await findRecipients(ctx, ids);
  if (contacts.length < ids.length) throw invalid({ contactIds: 'unknown_record' });
  const template = templateOfSend(send, templateId && (await findTemplate(ctx, templateId)));
  const values = await placeholderValuesOf(ctx, propertyId);
  return [...contacts, ...addressees].map((contact) => ({ contact, channel, template, propertyId, values }));
}

async function warningOf(ctx, channel, count) {
  if (channel === 'letter' || count === 0) return null;
  if (await findChannel(ctx, channel)) return channel === 'sms' && nextTextingTime(ctx) > ctx.now ? 'quietHours' : null;
  if (channel !== 'email') return `${channel}Unavailable`;
  const { limit, used } = await readQuota(ctx);
  return used + count > limit ? 'quota' : null;
}

function sortOut(ctx, drafts) {
  return {
    ready: drafts.filter((draft) => !isBlocked(draft)),
    blocked: drafts.filter(isBlocked).map((draft) => describeBlocked(ctx, draft)),
  };
}

export async function previewSend(ctx, send) {
  const { ready, blocked } = sortOut(ctx, await draftMessages(ctx, await requestsOf(ctx, send)));
  return {
    ready: ready.map((draft) => {
      const { contactId, name, address, subject, body, stop } = draft;
      return {
        contactId,
        name,
        address,
        subject,
        body,
        parts: partsOf(draft),
        holdText: stop && wordReason(ctx, stop, send.channel),
      };
    }),
    blocked,
    warning: await warningOf(ctx, send.channel, ready.length),
  };
}

/** `{queued, blocked}`, or a refusal when nobody can get the message. */
export async function sendOrRefuse(ctx, requests) {
  const { ready, blocked } = sortOut(ctx, await queueMessages(ctx, requests));
  if (ready.length === 0) throw allBlocked(blocked, ctx.language);
  return {
    queued: await readMessages(
      ctx,
      ready.map(({ id }) => id),
    ),
    blocked,
  };
}

export const sendByHand = async (ctx, send) => sendOrRefuse(ctx, await requestsOf(ctx, send));

/** Gives a failed message a fresh round of tries, with every check made again. */
export async function retryMessage(ctx, id) {
  if (!canRetry(found(await lockMessage(ctx, id)))) throw new Refusal('not_failed');
  await writeMessage(ctx, id, {
    status: 'queued',
    attempts: 0,
    error: null,
    errorDetail: null,
    sentAt: null,
    dueAt: ctx.now,
  });
  await wakeDelivery(ctx);
  return getMessage(ctx, id);
}

export async function cancelMessage(ctx, id) {
  if (!canCancel(found(await lockMessage(ctx, id)))) throw new Refusal('not_waiting');
  await writeMessage(ctx, id, stoppedBy({ reason: 'cancelled' }));
  return getMessage(ctx, id);
}
