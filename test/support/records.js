export const GRASLIN = { lat: 47.2138, lng: -1.5609 };
export const DISTRICT = [
  { lat: 47.21, lng: -1.57 },
  { lat: 47.22, lng: -1.57 },
  { lat: 47.22, lng: -1.55 },
  { lat: 47.21, lng: -1.55 },
];

export const FLAT = {
  type: 'flat',
  transaction: 'sale',
  price: 280000,
  surfaceM2: 64.5,
  rooms: 3,
  address: '12 rue Crébillon, 44000 Nantes',
};
export const SEARCH = {
  transaction: 'sale',
  types: ['flat'],
  minPrice: 200000,
  maxPrice: 300000,
  minRooms: 3,
  areas: [DISTRICT],
};
export const TERMS = { kind: 'exclusive', startDate: '2020-01-01', endDate: '2099-12-31', feePct: 5 };

export const addFlat = (client, facts) => client.post('/properties', { ...FLAT, ...GRASLIN, ...facts });
export const addSeller = (client, details) =>
  client.post('/contacts', { kind: 'seller', name: 'Hélène Marchand', ...details });

export async function addMandate(client, property, terms = {}) {
  const sellerContactId = terms.sellerContactId ?? (await addSeller(client)).id;
  return client.post('/mandates', { propertyId: property.id, sellerContactId, ...TERMS, ...terms });
}

export async function makeAvailable(client, property, terms) {
  await addMandate(client, property, terms);
  return client.patch(`/properties/${property.id}`, { status: 'available' });
}

export const addAvailableFlat = async (client, facts, terms) =>
  makeAvailable(client, await addFlat(client, facts), terms);

/** A buyer who agrees to e-mails, with a search that `addFlat` meets in full. */
export async function addBuyer(client, details, search) {
  const email = `buyer.${Math.random().toString(36).slice(2)}@example.org`;
  const buyer = await client.post('/contacts', {
    kind: 'buyer',
    name: 'Juliette Faure',
    email,
    consentEmail: true,
    ...details,
  });
  return { ...buyer, search: await client.post(`/contacts/${buyer.id}/criteria`, { ...SEARCH, ...search }) };
}
