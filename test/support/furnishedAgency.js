import { readdirSync } from 'node:fs';

const FOLDER = new URL('./furnishings/', import.meta.url);

/**
 * Each file gives `{order, furnish(world, manager, records)}`, and may add `requiredValues`, what a generated request
 * needs beyond its schema, by `METHOD url`, and `tables`, for a path's word or a field that is not named as its table.
 */
export const FURNISHINGS = (await Promise.all(readdirSync(FOLDER).map((file) => import(new URL(file, FOLDER)))))
  .map((file) => file.default)
  .sort((left, right) => left.order - right.order);

/** The manager of a new agency that has a record of every kind, some of them under `records`. */
export async function furnishedAgency(world) {
  const manager = Object.assign(await world.newManager(), { records: {} });
  for (const { furnish } of FURNISHINGS) {
    Object.assign(manager.records, await furnish(world, manager, manager.records));
    await world.settle();
  }
  return manager;
}
