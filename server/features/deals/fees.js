import { feeInCents, feeTermsOf } from '@linteau/core/deals/deals.js';
import { sql } from '../../platform/sql.js';

const readDealShares = ({ db, agency }, { from, to }) =>
  db.all(sql`select member_id, coalesce(sum(share) filter (where state = 'completed'), 0) as earned, coalesce(sum(share) filter (where state = 'open'), 0) as expected
    from deals, lateral (values (listing_member_id, listing_share), (selling_member_id, selling_share)) part (member_id, share)
    where agency_id = ${agency.id} and (state = 'open' or state = 'completed' and deed_date between ${from} and ${to}) group by member_id`);

// A deed often comes after its mandate's last day, so only a cancellation forfeits the fee.
const readSalesWithoutDeal = ({ db, agency }, { start, end }) =>
  db.all(sql`select sale.member_id, p.price, p.transaction, p.tenant_fee, m.fee_pct, m.fee_payer
    from properties p
    cross join lateral (select member_id, day from activity_events
      where agency_id = p.agency_id and kind = 'sale' and source_id = p.id::text offset 0) sale
    cross join lateral (select fee_pct, fee_payer from mandates
      where property_id = p.id and start_date <= sale.day and (cancelled_at is null or cancelled_at > p.sold_at)
      order by start_date desc, created_at desc limit 1) m
    where p.agency_id = ${agency.id} and p.status = 'sold' and p.sold_at >= ${start} and p.sold_at < ${end}
      and not exists (select from deals where property_id = p.id and (state = 'open' or state = 'completed' and deed_date = sale.day))`);

/** Each member's `{earned, expected}`. A sale with no deal earns its mandate's fee, for the member whom Activity credits with it. */
export async function readFees(ctx, period) {
  const [shares, sales] = await Promise.all([readDealShares(ctx, period), readSalesWithoutDeal(ctx, period)]);
  const fees = new Map(shares.map((share) => [share.memberId, share]));
  for (const { memberId, feePct, feePayer, ...property } of sales) {
    const { earned = 0, expected = 0 } = fees.get(memberId) ?? {};
    const cents = feeInCents({ price: property.price, ...feeTermsOf(property, { feePct, feePayer }) });
    fees.set(memberId, { memberId, earned: (Math.round(earned * 100) + cents) / 100, expected });
  }
  return [...fees.values()];
}
