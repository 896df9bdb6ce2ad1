import { found, Refusal } from '@linteau/core/refusal.js';
import { recordEvent } from '../../platform/events.js';
import { sql } from '../../platform/sql.js';
import { requireRoom } from './limits.js';

/** Says that this agency has begun or ceased to share with these others. */
export const announceAlliance = (ctx, agencyIds) => recordEvent(ctx, 'alliance.changed', { data: { agencyIds } });

/** The partnership takes its invite's id. */
export async function startPartnership(ctx, { id, agencyId, feeSharePct }) {
  // In one order, so that two agencies which accept each other's codes at once cannot deadlock.
  const pair = [ctx.agency.id, agencyId].sort();
  for (const [own, other] of [pair, pair.toReversed()]) {
    await requireRoom(ctx, 'partners', sql`partners where agency_id = ${own}`);
    const added = await ctx.db.run(sql`
      insert into partners (id, agency_id, partner_agency_id, fee_share_pct, created_at)
      values (${id}, ${own}, ${other}, ${feeSharePct}, ${ctx.now}) on conflict do nothing`);
    if (!added) throw new Refusal('already_partners');
  }
  await announceAlliance(ctx, [agencyId]);
}

export async function endPartnership(ctx, id) {
  const { partnerAgencyId } = found(
    await ctx.db.one(sql`select partner_agency_id from partners where agency_id = ${ctx.agency.id} and id = ${id}`),
  );
  await ctx.db.run(sql`delete from partners where id = ${id}`);
  await announceAlliance(ctx, [partnerAgencyId]);
}
