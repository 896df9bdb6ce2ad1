import { z } from 'zod';
import { isBuyer } from './contacts.js';
import { editOf, mergeEdit } from './edits.js';
import {
  blanks,
  decimal,
  id,
  instant,
  line,
  listOf,
  listQuery,
  optional,
  point,
  positiveDecimal,
  wholeNumber,
} from './fields.js';
import { centroid } from './geo.js';
import { requireEditor } from './permissions.js';
import { MAX, PROPERTY_TYPES, TRANSACTIONS } from './properties/schemas.js';
import { invalid, Refusal } from './refusal.js';

export const SEARCH_LIMITS = { perContact: 20, areas: 20, pointsPerArea: 500, radiusKm: 500 };
export const MIN_AREA_POINTS = 3;

const area = listOf(point, SEARCH_LIMITS.pointsPerArea).refine(
  (points) => points.length >= MIN_AREA_POINTS,
  'area_too_small',
);

const boundFields = {
  minPrice: optional(wholeNumber(0, MAX.price)),
  maxPrice: optional(wholeNumber(1, MAX.price)),
  minSurface: optional(decimal(0, MAX.surfaceM2)),
  minRooms: optional(wholeNumber(0, MAX.rooms)),
  center: point.nullish(),
  centerLabel: optional(line(200)),
  radiusKm: optional(positiveDecimal(SEARCH_LIMITS.radiusKm)),
};

const criteriaFields = {
  transaction: z.enum(TRANSACTIONS),
  ...boundFields,
  types: listOf(z.enum(PROPERTY_TYPES), PROPERTY_TYPES.length),
  areas: listOf(area, SEARCH_LIMITS.areas),
  onlyInAreas: z.boolean(),
  onlyWithinBudget: z.boolean(),
};

export const criteriaInput = z
  .object({ id, ...criteriaFields })
  .partial()
  .extend({ transaction: criteriaFields.transaction });
export const criteriaEdit = editOf(criteriaFields);
export const criteriaQuery = listQuery({ contactId: id });
export const criteriaAnswer = z.object({ id, contactId: id, ...criteriaFields, createdAt: instant });

function checkConsistent({ minPrice, maxPrice, center, radiusKm, areas }) {
  if (maxPrice !== null && minPrice > maxPrice) throw invalid({ minPrice: 'above_maximum' });
  if (center && radiusKm === null) throw invalid({ radiusKm: 'required' });
  if (radiusKm !== null && !center && areas.length === 0) throw invalid({ radiusKm: 'radius_needs_place' });
}

export function newCriteria(input, { contact, member, now }) {
  requireEditor(member, contact);
  if (!isBuyer(contact)) throw new Refusal('not_a_buyer');
  const defaults = { ...blanks(boundFields), types: [], areas: [], onlyInAreas: false, onlyWithinBudget: false };
  const criteria = { ...defaults, ...input, contactId: contact.id, createdAt: now };
  checkConsistent(criteria);
  return criteria;
}

export function editCriteria(criteria, edit, { contact, member }) {
  requireEditor(member, contact);
  const changes = mergeEdit(criteria, edit);
  checkConsistent({ ...criteria, ...changes });
  return changes;
}

/** The points from which a search's radius is measured. */
export function radiusCentres({ radiusKm, center, areas }) {
  if (radiusKm === null) return [];
  return center ? [center] : areas.map(centroid);
}
