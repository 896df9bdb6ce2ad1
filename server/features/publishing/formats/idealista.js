import { isHome } from '@linteau/core/listing/legalMentions.js';
import { always, builtArea, byType, headedBodyOf, lacksTown, plotArea, saleOrRent, within } from './cells.js';
import { filled } from './table.js';
import { fileStem, flagsWith, isExempt, languagesOf, streetOf, valueOf } from './text.js';

const TYPES = { flat: 'flat', house: 'house', land: 'land', commercial: 'premises' };
const COUNTRIES = { ES: 'Spain', IT: 'Italy', PT: 'Portugal' };
const LANGUAGES = { fr: 'french', en: 'english' };
const MAX = { price: 99_999_999, area: 99_999, text: 4000, street: 200 };
const FEED_KEY = /^ilc[a-z\d]{40}$/;

const { feature } = flagsWith(true);
const ofHome = (cell) => (ad) => isHome(ad) && valueOf(cell, ad);
// The schema's texts match no line break.
const oneLine = (text) => text?.replace(/\s*\n\s*/g, ' ');

const PROPERTY = {
  propertyCode: 'id',
  propertyReference: 'reference',
  propertyUrl: 'url',
  propertyOperation: { operationType: saleOrRent('sale', 'rent'), operationPrice: 'price' },
  propertyAddress: {
    addressVisibility: ({ address }) => (address ? 'full' : 'hidden'),
    addressStreetName: (ad) => oneLine(streetOf(ad))?.slice(0, MAX.street),
    addressPostalCode: 'postcode',
    addressTown: 'city',
    addressCountry: always('France'),
    addressCoordinatesPrecision: ({ lat, exactPosition }) => lat !== null && (exactPosition ? 'exact' : 'moved'),
    addressCoordinatesLatitude: 'lat',
    addressCoordinatesLongitude: 'lng',
  },
  propertyFeatures: {
    featuresType: byType(TYPES),
    featuresAreaConstructed: builtArea,
    featuresAreaPlot: plotArea,
    featuresEnergyCertificateRating: (ad) => ad.type !== 'land' && (isExempt(ad) ? 'exempt' : ad.energyClass),
    featuresRooms: ofHome('rooms'),
    featuresBedroomNumber: ofHome(within('bedrooms', 1)),
    featuresBathroomNumber: ofHome('bathrooms'),
    featuresBuiltYear: ofHome(within('yearBuilt', 1700)),
    featuresLiftAvailable: ofHome('lift'),
    featuresBalcony: ofHome(feature('balcony')),
    featuresTerrace: ofHome(feature('terrace')),
    featuresGarden: ofHome(feature('garden')),
    featuresPool: ofHome(feature('pool')),
    featuresParkingAvailable: ofHome(feature('parking')),
  },
  propertyDescriptions: (ad) =>
    languagesOf(ad).map((language) => ({
      descriptionLanguage: LANGUAGES[language],
      descriptionText: oneLine(headedBodyOf(ad, language, MAX.text)),
    })),
  propertyImages: ({ photos }) =>
    photos.length > 0 && photos.map((imageUrl, index) => ({ imageOrder: index + 1, imageUrl })),
};

export const idealista = {
  code: 'idealista',
  name: 'Idealista JSON 6',
  asks: 'idealista',
  usuallyPushed: true,
  choices: { country: Object.keys(COUNTRIES) },
  faults: (ad) => ({
    address: lacksTown(ad),
    type: !TYPES[ad.type],
    price: ad.price > MAX.price,
    surfaceM2: builtArea(ad) > MAX.area,
    rooms: isHome(ad) && !ad.rooms,
    bathrooms: isHome(ad) && !ad.bathrooms,
  }),
  entry: (ad) => JSON.stringify(filled(PROPERTY, ad)),
  file({ accountId, country }) {
    const id = accountId ?? 'linteau';
    const customer = {
      customerCountry: COUNTRIES[country],
      [FEED_KEY.test(id) ? 'customerCode' : 'customerReference']: id,
    };
    return {
      name: `${fileStem(id)}.json`,
      mediaType: 'application/json; charset=utf-8',
      head: `${JSON.stringify(customer).slice(0, -1)},"customerProperties":[\n`,
      separator: ',\n',
      tail: ']}\n',
    };
  },
};
