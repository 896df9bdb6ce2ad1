import { Readable } from 'node:stream';
import { stringify } from 'csv-stringify/sync';
import { RawAnswer } from './http/answers.js';

const ITEMS_A_CHUNK = 500;

const withComma = (number) => String(number).replace('.', ',');
const FRENCH_EXCEL = {
  delimiter: ';',
  record_delimiter: 'windows',
  quoted_match: /[\r\n]/,
  escape_formulas: true,
  cast: { number: (value) => (value < 0 ? { value: withComma(value), escape_formulas: false } : withComma(value)) },
};

/** A file to save. Its name is ours, never a user's text. */
export const download = (name, type, body) =>
  new RawAnswer({
    type,
    body,
    headers: { 'content-disposition': `attachment; filename="${name}"`, 'cache-control': 'no-store' },
  });

/** Items in lists of a few hundred: a socket or a compressor takes as long over one line as over many. */
export async function* inChunks(items) {
  const chunk = [];
  for await (const item of items) if (chunk.push(item) === ITEMS_A_CHUNK) yield chunk.splice(0);
  if (chunk.length > 0) yield chunk;
}

/** Rows as French Excel opens them, with formulas kept as text. `columns` maps each row's keys to headings. */
export function csvStream({ log }, columns, rows) {
  async function* parts() {
    yield stringify([], { ...FRENCH_EXCEL, columns, header: true, bom: true });
    for await (const chunk of inChunks(rows)) yield stringify(chunk, { ...FRENCH_EXCEL, columns });
  }
  return Readable.from(parts(), { objectMode: false }).on('error', (err) => log.warn({ err }, 'export cut short'));
}

export const csvDownload = (ctx, name, columns, rows) =>
  download(name, 'text/csv; charset=utf-8', csvStream(ctx, columns, rows));
