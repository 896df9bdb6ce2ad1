import { cancelMandate, newMandate } from '@linteau/core/mandates.js';
import { withoutMandate } from '@linteau/core/properties/rules.js';
import { nextNumber } from '../../../platform/counters.js';
import { recordEvent } from '../../../platform/events.js';
import { assignmentsOf, sql, valuesOf } from '../../../platform/sql.js';
import { getAgency, MANDATE_COUNTER } from '../../accounts/agencies.js';
import { findContact } from '../../contacts/queries.js';
import { findProperty, getProperty } from '../properties/queries.js';
import { changeProperty } from '../properties/service.js';
import { getMandate } from './queries.js';

const announce = (ctx, kind, { id, propertyId, number }) =>
  recordEvent(ctx, kind, { subjectId: id, propertyId, data: { number } });

export async function enterMandate(ctx, input) {
  const property = await findProperty(ctx, input.propertyId, { lock: true });
  const seller = await findContact(ctx, input.sellerContactId);
  const entry = newMandate(input, { ...ctx, property, seller });

  const rank = await nextNumber(ctx, MANDATE_COUNTER);
  const { firstMandateNumber } = await getAgency(ctx);
  // The time is read under the counter's lock, so that entries are in date order as well as in number order.
  const row = {
    ...entry,
    number: firstMandateNumber + rank - 1,
    sellers: JSON.stringify(entry.sellers),
    createdAt: ctx.clock(),
  };
  const { id } = await ctx.db.one(sql`insert into mandates ${valuesOf(row)} returning id`);
  await announce(ctx, 'mandate.entered', { ...row, id });
  return getMandate(ctx, id);
}

export async function cancel(ctx, id, cancellation) {
  const { propertyId } = await getMandate(ctx, id);
  // The property's lock orders this against a change to "available", and against a second cancellation.
  await getProperty(ctx, propertyId, { lock: true });
  const mandate = await getMandate(ctx, id);
  await ctx.db.run(
    sql`update mandates set ${assignmentsOf(cancelMandate(mandate, cancellation, ctx))} where agency_id = ${ctx.agency.id} and id = ${id}`,
  );
  await announce(ctx, 'mandate.cancelled', mandate);

  const property = await getProperty(ctx, propertyId);
  await changeProperty(ctx, property, withoutMandate(property), { reason: 'mandateCancelled' });
  return getMandate(ctx, id);
}
