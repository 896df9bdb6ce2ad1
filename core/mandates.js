import { z } from 'zod';
import { changedFields } from './edits.js';
import { date, decimal, id, instant, line, listOf, listQuery, optional, wholeNumber } from './fields.js';
import { requireEditor } from './permissions.js';
import { invalid, Refusal } from './refusal.js';

export const MANDATE_KINDS = ['simple', 'exclusive', 'shared'];
export const MANDATE_STATUSES = ['active', 'upcoming', 'expired', 'cancelled'];
export const EXPIRY_NOTICE_DAYS = 30;
export const USUAL_MANDATE_MONTHS = 3;
export const MAX_CO_SELLERS = 9;
export const FEE_PAYERS = ['seller', 'buyer'];

const mandateFields = {
  propertyId: id,
  sellerContactId: id,
  kind: z.enum(MANDATE_KINDS),
  startDate: date,
  endDate: date,
  feePct: decimal(0, 100),
  feePayer: z.enum(FEE_PAYERS).default('seller'),
};

export const mandateInput = z
  .object({ id: id.optional(), ...mandateFields, coSellerContactIds: listOf(id, MAX_CO_SELLERS).default([]) })
  .refine(({ startDate, endDate }) => endDate >= startDate, { path: ['endDate'], error: 'before_start' });

const amendable = {
  kind: mandateFields.kind,
  price: wholeNumber(1, 100_000_000),
  feePct: mandateFields.feePct,
  feePayer: z.enum(FEE_PAYERS),
  endDate: date,
};
export const AMENDABLE_TERMS = Object.keys(amendable);
export const amendmentInput = z.object({ ...amendable, note: optional(line(500)) }).partial();

export const mandateCancellation = z.object({ status: z.literal('cancelled'), cancelReason: line(500) });
export const mandateQuery = listQuery({
  number: wholeNumber(1, 200_000_000),
  kind: mandateFields.kind,
  propertyId: id,
  sellerContactId: id,
  status: z.enum(MANDATE_STATUSES),
});

export const mandateAnswer = z.object({
  id,
  agencyId: id,
  /** Null for an imported mandate, which keeps the number that it had, as `formerNumber`. */
  number: z.int().nullable(),
  formerNumber: z.string().nullable(),
  ...mandateFields,
  status: z.enum(MANDATE_STATUSES),
  sellers: z.array(z.object({ contactId: id, name: z.string(), postalAddress: z.string().nullable() })),
  propertyReference: z.string(),
  propertyType: z.string(),
  propertyAddress: z.string(),
  transaction: z.string(),
  price: z.int(),
  authorName: z.string(),
  ownerMemberId: id,
  cancelReason: z.string().nullable(),
  cancelledAt: instant.nullable(),
  createdAt: instant,
});

/** The number that stands on the client's copy. */
export const numberOf = ({ number, formerNumber }) => number ?? formerNumber;

/** Worked out on reading, so that a late job cannot keep a mandate alive. Both dates are inclusive. */
export function mandateStatus({ cancelledAt, startDate, endDate }, today) {
  if (cancelledAt) return 'cancelled';
  if (today > endDate) return 'expired';
  return today < startDate ? 'upcoming' : 'active';
}

/** An entry, less its number, with the names, addresses and price of its day frozen into it. */
export function newMandate({ coSellerContactIds, ...input }, { property, sellers, member, now }) {
  if (!property) throw invalid({ propertyId: 'unknown_record' });
  requireEditor(member, property);
  if (!sellers.every(Boolean))
    throw invalid({ [sellers[0] ? 'coSellerContactIds' : 'sellerContactId']: 'unknown_record' });
  const named = new Map(
    sellers.map(({ id: contactId, name, postalAddress }) => [contactId, { contactId, name, postalAddress }]),
  );
  return {
    ...input,
    agencyId: member.agencyId,
    // The input may name a contact that has since been merged into this one.
    sellerContactId: sellers[0].id,
    sellers: [...named.values()],
    propertyReference: property.reference,
    propertyType: property.type,
    propertyAddress: property.address,
    transaction: property.transaction,
    price: property.price,
    authorName: member.displayName,
    formerNumber: null,
    cancelReason: null,
    cancelledAt: null,
    createdAt: now,
  };
}

/** `{act, changes}`. A mandate that has ended cannot be prolonged: it takes a new one. */
export function amendMandate(mandate, terms, { member, today }) {
  requireEditor(member, mandate);
  if (['expired', 'cancelled'].includes(mandate.status)) throw new Refusal('mandate_ended');
  const changes = changedFields(mandate, terms);
  const changed = Object.keys(changes);
  if (changed.length === 0) throw new Refusal('nothing_amended');
  if (changes.endDate < mandate.startDate) throw invalid({ endDate: 'before_start' });
  if (changes.endDate < today) throw invalid({ endDate: 'end_in_the_past' });
  return { act: changed.length === 1 && changes.endDate > mandate.endDate ? 'renewal' : 'amendment', changes };
}

/** `mandate.ownerMemberId` is the agent in charge of its property. */
export function cancelMandate(mandate, { cancelReason }, { member, now }) {
  requireEditor(member, mandate);
  if (mandate.cancelledAt) throw new Refusal('mandate_already_cancelled');
  return { cancelReason, cancelledAt: now };
}

/** The fee in euros, to the cent. A buyer-paid fee is inside the price, and is a share of what is left. */
export function feeOf({ price, feePct, feePayer }) {
  const fee = (price * feePct) / (feePayer === 'buyer' ? 100 + feePct : 100);
  return Math.round(fee * 100) / 100;
}
