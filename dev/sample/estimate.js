import { hash } from 'node:crypto';
import { distanceKm } from '@linteau/core/geo.js';
import { loadSales } from '../../server/features/estimates/importSales.js';
import { loadAddresses } from '../../server/features/places/importAddresses.js';
import { addressRow, csvFile, saleRow } from './publicFiles.js';
import { HOUSES } from './streets.js';

const SALES = 320;
const CENTRE = { lat: 47.2135, lng: -1.562 };

function inventSale(sample, index) {
  const draws = hash('sha256', String(index), 'buffer');
  const [place, size, age, ...luck] = [0, 2, 4, 6, 8, 10].map((at) => draws.readUInt16BE(at) / 2 ** 16);
  const house = HOUSES[Math.floor(place * HOUSES.length)];
  const km = distanceKm(CENTRE, house);
  const isHouse = km > 0.7 && index % 3 === 0;
  const surface = Math.round(isHouse ? 80 + size * 90 : 22 + size * 85);
  const perM2 = (4650 - 420 * km) * (0.7 + 0.2 * luck.reduce((sum, draw) => sum + draw));
  return saleRow({
    id_mutation: `sample-${index}`,
    date_mutation: sample.day(-30 - Math.floor(age * 900)),
    valeur_fonciere: Math.round((perM2 * surface) / 500) * 500,
    adresse_numero: house.number,
    adresse_nom_voie: house.street,
    type_local: isHouse ? 'Maison' : 'Appartement',
    surface_reelle_bati: surface,
    nombre_pieces_principales: Math.round(surface / 23),
    longitude: house.lng,
    latitude: house.lat,
  });
}

/** A short street list, and invented sales along it, loaded as an operator would load the real files. */
export async function seedEstimate({ services }, sample) {
  const addresses = HOUSES.map(({ number, street, postcode, lat, lng }) =>
    addressRow({ numero: number, nom_voie: street, code_postal: postcode, lat, lon: lng }),
  );
  await loadAddresses(services, csvFile(addresses, ';'), String);
  await loadSales(services, csvFile(Array.from({ length: SALES }, (_, index) => inventSale(sample, index))), String);
}
