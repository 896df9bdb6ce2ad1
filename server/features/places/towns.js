import { gazetteer, townKey } from './gazetteer.js';
import { isWithinEdits } from './likeness.js';
import { isKind } from './streetNames.js';

const MAX_NAME_WORDS = 10;
// With no postcode and no comma, "rue Paul Bert" ends in a village's name. Only a town is believed there.
const TOWN_POPULATION = 5000;
const ROMAN = 'i ii iii iv v vi vii viii ix x xi xii xiii xiv xv xvi xvii xviii xix xx'.split(' ');
const MISSPELLING = { letters: 5, townsTried: 40 };
const LEADS_A_STREET_NAME =
  /^(de|du|des|d|la|le|les|l|en|sur|sous|pres|saint|sainte|rue|r|avenue|av|boulevard|bd|place|pl|route|rte|chemin|quai|allee|impasse|cours|square|porte|faubourg)$/;

/** Each name of a town that a run of words may end in, longest first. */
const namesEnding = (words) =>
  words
    .flatMap((_, index) => (LEADS_A_STREET_NAME.test(words[index - 1]) ? [] : words.slice(index).join(' ')))
    .slice(-MAX_NAME_WORDS);

const namesOpening = (words) =>
  words
    .slice(0, MAX_NAME_WORDS)
    .map((_, index) => words.slice(0, index + 1).join(' '))
    .reverse();
const isPartOf = (commune, name) => commune.key.startsWith(`${name} `);

/** A Cedex code is no commune's own, but it still tells the department. */
export const sharesDepartment = ({ postcodes }, postcode) =>
  postcodes.some((own) => own.startsWith(postcode.slice(0, postcode < '97' ? 2 : 3)));

function townsAtPostcode(postcode, before, after) {
  const { named, served } = gazetteer();
  const local = served(postcode);
  const names = after.length > 0 ? namesOpening(after) : namesEnding(before);

  for (const name of names) {
    // "75011 Paris" is the arrondissement, and "44230 Saint-Sébastien" is Saint-Sébastien-sur-Loire.
    const district = local.filter((commune) => isPartOf(commune, name) && /\d$/.test(commune.key));
    const exact = local.filter(({ key }) => key === name);
    const nearby = named(name).filter((commune) => sharesDepartment(commune, postcode));
    const shortened = name === after.join(' ') ? local.filter((commune) => isPartOf(commune, name)) : [];
    const towns = [district, exact, nearby, shortened].find((list) => list.length > 0);
    if (towns) return { towns, name };
  }
  // A town of another department contradicts the postcode, and neither can be believed.
  if (named(after.join(' ')).length > 0) return { towns: [], unknownNames: names };
  const districts = local.filter(({ key }) => /\d$/.test(key));
  return { towns: districts.length > 0 ? districts : local, byPostcodeAlone: true, unknownNames: names };
}

const townsSpelledLike = (name) =>
  name.length < MISSPELLING.letters || /\d/.test(name)
    ? []
    : gazetteer()
        .startingWith(name.slice(0, 2), MISSPELLING.townsTried)
        .filter(({ key }) => isWithinEdits(name, key, 1));

function firstNamed(names, townsOf) {
  for (const name of names) {
    const towns = townsOf(name);
    if (towns.length > 0) return { towns, name };
  }
  return null;
}

function townsByName(segments) {
  const { named } = gazetteer();
  const lastWords = segments.at(-1).split(' ');
  const names = namesEnding(lastWords);
  const isTown = (name) => named(name).some(({ population }) => population >= TOWN_POPULATION);
  const isBelieved = (name) => name === segments.at(-1) || isTown(name);
  // "Le Bourg" opens many a rural address, and is also a commune: a village comes first only before a street.
  const opensWithTown = isTown(segments[0]) || /^\d/.test(lastWords[0]) || isKind(lastWords[0]);
  const believed = firstNamed([...names.filter(isBelieved), ...(opensWithTown ? [segments[0]] : [])], named);
  if (believed) return believed;
  const opening = segments[0].split(/ (?=\d)/)[0];
  const anyEnding = lastWords.map((_, index) => lastWords.slice(index).join(' ')).slice(-MAX_NAME_WORDS);
  const hunch = firstNamed([...anyEnding, opening], named) ?? firstNamed(names, townsSpelledLike);
  return { towns: [], hunch, unknownNames: names };
}

/**
 * The communes that an address may be in: `{towns, name, postcode, byPostcodeAlone, segments}`, where `name` is the town as
 * typed. When no commune is named there are `unknownNames`, and perhaps a `hunch` that only a street can bear out.
 */
export function readTown(address) {
  const segments = address
    .replace(/(?<![\s-](?:de|en|anatole|mend[eè]s))[\s,]+france\s*$/i, '')
    .replace(/\bc[eé]dex(\s+\d\d?\b)?|\((\d{2,3}|2[AB])\)/gi, '')
    .replace(/\b(b\.?p\.?|cs|tsa)\s*\d+\b/gi, ',')
    .replace(/(?<=\D[\s,])(\d\d) (\d{3})\b(?!.*\d{5})/, '$1$2')
    .replace(/(?:\bF-)?(?<!\d)(\d{5})(?!\d)/, ' $1 ')
    .replace(
      /(?<=\b(?:paris|lyon|marseille) )([ivx]+)(?:er|e|[eè]me)?\s*$/i,
      (text, numeral) => ROMAN.indexOf(numeral.toLowerCase()) + 1 || text,
    )
    .split(/[,;\n()]|\s[-–]\s/)
    .map(townKey)
    .filter(Boolean);
  if (segments.length === 0) return { towns: [], segments };

  const words = segments.join(' ').split(' ');
  const at = words.findLastIndex((word) => /^\d{5}$/.test(word));
  if (at < 0) return { segments, ...townsByName(segments) };
  return { segments, postcode: words[at], ...townsAtPostcode(words[at], words.slice(0, at), words.slice(at + 1)) };
}
