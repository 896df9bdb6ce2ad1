import {
  COMPARABLE_STATUSES,
  estimateFrom,
  ownComparables,
  pinnedPlace,
  RADII_KM,
  subjectOf,
} from '@linteau/core/estimates/estimate.js';
import { cornersAround } from '@linteau/core/geo.js';
import { invalid } from '@linteau/core/refusal.js';
import { sql } from '../../platform/sql.js';
import { locate } from '../places/geocoder.js';
import { cellsAround } from './cells.js';

/** A cheap test that lets through a little more than the circle. Core measures the true distance. */
function isAround(subject, radiusKm) {
  const [, corner] = cornersAround(subject, radiusKm * 1.01);
  const offset = (axis, column) => sql`((${column} - ${subject[axis]}) / ${corner[axis] - subject[axis]})`;
  const [north, east] = [offset('lat', sql`lat`), offset('lng', sql`lng`)];
  return sql`${north} * ${north} + ${east} * ${east} <= 1`;
}

async function ownAround({ db, agency }, subject, radiusKm) {
  const [from, to] = cornersAround(subject, radiusKm);
  const properties = await db.all(sql`
    select id, status, type, transaction, address, lat, lng, precision, price, surface_m2, rooms, sold_at, listed_at
    from properties where agency_id = ${agency.id} and lat between ${from.lat} and ${to.lat} and lng between ${from.lng} and ${to.lng}
      and status = any (${COMPARABLE_STATUSES}) and type = ${subject.type} and transaction = ${subject.transaction}`);
  return ownComparables(properties, subject, agency);
}

// A dense city gives thousands of rows. As one JSON list a column, they come several times faster.
async function salesAround({ db }, subject, radiusKm) {
  if (subject.transaction !== 'sale') return [];
  const { ids, lats, lngs, dates, prices, surfaces, rooms, sameDoors } = await db.one(sql`
    select json_agg(id) as ids, json_agg(lat) as lats, json_agg(lng) as lngs, json_agg(sold_on) as dates, json_agg(price) as prices,
      json_agg(surface_m2) as surfaces, json_agg(rooms) as rooms, json_agg(door = ${subject.door}) as same_doors
    from public_sales where cell = any (${cellsAround(subject, radiusKm)}) and type = ${subject.type}
      and sold_on between ${subject.from} and ${subject.to} and ${isAround(subject, radiusKm)}`);
  return (ids ?? []).map((id, at) => ({
    id,
    source: 'public',
    lat: lats[at],
    lng: lngs[at],
    date: dates[at],
    price: prices[at],
    surfaceM2: surfaces[at],
    rooms: rooms[at],
    sameDoor: sameDoors[at],
  }));
}

async function estimateWithin(ctx, subject, radiusKm) {
  const [own, sales] = await Promise.all([ownAround, salesAround].map((read) => read(ctx, subject, radiusKm)));
  return estimateFrom(own.concat(sales), subject);
}

// Addresses are not in the index, so only those that are shown are read.
async function withAddresses({ db }, comparables) {
  const ids = comparables.filter(({ source }) => source === 'public').map(({ id }) => id);
  if (ids.length === 0) return comparables;
  const sales = await db.all(sql`select id::text, address from public_sales where id = any (${ids})`);
  return comparables.map((comparable) => ({ ...comparable, ...sales.find(({ id }) => id === comparable.id) }));
}

export async function estimate(ctx, query) {
  const place = pinnedPlace(query) ?? (await locate(ctx, query.address));
  if (!place?.precision) throw invalid({ address: 'address_not_found' });
  const subject = subjectOf(query, place, ctx.today);
  const near = await estimateWithin(ctx, subject, RADII_KM.usual);
  const answer = near.radiusKm === RADII_KM.usual ? near : await estimateWithin(ctx, subject, near.radiusKm);
  return { ...answer, comparables: await withAddresses(ctx, answer.comparables) };
}
