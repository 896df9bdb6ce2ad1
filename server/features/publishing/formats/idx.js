import { isHome } from '@linteau/core/listing/legalMentions.js';
import {
  accountIdOf,
  always,
  APP_VERSION,
  builtArea,
  byType,
  lacksTown,
  ofAgency,
  phoneOf,
  photoCells,
  plotArea,
  saleOrRent,
  within,
} from './cells.js';
import { fitCharset } from './charsets.js';
import { rowOf, span } from './table.js';
import { bodyOf, dayFirst, flagsWith, ofRental, plainText, streetOf, titleOf, valueOf } from './text.js';

const ENCODING = 'iso-8859-1';
const FIELD_COUNT = 183;
const CATEGORIES = { flat: 'APPT', house: 'HOUSE', land: 'PROP', commercial: 'INDUS' };
const PICTURE_NAMES = [...span(46, 50), ...span(87, 90), ...span(142, 145)];
const PICTURE_URLS = [...span(99, 107), ...span(154, 157)];

const { flag, feature } = flagsWith('Y', 'N');

const clean = (value) => plainText(fitCharset(value, ENCODING)).replaceAll('#', ' ').replaceAll('\n', '<BR>');
const text =
  (cell, max = 200) =>
  (ad, settings) =>
    clean(valueOf(cell, ad, settings) ?? '').slice(0, max);

/** By number in Homegate's description of IDX 3.01. Swiss portals read French, so the texts stay in it. */
const FIELDS = Object.entries({
  0: always('IDX3.01'),
  1: always(`Linteau_${APP_VERSION}`),
  2: byType(CATEGORIES),
  3: byType({ flat: 1, house: 1, land: 1, commercial: 4 }),
  4: saleOrRent('SALE', 'RENT'),
  7: text('reference', 80),
  8: text(streetOf),
  9: 'postcode',
  10: text('city'),
  12: always('FR'),
  16: (ad) => titleOf(ad, 'fr', 70, clean),
  17: (ad) => bodyOf(ad, 'fr', { max: 4000, clean }),
  18: 'price',
  19: ofRental((ad) => Math.ceil(ad.price - (ad.rentCharges ?? 0))),
  20: ofRental((ad) => ad.rentCharges && Math.ceil(ad.rentCharges)),
  21: saleOrRent('SELL', 'MONTHLY'),
  22: always('EUR'),
  25: within('rooms', 1),
  27: (ad) => isHome(ad) && builtArea(ad),
  28: plotArea,
  29: (ad) => !isHome(ad) && builtArea(ad),
  31: 'yearBuilt',
  33: feature('fireplace'),
  35: flag('lift'),
  37: feature('parking'),
  38: feature('garage'),
  39: feature('balcony'),
  67: 'url',
  68: text(accountIdOf),
  69: text(ofAgency('name')),
  71: text(({ agent }) => agent?.displayName),
  75: always('FR'),
  76: phoneOf,
  79: text(ofAgency('email')),
  174: feature('pool'),
  177: ({ updatedAt }) => `${dayFirst(updatedAt).replaceAll('/', '.')} ${updatedAt.slice(11, 19)}`,
  // An upload names pictures that go beside it. A collected file can only give their addresses.
  ...photoCells(PICTURE_NAMES, ({ photoKeys }, { pushed }) => (pushed ? photoKeys.map((key) => `${key}.jpg`) : [])),
  ...photoCells(PICTURE_URLS, ({ photos }, { pushed }) => (pushed ? [] : photos)),
});

export const idx = {
  code: 'idx',
  name: 'IDX 3.01',
  asks: 'ftp',
  usuallyPushed: true,
  faults: (ad) => ({ address: lacksTown(ad), type: !CATEGORIES[ad.type] }),
  entry: (ad, settings) => `${rowOf(FIELDS, FIELD_COUNT, ad, settings).join('#')}\r\n`,
  file: () => ({
    name: 'unload.txt',
    folder: 'data',
    encoding: ENCODING,
    mediaType: `text/plain; charset=${ENCODING}`,
    pictures: { folder: 'images', perAd: PICTURE_NAMES.length },
  }),
};
