import { z } from 'zod';
import { id, latitude, longitude } from './fields.js';

const typedDegrees = (schema) => z.preprocess((text) => (text === '' ? undefined : Number(text)), schema);
const [lat, lng] = [latitude, longitude].map(typedDegrees);
// A phone's map that is zoomed far out reports edges past the poles and the date line.
const edge = typedDegrees(z.number().min(-720).max(720));

export const NEAR_KM = 5;

/** Filters of a list or a map, by viewport and by distance from a point. */
export const placeFilters = { south: edge, north: edge, west: edge, east: edge, nearLat: lat, nearLng: lng };

const bounds = z.object({ south: z.number(), north: z.number(), west: z.number(), east: z.number() });

/** One marker: `count` records within `bounds`, of which `id` is one. */
export const clusterAnswer = z.object({ id, lat: latitude, lng: longitude, count: z.int(), bounds });
