import { label } from '@linteau/core/language.js';
import {
  always,
  builtArea,
  byType,
  changedAt,
  headedBodyOf,
  inEachLanguage,
  latitude,
  longitude,
  plotArea,
} from './cells.js';
import { departmentOf } from './departments.js';
import { flagsWith, isExempt } from './text.js';
import { xmlEntry, xmlFile } from './xml.js';

const MAX = { photos: 50, price: 99_999_999 };

const KYERO_TYPES = {
  flat: 'apartment',
  house: 'house',
  land: 'land',
  commercial: 'commercial',
  other: 'other',
};
export const KYERO_PRICE_PERIODS = { sale: 'sale', rent: 'month' };

const { feature } = flagsWith('1', '0');
const rating = (field) => (ad) => (isExempt(ad) ? 'X' : ad[field]);

const PROPERTY = {
  id: 'id',
  date: changedAt,
  ref: 'reference',
  price: 'price',
  currency: always('EUR'),
  price_freq: ({ transaction }) => KYERO_PRICE_PERIODS[transaction],
  type: byType(KYERO_TYPES),
  town: 'city',
  province: departmentOf,
  country: always('France'),
  location: { latitude, longitude },
  beds: 'bedrooms',
  baths: 'bathrooms',
  pool: feature('pool'),
  surface_area: { built: builtArea, plot: plotArea },
  energy_rating: { consumption: rating('energyClass'), emissions: rating('climateClass') },
  url: ({ agency, url }) => ({ [agency.language]: url }),
  desc: inEachLanguage(headedBodyOf),
  features: ({ features, agency }) =>
    features.length > 0 && { feature: features.map((name) => label('feature', name, agency.language)) },
  images: ({ photos }) => ({ image: photos.slice(0, MAX.photos).map((url, index) => ({ '@id': index + 1, url })) }),
};

export const kyero = {
  code: 'kyero',
  name: 'Kyero XML',
  asks: 'feed',
  needsOneAd: true,
  faults: (ad) => ({ address: !ad.city || !departmentOf(ad), price: ad.price > MAX.price }),
  entry: xmlEntry('property', PROPERTY),
  file: () => ({ name: 'kyero.xml', ...xmlFile('root', '<kyero><feed_version>3</feed_version></kyero>') }),
};
