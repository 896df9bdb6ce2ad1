import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { sql } from '../../server/platform/sql.js';
import { assertHas, assertInvalid, assertRefused } from '../support/assertions.js';
import { addAvailableFlat, addFlat, addMandate, addSeller, TERMS } from '../support/records.js';
import { openTestWorld } from '../support/world.js';

const world = await openTestWorld();
const cancel = (client, { id }) =>
  client.attempt.patch(`/mandates/${id}`, { status: 'cancelled', cancelReason: 'Not signed' });

test('50 mandates made at once, some failing, are numbered exactly 1 to N', async () => {
  const manager = await world.newManager();
  const seller = await addSeller(manager);
  const flats = await Promise.all(Array.from({ length: 10 }, () => addFlat(manager)));
  const first = await addMandate(manager, flats[0]);
  // A taken id fails only after its number was drawn, which is what would leave a gap.
  const faults = [{}, {}, {}, { id: first.id }, { sellerContactId: randomUUID() }];
  const answers = await Promise.all(
    Array.from({ length: 50 }, (_, index) =>
      manager.attempt.post('/mandates', {
        propertyId: flats[index % 10].id,
        sellerContactId: seller.id,
        ...TERMS,
        ...faults[index % 5],
      }),
    ),
  );
  assert.equal(answers.filter(({ status }) => status === 201).length, 30);
  const register = (await manager.list('/mandates')).reverse();
  assert.deepEqual(
    register.map(({ number }) => number),
    Array.from({ length: 31 }, (_, index) => index + 1),
  );
  const times = register.map(({ createdAt }) => createdAt);
  assert.deepEqual(times, [...times].sort());
});

test('twins of one request, sent at once, take one number', async () => {
  const manager = await world.newManager();
  const body = { propertyId: (await addFlat(manager)).id, sellerContactId: (await addSeller(manager)).id, ...TERMS };
  const headers = { 'x-request-id': randomUUID() };
  const answers = await Promise.all([1, 2, 3, 4].map(() => manager.attempt.post('/mandates', body, headers)));
  for (const answer of answers) assertHas(answer, { status: 201, body: answers[0].body });
  assert.equal((await manager.list('/mandates')).length, 1);
});

test('the first number can be set until the first entry', async () => {
  const manager = await world.newManager();
  await manager.patch('/agency', { firstMandateNumber: 412 });
  assert.equal((await addMandate(manager, await addFlat(manager))).number, 412);
  await assertRefused(manager.attempt.patch('/agency', { firstMandateNumber: 1 }), 409, 'register_started');
});

test('a mandate is active from its first day to its last, by the agency’s clock, with no job run', async () => {
  world.setClock('2030-03-09T12:00:00Z');
  const manager = await world.newManager({ timeZone: 'Indian/Reunion' });
  const flat = await addFlat(manager);
  const { id } = await addMandate(manager, flat, { startDate: '2030-03-10', endDate: '2030-03-11' });
  for (const [instant, status] of [
    ['2030-03-09T19:59:00Z', 'upcoming'],
    ['2030-03-09T20:00:00Z', 'active'],
    ['2030-03-11T19:59:00Z', 'active'],
    ['2030-03-11T20:00:00Z', 'expired'],
  ]) {
    world.setClock(instant);
    assert.equal((await manager.get(`/mandates/${id}`)).status, status);
    assert.equal((await manager.list(`/mandates?status=${status}`)).length, 1);
    assert.equal(
      (await manager.attempt.patch(`/properties/${flat.id}`, { status: 'available' })).status,
      status === 'active' ? 200 : 409,
    );
  }
});

test('an entry keeps the names, address and price of its day', async () => {
  const manager = await world.newManager();
  const flat = await addFlat(manager);
  const mandate = await addMandate(manager, flat);
  await manager.patch(`/properties/${flat.id}`, { price: 1000, address: 'Rezé' });
  await manager.patch(`/contacts/${mandate.sellerContactId}`, { name: 'Another Name' });
  assert.deepEqual(await manager.get(`/mandates/${mandate.id}`), mandate);
  assertHas(mandate, {
    price: 280000,
    propertyAddress: flat.address,
    feePayer: 'seller',
    authorName: 'Camille Martin',
  });
});

test('cancelling the last active mandate withdraws an available property', async () => {
  const manager = await world.newManager();
  const flat = await addAvailableFlat(manager);
  const second = await addMandate(manager, flat);
  await cancel(manager, flat.mandate);
  assert.equal((await manager.get(`/properties/${flat.id}`)).status, 'available');
  await cancel(manager, second);
  assertHas(await manager.get(`/properties/${flat.id}`), { status: 'withdrawn', mandate: null });
  await assertRefused(cancel(manager, second), 409, 'mandate_already_cancelled');
});

test('an end before the start is refused by field', async () => {
  const manager = await world.newManager();
  await assertInvalid(
    manager.attempt.post('/mandates', {
      propertyId: randomUUID(),
      sellerContactId: randomUUID(),
      ...TERMS,
      endDate: '2019-12-31',
    }),
    'endDate',
  );
});

test('the database itself refuses to delete, renumber or revive an entry', async () => {
  for (const statement of [
    sql`delete from mandates`,
    sql`truncate mandates cascade`,
    sql`update mandates set number = number + 1000`,
    sql`update mandates set cancelled_at = null`,
  ]) {
    await assert.rejects(world.db.run(statement), /append-only/);
  }
});
