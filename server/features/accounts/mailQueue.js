import { later } from '@linteau/core/dates.js';
import { retryDelay } from '@linteau/core/messages.js';
import { invalid } from '@linteau/core/refusal.js';
import { leaseNext, nudge } from '../../platform/queues.js';
import { raw, sql, valuesOf } from '../../platform/sql.js';
import { accountMail } from './mails.js';

/** `{add, queue}` for messages that hold a code, and so wait encrypted. */
function sealedQueue(name, send) {
  const table = raw(name);

  async function add({ db, now, secrets }, content) {
    await db.run(sql`insert into ${table} ${valuesOf({ sealed: secrets.seal(content), dueAt: now })}`);
    await nudge(db, name);
  }

  async function deliver(services, { id, sealed, attempts }) {
    const { db, clock, secrets, log } = services;
    let delay = null;
    try {
      await send(services, secrets.unseal(sealed));
    } catch (err) {
      log.warn({ err, attempts, queue: name }, 'account mail not sent');
      delay = retryDelay(attempts, err);
    }
    if (delay === null) return db.run(sql`delete from ${table} where id = ${id}`);
    await db.run(sql`update ${table} set due_at = ${later(clock(), delay, 'second')} where id = ${id}`);
    return nudge(db, name, delay);
  }

  return {
    add,
    queue: { name, lanes: 2, runNext: (services) => leaseNext(services, name, (row) => deliver(services, row)) },
  };
}

const smsGatewayOf = (ctx) => ctx.offered('smsGateway')[0](ctx);

const mails = sealedQueue('account_mails', ({ gateways }, { to, kind, language, details }) =>
  gateways.mail.send({ to, ...accountMail(kind, language, details) }),
);

// Apart from the mails, so that an agency's dead gateway delays nobody's sign-up.
const texts = sealedQueue('account_texts', async (services, { agencyId, ...sms }) => {
  const gateway = await smsGatewayOf({ ...services, agency: { id: agencyId } });
  if (gateway) await services.gateways.sms.send(sms, gateway);
});

export const queueAccountMail = (ctx, to, kind, details) =>
  mails.add(ctx, { to, kind, language: ctx.language, details });

export async function queueAccountText(ctx, to, text) {
  if (!(await smsGatewayOf(ctx))) throw invalid({ phone: 'needs_sms_gateway' });
  await texts.add(ctx, { agencyId: ctx.agency.id, to, text });
}

export const accountQueues = [mails.queue, texts.queue];
