import { meanPoint } from '@linteau/core/geo.js';
import { readTown, townsStartingWith } from './towns.js';

const MAX_SUGGESTIONS = 8;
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

/** The one place that an address means, or null: an unknown or ambiguous address is never guessed. */
export async function locate(ctx, address) {
  const { towns, postcode, byPostcodeAlone } = readTown(address);
  if (towns.length === 1) return placeOfTown(towns[0], postcode);
  const placed = towns.filter(isPlaced);
  if (!byPostcodeAlone || placed.length === 0) return null;
  return { label: postcode, ...meanPoint(placed), precision: 'postcode', postcode, city: null, cityCode: null };
}

export async function suggestPlaces(ctx, typed) {
  const { towns, postcode } = readTown(typed);
  return [...new Set([...towns, ...townsStartingWith(typed)])]
    .filter(isPlaced)
    .slice(0, MAX_SUGGESTIONS)
    .map((town) => placeOfTown(town, postcode));
}
