import { PAGE_SIZE } from '@linteau/core/fields.js';

/** The agency's records of one kind, newest first, that have each value given in `filters`. */
export const recordsOf = (ctx, name, filters = {}) =>
  [...ctx.own(name).values()]
    .reverse()
    .filter((record) =>
      Object.entries(filters).every(([field, value]) => value === undefined || record[field] === value),
    );

/** Stores a record, under a new id if it has none. */
export function put(ctx, name, values) {
  const record = { ...values, id: values.id ?? ctx.newId() };
  ctx.own(name).set(record.id, record);
  return record;
}

export function pageOf({ query: { limit = PAGE_SIZE.usual, cursor = 0 } }, records) {
  const end = Number(cursor) + limit;
  return { items: records.slice(Number(cursor), end), nextCursor: end < records.length ? String(end) : null };
}
