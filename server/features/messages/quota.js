import { addDays, instantAt, localDate } from '@linteau/core/dates.js';
import { id } from '@linteau/core/fields.js';
import { inAgency } from '../../platform/context.js';
import { SetupError } from '../../platform/settings.js';
import { sql } from '../../platform/sql.js';
import { releaseHeld } from './stops.js';

/** Anyone can sign up, so all the agencies that nobody has vouched for share this many e-mails a day. */
const SHARED_QUOTA = 200;

// The quota's day is UTC's, since an agency can change its own time zone.
const dayOf = ({ now }) => now.slice(0, 10);

async function allowanceOf({ db, agency, settings }) {
  const { approved } = await db.one(sql`select mail_approved as approved from agencies where id = ${agency.id}`);
  return approved
    ? { approved, holder: agency.id, limit: settings.mailDailyQuota }
    : { approved, holder: 'unapproved', limit: SHARED_QUOTA };
}

export async function readQuota(ctx) {
  const { approved, holder, limit } = await allowanceOf(ctx);
  const row = await ctx.db.one(sql`select used from mail_quotas where holder = ${holder} and day = ${dayOf(ctx)}`);
  return { approved, limit, used: row?.used ?? 0 };
}

function firstMorningOfNextQuota(ctx) {
  const { timeZone } = ctx.agency;
  const reset = `${addDays(dayOf(ctx), 1)}T00:00:00.000Z`;
  return [0, 1]
    .map((days) => instantAt(addDays(localDate(reset, timeZone), days), '08:00', timeZone))
    .find((morning) => morning >= reset);
}

/** Counts one e-mail on the network's server, or gives the stop that makes it wait. */
export async function spendQuota(ctx) {
  const { holder, limit } = await allowanceOf(ctx);
  const spent = await ctx.db.run(sql`insert into mail_quotas as q values (${holder}, ${dayOf(ctx)}, 1)
    on conflict (holder) do update set day = excluded.day, used = case when q.day = excluded.day then q.used + 1 else 1 end
    where q.day <> excluded.day or q.used < ${limit}`);
  return spent ? null : { reason: 'quota', holds: true, until: firstMorningOfNextQuota(ctx) };
}

export const approveFirstAgency = ({ db, agency }) =>
  db.run(
    sql`update agencies set mail_approved = true where id = ${agency.id} and not exists (select from agencies where id <> ${agency.id})`,
  );

const setApproval =
  (approved) =>
  async (services, [agencyId], print) => {
    const agency =
      id.safeParse(agencyId).success &&
      (await services.db.one(
        sql`update agencies set mail_approved = ${approved} where id = ${agencyId} returning name`,
      ));
    if (!agency) throw new SetupError(`No agency has the id ${agencyId}: "npm run admin -- agencies" lists them.`);
    if (approved) await inAgency(services, agencyId, (ctx) => releaseHeld(ctx, 'quota'));
    print(
      approved
        ? `${agency.name} may send ${services.settings.mailDailyQuota} e-mails a day.`
        : `${agency.name} now shares ${SHARED_QUOTA} e-mails a day with the other unapproved agencies.`,
    );
  };

async function listAgencies({ db }, operands, print) {
  const agencies = await db.all(sql`select a.id, a.name, a.mail_approved,
    (select u.email from members m join users u on u.id = m.user_id where m.agency_id = a.id and m.active and m.role = 'manager' order by m.created_at limit 1)
    from agencies a order by a.created_at`);
  for (const { id: agencyId, name, mailApproved, email } of agencies)
    print(`${agencyId}  ${mailApproved ? 'approved  ' : 'unapproved'}  ${name} <${email}>`);
}

export const quotaCommands = [
  { name: 'agencies', operands: [], summary: 'Lists the agencies, and whether each is approved', run: listAgencies },
  {
    name: 'approve-agency',
    operands: ['ID'],
    summary: 'Gives an agency an e-mail quota of its own',
    run: setApproval(true),
  },
  {
    name: 'unapprove-agency',
    operands: ['ID'],
    summary: 'Puts an agency back on the shared e-mail quota',
    run: setApproval(false),
  },
];
