import { label } from '@linteau/core/language.js';
import { languageAbroad, latitude, longitude, plotArea, within } from './cells.js';
import { departmentOf } from './departments.js';
import { bodyOf, dayFirst, flagsWith, ofRental, streetOf, titleOf } from './text.js';
import { cdata, xmlEntry, xmlFile } from './xml.js';

const MAX_TEXT = 255;

const { flag, feature } = flagsWith('1', '0');

// Search engines show French ads to French readers, so only the catalogue's foreign sites get the English.
const languageFor = (ad, { language }) => (language === 'en' ? languageAbroad(ad) : ad.agency.language);

// Only tags that Trovit's own older schema and the later, unofficial one both know.
const AD = {
  id: 'id',
  url: ({ url }) => cdata(url),
  title: (ad, settings) => cdata(titleOf(ad, languageFor(ad, settings), MAX_TEXT)),
  type: ({ transaction }) => (transaction === 'sale' ? 'For Sale' : 'For Rent'),
  content: (ad, settings) => cdata(bodyOf(ad, languageFor(ad, settings))),
  price: ({ transaction, price }) => (transaction === 'sale' ? price : { '@period': 'monthly', '#text': price }),
  property_type: ({ type, agency }) => label('propertyType', type, agency.language),
  address: (ad) => streetOf(ad)?.slice(0, MAX_TEXT),
  floor_number: 'floor',
  city: 'city',
  postcode: 'postcode',
  region: departmentOf,
  latitude,
  longitude,
  agency: ({ agency }) => agency.name,
  floor_area(ad) {
    const area = ad.type !== 'land' && within('surfaceM2', 20, 50_000)(ad);
    return area && { '@unit': 'meters', '#text': area };
  },
  plot_area: plotArea,
  rooms: within('rooms', 1),
  bathrooms: 'bathrooms',
  year: within('yearBuilt', 1700),
  pictures: ({ photos }) => photos.length > 0 && { picture: photos.map((url) => ({ picture_url: cdata(url) })) },
  date: ({ listedAt, updatedAt }) => dayFirst(listedAt ?? updatedAt),
  parking: feature('parking'),
  is_furnished: ofRental(flag('furnished')),
};

export const trovit = {
  code: 'trovit',
  name: 'Trovit XML',
  asks: 'feed',
  entry: xmlEntry('ad', AD),
  file: () => ({ name: 'trovit.xml', ...xmlFile('trovit') }),
};
