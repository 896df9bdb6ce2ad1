import { editOffer, newOffer, standingAmount } from '@linteau/core/deals/offers.js';
import { invalid, Refusal } from '@linteau/core/refusal.js';
import { recordEvent } from '../../platform/events.js';
import { assignmentsOf, sql, valuesOf } from '../../platform/sql.js';
import { noteActivity } from '../contacts/service.js';
import { findProperty } from '../portfolio/properties/queries.js';
import { openDeal } from './deals.js';
import { offers } from './queries.js';

const announce = (ctx, kind, offer) =>
  recordEvent(ctx, kind, {
    subjectId: offer.id,
    propertyId: offer.propertyId,
    contactId: offer.contactId,
    data: { state: offer.state, amount: standingAmount(offer) },
  });

function checkExpiry({ expiresOn }, { today }) {
  if (expiresOn && expiresOn < today) throw invalid({ expiresOn: 'already_past' });
}

export async function createOffer(ctx, input) {
  const property = await findProperty(ctx, input.propertyId, { lock: true });
  if (!property) throw invalid({ propertyId: 'unknown_record' });
  if (property.status === 'sold') throw new Refusal('property_gone');
  checkExpiry(input, ctx);
  const { id } = await ctx.db.one(
    sql`insert into offers ${valuesOf({ ...newOffer(input, ctx), agencyId: ctx.agency.id })} returning id`,
  );
  const offer = await offers.get(ctx, id);
  await noteActivity(ctx, offer.contactId);
  await announce(ctx, 'offer.made', offer);
  return offer;
}

export async function updateOffer(ctx, id, edit) {
  const [before, property] = await offers.lock(ctx, id);
  const changes = editOffer(before, edit, ctx);
  if (Object.keys(changes).length === 0) return before;
  checkExpiry(changes, ctx);
  const offer = { ...before, ...changes };
  await ctx.db.run(sql`update offers set ${assignmentsOf(changes)} where agency_id = ${ctx.agency.id} and id = ${id}`);
  if (changes.state) await announce(ctx, changes.state === 'pending' ? 'offer.made' : 'offer.answered', offer);
  if (changes.state === 'accepted') await openDeal(ctx, offer, property);
  return offers.get(ctx, id);
}
