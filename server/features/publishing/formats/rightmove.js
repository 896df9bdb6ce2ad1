import { label } from '@linteau/core/language.js';
import { keyFactsOf } from '@linteau/core/listing/ads.js';
import {
  accountIdOf,
  always,
  bodyAbroad,
  byType,
  changedAt,
  latitude,
  longitude,
  photoCells,
  saleOrRent,
  titleAbroad,
} from './cells.js';
import { departmentOf } from './departments.js';
import { rowOf, span } from './table.js';
import { fileStem, ofRental, plainText, streetOf, valueOf } from './text.js';

const [AVAILABLE, UNDER_OFFER] = [0, 3];
const MONTHLY = 1;
const MAX = { summary: 300, description: 4000, photos: 50, features: 5 };

const clean = (value) => plainText(value).replace(/[\^~]/g, '-').replaceAll('\n', '<BR>');
const text =
  (cell, max = 100) =>
  (ad, settings) =>
    clean(valueOf(cell, ad, settings) ?? '')
      .slice(0, max)
      .toWellFormed();

const featuresOf = (ad) => [label('propertyType', ad.type, 'en'), ...keyFactsOf(ad, 'en'), ad.city];

// The two address columns may not be empty, so the town stands in for a street that is not shown.
const streetOrTown = (ad) => streetOf(ad) || ad.city;

const COLUMNS = {
  AGENT_REF: ({ reference }, { accountId }) => fileStem(accountId, reference),
  HOUSE_NAME_NUMBER: text(streetOrTown, 60),
  STREET_NAME: text(streetOrTown),
  OS_TOWN_CITY: text('city'),
  OS_REGION: departmentOf,
  ZIPCODE: 'postcode',
  COUNTRY_CODE: always('FR'),
  EXACT_LATITUDE: latitude,
  EXACT_LONGITUDE: longitude,
  ...Object.fromEntries(
    span(1, MAX.features).map((rank) => [`FEATURE${rank}`, text((ad) => featuresOf(ad)[rank - 1])]),
  ),
  SUMMARY: titleAbroad(MAX.summary, clean),
  DESCRIPTION: bodyAbroad({ max: MAX.description, clean }),
  UPDATE_DATE: changedAt,
  BRANCH_ID: text(accountIdOf),
  STATUS_ID: ({ status }) => (status === 'underOffer' ? UNDER_OFFER : AVAILABLE),
  BEDROOMS: ({ bedrooms }) => bedrooms ?? 0,
  PRICE: 'price',
  PRICE_QUALIFIER: always(0),
  PROP_SUB_ID: byType({ flat: 28, house: 0, land: 20, commercial: 253, other: 0 }),
  DISPLAY_ADDRESS: text((ad) => `${ad.city}, ${departmentOf(ad)}`),
  PUBLISHED_FLAG: always(1),
  LET_RENT_FREQUENCY: ofRental(always(MONTHLY)),
  TRANS_TYPE_ID: saleOrRent(1, 2),
  ...photoCells(span(0, MAX.photos - 1).map((rank) => `MEDIA_IMAGE_${String(rank).padStart(2, '0')}`)),
};

const CELLS = [...Object.values(COLUMNS).entries()];
const record = (values) => `${values.join('^')}^~\n`;

export const rightmove = {
  code: 'rightmove',
  name: 'Rightmove BLM 3i',
  asks: 'rightmove',
  usuallyPushed: true,
  secondHand: true,
  faults: (ad) => ({ address: !ad.city || !departmentOf(ad) || ad.lat === null }),
  entry: (ad, settings) => record(rowOf(CELLS, CELLS.length, ad, settings)),
  file: ({ accountId }) => ({
    name: `${fileStem(accountId ?? 'linteau')}.blm`,
    mediaType: 'text/plain; charset=utf-8',
    head: `#HEADER#\nVersion : 3i\nEOF : '^'\nEOR : '~'\n\n#DEFINITION#\n${record(Object.keys(COLUMNS))}\n#DATA#\n`,
    tail: '#END#\n',
  }),
};
