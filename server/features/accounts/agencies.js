import { agencyAnswer } from '@linteau/core/accounts.js';
import { localDate } from '@linteau/core/dates.js';
import { describeChanges, mergeEdit } from '@linteau/core/edits.js';
import { isManager } from '@linteau/core/permissions.js';
import { Refusal } from '@linteau/core/refusal.js';
import { holdCounter } from '../../platform/counters.js';
import { scheduleDaily } from '../../platform/daily.js';
import { recordEvent } from '../../platform/events.js';
import { randomToken } from '../../platform/secrets.js';
import { assignmentsOf, columnsOf, sql, valuesOf } from '../../platform/sql.js';
import { addMember, getMember } from './members.js';

export const MANDATE_COUNTER = 'mandate';
const COLUMNS = columnsOf(agencyAnswer, 'a');

/** The whole record. `ctx.agency` has only the id, name, time zone and language. */
export const getAgency = ({ db, agency }) => db.one(sql`select ${COLUMNS} from agencies a where id = ${agency.id}`);

const bookDailyJob = (ctx, agency) => scheduleDaily({ ...ctx, agency, today: localDate(ctx.now, agency.timeZone) });

export async function readAgency(ctx) {
  if (!ctx.member) throw new Refusal('agency_required');
  const agency = await getAgency(ctx);
  return isManager(ctx.member) ? agency : { ...agency, websiteFeedToken: undefined };
}

export async function readMe(ctx) {
  if (!ctx.member) return { user: ctx.user, member: null, agency: null };
  const [member, agency] = await Promise.all([getMember(ctx, ctx.member.id), readAgency(ctx)]);
  return { user: ctx.user, member, agency };
}

export async function createAgency(ctx) {
  if (ctx.member) throw new Refusal('already_member');
  const { agencyEmailDomains: domains } = ctx.settings;
  if (domains.length > 0 && !domains.includes(ctx.user.email.split('@').at(-1)))
    throw new Refusal('domain_not_allowed');
  const values = valuesOf({ ...ctx.body, websiteFeedToken: randomToken(), createdAt: ctx.now });
  const agency = await ctx.db.one(sql`insert into agencies as a ${values} returning ${COLUMNS}`);
  await addMember(ctx, { agencyId: agency.id, role: 'manager' });
  await bookDailyJob(ctx, agency);
  for (const furnish of ctx.offered('newAgency')) await furnish({ ...ctx, agency });
  return agency;
}

export async function editAgency(ctx) {
  const { db, agency } = ctx;
  const before = await db.one(sql`select ${COLUMNS} from agencies a where id = ${agency.id} for no key update`);
  const changes = mergeEdit(before, ctx.body);
  if (Object.keys(changes).length === 0) return before;
  if (changes.firstMandateNumber && (await holdCounter(ctx, MANDATE_COUNTER)) > 0)
    throw new Refusal('register_started');

  const after = await db.one(
    sql`update agencies a set ${assignmentsOf(changes)} where id = ${agency.id} returning ${COLUMNS}`,
  );
  if (changes.timeZone) await bookDailyJob(ctx, after);
  await recordEvent(ctx, 'agency.changed', {
    subjectId: agency.id,
    data: { changes: describeChanges(before, changes) },
  });
  return after;
}
