import { pipeline, Readable } from 'node:stream';
import { stringify } from 'csv-stringify';
import { RawAnswer } from './http/answers.js';

/** A file to save. Its name is ours, never a user's text. */
export const download = (name, type, body) =>
  new RawAnswer({
    type,
    body,
    headers: { 'content-disposition': `attachment; filename="${name}"`, 'cache-control': 'no-store' },
  });

/** Rows as French Excel opens them, with formulas kept as text. `columns` maps each row's keys to headings. */
export function csvStream({ log }, columns, rows) {
  const writer = stringify({
    columns,
    header: true,
    bom: true,
    delimiter: ';',
    record_delimiter: 'windows',
    quoted_match: /[\r\n]/,
    escape_formulas: true,
    cast: { number: (value) => ({ value: String(value).replace('.', ','), escape_formulas: false }) },
  });
  return pipeline(Readable.from(rows), writer, (err) => err && log.warn({ err }, 'export cut short'));
}

export const csvDownload = (ctx, name, columns, rows) =>
  download(name, 'text/csv; charset=utf-8', csvStream(ctx, columns, rows));
