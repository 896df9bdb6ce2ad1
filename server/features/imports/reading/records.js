import { z } from 'zod';
import { contactInput } from '@linteau/core/contacts.js';
import { criteriaInput, newCriteria, SEARCH_LIMITS } from '@linteau/core/criteria.js';
import { addDays, addMonths, later } from '@linteau/core/dates.js';
import { line, listOf, optional } from '@linteau/core/fields.js';
import { mandateAnswer, mandateStatus } from '@linteau/core/mandates.js';
import { PHOTO_LIMITS } from '@linteau/core/photos.js';
import { newProperty } from '@linteau/core/properties/rules.js';
import { propertyInput } from '@linteau/core/properties/schemas.js';
import { fieldName } from '@linteau/core/language.js';
import { invalid } from '@linteau/core/refusal.js';
import { validate } from '@linteau/core/validate.js';
import { joined } from '../../sharing/readers/values.js';

const USUAL_RADIUS_KM = 5;
// No home sells for less, and few let for more.
const LOWEST_SALE_PRICE = 10_000;
const SEARCH_FACTS = [
  'transaction',
  'types',
  'minPrice',
  'maxPrice',
  'minSurface',
  'minRooms',
  'searchTown',
  'drawnAreas',
];
const SEARCH_COLUMNS = { center: 'searchCenter', centerLabel: 'searchTown', areas: 'drawnAreas' };
const SELLER_COLUMNS = {
  name: 'sellerName',
  email: 'sellerEmail',
  phone: 'sellerPhone',
  postalAddress: 'sellerAddress',
};

const OTHER_SEARCHES = z.object({ otherSearches: listOf(criteriaInput.omit({ id: true }), SEARCH_LIMITS.perContact) });
const PROPERTY_EXTRAS = z.object({
  reference: optional(line(100)),
  mandateNumber: optional(line(40)),
  feePct: optional(mandateAnswer.shape.feePct),
  photoUrls: listOf(line(1000), PHOTO_LIMITS.perProperty).default([]),
});

/** Validates, and names each fault after the file's column. */
function validateAs(columns, schema, input) {
  try {
    return validate(schema, input);
  } catch (error) {
    if (!error.problems) throw error;
    const named = Object.entries(error.problems).map(([path, problem]) => [
      columns[path.split('.')[0]] ?? path,
      problem,
    ]);
    throw invalid(Object.fromEntries(named));
  }
}

async function placesOf({ searchTown, searchCenter, radiusKm = USUAL_RADIUS_KM }, { placeOf }) {
  if (searchCenter || !searchTown) return [{ center: searchCenter ?? null, centerLabel: searchTown ?? null }];
  const towns = searchTown.split(/[,;/|\n]/).filter((town) => town.trim());
  if (towns.length > SEARCH_LIMITS.perContact)
    throw invalid({ searchTown: ['too_many', { max: SEARCH_LIMITS.perContact }] });
  const places = [];
  for (const town of towns) {
    const { lat = null, lng, label } = (await placeOf(town)) ?? {};
    if (lat === null) throw invalid({ searchTown: 'unplaced_town' });
    places.push({ center: { lat, lng }, centerLabel: label, radiusKm });
  }
  return places;
}

async function searchesOf(values, setting) {
  if (!SEARCH_FACTS.some((field) => field in values)) return [];
  const inputs = (await placesOf(values, setting)).map((place) => {
    const input = validateAs(SEARCH_COLUMNS, criteriaInput, {
      transaction: 'sale',
      ...values,
      areas: values.drawnAreas ?? [],
      ...place,
    });
    return !values.transaction && input.maxPrice < LOWEST_SALE_PRICE ? { ...input, transaction: 'rent' } : input;
  });
  const others = values.otherSearches ? validate(OTHER_SEARCHES, values).otherSearches : [];
  return [...inputs, ...others].map((input) =>
    newCriteria(input, { ...setting, contact: { agencyId: setting.member.agencyId } }),
  );
}

/** `{person, searches}` of a row's values, or a refusal that names its faults. */
export async function readContact(values, setting) {
  const { job, agency, now, memberNamed } = setting;
  const {
    firstName,
    name,
    email,
    phone,
    otherPhone,
    postalAddress,
    postcode,
    city,
    notes,
    doNotContact,
    consentCallsAt,
  } = values;
  if (/^total(aux)?\b/i.test(name ?? firstName) && !email && !phone) throw invalid({ name: 'total_row' });
  const person = validate(contactInput, {
    ...values,
    kind: values.kind ?? job.contactKind,
    name: joined(' ', firstName, name),
    phone: phone ?? otherPhone,
    postalAddress: joined('\n', postalAddress, joined(' ', postcode, city)),
    notes: joined('\n', notes, phone && otherPhone && `${fieldName('otherPhone', agency.language)} ${otherPhone}`),
    ownerMemberId: memberNamed(values.ownerMemberId),
  });
  for (const field of ['lastActivityAt', 'consentCallsAt'])
    if (values[field] > now && values[field] > later(now, 1, 'day')) throw invalid({ [field]: 'in_the_future' });
  const searches = await searchesOf(values, setting);
  return {
    person: Object.assign(person, {
      doNotContact,
      consentCallsAt,
      isKindAssumed: !values.kind && searches.length === 0,
    }),
    searches,
  };
}

/** `{terms}` of a whole mandate, or `{remarks}` on what it lacks. None is ever made up. */
function mandateOf(
  { startDate, endDate: givenEnd, mandateKind = 'simple', feePayer = 'seller', sellerName, mandateNumber, feePct },
  { mandateMonths },
) {
  if (!mandateNumber && !startDate && !givenEnd) return {};
  const endDate =
    givenEnd ?? (startDate && mandateMonths ? addDays(addMonths(startDate, mandateMonths), -1) : undefined);
  const missing = Object.entries({ mandateNumber, sellerName, startDate, endDate, feePct }).filter(
    ([, value]) => (value ?? null) === null,
  );
  if (missing.length > 0) return { remarks: Object.fromEntries(missing.map(([field]) => [field, 'mandate_needs_it'])) };
  if (endDate < startDate) throw invalid({ endDate: 'before_start' });
  return { terms: { formerNumber: mandateNumber, kind: mandateKind, startDate, endDate, feePct, feePayer } };
}

/** `{property, terms, person, photoUrls, remarks}` of a row's values, where the person is the seller. */
export function readProperty(values, setting) {
  const { job, now, today, memberNamed } = setting;
  const ownerMemberId = memberNamed(values.ownerMemberId);
  const { status: wanted, ...input } = validate(propertyInput, {
    transaction: 'sale',
    rooms: ['flat', 'house'].includes(values.type) ? undefined : 0,
    surfaceM2: values.type === 'land' ? values.plotM2 : undefined,
    ...values,
    address: joined(', ', values.address, joined(' ', values.postcode, values.city)),
    ownerMemberId,
  });
  if (!values.transaction && input.price < LOWEST_SALE_PRICE) throw invalid({ transaction: 'required' });
  const { reference = null, photoUrls, ...figures } = validate(PROPERTY_EXTRAS, values);
  const { terms, remarks } = mandateOf({ ...values, ...figures }, job);

  const isMandated = Boolean(terms) && mandateStatus(terms, today) === 'active';
  const isOffered = (wanted ?? 'available') === 'available';
  const property = {
    ...newProperty({ ...input, status: isOffered ? 'draft' : wanted }, setting),
    ...(isOffered && isMandated && { status: 'available', listedAt: now, availableSince: now }),
    // With no date it may be years old, and must not pass for a recent sale in estimates.
    ...(wanted === 'sold' && { soldAt: values.soldAt ?? null }),
    formerReference: reference,
  };
  const person =
    values.sellerName &&
    validateAs(SELLER_COLUMNS, contactInput, {
      kind: 'seller',
      name: joined(' ', values.sellerFirstName, values.sellerName),
      email: values.sellerEmail,
      phone: values.sellerPhone,
      postalAddress: values.sellerAddress,
      notes: values.sellerNotes,
      ownerMemberId,
    });
  const isDemoted = isOffered && !isMandated && (wanted || terms);
  return { property, terms, person, photoUrls, remarks: { ...remarks, ...(isDemoted && { status: 'kept_as_draft' }) } };
}
