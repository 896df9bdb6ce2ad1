import { z } from 'zod';
import { decimal, id, line, listQuery, optional, wholeNumber } from '../fields.js';
import { PUBLIC_AGENCY_FACTS, PUBLIC_AGENT_FACTS, PUBLIC_FACTS } from '../listing/publicListing.js';
import { placeFilters } from '../maps.js';
import {
  MAX,
  PROPERTY_SORTS,
  PROPERTY_TYPES,
  propertyAnswer,
  propertySummary,
  TRANSACTIONS,
} from '../properties/schemas.js';
import { ALLY_KINDS } from './alliances.js';

export const DIRECTIONS = ['in', 'out'];

const text = z.string().nullable();
const number = z.number().nullable();
const shapeOf = (names, value) => Object.fromEntries(names.map((name) => [name, value]));

export const sharedListingFilters = z.object({
  transaction: optional(z.enum(TRANSACTIONS)),
  type: optional(z.enum(PROPERTY_TYPES)),
  minPrice: optional(wholeNumber(0, MAX.price)),
  maxPrice: optional(wholeNumber(1, MAX.price)),
  minSurface: optional(decimal(0, MAX.surfaceM2)),
  minRooms: optional(wholeNumber(0, MAX.rooms)),
  /** A partner, a grouping or a feed. */
  through: optional(id),
});

export const sharedListingQuery = listQuery({
  direction: z.enum(DIRECTIONS),
  ...sharedListingFilters.shape,
  ...placeFilters,
  sort: z.enum(PROPERTY_SORTS),
  q: optional(line(200)),
});

/** What is kept of a shared listing, to list, search, map and match it. */
export const sharedFacts = propertySummary
  .omit({ ownerMemberId: true })
  .extend({ bedrooms: number, energyClass: text, exclusive: z.boolean(), outside: z.boolean(), coverUrl: text });

/** The holder and the fee split are null for the agency's own listings. */
export const sharedListingSummary = sharedFacts.extend({
  withGroupings: z.boolean(),
  holderName: text,
  feeSharePct: number,
});

/** The public view of a listing, with the terms on which it is shared. */
export const sharedListingAnswer = propertyAnswer.pick(shapeOf([...PUBLIC_FACTS, 'lat', 'lng'], true)).extend({
  address: text,
  exactPosition: z.boolean(),
  exclusive: z.boolean(),
  mandateNumber: number.or(z.string()),
  feePayer: text,
  feePct: number,
  priceWithoutFee: number,
  photoUrls: z.array(z.string()),
  agency: z.object(shapeOf(PUBLIC_AGENCY_FACTS, text)),
  agent: z.object(shapeOf(PUBLIC_AGENT_FACTS, text)).nullable(),
  through: z.object({ id, kind: z.enum(ALLY_KINDS), name: z.string() }),
  feeSharePct: z.number(),
});
