export const EARTH_RADIUS_KM = 6371.0088;
export const PRECISIONS = ['pin', 'housenumber', 'street', 'commune', 'postcode'];

/** True for a position that is only a town's or a postcode's centre. */
export const isApproximate = ({ precision }) => precision === 'commune' || precision === 'postcode';

const radians = (degrees) => (degrees * Math.PI) / 180;

export function distanceKm(from, to) {
  const half =
    Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) * Math.cos(radians(to.lat)) * Math.sin(radians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, half)));
}

/** Whole millionths of a degree, in which "on the edge" is exact, here and in PostgreSQL. */
export const microDegrees = ({ lat, lng }) => ({ x: Math.floor(lng * 1e6 + 0.5), y: Math.floor(lat * 1e6 + 0.5) });

/** By winding number, as PostgreSQL counts. An edge is inside. */
export function isInside(point, area) {
  const { x, y } = microDegrees(point);
  const corners = area.map(microDegrees);
  let winding = 0;
  for (const [index, from] of corners.entries()) {
    const to = corners[(index + 1) % corners.length];
    const side = (to.x - from.x) * (y - from.y) - (x - from.x) * (to.y - from.y);
    if (side === 0 && (x - from.x) * (x - to.x) <= 0 && (y - from.y) * (y - to.y) <= 0) return true;
    if (from.y <= y && to.y > y && side > 0) winding += 1;
    if (from.y > y && to.y <= y && side < 0) winding -= 1;
  }
  return winding !== 0;
}

export function meanPoint(points) {
  const mean = (axis) => points.reduce((sum, point) => sum + point[axis], 0) / points.length;
  return { lat: mean('lat'), lng: mean('lng') };
}

export function boundsOf(points) {
  const extreme = (pick, axis) => points.reduce((best, point) => pick(best, point[axis]), points[0][axis]);
  return {
    south: extreme(Math.min, 'lat'),
    north: extreme(Math.max, 'lat'),
    west: extreme(Math.min, 'lng'),
    east: extreme(Math.max, 'lng'),
  };
}

export const isWithin = ({ lat, lng }, { south, north, west, east }) =>
  lat >= south && lat <= north && lng >= west && lng <= east;

/** An area's centre of mass. One that is flat or crosses itself may have none, and gets its corners' mean. */
export function centroid(area) {
  const [origin] = area;
  const corners = area.map(({ lat, lng }) => ({ x: lng - origin.lng, y: lat - origin.lat }));
  const sum = { weight: 0, x: 0, y: 0 };
  for (const [index, from] of corners.entries()) {
    const to = corners[(index + 1) % corners.length];
    const cross = from.x * to.y - to.x * from.y;
    sum.weight += 3 * cross;
    sum.x += (from.x + to.x) * cross;
    sum.y += (from.y + to.y) * cross;
  }
  const centre = { lat: origin.lat + sum.y / sum.weight, lng: origin.lng + sum.x / sum.weight };
  return isWithin(centre, boundsOf(area)) ? centre : meanPoint(area);
}

/** The south-west and north-east corners of the square around a circle. */
export function cornersAround({ lat, lng }, radiusKm) {
  const latSpan = radiusKm / radians(EARTH_RADIUS_KM);
  const lngSpan = latSpan / Math.max(0.01, Math.cos(radians(Math.abs(lat) + latSpan)));
  return [
    { lat: lat - latSpan, lng: lng - lngSpan },
    { lat: lat + latSpan, lng: lng + lngSpan },
  ];
}
