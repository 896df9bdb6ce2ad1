import { detailsOf } from './contactDetails.js';

const area = (...corners) => corners.map(([lat, lng]) => ({ lat, lng }));
const CENTRE = area([47.2218, -1.5668], [47.2226, -1.5512], [47.2158, -1.5448], [47.2102, -1.5556], [47.2098, -1.5704]);
const ERDRE = area([47.2362, -1.5612], [47.2352, -1.5392], [47.2238, -1.5362], [47.2222, -1.5568]);
const WEST = area([47.2282, -1.5902], [47.2262, -1.5712], [47.2072, -1.5722], [47.1972, -1.5902], [47.2042, -1.6062]);
const NANTES = { center: { lat: 47.2173, lng: -1.5534 }, centerLabel: 'Nantes' };

const BUYERS = {
  roux: {
    agent: 'karim',
    age: 36,
    name: 'Patrick Roux',
    search: { types: ['land'], maxPrice: 200000, minSurface: 500, ...NANTES, radiusKm: 15 },
  },
  lemoine: {
    agent: 'claire',
    age: 8,
    name: 'Élodie et Marc Lemoine',
    notes: 'Trois enfants. Ont vendu à Rennes, financement accepté.',
    search: { types: ['house'], minPrice: 400000, maxPrice: 750000, minRooms: 5, minSurface: 110, areas: [WEST] },
  },
  diallo: {
    agent: 'lea',
    age: 4,
    name: 'Aïssatou Diallo',
    search: { transaction: 'rent', types: ['flat'], maxPrice: 850, minRooms: 2, areas: [CENTRE] },
  },
  bodin: {
    agent: 'hugo',
    age: 4,
    name: 'Sébastien Bodin',
    search: {
      types: ['flat', 'house'],
      minPrice: 200000,
      maxPrice: 440000,
      minRooms: 3,
      center: { lat: 47.1912, lng: -1.5681 },
      centerLabel: 'Rezé',
      radiusKm: 3,
    },
  },
  garnier: {
    agent: 'karim',
    age: 3,
    name: 'François Garnier',
    consentEmail: false,
    notes: 'Investisseur. Préfère le téléphone, après 18 h.',
    search: { types: ['flat', 'commercial'], maxPrice: 270000, onlyWithinBudget: true, ...NANTES, radiusKm: 3 },
  },
  morel: {
    agent: 'karim',
    age: 2,
    name: 'Antoine Morel',
    search: {
      types: ['flat'],
      minPrice: 300000,
      maxPrice: 390000,
      minRooms: 4,
      minSurface: 75,
      ...NANTES,
      radiusKm: 2.5,
    },
  },
  faure: {
    agent: 'claire',
    age: 1,
    name: 'Juliette Faure',
    notes: 'Premier achat. Cherche de l’ancien, sans gros travaux.',
    search: {
      types: ['flat'],
      minPrice: 220000,
      maxPrice: 300000,
      minRooms: 3,
      minSurface: 60,
      areas: [CENTRE, ERDRE],
    },
  },
};

/** Adds `sample.buyers`, under the keys above. */
export async function seedBuyers(world, sample) {
  sample.buyers = {};
  for (const [index, [key, { agent, age, name, search, ...rest }]] of Object.entries(BUYERS).entries()) {
    world.setClock(sample.at(-age, `18:${10 + index * 7}`));
    const client = sample.people[agent];
    const buyer = await client.post('/contacts', {
      kind: 'buyer',
      ...detailsOf(name, 40 + index),
      consentEmail: true,
      consentSms: index % 2 === 0,
      ...rest,
    });
    await client.post(`/contacts/${buyer.id}/criteria`, { transaction: 'sale', ...search });
    await world.settle();
    sample.buyers[key] = buyer;
  }
}
