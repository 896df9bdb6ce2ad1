import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { formatNumber, label, localeOf, say } from './language.js';

const DATE_STYLES = {
  short: { day: 'numeric', month: 'short' },
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  weekday: { weekday: 'long', day: 'numeric', month: 'long' },
  month: { month: 'long', year: 'numeric' },
  digits: { day: '2-digit', month: '2-digit', year: 'numeric' },
};
const dateFormats = new Map();

/** A `YYYY-MM-DD` date as people write it. */
export function formatDate(date, language, style = 'medium') {
  const key = `${language} ${style}`;
  if (!dateFormats.has(key)) {
    dateFormats.set(key, new Intl.DateTimeFormat(localeOf(language), { ...DATE_STYLES[style], timeZone: 'UTC' }));
  }
  const text = dateFormats.get(key).format(new Date(`${date}T12:00:00Z`));
  return language === 'fr' ? text.replace(/(^| )1 /, '$11er ') : text;
}

export function formatMoney(amount, language) {
  const euros = formatNumber(amount, language).replace(/[.,]\d$/, '$&0');
  return say(['€{{euros}}', '{{euros}} €'], language, { euros });
}

export const formatPercent = (value, language) => say(['{{value}}%', '{{value}} %'], language, { value });
export const formatSurface = (m2, language) => `${formatNumber(m2, language)}\u00a0m²`;

export const formatRooms = (count, language) =>
  say(count === 1 ? ['1\u00a0room', '1\u00a0pièce'] : ['{{count}}\u00a0rooms', '{{count}}\u00a0pièces'], language, {
    count,
  });

export function formatPrice({ price, transaction }, language) {
  const amount = formatMoney(price, language);
  return transaction === 'rent' ? say(['{{amount}} a month', '{{amount}} par mois'], language, { amount }) : amount;
}

export function formatPhone(e164, { national = e164.startsWith('+33') } = {}) {
  // Lists and exports show thousands of these, and the library is slow.
  if (national && /^\+33[1-79]\d{8}$/.test(e164)) return `0${e164.slice(3)}`.replace(/\d\d(?=\d)/g, '$& ');
  const number = parsePhoneNumberFromString(e164);
  return national ? number.formatNational() : number.formatInternational();
}

const UNBREAKABLE = /\b0\d( \d\d){4}\b|\b\d{5} |\bn° |« | [?!:;»]/g;

/** Any text for a screen, where no line ends inside a phone number, after a postcode or before French punctuation. */
export const keepTogether = (text) => text.replace(UNBREAKABLE, (part) => part.replaceAll(' ', '\u00a0'));

/** What a property is called: its own title, or one made from its facts. */
export function propertyTitle({ title, type, rooms, surfaceM2 }, language) {
  if (title) return title;
  const kind = label('propertyType', type, language);
  const size = rooms > 0 ? `${language === 'fr' ? '' : ','} ${formatRooms(rooms, language)}` : '';
  return `${kind}${size}, ${formatSurface(surfaceM2, language)}`;
}

export const statusLabel = ({ status, transaction }, language) =>
  label('propertyStatus', status === 'sold' && transaction === 'rent' ? 'let' : status, language);
