import { z } from 'zod';
import { ALERT_STATES } from './alerts.js';
import { radiusCentres } from './criteria.js';
import { editOf, mergeEdit } from './edits.js';
import { flag, id, instant, listQuery } from './fields.js';
import { distanceKm, isInside } from './geo.js';
import { canEdit } from './permissions.js';
import { propertySummary } from './properties/schemas.js';
import { Refusal } from './refusal.js';
import { sharedFacts } from './sharing/listings.js';

export const WEIGHTS = { withinBudget: 40, nearBudget: 20, location: 30, surface: 15, rooms: 15 };
export const NEAR_BUDGET_PERCENT = 110;
export const MATCH_THRESHOLD = 60;
export const RECENT_MATCH_DAYS = 7;
export const MATCHABLE_STATUSES = ['draft', 'available'];
export const MATCH_ANSWERS = ['interested', 'rejected'];
const MATCH_STATES = ['new', 'sent', ...MATCH_ANSWERS];
const MISSES = ['underBudget', 'nearBudget', 'overBudget', 'location', 'surface', 'rooms'];

function budgetMiss(price, { minPrice, maxPrice }) {
  if (price < (minPrice ?? 0)) return 'underBudget';
  if (maxPrice === null || price <= maxPrice) return null;
  return price * 100 <= maxPrice * NEAR_BUDGET_PERCENT ? 'nearBudget' : 'overBudget';
}

function isWellPlaced(property, search) {
  const centres = radiusCentres(search);
  if (search.areas.length === 0 && centres.length === 0) return true;
  if (property.lat === null) return false;
  return (
    search.areas.some((area) => isInside(property, area)) ||
    centres.some((centre) => distanceKm(centre, property) <= search.radiusKm)
  );
}

/** `{score, misses}` of a property for one search, or null when a hard filter rules it out. A blank criterion is met. */
export function scoreSearch(property, search) {
  if (property.transaction !== search.transaction) return null;
  if (search.types.length > 0 && !search.types.includes(property.type)) return null;

  const budget = budgetMiss(property.price, search);
  const met = {
    location: isWellPlaced(property, search),
    surface: property.surfaceM2 >= (search.minSurface ?? 0),
    rooms: property.rooms >= (search.minRooms ?? 0),
  };
  if ((search.onlyWithinBudget && budget) || (search.onlyInAreas && !met.location)) return null;

  const criteria = Object.keys(met);
  return {
    score: criteria.reduce(
      (sum, name) => sum + (met[name] ? WEIGHTS[name] : 0),
      WEIGHTS[budget ?? 'withinBudget'] ?? 0,
    ),
    misses: [budget, ...criteria.filter((name) => !met[name])].filter(Boolean),
  };
}

/** The best result among a buyer's searches. The lowest id settles a tie, as in the server's SQL. */
export function bestScore(property, searches) {
  return [...searches]
    .sort((left, right) => (left.id < right.id ? -1 : 1))
    .map((search) => scoreSearch(property, search))
    .reduce((best, result) => (result && result.score > (best?.score ?? -1) ? result : best), null);
}

/** What a pair's match becomes, given the stored one (or none) and the best score (or null). Null means no match. */
export function nextMatch(stored, result, property) {
  const { score, misses } = result ?? { score: 0, misses: [] };
  const qualifies = score >= MATCH_THRESHOLD;
  if (stored) return qualifies || stored.state !== 'new' ? { ...stored, score, misses } : null;
  return qualifies && MATCHABLE_STATUSES.includes(property.status) ? { state: 'new', score, misses } : null;
}

export const canAnswerMatch = (member, { property, contact }) => canEdit(member, contact) || canEdit(member, property);

/** The changes that an agent's answer makes. The alert leaving meanwhile is no conflict. */
export function answerMatch(match, { state, base }, { member }) {
  if (!canAnswerMatch(member, match)) throw new Refusal('not_owner');
  return mergeEdit(match, { state, base: MATCH_ANSWERS.includes(match.state) ? base : undefined });
}

export const matchEdit = editOf({ state: z.enum(MATCH_ANSWERS) });
export const matchQuery = listQuery({ propertyId: id, contactId: id, state: z.enum(MATCH_STATES), recent: flag });

export const matchAnswer = z.object({
  id,
  propertyId: id,
  contactId: id,
  score: z.int(),
  misses: z.array(z.enum(MISSES)),
  state: z.enum(MATCH_STATES),
  alert: z.enum(ALERT_STATES),
  createdAt: instant,
  /** True for another agency's listing, which `holderName` shares. */
  shared: z.boolean(),
  holderName: z.string().nullable(),
  property: z.union([propertySummary, sharedFacts]),
  contact: z.object({
    id,
    name: z.string(),
    phone: z.string().nullable(),
    ownerMemberId: id,
    doNotContact: z.boolean(),
  }),
});
