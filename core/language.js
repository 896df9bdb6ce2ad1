import { WORDS } from './words/index.js';

/** Every text is a pair in this order, so that neither language can miss a key. */
export const LANGUAGES = ['en', 'fr'];

const LOCALES = { en: 'en-GB', fr: 'fr-FR' };
export const localeOf = (language) => LOCALES[language];

const numberFormats = Object.fromEntries(
  LANGUAGES.map((language) => [language, new Intl.NumberFormat(localeOf(language), { maximumFractionDigits: 2 })]),
);

// Intl's narrow space is missing from the SMS alphabet, from Latin-1 feeds and from some fonts.
export const formatNumber = (value, language) => numberFormats[language].format(value).replaceAll('\u202f', '\u00a0');

/** One side of a pair. French punctuation gets spaces that a line cannot break on. */
export function sideOf(pair, language) {
  const text = pair[LANGUAGES.indexOf(language)];
  return language === 'fr' ? text.replace(/ ([:;?!»%€])/g, '\u00a0$1').replaceAll('« ', '«\u00a0') : text;
}

/** One side of a pair, with its `{{placeholders}}` filled. */
export function say(pair, language, params = {}) {
  return sideOf(pair, language).replace(/\{\{(\w+)\}\}/g, (_, name) =>
    typeof params[name] === 'number' ? formatNumber(params[name], language) : params[name],
  );
}

/** The word for a stored value, as in `label('propertyType', 'flat', 'fr')`. */
export const label = (group, value, language) => sideOf(WORDS.labels[group][value], language);

export const fieldName = (name, language) =>
  Object.hasOwn(WORDS.fields, name) ? sideOf(WORDS.fields[name], language) : name;
