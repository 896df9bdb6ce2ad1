import { sql } from '../../platform/sql.js';
import { reconcileMatches } from '../matching/scoring.js';

const SIDES = {
  contact: { scored: sql`s.contact_id`, stored: sql`m.contact_id` },
  property: { scored: sql`p.id`, stored: sql`m.property_id` },
};

/** Matches these contacts or properties, and marks what it finds as past, so that it is never mailed. */
export async function matchQuietly(ctx, side, ids) {
  if (ids.length === 0) return;
  const { scored, stored } = SIDES[side];
  const among = sql`and ${stored} = any (${ids})`;
  await reconcileMatches(
    ctx,
    {},
    {
      table: sql`matches`,
      stock: sql`properties`,
      admits: sql`p.agency_id = ${ctx.agency.id} and ${scored} = any (${ids})`,
      among,
    },
  );
  await ctx.db.run(
    sql`update matches m set imported = true where agency_id = ${ctx.agency.id} and created_at = ${ctx.now} ${among}`,
    { replan: true },
  );
}
