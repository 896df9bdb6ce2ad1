import { raw } from '../../platform/sql.js';

/** The condition that a contact or a property came in an import which no manager has released yet. */
export const isUnreleased = (alias) =>
  raw(`exists (select from imports where id = ${alias}.import_id and released_at is null)`);
