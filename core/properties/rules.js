import { mergeEdit, mergeList } from '../edits.js';
import { blanks } from '../fields.js';
import { distanceKm } from '../geo.js';
import { requireEditor, requireManager } from '../permissions.js';
import { PHOTO_LIMITS } from '../photos.js';
import { invalid, Refusal } from '../refusal.js';
import { detailFields } from './schemas.js';

// A pin this far from a corrected address's town belonged to the old address.
const STRAY_PIN_KM = 25;

const NOWHERE = { lat: null, lng: null, precision: null, postcode: null, city: null, cityCode: null };

function checkConsistent(property) {
  if ((property.lat === null) !== (property.lng === null))
    throw invalid({ [property.lat === null ? 'lat' : 'lng']: 'required' });
  if (property.energyCostMax !== null && property.energyCostMin > property.energyCostMax) {
    throw invalid({ energyCostMin: 'above_maximum' });
  }
  if (property.photoKeys.length > PHOTO_LIMITS.perProperty) {
    throw invalid({ photoKeys: ['too_many', { max: PHOTO_LIMITS.perProperty }] });
  }
}

function statusDates({ listedAt }, status, now) {
  return {
    listedAt: listedAt ?? (status === 'available' ? now : null),
    availableSince: status === 'available' ? now : null,
    soldAt: status === 'sold' ? now : null,
  };
}

export const referenceOf = (number) => `LT${String(number).padStart(4, '0')}`;

/** What changes in a property that may have lost its last active mandate. */
export const withoutMandate = ({ status, mandate }) =>
  status === 'available' && !mandate ? { status: 'withdrawn', availableSince: null } : {};

/** A whole property from a validated input, before it is placed and given its reference. */
export function newProperty(input, { member, now }) {
  if (input.status === 'available') throw new Refusal('mandate_required');
  if ((input.sharedScope ?? 'none') !== 'none') requireManager(member);
  const property = {
    ...blanks(detailFields),
    ...NOWHERE,
    agencyId: member.agencyId,
    ownerMemberId: member.id,
    contactId: null,
    status: 'draft',
    sharedScope: 'none',
    showExactAddress: false,
    features: [],
    energyCostYears: [],
    ...input,
    photoKeys: [...new Set(input.photoKeys)],
    precision: typeof input.lat === 'number' ? 'pin' : null,
    ...statusDates({}, input.status, now),
    createdAt: now,
    updatedAt: now,
  };
  requireEditor(member, property);
  checkConsistent(property);
  return property;
}

/** The changes that a validated edit makes, or its refusal. `property.mandate` is its active mandate. */
export function editProperty(property, edit, { member, now }) {
  requireEditor(member, property);
  if (edit.status === 'available' && !property.mandate) throw new Refusal('mandate_required');

  const { photoKeys: photosSeen, lat, lng, ...base } = edit.base ?? {};
  // A position that the geocoder gave is nobody's edit, so a pin cannot conflict with it.
  if (property.precision === 'pin' && lat !== undefined) base.lat = lat;
  if (property.precision === 'pin' && lng !== undefined) base.lng = lng;
  const current = property.photoKeys;
  const photoKeys =
    edit.photoKeys &&
    mergeList({ current, base: Array.isArray(photosSeen) ? photosSeen : current, mine: edit.photoKeys });

  const changes = mergeEdit(property, { ...edit, photoKeys, base });
  if (changes.sharedScope) requireManager(member);
  checkConsistent({ ...property, ...changes });
  return changes.status ? { ...changes, ...statusDates(property, changes.status, now) } : changes;
}

/**
 * Where a property stands after a save. `place` is what the geocoder made of its address, or null.
 * `pin` is the point that this save placed, null if it took the pin away, and undefined if it said nothing.
 */
export function positionOf({ before = NOWHERE, place, pin }) {
  const located = Object.fromEntries(Object.keys(NOWHERE).map((name) => [name, place?.[name] ?? null]));
  const movedAway =
    located.lat !== null &&
    before.lat !== null &&
    located.cityCode !== before.cityCode &&
    distanceKm(before, located) > STRAY_PIN_KM;
  const kept = pin === undefined && before.precision === 'pin' && !movedAway ? before : pin;
  return kept ? { ...located, lat: kept.lat, lng: kept.lng, precision: 'pin' } : located;
}

/** The `pin` of `positionOf`, read from a create or an edit. */
export function pinOf(values, before = NOWHERE) {
  if (values.lat === undefined && values.lng === undefined) return undefined;
  const { lat = before.lat, lng = before.lng } = values;
  return lat === null ? null : { lat, lng };
}
