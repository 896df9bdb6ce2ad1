import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { fold } from '@linteau/core/text.js';

export const GAZETTEER_FILE = new URL('./data/communes.tsv.gz', import.meta.url);

/** A town's name in the one spelling under which it is looked up: "St-Étienne" and "Lyon 3ème" included. */
export const townKey = (name) =>
  fold(name)
    .replace(/\bst(e?s?)\b/g, 'saint$1')
    .replace(/\b(paris|lyon|marseille) 0?(\d\d?)(?: ?(?:er|e|eme|ieme))?(?: arrondissement| arr)?\b/g, '$1 $2');

function parseCommune(row) {
  const [code, name, postcodes, lat, lng, precision, population] = row.split('\t');
  const position = precision
    ? { lat: Number(lat), lng: Number(lng), precision }
    : { lat: null, lng: null, precision: null };
  return {
    code,
    name,
    key: townKey(name),
    postcodes: postcodes.split(' ').filter(Boolean),
    population: Number(population),
    ...position,
  };
}

function indexBy(communes, keysOf) {
  const index = new Map();
  for (const commune of communes) {
    for (const key of keysOf(commune)) index.set(key, [...(index.get(key) ?? []), commune]);
  }
  return (key) => index.get(key) ?? [];
}

let loaded;

/** Every French commune and city arrondissement, most populous first, with look-ups by name and by postcode. */
export function gazetteer() {
  if (!loaded) {
    const communes = gunzipSync(readFileSync(GAZETTEER_FILE)).toString().split('\n').map(parseCommune);
    loaded = {
      communes,
      named: indexBy(communes, ({ key }) => [key]),
      served: indexBy(communes, ({ postcodes }) => postcodes),
    };
  }
  return loaded;
}
