import { say } from '@linteau/core/language.js';
import { found, invalid } from '@linteau/core/refusal.js';
import { csvDownload } from '../../platform/downloads.js';
import { everyItem, readPage } from '../../platform/paging.js';
import { filtersOf, sql } from '../../platform/sql.js';
import { findImport } from './queries.js';

const SUMMARY_FIELDS = ['firstName', 'name', 'reference', 'address', 'city'];
const LONGEST_SUMMARY = 120;
const HEADINGS = { line: ['Line', 'Ligne'], reason: ['Why it was rejected', 'Motif du rejet'] };

const reportedRows = ({ id }, outcome) => ({
  select: sql`rank as id, line, outcome, cells, problems`,
  from: sql`import_rows r where import_id = ${id} and outcome is not null ${filtersOf('r', { outcome })}`,
  orderBy: ['rank'],
});

const reasonOf = ({ language }, problems) => problems && invalid(problems).describe(language).message;

export async function listRows(ctx) {
  const job = found(await findImport(ctx, ctx.params.id));
  const shown = job.kind === 'contacts' ? SUMMARY_FIELDS.slice(0, 2) : SUMMARY_FIELDS;
  const places = shown.map((name) => job.columns.findIndex(({ field }) => field === name));
  const summaryOf = (cells) =>
    places
      .map((index) => cells[index]?.trim())
      .filter(Boolean)
      .join(job.kind === 'contacts' ? ' ' : ' · ') || cells.filter(Boolean).join(' · ');
  const { items, nextCursor } = await readPage(ctx, reportedRows(job, ctx.query.outcome));
  return {
    items: items.map(({ cells, problems, ...row }) => ({
      ...row,
      summary: summaryOf(cells).slice(0, LONGEST_SUMMARY),
      reason: reasonOf(ctx, problems),
    })),
    nextCursor,
  };
}

/** The rejected rows under the file's own headings, so that they can be mended and imported in turn. */
export async function rejectedRowsCsv(ctx) {
  const job = found(await findImport(ctx, ctx.params.id));
  async function* rows() {
    for await (const { cells, line, problems } of everyItem(ctx, reportedRows(job, 'rejected')))
      yield { ...cells, line, reason: [reasonOf(ctx, problems), ...cells.slice(job.columns.length)].join(' ').trim() };
  }
  const columns = [
    ...job.columns.map(({ heading }, index) => ({ key: String(index), header: heading })),
    ...Object.entries(HEADINGS).map(([key, pair]) => ({ key, header: say(pair, ctx.language) })),
  ];
  return csvDownload(ctx, 'rejected-rows.csv', columns, rows());
}
