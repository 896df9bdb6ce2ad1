import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import fc from 'fast-check';
import { distanceKm } from '@linteau/core/geo.js';
import { addressRow, csvFile } from '../../dev/sample/publicFiles.js';
import { loadAddresses } from '../../server/features/places/importAddresses.js';
import { assertHas, seeded } from '../support/assertions.js';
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
  ['52 rue Lamartine 10420 Les Noës-près-Troyes', 'Les Noës-près-Troyes', '10420'],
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

describe('with address files loaded', () => {
  const ANGERS = { code_insee: '49007', code_postal: '49000', nom_commune: 'Angers' };
  const MAUGES = { code_insee: '49023', code_postal: '49600', nom_commune: 'Beaupréau-en-Mauges' };
  const HOUSES = [
    [12, '', 'Avenue du Général Leclerc'],
    [12, 'bis', 'Avenue du Général Leclerc'],
    [40, '', 'Avenue du Général Leclerc'],
    [3, '', 'Boulevard Saint-Michel'],
    [5, '', 'Rue du 8 Mai 1945'],
    [7, '', 'Rue Voltaire'],
    [7, '', 'Place Voltaire'],
    [9, '', 'Rue Victor Hugo'],
    [2, '', 'Rue Martin'],
    [1, '', 'Rue de l’Église', { ...MAUGES, nom_ancienne_commune: 'Gesté' }],
    [1, '', 'Rue de l’Église', { ...MAUGES, nom_ancienne_commune: 'Andrezé' }],
    [4, '', 'Rue du Lavoir', { code_insee: '72153', code_postal: '72500' }],
    [8, '', 'Rue Duguesclin', { code_insee: '69386', code_postal: '69006' }],
    [6, '', 'Grande Rue'],
  ].map(([numero, rep, street, town = ANGERS], index) =>
    addressRow({ numero, rep, nom_voie: street, ...town, lat: 47 + index / 100, lon: -0.55 }),
  );
  const load = (file) => loadAddresses(world.services, file, String);
  const suggest = (q) => manager.list(`/geocode?${new URLSearchParams({ q })}`);
  before(() => load(csvFile(HOUSES, ';')));

  for (const [house, precision, ...addresses] of [
    [
      0,
      'housenumber',
      '12 av. du general leclerc angers',
      '12, AV GAL LECLERC, 49036 ANGERS CEDEX 01',
      '12 avenue Leclerc 49000 Angers',
    ],
    [
      0,
      'housenumber',
      'Appt 40, 12 avenue du Général Leclrec, Angers',
      'Bât. B 3e étage 12-14 avenu Général Leclerc, BP 40211, Angers',
    ],
    [
      1,
      'housenumber',
      '12bis avenue du Général Leclerc, Angers',
      'Résidence Les Lilas, 40, 12 B av Gal Leclerc Angers',
    ],
    [2, 'street', '44 avenue du Général Leclerc, Angers'],
    [3, 'housenumber', '3 bd St Michel Angers', '49000 Angers, 3 boulevard Saint-Michel', '3 bd St-Michel Angerss'],
    [4, 'housenumber', '5 rue du Huit Mai, Angers'],
    [5, 'housenumber', '7 r Voltaire Angers', 'rue Voltaire 7, Angers'],
    [7, 'street', 'rue Victor-Hugo, Angers'],
    [10, 'housenumber', '1 rue de l’église, Andrezé', '1 rue de l eglise, Andrezé, 49600 Beaupréau-en-Mauges'],
    [13, 'housenumber', '6 Grande Rue Angers', '6 gde rue, Angers'],
    [11, 'housenumber', '4 rue du Lavoir Jupilles'],
    [12, 'housenumber', '8 rue Duguesclin Lyon', '8 rue Duguesclin, Lyon VIe', '8 rue Duguesclin 69003 Lyon'],
  ]) {
    test(`“${addresses[0]}” is found as people write it`, async () => {
      for (const address of addresses) {
        assertHas(await addAt(address), { address, lat: HOUSES[house].lat, precision });
        assertHas((await suggest(address))[0], { lat: HOUSES[house].lat, precision });
      }
    });
  }

  test('a street that is unknown or ambiguous gives only its town', async () => {
    for (const address of [
      '7 Voltaire, Angers',
      '7 impasse Voltaire, Angers',
      '9 rue Adèle Hugo, Angers',
      '2 rue Saint-Martin, Angers',
      '2 rue Paul Martel, Angers',
      '2 rue Paul Marin, Angers',
      '2 rue du Moulin Martin, Angers',
      '5 rue du 9 Mai, Angers',
      '9 rue Victor Hugo, Saumur',
      '1 rue de l’Église, Beaupréau-en-Mauges',
    ]) {
      assertHas(await addAt(address), { address, precision: 'commune' });
      assertHas((await suggest(address))[0], { precision: 'commune' });
    }
  });

  test('a street with no town yet is offered, but not taken', async () => {
    for (const typed of ['9 rue victor hugo', '9 rue victor hugo, ang'])
      assertHas((await suggest(typed))[0], { label: '9 Rue Victor Hugo, 49000 Angers' });
    assertHas(await addAt('9 rue Victor Hugo'), { lat: null });
  });

  test('La Poste’s file gives former communes, even with its zeros dropped', async () => {
    const row = { '#Code_commune_INSEE': 1015, Nom_de_la_commune: 'ARBOYS EN BUGEY', Code_postal: 1300 };
    await load(csvFile([{ ...row, Ligne_5: 'ARBIGNIEU', _geopoint: '45.72, 5.65' }], ';'));
    assertHas(await addAt('Le Bourg, Arbignieu'), { cityCode: '01015', postcode: '01300', lat: 45.72 });
  });

  test('a BAL file replaces its own communes alone, and a bad file replaces nothing', async () => {
    const row = { cle_interop: '49007_0001_00007', voie_nom: 'Rue Voltaire', numero: 7, long: '-0,5', lat: '47,5' };
    await assert.rejects(load(csvFile([{ ...row, lat: '' }], ';')), /no row can be used.*1 left out: no coordinates/s);
    await assert.rejects(load(csvFile([{ nom: 'Durand', ville: 'Angers' }])), /not a file of the Base Adresse/);
    assertHas(await addAt('2 rue Martin, Angers'), { precision: 'housenumber' });

    await load(csvFile([row], ';'));
    assertHas(await addAt('7 rue Voltaire, 49100 Angers'), { lat: 47.5, postcode: '49100' });
    assertHas(await addAt('2 rue Martin, Angers'), { precision: 'commune' });
    assertHas(await addAt('4 rue du Lavoir, Jupilles'), { precision: 'housenumber' });
  });

  test('no jumble of an address’s words makes the geocoder fail', () => {
    const words = [
      '12',
      'bis',
      'rue',
      'de',
      'l’',
      'St',
      ',',
      '-',
      'Appt',
      'Angers',
      '49000',
      'Hugo',
      '%',
      'constructor',
    ];
    return fc.assert(
      fc.asyncProperty(fc.array(fc.constantFrom(...words), { minLength: 1 }), async (parts) =>
        assert.ok((await suggest(parts.join(' '))).length <= 8),
      ),
      seeded(150),
    );
  });
});
