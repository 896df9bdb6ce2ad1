import { label } from '@linteau/core/language.js';
import { departmentOf } from './departments.js';
import { bodyOf, flagsWith, isExempt, titleOf } from './text.js';
import { xmlEntry, xmlFile } from './xml.js';

const MAX = { photos: 50, price: 99_999_999, title: 255 };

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
  date: ({ updatedAt }) => updatedAt.slice(0, 19).replace('T', ' '),
  ref: 'reference',
  price: 'price',
  currency: () => 'EUR',
  price_freq: ({ transaction }) => KYERO_PRICE_PERIODS[transaction],
  type: ({ type }) => KYERO_TYPES[type],
  town: 'city',
  province: departmentOf,
  country: () => 'France',
  location: { latitude: ({ lat }) => lat?.toFixed(6), longitude: ({ lng }) => lng?.toFixed(6) },
  beds: 'bedrooms',
  baths: 'bathrooms',
  pool: feature('pool'),
  surface_area: {
    built: ({ type, surfaceM2 }) => type !== 'land' && Math.floor(surfaceM2),
    plot: ({ type, surfaceM2, plotM2 }) => Math.floor(plotM2 ?? (type === 'land' ? surfaceM2 : 0)) || null,
  },
  energy_rating: { consumption: rating('energyClass'), emissions: rating('climateClass') },
  url: ({ agency, url }) => ({ [agency.language]: url }),
  // Kyero has no title, so the headline opens the text.
  desc(ad) {
    const { language } = ad.agency;
    return { [language]: `${titleOf(ad, language, MAX.title)}\n\n${bodyOf(ad, language)}` };
  },
  features: ({ features, agency }) =>
    features.length > 0 && { feature: features.map((name) => label('feature', name, agency.language)) },
  images: ({ photos }) => ({ image: photos.slice(0, MAX.photos).map((url, index) => ({ '@id': index + 1, url })) }),
};

export const kyero = {
  code: 'kyero',
  name: 'Kyero XML',
  needsOneAd: true,
  faults: (ad) => ({ address: !ad.city || !departmentOf(ad), price: ad.price > MAX.price }),
  entry: xmlEntry('property', PROPERTY),
  file: () => ({ name: 'kyero.xml', ...xmlFile('root', '<kyero><feed_version>3</feed_version></kyero>') }),
};
