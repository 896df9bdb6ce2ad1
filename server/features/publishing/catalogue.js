import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { FORMATS } from './formats/index.js';

/** The portals that a manager can pick, the usual French ones first. docs/feeds.md explains the columns. */
export const PORTALS = parse(readFileSync(new URL('./catalogue.tsv', import.meta.url)), {
  delimiter: '\t',
  columns: true,
}).map((row) => ({
  ...row,
  via: row.via || null,
  year: Number(row.year) || null,
  uploadsPerDay: Number(row.uploadsPerDay) || null,
  ignoresEmptyFile: row.ignoresEmptyFile === 'yes',
  options: Object.fromEntries(new URLSearchParams(row.options)),
}));

/** An account's row of the catalogue. A portal that the agency added itself has none. */
export const portalOf = ({ portal }) => PORTALS.find(({ code }) => code === portal);

export const CATALOGUE = {
  items: PORTALS,
  nextCursor: null,
  formats: FORMATS.map(({ code, name, usuallyPushed = false, choices = {} }) => ({
    code,
    name,
    usuallyPushed,
    choices,
  })),
};
