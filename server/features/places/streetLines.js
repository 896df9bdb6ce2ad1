import { codesOfCity } from './gazetteer.js';
import { isKind, isQualifier, LINK_WORDS, readStreetName, spellOut } from './streetNames.js';
import { readTown } from './towns.js';

const MAX_LINES = 6;
// "12-14 rue Crébillon" is found at its first number. Any other number before the house's is a flat's.
const RANGE_STEPS = [2, 4];
const SUFFIX_WORDS = { bis: 'b', ter: 't', quater: 'q', quinquies: 'c' };

/** What finds a door inside a building, and says nothing of where the building is. */
const INDOORS = [
  /\b(\d+ ?(er|ere|e|eme|ieme) (etage|etg)|rdc|rez de chaussee)( porte)?( gauche| droite| face)?\b/g,
  /\b(appartement|appart|appt|apt|app|logement|lgt|studio|chambre|bureau|boite|porte|lot|etage|etg) (no? )?[a-z]?\d+[a-z]?\b/g,
  /(?<!\b(?:de|du|l) )\b(batiment|bat|bt|escalier|esc|entree|hall|bloc) (no? )?([a-z]?\d+|[a-z])\b/g,
];

/** "12 bis" and "12 B" are one house. */
export const shortSuffix = (suffix) => (Object.hasOwn(SUFFIX_WORDS, suffix) ? SUFFIX_WORDS[suffix] : suffix);

function cutOut(text, part, from = text.lastIndexOf(` ${part} `)) {
  return part && from >= 0 ? `${text.slice(0, from)} , ${text.slice(from + part.length + 2)}` : text;
}

function withoutTown({ segments, postcode, name }) {
  const text = ` ${segments.join(' , ')} `;
  const together = `${postcode} ${name}`;
  if (text.includes(` ${together} `)) return cutOut(text, together);
  const comesFirst = segments[0] === name && segments.at(-1) !== name;
  return cutOut(cutOut(text, name, comesFirst ? 0 : undefined), postcode);
}

/** The ways to read words that may open with a house number. The R of "12 R Crébillon" could be a suffix, or "rue". */
function linesFrom(words) {
  const [, digits, attached] = /^(\d{1,4})(bis|ter|quater|[a-z]{1,2}\d{0,2})?$/.exec(words[0]) ?? [];
  if (!digits) {
    const isNumberLast = words.length > 2 && isKind(words[0]) && /^\d{1,3}$/.test(words.at(-1));
    const asTyped = { number: null, suffix: '', words };
    return isNumberLast
      ? [asTyped, { ...asTyped, number: Number(words.at(-1)), words: words.slice(0, -1) }]
      : [asTyped];
  }
  const line = (suffix, from) => ({ number: Number(digits), suffix, words: words.slice(from) });
  const [, next = '', afterNext] = words;
  if (/^\d/.test(next))
    return RANGE_STEPS.includes(next - digits) ? [line(attached ?? '', 2)] : linesFrom(words.slice(1));
  if (attached) return [line(attached, 1)];
  if (Object.hasOwn(SUFFIX_WORDS, next) || (/^[a-k]\d?$/.test(next) && isKind(afterNext))) return [line(next, 2)];
  const mayBeSuffix = next.length <= (isKind(afterNext) ? 2 : 1) && !/^(l|le|la)$/.test(next);
  return mayBeSuffix ? [line('', 1), line(next, 2)] : [line('', 1)];
}

// A street may follow the name of a residence or of a person with no comma between them.
function linesIn(words) {
  const continuesName = (word) => LINK_WORDS.has(word) || isKind(word) || isQualifier(word) || /^\d/.test(word);
  const numberAt = words.findIndex(
    (word, index) => /^\d/.test(word) && (index === 0 || isKind(words[index + 1]) || !continuesName(words[index - 1])),
  );
  const kindAt = words.findIndex((word, index) => index > 0 && isKind(word) && !continuesName(words[index - 1]));
  const start = numberAt >= 0 ? numberAt : kindAt;
  return [...(start > 0 ? linesFrom(words.slice(start)) : []), ...linesFrom(words)];
}

/** Each `{number, suffix, name}` that an address may give besides its town, those with a house number first. */
export function readStreetLines(reading) {
  const text = INDOORS.reduce((rest, pattern) => rest.replace(pattern, ','), withoutTown(reading))
    .replace(/\b(?:n|no|numero) ?(?=\d)/g, '')
    .replace(/\b(\d+)(?=rue|av|bd|boulevard|place|chemin|impasse|allee|route|quai)/g, '$1 ')
    .replace(/(?<=(?:^|,) +\d+ ?(?:bis|ter|quater|[a-z])?) (?:, +)+/g, ' ')
    .replace(/(?<=[a-z]{3}) (?=(?:residence|res|immeuble|batiment|bat|chez) )(?<!\b(?:bis|ter|rue|des) )/g, ',');
  return text
    .split(',')
    .flatMap((segment) => linesIn(segment.split(' ').filter(Boolean)))
    .filter(({ words }) => words.length > 0)
    .sort((left, right) => Number(left.number === null) - Number(right.number === null))
    .slice(0, MAX_LINES)
    .map(({ words, ...house }) => ({ ...house, name: readStreetName(spellOut(words)) }));
}

/**
 * `{key, town, isNumbered}` of a postal address, or null when it lacks a street or a town. The key is the same however the
 * address is abbreviated or punctuated, and does not depend on the files that are loaded.
 */
export function identifyAddress(address) {
  const reading = readTown(address);
  const { towns, name, postcode } = { ...reading, ...reading.hunch };
  const [line] = readStreetLines({ ...reading, name });
  const town = towns.length === 1 ? towns[0] : null;
  const where = town ? codesOfCity(town.code)[0] : (postcode ?? name);
  if (!line || !where) return null;
  return {
    key: [where, line.number, shortSuffix(line.suffix), line.name.kind, line.name.key].join(' '),
    town: town?.name ?? postcode ?? null,
    isNumbered: line.number !== null,
  };
}
