import { readFileSync } from 'node:fs';
import { bodyOf, languagesOf, titleOf } from './text.js';

// The cells that several formats' tables share.

export const APP_VERSION = JSON.parse(readFileSync(new URL('../../../package.json', import.meta.url))).version;

export const always = (value) => () => value;
export const byType =
  (values) =>
  ({ type }) =>
    values[type];
export const saleOrRent =
  (sale, rent) =>
  ({ transaction }) =>
    transaction === 'sale' ? sale : rent;
export const ofAgency =
  (field) =>
  ({ agency }) =>
    agency[field];
export const accountIdOf = (_, { accountId }) => accountId;

export const builtArea = ({ type, surfaceM2 }) => type !== 'land' && Math.max(1, Math.floor(surfaceM2));
export const plotArea = ({ type, surfaceM2, plotM2 }) =>
  Math.floor(plotM2 ?? (type === 'land' ? surfaceM2 : 0)) || null;
export const latitude = ({ lat }) => lat?.toFixed(6);
export const longitude = ({ lng }) => lng?.toFixed(6);
export const changedAt = ({ updatedAt }) => updatedAt.slice(0, 19).replace('T', ' ');
export const phoneOf = ({ agent, agency }) => agent?.phone ?? agency.phone;

/** A whole number that is left out unless it lies in the format's range. */
export const within =
  (field, min, max = Infinity) =>
  (ad) =>
    ad[field] >= min && ad[field] <= max && Math.floor(ad[field]);

/** A table with a photo under each of these names. */
export const photoCells = (names, of = ({ photos }) => photos) =>
  Object.fromEntries(names.map((name, index) => [name, (ad, settings) => of(ad, settings)[index]]));

/** The language for a foreign portal that takes only one: English, where the agent has written some. */
export const languageAbroad = (ad) => languagesOf(ad).at(-1);
export const titleAbroad = (max, clean) => (ad) => titleOf(ad, languageAbroad(ad), max, clean);
export const bodyAbroad = (limits) => (ad) => bodyOf(ad, languageAbroad(ad), limits);

const MAX_HEADLINE = 255;

/** For a format with no title, where the headline opens the text. */
export function headedBodyOf(ad, language, max = Infinity) {
  const headline = `${titleOf(ad, language, MAX_HEADLINE)}\n\n`;
  return headline + bodyOf(ad, language, { max: max - headline.length });
}

export const headedBodyAbroad = (ad) => headedBodyOf(ad, languageAbroad(ad));

/** `{fr, en}`, with what `write(ad, language)` gives in each of the ad's languages. */
export const inEachLanguage = (write) => (ad) =>
  Object.fromEntries(languagesOf(ad).map((language) => [language, write(ad, language)]));

export const lacksTown = ({ city, postcode }) => !city || !postcode;
