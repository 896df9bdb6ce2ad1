import { always, byType, headedBodyOf, lacksTown, latitude, longitude, ofAgency, saleOrRent } from './cells.js';
import { departmentOf } from './departments.js';
import { flagsWith, languagesOf, streetOf } from './text.js';
import { xmlEntry, xmlFile, xmlOf } from './xml.js';

const { flag, feature } = flagsWith('Y', 'N');

const business = (category, kind) => ({ 'business-type': { '@category': category, '#text': kind } });

// The schema's positions stop at the edges of Europe.
const isInEurope = ({ lat, lng }) => lat > 27.2 && lng > -31.2;

const PROPERTY = {
  '@operation': always('write'),
  'unique-id': 'reference',
  'date-updated': ({ updatedAt }) => updatedAt.slice(0, 19),
  'transaction-type': saleOrRent('S', 'R'),
  category: byType({ flat: 'R', house: 'R', other: 'R', land: 'C', commercial: 'C' }),
  'property-type': byType({
    flat: { type: 'Appartamento' },
    house: { type: 'Casa Indipendente' },
    other: { type: 'Other' },
    land: business('Terreno', 'Altro'),
    commercial: business('Immobile', 'Altro'),
  }),
  agent: { 'office-name': ofAgency('name'), email: ofAgency('email') },
  location: {
    'country-code': always('FR'),
    'administrative-area': departmentOf,
    'sub-administrative-area': departmentOf,
    city: 'city',
    locality: { thoroughfare: streetOf, 'postal-code': 'postcode', latitude, longitude },
  },
  features: {
    rooms: ({ rooms }) => Math.max(1, rooms),
    size: { '@unit': always('m2'), '#text': ({ surfaceM2 }) => Math.floor(surfaceM2) },
    price: { '@currency': always('EUR'), '#text': 'price' },
    description: (ad) =>
      languagesOf(ad).map((language) => ({ '@language': language, '#text': headedBodyOf(ad, language) })),
    'energy-class': ({ energyClass }) => energyClass ?? 'esente',
  },
  'extra-features': {
    bedrooms: 'bedrooms',
    bathrooms: 'bathrooms',
    terrace: feature('terrace'),
    balcony: feature('balcony'),
    elevator: flag('lift'),
  },
  pictures: ({ photos }) => ({ 'picture-url': photos.map((url, index) => ({ '@position': index + 1, '#text': url })) }),
};

const METADATA = {
  metadata: { publisher: { name: 'agencyName', email: 'agencyEmail', phone: 'agencyPhone' }, 'build-date': 'now' },
};

export const immobiliare = {
  code: 'immobiliare',
  name: 'Immobiliare.it XML 2.4',
  asks: 'feed',
  faults: (ad) => ({
    address: lacksTown(ad) || !departmentOf(ad) || !isInEurope(ad),
    agencyEmail: !ad.agency.email,
    agencyPhone: !ad.agency.phone,
  }),
  entry: xmlEntry('property', PROPERTY),
  file: () => ({
    name: 'immobiliare.xml',
    ...xmlFile('feed xmlns="http://feed.immobiliare.it"', '<version>2.4</version>'),
  }),
  sections: (settings) => [{ head: `${xmlOf(METADATA, settings)}<properties>\n`, tail: '</properties>' }],
};
