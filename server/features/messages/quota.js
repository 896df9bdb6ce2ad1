import { addDays, instantAt, localDate } from '@linteau/core/dates.js';
import { MORNING } from '../../platform/daily.js';
import { sql } from '../../platform/sql.js';

/** Anyone can sign up, so all the agencies that nobody has vouched for share this many e-mails a day. */
export const SHARED_QUOTA = 200;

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
    .map((days) => instantAt(addDays(localDate(reset, timeZone), days), MORNING, timeZone))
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
