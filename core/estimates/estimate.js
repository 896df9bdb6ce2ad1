import { addDays, addMonths, localDate } from '../dates.js';
import { distanceKm, isApproximate } from '../geo.js';
import { fold } from '../text.js';
import { refine, weigh } from './refined.js';

export const RADII_KM = { usual: 1, widened: 3 };
export const COMPARABLES = { months: 24, widenUnder: 5, needed: 3, shown: 20 };
export const COMPARABLE_STATUSES = ['sold', 'available'];
const SAME_BUILDING_KM = 0.008;
const SPREAD = { steps: 12, trimmed: 0.02 };

/** The day of the valuation, and the first and last days of its comparables. At a past date, only earlier sales count. */
function periodOf({ asOf }, today) {
  const isDated = Boolean(asOf) && asOf <= today;
  const date = isDated ? asOf : today;
  return { date, from: addMonths(date, -COMPARABLES.months), to: isDated ? addDays(date, -1) : date, isDated };
}

/** A house number and the last word of its street: within a neighbourhood, enough to know a building by. */
export function doorOf(address) {
  const [, number, street] =
    /(?:^|,)\s*(\d{1,4})(?!\d),?([^,]*?\p{L}[^,]*?)(?:,|\s\d{5}\b|$)/u.exec(address ?? '') ?? [];
  return number ? `${number} ${fold(street).split(' ').at(-1)}` : null;
}

/** Those of the agency's properties that can be compared with the subject, wherever they are. */
export function ownComparables(properties, subject, { timeZone }) {
  return properties.flatMap((property) => {
    const { id, status, type, transaction, address, lat, lng, precision, price, surfaceM2, rooms } = property;
    const since = status === 'sold' ? property.soldAt : property.listedAt;
    const isAlike = type === subject.type && transaction === subject.transaction && id !== subject.propertyId;
    const counts = subject.isDated ? status === 'sold' : COMPARABLE_STATUSES.includes(status);
    if (!isAlike || !counts || !since || lat === null) return [];
    const date = localDate(since, timeZone);
    if (date < subject.from || date > subject.to) return [];
    const sameDoor = subject.door !== null && doorOf(address) === subject.door;
    return { id, source: status, address, lat, lng, precision, date, price, surfaceM2, rooms, sameDoor };
  });
}

/** The candidates within a radius of the subject, each with its distance. */
function within(radiusKm, candidates, subject) {
  const [near, centre, isCentreVague] = [[], { lat: subject.lat, lng: subject.lng }, isApproximate(subject)];
  for (const candidate of candidates) {
    const km = distanceKm(centre, candidate);
    if (km > radiusKm) continue;
    // A town's centre says nothing of who is whose neighbour.
    const isVague = isCentreVague || isApproximate(candidate);
    const sameBuilding = Boolean(candidate.sameDoor) || (!isVague && km <= SAME_BUILDING_KM);
    const { date, price, surfaceM2, rooms } = candidate;
    near.push({ candidate, date, price, surfaceM2, rooms, km: isVague ? radiusKm / 2 : km, isVague, sameBuilding });
  }
  return near;
}

/** Interpolates linearly between sorted values. */
export function percentile(sorted, share) {
  const rank = (sorted.length - 1) * share;
  const below = sorted[Math.floor(rank)];
  return below + (sorted[Math.ceil(rank)] - below) * (rank % 1);
}

function spreadOf(sorted) {
  const [lowest, highest] = [SPREAD.trimmed, 1 - SPREAD.trimmed].map((share) => percentile(sorted, share));
  const roughStep = Math.max(highest - lowest, highest / 5) / SPREAD.steps;
  const unit = 10 ** Math.floor(Math.log10(roughStep));
  const step = unit * [1, 2, 2.5, 5, 10, 20].find((times) => unit * times >= roughStep);
  const [first, last] = [lowest, highest].map((value) => Math.floor(value / step));
  const steps = Array.from({ length: last - first + 1 }, (_, index) => ({
    from: (first + index) * step,
    to: (first + index + 1) * step,
    count: 0,
  }));
  for (const value of sorted) steps[Math.max(first, Math.min(last, Math.floor(value / step))) - first].count += 1;
  return steps;
}

function heaviest(points) {
  const weights = new Float64Array(points.map(({ weight }) => weight)).sort();
  const least = weights.at(-COMPARABLES.shown) ?? 0;
  return points
    .filter(({ weight }) => weight >= least)
    .sort((left, right) => right.weight - left.weight)
    .slice(0, COMPARABLES.shown)
    .map(({ comparable: { candidate, km, isVague, ...facts } }) => ({
      id: String(candidate.id),
      source: candidate.source,
      address: candidate.address ?? null,
      lat: candidate.lat,
      lng: candidate.lng,
      distanceM: isVague ? null : Math.round(km * 1000),
      ...facts,
    }));
}

/** What is to be valued: a validated query, with its period and its `{label, lat, lng, precision}`. */
export const subjectOf = (query, place, today) => ({
  ...query,
  ...periodOf(query, today),
  ...place,
  door: doorOf(place.precision === 'housenumber' ? place.label : query.address),
});

/** The place of a query that gives its own point, or null. */
export const pinnedPlace = ({ address = null, lat, lng }) =>
  lat === undefined ? null : { label: address, lat, lng, precision: 'pin' };

/**
 * The answer to an estimate. `candidates` are of the subject's type, transaction and period. They must cover the usual
 * radius, and the widened one too if the answer's `radiusKm` is to be that.
 */
export function estimateFrom(candidates, subject) {
  const nearest = within(RADII_KM.usual, candidates, subject);
  const radiusKm = nearest.length < COMPARABLES.widenUnder ? RADII_KM.widened : RADII_KM.usual;
  const comparables = radiusKm === RADII_KM.usual ? nearest : within(radiusKm, candidates, subject);
  const points = weigh(comparables, subject);
  const perM2 = new Float64Array(comparables.map(({ price, surfaceM2 }) => price / surfaceM2)).sort();
  const priceAt = (share) => Math.round(percentile(perM2, share) * subject.surfaceM2);
  const isEnough = comparables.length >= COMPARABLES.needed;
  const { date, label, lat, lng, precision } = subject;

  return {
    count: comparables.length,
    radiusKm,
    estimate: isEnough ? { price: priceAt(0.5), low: priceAt(0.25), high: priceAt(0.75) } : null,
    refined: isEnough ? refine(points, percentile(perM2, 0.5), subject) : null,
    date,
    place: { label, lat, lng, precision },
    approximate: isApproximate(subject),
    publicCount: comparables.filter(({ candidate }) => candidate.source === 'public').length,
    comparables: heaviest(points),
    spread: isEnough ? spreadOf(perM2) : [],
  };
}
