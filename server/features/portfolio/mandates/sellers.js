import { sql } from '../../../platform/sql.js';

// A mandate, aliased `m` here, is frozen, so it may name contacts that have since been merged.

/** The condition that it names this contact, or one that was merged into it. */
export const namesSeller = (contactId) => sql`m.sellers @> any (array(
  select jsonb_build_array(jsonb_build_object('contactId', id)) from contacts where id = ${contactId} or merged_into = ${contactId}))`;

/** Its sellers' ids as they are today, each once. */
export const SELLER_IDS = sql`to_jsonb(array(
  select (select coalesce(merged_into, id) from contacts where id = (seller ->> 'contactId')::uuid)
  from jsonb_array_elements(m.sellers) with ordinality named (seller, rank) group by 1 order by min(rank)))`;
