import { z } from 'zod';
import { callConsentCutoff, consentSource, withConsentProofs } from '../consent.js';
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

/** The consents that hold now: each lapses after a year. */
export const liveConsents = (ad, now) =>
  Object.fromEntries(
    AD_CONSENTS.map((name) => [name, ad[name] && ad.consentProofs[name].at >= callConsentCutoff(now)]),
  );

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
  if (!liveConsents(ad, now)[consent]) return { reason: ad[consent] ? 'lapsed' : 'noConsent' };

  const times = ad.log.filter((entry) => ATTEMPT_CHANNELS.includes(entry.event)).map(({ at }) => at);
  const oldestCounted = times.sort().at(-ATTEMPTS.max);
  const freed = oldestCounted && later(oldestCounted, ATTEMPTS.days, 'day');
  if (freed > now) return { reason: 'attempts', until: nextOpening(hours, freed, timeZone) };
  const until = nextOpening(hours, now, timeZone);
  return until > now ? { reason: 'hours', until } : null;
}
