import { formatPhone } from '@linteau/core/format.js';
import { WORDS } from '@linteau/core/words/index.js';
import { useMembers } from '../queries/team.js';
import { useWords } from './useWords.js';

const MONEY = /price|cost|charges$|deposit|fee$|ceiling|supplement|amount/i;
const capitalised = (word) => word[0].toUpperCase() + word.slice(1);
const singular = (word) => word.replace(/ies$/, 'y').replace(/(?<!u)s$/, '');

/** The label groups that may word a field's values: `status` of `properties` is in `propertyStatus`. */
const groupsOf = (resource, field) => [
  singular(resource) + capitalised(field),
  singular(field),
  `property${capitalised(singular(field))}`,
];

/** `valueText(field, value)` words any stored value of a resource, for histories and conflicts. */
export function useValueText(resource) {
  const words = useWords();
  const { data: members = [] } = useMembers();
  const { t } = words;

  function numberText(field, value) {
    if (/year/i.test(field)) return String(value);
    if (field === 'lat' || field === 'lng') return value.toFixed(5);
    if (/M2$|surface/i.test(field)) return words.surface(value);
    if (/Pct$/.test(field)) return words.percent(value);
    return MONEY.test(field) ? words.money(value) : words.number(value);
  }

  function textOf(field, value) {
    if (field === 'phone' || field === 'fax') return formatPhone(value);
    if (/Id$/.test(field)) return members.find(({ id }) => id === value)?.displayName ?? t('value.linkedRecord');
    if (/^\d{4}-\d\d-\d\dT[\d:.]+Z$/.test(value) && /(At|start|end)$/.test(field)) return words.moment(value);
    if (/^\d{4}-\d\d-\d\d$/.test(value) && /(Date|On|FollowUp|Deadline)$/.test(field)) return words.date(value);
    const group = groupsOf(resource, field).find((name) => Object.hasOwn(WORDS.labels[name] ?? {}, value));
    return group ? words.label(group, value) : value;
  }

  return function valueText(field, value) {
    if (value === null || value.length === 0) return t('value.blank');
    if (typeof value === 'boolean') return t(value ? 'common.yes' : 'common.no');
    if (typeof value === 'number') return numberText(field, value);
    if (typeof value === 'string') return textOf(field, value);
    if (field === 'photoKeys') return t('photos.count', { count: value.length });
    if (field === 'areas') return t('searches.areaCount', { count: value.length });
    if (Array.isArray(value)) return value.map((item) => valueText(field, item)).join(', ');
    return Object.entries(value)
      .map(([name, item]) => valueText(name, item))
      .join(', ');
  };
}
