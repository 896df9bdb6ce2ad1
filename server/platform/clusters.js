import { boundsOf, cornersAround } from '@linteau/core/geo.js';
import { NEAR_KM } from '@linteau/core/maps.js';
import { distanceKmSql } from './geoSql.js';
import { empty, raw, sql } from './sql.js';

// With a cell cut by each edge that makes 12 × 12 markers at most, which Android's map can bear.
const CELLS_ACROSS = 11;
const SMALLEST_SPAN = 1e-4;

const viewportOf = ({ south, north, west, east }) =>
  [south, north, west, east].includes(undefined) ? null : { south, north, west, east };
const within = (alias, { south, north, west, east }) =>
  sql`and ${raw(alias)}.lat between ${south} and ${north} and ${raw(alias)}.lng between ${west} and ${east}`;

export const nearPointOf = ({ nearLat: lat, nearLng: lng }) =>
  lat === undefined || lng === undefined ? null : { lat, lng };

/** The conditions of a query's `placeFilters`, on the `lat` and `lng` of a row. */
export function placeConditions(alias, query) {
  const [viewport, near] = [viewportOf(query), nearPointOf(query)];
  return sql`${viewport ? within(alias, viewport) : empty}
    ${near ? sql`${within(alias, boundsOf(cornersAround(near, NEAR_KM)))} and ${distanceKmSql(near, alias)} <= ${NEAR_KM}` : empty}`;
}

// A power of two, so that markers stay where they are while the map is panned.
const cellOf = (span) => 2 ** Math.ceil(Math.log2(Math.max(span, SMALLEST_SPAN) / CELLS_ACROSS));

/** The markers of `points`, a query for `id`, `lat` and `lng`, in the request's viewport or else around them all. */
export async function readClusters({ db, query }, points) {
  const extent = sql`min(lat) as south, max(lat) as north, min(lng) as west, max(lng) as east`;
  const { south, north, west, east } =
    viewportOf(query) ?? (await db.one(sql`select ${extent} from (${points}) points`, { replan: true }));
  const rows = await db.all(
    sql`select (array_agg(id))[1] as id, avg(lat) as lat, avg(lng) as lng, count(*), ${extent}
      from (${points}) points where lat is not null
      group by floor(lat / ${cellOf(north - south)}), floor(lng / ${cellOf(east - west)})`,
    { replan: true },
  );
  return {
    items: rows.map(({ id, lat, lng, count, ...bounds }) => ({ id, lat, lng, count, bounds })),
    nextCursor: null,
  };
}
