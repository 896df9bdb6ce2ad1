import { wallClock } from '@linteau/core/dates.js';
import { formatPhone } from '@linteau/core/format.js';
import { label, say } from '@linteau/core/language.js';

const LABEL_GROUPS = {
  kind: 'contactKind',
  type: 'propertyType',
  types: 'propertyType',
  transaction: 'transaction',
  status: 'propertyStatus',
  features: 'feature',
  mandateKind: 'mandateKind',
  feePayer: 'feePayer',
  energyExemption: 'energyExemption',
  rentChargesMode: 'rentChargesMode',
};
const INSTANT_FIELD = /At$|^start$|^end$/;
const DATE_FIELD = /(Date|Deadline|On|FollowUp)$/;
const PHONE_FIELD = /phone$|^fax$/i;

const dayFirst = (date) => date.split('-').reverse().join('/');

const withTime = ({ date, time }) => `${dayFirst(date)} ${time}`;

// Three decimals could be read as thousands.
const decimalText = (number) =>
  String(number)
    .replace(/\.\d{3}$/, '$&0')
    .replace('.', ',');

function figureOf(field, number) {
  if (field === 'feePct') return `${decimalText(number)} %`;
  return /^\d+\.\d{3}$/.test(number) ? decimalText(number) : number;
}

/** A field's value as a spreadsheet shows it, and as an import reads it back. `groups` names further label groups. */
export function cellOf(field, value, { language, timeZone, groups }) {
  if (value === null || value === undefined || value.length === 0) return '';
  const group = groups?.[field] ?? LABEL_GROUPS[field];
  if (group)
    return [value]
      .flat()
      .map((item) => label(group, item, language))
      .join(', ');
  if (typeof value === 'boolean') return say(value ? ['yes', 'oui'] : ['no', 'non'], language);
  if (typeof value === 'number') return figureOf(field, value);
  if (Array.isArray(value) && typeof value[0] !== 'object') return value.join(', ');
  if (typeof value === 'object') return JSON.stringify(value);
  if (INSTANT_FIELD.test(field)) return withTime(wallClock(value, timeZone));
  if (DATE_FIELD.test(field)) return dayFirst(value);
  return PHONE_FIELD.test(field) && /^\+\d+$/.test(value) ? formatPhone(value) : value;
}
