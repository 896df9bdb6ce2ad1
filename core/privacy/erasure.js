import { z } from 'zod';
import { CONSENTS } from '../consent.js';
import { addMonths, later, localDate } from '../dates.js';
import { date, id, instant, line, listQuery, optional } from '../fields.js';
import { LAW } from '../law.js';

/** `until` is the earliest day on which the law lets it go. */
const keptItem = z.object({
  what: z.enum(['mandate', 'deal', 'consentProof', 'fingerprint']),
  reference: z.string().nullable(),
  until: date.nullable(),
});

export const erasurePreview = z.object({
  /** Why the person cannot be erased yet. */
  obstacle: z.string().nullable(),
  kept: z.array(keptItem),
  /** Other contacts with the same number or e-mail, whom the do-not-contact list will cover too. */
  sharedWith: z.array(z.object({ id, name: z.string() })),
});

export const erasureInput = z.object({ forGood: z.literal(true, 'required') });
export const erasureQuery = listQuery({ q: optional(line(300)) });

export const erasureAnswer = z.object({
  id,
  kept: z.array(keptItem),
  consents: z.array(z.object({ consent: z.enum(CONSENTS), given: z.boolean(), source: z.string(), at: instant })),
  authorName: z.string(),
  createdAt: instant,
});

/** A prospect last heard from before this instant has been kept as long as the guidance allows. */
export const retentionCutoff = (now) => later(now, -LAW.prospectYears, 'year');

/** The code of the refusal, while a contract still needs the person's details. */
export function erasureObstacle({ mandates, deals }) {
  if (deals.some(({ state }) => state === 'open') || mandates.some(({ hasOpenDeal }) => hasOpenDeal))
    return 'erasure_open_deal';
  return mandates.some(({ isRunning }) => isRunning) ? 'erasure_running_mandate' : null;
}

export function keptAfterErasure({ contact, mandates, deals, lastConsentAt, hasFingerprint }, { today, agency }) {
  const item = (what, reference, from, years) => ({
    what,
    reference,
    until: from ? addMonths(from, years * 12) : null,
  });
  const consentEnd = CONSENTS.some((name) => contact[name])
    ? today
    : lastConsentAt && localDate(lastConsentAt, agency.timeZone);
  return [
    ...mandates.map(({ number, lastDay }) => item('mandate', number, lastDay, LAW.registerYears)),
    ...deals.map(({ reference }) => item('deal', reference)),
    consentEnd && item('consentProof', null, consentEnd, LAW.canvassing.proofYears),
    hasFingerprint && item('fingerprint', null, today, LAW.prospectYears),
  ].filter(Boolean);
}
