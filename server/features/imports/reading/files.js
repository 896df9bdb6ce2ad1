import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import AdmZip from 'adm-zip';
import { IMPORT_LIMITS } from '@linteau/core/imports.js';
import { Refusal } from '@linteau/core/refusal.js';
import { MEGABYTE } from '../../../platform/http/input.js';
import { readTable, readUnderHeader, textOf } from '../../../platform/spreadsheets.js';
import { orDamaged } from '../../sharing/readers/archive.js';
import { stockRows } from './stock.js';

export const CHUNK_BYTES = 64 * 1024;
const LIGHT_BYTES = MEGABYTE;
const HEAP_MEGABYTES = { light: 48, heavy: 400 };
const SIGNATURES = {
  PDF: '%PDF',
  JPEG: '\xff\xd8\xff',
  PNG: '\x89PNG',
  GIF: 'GIF8',
  gzip: '\x1f\x8b',
  RAR: 'Rar!',
  RTF: '{\\rtf',
  vCard: 'BEGIN:VCARD',
};
const PICTURE = /^(?!xl\/|__MACOSX)\P{Cc}{1,200}\.(jpe?g|png|webp)$/iu;
const OLD_OFFICE = '\xd0\xcf\x11\xe0';

const startsWith = (bytes, signature) => bytes.toString('latin1', 0, signature.length) === signature;
const notATable = (format) => new Refusal('not_a_table', { params: { format } });
const tooLarge = () => new Refusal('import_unpacks_too_large', { params: IMPORT_LIMITS });

/** `zip`, `stock` or `text`, by a file's first bytes. Any other kind of file is refused by name. */
export function shapeOf(head, kind) {
  if (startsWith(head, 'PK\x03\x04')) return 'zip';
  if (startsWith(head, OLD_OFFICE)) throw new Refusal('unread_workbook');
  const format = Object.keys(SIGNATURES).find((name) => startsWith(head, SIGNATURES[name]));
  if (format) throw notATable(format);
  const text = textOf(head.subarray(0, CHUNK_BYTES));
  if (!text.trim()) throw new Refusal('import_without_rows');
  if (/^\s*(\[\s*)?\{\s*"/.test(text)) throw notATable('JSON');
  if (!/^\s*</.test(text) && !text.includes('"!#"')) return 'text';
  if (kind === 'contacts') throw new Refusal('stock_is_not_contacts');
  return 'stock';
}

function openZip(bytes) {
  const members = orDamaged(() => new AdmZip(bytes).getEntries());
  const size = members.reduce((sum, { header }) => sum + header.size, 0);
  if (size > IMPORT_LIMITS.unpackedMegabytes * MEGABYTE) throw tooLarge();
  return { members, size };
}

/** Whether the API can open a file without stalling or swelling. `read()` gives its bytes. */
export const isLight = async ({ shape, size, read }) =>
  shape === 'text' || (size <= LIGHT_BYTES && (shape === 'stock' || openZip(await read()).size <= LIGHT_BYTES));

// In a thread with a bounded heap, since one far cell makes a small sheet a huge one.
async function readWorkbook(bytes, { members, size }) {
  // This proves the declared sizes, which the workbook's reader takes on trust.
  for (const member of members) orDamaged(() => member.getData());
  const thread = new Worker(new URL('./workbookThread.js', import.meta.url), {
    workerData: bytes,
    resourceLimits: { maxOldGenerationSizeMb: HEAP_MEGABYTES[size <= LIGHT_BYTES ? 'light' : 'heavy'] },
  });
  try {
    return (await once(thread, 'message'))[0];
  } catch (cause) {
    throw Object.assign(cause.code === 'ERR_WORKER_OUT_OF_MEMORY' ? tooLarge() : new Refusal('damaged_archive'), {
      cause,
    });
  }
}

function* parseEach(batches) {
  for (const batch of batches) yield JSON.parse(batch);
}

function* chunksOf(bytes) {
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) yield bytes.subarray(start, start + CHUNK_BYTES);
}

const stockTables = (bytes) => [(readerOf) => readUnderHeader(stockRows(bytes), readerOf)];

async function tablesOfZip(bytes, kind) {
  const zip = openZip(bytes);
  const find = (pattern) => zip.members.find(({ entryName }) => pattern.test(entryName));
  if (find(/^xl\/workbook\.xml$/))
    return (await readWorkbook(bytes, zip)).map((sheet) => (readerOf) => readUnderHeader(parseEach(sheet), readerOf));
  if (find(/^word\//)) throw notATable('Word');
  if (find(/^(mimetype$|Index\/|xl\/)/)) throw new Refusal('unread_workbook');

  const member = [new RegExp(`^${kind}\\.csv$`), /(^|\/)annonces\.csv$/i, /^(?!__MACOSX).*\.(csv|xml)$/i]
    .map(find)
    .find(Boolean);
  const inner = member && orDamaged(() => member.getData());
  if (!inner || shapeOf(inner, kind) === 'zip') throw notATable('zip');
  return tablesOf(fileOfBytes(inner, kind), kind);
}

/** `{name, bytes}` of each photo in a zip. */
export function* picturesIn(bytes) {
  for (const member of openZip(bytes).members.filter(({ entryName }) => PICTURE.test(entryName)))
    yield { name: member.entryName, bytes: orDamaged(() => member.getData()) };
}

export const fileOfBytes = (bytes, kind) => ({
  shape: shapeOf(bytes, kind),
  read: () => bytes,
  chunks: () => chunksOf(bytes),
});

/** The tables that a file may hold, such as a workbook's sheets. Each takes `readTable`'s `readerOf`, and can be read again. */
export async function tablesOf({ shape, read, chunks }, kind) {
  if (shape === 'text') return [(readerOf) => readTable(chunks(), readerOf)];
  return shape === 'stock' ? stockTables(await read()) : tablesOfZip(await read(), kind);
}
