import { changedFields } from '@linteau/core/edits.js';
import { amendMandate, cancelMandate, mandateStatus, newMandate, numberOf } from '@linteau/core/mandates.js';
import { withoutMandate } from '@linteau/core/properties/rules.js';
import { nextNumber } from '../../../platform/counters.js';
import { recordEvent } from '../../../platform/events.js';
import { assignmentsOf, sql, valuesOf } from '../../../platform/sql.js';
import { getAgency, MANDATE_COUNTER } from '../../accounts/agencies.js';
import { findContact } from '../../contacts/queries.js';
import { findProperty, getProperty } from '../properties/queries.js';
import { changeProperty, followSeller } from '../properties/service.js';
import { requireOpenRegister } from '../register/holds.js';
import { appendLine } from '../register/lines.js';
import { getMandate } from './queries.js';

const announce = (ctx, kind, mandate, note) =>
  recordEvent(ctx, kind, {
    subjectId: mandate.id,
    propertyId: mandate.propertyId,
    data: { number: numberOf(mandate), note },
  });

async function write(ctx, mandate, changes) {
  await ctx.db.run(
    sql`update mandates set ${assignmentsOf(changes)} where agency_id = ${ctx.agency.id} and id = ${mandate.id}`,
  );
  return getMandate(ctx, mandate.id);
}

// The property's lock orders a change against one to "available", and against another to the same mandate.
async function lockMandate(ctx, id) {
  await getProperty(ctx, (await getMandate(ctx, id)).propertyId, { lock: true });
  return getMandate(ctx, id);
}

async function afterItsEnd(ctx, mandate, reason) {
  const property = await getProperty(ctx, mandate.propertyId);
  if (property.mandate || !['available', 'underOffer'].includes(property.status)) return;
  await changeProperty(ctx, property, withoutMandate(property), { reason });
  await announce(ctx, 'property.mandateEnded', mandate);
}

export async function enterMandate(ctx, input) {
  const property = await findProperty(ctx, input.propertyId, { lock: true });
  const sellers = [];
  for (const id of [input.sellerContactId, ...input.coSellerContactIds]) sellers.push(await findContact(ctx, id));
  const entry = newMandate(input, { ...ctx, property, sellers });

  await requireOpenRegister(ctx);
  await followSeller(ctx, property, entry.sellerContactId);
  const rank = await nextNumber(ctx, MANDATE_COUNTER);
  const { firstMandateNumber } = await getAgency(ctx);
  // The time is read under the counter's lock, so that entries are in date order as well as in number order.
  const row = {
    ...entry,
    number: firstMandateNumber + rank - 1,
    sellers: JSON.stringify(entry.sellers),
    notedStatus: mandateStatus(entry, ctx.today),
    createdAt: ctx.clock(),
  };
  const mandate = await getMandate(ctx, (await ctx.db.one(sql`insert into mandates ${valuesOf(row)} returning id`)).id);
  await appendLine(ctx, { act: 'entry', mandate });
  await announce(ctx, 'mandate.entered', mandate);
  return mandate;
}

export async function amend(ctx, id, { note, ...terms }) {
  const before = await lockMandate(ctx, id);
  const { act, changes } = amendMandate(before, terms, ctx);
  const mandate = await write(ctx, before, changes);
  await appendLine(ctx, { act, mandate, note });
  await announce(ctx, 'mandate.amended', mandate, mandate.formerNumber ? note : undefined);
  // An inspector compares the ad's price with the mandate's.
  const property = await getProperty(ctx, mandate.propertyId);
  if (property.status !== 'sold')
    await changeProperty(ctx, property, changedFields(property, { price: changes.price }), {
      reason: 'mandateAmended',
    });
  return mandate;
}

export async function cancel(ctx, id, cancellation) {
  const before = await lockMandate(ctx, id);
  const mandate = await write(ctx, before, { ...cancelMandate(before, cancellation, ctx), notedStatus: 'cancelled' });
  await appendLine(ctx, { act: 'cancellation', mandate, note: mandate.cancelReason });
  await announce(ctx, 'mandate.cancelled', mandate);
  await afterItsEnd(ctx, mandate, 'mandateCancelled');
  return mandate;
}

/** The daily step that acts on the mandates whose first or last day has come since it last ran. */
export async function followMandateDates(ctx) {
  const due = await ctx.db.all(sql`select id from mandates where agency_id = ${ctx.agency.id}
    and (noted_status = 'active' and end_date < ${ctx.today} or noted_status = 'upcoming' and start_date <= ${ctx.today}) order by end_date desc`);
  for (const { id } of due) {
    const mandate = await lockMandate(ctx, id);
    await write(ctx, mandate, { notedStatus: mandate.status });
    if (mandate.status === 'active') await announce(ctx, 'mandate.started', mandate);
    if (mandate.status !== 'expired') continue;
    await announce(ctx, 'mandate.expired', mandate);
    await afterItsEnd(ctx, mandate, 'mandateExpired');
  }
}
