import { createHmac, randomUUID } from 'node:crypto';
import { retryAt } from '@linteau/core/listing/delivery.js';
import { Refusal } from '@linteau/core/refusal.js';
import { failureOfRequest } from '../../platform/failures.js';
import { nudge } from '../../platform/queues.js';
import { sql } from '../../platform/sql.js';
import { leaseInTurns } from '../../platform/turns.js';

const QUEUE = 'webhooks';
// With the waits between them, about a day.
const MAX_ATTEMPTS = 28;
const TIMEOUT_MS = 10_000;

export const findWebhook = ({ db }, agencyId) => db.one(sql`select * from webhooks where agency_id = ${agencyId}`);

export async function queueCall({ db, agency, now }, changes) {
  const queued = await db.run(sql`
    insert into webhook_calls (agency_id, changes, due_at, created_at)
    select agency_id, ${JSON.stringify(changes)}, ${now}, ${now} from webhooks where agency_id = ${agency.id}`);
  if (queued) await nudge(db, QUEUE);
}

/** Gives the failure, or null. */
async function call({ gateways, secrets, clock }, { url, sealedSecret }, { id, createdAt, changes }) {
  const body = JSON.stringify({ id, at: createdAt, changes });
  const seconds = Math.floor(Date.parse(clock()) / 1000);
  const signature = createHmac('sha256', secrets.unseal(sealedSecret)).update(`${seconds}.${body}`).digest('hex');
  const headers = { 'Content-Type': 'application/json', 'Linteau-Signature': `t=${seconds},v1=${signature}` };
  try {
    const { status } = await gateways.http.request({ method: 'POST', url, headers, body, timeoutMs: TIMEOUT_MS });
    return status < 300 ? null : { code: 'refused', detail: `HTTP ${status}` };
  } catch (error) {
    return failureOfRequest(error);
  }
}

async function callAndRecord(services, webhook, message) {
  const failure = await call(services, webhook, message);
  await services.db.run(sql`
    update webhooks set failure = ${failure}, delivered_at = coalesce(${failure ? null : services.clock()}, delivered_at)
    where agency_id = ${webhook.agencyId} and url = ${webhook.url}`);
  return failure;
}

export async function tryWebhook(ctx) {
  const webhook = await findWebhook(ctx, ctx.agency.id);
  if (!webhook) throw new Refusal('nothing_to_test');
  return callAndRecord(ctx, webhook, { id: randomUUID(), createdAt: ctx.now, changes: [] });
}

async function deliver(services, message) {
  const { db, clock } = services;
  const webhook = await findWebhook(services, message.agencyId);
  const failure = webhook && (await callAndRecord(services, webhook, message));
  if (!failure || message.attempts >= MAX_ATTEMPTS) {
    await db.run(sql`delete from webhook_calls where id = ${message.id}`);
    return;
  }
  const dueAt = retryAt(clock(), message.attempts);
  await db.run(sql`update webhook_calls set due_at = ${dueAt} where id = ${message.id}`);
}

export const webhookQueue = {
  name: QUEUE,
  lanes: 8,
  sends: true,
  runNext: leaseInTurns('webhook_calls', deliver, { lanesPerAgency: 1 }),
};
