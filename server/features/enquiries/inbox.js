import { later } from '@linteau/core/dates.js';
import { INBOX_EVERY_SECONDS } from '@linteau/core/enquiries/inbox.js';
import { say } from '@linteau/core/language.js';
import { invalid } from '@linteau/core/refusal.js';
import { WORDS } from '@linteau/core/words/index.js';
import { inAgency } from '../../platform/context.js';
import { assignmentsOf, sql, valuesOf } from '../../platform/sql.js';
import { leaseInTurns } from '../../platform/turns.js';
import { getAgency } from '../accounts/agencies.js';
import { takeMail } from './mailIntake.js';

const DESTINATION = ['imapHost', 'imapPort', 'imapSecurity', 'login'];
const MAILBOX = ['imapHost', 'login', 'folder'];

const findInbox = ({ db, agency }) => db.one(sql`select * from inboxes where agency_id = ${agency.id}`);
const keeps = (fields, stored, settings) => fields.every((field) => stored?.settings[field] === settings[field]);

/** The setting at fault when a mailbox cannot be read. Only the log gets the cause, which the mail server words. */
function problemOf({ log }, error) {
  if (!error.problem) throw error;
  log.warn({ err: error.cause }, 'mailbox not read');
  return error.problem;
}

export async function readInbox(ctx) {
  const { settings = null, readAt = null, problem = null } = (await findInbox(ctx)) ?? {};
  const siteUrl = `${ctx.settings.publicUrl}/feeds/${(await getAgency(ctx)).websiteFeedToken}/enquiries`;
  return { settings, readAt, problem: problem && say(WORDS.problems[problem], ctx.language), siteUrl };
}

/** Signs in before anything is saved. A stored password is never sent to another destination, which could then read it. */
export async function tryInbox(ctx) {
  const { password: typed, ...settings } = ctx.body;
  const stored = await findInbox(ctx);
  if (!typed && !keeps(DESTINATION, stored, settings))
    throw invalid({ password: stored ? 'password_again' : 'required' });
  const password = typed ?? ctx.secrets.unseal(stored.sealedPassword);
  const end = await ctx.gateways.inbox
    .findEnd({ ...settings, password })
    .catch((error) => Promise.reject(invalid(problemOf(ctx, error))));
  // Reading starts with the next mail: what is there already has been dealt with some other way.
  return {
    settings,
    sealedPassword: ctx.secrets.seal(password),
    position: keeps(MAILBOX, stored, settings) ? stored.position : { ...end, since: ctx.now },
  };
}

export async function removeInbox(ctx) {
  await ctx.db.run(sql`delete from inboxes where agency_id = ${ctx.agency.id}`);
  return readInbox(ctx);
}

// As a new row, so that a reading under way cannot write its position onto another mailbox.
export async function saveInbox(ctx) {
  await removeInbox(ctx);
  await ctx.db.run(
    sql`insert into inboxes ${valuesOf({ ...ctx.prepared, agencyId: ctx.agency.id, readAt: ctx.now, dueAt: ctx.now })}`,
  );
  return readInbox(ctx);
}

async function readNewMail(services, { id, agencyId, settings, sealedPassword, position }) {
  const { db, clock, secrets, gateways } = services;
  const settle = (outcome, seconds) =>
    db.run(
      sql`update inboxes set ${assignmentsOf({ ...outcome, attempts: 0, dueAt: later(clock(), seconds, 'second') })} where id = ${id}`,
    );
  const visit = await gateways.inbox
    .readAfter({ ...settings, password: secrets.unseal(sealedPassword) }, position)
    .catch((error) => ({ problem: problemOf(services, error) }));
  // Providers lock an account on which a wrong password is tried every minute.
  if (visit.problem)
    return settle(
      { problem: Object.values(visit.problem)[0] },
      INBOX_EVERY_SECONDS * (visit.problem.password ? 30 : 1),
    );

  for (const mail of visit.mails) await inAgency(services, agencyId, (ctx) => takeMail(ctx, mail));
  return settle({ position: visit.position, readAt: clock(), problem: null }, visit.more ? 0 : INBOX_EVERY_SECONDS);
}

export const inboxQueue = {
  name: 'inboxes',
  lanes: 8,
  runNext: leaseInTurns('inboxes', readNewMail, { lanesPerAgency: 1 }),
};
