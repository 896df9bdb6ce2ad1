// Chosen on the sales of one city, and checked on others by `npm run test:reference`. Nothing here belongs to a town.

/** A comparable's weight halves at `nearKm`, and falls to a quarter at a log ratio of surfaces of `sizeGap`. */
const WEIGHT = {
  nearKm: 0.04,
  distancePower: 1.6,
  sameBuilding: 4,
  sizeGap: 0.5,
  aRoomApart: 0.94,
  halfLifeYears: 0.8,
};
/** Slopes are read from a wider circle. A prior is how much evidence it takes to halve the pull of the usual slope. */
const SLOPES = { nearKm: 0.65, sizeGap: 0.5, outlier: 0.3, usualBySize: -0.15, sizePrior: 1.5, agePrior: 10 };
/** In log ratios of prices. The range runs from `below` mean errors under the figure to `above` over it. */
const ERRORS = { outlier: 0.3, usual: 0.18, prior: 2, below: 1.55, above: 1.5 };

const YEAR_MS = 365.25 * 86_400_000;
const ROUNDS = 4;

// Several times quicker than `** 2`, which shows over thousands of comparables.
const squared = (value) => value * value;
const fading = (gap, scale) => 1 / (1 + squared(gap / scale));

/** The weighted mean of `levels`, in which those far from `centre` fade. */
function meanAround(centre, scale, levels, points) {
  let [sum, total] = [0, 0];
  for (let at = 0; at < levels.length; at += 1) {
    const weight = points[at].weight * fading(levels[at] - centre, scale);
    sum += weight * levels[at];
    total += weight;
  }
  return sum / total;
}

/** A few comparables may agree by chance, so their mean error is drawn towards the usual one. */
function errorAround(centre, levels, points) {
  let [sum, total, squares] = [0, 0, 0];
  for (let at = 0; at < levels.length; at += 1) {
    const { weight } = points[at];
    sum += weight * Math.min(3 * ERRORS.usual, Math.abs(levels[at] - centre));
    total += weight;
    squares += weight * weight;
  }
  const worth = (total * total) / squares;
  return ((sum / total) * worth + ERRORS.usual * ERRORS.prior) / (worth + ERRORS.prior - 1);
}

/** How much a comparable counts: more when it is near, in the same building, of the same size and recent. */
function weightOf({ km, sameBuilding, rooms }, { size, age }, ownRooms) {
  const roomsApart = ownRooms && rooms ? Math.min(2, Math.abs(ownRooms - rooms)) : 0;
  return (
    ((sameBuilding ? WEIGHT.sameBuilding : 1 / (1 + (km / WEIGHT.nearKm) ** WEIGHT.distancePower)) *
      squared(fading(size, WEIGHT.sizeGap)) *
      WEIGHT.aRoomApart ** roomsApart) /
    2 ** (age / WEIGHT.halfLifeYears)
  );
}

/** Comparables with their `weight`, and in logarithms their price per m² (`level`) and `size` against the subject's. */
export function weigh(comparables, { date: today, surfaceM2: ownSurface, rooms: ownRooms }) {
  const [now, ages] = [Date.parse(today), new Map()];
  return comparables.map((comparable) => {
    const { date, price, surfaceM2 } = comparable;
    if (!ages.has(date)) ages.set(date, (now - Date.parse(date)) / YEAR_MS);
    const point = {
      comparable,
      level: Math.log(price / surfaceM2),
      size: Math.log(surfaceM2 / ownSurface),
      age: ages.get(date),
      weight: 0,
    };
    point.weight = weightOf(comparable, point, ownRooms);
    return point;
  });
}

/** How the price per m² moves with size and with time here, by ridge regression. Few comparables give the usual slopes. */
function slopesOf(points, median) {
  const sums = { total: 0, size: 0, age: 0, level: 0, sizes: 0, ages: 0, sizeLevel: 0, ageLevel: 0, sizeAge: 0 };
  for (const { comparable, size, age, level } of points) {
    const weight =
      fading(comparable.km, SLOPES.nearKm) *
      fading(size, SLOPES.sizeGap) *
      Math.min(1, SLOPES.outlier / Math.abs(level - median));
    sums.total += weight;
    sums.size += weight * size;
    sums.age += weight * age;
    sums.level += weight * level;
    sums.sizes += weight * size * size;
    sums.ages += weight * age * age;
    sums.sizeLevel += weight * size * level;
    sums.ageLevel += weight * age * level;
    sums.sizeAge += weight * size * age;
  }
  const centred = (product, left, right) => sums[product] - (sums[left] * sums[right]) / sums.total;
  const bySize =
    (centred('sizeLevel', 'size', 'level') + SLOPES.sizePrior * SLOPES.usualBySize) /
    (centred('sizes', 'size', 'size') + SLOPES.sizePrior);
  const byAge =
    (centred('ageLevel', 'age', 'level') - bySize * centred('sizeAge', 'size', 'age')) /
    (centred('ages', 'age', 'age') + SLOPES.agePrior);
  return { bySize, byAge };
}

/**
 * The refined `{price, low, high}` from weighed comparables and their median price per m². Each is brought to the
 * subject's size and date, and those far from the rest fade. Eight prices in ten should fall within the range.
 */
export function refine(points, medianPerM2, { surfaceM2 }) {
  const median = Math.log(medianPerM2);
  const { bySize, byAge } = slopesOf(points, median);
  const levels = points.map(({ level, size, age }) => level - bySize * size - byAge * age);
  let centre = meanAround(median, Infinity, levels, points);
  for (let round = 0; round < ROUNDS; round += 1) centre = meanAround(centre, ERRORS.outlier, levels, points);

  const error = errorAround(centre, levels, points);
  const priceAt = (errors) => Math.round(Number((Math.exp(centre + errors * error) * surfaceM2).toPrecision(4)));
  return { price: priceAt(0), low: priceAt(-ERRORS.below), high: priceAt(ERRORS.above) };
}
