/** A few streets of Nantes, drawn roughly as straight lines: name, postcode, last number, and each end's lat and lng. */
const STREETS = [
  ['Rue Voltaire', '44000', 24, 47.2129, -1.5627, 47.2118, -1.5662],
  ['Rue Racine', '44000', 20, 47.2135, -1.5626, 47.2144, -1.5655],
  ['Rue Scribe', '44000', 34, 47.2152, -1.5598, 47.214, -1.5636],
  ['Rue du Calvaire', '44000', 32, 47.2161, -1.5596, 47.2153, -1.5634],
  ['Rue Jean-Jacques Rousseau', '44000', 22, 47.2118, -1.5598, 47.2129, -1.5619],
  ['Rue Copernic', '44000', 26, 47.2149, -1.5641, 47.2143, -1.5671],
  ['Boulevard Gabriel Guist’hau', '44000', 46, 47.2154, -1.5641, 47.2176, -1.5694],
  ['Quai de la Fosse', '44000', 60, 47.2116, -1.5602, 47.2089, -1.5676],
  ['Rue de Gigant', '44100', 70, 47.2141, -1.5674, 47.2133, -1.5746],
  ['Avenue Camus', '44000', 60, 47.2165, -1.5701, 47.2188, -1.5762],
  ['Rue des Hauts Pavés', '44000', 90, 47.2213, -1.5632, 47.2272, -1.5691],
  ['Rue Paul Bellamy', '44000', 120, 47.2207, -1.5566, 47.2295, -1.5619],
  ['Rue de Strasbourg', '44000', 48, 47.2148, -1.5502, 47.2201, -1.5545],
  ['Rue Maréchal Joffre', '44000', 110, 47.2199, -1.5494, 47.2227, -1.5452],
  ['Boulevard des Anglais', '44100', 100, 47.2216, -1.5876, 47.2282, -1.5831],
];
const HALF_WIDTH = 0.00008;

export const HOUSES = STREETS.flatMap(([street, postcode, last, fromLat, fromLng, toLat, toLng]) =>
  Array.from({ length: last }, (_, index) => {
    const along = (from, to) =>
      (from + ((to - from) * index) / last + (index % 2 ? HALF_WIDTH : -HALF_WIDTH)).toFixed(6);
    return {
      street,
      postcode,
      number: index + 1,
      lat: Number(along(fromLat, toLat)),
      lng: Number(along(fromLng, toLng)),
    };
  }),
);
