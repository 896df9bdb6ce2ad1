import { meanPoint } from '@linteau/core/geo.js';
import { gazetteer } from './gazetteer.js';
import { withLocalities } from './localities.js';
import { findStreets } from './streets.js';
import { readTown } from './towns.js';

const MAX_SUGGESTIONS = 8;
const MIN_LETTERS = 2;
const NO_STREETS = { places: [] };
const isPlaced = ({ lat }) => lat !== null;

function placeOfTown({ code, name, postcodes, lat, lng, precision }, typedPostcode) {
  const postcode = postcodes.includes(typedPostcode) ? typedPostcode : (postcodes[0] ?? null);
  return {
    label: [postcode, name].filter(Boolean).join(' '),
    lat,
    lng,
    precision,
    postcode,
    city: name,
    cityCode: code,
  };
}

async function readAddress(ctx, address) {
  const reading = await withLocalities(ctx, readTown(address));
  const searched = reading.towns.length > 0 ? reading : { ...reading, ...reading.hunch };
  return { ...reading, streets: searched.towns.length > 0 ? await findStreets(ctx, searched) : NO_STREETS };
}

/** The one place that an address means, or null: an unknown or ambiguous address is never guessed. */
export async function locate(ctx, address) {
  const { towns, postcode, byPostcodeAlone, streets } = await readAddress(ctx, address);
  if (streets.sure) return streets.sure;
  if (towns.length === 1) return placeOfTown(towns[0], postcode);
  const placed = towns.filter(isPlaced);
  if (!byPostcodeAlone || placed.length === 0) return null;
  return { label: postcode, ...meanPoint(placed), precision: 'postcode', postcode, city: null, cityCode: null };
}

/** Streets for an address whose town is still to come, or half typed. */
async function streetsAhead(ctx, { segments }, townsBegun) {
  const hasOnlyStreet = segments.length === 1 || /^\d+ ?[a-z]*$/.test(segments.at(-2));
  if (segments.length === 1 && townsBegun.length > 0) return NO_STREETS;
  if (hasOnlyStreet) return findStreets(ctx, { segments, towns: [] });
  return townsBegun.length > 0 ? findStreets(ctx, { segments, towns: townsBegun, name: segments.at(-1) }) : NO_STREETS;
}

/** What is certain comes first: a street in doubt is offered only after its town. */
export async function suggestPlaces(ctx, typed) {
  const reading = await readAddress(ctx, typed);
  const { towns, postcode, segments, streets } = reading;
  const begun = segments.at(-1) ?? '';
  const townsBegun = begun.length < MIN_LETTERS ? [] : gazetteer().startingWith(begun, MAX_SUGGESTIONS);
  const isUnfinished = !postcode && !streets.sure && !segments.includes(reading.name);
  const ahead = isUnfinished ? await streetsAhead(ctx, reading, townsBegun) : NO_STREETS;

  const placesOf = (communes) => communes.filter(isPlaced).map((town) => placeOfTown(town, postcode));
  const places = streets.sure
    ? streets.places
    : [
        ...ahead.places,
        ...placesOf(towns.length === 1 ? towns : []),
        ...streets.places,
        ...placesOf([...towns, ...townsBegun]),
      ];
  const isFirstOfItsName = (place, index) =>
    places.findIndex(({ label, cityCode }) => label === place.label && cityCode === place.cityCode) === index;
  return places.filter(isFirstOfItsName).slice(0, MAX_SUGGESTIONS);
}
