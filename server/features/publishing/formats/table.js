import { isBlank, plainText, valueOf } from './text.js';

/** The object that a table of cells, which may nest, gives for an ad. A name with no value is left out. */
export function filled(table, ad, settings) {
  let record = null;
  for (const name in table) {
    const cell = table[name];
    const value = typeof cell === 'object' ? filled(cell, ad, settings) : valueOf(cell, ad, settings);
    if (!isBlank(value)) (record ??= {})[name] = typeof value === 'string' ? plainText(value) : value;
  }
  return record;
}

/** The `length` values of a row, from `[index, cell]` pairs. */
export function rowOf(cells, length, ad, settings) {
  const values = new Array(length).fill('');
  for (const [index, cell] of cells) {
    const value = index < length && valueOf(cell, ad, settings);
    if (!isBlank(value)) values[index] = value;
  }
  return values;
}

export const span = (first, last) => Array.from({ length: last - first + 1 }, (_, index) => first + index);
