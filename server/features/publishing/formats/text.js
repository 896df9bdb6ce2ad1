import { headlineOf, keyFactsOf, mentionsIn } from '@linteau/core/listing/ads.js';
import { shorten } from '@linteau/core/listing/shorten.js';

const UNPRINTABLE = /[^\P{Cc}\n]|[\p{Cs}\u2028\u2029\ufffe\uffff]/gu;
const BEYOND_PROSE = /[^\n -%'-;=-~\u00a0-\u2027€]/;
const ELLIPSIS = '...';

/** Text with no control character and no HTML, which a portal or a website plugin might show as it comes. */
export function plainText(text) {
  if (!BEYOND_PROSE.test(text)) return text;
  return text
    .replace(UNPRINTABLE, ' ')
    .replace(/<\/?[a-z][^<>]*>/gi, ' ')
    .replace(/<(?=[a-z/!?])|&(?=#?\w+;)/gi, '$& ');
}

export const hasEnglish = ({ titleEn, descriptionEn }) => Boolean(titleEn || descriptionEn);

/** The agency's language, and then English if the ad has a text in it. */
export const languagesOf = (ad) =>
  hasEnglish(ad) && ad.agency.language !== 'en' ? [ad.agency.language, 'en'] : [ad.agency.language];

// With no English title, one made of the facts serves better than the French one.
const typedTitle = ({ title, titleEn, agency }, language) =>
  language === 'en' ? (titleEn ?? (agency.language === 'en' ? title : null)) : title;

export const titleOf = (ad, language, max, clean = plainText) => {
  const own = clean(typedTitle(ad, language) ?? '').trim();
  return shorten(clean(headlineOf({ ...ad, title: own }, language)), max, ELLIPSIS);
};

/** The description and then the legal mentions. When they pass `max` together, only the description is cut. */
export function bodyOf(ad, language, { max = Infinity, clean = plainText } = {}) {
  const mentions = clean(`\n\n${Object.values(mentionsIn(ad, language)).join('\n')}`);
  const description =
    clean((language === 'en' && ad.descriptionEn) || (ad.description ?? '')).trim() ||
    clean(`${[ad.city, ...keyFactsOf(ad, language)].filter(Boolean).join(', ')}.`);
  // A cut must not leave half of the <BR> that some formats put for a line break.
  return shorten(description, max - mentions.length, ELLIPSIS).replace(/<B?R?(?=\.{3}$)/, '') + mentions;
}

export const dayFirst = (instant) => instant.slice(0, 10).split('-').reverse().join('/');

/** The street alone, where the ad may show it. */
export const streetOf = ({ address, postcode }) =>
  address && (postcode ? address.split(postcode)[0] : address).replace(/[, ]+$/, '');

export const isExempt = ({ energyClass, energyExemption, type }) =>
  !energyClass && Boolean(energyExemption || type === 'land');

/** A value for sales only, or for rentals only. */
export const ofSale = (valueOf) => (ad, settings) => (ad.transaction === 'sale' ? valueOf(ad, settings) : null);
export const ofRental = (valueOf) => (ad, settings) => (ad.transaction === 'rent' ? valueOf(ad, settings) : null);

/** A format's words for yes and no. A fact that is not known, and a feature that is not listed, give neither. */
export const flagsWith = (yes, no) => ({
  flag: (field) => (ad) => ({ true: yes, false: no })[ad[field]],
  feature:
    (name, value = yes) =>
    ({ features }) =>
      features.includes(name) ? value : null,
});

/** A table's cell is the name of an ad's field, or a function of the ad and the settings. */
export const valueOf = (cell, ad, settings) => (typeof cell === 'string' ? ad[cell] : cell(ad, settings));

export const isBlank = (value) => value === null || value === undefined || value === false || value === '';

export const fileStem = (...parts) =>
  parts
    .filter(Boolean)
    .join('_')
    .replace(/[^\w-]/g, '-');
