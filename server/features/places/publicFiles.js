import { open } from 'node:fs/promises';
import { resolve } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { from as copyFrom } from 'pg-copy-streams';
import { formatNumber } from '@linteau/core/language.js';
import { readNumber } from '@linteau/core/typed.js';
import { gunzipped } from '../../platform/gunzipped.js';
import { SetupError } from '../../platform/settings.js';
import { columnKey, readTable, TableError } from '../../platform/spreadsheets.js';
import { raw, sql } from '../../platform/sql.js';

const GZIP_MARK = 0x1f8b;
const CHUNK_BYTES = 64 * 1024;
const ROWS_A_REPORT = 100_000;
const MAX_CELL = 200;

export const counted = (count) => formatNumber(count, 'en');

/** A line for each `[reason, count]` whose count is not zero. */
export const leftOutLines = (counts) =>
  counts.filter(([, count]) => count > 0).map(([reason, count]) => `  ${counted(count)} ${reason}`);

/** The bytes of a plain or gzipped file. A relative path starts where the operator typed `npm run`. */
export async function* bytesOfFile(path) {
  const file = await open(resolve(process.env.INIT_CWD ?? '', path));
  try {
    const { buffer } = await file.read(Buffer.alloc(2), 0, 2, 0);
    const bytes = file.createReadStream({ highWaterMark: CHUNK_BYTES });
    yield* buffer.readUInt16BE() === GZIP_MARK ? gunzipped(bytes) : bytes;
  } finally {
    await file.close();
  }
}

/**
 * Gives a function from a row's cells to `{field: text}`, or null when the header lacks a `needed` field.
 * `columns` lists the names that each field goes by.
 */
export function cellReader(header, columns, needed) {
  const indexOf = (field) => columns[field].map((name) => header.indexOf(columnKey(name))).find((index) => index >= 0);
  if (needed.some((field) => indexOf(field) === undefined)) return null;
  const places = Object.keys(columns).map((field) => [field, indexOf(field)]);
  const blank = { ...Object.fromEntries(places.map(([field]) => [field, ''])) };
  return (cells) => {
    const values = { ...blank };
    for (const [field, index] of places) if (cells[index]) values[field] = cells[index].slice(0, MAX_CELL).trim();
    return values;
  };
}

/** `{lat, lng}` from two cells, or null. Files write 0, 0 for "unknown". */
export function readPoint(cells) {
  const [lat, lng] = [cells.lat, cells.lng].map((text) => Number(text.replace(',', '.').replace('−', '-') || NaN));
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0) ? { lat, lng } : null;
}

/** A cell's number, 0 for an empty cell, or NaN. */
export const readFigure = (text) => (/^\d*$/.test(text) ? Number(text) : readNumber(text, { whole: true }));

/** A name on one line, with single spaces. */
export const tidy = (text) =>
  text
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .normalize('NFC')
    .trim();

// COPY's text format gives a meaning to backslashes and control characters, and no address needs either.
const copyCell = (value) =>
  typeof value === 'string' ? value.replace(/[\\\p{Cc}]/gu, ' ') || '\\N' : (value ?? '\\N');

function explain(error, wanted) {
  if (error instanceof TableError)
    return error.line ? `a quotation mark on line ${error.line} is never closed.` : `this is not ${wanted}`;
  if (error.code?.startsWith('Z_')) return 'the file is damaged or cut short. Download it again.';
  return ['open', 'read'].includes(error.syscall) ? `the file cannot be read (${error.code}).` : null;
}

/**
 * Streams a file into the temporary table `staged`, which lasts as long as the transaction, and counts its rows.
 * `readerOf` is readTable's, and its reader gives a row's values in the order of `columns`, or nothing to leave it out.
 */
export async function stageFile(db, chunks, { columns, readerOf, wanted, print }) {
  let rowCount = 0;
  async function* lines() {
    for await (const rows of readTable(chunks, readerOf)) {
      const reports = Math.floor(rowCount / ROWS_A_REPORT) + 1;
      rowCount += rows.length;
      if (rowCount >= reports * ROWS_A_REPORT) print(`${counted(reports * ROWS_A_REPORT)} rows read…`);
      const text = rows.reduce((all, row) => (row ? `${all}${row.map(copyCell).join('\t')}\n` : all), '');
      if (text) yield text;
    }
  }
  // Two loads at once would each replace only what was there before both.
  await db.run(sql`select pg_advisory_xact_lock(hashtext('public data'))`);
  await db.run(sql`set local work_mem = '64MB'`);
  await db.run(sql`create temporary table staged (${raw(columns)}) on commit drop`);
  try {
    await pipeline(lines, db.client.query(copyFrom('copy staged from stdin')));
  } catch (error) {
    const cause = explain(error, wanted);
    throw cause ? new SetupError(`Nothing was loaded: ${cause}`) : error;
  }
  return rowCount;
}
