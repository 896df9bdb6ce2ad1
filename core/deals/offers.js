import { z } from 'zod';
import { linkedRecords } from '../agenda/links.js';
import { editOf, mergeEdit } from '../edits.js';
import { blanks, date, flag, id, instant, listQuery, optional, paragraph, wholeNumber } from '../fields.js';
import { canEdit } from '../permissions.js';
import { MAX } from '../properties/schemas.js';
import { invalid, Refusal } from '../refusal.js';

export const FINANCINGS = ['cash', 'loan', 'loanAgreed', 'resale'];
const DECISIONS = ['countered', 'accepted', 'refused', 'withdrawn'];

const amount = wholeNumber(1, MAX.price);
const termFields = {
  financing: optional(z.enum(FINANCINGS)),
  expiresOn: optional(date),
  note: optional(paragraph(2000)),
};

export const offerInput = z.object({ id: id.optional(), propertyId: id, contactId: id, amount, ...termFields });
export const counterInput = z.object({ counterAmount: amount, expiresOn: termFields.expiresOn });
export const offerEdit = editOf({
  amount,
  ...termFields,
  counterAmount: amount,
  state: z.enum(DECISIONS),
  seenAmount: amount,
});
const anyState = z.enum(['pending', ...DECISIONS, 'expired']);
/** `open` keeps those that still wait for an answer. */
export const offerQuery = listQuery({ propertyId: id, contactId: id, state: anyState, open: flag });

export const offerAnswer = offerInput.extend({
  id,
  counterAmount: amount.nullable(),
  state: anyState,
  /** The agent who brought the buyer, and the one in charge of the property. */
  memberId: id,
  ownerMemberId: id,
  dealId: id.nullable(),
  createdAt: instant,
  ...linkedRecords,
});

export const isUndecided = ({ state }) => ['pending', 'countered', 'expired'].includes(state);

/** Worked out on reading. An offer holds through its last day. */
export const offerState = (offer, today) =>
  isUndecided(offer) && offer.expiresOn !== null && offer.expiresOn < today ? 'expired' : offer.state;

/** The amount on the table: the seller's counter-offer, if there is one. */
export const standingAmount = (offer) => offer.counterAmount ?? offer.amount;

export const canReviseOffer = (member, offer) => canEdit(member, offer) || offer.memberId === member.id;

export function newOffer(input, { member, now }) {
  return {
    ...blanks(termFields),
    ...input,
    counterAmount: null,
    state: 'pending',
    memberId: member.id,
    createdAt: now,
  };
}

/** The seller's side decides. The buyer's side may revise or withdraw. */
export function editOffer(offer, { seenAmount, ...edit }, { member }) {
  const sellerDecides = edit.counterAmount || (edit.state && edit.state !== 'withdrawn');
  if (!(sellerDecides ? canEdit : canReviseOffer)(member, offer)) throw new Refusal('not_owner');
  const changes = mergeEdit(offer, edit);
  if (Object.keys(changes).length === 0) return changes;

  if (!isUndecided(offer)) throw new Refusal('offer_decided');
  if (changes.state === 'accepted' && offer.state === 'expired') throw new Refusal('offer_expired');
  // A decision made with no signal was about the amount that the agent saw.
  if (seenAmount && seenAmount !== standingAmount(offer)) throw new Refusal('offer_changed');
  if (changes.state === 'countered' && !changes.counterAmount) throw invalid({ counterAmount: 'required' });
  if (changes.counterAmount) return { state: 'countered', ...changes };
  return changes.amount ? { state: 'pending', counterAmount: null, ...changes } : changes;
}
