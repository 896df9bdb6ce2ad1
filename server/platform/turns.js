import { leaseNext } from './queues.js';
import { raw, sql } from './sql.js';

const LOWEST_ID = '00000000-0000-0000-0000-000000000000';

/**
 * A queue's `runNext` that serves agencies in rotation, and lets none take every lane, so that neither a long backlog
 * nor a dead server holds up the others. The table needs an index on `(agency_id, due_at)`.
 */
export function inTurns(table, runNextOf, { lanesPerAgency }) {
  const lanesOf = new Map();
  let lastServed = LOWEST_ID;
  const isFull = (agencyId) => lanesOf.get(agencyId) >= lanesPerAgency;

  function count(agencyId, step) {
    const lanes = (lanesOf.get(agencyId) ?? 0) + step;
    if (lanes === 0) lanesOf.delete(agencyId);
    else lanesOf.set(agencyId, lanes);
  }

  async function nextAgency({ db, clock }, passed) {
    const after = (agencyId) => sql`(select agency_id from ${raw(table)}
      where due_at <= ${clock()} and agency_id > ${agencyId} and agency_id <> all (${passed}::uuid[]) order by agency_id, due_at limit 1)`;
    return (await db.one(sql`${after(lastServed)} union all ${after(LOWEST_ID)} limit 1`))?.agencyId;
  }

  async function serve(services, agencyId) {
    lastServed = agencyId;
    count(agencyId, 1);
    try {
      return await runNextOf(services, agencyId);
    } finally {
      count(agencyId, -1);
    }
  }

  return async function runNext(services) {
    const passed = [...lanesOf.keys()].filter(isFull);
    for (;;) {
      const agencyId = await nextAgency(services, passed);
      if (!agencyId) return false;
      if (!isFull(agencyId) && (await serve(services, agencyId))) return true;
      passed.push(agencyId);
    }
  };
}

/** The same rotation for rows that are leased, each handed to `work(services, row)`. */
export const leaseInTurns = (table, work, options) =>
  inTurns(
    table,
    (services, agencyId) => leaseNext(services, table, (row) => work(services, row), sql`and agency_id = ${agencyId}`),
    options,
  );
