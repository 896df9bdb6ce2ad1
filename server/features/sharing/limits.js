import { Refusal } from '@linteau/core/refusal.js';
import { SHARING_LIMITS } from '@linteau/core/sharing/alliances.js';
import { sql } from '../../platform/sql.js';

/** Refuses one more of `rows` once they have reached one of the sharing limits. */
export async function requireRoom({ db }, limit, rows) {
  const { count } = await db.one(sql`select count(*) from ${rows}`);
  if (count >= SHARING_LIMITS[limit]) throw new Refusal('sharing_limit', { params: { max: SHARING_LIMITS[limit] } });
}
