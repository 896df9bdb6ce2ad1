import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { fold } from '@linteau/core/text.js';

export const GAZETTEER_FILE = new URL('./data/communes.tsv.gz', import.meta.url);
const NEW_LINE = 10;

/** A town's name in the one spelling under which it is looked up: "St-Étienne" and "Lyon 3ème" included. */
export const townKey = (name) =>
  fold(name)
    .replace(/\bst(e?s?)\b/g, 'saint$1')
    .replace(/\b(paris|lyon|marseille) 0?(\d\d?)(?: ?(?:er|e|eme|ieme))?(?: arrondissement| arrdt| arr)?\b/g, '$1 $2');

function parseCommune(row) {
  const [code, name, postcodes, lat, lng, precision, population] = row.split('\t');
  return {
    code,
    name,
    key: townKey(name),
    postcodes: postcodes.split(' ').filter(Boolean),
    population: Number(population),
    lat: precision ? Number(lat) : null,
    lng: precision ? Number(lng) : null,
    precision: precision || null,
  };
}

/** From `key.rank` entries, gives a function from the start of a key to its ranks, in order. It keeps one string. */
function indexOf(entries) {
  const keys = entries.sort().join('');
  const ranks = Uint16Array.from(entries, (entry) => entry.slice(entry.indexOf('.') + 1));
  const starts = new Uint32Array(ranks.length + 1);
  entries.forEach((entry, at) => (starts[at + 1] = starts[at] + entry.length));

  function firstFrom(key) {
    let [low, high] = [0, ranks.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (keys.slice(starts[middle], starts[middle + 1]) < key) low = middle + 1;
      else high = middle;
    }
    return low;
  }
  return (start) => ranks.slice(firstFrom(start), firstFrom(`${start}\uffff`)).sort();
}

// The rows stay as bytes, and become objects only when asked for.
function load() {
  const bytes = gunzipSync(readFileSync(GAZETTEER_FILE));
  const starts = [0];
  for (let end = bytes.indexOf(NEW_LINE); end >= 0; end = bytes.indexOf(NEW_LINE, end + 1)) starts.push(end + 1);
  const communeAt = (rank) => parseCommune(bytes.toString('utf8', starts[rank], starts[rank + 1]));
  const ranksUnder = indexOf(
    starts.flatMap((_, rank) => {
      const { key, code, postcodes } = communeAt(rank);
      return [`n${key}.`, `c${code}.`, ...postcodes.map((postcode) => `p${postcode}.`)].map((entry) => entry + rank);
    }),
  );
  const under = (start, limit) => Array.from(ranksUnder(start).subarray(0, limit), communeAt);
  return {
    all: () => starts.map((_, rank) => communeAt(rank)),
    named: (key) => under(`n${key}.`),
    startingWith: (start, limit) => under(`n${start}`, limit),
    served: (postcode) => under(`p${postcode}.`),
    coded: (code) => under(`c${code}.`)[0],
  };
}

let loaded;

/** Look-ups among every French commune and city arrondissement. Each gives the most populous first. */
export const gazetteer = () => (loaded ??= load());

const codesFrom = (first, count) => Array.from({ length: count }, (_, index) => String(first + index));
const DIVIDED_CITIES = [
  ['75056', ...codesFrom(75101, 20)],
  ['69123', ...codesFrom(69381, 9)],
  ['13055', ...codesFrom(13201, 16)],
];

/** A commune's code alone or, in Paris, Lyon and Marseille, the city's and then those of all its arrondissements. */
export const codesOfCity = (code) => DIVIDED_CITIES.find((codes) => codes.includes(code)) ?? [code];
