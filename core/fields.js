import { z } from 'zod';
import { normalized } from './text.js';
import { AMBIGUOUS, readNumber, readPhone } from './typed.js';

// PostgreSQL stores neither NUL nor half a surrogate pair, and XML takes no control character.
const UNPRINTABLE = /[^\P{Cc}\n\t]|[\p{Cs}\ufffe\uffff]/gu;

const whenText = (clean, schema) =>
  z.preprocess((value, context) => (typeof value === 'string' ? clean(value, context) : value), schema);

function report(context, input, code) {
  context.issues.push({ code: 'custom', message: input.trim() ? code : 'required', input });
  return z.NEVER;
}

export const cleanText = (value) => normalized(value.replace(/\r\n?/g, '\n').replace(UNPRINTABLE, ''), 'NFC').trim();

// No later check sees a text that is too long: some, such as reading a host's name, take quadratic time.
const textUpTo = (max) => z.string().min(1).max(max, { abort: true });

/** Text that may run over several lines. */
export const paragraph = (max) => whenText(cleanText, textUpTo(max));

/** One line of text. */
export const line = (max) => whenText((value) => cleanText(value).replace(/\s+/g, ' '), textUpTo(max));

const typedNumber = (whole, schema) =>
  whenText((value, context) => {
    const number = readNumber(value, { whole });
    if (number === AMBIGUOUS) return report(context, value, 'ambiguous_number');
    return Number.isNaN(number) ? report(context, value, 'not_a_number') : number;
  }, schema);

export const wholeNumber = (min, max) => typedNumber(true, z.number().min(min).max(max).int('not_whole'));
export const decimal = (min, max) => typedNumber(false, z.number().min(min).max(max));
export const positiveDecimal = (max) => typedNumber(false, z.number().positive().max(max));
export const year = typedNumber(true, z.number().min(1000, 'not_a_year').max(2200, 'not_a_year').int('not_a_year'));

export const id = whenText((value) => value.toLowerCase(), z.guid());
export const email = whenText((value) => value.trim().toLowerCase(), z.string().max(254).pipe(z.email('not_an_email')));
export const phone = whenText(
  (value, context) => readPhone(value) ?? report(context, value, 'not_a_phone'),
  z.string(),
);

export const httpUrl = (max) => textUpTo(max).pipe(z.url({ protocol: /^https?$/, error: 'not_a_web_address' }));
export const webAddress = whenText(
  (value) => cleanText(value).replace(/^(?![a-z][a-z\d+.-]*:)(?=.)/i, 'https://'),
  httpUrl(500),
);

const inLivingMemory = (value) => value >= '1900' && value < '2200';
export const date = z.iso.date('not_a_date').refine(inLivingMemory, 'not_a_date');
export const instant = z.iso
  .datetime({ offset: true, error: 'not_a_date' })
  .refine(inLivingMemory, 'not_a_date')
  .transform((value) => new Date(value).toISOString());

export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);
export const point = z.object({ lat: latitude, lng: longitude });

/** A list whose length is checked before its items, so that a huge one is refused at once. */
export const listOf = (item, max) =>
  z.preprocess((value, context) => {
    if (!Array.isArray(value) || value.length <= max) return value;
    context.issues.push({ code: 'custom', message: 'too_many', params: { max }, input: value });
    return z.NEVER;
  }, z.array(item).max(max));

/** A field that may be left out, or emptied with null or blank text. */
export const optional = (schema) => whenText((value) => (value.trim() ? value : null), schema.nullable()).optional();

/** `true` or `false` in a query string. */
export const flag = z.stringbool();

export const PAGE_SIZE = { usual: 50, max: 200 };

/** The query of a list: paging, and the given filters, all optional. */
export const listQuery = (filters = {}) =>
  z.object({ limit: wholeNumber(1, PAGE_SIZE.max), cursor: z.string().max(2000), ...filters }).partial();

export const pageOf = (item) => z.object({ items: z.array(item), nextCursor: z.string().nullable() });

/** A record's value for each field of a shape when nothing was given. */
export const blanks = (shape) => Object.fromEntries(Object.keys(shape).map((name) => [name, null]));
