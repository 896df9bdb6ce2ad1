import { createReadStream } from 'node:fs';
import { readFile, stat } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { cleanText } from '@linteau/core/fields.js';
import { IMPORT_LIMITS } from '@linteau/core/imports.js';
import { Refusal } from '@linteau/core/refusal.js';
import { isMonthFirst } from '@linteau/core/typedDates.js';
import { MEGABYTE } from '../../platform/http/input.js';
import { TableError } from '../../platform/spreadsheets.js';
import { sql, valuesOf } from '../../platform/sql.js';
import { writeImport } from './queries.js';
import { CHUNK_BYTES, fileOfBytes, isLight, picturesIn, shapeOf, tablesOf } from './reading/files.js';
import { guessFields, HEADER_TESTS } from './reading/headings.js';

const LONGEST_HEADING = 200;

// PostgreSQL takes no NUL, and an escape that stands for a backslash must not be taken for the start of one.
const storable = (rows) =>
  JSON.stringify(rows).replace(/\\(?:\\|u0000|ud[89a-f]..)/g, (escape) => (escape.length > 2 ? '' : escape));

async function stageTable(ctx, job, table, isHeader) {
  let headings;
  function readerOf(keys, cells) {
    if (cells.length > IMPORT_LIMITS.columns) throw new Refusal('import_too_wide', { params: IMPORT_LIMITS });
    headings = cells.map((cell) => cleanText(cell.slice(0, LONGEST_HEADING)));
    return isHeader(job.kind, headings) ? (row) => row : undefined;
  }
  const isHeaderAgain = ({ cells }) => headings.every((heading, index) => cells[index]?.trim() === heading);

  const monthFirst = new Set();
  let rowCount = 0;
  for await (const batch of table(readerOf)) {
    const rows = batch.filter((row) => !isHeaderAgain(row)).map((row) => ({ rank: (rowCount += 1), ...row }));
    if (rowCount > IMPORT_LIMITS.rows) throw new Refusal('import_too_long', { params: IMPORT_LIMITS });
    for (const { cells } of rows) cells.forEach((cell, index) => isMonthFirst(cell) && monthFirst.add(index));
    await ctx.db.run(sql`insert into import_rows (agency_id, import_id, rank, line, cells, faults)
      select ${ctx.agency.id}, ${job.id}, * from json_to_recordset(${storable(rows)}) as given (rank int, line int, cells json, faults json)`);
  }
  if (rowCount === 0) throw new Refusal('import_without_rows');
  const columns = guessFields(job.kind, headings).map((field, index) => ({
    heading: headings[index],
    field,
    monthFirst: monthFirst.has(index),
  }));
  await writeImport(ctx, job.id, { rowCount, columns: JSON.stringify(columns) });
}

async function stageFile(ctx, job, file) {
  const tables = await tablesOf(file, job.kind);
  if (job.kind === 'properties' && file.shape === 'zip') {
    for (const picture of picturesIn(await file.read()))
      await ctx.db.run(
        sql`insert into import_pictures ${valuesOf({ agencyId: ctx.agency.id, importId: job.id, ...picture })} on conflict do nothing`,
      );
  }
  for (const isHeader of HEADER_TESTS) {
    for (const table of tables) {
      try {
        return await stageTable(ctx, job, table, isHeader);
      } catch (error) {
        if (!(error instanceof TableError)) throw error;
        if (error.code === 'openQuote') throw new Refusal('import_open_quote', { params: { line: error.line } });
      }
    }
  }
  throw new Refusal('import_without_header');
}

/** Stores an upload's rows and guessed columns or, if it is heavy, its bytes for the job process. */
export async function stageUpload(ctx, job, path) {
  const file = {
    shape: shapeOf(await buffer(createReadStream(path, { end: CHUNK_BYTES - 1 })), job.kind),
    size: (await stat(path)).size,
    read: () => readFile(path),
    chunks: (highWaterMark = CHUNK_BYTES) => createReadStream(path, { highWaterMark }),
  };
  if (await isLight(file)) return stageFile(ctx, job, file);
  let rank = 0;
  for await (const bytes of file.chunks(MEGABYTE))
    await ctx.db.run(
      sql`insert into import_files ${valuesOf({ agencyId: ctx.agency.id, importId: job.id, rank: (rank += 1), bytes })}`,
    );
}

export async function stageStoredFile(ctx, job) {
  const parts = await ctx.db
    .all(sql`with taken as (delete from import_files where import_id = ${job.id} returning rank, bytes)
    select bytes from taken order by rank`);
  if (parts.length > 0)
    await stageFile(ctx, job, fileOfBytes(Buffer.concat(parts.map(({ bytes }) => bytes)), job.kind));
}
