import { z } from 'zod';
import { editOf } from '../edits.js';
import {
  flag,
  id,
  instant,
  latitude,
  line,
  listOf,
  listQuery,
  longitude,
  optional,
  paragraph,
  positiveDecimal,
  decimal,
  wholeNumber,
  year,
} from '../fields.js';
import { PRECISIONS } from '../geo.js';
import { mandateAnswer } from '../mandates.js';
import { placeFilters } from '../maps.js';
import { mediaKey, PHOTO_LIMITS } from '../photos.js';

export const PROPERTY_TYPES = ['flat', 'house', 'land', 'commercial', 'other'];
export const TRANSACTIONS = ['sale', 'rent'];
export const PROPERTY_STATUSES = ['draft', 'available', 'underOffer', 'sold', 'withdrawn'];
export const PROPERTY_SORTS = ['cheapest', 'dearest', 'largest'];
export const SHARED_SCOPES = ['none', 'partners', 'grouping'];
export const ENERGY_CLASSES = ['A', 'B', 'C', 'D', 'E', 'F', 'G'];
export const ENERGY_EXEMPTIONS = ['noHeating', 'listedBuilding', 'smallDetached', 'temporaryUse'];
export const CHARGES_MODES = ['provision', 'flatRate', 'actual'];
export const FEATURES = [
  'balcony',
  'terrace',
  'garden',
  'parking',
  'garage',
  'cellar',
  'pool',
  'fireplace',
  'airConditioning',
  'stepFree',
];
export const MAX = { price: 100_000_000, surfaceM2: 100_000, rooms: 50 };

const euros = optional(decimal(0, 10_000_000));
const yesOrNo = z.boolean().nullish();

/** The few fields that a property cannot do without. */
const essentialFields = {
  type: z.enum(PROPERTY_TYPES),
  transaction: z.enum(TRANSACTIONS),
  price: wholeNumber(1, MAX.price),
  surfaceM2: positiveDecimal(MAX.surfaceM2),
  rooms: wholeNumber(0, MAX.rooms),
  address: line(300),
};

/** What can come later. Null means "not known yet", which is not "no" or 0. */
export const detailFields = {
  lat: latitude.nullish(),
  lng: longitude.nullish(),
  title: optional(line(200)),
  description: optional(paragraph(10_000)),
  titleEn: optional(line(200)),
  descriptionEn: optional(paragraph(10_000)),
  bedrooms: optional(wholeNumber(0, MAX.rooms)),
  bathrooms: optional(wholeNumber(0, MAX.rooms)),
  floor: optional(wholeNumber(-5, 100)),
  lift: yesOrNo,
  plotM2: optional(positiveDecimal(100_000_000)),
  yearBuilt: optional(year),
  energyClass: optional(z.enum(ENERGY_CLASSES)),
  climateClass: optional(z.enum(ENERGY_CLASSES)),
  energyCostMin: optional(wholeNumber(0, 1_000_000)),
  energyCostMax: optional(wholeNumber(0, 1_000_000)),
  energyExemption: optional(z.enum(ENERGY_EXEMPTIONS)),
  coOwnership: yesOrNo,
  coOwnershipLots: optional(wholeNumber(1, 100_000)),
  coOwnershipCharges: optional(wholeNumber(0, 10_000_000)),
  coOwnershipProceedings: yesOrNo,
  rentCharges: euros,
  rentChargesMode: optional(z.enum(CHARGES_MODES)),
  deposit: euros,
  furnished: yesOrNo,
  tenantFee: euros,
  inventoryFee: euros,
  rentControlled: yesOrNo,
  rentCeiling: euros,
  rentSupplement: euros,
};

/** Fields that always have a value, which a new property takes from its defaults. */
const settledFields = {
  status: z.enum(PROPERTY_STATUSES),
  ownerMemberId: id,
  sharedScope: z.enum(SHARED_SCOPES),
  showExactAddress: z.boolean(),
  features: listOf(z.enum(FEATURES), FEATURES.length),
  energyCostYears: listOf(year, 5),
  photoKeys: listOf(mediaKey, PHOTO_LIMITS.perProperty),
};

/** `contactId` is the seller or landlord. A new mandate sets it to its first seller. */
export const propertyFields = { ...essentialFields, ...detailFields, ...settledFields, contactId: optional(id) };

export const propertyInput = z
  .object({ id, ...propertyFields })
  .partial()
  .extend(essentialFields);
export const propertyEdit = editOf(propertyFields);

export const propertyQuery = listQuery({
  status: settledFields.status,
  sharedScope: settledFields.sharedScope,
  type: essentialFields.type,
  transaction: essentialFields.transaction,
  ownerMemberId: id,
  contactId: id,
  mine: flag,
  sort: z.enum(PROPERTY_SORTS),
  ...placeFilters,
  q: optional(line(200)),
});

export const propertyAnswer = z.object({
  id,
  agencyId: id,
  reference: z.string(),
  ...propertyFields,
  precision: z.enum(PRECISIONS).nullable(),
  postcode: z.string().nullable(),
  city: z.string().nullable(),
  cityCode: z.string().nullable(),
  listedAt: instant.nullable(),
  availableSince: instant.nullable(),
  soldAt: instant.nullable(),
  createdAt: instant,
  updatedAt: instant,
  mandate: mandateAnswer
    .pick({ id: true, number: true, formerNumber: true, kind: true, startDate: true, endDate: true })
    .nullable(),
});

/** Enough of a property to show it in another record's row. */
export const propertySummary = propertyAnswer.pick({
  id: true,
  reference: true,
  ownerMemberId: true,
  type: true,
  transaction: true,
  status: true,
  title: true,
  price: true,
  surfaceM2: true,
  rooms: true,
  city: true,
  lat: true,
  lng: true,
  precision: true,
  photoKeys: true,
});
