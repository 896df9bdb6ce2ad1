import { distanceKm } from '@linteau/core/geo.js';
import { sql, when } from '../../platform/sql.js';
import { codesOfCity, gazetteer, townKey } from './gazetteer.js';
import { costOfName, LIKENESS } from './likeness.js';
import { readStreetLines, shortSuffix } from './streetLines.js';
import { readStreetName } from './streetNames.js';

const MAX_STREETS = 16;
const SHORT_WORD = 6;
// Two entries this close are one house, or two stretches of one street.
const SAME_KM = { housenumber: 0.15, street: 2.5 };
// The land registry gives numbers from here up to buildings that have none.
const FIRST_MADE_UP_NUMBER = 5000;
/** What ranks streets whose names are equally alike. */
const DOUBTS = { numberMissing: 0.4, lineWithoutNumber: 2, otherPostcode: 0.2, otherLocality: 0.5 };

/** LIKE patterns, of which a street's name has at least one even when its last word is cut short or has a typo. */
function patternsOf({ name: { words } }) {
  const word = words.findLast(({ length }) => length > 2);
  if (!word) return [`% ${words.at(-1)}%`];
  const gaps = word.length > SHORT_WORD ? [] : [3, 2, 1].map((less) => '_'.repeat(word.length - less));
  return [`% ${word.slice(0, 3)}%`, `%${word.slice(-3)} %`, ...gaps.map((gap) => `% ${word[0]}${gap}${word.at(-1)} %`)];
}

/** `{line, cost, doubt}` for the typed line that is most like a street. */
function closestLine(lines, { spelling }) {
  const own = readStreetName(spelling.trim().split(' '));
  return lines
    .map((line) => {
      const cost = costOfName(line.name, own);
      const isAside = line.number === null && lines[0].number !== null;
      return { line, cost, doubt: cost + (isAside ? DOUBTS.lineWithoutNumber : 0) };
    })
    .reduce((best, other) => (other.doubt < best.doubt ? other : best));
}

const byDoubt = (left, right) => left.doubt - right.doubt;

const isInTowns = ({ towns, postcode, byPostcodeAlone }) =>
  sql`(city_code = any (${towns.flatMap(({ code }) => codesOfCity(code))}) ${when(byPostcodeAlone, sql`or postcode = ${postcode}`)})`;

const streetsNamed = ({ db }, reading, lines) =>
  db.all(sql`select * from streets where ${isInTowns(reading)} and key = any (${lines.map(({ name }) => name.key)})`);

async function streetsNamedAlike({ db }, reading, lines) {
  const names = await db.all(sql`select id, spelling from streets
    where ${isInTowns(reading)} and spelling like any (${[...new Set(lines.flatMap(patternsOf))]})`);
  const ids = names
    .map((street) => ({ id: street.id, ...closestLine(lines, street) }))
    .filter(({ cost }) => cost <= LIKENESS.offered)
    .sort(byDoubt)
    .slice(0, MAX_STREETS)
    .map(({ id }) => id);
  return ids.length > 0 ? db.all(sql`select * from streets where id = any (${ids})`) : [];
}

const streetsAnywhere = ({ db }, [line]) =>
  db.all(sql`select * from streets where key = ${line.name.key} order by population desc limit ${MAX_STREETS}`);

/** The house with that number or else, to stand for the street, its nearest neighbour or the middle one. */
function findHouse(houses, { number, suffix }) {
  const numbered = houses.filter((house) => number > 0 && house[0] === number);
  const exact =
    numbered.find((house) => house[1] === suffix) ??
    numbered.find((house) => shortSuffix(house[1]) === shortSuffix(suffix));
  if (exact) return { house: exact, isExact: true };
  if (!number || number >= FIRST_MADE_UP_NUMBER) return { house: houses[houses.length >> 1] };
  // The two sides of a street are often out of step, so the same side counts for ten houses.
  const gap = ([other]) => Math.abs(other - number) + (Math.abs(other - number) % 2) * 20;
  return { house: houses.reduce((nearest, house) => (gap(house) < gap(nearest) ? house : nearest)) };
}

function placeOf(street, line, typedPostcode) {
  const { house, isExact } = findHouse(street.houses, line);
  const [number, suffix, lat, lng] = house;
  const postcodes = street.postcode ? [street.postcode] : (gazetteer().coded(street.cityCode)?.postcodes ?? []);
  const postcode = postcodes.includes(typedPostcode) ? typedPostcode : (postcodes[0] ?? null);
  const door = suffix.length > 2 ? `${number} ${suffix}` : `${number}${suffix.toUpperCase()}`;
  const parts = [
    isExact ? `${door} ${street.name}` : street.name,
    street.locality !== street.city && street.locality,
    [postcode, street.city].filter(Boolean).join(' '),
  ];
  return {
    label: parts.filter(Boolean).join(', '),
    lat,
    lng,
    precision: isExact ? 'housenumber' : 'street',
    postcode,
    city: street.city,
    cityCode: street.cityCode,
  };
}

function weigh(streets, lines, { towns, postcode, segments }) {
  const typed = ` ${segments.join(' ')} `;
  const isLocalityTyped = ({ locality, city }) =>
    locality && !townKey(city).includes(townKey(locality)) && typed.includes(` ${townKey(locality)} `);
  const namesLocality = streets.some(isLocalityTyped);

  return streets.map((street) => {
    const { line, cost, doubt } = closestLine(lines, street);
    const place = placeOf(street, line, postcode);
    const hasNumber = place.precision === 'housenumber';
    const isInTown = towns.some(({ code }) => code === street.cityCode || code === codesOfCity(street.cityCode)[0]);
    const doubts = [
      !hasNumber && DOUBTS.numberMissing,
      !(isInTown && (!postcode || place.postcode === postcode)) && DOUBTS.otherPostcode,
      namesLocality && !isLocalityTyped(street) && DOUBTS.otherLocality,
    ];
    // One letter makes another name of a short one, and a whole city has too many names that are nearly alike.
    const leewayAlone = street.key.length > SHORT_WORD ? LIKENESS.close : LIKENESS.same;
    const leeway = hasNumber ? LIKENESS.loose : leewayAlone;
    return {
      street,
      place,
      cost,
      doubt: doubts.reduce((sum, more) => sum + Number(more), doubt),
      isBelieved: cost <= (isInTown ? leeway : LIKENESS.same),
    };
  });
}

const isRival = (best, other) =>
  other.doubt - best.doubt < LIKENESS.same / 2 &&
  (other.street.spelling !== best.street.spelling ||
    other.street.locality !== best.street.locality ||
    codesOfCity(other.street.cityCode)[0] !== codesOfCity(best.street.cityCode)[0] ||
    distanceKm(best.place, other.place) > SAME_KM[best.place.precision]);

/** A street settles which of several towns is meant only if the streets of all of them are known. */
async function areAllLoaded({ db }, towns) {
  if (towns.length <= 1) return towns.length === 1;
  const { loaded } = await db.one(sql`select bool_and(exists (select from streets where city_code = code)) as loaded
    from unnest(${towns.map(({ code }) => code)}::text[]) code`);
  return loaded;
}

async function findMatches(ctx, reading, lines) {
  if (reading.towns.length === 0) return weigh(await streetsAnywhere(ctx, lines), lines, reading);
  const exact = weigh(await streetsNamed(ctx, reading, lines), lines, reading);
  const isUnbeatable = exact.some(({ doubt }) => doubt <= DOUBTS.numberMissing + LIKENESS.same);
  return isUnbeatable ? exact : weigh(await streetsNamedAlike(ctx, reading, lines), lines, reading);
}

/** `{places, sure}`: the houses and streets that an address may mean, best first, and the first if no doubt is left. */
export async function findStreets(ctx, reading) {
  const lines = readStreetLines(reading);
  if (lines.length === 0) return { places: [] };
  const matches = (await findMatches(ctx, reading, lines))
    .filter(({ cost }) => cost <= LIKENESS.offered)
    .sort((left, right) => byDoubt(left, right) || right.street.houses.length - left.street.houses.length);
  const [best, ...others] = matches;
  const isSure =
    best?.isBelieved && !others.some((other) => isRival(best, other)) && (await areAllLoaded(ctx, reading.towns));
  return { places: matches.map(({ place }) => place), sure: isSure ? best.place : undefined };
}
