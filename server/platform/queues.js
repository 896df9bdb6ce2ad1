import { later } from '@linteau/core/dates.js';
import { empty, raw, sql } from './sql.js';

// A queue is `{name, lanes, runNext(services)}`, where runNext does one due piece of work and says whether it
// found any. Rows are the truth and jobs are nudges: a lost nudge only means waiting for the next sweep.

const LEASE_SECONDS = 30;

export const nudgeCall = (queueName, afterSeconds = 0) =>
  sql`(graphile_worker.add_job(${queueName}, max_attempts => 1, run_at => clock_timestamp() + make_interval(secs => ${afterSeconds}))).id`;

/** Wakes a queue once the transaction has committed. */
export const nudge = (db, queueName, afterSeconds) => db.run(sql`select ${nudgeCall(queueName, afterSeconds)}`);

/**
 * For work that waits on the outside: takes the table's longest-due row, counts the attempt, and pushes `due_at`
 * ahead for as long as `work(row)` runs, so that a killed process frees it. The work settles the row, by deleting it
 * or by setting `due_at`. `among` adds conditions on the row.
 */
export async function leaseNext({ db, clock, log }, tableName, work, among = empty) {
  const table = raw(tableName);
  const leaseEnd = () => later(clock(), LEASE_SECONDS, 'second');
  const row = await db.one(
    sql`update ${table} set due_at = ${leaseEnd()}, attempts = attempts + 1
      where id = (select id from ${table} where due_at <= ${clock()} ${among} order by due_at limit 1 for update skip locked)
      returning *`,
    { replan: true },
  );
  if (!row) return false;

  let heldUntil = row.dueAt;
  async function renew() {
    const next = leaseEnd();
    // Matching the old end keeps a late renewal off a row that has just been settled.
    if (await db.run(sql`update ${table} set due_at = ${next} where id = ${row.id} and due_at = ${heldUntil}`))
      heldUntil = next;
  }
  const timer = setInterval(
    () => renew().catch((err) => log.warn({ err }, 'lease not renewed')),
    (LEASE_SECONDS * 1000) / 3,
  );
  try {
    await work(row);
  } finally {
    clearInterval(timer);
  }
  return true;
}

/** Works until no queue has anything due, so that commands and tests never have to sleep. */
export async function drain(services, queues) {
  let worked = true;
  while (worked) {
    worked = false;
    for (const queue of queues) {
      while (await queue.runNext(services)) worked = true;
    }
  }
}
