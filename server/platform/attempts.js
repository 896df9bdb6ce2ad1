import { later } from '@linteau/core/dates.js';
import { Refusal } from '@linteau/core/refusal.js';
import { sql } from './sql.js';

const keyOf = (ctx, limit) => ctx.secrets.digest('attempt', limit.name, limit.by(ctx));

/** Counts a try against `{name, by(ctx), max, minutes}`. The count is in the database, so all processes share it. */
export async function countAttempt(ctx, limit) {
  const { count, expiresAt } = await ctx.db.one(sql`
    insert into attempts as a values (${keyOf(ctx, limit)}, 1, ${later(ctx.now, limit.minutes, 'minute')})
    on conflict (key) do update set
      count = case when a.expires_at <= ${ctx.now} then 1 else a.count + 1 end,
      expires_at = case when a.expires_at <= ${ctx.now} then excluded.expires_at else a.expires_at end
    returning count, expires_at`);
  if (count <= limit.max) return;
  const minutes = Math.ceil((Date.parse(expiresAt) - Date.parse(ctx.now)) / 60_000);
  throw new Refusal('too_many_attempts', { params: { minutes } });
}

export const forgetAttempts = (ctx, limit) => ctx.db.run(sql`delete from attempts where key = ${keyOf(ctx, limit)}`);
