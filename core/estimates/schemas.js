import { z } from 'zod';
import { date, id, latitude, longitude, optional } from '../fields.js';
import { PRECISIONS } from '../geo.js';
import { placeFilters } from '../maps.js';
import { propertyFields } from '../properties/schemas.js';

const { address, type, transaction, surfaceM2, rooms } = propertyFields;

/** `lat` and `lng` come before `address`. `propertyId` keeps a property from being its own comparable. */
export const estimateQuery = z
  .object({
    address: optional(address),
    lat: placeFilters.nearLat.optional(),
    lng: placeFilters.nearLng.optional(),
    type,
    transaction: transaction.default('sale'),
    surfaceM2,
    rooms: optional(rooms),
    asOf: optional(date),
    propertyId: id.optional(),
  })
  .refine(({ lat, lng }) => lng === undefined || lat !== undefined, { path: ['lat'], error: 'required' })
  .refine(({ lat, lng }) => lat === undefined || lng !== undefined, { path: ['lng'], error: 'required' })
  .refine((query) => query.address || (query.lat ?? query.lng) !== undefined, { path: ['address'], error: 'required' });

const figure = z.object({ price: z.number(), low: z.number(), high: z.number() }).nullable();

const comparable = z.object({
  id: z.string(),
  /** `public` is a recorded sale. The others are the agency's own properties, whose id this is. */
  source: z.enum(['public', 'sold', 'available']),
  address: z.string().nullable(),
  lat: latitude,
  lng: longitude,
  date,
  price: z.int(),
  surfaceM2: z.number(),
  rooms: z.int().nullable(),
  /** Null when either position is only a town's centre. */
  distanceM: z.int().nullable(),
  sameBuilding: z.boolean(),
});

export const estimateAnswer = z.object({
  count: z.int(),
  radiusKm: z.number(),
  estimate: figure,
  refined: figure,
  date,
  place: z.object({ label: z.string().nullable(), lat: latitude, lng: longitude, precision: z.enum(PRECISIONS) }),
  approximate: z.boolean(),
  publicCount: z.int(),
  /** The comparables that weigh most, 20 at most. */
  comparables: z.array(comparable),
  /** All of them by price per m², in equal steps. The first and last steps take in what lies beyond. */
  spread: z.array(z.object({ from: z.number(), to: z.number(), count: z.int() })),
});
