import { Readable } from 'node:stream';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { fold } from '@linteau/core/text.js';

const SAMPLE_BYTES = 64 * 1024;
const MAX_ROW_CHARACTERS = 1_000_000;
const MAX_ROWS_ABOVE_HEADER = 20;
const DELIMITERS = [',', ';', '\t', '|'];
// chardet's other answers are 8-bit character sets, of which French spreadsheets write one.
const UNICODE = { ASCII: 'utf8', 'UTF-8': 'utf8', 'UTF-16LE': 'utf16le', 'UTF-16BE': 'utf16be' };

const encodingOf = (bytes) => UNICODE[chardet.detect(bytes.subarray(0, SAMPLE_BYTES))] ?? 'windows-1252';

export const textOf = (bytes) => iconv.decode(bytes, encodingOf(bytes));

/** A file that is no table. `code` is `openQuote`, with its `line`, or `noHeader`. */
export class TableError extends Error {
  constructor(code, line) {
    super(code);
    Object.assign(this, { code, line });
  }
}

// Papa Parse takes one kind of line end, and files that were joined together have several.
async function* decode(chunks) {
  let decoder;
  for await (const bytes of chunks) {
    decoder ??= iconv.getDecoder(encodingOf(bytes));
    yield decoder.write(bytes).replace(/\r\n?/g, '\n');
  }
}

// Papa Parse guesses from the header alone where there is one: a title above it, or decimal commas below, mislead it.
function delimiterOf(text, isHeader) {
  const guess = (sample) => Papa.parse(sample, { delimitersToGuess: DELIMITERS, skipEmptyLines: true, preview: 1 });
  const lines = text.split('\n', MAX_ROWS_ABOVE_HEADER).map(guess);
  return (lines.find(({ data: [cells = []] }) => cells.length > 1 && isHeader(cells)) ?? guess(text)).meta.delimiter;
}

/** The rows of a CSV file, as batches of `{line, cells}`, less the blank ones. `chunks` is a stream or a list of buffers. */
async function* readRows(chunks, isHeader) {
  const text = Readable.from(decode(chunks), { highWaterMark: 1 });
  const parsed = new Readable({ objectMode: true, highWaterMark: 1, read: () => text.resume() });
  let [characters, line] = [0, 0];
  text.on('data', (part) => (characters += part.length));
  Papa.parse(text, {
    delimiter: (sample) => delimiterOf(sample, isHeader),
    newline: '\n',
    chunk: (result) => parsed.push({ ...result, unread: characters - result.meta.cursor }) || text.pause(),
    complete: () => parsed.push(null),
    error: (error) => parsed.destroy(error),
  });

  try {
    for await (const { data, errors, unread } of parsed) {
      // A quote that is never closed swallows the rows after it.
      const broken = errors.find(
        ({ type, row }) => type === 'Quotes' && data[row]?.some((cell) => /[\r\n]/.test(cell)),
      );
      const rows = data.slice(0, broken?.row).map((cells) => ({ line: (line += 1), cells }));
      yield rows.filter(({ cells }) => cells.some((cell) => cell.trim()));
      if (broken || unread > MAX_ROW_CHARACTERS) throw new TableError('openQuote', line + 1);
    }
  } finally {
    text.destroy();
  }
}

/** The one spelling under which a column is looked for: `Code postal` and `code_postal` are both `codepostal`. */
export const columnKey = (name) => fold(name).replaceAll(' ', '');

/**
 * Batches of what batches of rows mean. `readerOf(columnKeys, cells)` is asked about the first rows in turn, and gives
 * nothing until it sees the header. It then gives the function that reads each `{line, cells}` below.
 */
export async function* readUnderHeader(batches, readerOf) {
  let read;
  for await (const rows of batches) {
    while (!read && rows.length > 0) {
      const { line, cells } = rows.shift();
      if (line > MAX_ROWS_ABOVE_HEADER) throw new TableError('noHeader');
      read = readerOf(cells.map(columnKey), cells);
    }
    if (read) yield rows.map(read);
  }
  if (!read) throw new TableError('noHeader');
}

/** The same for a CSV file. */
export const readTable = (chunks, readerOf) =>
  readUnderHeader(
    readRows(chunks, (cells) => readerOf(cells.map(columnKey), cells)),
    readerOf,
  );
