import { PHOTO_LIMITS } from '@linteau/core/photos.js';
import { fold } from '@linteau/core/text.js';
import { plainText } from '../../publishing/formats/text.js';

const TYPE_WORDS = {
  flat: /\b(app?arte?ment|flat|studio|loft|duplex|penthouse)\b/,
  commercial: /\b(commercial|commerce|local|boutique|bureaux?|office|shop|business|warehouse)\b/,
  house: /house\b|\b(maison|villa|chateau|castle|hotel particulier|bungalow|chalet|cottage|manor|finca)\b/,
  land: /\b(terrain|land|plot)\b/,
};

export function typeOf(text = '') {
  const words = fold(text);
  return words && (Object.keys(TYPE_WORDS).find((type) => TYPE_WORDS[type].test(words)) ?? 'other');
}

/** Our name for a value, by the table that writes it. */
export const nameIn = (table, text = '') =>
  Object.keys(table).find((name) => String(table[name]) === text.toLowerCase());

/** Many writers put 0 for a figure that they do not have. */
export const unlessZero = (text) => (/[1-9]/.test(text ?? '') ? text : undefined);

/** Both formats set a decimal point, so `12.125` is not in doubt as it is when typed. */
export const measure = (text) => (/^\d+\.\d+$/.test(text) ? Number(text) : text);

export const degrees = (text) => text && Number(text.replace(',', '.'));

export const energyLetter = (text) => (/^(ns|vi|x)$/i.test(text) ? undefined : text?.toUpperCase());

export const prose = (text) => text && plainText(text.replace(/<br ?\/?>|<\/p>|\r\n?/gi, '\n'));

export const photoUrlsOf = (addresses) =>
  [...new Set(addresses)]
    .filter((address) => /^https?:\/\/.{1,1000}$/is.test(address) && URL.canParse(address))
    .slice(0, PHOTO_LIMITS.perProperty)
    .map((address) => new URL(address).href);

export const joined = (separator, ...parts) => parts.filter(Boolean).join(separator) || undefined;
