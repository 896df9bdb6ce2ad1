import { radiusCentres } from '@linteau/core/criteria.js';

/** What a map draws of some searches, and the `points` that it must keep in view. */
export function shapesOf(searches) {
  const areas = searches.flatMap((search) => search.areas);
  const circles = searches.flatMap((search) =>
    radiusCentres(search).map((centre) => ({ ...centre, radiusKm: search.radiusKm })),
  );
  return { areas, circles, points: [...areas.flat(), ...circles] };
}
