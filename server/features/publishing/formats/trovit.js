import { label } from '@linteau/core/language.js';
import { departmentOf } from './departments.js';
import { bodyOf, dayFirst, flagsWith, ofRental, streetOf, titleOf } from './text.js';
import { cdata, xmlEntry, xmlFile } from './xml.js';

const MAX_TEXT = 255;

const { flag, feature } = flagsWith('1', '0');
const within = (value, min, max = Infinity) => value >= min && value <= max && Math.floor(value);

// Only tags that Trovit's own older schema and the later, unofficial one both know.
const AD = {
  id: 'id',
  url: ({ url }) => cdata(url),
  title: (ad) => cdata(titleOf(ad, ad.agency.language, MAX_TEXT)),
  type: ({ transaction }) => (transaction === 'sale' ? 'For Sale' : 'For Rent'),
  content: (ad) => cdata(bodyOf(ad, ad.agency.language)),
  price: ({ transaction, price }) => (transaction === 'sale' ? price : { '@period': 'monthly', '#text': price }),
  property_type: ({ type, agency }) => label('propertyType', type, agency.language),
  address: (ad) => streetOf(ad)?.slice(0, MAX_TEXT),
  floor_number: 'floor',
  city: 'city',
  postcode: 'postcode',
  region: departmentOf,
  latitude: ({ lat }) => lat?.toFixed(6),
  longitude: ({ lng }) => lng?.toFixed(6),
  agency: ({ agency }) => agency.name,
  floor_area({ type, surfaceM2 }) {
    const area = type !== 'land' && within(surfaceM2, 20, 50_000);
    return area && { '@unit': 'meters', '#text': area };
  },
  plot_area: ({ type, surfaceM2, plotM2 }) => within(plotM2 ?? (type === 'land' ? surfaceM2 : 0), 1),
  rooms: ({ rooms }) => within(rooms, 1),
  bathrooms: 'bathrooms',
  year: ({ yearBuilt }) => within(yearBuilt, 1700),
  pictures: ({ photos }) => photos.length > 0 && { picture: photos.map((url) => ({ picture_url: cdata(url) })) },
  date: ({ listedAt, updatedAt }) => dayFirst(listedAt ?? updatedAt),
  parking: feature('parking'),
  is_furnished: ofRental(flag('furnished')),
};

export const trovit = {
  code: 'trovit',
  name: 'Trovit XML',
  entry: xmlEntry('ad', AD),
  file: () => ({ name: 'trovit.xml', ...xmlFile('trovit') }),
};
