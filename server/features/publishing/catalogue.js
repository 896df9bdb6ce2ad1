import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { FORMATS } from './formats/index.js';

/** The portals that a manager can pick, by country, the usual French ones first. docs/feeds.md explains the columns. */
export const PORTALS = Papa.parse(readFileSync(new URL('./catalogue.tsv', import.meta.url), 'utf8'), {
  delimiter: '\t',
  header: true,
  skipEmptyLines: true,
}).data.map((row) => ({
  ...row,
  also: row.also || null,
  via: row.via || null,
  note: row.note || null,
  year: Number(row.year) || null,
  listsAbroad: row.listsAbroad === 'yes',
  uploadsPerDay: Number(row.uploadsPerDay) || null,
  ignoresEmptyFile: row.ignoresEmptyFile === 'yes',
  options: Object.fromEntries(new URLSearchParams(row.options)),
}));

const BY_CODE = new Map(PORTALS.map((portal) => [portal.code, portal]));

/** An account's row of the catalogue. A portal that the agency added itself has none. */
export const portalOf = ({ portal }) => BY_CODE.get(portal);

export const CATALOGUE = {
  items: PORTALS,
  nextCursor: null,
  formats: FORMATS.map(({ code, name, asks, api = null, secondHand = false, usuallyPushed = false, choices = {} }) => ({
    ...{ code, name, asks, api, secondHand, usuallyPushed, choices },
  })),
};
