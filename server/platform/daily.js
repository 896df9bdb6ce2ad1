import { addDays, instantAt, later } from '@linteau/core/dates.js';
import { inAgency } from './context.js';
import { retryingDeadlocks } from './deadlocks.js';
import { sql } from './sql.js';

export const MORNING = '08:00';
const RETRY_MINUTES = 10;

function nextMorning({ now, today, agency }) {
  const thisMorning = instantAt(today, MORNING, agency.timeZone);
  return thisMorning > now ? thisMorning : instantAt(addDays(today, 1), MORNING, agency.timeZone);
}

/** Books the daily job for the agency's own next morning. */
export const scheduleDaily = (ctx) =>
  ctx.db.run(sql`
    insert into daily_runs as d (agency_id, due_at) values (${ctx.agency.id}, ${nextMorning(ctx)})
    on conflict (agency_id) do update set due_at = excluded.due_at where d.due_at > ${ctx.now}`);

// Steps look at what is due, not at what day it is, so a repeated run adds nothing and a late one catches up.
async function runSteps(ctx) {
  await ctx.db.run(
    sql`update daily_runs set due_at = ${nextMorning(ctx)}, succeeded_at = ${ctx.now} where agency_id = ${ctx.agency.id}`,
  );
  for (const step of ctx.offered('daily')) await step(ctx);
}

const runDailyOf = (services, agencyId) => retryingDeadlocks(() => inAgency(services, agencyId, runSteps));

/** Runs the daily job now for every agency. One that fails does not stop the others. */
export async function runDailyEverywhere(services) {
  const agencies = await services.db.all(sql`select id from agencies order by created_at`);
  let failed = 0;
  for (const { id } of agencies) {
    await runDailyOf(services, id).catch((err) => {
      services.log.error({ err, agencyId: id }, 'daily job failed');
      failed += 1;
    });
  }
  return { agencies: agencies.length, failed };
}

async function runNextDaily(services) {
  const now = services.clock();
  const due = await services.db.one(sql`
    update daily_runs set due_at = ${later(now, RETRY_MINUTES, 'minute')}
    where agency_id = (select agency_id from daily_runs where due_at <= ${now} order by due_at limit 1 for update skip locked)
    returning agency_id`);
  if (!due) return false;
  await runDailyOf(services, due.agencyId);
  return true;
}

export const dailyQueue = { name: 'daily', lanes: 2, runNext: runNextDaily };
