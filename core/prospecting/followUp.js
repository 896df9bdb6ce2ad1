import { TASK_HOUR } from '../agenda/tasks.js';
import { withConsentProofs } from '../consent.js';
import { addDays, instantAt } from '../dates.js';
import { changedFields, mergeEdit } from '../edits.js';
import { blanks } from '../fields.js';
import { say } from '../language.js';
import { invalid, Refusal } from '../refusal.js';
import { contactSearchText } from '../search.js';
import { fold } from '../text.js';
import { adDetails } from './ads.js';

const LEAD_SOURCE = 'street';
const DAYS_ON_TODAY = 7;
const TASK_TITLE = ['Call back: {{title}}', 'Rappeler : {{title}}'];
const NO_AGENCIES =
  /\b(agences?|agents?|professionnels?)( \w+){0,4} (s|vous) abstenir|\bpas d agences?\b|\b(pas de|aucun) demarchage|\bno agen(ts|cies)\b/;

export const isLead = ({ id, externalId }) => id === externalId;
export const lastDayOnToday = (today) => addDays(today, DAYS_ON_TODAY);
const refusesAgencies = ({ title, description }) => NO_AGENCIES.test(fold(`${title} ${description ?? ''}`));

export const adSearchText = ({ title, address, sellerName, phone }) =>
  contactSearchText({ name: [title, address, sellerName].join(' '), phone });

/** The ad's log, with one more entry. */
export const logged = (ad, event, { member, now }, { at = now, note = null, changes = {} } = {}) => [
  ...ad.log,
  {
    at: at < now ? at : now,
    event,
    memberId: member?.id ?? null,
    authorName: member?.displayName ?? null,
    note,
    changes,
  },
];

export const newAd = (values, { now }) => ({
  ...blanks(adDetails),
  assigneeId: null,
  ...values,
  postedAt: values.postedAt && values.postedAt < now ? values.postedAt : now,
  previousPrice: null,
  noAgencies: refusesAgencies(values),
  hasTwin: false,
  objection: null,
  state: 'new',
  nextFollowUp: null,
  consentCalls: false,
  consentSms: false,
  consentProofs: {},
  log: [],
  sameNumber: [],
  contactId: null,
  propertyId: null,
  createdAt: now,
});

/** A lead seen in the street is its own source. `input` needs its `id`. */
export function newLead(input, ctx) {
  const { agencyId, id: assigneeId } = ctx.member;
  return newAd({ assigneeId, ...input, agencyId, sourceName: LEAD_SOURCE, externalId: input.id }, ctx);
}

/** `changes`, and what follows from them: a lower price is logged, and consent does not pass to another number. */
function withConsequences(ad, changes, ctx) {
  const next = { ...ad, ...changes };
  const highest = Math.max(ad.previousPrice ?? 0, ad.price ?? 0);
  if (next.price && next.price < ad.price)
    next.log = logged(next, 'priceDrop', ctx, { changes: { previousPrice: ad.price, price: next.price } });
  if ('phone' in changes && (ad.consentCalls || ad.consentSms)) {
    const withdrawn = { consentCalls: false, consentSms: false };
    Object.assign(next, withConsentProofs(ad, withdrawn, ctx), {
      log: logged(next, 'consent', ctx, { changes: withdrawn }),
    });
  }
  return changedFields(ad, {
    ...next,
    previousPrice: next.price && next.price < highest ? highest : null,
    noAgencies: refusesAgencies(next),
  });
}

/** The changes made by `news`: what a feed says differently from last time. They are nobody's, even on demand. */
export const refreshAd = (ad, news, { now }) => withConsequences(ad, changedFields(ad, news), { now });

/** The changes that a validated edit makes. Whoever acts on an ad that is nobody's takes it. */
export function editAd(ad, { note, ...edit }, ctx) {
  const changes = mergeEdit(ad, edit);
  if (ad.state === 'converted' && (changes.state || changes.nextFollowUp)) throw new Refusal('ad_converted');
  if (changes.state && changes.state !== 'callback' && !edit.nextFollowUp) changes.nextFollowUp = null;
  const next = { ...ad, ...changes };
  if (next.state === 'callback' && !next.nextFollowUp) throw invalid({ nextFollowUp: 'callback_needs_date' });

  const isOutcome = next.state !== ad.state || next.nextFollowUp !== ad.nextFollowUp;
  if (next.nextFollowUp || (isOutcome && next.state !== 'new')) next.assigneeId ??= ctx.member.id;
  if (changes.assigneeId) next.log = logged(next, 'assigned', ctx, { changes: { assigneeId: next.assigneeId } });
  if (isOutcome)
    next.log = logged(next, 'outcome', ctx, { note, changes: { state: next.state, nextFollowUp: next.nextFollowUp } });
  else if (note) next.log = logged(next, 'note', ctx, { note });
  return withConsequences(ad, changedFields(ad, next), ctx);
}

export const conversionChanges = (ad, links, ctx) => ({
  ...links,
  state: 'converted',
  nextFollowUp: null,
  assigneeId: ad.assigneeId ?? ctx.member.id,
  log: logged(ad, 'outcome', ctx, { changes: { state: 'converted' } }),
});

export const taskRefOf = ({ id }) => `ads:${id}`;

/** The one task of an ad that has a follow-up date. */
export const followUpTask = (ad, { language, timeZone }) => ({
  sourceRef: taskRefOf(ad),
  title: say(TASK_TITLE, language, ad),
  dueAt: instantAt(ad.nextFollowUp, TASK_HOUR, timeZone),
  assigneeId: ad.assigneeId,
});

/** How the task ends when its ad loses its date: an outcome has done it, and anything else calls it off. */
export const taskEnding = ({ state }) => (state && state !== 'new' ? 'done' : 'cancelled');
