import { z } from 'zod';
import { later } from './dates.js';
import { instant } from './fields.js';
import { LAW } from './law.js';

export const CONSENTS = ['consentEmail', 'consentSms', 'consentCalls'];
export const CONSENT_SOURCES_BY_HAND = ['spoken', 'written', 'webForm'];
const CONSENT_SOURCES = [...CONSENT_SOURCES_BY_HAND, 'unstated', 'import', 'link', 'stop', 'expired', 'merge'];

export const consentFields = Object.fromEntries(CONSENTS.map((name) => [name, z.boolean()]));
export const consentSource = z.enum(CONSENT_SOURCES_BY_HAND);
export const consentProofs = z.partialRecord(
  z.enum(CONSENTS),
  z.object({ at: instant, source: z.enum(CONSENT_SOURCES) }),
);

/** `changes`, with the date and source of each consent that they give or withdraw. */
export function withConsentProofs(contact, changes, { source = 'unstated', now }) {
  const touched = CONSENTS.filter((name) => name in changes && changes[name] !== Boolean(contact[name]));
  if (touched.length === 0) return changes;
  return {
    ...changes,
    consentProofs: {
      ...contact.consentProofs,
      ...Object.fromEntries(touched.map((name) => [name, { at: now, source }])),
    },
  };
}

/** Consent to calls that was given before this instant has lapsed. It is never renewed tacitly. */
export const callConsentCutoff = (now) => later(now, -LAW.canvassing.consentMonths, 'month');
