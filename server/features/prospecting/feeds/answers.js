import { MAPPED_FIELDS } from '@linteau/core/prospecting/feeds.js';
import { columnKey, readTable, textOf } from '../../../platform/spreadsheets.js';

const JSON_START = /^\s*[[{]/;

/** What a table may call its columns, with no field map. */
const OTHER_NAMES = {
  externalId: ['id', 'reference', 'ref', 'identifiant'],
  title: ['titre'],
  price: ['prix'],
  address: ['adresse'],
  phone: ['telephone', 'tel'],
  sellerName: ['vendeur'],
  surfaceM2: ['surface'],
  rooms: ['pieces'],
  url: ['lien'],
  postedAt: ['date'],
  postcode: ['codepostal', 'cp'],
  city: ['ville', 'commune'],
};

/** Why a feed could not be read to its end. `code` names one of core's failures. */
export class FeedError extends Error {
  constructor(code, detail) {
    super(code);
    Object.assign(this, { code, detail });
  }
}

const stepInto = (value, key) =>
  value && typeof value === 'object' && Object.hasOwn(value, key) ? value[key] : undefined;
const valueAt = (root, path) => (path ? (stepInto(root, path) ?? path.split('.').reduce(stepInto, root)) : root);
const valuesBy = (valueOf) => Object.fromEntries(MAPPED_FIELDS.map((field) => [field, valueOf(field)]));

function readJson(text, { itemsPath, fieldMap, cursorPath }) {
  let answer;
  try {
    answer = JSON.parse(text);
  } catch (error) {
    throw error instanceof SyntaxError ? new FeedError('brokenJson') : error;
  }
  const list = valueAt(answer, itemsPath);
  if (!Array.isArray(list)) throw new FeedError('noList');
  return {
    items: list,
    valuesOf: (item) => valuesBy((field) => valueAt(item, fieldMap[field] ?? field)),
    cursor: cursorPath && valueAt(answer, cursorPath),
  };
}

async function readCsv(bytes, { fieldMap }) {
  const page = { items: [] };
  function readerOf(header) {
    const namesOf = (field) => (fieldMap[field] ? [fieldMap[field]] : [field, ...(OTHER_NAMES[field] ?? [])]);
    const columns = valuesBy((field) =>
      namesOf(field)
        .map((name) => header.indexOf(columnKey(name)))
        .find((index) => index >= 0),
    );
    if (columns.externalId === undefined || columns.title === undefined) return null;
    // A stray separator has moved the cells of such a row.
    const isShifted = (cells) => cells.slice(header.length).some((cell) => cell.trim());
    page.valuesOf = (cells) => (isShifted(cells) ? null : valuesBy((field) => cells[columns[field]]));
    return ({ cells }) => cells;
  }
  try {
    for await (const rows of readTable([bytes], readerOf)) page.items = page.items.concat(rows);
    return page;
  } catch (error) {
    return { ...page, failure: error.code ? new FeedError(error.code, error.line) : error };
  }
}

/**
 * One answer of a feed, JSON or CSV, as `{items, valuesOf, cursor, failure}`. `valuesOf(item)` gives its values by field,
 * or null for a broken row. With a `failure`, the items are those that came before it.
 */
export function readAnswer(bytes, layout) {
  const text = textOf(bytes);
  if (!text.trim()) return { items: [] };
  return JSON_START.test(text) ? readJson(text, layout) : readCsv(bytes, layout);
}
