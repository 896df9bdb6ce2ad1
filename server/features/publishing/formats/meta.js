import { builtArea, byType, lacksTown, latitude, longitude, saleOrRent } from './cells.js';
import { departmentOf } from './departments.js';
import { bodyOf, plainText, streetOf, titleOf } from './text.js';
import { xmlEntry, xmlFile } from './xml.js';

const MAX = { title: 150, text: 5000, photos: 20 };

function addressOf(ad) {
  const { city, postcode } = ad;
  const parts = {
    addr1: plainText(streetOf(ad) || city),
    city,
    region: departmentOf(ad),
    country: 'France',
    postal_code: postcode,
  };
  return {
    '@format': 'simple',
    component: Object.entries(parts).map(([name, value]) => ({ '@name': name, '#text': value })),
  };
}

const LISTING = {
  home_listing_id: 'reference',
  name: (ad) => titleOf(ad, ad.agency.language, MAX.title),
  description: (ad) => bodyOf(ad, ad.agency.language, { max: MAX.text }),
  availability: saleOrRent('for_sale', 'for_rent'),
  listing_type: saleOrRent('for_sale_by_agent', 'for_rent_by_agent'),
  property_type: byType({ flat: 'apartment', house: 'house', land: 'other', commercial: 'other', other: 'other' }),
  address: addressOf,
  latitude,
  longitude,
  price: ({ price }) => `${price} EUR`,
  image: ({ photos }) => photos.slice(0, MAX.photos).map((url) => ({ url })),
  url: 'url',
  area_size: builtArea,
  area_unit: (ad) => builtArea(ad) && 'sq_m',
  num_rooms: 'rooms',
  num_beds: 'bedrooms',
  num_baths: 'bathrooms',
  year_built: 'yearBuilt',
};

export const meta = {
  code: 'meta',
  name: 'Meta catalogue XML',
  asks: 'meta',
  secondHand: true,
  faults: (ad) => ({ address: lacksTown(ad) || ad.lat === null, photoKeys: ad.photoKeys.length === 0 }),
  entry: xmlEntry('listing', LISTING),
  file: () => ({ name: 'meta.xml', ...xmlFile('listings', '<title>Linteau</title>') }),
};
