import { later } from '@linteau/core/dates.js';
import { MAX_ATTEMPTS, retryDelay } from '@linteau/core/messages.js';
import { inAgency } from '../../platform/context.js';
import { retryingDeadlocks } from '../../platform/deadlocks.js';
import { leaseInTurns } from '../../platform/turns.js';
import { CARRIERS } from './carriers.js';
import { makeLastChecks, markSent, stopMessage } from './lastChecks.js';
import { lockMessage, writeMessage } from './queries.js';
import { DELIVERY_QUEUE, stopOfFailure, wakeDelivery } from './stops.js';

const INTERRUPTED = { reason: 'interrupted' };

/** Gives the function that sends the message, or nothing when it is not to leave now. */
async function prepare(ctx, message) {
  const { parcel, ...checked } =
    message.attempts > MAX_ATTEMPTS ? { stop: INTERRUPTED } : await makeLastChecks(ctx, message);
  if (parcel) {
    const { address, subject, body, agent } = parcel;
    await writeMessage(ctx, message.id, { address, subject, body, memberId: agent.id, holdReason: null });
  }
  const { stop, send } = parcel ? await CARRIERS[message.channel](ctx, parcel) : checked;
  // Waiting is no attempt.
  if (stop) await stopMessage(ctx, message, stop, stop.holds && { attempts: message.attempts - 1 });
  return send;
}

async function recordFailure(ctx, message, { stop, permanent }) {
  const delay = retryDelay(message.attempts, { permanent });
  if (delay === null) return stopMessage(ctx, message, stop);
  await writeMessage(ctx, message.id, {
    error: stop.reason,
    errorDetail: stop.detail ?? null,
    dueAt: later(ctx.now, delay, 'second'),
  });
  return wakeDelivery(ctx, delay);
}

async function deliver(services, { id, agencyId }) {
  // A cancellation or an early receipt may have settled the message meanwhile.
  const step = (work, outcome) =>
    retryingDeadlocks(() =>
      inAgency(services, agencyId, async (ctx) => {
        const message = await lockMessage(ctx, id);
        return message?.status === 'queued' ? work(ctx, message, outcome) : null;
      }),
    );

  const send = await step(prepare).catch(async (err) => {
    services.log.error({ err, messageId: id }, 'message not prepared');
    await step(recordFailure, { stop: INTERRUPTED });
  });
  await send?.().then(
    (receipt) => step(markSent, receipt),
    (err) => {
      services.log.warn({ err, messageId: id }, 'message not sent');
      return step(recordFailure, { stop: stopOfFailure(err), permanent: err.permanent });
    },
  );
}

export const deliveryQueue = {
  name: DELIVERY_QUEUE,
  lanes: 16,
  sends: true,
  runNext: leaseInTurns('messages', deliver, { lanesPerAgency: 8 }),
};
