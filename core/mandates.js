import { z } from 'zod';
import { date, decimal, id, instant, line, listQuery } from './fields.js';
import { requireEditor } from './permissions.js';
import { invalid, Refusal } from './refusal.js';

export const MANDATE_KINDS = ['simple', 'exclusive', 'shared'];
export const MANDATE_STATUSES = ['active', 'upcoming', 'expired', 'cancelled'];
export const EXPIRY_NOTICE_DAYS = 30;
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
  .object({ id: id.optional(), ...mandateFields })
  .refine(({ startDate, endDate }) => endDate >= startDate, { path: ['endDate'], error: 'before_start' });

export const mandateCancellation = z.object({ status: z.literal('cancelled'), cancelReason: line(500) });
export const mandateQuery = listQuery({ propertyId: id, sellerContactId: id, status: z.enum(MANDATE_STATUSES) });

export const mandateAnswer = z.object({
  id,
  agencyId: id,
  number: z.int(),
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

/** Worked out on reading, so that a late job cannot keep a mandate alive. Both dates are inclusive. */
export function mandateStatus({ cancelledAt, startDate, endDate }, today) {
  if (cancelledAt) return 'cancelled';
  if (today > endDate) return 'expired';
  return today < startDate ? 'upcoming' : 'active';
}

/** An entry, less its number, with the names, addresses and price of its day frozen into it. */
export function newMandate(input, { property, seller, member, now }) {
  if (!property) throw invalid({ propertyId: 'unknown_record' });
  requireEditor(member, property);
  if (!seller) throw invalid({ sellerContactId: 'unknown_record' });
  return {
    ...input,
    agencyId: member.agencyId,
    sellers: [{ contactId: seller.id, name: seller.name, postalAddress: seller.postalAddress }],
    propertyReference: property.reference,
    propertyType: property.type,
    propertyAddress: property.address,
    transaction: property.transaction,
    price: property.price,
    authorName: member.displayName,
    cancelReason: null,
    cancelledAt: null,
    createdAt: now,
  };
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
