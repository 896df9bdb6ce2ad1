import { cleanText } from '@linteau/core/fields.js';
import { IMPORT_FIELDS, isCommitted, JOINED_FIELDS, rowsSeen } from '@linteau/core/imports.js';
import { found, invalid, Refusal } from '@linteau/core/refusal.js';
import { nudge } from '../../platform/queues.js';
import { sql, valuesOf } from '../../platform/sql.js';
import { releaseHeld } from '../messages/stops.js';
import { reviewStock } from '../publishing/reviews.js';
import { refreshShare } from '../sharing/shares.js';
import { releaseCheck } from './holds.js';
import { describeImport, findImport, writeImport } from './queries.js';
import { importQueue, requireFields } from './runner.js';
import { stageUpload } from './staging.js';

const LONGEST_FILE_NAME = 200;

const lockImport = async (ctx) => found(await findImport(ctx, ctx.params.id, { lock: true }));

export async function startImport(ctx) {
  const { db, agency, member, now, file, query } = ctx;
  const fileName = cleanText((file.name ?? '').slice(-LONGEST_FILE_NAME));
  const row = {
    agencyId: agency.id,
    memberId: member.id,
    kind: query.kind,
    fileName,
    state: 'checking',
    dueAt: now,
    createdAt: now,
  };
  const job = await db.one(sql`insert into imports ${valuesOf(row)} returning id, kind`);
  await stageUpload(ctx, job, file.path);
  await nudge(db, importQueue.name);
  return describeImport(ctx, job.id);
}

async function startOver(ctx, job, changes) {
  const fresh = { revision: job.revision + 1, imported: 0, merged: 0, rejected: 0, attempts: 0, dueAt: ctx.now };
  await writeImport(ctx, job.id, { ...fresh, ...changes });
  await nudge(ctx.db, importQueue.name);
  return describeImport(ctx, job.id);
}

function withFields({ kind, columns }, fields) {
  const named = fields.filter(Boolean);
  if (fields.length !== columns.length || named.some((field) => !IMPORT_FIELDS[kind].includes(field)))
    throw invalid({ columns: 'malformed' });
  const single = named.filter((field) => !JOINED_FIELDS.includes(field));
  if (new Set(single).size < single.length) throw invalid({ columns: 'column_twice' });
  return JSON.stringify(columns.map((column, index) => ({ ...column, field: fields[index] })));
}

export async function editImport(ctx) {
  const job = await lockImport(ctx);
  if (isCommitted(job)) throw new Refusal('import_started');
  const { columns, ...settings } = ctx.body;
  return startOver(ctx, job, { ...settings, columns: columns && withFields(job, columns), state: 'checking' });
}

export async function commitImport(ctx) {
  const job = await lockImport(ctx);
  if (isCommitted(job)) return describeImport(ctx, job.id);
  if (job.rowCount > 0) requireFields(job);
  return startOver(ctx, job, { state: 'importing', memberId: ctx.member.id });
}

async function releaseStock(ctx, job) {
  const imported = sql`agency_id = ${ctx.agency.id} and import_id = ${job.id}`;
  // Sellers' reports count from this day, and would have nothing to say of the days before it.
  await ctx.db.run(sql`update properties set listed_at = ${ctx.now} where ${imported} and status = 'available'`);
  const shared = await ctx.db.all(sql`select id from properties where ${imported} and shared_scope <> 'none'`);
  for (const { id } of shared) await refreshShare(ctx, { propertyId: id, data: {} });
  await reviewStock(ctx);
}

export async function releaseImport(ctx) {
  const job = await lockImport(ctx);
  if (!['done', 'failed'].includes(job.state)) throw new Refusal('import_unfinished');
  if (!job.releasedAt) {
    await writeImport(ctx, job.id, { releasedAt: ctx.now });
    await releaseHeld(ctx, releaseCheck.reason);
    if (job.kind === 'properties') await releaseStock(ctx, job);
  }
  return describeImport(ctx, job.id);
}

export async function discardImport(ctx) {
  const job = await lockImport(ctx);
  if (isCommitted(job) && (job.state !== 'failed' || rowsSeen(job) > 0)) throw new Refusal('import_started');
  await ctx.db.run(sql`delete from imports where id = ${job.id}`);
  return { id: job.id };
}
