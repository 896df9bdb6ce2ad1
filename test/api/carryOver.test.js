import assert from 'node:assert/strict';
import { test } from 'node:test';
import { later } from '@linteau/core/dates.js';
import { assertHas, assertInvalid } from '../support/assertions.js';
import { erase, merge } from '../support/privacyWorld.js';
import { addAvailableFlat, addBuyer, addFlat, addMandate, addSeller, FLAT } from '../support/records.js';
import { openTestWorld } from '../support/world.js';

const world = await openTestWorld();
const idsOf = (records) => records.map(({ id }) => id);

function bookViewing(client, days, details) {
  const start = later(world.now(), days, 'day');
  return client.post('/appointments', { kind: 'viewing', start, end: later(start, 1, 'minute'), ...details });
}

test('a property’s seller follows its mandate, a merge and an erasure, and is never another agency’s', async () => {
  const [manager, stranger] = [await world.newManager(), await world.newManager()];
  const [kept, duplicate, buyer] = [await addSeller(manager), await addSeller(manager), await addBuyer(manager)];
  const flat = await addFlat(manager, { contactId: duplicate.id });
  const sellerId = async () => (await manager.get(`/properties/${flat.id}`)).contactId;
  await assertInvalid(stranger.attempt.post('/properties', { ...FLAT, contactId: kept.id }), 'contactId');

  await merge(manager, kept, duplicate);
  assert.deepEqual(idsOf(await manager.list(`/properties?contactId=${kept.id}`)), [flat.id]);
  await erase(manager, kept);
  assert.equal(await sellerId(), null);
  await addMandate(manager, flat, { sellerContactId: buyer.id });
  assert.equal(await sellerId(), buyer.id);
  assertHas(await manager.get(`/contacts/${buyer.id}`), { kind: 'both' });
});

test('an ad names its would-be buyers, and converts for a known contact without a second one', async () => {
  const manager = await world.newManager();
  const { id, name } = await addBuyer(manager, {}, { areas: [] });
  const path = `/ads/${(await manager.post('/ads', { title: 'T3', ...FLAT })).id}`;
  assertHas(await manager.get(`${path}/insight`), { buyerCount: 1, buyers: [{ id, name, score: 100 }] });

  await manager.post(`${path}/convert`, { ...FLAT, name: 'J. Faure', contactId: id });
  assert.deepEqual(
    (await manager.list('/contacts')).map((one) => [one.name, one.kind]),
    [[name, 'both']],
  );
  assertHas((await manager.list('/properties'))[0], { contactId: id });
});

test('a viewing answers its match', async () => {
  const manager = await world.newManager();
  const pair = { propertyId: (await addAvailableFlat(manager)).id, contactId: (await addBuyer(manager)).id };
  async function matchState() {
    await world.settle();
    return (await manager.list(`/matches?contactId=${pair.contactId}`))[0].state;
  }
  assert.match(await matchState(), /new|sent/);
  const url = `/appointments/${(await bookViewing(manager, 1, pair)).id}`;
  assert.equal(await matchState(), 'interested');
  await manager.patch(url, { outcome: 'done', interest: 'none' });
  assert.equal(await matchState(), 'rejected');
  await manager.patch(url, { interest: 'some' });
  assert.equal(await matchState(), 'interested');
});

test('Today asks for the outcome of the past week’s viewings', async () => {
  const manager = await world.newManager();
  const [current, unreported] = [await bookViewing(manager, 0), await bookViewing(manager, -2)];
  await bookViewing(manager, -2, { outcome: 'done' });
  await bookViewing(manager, -2, { kind: 'valuation' });
  await bookViewing(manager, -9);
  const { appointments, unreportedViewings } = await manager.get('/today');
  assert.deepEqual([idsOf(appointments), idsOf(unreportedViewings)], [[current.id], [unreported.id]]);
});

test('the open offers are those that wait for an answer', async () => {
  const manager = await world.newManager();
  const terms = { propertyId: (await addFlat(manager)).id, contactId: (await addBuyer(manager)).id, amount: 250000 };
  const [waiting, refused] = [await manager.post('/offers', terms), await manager.post('/offers', terms)];
  await manager.patch(`/offers/${refused.id}`, { state: 'refused' });
  assert.deepEqual(idsOf(await manager.list('/offers?open=true')), [waiting.id]);
});
