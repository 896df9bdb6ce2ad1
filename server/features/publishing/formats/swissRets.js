import {
  always,
  APP_VERSION,
  builtArea,
  byType,
  latitude,
  longitude,
  ofAgency,
  phoneOf,
  plotArea,
  saleOrRent,
  within,
} from './cells.js';
import { bodyOf, flagsWith, languagesOf, ofRental, ofSale, streetOf, titleOf } from './text.js';
import { xmlEntry, xmlFile, xmlFrame } from './xml.js';

const MAX_TITLE = 200;
const { flag, feature } = flagsWith('applies', 'does-not-apply');

const PROPERTY = {
  '@id': 'id',
  referenceId: 'reference',
  type: saleOrRent('buy', 'rent'),
  availability: ({ status }) => (status === 'underOffer' ? 'reserved' : 'active'),
  modified: 'updatedAt',
  categories: {
    category: byType({ flat: 'apartment', house: 'detached-house', land: 'plot', commercial: 'commercial-space' }),
  },
  address: {
    countryCode: always('FR'),
    locality: 'city',
    postalCode: 'postcode',
    street: streetOf,
    geo: { latitude, longitude },
  },
  prices: {
    '@currency': always('EUR'),
    buy: { price: ofSale((ad) => ad.price) },
    rent: {
      '@interval': ofRental(always('month')),
      gross: ofRental((ad) => ad.price),
      extra: ofRental(within('rentCharges', 1)),
    },
    deposit: ofRental(within('deposit', 1)),
  },
  characteristics: {
    areaNwf: builtArea,
    areaPropertyLand: plotArea,
    floor: 'floor',
    hasBalcony: feature('balcony'),
    hasCellar: feature('cellar'),
    hasElevator: flag('lift'),
    hasFireplace: feature('fireplace'),
    hasGarage: feature('garage'),
    hasParking: feature('parking'),
    hasSwimmingPool: feature('pool'),
    numberOfBathrooms: within('bathrooms', 1),
    numberOfRooms: within('rooms', 1),
    yearBuilt: within('yearBuilt', 1000),
  },
  seller: { organization: { brand: ofAgency('name'), email: ofAgency('email'), phone: phoneOf } },
  localizations: (ad) => ({
    localization: languagesOf(ad).map((language) => ({
      '@lang': language,
      name: titleOf(ad, language, MAX_TITLE),
      description: bodyOf(ad, language),
      attachments: { image: ad.photos.map((url) => ({ url })), linkDirect: { url: ad.url } },
    })),
  }),
};

export const swissRets = {
  code: 'swissrets',
  name: 'SwissRETS 2.6',
  asks: 'feed',
  entry: xmlEntry('property', PROPERTY),
  file: () => ({
    name: 'swissrets.xml',
    ...xmlFile('export', `<generator version="${APP_VERSION}">Linteau</generator>`),
  }),
  sections: () => [xmlFrame('properties')],
};
