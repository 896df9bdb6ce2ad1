import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PROPERTY_TYPES } from '@linteau/core/properties/schemas.js';
import { sql } from '../../server/platform/sql.js';
import { assertHas, assertInvalid, assertRefused } from '../support/assertions.js';
import {
  addAvailableFlat,
  addBuyer,
  addFlat,
  addSeller,
  DISTRICT,
  GRASLIN,
  SEARCH,
  TERMS,
} from '../support/records.js';
import { openTestWorld } from '../support/world.js';

const world = await openTestWorld();

test('properties are searched, sorted and found nearby, page by page', async () => {
  const manager = await world.newManager();
  await addFlat(manager, { title: 'A', price: 300000, lat: 47.22 });
  await addFlat(manager, { title: 'B', price: 100000, surfaceM2: 90 });
  await addFlat(manager, {
    title: 'C',
    price: 200000,
    address: 'Saint-Étienne-de-Montluc',
    lat: undefined,
    lng: undefined,
  });
  async function titles(query, cursor = '') {
    const { items, nextCursor } = await manager.get(
      `/properties?${new URLSearchParams({ ...query, limit: 1, cursor })}`,
    );
    return items.map(({ title }) => title) + (nextCursor ? await titles(query, nextCursor) : '');
  }
  const queries = [
    {},
    { sort: 'cheapest' },
    { sort: 'dearest' },
    { nearLat: GRASLIN.lat, nearLng: GRASLIN.lng },
    { q: 'ETIENNE' },
    { q: 'lt0002' },
  ];
  assert.deepEqual(await Promise.all(queries.map((query) => titles(query))), ['CBA', 'BCA', 'ACB', 'BA', 'C', 'B']);
});

test('the map shows all of 5,000 properties under 150 markers, and a marker lists its own', async () => {
  const manager = await world.newManager();
  const { id } = await addFlat(manager);
  await world.db.run(sql`insert into properties select r.* from properties p, generate_series(2, 5000) n,
    jsonb_populate_record(p, jsonb_build_object('id', gen_random_uuid(), 'reference', n, 'lat', 47 + n % 71 / 100.0, 'lng', -2 + n % 97 / 100.0)) r where p.id = ${id}`);
  for (const viewport of [
    '',
    'south=46.99&north=47.71&west=-2.01&east=-1.03',
    'south=-100&north=100&west=-200&east=200',
  ]) {
    const markers = await manager.list(`/property-map?${viewport}`);
    assert.deepEqual([markers.reduce((sum, { count }) => sum + count, 0), markers.length < 150], [5000, true]);
  }
  const [marker] = await manager.list('/property-map?south=47.213&north=47.214&west=-1.561&east=-1.5605');
  assert.deepEqual(
    (await manager.list(`/properties?${new URLSearchParams(marker.bounds)}`)).map((property) => property.id),
    [id],
  );
});

for (const type of PROPERTY_TYPES) {
  test(`a property of type ${type} goes from its mandate to its alert and its sale`, async () => {
    const manager = await world.newManager();
    const rooms = type === 'land' ? 0 : 3;
    const buyer = await addBuyer(manager, {}, { types: [type], minRooms: rooms });
    const { id } = await addAvailableFlat(manager, { type, rooms });
    assert.doesNotMatch((await world.nextMail(buyer.email)).text, /undefined|null|\b0\spièce/);
    assertHas((await manager.list(`/matches?propertyId=${id}`))[0], { score: 100, state: 'sent' });
    assert.ok((await manager.patch(`/properties/${id}`, { status: 'sold' })).soldAt);
  });
}

test('an agent’s writes to a colleague’s records are all 403', async () => {
  const manager = await world.newManager();
  const agent = await world.newColleague(manager);
  const [buyer, flat] = [await addBuyer(manager), await addAvailableFlat(manager)];
  await world.settle();
  const writes = [
    ['patch', `/properties/${flat.id}`, { ownerMemberId: agent.member.id }],
    ['post', `/properties/${flat.id}/photos`, { key: 'a'.repeat(32) }],
    ['post', '/mandates', { ...TERMS, propertyId: flat.id, sellerContactId: buyer.id }],
    ['post', `/mandates/${flat.mandate.id}/amendments`, { price: 1 }],
    ['patch', `/mandates/${flat.mandate.id}`, { status: 'cancelled', cancelReason: 'x' }],
    ['post', '/contacts', { kind: 'buyer', name: 'x', ownerMemberId: manager.member.id }],
    ['patch', `/contacts/${buyer.id}`, { name: 'x' }],
    ['post', `/contacts/${buyer.id}/criteria`, SEARCH],
    ['patch', `/criteria/${buyer.search.id}`, { minRooms: 1 }],
    ['delete', `/criteria/${buyer.search.id}`],
    ['patch', `/matches/${(await agent.list(`/matches?contactId=${buyer.id}`))[0].id}`, { state: 'rejected' }],
  ];
  for (const [method, url, body] of writes) await assertRefused(agent.attempt[method](url, body), 403, 'not_owner');
});

test('a rejected match loses its held alert, and is not revived', async () => {
  const manager = await world.newManager();
  const [buyer, flat] = [await addBuyer(manager), await addFlat(manager)];
  await world.settle();
  const match = async () => (await manager.list(`/matches?contactId=${buyer.id}`))[0];
  await manager.patch(`/matches/${(await match()).id}`, { state: 'rejected' });
  await manager.patch(`/properties/${flat.id}`, { price: 250000 });
  await world.settle();
  assertHas(await match(), { state: 'rejected', alert: 'none' });
  await assertInvalid(
    manager.attempt.post(`/contacts/${buyer.id}/criteria`, { ...SEARCH, areas: [DISTRICT.slice(0, 2)] }),
    'areas',
  );
  await assertInvalid(manager.attempt.patch(`/criteria/${buyer.search.id}`, { minPrice: 400000 }), 'minPrice');
});

test('a likely duplicate is found by phone, e-mail or name, however typed', async () => {
  const manager = await world.newManager();
  await addSeller(manager, { phone: '0639980001', email: 'helene@example.org' });
  const queries = [
    { phone: '+33 6 39 98 00 01' },
    { email: 'Helene@Example.org' },
    { name: 'MARCHAND helene' },
    { name: 'Hélène', phone: '06' },
  ];
  assert.deepEqual(
    await Promise.all(
      queries.map(async (query) => (await manager.list(`/contact-duplicates?${new URLSearchParams(query)}`)).length),
    ),
    [1, 1, 1, 0],
  );
});

test('each consent keeps its date and source, and consent to calls lapses after a year', async () => {
  const manager = await world.newManager();
  const { id, createdAt } = await addSeller(manager, {
    consentCalls: true,
    consentSms: false,
    consentSource: 'written',
  });
  const { consentProofs, updatedAt } = await manager.patch(`/contacts/${id}`, {
    consentEmail: true,
    consentCalls: true,
    consentSource: 'spoken',
  });
  assert.deepEqual(consentProofs, {
    consentCalls: { at: createdAt, source: 'written' },
    consentEmail: { at: updatedAt, source: 'spoken' },
  });

  world.advance(367, 'day');
  await world.runDaily();
  assertHas(await (await world.signIn(manager.email)).get(`/contacts/${id}`), {
    consentCalls: false,
    consentEmail: true,
  });
  assert.deepEqual(
    (await world.db.all(sql`select source from consent_log where contact_id = ${id} order by id`)).map(
      ({ source }) => source,
    ),
    ['written', 'spoken', 'expired'],
  );
});
