import {
  accountIdOf,
  always,
  builtArea,
  byType,
  lacksTown,
  latitude,
  longitude,
  ofAgency,
  plotArea,
  saleOrRent,
} from './cells.js';
import { bodyOf, fileStem, flagsWith, hasEnglish, ofRental, titleOf } from './text.js';
import { xmlEntry, xmlFile } from './xml.js';

const MAX = { photos: 60, title: 200 };
const PAID_BY = { seller: 0, buyer: 1 };

const { flag, feature } = flagsWith('1', '0');

const ADVERT = {
  account_id: accountIdOf,
  reference: ({ reference }, { accountId }) => [accountId, reference].filter(Boolean).join('-'),
  advert_type: saleOrRent('properties', 'rentals'),
  status: ({ status }) => (status === 'underOffer' ? 'under_offer' : 'available'),
  price: 'price',
  currency: always('EUR'),
  has_included_fees: saleOrRent(1, 0),
  agency_rates_type: ({ feePayer }) => PAID_BY[feePayer ?? 'buyer'],
  // What a seller pays is private, so these two hold only what a buyer or a tenant does.
  agency_rates: ({ feePct }) => feePct ?? 0,
  fees: ({ transaction, price, priceWithoutFee, tenantFee }) =>
    transaction === 'rent' ? (tenantFee ?? 0) : price - (priceWithoutFee ?? price),
  agency_rate_scale_url: ofAgency('feeScheduleUrl'),
  mandate_number: 'mandateNumber',
  is_exclusive: flag('exclusive'),
  postal_code: 'postcode',
  city: 'city',
  country_code: always('fr'),
  latitude,
  longitude,
  precise_location: flag('exactPosition'),
  title_fr: (ad) => titleOf(ad, 'fr', MAX.title),
  summary_fr: (ad) => bodyOf(ad, 'fr'),
  title_en: (ad) => hasEnglish(ad) && titleOf(ad, 'en', MAX.title),
  summary_en: (ad) => hasEnglish(ad) && bodyOf(ad, 'en'),
  property_type: byType({ flat: 'appartement', house: 'house', land: 'land', commercial: 'business', other: 'other' }),
  habitable_surface: builtArea,
  land_surface: plotArea,
  dpe_type: 'energyClass',
  ges_type: 'climateClass',
  rooms_number: 'rooms',
  bedrooms_number: 'bedrooms',
  baths_number: 'bathrooms',
  floor: 'floor',
  has_pool: feature('pool'),
  has_terrace: feature('terrace'),
  has_elevator: flag('lift'),
  furnished: ofRental(flag('furnished')),
  pics: ({ photos }) => ({
    pic: photos.slice(0, MAX.photos).map((url, index) => ({ '@order': index + 1, '#text': url })),
  }),
  publications: { greenacres: always(1) },
};

export const greenAcres = {
  code: 'green-acres',
  name: 'Green-Acres XML',
  asks: 'feedAndId',
  secondHand: true,
  faults: (ad) => ({ address: lacksTown(ad) }),
  entry: xmlEntry('advert', ADVERT),
  file: ({ accountId }) => ({
    name: `${fileStem(accountId ?? 'linteau')}.xml`,
    ...xmlFile(['Envelope', 'Body', 'add_adverts']),
  }),
};
