import { z } from 'zod';
import { linkedRecords } from '../agenda/links.js';
import { editOf, mergeEdit } from '../edits.js';
import { date, decimal, id, instant, line, listQuery, optional, wholeNumber } from '../fields.js';
import { FEE_PAYERS, feeOf } from '../mandates.js';
import { canEdit } from '../permissions.js';
import { MAX, TRANSACTIONS } from '../properties/schemas.js';
import { invalid, Refusal } from '../refusal.js';

export const DEAL_STATES = ['open', 'completed', 'fallenThrough'];

/** In the order in which they come. Each has its task. */
export const DEAL_DATES = ['preliminaryDate', 'withdrawalDeadline', 'loanDeadline', 'deedDate'];

const percent = decimal(0, 100);
const scheduleFields = {
  notary: optional(line(200)),
  ...Object.fromEntries(DEAL_DATES.map((name) => [name, optional(date)])),
};
const moneyFields = {
  price: wholeNumber(1, MAX.price),
  feePct: percent,
  listingMemberId: id,
  sellingMemberId: id,
  sellingSharePct: percent,
  partnerName: optional(line(200)),
  partnerSharePct: percent,
};

export const dealSchedule = z.object(scheduleFields);
export const dealMoney = z.object(moneyFields);
export const dealCompletion = z.object({ state: z.literal('completed'), deedDate: date, price: moneyFields.price });
export const dealFailure = z.object({
  state: z.literal('fallenThrough'),
  cancelReason: optional(line(500)),
  relist: z.boolean(),
});

export const dealEdit = editOf({
  ...scheduleFields,
  ...moneyFields,
  ...dealFailure.shape,
  state: z.enum(['completed', 'fallenThrough']),
});
export const dealQuery = listQuery({ propertyId: id, contactId: id, state: z.enum(DEAL_STATES) });

export const dealAnswer = z.object({
  id,
  offerId: id,
  propertyId: id,
  contactId: id,
  ownerMemberId: id,
  transaction: z.enum(TRANSACTIONS),
  state: z.enum(DEAL_STATES),
  ...scheduleFields,
  ...moneyFields,
  feePayer: z.enum(FEE_PAYERS),
  tenantFee: z.number(),
  fee: z.number(),
  listingShare: z.number(),
  sellingShare: z.number(),
  partnerShare: z.number(),
  cancelReason: z.string().nullable(),
  createdAt: instant,
  ...linkedRecords,
});

/** A rent holds no fee: the landlord pays the mandate's, and the tenant the ad's. */
export const feeTermsOf = ({ transaction, tenantFee }, { feePct, feePayer }) =>
  transaction === 'rent'
    ? { feePct, feePayer: 'seller', tenantFee: tenantFee ?? 0 }
    : { feePct, feePayer, tenantFee: 0 };

export const feeInCents = (deal) => Math.round((feeOf(deal) + deal.tenantFee) * 100);

/** The fee and its three shares, in euros, which add up to the cent. The partner's comes off first. */
export function splitFee(deal) {
  const cents = feeInCents(deal);
  const partner = Math.round((cents * deal.partnerSharePct) / 100);
  const selling = Math.round(((cents - partner) * deal.sellingSharePct) / 100);
  return {
    fee: cents / 100,
    partnerShare: partner / 100,
    sellingShare: selling / 100,
    listingShare: (cents - partner - selling) / 100,
  };
}

export const canSchedule = (member, deal) => canEdit(member, deal) || deal.sellingMemberId === member.id;

function checkConsistent(deal, today) {
  const early = DEAL_DATES.find((name) => deal[name] && deal[name] < deal.preliminaryDate);
  if (early) throw invalid({ [early]: 'before_preliminary' });
  if (deal.partnerSharePct > 0 && !deal.partnerName) throw invalid({ partnerName: 'required' });
  if (deal.state === 'completed' && !deal.deedDate) throw invalid({ deedDate: 'required' });
  if (deal.state === 'completed' && deal.deedDate > today) throw invalid({ deedDate: 'in_the_future' });
}

/** The selling agent may keep the dates. Money and the outcome are for whoever may edit the property. */
export function editDeal(deal, { relist, ...edit }, { member, today }) {
  const onlySchedules = Object.keys(edit).every((field) => field === 'base' || field in scheduleFields);
  if (!(onlySchedules ? canSchedule : canEdit)(member, deal)) throw new Refusal('not_owner');
  const changes = mergeEdit(deal, edit);
  if (Object.keys(changes).length === 0) return changes;
  if (deal.state === 'fallenThrough') throw new Refusal('deal_over');
  checkConsistent({ ...deal, ...changes }, today);
  return { ...changes, ...splitFee({ ...deal, ...changes }) };
}
