import { dequal } from 'dequal';
import { z } from 'zod';
import { Refusal } from './refusal.js';

const same = (left, right) => dequal(left ?? null, right ?? null);

/** The body of a PATCH: any of the fields, and `base`, their values as the editor last saw them. */
export const editOf = (shape) => z.object({ ...shape, base: z.record(z.string(), z.unknown()) }).partial();

/** The entries of `values` that differ from the record's. */
export const changedFields = (record, values) =>
  Object.fromEntries(
    Object.entries(values).filter(([name, value]) => value !== undefined && !same(record[name], value)),
  );

/** The record's values of the fields in `changes`. */
export const baseOf = (record, changes) =>
  Object.fromEntries(Object.keys(changes).map((name) => [name, record[name] ?? null]));

/** What History keeps of an edit. */
export const describeChanges = (record, changes) =>
  Object.fromEntries(Object.entries(changes).map(([name, to]) => [name, { from: record[name] ?? null, to }]));

/**
 * The changes that an edit makes to a record. Edits of different fields merge.
 * A field that someone else has since given another value is a conflict, which the editor settles.
 */
export function mergeEdit(record, { base = {}, ...values }) {
  const changes = changedFields(record, values);
  const conflicts = Object.keys(changes)
    .filter((field) => Object.hasOwn(base, field) && !same(base[field], record[field]))
    .map((field) => ({ field, mine: changes[field], theirs: record[field] ?? null }));
  if (conflicts.length > 0) throw new Refusal('edit_conflict', { details: { conflicts } });
  return changes;
}

/** My order and removals, with what others have added or removed since `base`. Never a conflict. */
export function mergeList({ current, base, mine }) {
  const kept = mine.filter((item) => current.includes(item) || !base.includes(item));
  return [...new Set([...kept, ...current.filter((item) => !base.includes(item))])];
}
