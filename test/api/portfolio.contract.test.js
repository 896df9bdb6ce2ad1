import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { meAnswer } from '@linteau/core/accounts.js';
import { contactAnswer } from '@linteau/core/contacts.js';
import { mandateAnswer } from '@linteau/core/mandates.js';
import { matchAnswer } from '@linteau/core/matching.js';
import { propertyAnswer } from '@linteau/core/properties/schemas.js';
import { assertHas, assertInvalid, assertRefused } from '../support/assertions.js';
import { onBothApis } from '../support/bothApis.js';
import { addAvailableFlat, addBuyer, addFlat, addMandate, addSeller, FLAT } from '../support/records.js';

await onBothApis((api) => {
  test('signs in, and turns down a wrong password or no token', async () => {
    const { email } = await api.newManager();
    assert.equal(meAnswer.parse(await api.signIn(email)).member.role, 'manager');
    await assertRefused(
      api.stranger.attempt.post('/auth/sign-in', { email, password: 'wrong' }),
      401,
      'wrong_credentials',
    );
    await assertRefused(api.stranger.attempt.get('/me'), 401, 'sign_in_required');
  });

  test('reads typed values, and names each field that is out of range', async () => {
    const manager = await api.newManager();
    assertHas(propertyAnswer.parse(await addFlat(manager, { price: '150 000 €', surfaceM2: '64,5' })), {
      price: 150000,
      surfaceM2: 64.5,
      reference: 'LT0001',
      precision: 'pin',
    });
    await assertInvalid(
      manager.attempt.post('/properties', { ...FLAT, price: 0, surfaceM2: 100_001, rooms: 51 }),
      'price',
      'surfaceM2',
      'rooms',
    );
  });

  test('needs an active mandate for "available", and withdraws the property when it is cancelled', async () => {
    const manager = await api.newManager();
    const draft = await addFlat(manager);
    const { message } = await assertRefused(
      manager.attempt.patch(`/properties/${draft.id}`, { status: 'available' }),
      409,
      'mandate_required',
    );
    assert.equal(message, 'Active mandate required');

    const { id, mandate } = await addAvailableFlat(manager);
    await manager.patch(`/mandates/${mandate.id}`, { status: 'cancelled', cancelReason: 'Not signed' });
    assert.equal((await manager.get(`/properties/${id}`)).status, 'withdrawn');
    mandateAnswer.parse(await addMandate(manager, draft));
    assert.deepEqual(
      (await manager.list('/mandates')).map(({ number, status }) => [number, status]),
      [
        [2, 'active'],
        [1, 'cancelled'],
      ],
    );
  });

  test('matches a buyer, and holds the draft’s alert', async () => {
    const manager = await api.newManager();
    const buyer = await addBuyer(manager);
    const flat = await addFlat(manager);
    await api.settle();
    const [match] = await manager.list(`/matches?propertyId=${flat.id}`);
    assertHas(matchAnswer.parse(match), { contactId: buyer.id, score: 100, misses: [], alert: 'held' });
    assert.deepEqual(
      (await manager.list(`/messages?contactId=${buyer.id}`)).map(({ status }) => status),
      ['queued'],
    );
    assertHas(await manager.get('/today'), {
      matches: [match],
      matchCount: 1,
      started: { property: true, mandate: false, search: true },
    });
  });

  test('does a repeated request once, and gives both values of a conflict', async () => {
    const manager = await api.newManager();
    const send = (headers) => manager.post('/contacts', { kind: 'buyer', name: 'Once' }, headers);
    const headers = { 'x-request-id': randomUUID() };
    const contact = contactAnswer.parse(await send(headers));
    assert.deepEqual([await send(headers)], await manager.list('/contacts'));

    const stale = manager.attempt.patch(`/contacts/${contact.id}`, { name: 'Mine', base: { name: 'Older' } });
    assert.deepEqual((await assertRefused(stale, 409, 'edit_conflict')).conflicts, [
      { field: 'name', mine: 'Mine', theirs: 'Once' },
    ]);
  });

  test('pages and searches contacts', async () => {
    const manager = await api.newManager();
    for (const name of ['Zoé', 'Émile', 'Anne'])
      await addSeller(manager, { name, phone: name === 'Zoé' ? '0639980001' : null });
    const names = async (query) =>
      (await manager.list(`/contacts?${new URLSearchParams(query)}`)).map(({ name }) => name);
    const { nextCursor } = await manager.get('/contacts?limit=2');
    assert.deepEqual([await names({ limit: 2 }), await names({ cursor: nextCursor })], [['Anne', 'Émile'], ['Zoé']]);
    assert.deepEqual(
      [await names({ q: 'EMI' }), await names({ q: '+33 6 39.98' }), await names({ q: '06 39 98 00 01' })],
      [['Émile'], ['Zoé'], ['Zoé']],
    );
  });

  test('lets an agent read and call, but not edit, a colleague’s contact, and hides it from another agency', async () => {
    const manager = await api.newManager();
    const agent = await api.newColleague(manager);
    const before = await addSeller(manager, { lastActivityAt: '2026-01-01T00:00:00.000Z' });
    const url = `/contacts/${before.id}`;
    await assertRefused(agent.attempt.patch(url, { name: 'Mine' }), 403, 'not_owner');
    assert.ok((await agent.post(`${url}/calls`, { note: 'Called back' })).lastActivityAt >= before.createdAt);
    await assertRefused((await api.newManager()).attempt.get(url), 404, 'not_found');
  });
});
