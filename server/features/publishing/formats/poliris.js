import { baseRentOf } from '@linteau/core/listing/legalMentions.js';
import { accountIdOf, APP_VERSION, photoCells } from './cells.js';
import { fitCharset } from './charsets.js';
import { rowOf, span } from './table.js';
import { bodyOf, fileStem, flagsWith, isExempt, ofRental, plainText, streetOf, titleOf, valueOf } from './text.js';

const POLIRIS_COLUMN_COUNTS = { 4.12: 334, 4.11: 333, '4.10': 330, 4.09: 329, '4.08-007': 323 };
export const POLIRIS_TRANSACTIONS = { sale: 'vente', rent: 'location' };
const POLIRIS_TYPES = {
  flat: 'Appartement',
  house: 'maison/villa',
  land: 'terrain',
  commercial: 'local',
  other: 'inconnu',
};
export const POLIRIS_FEE_PAYERS = { buyer: 1, seller: 2 };
export const POLIRIS_CHARGES_MODES = { flatRate: 1, provision: 2, actual: 3 };

export const POLIRIS_PHOTO_COLUMNS = [...span(85, 93), ...span(164, 174), ...span(264, 273)];

const MAX_URL = 256;

// The format has no escaping. The charset comes first, since a dropped emoji could bring "!" and "#" together.
const cleanFor =
  ({ encoding }) =>
  (text) =>
    plainText(fitCharset(text, encoding)).replaceAll('"', "'").replaceAll('!#', '! #').replaceAll('\n', '<BR>');

const { flag, feature } = flagsWith('OUI', 'NON');
const text = (cell, max) => (ad, settings) =>
  cleanFor(settings)(valueOf(cell, ad, settings) ?? '')
    .slice(0, max)
    .toWellFormed();
const rating = (field) => (ad) => (isExempt(ad) ? 'NS' : ad[field]);
const inCoOwnership = (cell) => (ad) => ad.coOwnership && valueOf(cell, ad);
const underRentControl = (field) => ofRental((ad) => ad.rentControlled && ad[field]);

/** By rank in SeLoger's specification 4.12. Columns 114 to 122, which name the seller, stay empty. */
const POLIRIS_COLUMNS = {
  1: text(accountIdOf),
  2: text('reference', 20),
  3: ({ transaction }) => POLIRIS_TRANSACTIONS[transaction],
  4: ({ type }) => POLIRIS_TYPES[type],
  5: 'postcode',
  6: text('city', 50),
  7: () => 'France',
  8: text(streetOf, 128),
  11: 'price',
  13: ofRental(() => 'OUI'),
  15: (ad) => (ad.transaction === 'sale' ? (ad.feePct ?? 0) : ad.tenantFee),
  16: 'surfaceM2',
  17: ({ type, plotM2, surfaceM2 }) => plotM2 ?? (type === 'land' && surfaceM2),
  18: 'rooms',
  19: 'bedrooms',
  20: (ad, settings) => titleOf(ad, 'fr', 64, cleanFor(settings)),
  21: (ad, settings) => bodyOf(ad, 'fr', { max: 4000, clean: cleanFor(settings) }),
  23: ofRental((ad) => ad.rentCharges),
  24: 'floor',
  26: ofRental(flag('furnished')),
  27: 'yearBuilt',
  29: 'bathrooms',
  39: feature('balcony', 1),
  41: flag('lift'),
  42: feature('cellar'),
  43: feature('parking', 1),
  44: feature('garage', 1),
  48: feature('terrace'),
  64: feature('airConditioning'),
  65: feature('pool'),
  68: feature('fireplace'),
  82: (_, { site }) => site,
  83: flag('exclusive'),
  105: ({ agent }) => /^\+33\d{9}$/.test(agent?.phone) && agent.phone.replace('+33', '0'),
  106: text(({ agent }) => agent?.displayName, 64),
  112: 'mandateNumber',
  161: ofRental((ad) => ad.deposit),
  175: ({ id }) => BigInt(`0x${id.replaceAll('-', '')}`).toString(36),
  177: rating('energyClass'),
  179: rating('climateClass'),
  258: flag('coOwnership'),
  259: inCoOwnership('coOwnershipLots'),
  260: inCoOwnership('coOwnershipCharges'),
  261: inCoOwnership(flag('coOwnershipProceedings')),
  // SeLoger forbids blurred positions.
  298: ({ exactPosition, lat }) => exactPosition && lat.toFixed(6),
  299: ({ exactPosition, lng }) => exactPosition && lng.toFixed(6),
  301: (_, { version }) => version,
  302: ({ feePayer }) => POLIRIS_FEE_PAYERS[feePayer],
  303: 'priceWithoutFee',
  304: ofRental(({ rentChargesMode }) => POLIRIS_CHARGES_MODES[rentChargesMode ?? 'flatRate']),
  305: underRentControl('rentSupplement'),
  306: ofRental((ad) => ad.inventoryFee ?? 0),
  307: text(({ agency }) => agency.feeScheduleUrl),
  326: 'energyCostMin',
  327: 'energyCostMax',
  328: ({ energyCostYears: years }, { version }) =>
    years.length > 0 && `${version === '4.09' ? '' : '01/01/'}${Math.max(...years)}`,
  331: ofRental(baseRentOf),
  332: underRentControl('rentCeiling'),
  333: ofRental(flag('rentControlled')),
  ...photoCells(POLIRIS_PHOTO_COLUMNS),
};

const CELLS = Object.entries(POLIRIS_COLUMNS).map(([rank, cell]) => [rank - 1, cell]);

const entry = (ad, settings) =>
  `"${rowOf(CELLS, POLIRIS_COLUMN_COUNTS[settings.version], ad, settings).join('"!#"')}"\r\n`;

export const poliris = {
  code: 'poliris',
  name: 'Poliris',
  asks: 'ftp',
  usuallyPushed: true,
  choices: { version: Object.keys(POLIRIS_COLUMN_COUNTS), encoding: ['windows-1252', 'iso-8859-1', 'utf-8'] },
  faults: ({ city, postcode, transaction, tenantFee, rentCharges, rentChargesMode, agency }) => ({
    address: !city || !postcode,
    tenantFee: transaction === 'rent' && tenantFee === null,
    rentCharges: transaction === 'rent' && rentCharges === null,
    rentChargesMode: transaction === 'rent' && rentCharges > 0 && !rentChargesMode,
    feeScheduleUrl: agency.feeScheduleUrl?.length > MAX_URL,
  }),
  entry,
  file({ accountId, version, encoding, archive }) {
    const others = {
      'Config.txt': `Version=${version}\r\nApplication=Linteau/${APP_VERSION}\r\nDevise=Euro\r\n`,
      'Photos.cfg': 'Mode=URL\r\n',
    };
    return {
      name: `${fileStem('linteau', accountId).toLowerCase()}.zip`,
      encoding,
      archive: { entriesName: 'Annonces.csv', others: archive === 'csvAlone' ? {} : others },
    };
  },
};
