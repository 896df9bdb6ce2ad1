import { z } from 'zod';
import { callConsentCutoff, CONSENT_SOURCES_BY_HAND, consentSource, withConsentProofs } from '../consent.js';
import { later } from '../dates.js';
import { changedFields } from '../edits.js';
import { instant } from '../fields.js';
import { nextOpening } from '../hours.js';
import { LAW } from '../law.js';
import { ATTEMPT_CHANNELS } from './ads.js';
import { logged } from './followUp.js';

const { attempts: ATTEMPTS } = LAW.canvassing;
const RULES = {
  call: { consent: 'consentCalls', hours: LAW.canvassing.window },
  sms: { consent: 'consentSms', hours: LAW.texting.window },
};
export const AD_CONSENTS = Object.values(RULES).map(({ consent }) => consent);

/** `at` is when it happened, for one that is logged with no signal. */
export const attemptInput = z.object({ channel: z.enum(ATTEMPT_CHANNELS), at: instant.optional() });
export const adConsentInput = z.object({
  consentCalls: z.boolean().optional(),
  consentSms: z.boolean().optional(),
  consentSource,
  at: instant.optional(),
});

// A number that was changed with no signal still has the old one's ads beside it.
const othersOf = (ad) => ad.sameNumber.filter(({ phone }) => phone === ad.phone);

/** The proof of a consent, if the person's last word on any of their ads gave it. A change of number is nobody's word. */
export function proofOf(ad, name) {
  const words = [ad, ...othersOf(ad)]
    .map((one) => ({ given: one[name], proof: one.consentProofs[name] }))
    .filter(({ proof }) => CONSENT_SOURCES_BY_HAND.includes(proof?.source));
  const last = words.filter(({ proof }) => words.every((other) => other.proof.at <= proof.at));
  return last.every(({ given }) => given) ? last[0]?.proof : undefined;
}

/** The consents that hold now: each lapses after a year. */
export const liveConsents = (ad, now) =>
  Object.fromEntries(AD_CONSENTS.map((name) => [name, proofOf(ad, name)?.at >= callConsentCutoff(now)]));

export function consentChanges(ad, { consentSource: source, at, ...consents }, ctx) {
  const live = { ...ad, ...liveConsents(ad, ctx.now) };
  const changes = changedFields(live, consents);
  if (Object.keys(changes).length === 0) return {};
  const log = logged(ad, 'consent', ctx, { at, changes: { ...changes, consentSource: source } });
  return { ...withConsentProofs(live, changes, { source, now: log.at(-1).at }), log };
}

export const attemptChanges = (ad, { channel, at }, ctx) => ({
  assigneeId: ad.assigneeId ?? ctx.member.id,
  log: logged(ad, channel, ctx, { at }),
});

/** Why the seller may not be called or texted now, as `{reason, until}`, or null when they may. */
export function barOn(ad, channel, { now, timeZone }) {
  const { consent, hours } = RULES[channel];
  if (ad.objection === 'phone') return { reason: 'objection' };
  if (!ad.phone) return { reason: 'noPhone' };
  if (!liveConsents(ad, now)[consent]) return { reason: proofOf(ad, consent) ? 'lapsed' : 'noConsent' };

  const times = [
    ...ad.log.filter((entry) => ATTEMPT_CHANNELS.includes(entry.event)).map(({ at }) => at),
    ...othersOf(ad).flatMap(({ attempts }) => attempts),
  ];
  const oldestCounted = times.sort().at(-ATTEMPTS.max);
  const freed = oldestCounted && later(oldestCounted, ATTEMPTS.days, 'day');
  if (freed > now) return { reason: 'attempts', until: nextOpening(hours, freed, timeZone) };
  const until = nextOpening(hours, now, timeZone);
  return until > now ? { reason: 'hours', until } : null;
}
