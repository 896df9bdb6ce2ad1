import { CONSENTS } from '@linteau/core/consent.js';
import { addDays, instantAt } from '@linteau/core/dates.js';
import { instant } from '@linteau/core/fields.js';
import { label } from '@linteau/core/language.js';
import { fold } from '@linteau/core/text.js';
import { readNumber } from '@linteau/core/typed.js';
import { readDate } from '@linteau/core/typedDates.js';
import { WORDS } from '@linteau/core/words/index.js';
import { degrees, typeOf } from '../../sharing/readers/values.js';

/** Stands for a cell that cannot be read. */
class Fault {
  constructor(problem) {
    this.problem = problem;
  }
}

const NOTHING = /^([-–?.*`_=]+|n\/a|#n\/a|n\.?c\.?|null|non renseigné)$/i;
const YES = /^(oui|o|yes|y|true|vrai|1|x|ok)[.!]?$/i;
const NO = /^(non|n|no|false|faux|0)[.!]?$/i;
// A date whose cell lost its format is its count of days. These run from 1982 to 2064.
const SPREADSHEET_DAYS = { pattern: /^[345]\d{4}(?=$|[.,]\d+$)/, since: '1899-12-30' };
// A spreadsheet stores 5% as 0.05.
const LARGEST_SHARE = 0.2;

const consent = (text) => YES.test(text) || (NO.test(text) ? false : undefined);
const yesOrNo = (text) => consent(text) ?? new Fault('not_yes_or_no');

/** Reads a stored value by its name, its label in either language, or one of `synonyms`. */
function choice(group, synonyms = {}) {
  const labels = Object.entries(WORDS.labels[group]);
  const spellings = [
    ...labels.map(([value, pair]) => [value, [value, ...pair]]),
    ...Object.entries(synonyms).map(([value, words]) => [value, words.split(',')]),
  ];
  const values = new Map(spellings.flatMap(([value, words]) => words.map((word) => [fold(word), value])));
  return (text, { language }) =>
    values.get(fold(text)) ??
    new Fault(['not_a_choice', { choices: labels.map(([value]) => label(group, value, language)).join(', ') }]);
}

const several = (read) => (text, agency) => {
  const values = text
    .split(/[,;/|+]| ou | or /i)
    .filter((part) => part.trim())
    .map((part) => read(part.trim(), agency));
  return values.find((value) => value instanceof Fault) ?? [...new Set(values)];
};

const labelledType = choice('propertyType', { flat: 'appt, appart, studio' });
function propertyType(text, agency) {
  const type = labelledType(text, agency);
  if (!(type instanceof Fault)) return type;
  return /^[tf]\d/i.test(text) ? 'flat' : typeOf(text);
}

function date(text, agency, { monthFirst }) {
  if (monthFirst && !/^\d{4}/.test(text)) return new Fault('month_first');
  const [days] = SPREADSHEET_DAYS.pattern.exec(text) ?? [];
  return days ? addDays(SPREADSHEET_DAYS.since, Number(days)) : (readDate(text) ?? new Fault('not_a_date'));
}

function moment(text, agency, column) {
  if (text.includes('T') && instant.safeParse(text).success) return new Date(text).toISOString();
  const day = date(text, agency, column);
  if (day instanceof Fault) return day;
  const [, hour = '00', minute = '00'] = /[T ]([01]?\d|2[0-3])[:h]([0-5]\d)/.exec(text) ?? [];
  return instantAt(day, `${hour.padStart(2, '0')}:${minute}`, agency.timeZone);
}

function json(text) {
  try {
    return JSON.parse(text);
  } catch (error) {
    if (error instanceof SyntaxError) return new Fault('malformed');
    throw error;
  }
}

function percentage(text) {
  const value = Number(String(readNumber(text, { whole: false })));
  return value > 0 && value < LARGEST_SHARE && !text.includes('%') ? new Fault('ambiguous_percent') : text;
}

const energyLetter = (text) => (/^(vi|vierge|ns|non soumis|en cours)$/i.test(text) ? undefined : text.toUpperCase());
// A spreadsheet takes +33… for a number, and drops its sign.
const phone = (text) => text.replace(/^'|[.,]0$/g, '');
const each = (fields, read) => Object.fromEntries(fields.map((field) => [field, read]));

/** A field that is not here stays text, which its schema reads as it would a form's. */
const READERS = {
  ...each(CONSENTS, consent),
  ...each(['doNotContact', 'prefersFax', 'onlyInAreas', 'onlyWithinBudget', 'lift', 'coOwnership'], yesOrNo),
  ...each(['coOwnershipProceedings', 'furnished', 'rentControlled', 'showExactAddress'], yesOrNo),
  ...each(['phone', 'otherPhone', 'fax', 'sellerPhone'], phone),
  ...each(['startDate', 'endDate'], date),
  ...each(['lastActivityAt', 'consentCallsAt', 'soldAt'], moment),
  ...each(['searchCenter', 'drawnAreas', 'otherSearches'], json),
  ...each(['energyClass', 'climateClass'], energyLetter),
  ...each(['lat', 'lng'], degrees),
  postcode: (text) => text.replace(/^'|(?<=\d)\s(?=\d)/g, '').replace(/^\d{4}$/, '0$&'),
  kind: choice('contactKind', {
    buyer: 'acheteur, acheteuse, acquéreuse, acquéreurs, locataire, tenant, prospect',
    seller: 'vendeuse, vendeurs, propriétaire, bailleur, mandant, owner, landlord, vendor',
    both: 'acquéreur vendeur, vendeur acquéreur, acquéreur et vendeur, vendeur et acquéreur, acheteur vendeur, acheteur et vendeur, buyer and seller',
  }),
  transaction: choice('transaction', {
    sale: 'achat, acheter, à vendre, buy, to buy, for sale, purchase',
    rent: 'louer, à louer, to rent, to let, for rent, rental',
  }),
  status: choice('propertyStatus', {
    available: 'actif, active, en vente, à vendre, à louer, en cours, for sale',
    underOffer: 'compromis, sous compromis, offre acceptée',
    sold: 'vendue, loué, louée, let',
    withdrawn: 'archivé, annulé, suspendu, archived',
  }),
  mandateKind: choice('mandateKind', {
    simple: 'mandat simple, non, no',
    exclusive: 'exclusivité, mandat exclusif, oui, yes',
    shared: 'co-exclusif',
  }),
  feePayer: choice('feePayer', { seller: 'mandant, propriétaire, bailleur', buyer: 'acheteur' }),
  energyExemption: choice('energyExemption'),
  rentChargesMode: choice('rentChargesMode'),
  type: propertyType,
  types: several(propertyType),
  features: several(choice('feature')),
  rooms: (text) => text.replace(/^[tf](?=\d)| ?(pièces?|rooms?)$/gi, ''),
  feePct: percentage,
  energyCostYears: (text) => text.match(/\d{4}/g) ?? new Fault('not_a_year'),
  photoUrls: (text) =>
    text
      .split(/(?<=\.(?:jpe?g|png|webp))[\s,;|]+|[\s,;|](?=https?:)/i)
      .filter(Boolean)
      .map((url) => url.trim().replace(/[,;|]$/, '')),
};

/**
 * Gives the function that makes `{values, problems}` of a row's cells, by field.
 * Most columns repeat a few values, so each is read once.
 */
export function cellReader(columns, agency) {
  const fields = new Map();
  columns.forEach((column, index) => {
    if (!column.field) return;
    if (!fields.has(column.field)) fields.set(column.field, { column, places: [], known: new Map() });
    fields.get(column.field).places.push(index);
  });
  // The apostrophe is what keeps a formula as text in an export.
  const textOf = (cell = '') =>
    cell
      .trim()
      .replace(/^'(?=[=+\-@])/, '')
      .replace(/^="(.*)"$/, '$1');

  return (cells) => {
    const [values, problems] = [{}, {}];
    if (cells.slice(columns.length).some((cell) => cell.trim())) return { values, problems: { file: 'extra_cells' } };
    for (const [field, { column, places, known }] of fields) {
      const text = places
        .map((index) => textOf(cells[index]))
        .filter((part) => part && !NOTHING.test(part))
        .join('\n');
      if (!text) continue;
      if (!known.has(text)) known.set(text, READERS[field] ? READERS[field](text, agency, column) : text);
      const value = text.includes('\ufffd') ? new Fault('unreadable_letters') : known.get(text);
      if (value instanceof Fault) problems[field] = value.problem;
      else if (value !== undefined) values[field] = value;
    }
    return { values, problems };
  };
}
