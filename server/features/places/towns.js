import { gazetteer, townKey } from './gazetteer.js';

const MAX_NAME_WORDS = 10;
// With no postcode and no comma, "rue Paul Bert" ends in a village's name. Only a town is believed there.
const TOWN_POPULATION = 5000;
const LEADS_A_STREET_NAME =
  /^(de|du|des|d|la|le|les|l|en|sur|sous|saint|sainte|rue|r|avenue|av|boulevard|bd|place|pl|route|rte|chemin|quai|allee|impasse|cours|square|porte|faubourg)$/;

/** Each way to cut a run of words into a street and a town's name after it, longest name first. */
const cutsOf = (words) =>
  words
    .map((_, index) => ({ street: words.slice(0, index), name: words.slice(index).join(' ') }))
    .slice(-MAX_NAME_WORDS);

const namesOpening = (words) =>
  words
    .slice(0, MAX_NAME_WORDS)
    .map((_, index) => words.slice(0, index + 1).join(' '))
    .reverse();
const isPartOf = (commune, name) => commune.key.startsWith(`${name} `);

function townsAtPostcode(postcode, before, after) {
  const { named, served } = gazetteer();
  const local = served(postcode);
  const names =
    after.length > 0
      ? namesOpening(after)
      : cutsOf(before)
          .filter(({ street }) => !LEADS_A_STREET_NAME.test(street.at(-1)))
          .map(({ name }) => name);

  for (const name of names) {
    // "75011 Paris" is the arrondissement, and "44230 Saint-Sébastien" is Saint-Sébastien-sur-Loire.
    const district = local.filter((commune) => isPartOf(commune, name) && /\d$/.test(commune.key));
    const exact = local.filter(({ key }) => key === name);
    // A Cedex code is no commune's own, but it still tells the department.
    const nearby = named(name).filter(({ postcodes }) =>
      postcodes[0]?.startsWith(postcode.slice(0, postcode < '97' ? 2 : 3)),
    );
    const shortened = name === after.join(' ') ? local.filter((commune) => isPartOf(commune, name)) : [];
    const towns = [district, exact, nearby, shortened].find((list) => list.length > 0);
    if (towns) return { towns };
  }
  // A town of another department contradicts the postcode, and neither can be believed.
  if (named(after.join(' ')).length > 0) return { towns: [] };
  const districts = local.filter(({ key }) => /\d$/.test(key));
  return { towns: districts.length > 0 ? districts : local, byPostcodeAlone: true };
}

function townsByName(segments) {
  const { named } = gazetteer();
  const words = segments.at(-1).split(' ');
  for (const { street, name } of cutsOf(words)) {
    if (LEADS_A_STREET_NAME.test(street.at(-1))) continue;
    const towns = named(name);
    if (towns.some(({ population }) => street.length === 0 || population >= TOWN_POPULATION)) return towns;
  }
  return segments.length > 1 ? named(segments[0]) : [];
}

/** The communes that an address may be in: `{towns, postcode, byPostcodeAlone}`. */
export function readTown(address) {
  const segments = address
    .replace(/(?<![\s-](?:de|en|anatole))[\s,]+france\s*$/i, '')
    .replace(/\bc[eé]dex(\s+\d\d?\b)?/gi, '')
    .replace(/(?<=\D[\s,])(\d\d) (\d{3})\b/, '$1$2')
    .split(',')
    .map(townKey)
    .filter(Boolean);
  if (segments.length === 0) return { towns: [] };

  const words = segments.join(' ').split(' ');
  const at = words.findLastIndex((word) => /^\d{5}$/.test(word));
  if (at < 0) return { towns: townsByName(segments) };
  return { postcode: words[at], ...townsAtPostcode(words[at], words.slice(0, at), words.slice(at + 1)) };
}

/** Communes whose name starts with what has been typed after the last comma, most populous first. */
export function townsStartingWith(typed) {
  const start = townKey(typed.split(',').at(-1));
  return start.length < 2 ? [] : gazetteer().communes.filter(({ key }) => key.startsWith(start));
}
