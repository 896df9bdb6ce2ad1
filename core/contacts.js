import { z } from 'zod';
import { consentFields, consentProofs, consentSource, withConsentProofs } from './consent.js';
import { later } from './dates.js';
import { editOf, mergeEdit } from './edits.js';
import { blanks, email, flag, id, instant, line, listQuery, optional, paragraph, phone } from './fields.js';
import { requireEditor } from './permissions.js';
import { invalid } from './refusal.js';

export const CONTACT_KINDS = ['buyer', 'seller', 'both'];

const essentialFields = { kind: z.enum(CONTACT_KINDS), name: line(200) };

const detailFields = {
  email: optional(email),
  phone: optional(phone),
  fax: optional(phone),
  postalAddress: optional(paragraph(300)),
  notes: optional(paragraph(10_000)),
};

const NO_DETAILS = blanks(detailFields);

const contactFields = {
  ...essentialFields,
  ...detailFields,
  ...consentFields,
  prefersFax: z.boolean(),
  ownerMemberId: id,
};

export const contactInput = z
  .object({ id, ...contactFields, consentSource, lastActivityAt: optional(instant) })
  .partial()
  .extend(essentialFields);
export const contactEdit = editOf({ ...contactFields, consentSource });

/** `at` is when the call took place, for one that is logged with no signal. */
export const callInput = z.object({ note: optional(paragraph(5000)), at: instant.optional() });

const asTyped = optional(line(300));
export const duplicateQuery = z.object({ name: asTyped, phone: asTyped, email: asTyped });

export const contactQuery = listQuery({
  kind: essentialFields.kind,
  ownerMemberId: id,
  mine: flag,
  inactive: flag,
  email,
  phone,
  q: optional(line(200)),
});

export const contactAnswer = z.object({
  id,
  agencyId: id,
  ...contactFields,
  consentProofs,
  lastActivityAt: instant,
  inactive: z.boolean(),
  /** Their number or their e-mail is on the do-not-contact list. */
  doNotContact: z.boolean(),
  createdAt: instant,
  updatedAt: instant,
});

export const isBuyer = ({ kind }) => kind !== 'seller';

export function newContact({ consentSource: source, ...input }, { member, now }) {
  // A day's grace, since a phone's clock may run ahead of the server's.
  if (input.lastActivityAt > later(now, 1, 'day')) throw invalid({ lastActivityAt: 'in_the_future' });
  const contact = {
    agencyId: member.agencyId,
    ...NO_DETAILS,
    ownerMemberId: member.id,
    consentEmail: false,
    consentSms: false,
    consentCalls: false,
    consentProofs: {},
    prefersFax: false,
    ...withConsentProofs({}, input, { source, now }),
    lastActivityAt: input.lastActivityAt && input.lastActivityAt < now ? input.lastActivityAt : now,
    inactive: false,
    doNotContact: false,
    createdAt: now,
    updatedAt: now,
  };
  requireEditor(member, contact);
  return contact;
}

export function editContact(contact, { consentSource: source, ...edit }, { member, now }) {
  requireEditor(member, contact);
  return withConsentProofs(contact, mergeEdit(contact, edit), { source, now });
}

/** What a reply, an appointment or a call changes. The date never goes back, nor past now. */
export function activityChanges({ lastActivityAt }, at, { now }) {
  const moment = at < now ? at : now;
  return { lastActivityAt: moment > lastActivityAt ? moment : lastActivityAt, inactive: false };
}
