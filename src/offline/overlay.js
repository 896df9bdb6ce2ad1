import { isWithin } from '@linteau/core/geo.js';
import { adSearchText } from '@linteau/core/prospecting/followUp.js';
import { contactSearchText, contactSearchWords, hasWords, propertySearchText } from '@linteau/core/search.js';

/** Filters that are more than "this field has this value", by resource. */
const FILTERS = {
  contacts: {
    kind: (contact, kind) => contact.kind === kind || contact.kind === 'both',
    q: (contact, q) => hasWords(contactSearchText(contact), contactSearchWords(q)),
  },
  properties: {
    q: (property, q) => hasWords(propertySearchText(property), q),
    south: (property, south, bounds) => property.lat !== null && isWithin(property, bounds),
  },
  ads: {
    q: (ad, q) => hasWords(adSearchText(ad), contactSearchWords(q)),
    priceDropped: (ad) => Boolean(ad.previousPrice),
  },
};

export const fitsList = (resource, record, params) =>
  Object.entries(params).every(
    ([name, value]) =>
      value === undefined ||
      (FILTERS[resource]?.[name]?.(record, value, params) ?? (!(name in record) || record[name] === value)),
  );

/**
 * A record with its queued changes laid over it, and `sync` set to `pending` or `refused`.
 * A refused edit's values are left out, so that a blocked change never looks done.
 */
export function overlayRecord(stored, entries) {
  return entries.reduce((record, { action, shown, refusal }) => {
    if (!record && action !== 'create') return record;
    if (action === 'remove' && !refusal) return undefined;
    const values = action === 'create' ? { ...shown, ...record } : { ...record, ...(refusal ? {} : shown) };
    return { ...values, sync: refusal || record?.sync === 'refused' ? 'refused' : 'pending' };
  }, stored);
}

/** A list with queued changes laid over it. Records that only the phone holds come first. */
export function overlayList({ resource, params, items }, entries) {
  const byRecord = new Map();
  for (const entry of entries.filter((other) => other.resource === resource)) {
    byRecord.set(entry.recordId, [...(byRecord.get(entry.recordId) ?? []), entry]);
  }
  if (byRecord.size === 0) return items;

  const listed = new Set(items.map(({ id }) => id));
  const unlisted = [...byRecord].filter(([id]) => !listed.has(id)).map(([, own]) => overlayRecord(undefined, own));
  return [...unlisted.reverse(), ...items.map((item) => overlayRecord(item, byRecord.get(item.id) ?? []))].filter(
    (record) => record && (!record.sync || fitsList(resource, record, params)),
  );
}
