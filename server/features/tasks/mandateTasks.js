import { expiryTaskDue } from '@linteau/core/agenda/tasks.js';
import { addDays } from '@linteau/core/dates.js';
import { formatDate } from '@linteau/core/format.js';
import { say } from '@linteau/core/language.js';
import { EXPIRY_NOTICE_DAYS, numberOf } from '@linteau/core/mandates.js';
import { takeTurn } from '../../platform/context.js';
import { filtersOf, sql } from '../../platform/sql.js';
import { getMandate } from '../portfolio/mandates/queries.js';
import { closeTask, ensureTask } from './automatic.js';
import { lockTaskOf } from './queries.js';

const TITLES = {
  expiry: ['Mandate no. {{number}} ends on {{date}}', 'Le mandat n° {{number}} expire le {{date}}'],
  ended: [
    'Mandate no. {{number}} has ended: speak to the seller',
    'Mandat n° {{number}} terminé : faire le point avec le mandant',
  ],
};

const refOf = (mandateId, step) => `mandates:${mandateId}:${step}`;

function taskOf({ agency: { language } }, mandate, step, dueAt) {
  return {
    sourceRef: refOf(mandate.id, step),
    title: say(TITLES[step], language, {
      number: String(numberOf(mandate)),
      date: formatDate(mandate.endDate, language, 'long'),
    }),
    dueAt,
    assigneeId: mandate.ownerMemberId,
    contactId: mandate.sellerContactId,
    propertyId: mandate.propertyId,
  };
}

const expiryTaskOf = (ctx, mandate) => taskOf(ctx, mandate, 'expiry', expiryTaskDue(mandate, ctx));

/** That a mandate aliased `m` is followed by a newer one, aliased `n`, which meets a condition. */
const isFollowed = ({ today }, condition) => sql`exists (select from mandates n
  where n.property_id = m.property_id and n.number > coalesce(m.number, 0) and n.cancelled_at is null and n.end_date >= ${today} and (${condition}))`;
const RUNS_ON = sql`n.start_date > m.start_date and n.end_date > m.end_date`;

/** Makes the task of each mandate that has come within 30 days of its end. */
export async function warnOfExpiries(ctx, { propertyId } = {}) {
  await takeTurn(ctx, 'mandateTasks');
  const mandates = await ctx.db.all(sql`
    select m.id, m.number, m.former_number, m.end_date, m.seller_contact_id, m.property_id, p.owner_member_id
    from mandates m join properties p on p.id = m.property_id
    where m.agency_id = ${ctx.agency.id} ${filtersOf('m', { propertyId })} and m.cancelled_at is null and p.status <> 'sold'
      and m.end_date between ${ctx.today} and ${addDays(ctx.today, EXPIRY_NOTICE_DAYS)} and not ${isFollowed(ctx, RUNS_ON)}
      and not exists (select from tasks where agency_id = m.agency_id and source_ref = 'mandates:' || m.id || ':expiry')`);
  for (const mandate of mandates) await ensureTask(ctx, expiryTaskOf(ctx, mandate));
}

function settledAs({ step, cancelled, expired, renewed, sold }) {
  if (renewed) return 'done';
  return sold || (step === 'expiry' && (cancelled || expired)) ? 'cancelled' : null;
}

/** Brings the tasks of a property's mandates in line with how things stand, whatever order the events came in. */
export async function reviewMandateTasks(ctx, { propertyId }) {
  await warnOfExpiries(ctx, { propertyId });
  const open = await ctx.db.all(sql`
    select t.source_ref, t.source_values, p.owner_member_id, step, p.status = 'sold' as sold,
      m.cancelled_at is not null as cancelled, m.end_date < ${ctx.today} as expired,
      ${isFollowed(ctx, sql`step = 'ended' or ${RUNS_ON}`)} as renewed
    from mandates m join properties p on p.id = m.property_id cross join unnest(${Object.keys(TITLES)}::text[]) step
    join tasks t on t.agency_id = m.agency_id and t.source_ref = 'mandates:' || m.id || ':' || step
    where m.agency_id = ${ctx.agency.id} and m.property_id = ${propertyId} and t.state = 'open'`);
  for (const { sourceRef, sourceValues, ownerMemberId, ...facts } of open) {
    if (settledAs(facts)) await closeTask(ctx, sourceRef, settledAs(facts));
    else await ensureTask(ctx, { ...sourceValues, sourceRef, assigneeId: ownerMemberId });
  }
}

/** A new end date moves the task, and brings it back if it was closed. */
export async function followAmendment(ctx, event) {
  await takeTurn(ctx, 'mandateTasks');
  const wanted = expiryTaskOf(ctx, await getMandate(ctx, event.subjectId));
  const task = await lockTaskOf(ctx, wanted.sourceRef);
  if (task && task.sourceValues.title !== wanted.title) await ensureTask(ctx, wanted, { reopen: true });
  await reviewMandateTasks(ctx, event);
}

export async function followMandateEnd(ctx, event) {
  await takeTurn(ctx, 'mandateTasks');
  await ensureTask(ctx, taskOf(ctx, await getMandate(ctx, event.subjectId), 'ended', ctx.now));
  await reviewMandateTasks(ctx, event);
}
