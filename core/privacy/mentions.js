import { formatPhone } from '../format.js';
import { fold } from '../text.js';

const GAP = "[ \u00a0\u202f.,()’'&-]";
const escaped = (text) => text.replace(/[^\w@]/g, (sign) => `[${sign}]`);

const letterPattern = (letter) => {
  const forms = new Set([letter.toLowerCase(), fold(letter)]);
  return forms.size === 1 ? letter : `(?:${[...forms, letter.toUpperCase()].join('|')})`;
};

// One word, such as "Martin", could be anybody.
function namePatterns(name) {
  const words = (name.match(/[\p{L}\p{N}]+/gu) ?? []).map((word) => [...word].map(letterPattern).join(''));
  if (words.length < 2) return [];
  return [0, 1, words.length - 1].map((cut) => [...words.slice(cut), ...words.slice(0, cut)].join(`${GAP}{1,3}`));
}

function phonePatterns(phone) {
  const spaced = (number) => number.match(/\d/g).join(`${GAP}{0,2}`);
  return [`(?:[+]|00)?${spaced(phone)}`, spaced(formatPhone(phone, { national: true }))];
}

/**
 * How a person may be written in free text: a name in either order and without its accents, a number however spaced.
 * `roughly` is a pattern that PostgreSQL also reads, and `redact(value, mark)` replaces whole mentions at any depth.
 */
export function mentionsOf({ names = [], emails, phones }) {
  const patterns = new Set([...emails.map(escaped), ...phones.flatMap(phonePatterns), ...names.flatMap(namePatterns)]);
  if (patterns.size === 0) return null;
  const roughly = [...patterns].join('|');
  const exactly = new RegExp(
    `(?<![\\p{L}\\p{N}][_-]?)(?!(?<=\\w[.+])[\\w.+-]{1,64}@)(?:${roughly})(?![@-]?[\\p{L}\\p{N}])`,
    'giu',
  );

  function redact(value, mark) {
    if (typeof value === 'string') return value.replace(exactly, mark);
    if (Array.isArray(value)) return value.map((item) => redact(item, mark));
    if (value === null || typeof value !== 'object') return value;
    return Object.fromEntries(Object.entries(value).map(([key, item]) => [key, redact(item, mark)]));
  }
  return { roughly, redact };
}
