import { later } from '@linteau/core/dates.js';
import { addressOf, blockOf, retryDelay } from '@linteau/core/messages.js';
import { inAgency } from '../../platform/context.js';
import { leaseNext, nudge } from '../../platform/queues.js';
import { getContact } from '../contacts/queries.js';
import { writeMessage } from './queries.js';

const QUEUE = 'messages';

export const wakeDelivery = ({ db }, afterSeconds) => nudge(db, QUEUE, afterSeconds);

// Features above offer `{purpose, compose, onSent}`. `compose` makes its last checks, and returns the mail or,
// having taken the message out of the queue, null.
const senderOf = ({ offered }, message) =>
  offered('messagePurposes').find(({ purpose }) => purpose === message.purpose);

async function prepare(ctx, message) {
  const contact = await getContact(ctx, message.contactId);
  const block = blockOf(contact, message.channel);
  if (block) {
    await writeMessage(ctx, message.id, { status: 'failed', error: block, dueAt: null });
    return null;
  }
  const mail = await senderOf(ctx, message).compose(ctx, message, contact);
  if (!mail) return null;
  const address = addressOf(contact, message.channel);
  await writeMessage(ctx, message.id, { address, subject: mail.subject, body: mail.text });
  return { ...mail, senderName: ctx.agency.name, to: { name: contact.name, address } };
}

async function recordSent(ctx, message, { providerId }) {
  await writeMessage(ctx, message.id, { status: 'sent', providerId, error: null, sentAt: ctx.now, dueAt: null });
  await senderOf(ctx, message).onSent?.(ctx, message);
}

async function recordFailure(ctx, message, err) {
  ctx.log.warn({ err, messageId: message.id }, 'message not sent');
  const delay = retryDelay(message.attempts, err);
  const outcome = delay === null ? { status: 'failed', dueAt: null } : { dueAt: later(ctx.now, delay, 'second') };
  await writeMessage(ctx, message.id, { ...outcome, error: err.response ?? 'unreachable' });
  if (delay !== null) await wakeDelivery(ctx, delay);
}

async function deliver(services, message) {
  const step = (work, outcome) => inAgency(services, message.agencyId, (ctx) => work(ctx, message, outcome));
  let receipt;
  try {
    const mail = await step(prepare);
    receipt = mail && (await services.gateways.mail.send(mail));
  } catch (error) {
    await step(recordFailure, error);
  }
  if (receipt) await step(recordSent, receipt);
}

export const deliveryQueue = {
  name: QUEUE,
  lanes: 8,
  runNext: (services) => leaseNext(services, 'messages', (message) => deliver(services, message)),
};
