import { EARTH_RADIUS_KM } from '@linteau/core/geo.js';
import { raw, sql } from './sql.js';

/** The distance from a point to the `lat` and `lng` of a row, by the same formula as core's `distanceKm`. */
export function distanceKmSql(from, alias) {
  const [lat, lng] = [raw(`${alias}.lat`), raw(`${alias}.lng`)];
  return sql`(${raw(String(2 * EARTH_RADIUS_KM))} * asin(sqrt(least(1,
    (1 - cos(radians(${lat} - ${from.lat}))) / 2
    + cos(radians(${from.lat})) * cos(radians(${lat})) * (1 - cos(radians(${lng} - ${from.lng}))) / 2))))`;
}
