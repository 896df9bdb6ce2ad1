import { instantAt, localDate } from '@linteau/core/dates.js';
import { editDeal, feeTermsOf, splitFee } from '@linteau/core/deals/deals.js';
import { standingAmount } from '@linteau/core/deals/offers.js';
import { changedFields } from '@linteau/core/edits.js';
import { editProperty } from '@linteau/core/properties/rules.js';
import { Refusal } from '@linteau/core/refusal.js';
import { recordEvent } from '../../platform/events.js';
import { assignmentsOf, sql, valuesOf } from '../../platform/sql.js';
import { changeProperty } from '../portfolio/properties/service.js';
import { followDates } from './dealTasks.js';
import { deals } from './queries.js';

const USUAL_SELLING_SHARE = 50;

const setStatus = (ctx, property, status) => changeProperty(ctx, property, editProperty(property, { status }, ctx));

export async function openDeal(ctx, offer, property) {
  const { db, agency, now } = ctx;
  if (property.status === 'sold') throw new Refusal('property_gone');
  if (await db.one(sql`select id from deals where property_id = ${property.id} and state = 'open'`))
    throw new Refusal('offer_already_accepted');
  // Without a mandate there is no right to a fee.
  if (!property.mandate) throw new Refusal('mandate_required');

  const mandate = await db.one(sql`select fee_pct, fee_payer from mandates where id = ${property.mandate.id}`);
  const deal = {
    agencyId: agency.id,
    offerId: offer.id,
    propertyId: property.id,
    contactId: offer.contactId,
    transaction: property.transaction,
    state: 'open',
    price: standingAmount(offer),
    ...feeTermsOf(property, mandate),
    listingMemberId: property.ownerMemberId,
    sellingMemberId: offer.memberId,
    sellingSharePct: USUAL_SELLING_SHARE,
    partnerSharePct: 0,
    createdAt: now,
  };
  await db.run(sql`insert into deals ${valuesOf({ ...deal, ...splitFee(deal) })}`);
  await setStatus(ctx, property, 'underOffer');
}

async function closeSearchesAndOffers(ctx, { contactId }, { id, type, transaction }) {
  const own = sql`agency_id = ${ctx.agency.id}`;
  await ctx.db.run(
    sql`update offers set state = 'refused' where ${own} and property_id = ${id} and state in ('pending', 'countered')`,
  );
  const closed = await ctx.db.all(sql`delete from criteria where ${own} and contact_id = ${contactId}
    and transaction = ${transaction} and (types = '{}' or ${type} = any (types)) returning id`);
  for (const search of closed) await recordEvent(ctx, 'criteria.removed', { subjectId: search.id, contactId });
}

async function applyChanges(ctx, before, changes, property) {
  const deal = { ...before, ...changes };
  const { id, propertyId, contactId, price, state } = deal;
  await ctx.db.run(sql`update deals set ${assignmentsOf(changes)} where agency_id = ${ctx.agency.id} and id = ${id}`);
  await followDates(ctx, deal, changes, property);
  if (changes.state === 'completed') await closeSearchesAndOffers(ctx, deal, property);
  if (changes.state === 'fallenThrough')
    await ctx.db.run(sql`update offers set state = 'withdrawn' where id = ${deal.offerId}`);
  await recordEvent(ctx, changes.state ? 'deal.ended' : 'deal.changed', {
    subjectId: id,
    propertyId,
    contactId,
    data: { state, price },
  });
  return deal;
}

function markSold(ctx, property, { price, deedDate }) {
  const noon = instantAt(deedDate, '12:00', ctx.agency.timeZone);
  return changeProperty(
    ctx,
    property,
    changedFields(property, { status: 'sold', price, availableSince: null, soldAt: noon < ctx.now ? noon : ctx.now }),
  );
}

const latestDealOf = ({ db }, { id }) =>
  db.one(sql`select id from deals where property_id = ${id} order by created_at desc limit 1`);

export async function updateDeal(ctx, id, edit) {
  const [before, property] = await deals.lock(ctx, id);
  const changes = editDeal(before, edit, ctx);
  if (Object.keys(changes).length === 0) return before;
  const deal = await applyChanges(ctx, before, changes, property);

  // A flat that has been put up to let again has moved on from this deal.
  const isCurrent =
    before.state === 'open' || (property.status === 'sold' && (await latestDealOf(ctx, property)).id === id);
  if (isCurrent && deal.state === 'completed' && (changes.state || changes.price || changes.deedDate))
    await markSold(ctx, property, deal);
  if (isCurrent && deal.state === 'fallenThrough')
    await setStatus(ctx, property, edit.relist ? 'available' : 'withdrawn');
  return deals.get(ctx, id);
}

/** Keeps a deal true when its property's status is changed by hand. */
export async function followProperty(ctx, { propertyId }) {
  const latest = await latestDealOf(ctx, { id: propertyId });
  if (!latest) return;
  const [deal, property] = await deals.lock(ctx, latest.id);
  const { status, soldAt } = property;
  if (deal.state === 'open' && status === 'sold') {
    await applyChanges(ctx, deal, { state: 'completed', deedDate: localDate(soldAt, ctx.agency.timeZone) }, property);
    await changeProperty(ctx, property, changedFields(property, { price: deal.price }));
  }
  const saleUndone = deal.state === 'completed' && deal.transaction === 'sale' && status !== 'sold';
  if (saleUndone || (deal.state === 'open' && status === 'available'))
    await applyChanges(ctx, deal, { state: 'fallenThrough' }, property);
}
