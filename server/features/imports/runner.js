import { missingFields, rowsSeen } from '@linteau/core/imports.js';
import { invalid, Refusal } from '@linteau/core/refusal.js';
import { agencyContext, inAgency, takeTurn } from '../../platform/context.js';
import { sql } from '../../platform/sql.js';
import { leaseInTurns } from '../../platform/turns.js';
import { IMPORTERS, readBatch, reportBatch, settingOf } from './batches.js';
import { createDirectory } from './directory.js';
import { findImport, writeImport } from './queries.js';
import { stageStoredFile } from './staging.js';

const MAX_FRUITLESS_ATTEMPTS = 5;
const NEXT_STATES = { checking: 'ready', importing: 'done' };

const newMemory = () => ({ directory: createDirectory(), propertyKeys: new Set() });

export function requireFields(job) {
  const missing = missingFields(job);
  if (missing.length > 0) throw invalid(Object.fromEntries(missing.map((field) => [field, 'no_column'])));
}

/** One batch, whole or not at all. Says whether the work goes on. */
async function settleBatch(ctx, { job: begun, member }, rows, memory) {
  await takeTurn(ctx, 'imports');
  const job = await findImport(ctx, begun.id, { lock: true });
  if (job?.revision !== begun.revision || rowsSeen(job) !== rows[0]?.rank - 1) return false;

  const { judge, write } = IMPORTERS[job.kind];
  const sound = rows.filter(({ outcome }) => !outcome);
  await judge(ctx, sound, memory);
  if (job.state === 'importing') await write({ ...ctx, member }, job, sound);
  const counts = await reportBatch(ctx, job, rows);
  const isLast = rowsSeen(counts) === job.rowCount;
  await writeImport(ctx, job.id, {
    ...counts,
    attempts: 0,
    ...(isLast && { state: NEXT_STATES[job.state], dueAt: null }),
  });
  return !isLast;
}

// Until its statistics have seen a new agency, PostgreSQL expects one row of it, and reads them all to find each one.
const teachPlanner = ({ db }) =>
  db.run(sql`analyze (skip_locked) contacts (agency_id), criteria (agency_id), properties (agency_id)`);

// A check does what the import will do, less the writing, so it has to remember the rows that it has seen.
async function workThrough(services, agencyId, id) {
  const ctx = await agencyContext(services, services.db, agencyId);
  const job = await findImport(ctx, id);
  if (!NEXT_STATES[job?.state]) return;
  if (job.state === 'importing') requireFields(job);
  const setting = await settingOf(ctx, job);
  const checked = job.state === 'checking' ? newMemory() : null;
  let [goesOn, rows] = [true, await readBatch(ctx, setting, rowsSeen(job))];
  while (goesOn && rows.length > 0) {
    const batch = rows;
    // The next batch is read while the database takes this one.
    [goesOn, rows] = await Promise.all([
      inAgency(services, agencyId, (inTransaction) =>
        settleBatch(inTransaction, setting, batch, checked ?? newMemory()),
      ),
      readBatch(ctx, setting, batch.at(-1).rank),
    ]);
    if (goesOn && !checked && batch[0].rank === 1) await teachPlanner(services);
  }
}

async function runImport(services, job) {
  const { id, agencyId } = job;
  try {
    if (job.attempts > MAX_FRUITLESS_ATTEMPTS) throw new Refusal('import_stopped');
    if (job.rowCount === 0) await inAgency(services, agencyId, (ctx) => stageStoredFile(ctx, job));
    await workThrough(services, agencyId, id);
  } catch (error) {
    // A record that has just been merged or erased is no reason to stop: the batch is tried again.
    if (!(error instanceof Refusal) || error.code === 'not_found') throw error;
    const { code, params, problems } = error;
    await inAgency(services, agencyId, async (ctx) => {
      await ctx.db.run(sql`delete from import_files where import_id = ${id}`);
      await ctx.db.run(
        sql`update imports set (imported, merged, rejected) = (0, 0, 0) where id = ${id} and state = 'checking'`,
      );
      await writeImport(ctx, id, { state: 'failed', dueAt: null, failure: { code, params, problems } });
    });
  }
}

export const importQueue = {
  name: 'imports',
  lanes: 2,
  runNext: leaseInTurns('imports', runImport, { lanesPerAgency: 1 }),
};
