import sax from 'sax';
import { label, LANGUAGES } from '@linteau/core/language.js';
import { isHome } from '@linteau/core/listing/legalMentions.js';
import { FEATURES } from '@linteau/core/properties/schemas.js';
import { Refusal } from '@linteau/core/refusal.js';
import { fold } from '@linteau/core/text.js';
import { KYERO_PRICE_PERIODS } from '../../publishing/formats/kyero.js';
import { STOCK_FILE_LIMITS } from './limits.js';
import { degrees, energyLetter, joined, measure, nameIn, photoUrlsOf, prose, typeOf, unlessZero } from './values.js';

const PIECE = 32 * 1024;
const HEADLINE = /^([^\n]{1,120})\n\n/;
const FEATURE_NAMES = new Map(
  FEATURES.flatMap((name) => LANGUAGES.map((language) => [fold(label('feature', name, language)), name])),
);

/** Each `<property>` as `{line, texts}`, where `texts` lists what stands at each path, such as `images/image/url`. */
function* propertiesOf(xml) {
  const parser = sax.parser(true);
  const [path, ready] = [[], []];
  let [property, text, isKyero] = [null, '', false];
  parser.onerror = () => {
    throw isKyero
      ? new Refusal('broken_stock_file', { params: { line: parser.line + 1 } })
      : new Refusal('not_a_stock_file');
  };
  parser.onopentag = ({ name }) => {
    if (path.push(name.toLowerCase()) > STOCK_FILE_LIMITS.depth) parser.onerror();
    if (path[0] !== 'root') throw new Refusal('not_a_stock_file');
    isKyero ||= ['kyero', 'property'].includes(path[1]);
    if (path.length === 2) property = path[1] === 'property' ? { line: parser.line + 1, texts: new Map() } : null;
    // Markup that was left unescaped in a description only parts its lines.
    text = path[2] === 'desc' && path.length > 4 ? `${text}<${name}>` : '';
  };
  parser.ontext = parser.oncdata = (part) => (text += part);
  parser.onclosetag = (name) => {
    const place = path.slice(2).join('/');
    if (path[2] === 'desc' && path.length > 4) text += name === 'br' ? '' : `</${name}>`;
    else if (property && text.trim()) {
      if (!property.texts.has(place)) property.texts.set(place, []);
      property.texts.get(place).push(text.trim());
      text = '';
    }
    if (property && path.length === 2) ready.push(property);
    path.pop();
  };
  for (let from = 0; from < xml.length; from += PIECE) {
    parser.write(xml.slice(from, from + PIECE));
    yield* ready.splice(0);
  }
  parser.close();
  if (!isKyero) throw new Refusal('not_a_stock_file');
}

function entryOf(texts) {
  const all = (path) => texts.get(path) ?? [];
  const at = (...paths) => paths.map((path) => all(path)[0]).find(Boolean);
  const type = typeOf(at('type', 'type/en'));
  const text =
    prose(
      at(
        'desc/fr',
        'desc/en',
        [...texts.keys()].find((path) => path.startsWith('desc')),
      ),
    ) ?? '';
  const features = [
    ...all('features/feature').map((name) => FEATURE_NAMES.get(fold(name))),
    at('pool') === '1' && 'pool',
  ];
  return {
    key: at('id', 'ref'),
    reference: at('ref'),
    type,
    transaction: nameIn(KYERO_PRICE_PERIODS, at('price_freq')) ?? at('price_freq'),
    price: at('price'),
    surfaceM2: measure(at(type === 'land' ? 'surface_area/plot' : 'surface_area/built')),
    plotM2: measure(unlessZero(at('surface_area/plot'))),
    // Kyero counts only bedrooms. French "pièces" add the living room.
    rooms: isHome({ type }) && /^\d+$/.test(at('beds')) ? Number(at('beds')) + 1 : 0,
    bedrooms: at('beds'),
    bathrooms: at('baths'),
    city: at('town'),
    address: at('town') && joined(', ', at('town'), at('province')),
    lat: degrees(at('location/latitude')),
    lng: degrees(at('location/longitude')),
    title: HEADLINE.exec(text)?.[1],
    description: text.replace(HEADLINE, ''),
    energyClass: energyLetter(at('energy_rating/consumption')),
    climateClass: energyLetter(at('energy_rating/emissions')),
    features: [...new Set(features.filter(Boolean))],
    photoUrls: photoUrlsOf(all('images/image/url')),
    agentPhone: at('contact_number'),
    privateNotes: prose(at('notes')),
  };
}

/** `{line, entry, faults}` for each listing of a Kyero feed, version 3. */
export function* kyeroEntries(xml) {
  for (const { line, texts } of propertiesOf(xml)) {
    const inEuros = (texts.get('currency')?.[0] ?? 'EUR').toUpperCase() === 'EUR';
    yield { line, entry: entryOf(texts), faults: inEuros ? undefined : { price: 'not_in_euros' } };
  }
}
