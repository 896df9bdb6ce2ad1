import { later } from '@linteau/core/dates.js';
import { retryDelay } from '@linteau/core/messages.js';
import { leaseNext, nudge } from '../../platform/queues.js';
import { sql, valuesOf } from '../../platform/sql.js';
import { accountMail } from './mails.js';

const QUEUE = 'account_mails';

export async function queueAccountMail({ db, now, secrets, language }, to, kind, details) {
  await db.run(
    sql`insert into account_mails ${valuesOf({ sealed: secrets.seal({ to, kind, language, details }), dueAt: now })}`,
  );
  await nudge(db, QUEUE);
}

async function deliver({ db, clock, secrets, gateways, log }, { id, sealed, attempts }) {
  let delay = null;
  try {
    const { to, kind, language, details } = secrets.unseal(sealed);
    await gateways.mail.send({ to, ...accountMail(kind, language, details) });
  } catch (err) {
    log.warn({ err, attempts }, 'account mail not sent');
    delay = retryDelay(attempts, err);
  }
  if (delay === null) return db.run(sql`delete from account_mails where id = ${id}`);
  await db.run(sql`update account_mails set due_at = ${later(clock(), delay, 'second')} where id = ${id}`);
  return nudge(db, QUEUE, delay);
}

export const accountMailQueue = {
  name: QUEUE,
  lanes: 2,
  runNext: (services) => leaseNext(services, 'account_mails', (mail) => deliver(services, mail)),
};
