import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '@linteau/core/dates.js';
import { assertHas, assertInvalid, assertRefused } from '../support/assertions.js';
import { FEE_SCHEDULE, LAWFUL } from '../support/publishing.js';
import { addAvailableFlat, addBuyer, addFlat, addMandate, addSeller, FLAT } from '../support/records.js';
import { openTestWorld } from '../support/world.js';

// An integrator's program sends only what a route needs, so every default must lead somewhere.

const world = await openTestWorld();
const valuesAt = async (client, url, field) => (await client.list(url)).map((item) => item[field]);

test('a flat goes live on three portals, is sold through an offer, and leaves them all', async () => {
  const manager = await world.newManager(FEE_SCHEDULE);
  const { date } = await manager.get('/today');
  for (const format of ['poliris', 'kyero', 'trovit'])
    await manager.post('/portal-accounts', { name: format, format, accountId: 'port44' });
  const { id: propertyId } = await addAvailableFlat(manager, LAWFUL);
  async function whereItShows() {
    await world.settle();
    return [
      await valuesAt(manager, `/publications?propertyId=${propertyId}`, 'state'),
      await valuesAt(world.stranger, `/feeds/${manager.agency.websiteFeedToken}/listings.json`, 'price'),
    ];
  }
  assert.deepEqual(await whereItShows(), [Array(4).fill('live'), [FLAT.price]]);

  const { contactId } = await manager.post('/enquiries', { propertyId, name: 'Odile Fabre', email: 'o@example.org' });
  const offer = await manager.post('/offers', { propertyId, contactId, amount: 270000 });
  await manager.patch(`/offers/${offer.id}`, { state: 'accepted' });
  const [deal] = await manager.list(`/deals?propertyId=${propertyId}`);
  assertHas(await manager.patch(`/deals/${deal.id}`, { state: 'completed', deedDate: date }), { fee: 13500 });
  assert.deepEqual(await whereItShows(), [Array(4).fill('removed'), []]);
});

test('every way to “available” asks for a mandate before anything else', async () => {
  const manager = await world.newManager();
  const [flat, buyer] = [await addFlat(manager), await addBuyer(manager)];
  const needsMandate = async (attempt) =>
    assert.equal((await assertRefused(attempt, 409, 'mandate_required')).message, 'Active mandate required');
  await needsMandate(manager.attempt.post('/properties', { ...FLAT, status: 'available' }));
  await needsMandate(
    manager.attempt.patch(`/properties/${flat.id}`, { status: 'available', base: { status: 'sold' } }),
  );

  const mandate = await addMandate(manager, flat);
  const offer = await manager.post('/offers', { propertyId: flat.id, contactId: buyer.id, amount: 270000 });
  const { dealId } = await manager.patch(`/offers/${offer.id}`, { state: 'accepted' });
  await manager.patch(`/mandates/${mandate.id}`, { status: 'cancelled', cancelReason: 'Retiré' });
  await needsMandate(manager.attempt.patch(`/deals/${dealId}`, { state: 'fallenThrough', relist: true }));
});

test('what a client receives is in the agency’s language, whatever the caller’s', async () => {
  for (const [agency, subject] of [
    [{}, /Appartement/],
    [{ language: 'en' }, /Flat/],
  ]) {
    const manager = await world.newManager(agency);
    const { email } = await addBuyer(manager);
    await addAvailableFlat(manager);
    assert.match((await world.nextMail(email)).subject, subject);
  }
});

test('a list filters by a field or refuses it, and never ignores it', async () => {
  const manager = await world.newManager();
  const { date } = await manager.get('/today');
  const flat = await addAvailableFlat(manager, { sharedScope: 'partners' });
  await addMandate(manager, await addFlat(manager), { kind: 'simple' });
  const { id: contactId } = await addSeller(manager, { email: 'paul@example.org', phone: '+33639980001' });
  for (const source of ['phone', 'walkIn']) await manager.post('/enquiries', { contactId, source });
  for (const days of [0, 9])
    await manager.post('/offers', {
      propertyId: flat.id,
      contactId,
      amount: 1000 + days,
      expiresOn: addDays(date, days),
    });
  world.advance(2, 'day');

  for (const [url, field, only] of [
    ['/properties?sharedScope=partners', 'id', flat.id],
    ['/contacts?email=Paul@example.org', 'id', contactId],
    ['/contacts?phone=06.39.98.00.01', 'id', contactId],
    ['/mandates?kind=simple', 'number', 2],
    ['/mandates?number=1', 'kind', 'exclusive'],
    ['/enquiries?source=walkIn', 'source', 'walkIn'],
    ['/offers?state=expired', 'amount', 1000],
    ['/offers?state=pending', 'amount', 1009],
  ])
    assert.deepEqual(await valuesAt(manager, url, field), [only], url);
  await assertInvalid(manager.attempt.get('/properties?floor=3'), 'floor');
});
