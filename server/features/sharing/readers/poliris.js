import { Refusal } from '@linteau/core/refusal.js';
import { fold } from '@linteau/core/text.js';
import { readNumber } from '@linteau/core/typed.js';
import {
  POLIRIS_CHARGES_MODES,
  POLIRIS_FEE_PAYERS,
  POLIRIS_PHOTO_COLUMNS,
  POLIRIS_TRANSACTIONS,
} from '../../publishing/formats/poliris.js';
import { STOCK_FILE_LIMITS } from './limits.js';
import { degrees, energyLetter, joined, measure, nameIn, photoUrlsOf, prose, typeOf, unlessZero } from './values.js';

// Every version goes at least as far as the permanent id.
const FEWEST_COLUMNS = 175;
const MOST_COLUMNS = 400;
const MAX_LINES = 20 * STOCK_FILE_LIMITS.listings;
const OTHER_SALES = ['vente de prestige', 'produit d investissement'];
const PHOTO_IN_ZIP = /^[^:]{1,200}\.(jpe?g|png|webp)$/i;
const FEATURE_COLUMNS = {
  balcony: 39,
  cellar: 42,
  parking: 43,
  garage: 44,
  terrace: 48,
  airConditioning: 64,
  pool: 65,
  stepFree: 66,
  fireplace: 68,
};

// The format has no escaping, so a CSV library would misread a quote in a text. Some writers also leave line breaks in.
function* rowsOf(text) {
  let [held, first, line] = ['', 0, 0];
  for (const [, part] of text.matchAll(/([^\r\n]*)(?:\r\n?|\n|$)/g)) {
    line += 1;
    if (line > MAX_LINES) throw new Refusal('too_many_listings', { params: STOCK_FILE_LIMITS });
    const piece = part.trim().replace(/"!#$/, '"');
    if (!held && !piece.includes('"!#"')) {
      if (/\w/.test(piece)) yield { line, cells: [piece] };
      continue;
    }
    if (!held) first = line;
    held = held ? `${held}\n${piece}` : piece;
    if (!piece.endsWith('"') || piece.endsWith('"!#"')) continue;
    yield { line: first, cells: held.slice(1, -1).split('"!#"', MOST_COLUMNS) };
    held = '';
  }
  if (held) throw new Refusal('broken_stock_file', { params: { line: first } });
}

function rentOf(at, flag) {
  const [rent, charges] = [at(11), at(23) ?? '0'].map((text) => readNumber(text ?? '', { whole: true }));
  const total = rent + (flag(13) === false ? charges : 0);
  return {
    price: Number.isNaN(total) ? at(11) : Math.round(total),
    tenantFee: at(15),
    rentCharges: at(23),
    furnished: flag(26),
    deposit: at(161),
    rentChargesMode: nameIn(POLIRIS_CHARGES_MODES, at(304)),
    rentSupplement: at(305),
    inventoryFee: at(306),
    rentCeiling: unlessZero(at(332)),
    rentControlled: flag(333),
  };
}

function entryOf(cells) {
  const at = (rank) => cells[rank - 1]?.trim() || undefined;
  const flag = (rank) => (/^(oui|non)$/i.test(at(rank)) ? /^o/i.test(at(rank)) : undefined);
  const transaction = OTHER_SALES.includes(fold(at(3) ?? '')) ? 'sale' : (nameIn(POLIRIS_TRANSACTIONS, at(3)) ?? at(3));
  const postcode = at(5)?.replace(/^\d{4}$/, (digits) => (/^fr/i.test(at(7) ?? 'France') ? `0${digits}` : digits));
  const type = typeOf(at(4));
  const photos = POLIRIS_PHOTO_COLUMNS.map(at);
  const sale = { price: at(11), feePayer: nameIn(POLIRIS_FEE_PAYERS, at(302)), feePct: measure(unlessZero(at(15))) };
  return {
    key: at(175) ?? at(2),
    reference: at(2),
    transaction,
    type,
    postcode,
    city: at(6),
    address: joined(', ', at(8), joined(' ', postcode, at(6))),
    ...(transaction === 'rent' ? rentOf(at, flag) : sale),
    surfaceM2: measure(unlessZero(at(16)) ?? (type === 'land' ? at(17) : undefined)),
    plotM2: measure(unlessZero(at(17))),
    rooms: at(18) ?? 0,
    bedrooms: at(19),
    title: prose(at(20)),
    description: prose(at(21)),
    floor: at(24),
    yearBuilt: unlessZero(at(27)),
    bathrooms: at(29),
    lift: flag(41),
    features: Object.keys(FEATURE_COLUMNS).filter((name) => /^(oui|[1-9])/i.test(at(FEATURE_COLUMNS[name]))),
    exclusive: flag(83),
    photoUrls: photoUrlsOf(photos),
    photoFiles: photos.filter((name) => PHOTO_IN_ZIP.test(name)),
    agentPhone: at(105),
    agentName: at(106),
    mandateNumber: at(112),
    mandateDate: at(113)?.split('/').reverse().join('-'),
    sellerName: at(116) ?? joined(' ', at(115), at(114)),
    sellerAddress: joined('\n', at(117), joined(' ', at(118), at(119))),
    sellerPhone: at(120),
    privateNotes: prose(joined('\n', at(121), at(122))),
    energyClass: energyLetter(at(177)),
    climateClass: energyLetter(at(179)),
    coOwnership: flag(258),
    coOwnershipLots: unlessZero(at(259)),
    coOwnershipCharges: at(260)?.replace(/[.,]\d\d?$/, ''),
    coOwnershipProceedings: flag(261),
    lat: degrees(at(298)),
    lng: degrees(at(299)),
    energyCostMin: unlessZero(at(326)),
    energyCostMax: unlessZero(at(327)),
    energyCostYears: at(328)?.match(/\d{4}/g) ?? [],
  };
}

/** `{line, entry, faults}` for each listing of an `Annonces.csv`. Columns go by their rank in SeLoger's specification. */
export function* polirisEntries(text) {
  for (const { line, cells } of rowsOf(text)) {
    const faults = cells.length < FEWEST_COLUMNS ? { file: ['too_few_columns', { count: cells.length }] } : undefined;
    yield { line, faults, entry: entryOf(cells) };
  }
}
