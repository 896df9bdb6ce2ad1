import { parsePhoneNumberFromString } from 'libphonenumber-js/max';

/** Stands for "1.200" in a field that takes decimals, which is 1200 to some and 1.2 to others. */
export const AMBIGUOUS = Symbol('ambiguous');

const UNITS = /^€|(?:€|euros?|eur|m²|m2|km|%)$/gi;
const PLAIN = /^(-?\d*)(?:[.,](\d*))?$/;
const GROUPED = /^(-?[1-9]\d{0,2}([ .,'])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
const EITHER_WAY = /^-?[1-9]\d{0,2}[.,]\d{3}$/;

/** A number as people type it: `150 000 €`, `150.000`, `64,5`. Gives NaN for anything else. */
export function readNumber(typed, { whole }) {
  const text = typed.trim().replace(UNITS, '').trim().replace(/\s+/g, ' ').replaceAll('’', "'");
  if (!/\d/.test(text)) return NaN;
  if (!whole && EITHER_WAY.test(text)) return AMBIGUOUS;
  const grouped = GROUPED.exec(text);
  if (grouped) return Number(`${grouped[1].replaceAll(grouped[2], '')}.${grouped[3] || 0}`);
  const plain = PLAIN.exec(text);
  return plain ? Number(`${plain[1]}.${plain[2] || 0}`) : NaN;
}

// The overseas departments are dialled like the mainland, but have calling codes of their own.
const DIALLING_REGIONS = ['FR', 'RE', 'GP', 'MQ', 'GF'];

// Most numbers of a large file are these, which no overseas department shares, and the library is slow to say so.
const MAINLAND = /^(?:0|\+33)?((?:[134]\d|2[0-57-9]|5[1-8]|6[0-24-8]|7[3-8])\d{7})$/;

/** A phone number as people type it, in E.164, or null. */
export function readPhone(typed) {
  const mainland = MAINLAND.exec(typed.replace(/[ .]/g, ''));
  if (mainland) return `+33${mainland[1]}`;
  const parse = (defaultCountry) => parsePhoneNumberFromString(typed.trim(), { defaultCountry, extract: false });
  for (const region of DIALLING_REGIONS) {
    const number = parse(region);
    if (number?.isValid()) return number.number;
  }
  const number = parse('FR');
  return number?.isPossible() ? number.number : null;
}
