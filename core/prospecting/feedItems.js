import { instantAt } from '../dates.js';
import { instant, line } from '../fields.js';
import { fold } from '../text.js';
import { readNumber } from '../typed.js';
import { readDate } from '../typedDates.js';
import { adDetails } from './ads.js';

const SCHEMAS = { externalId: line(200), title: line(200), sourceName: line(100), ...adDetails, postedAt: instant };
const NEEDED = ['externalId', 'title'];
/** An ad whose price is garbled cannot be trusted. Any other garbled detail is left blank. */
const MUST_BE_SOUND = [...NEEDED, 'price'];
const LONGEST = { title: 200, description: 10_000 };
// As milliseconds this is 1973, and as seconds the year 5138.
const FIRST_IN_MILLISECONDS = 1e11;

const TYPE_WORDS = Object.entries({
  flat: /^(flat|apartment|appartement|appart|appt|studio|duplex|loft)$/,
  house: /^(house|maison|villa|pavillon|longere)$/,
  land: /^(land|terrain)$/,
  commercial: /^(commercial|local|bureaux)$/,
  other: /^(other|parking|garage|immeuble)$/,
});
const WORDS_NAMING_TYPE = 4;

function typeNamedIn(text) {
  const words = fold(text)
    .split(/ (?:avec|with|dans|sur) /)[0]
    .split(' ', WORDS_NAMING_TYPE);
  return words.map((word) => TYPE_WORDS.find(([, pattern]) => pattern.test(word))?.[0]).find(Boolean) ?? null;
}

function readInstant(text, timeZone) {
  if (/^\d{10,13}$/.test(text)) return new Date(text * (text < FIRST_IN_MILLISECONDS ? 1000 : 1)).toISOString();
  if (/\d:\d\d(\.\d+)? ?(Z|GMT|[+-]\d\d:?\d\d)$/.test(text) && !text.includes('/')) return new Date(text).toJSON();
  const day = readDate(text);
  return day && instantAt(day, /[T ]((?:[01]\d|2[0-3]):[0-5]\d)/.exec(text)?.[1] ?? '12:00', timeZone);
}

function readPrice(value) {
  if (/demande|consulter|request/i.test(value)) return null;
  const euros = Math.round(typeof value === 'number' ? value : readNumber(value, { whole: true }));
  return euros === 0 ? null : euros;
}

function prepared(field, value, timeZone) {
  if (field === 'price') return readPrice(value);
  if (field === 'surfaceM2' || field === 'rooms') return value;
  // JSON has rounded such a reference, so two ads could share it.
  if (field === 'externalId' && typeof value === 'number' && !Number.isSafeInteger(value)) return null;
  const text = String(value).trim();
  if (field === 'type') return typeNamedIn(text);
  if (field === 'postedAt') return readInstant(text, timeZone);
  // Feeds write "hidden" for a number that the seller withholds.
  return field === 'phone' && !/\d/.test(text) ? null : text.slice(0, LONGEST[field]);
}

const isBlank = (value) => value === undefined || value === null || (typeof value === 'string' && !value.trim());
const isPlain = (value) => typeof value === 'string' || typeof value === 'number';

function wholeAddress({ address, postcode, city }) {
  const parts = [address, postcode, city].map((part) => (isPlain(part) ? String(part).trim() : ''));
  const town = [parts[1].replace(/^\d{4}$/, '0$&'), parts[2]].join(' ').trim();
  const hasTown = parts[1] ? parts[0].includes(parts[1]) : fold(parts[0].split(',').at(-1)) === fold(town);
  return town && !hasTown ? [parts[0], town].filter(Boolean).join(', ') : address;
}

/** What a title says in so many words, as in "Appartement T3 de 64,5 m²". Two surfaces say nothing. */
function statedIn(title) {
  const surfaces = [...title.matchAll(/(?<![\w.,])(\d{1,3}(?:\s\d{3})?|\d{4,5})([.,]\d\d?)?\s?m[²2]/gi)];
  const [, coded, counted] = /\b[TF](\d)\b|\b(\d\d?) ?(?:pi[eè]ces?|rooms?)\b/i.exec(title) ?? [];
  const type = typeNamedIn(title);
  const isOfGrounds = type !== 'land' && /terrain|jardin|terrasse|balcon/i.test(title.slice(0, surfaces[0]?.index));
  return {
    type,
    surfaceM2: (surfaces.length === 1 && !isOfGrounds && SCHEMAS.surfaceM2.safeParse(surfaces[0][0]).data) || null,
    rooms: SCHEMAS.rooms.safeParse(coded ?? counted).data ?? null,
  };
}

/** From a feed's values by field, `{ad, blanked}`, or `{skippedFor}`. Both of the last two name fields. */
export function readFeedItem(item, { sourceName, timeZone }) {
  const values = { ...item, address: wholeAddress(item) };
  const [ad, blanked] = [{}, []];
  for (const [field, schema] of Object.entries(SCHEMAS)) {
    const value = values[field];
    const result = isPlain(value) && !isBlank(value) && schema.safeParse(prepared(field, value, timeZone));
    ad[field] = result.data ?? null;
    if (result.success || (isBlank(value) && !NEEDED.includes(field))) continue;
    if (MUST_BE_SOUND.includes(field)) return { skippedFor: field };
    blanked.push(field);
  }
  for (const [field, value] of Object.entries({ ...statedIn(ad.title), sourceName })) ad[field] ??= value;
  return { ad, blanked };
}
