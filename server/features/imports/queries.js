import { importSummary, isCommitted } from '@linteau/core/imports.js';
import { found, Refusal } from '@linteau/core/refusal.js';
import { readPage } from '../../platform/paging.js';
import { assignmentsOf, columnsOf, sql, when } from '../../platform/sql.js';

const EXAMPLE = { rows: 20, characters: 80 };

export const findImport = ({ db, agency }, id, { lock = false } = {}) =>
  db.one(
    sql`select * from imports where agency_id = ${agency.id} and id = ${id} ${when(lock, sql`for no key update`)}`,
  );

export const writeImport = ({ db, agency }, id, changes) =>
  db.run(sql`update imports set ${assignmentsOf(changes)} where agency_id = ${agency.id} and id = ${id}`);

export const listImports = (ctx) =>
  readPage(ctx, {
    select: columnsOf(importSummary, 'i'),
    from: sql`imports i where agency_id = ${ctx.agency.id}`,
    orderBy: ['i.created_at', 'i.id'],
    descending: true,
  });

export async function describeImport(ctx, id) {
  const job = found(await findImport(ctx, id));
  const { waiting, rows } = await ctx.db.one(sql`select
    (select coalesce(sum(cardinality(urls)), 0) from import_photos where import_id = ${id}) as waiting,
    array(select cells from import_rows where import_id = ${id} and rank <= ${isCommitted(job) ? 0 : EXAMPLE.rows} order by rank) as rows`);
  const exampleAt = (index) => rows.find((cells) => cells[index]?.trim())?.[index].slice(0, EXAMPLE.characters) ?? null;
  return {
    ...importSummary.parse(job),
    contactKind: job.contactKind,
    mandateMonths: job.mandateMonths,
    columns: job.columns.map(({ heading, field }, index) => ({ heading, field, example: exampleAt(index) })),
    photos: { waiting, fetched: job.photosFetched, failed: job.photosFailed },
    error: job.failure && new Refusal(job.failure.code, job.failure).describe(ctx.language).message,
  };
}
