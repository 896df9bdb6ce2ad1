import assert from 'node:assert/strict';
import { test } from 'node:test';
import { distanceKm } from '@linteau/core/geo.js';
import { assertHas } from '../support/assertions.js';
import { FLAT, GRASLIN } from '../support/records.js';
import { openTestWorld } from '../support/world.js';

const world = await openTestWorld();
const manager = await world.newManager();
const addAt = (address, pin) => manager.post('/properties', { ...FLAT, address, ...pin });

for (const [address, city, postcode] of [
  ['12 rue Crébillon, 44000 Nantes', 'Nantes', '44000'],
  ['12 RUE CREBILLON 44100 NANTES FRANCE', 'Nantes', '44100'],
  ['12 rue Crébillon Nantes', 'Nantes', '44000'],
  ['12 rue Crébillon, Nantes 44 300', 'Nantes', '44300'],
  ['BP 12, 44036 Nantes Cedex 1', 'Nantes', '44000'],
  ['4 rue de Paris, 35000 Rennes', 'Rennes', '35000'],
  ['4 rue de Paris, 35000', 'Rennes', '35000'],
  ['8 rue Oberkampf, 75011 Paris', 'Paris 11e', '75011'],
  ['3 rue Duguesclin, Lyon 6ème', 'Lyon 6e', '69006'],
  ['1 place du Peuple, St-Etienne', 'Saint-Étienne', '42000'],
  ['2 rue du Port, 44230 St Sébastien', 'Saint-Sébastien-sur-Loire', '44230'],
  ['5 rue de Paris, 97400 Saint-Denis', 'Saint-Denis', '97400'],
  ['9 cours Napoléon, 20000 Ajaccio', 'Ajaccio', '20000'],
  ['7 rue Victor Hugo, Fort-de-France', 'Fort-de-France', '97200'],
]) {
  test(`“${address}” is in ${city}`, async () =>
    assertHas(await addAt(address), { city, postcode, precision: 'commune' }));
}

for (const address of [
  '4 rue de Paris',
  '10 rue Paul Bert',
  '3 rue Haute, Saint-Denis',
  '1 rue Neuve, 44000 Marseille',
  'Nulle part',
  '???',
]) {
  test(`“${address}” is not guessed`, async () =>
    assertHas(await addAt(address), { lat: null, lng: null, precision: null }));
}

test('a postcode of several communes gives its centre and no town', async () => {
  assertHas(await addAt('Le Bourg, 01400'), { precision: 'postcode', postcode: '01400', city: null });
});

test('a pin survives later saves, until it is taken away or the address leaves its town', async () => {
  const { id, lat, lng } = await addAt(FLAT.address);
  assert.ok(distanceKm({ lat, lng }, GRASLIN) < 2);
  const save = (changes) => manager.patch(`/properties/${id}`, changes);
  await save({ ...GRASLIN, base: { lat: null, lng: null } });
  assertHas(await save({ price: 1, address: '14 rue Crébillon, Nantes' }), { ...GRASLIN, precision: 'pin' });
  assertHas(await save({ lat: null, lng: null }), { lat, lng, precision: 'commune' });
  await save(GRASLIN);
  assertHas(await save({ address: '1 rue Nationale, Lille' }), { city: 'Lille', precision: 'commune' });
});

test('suggestions complete a town, largest first, and list homonyms', async () => {
  const labels = async (q) => (await manager.list(`/geocode?q=${encodeURIComponent(q)}`)).map(({ label }) => label);
  assert.deepEqual((await labels('nante')).slice(0, 2), ['44000 Nantes', '92000 Nanterre']);
  assert.deepEqual(
    (await labels('St Denis'))
      .slice(0, 2)
      .map((label) => label.slice(0, 2))
      .sort(),
    ['93', '97'],
  );
});
