import { later } from '@linteau/core/dates.js';
import { sql } from '../../platform/sql.js';
import { wakeDelivery } from '../messages/stops.js';

const LONG_WAIT_SECONDS = 60;

// A mail's last retry is far off, so that it outlasts an outage. It need not wait once the network's server is back.
async function resumeWaitingMail(services) {
  const { db, clock, gateways } = services;
  const waiting = sql`due_at > ${later(clock(), LONG_WAIT_SECONDS, 'second')} and channel = 'email' and error = 'unreachable' and hold_reason is null
    and not exists (select from channel_settings s where s.agency_id = g.agency_id and s.channel = g.channel)`;
  if (!(await db.one(sql`select id from messages g where ${waiting} limit 1`)) || !(await gateways.mail.isReachable()))
    return false;
  await db.run(sql`update messages g set due_at = ${clock()} where ${waiting}`);
  await wakeDelivery(services);
  return true;
}

export const mailRecoveryQueue = { name: 'mail_recovery', lanes: 1, runNext: resumeWaitingMail };
