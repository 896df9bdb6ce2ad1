import { addDays } from '@linteau/core/dates.js';
import { BREATHING_DAYS, followUpRoute, silenceCutoffs } from '@linteau/core/followUps.js';
import { say } from '@linteau/core/language.js';
import { inBatches } from '../../platform/bulk.js';
import { recordEvents } from '../../platform/events.js';
import { sql } from '../../platform/sql.js';
import { isUnreleased } from '../contacts/importHold.js';
import { findChannel } from '../messages/channels/store.js';
import { draftMessages, isBlocked, storeDrafts } from '../messages/drafting.js';
import { wordReason } from '../messages/queries.js';
import { RECIPIENT_COLUMNS } from '../messages/recipients.js';
import { closeTask, ensureTask } from '../tasks/automatic.js';

const BATCH = 2000;
const TASK = [
  'Get back in touch with {{name}} (follow-up not sent: {{reason}})',
  'Reprendre contact avec {{name}} (relance non envoyée : {{reason}})',
];

const taskRefOf = (contactId) => `contacts:${contactId}:followUp`;

function askAgent(ctx, { contactId, name, channel, memberId }, stop) {
  // Whoever a send check bars, such as someone on a do-not-contact list, is not to be chased by hand either.
  if (ctx.offered('sendChecks').some(({ reason }) => reason === stop.reason)) return null;
  const { language } = ctx.agency;
  const title = say(TASK, language, { name, reason: wordReason({ ...ctx, language }, stop, channel) });
  return ensureTask(
    ctx,
    { sourceRef: taskRefOf(contactId), title, dueAt: ctx.now, assigneeId: memberId, contactId },
    { reopen: true },
  );
}

// Someone who has signed, and has no search left, is no longer looking.
const isSilent = ({ agency }, cutoffs) =>
  sql`c.agency_id = ${agency.id} and c.kind <> 'seller' and c.last_activity_at < ${cutoffs.first}
    and c.id not in (select contact_id from deals d where agency_id = ${agency.id} and state = 'completed'
      and not exists (select from criteria where contact_id = d.contact_id))`;

/** Notes the follow-up that each silent buyer is due, and gives those buyers. One first found past 60 days skips the first. */
const takeDueBuyers = (ctx, cutoffs) =>
  ctx.db.all(
    sql`insert into silences (contact_id, agency_id, since, step, followed_up_on)
    select c.id, c.agency_id, c.last_activity_at, case when c.last_activity_at < ${cutoffs.last} then 'last' else 'first' end, ${ctx.today}
    from contacts c left join silences s on s.contact_id = c.id and s.agency_id = ${ctx.agency.id}
    where ${isSilent(ctx, cutoffs)} and not ${isUnreleased('c')} and (s.contact_id is null or (s.followed_up_on <= ${addDays(ctx.today, -BREATHING_DAYS)}
      and (s.since <> c.last_activity_at or (s.step = 'first' and c.last_activity_at < ${cutoffs.last}))))
    on conflict (contact_id) do update set since = excluded.since, step = excluded.step, followed_up_on = excluded.followed_up_on
    returning contact_id`,
    { replan: true },
  );

async function writeTo(ctx, contactIds) {
  const gateways = { sms: Boolean(await findChannel(ctx, 'sms')), fax: Boolean(await findChannel(ctx, 'fax')) };
  const buyers = await ctx.db.all(sql`select ${RECIPIENT_COLUMNS}, (select step from silences where contact_id = c.id)
    from contacts c where c.agency_id = ${ctx.agency.id} and c.id = any (${contactIds})`);
  const requests = buyers.map((contact) => ({
    contact,
    builtIn: `${contact.step}FollowUp`,
    ...followUpRoute(contact, gateways),
  }));
  const drafts = await draftMessages(ctx, requests);
  drafts.forEach((draft, index) => (draft.stop ??= requests[index].stop));
  await storeDrafts(ctx, drafts);
  for (const draft of drafts.filter(isBlocked)) await askAgent(ctx, draft, draft.stop);
}

export async function followUpSilentBuyers(ctx) {
  const cutoffs = silenceCutoffs(ctx.today, ctx.agency.timeZone);
  const flagged = await ctx.db.all(
    sql`update contacts c set inactive = true, updated_at = ${ctx.now} where ${isSilent(ctx, cutoffs)} and not c.inactive returning id as contact_id`,
  );
  await recordEvents(ctx, 'contact.silent', flagged);
  const due = (await takeDueBuyers(ctx, cutoffs)).map(({ contactId }) => contactId);
  for (const batch of inBatches(due, BATCH)) await writeTo(ctx, batch);
}

export const closeFollowUpTask = (ctx, { contactId }) => closeTask(ctx, taskRefOf(contactId), 'done');

export const followUpSender = {
  purpose: 'followUp',
  // A text waits for the morning, and a letter for the printer: the buyer may get in touch first.
  compose: (ctx, { contact }) => (contact.inactive ? {} : { stop: { reason: 'answered' } }),
  onFailed: (ctx, message, stop) => stop.reason !== 'answered' && askAgent(ctx, message, stop),
};
