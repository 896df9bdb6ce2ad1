import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { StorageFullError } from '../../src/offline/shelf.js';
import { assertHas } from '../support/assertions.js';
import { addSeller, SEARCH } from '../support/records.js';
import { signedInPhone } from '../support/signedInPhone.js';
import { openTestWorld } from '../support/world.js';

const world = await openTestWorld();
const BUYER = { kind: 'buyer', name: 'Juliette Faure' };
const namesOn = async (client) => (await client.list('/contacts')).map(({ name }) => name);

async function withSeller(t) {
  const manager = await world.newManager();
  const { id } = await addSeller(manager, { notes: 'first' });
  const phone = await signedInPhone(t, world, manager);
  await phone.read('contacts');
  return { manager, phone, id, onServer: () => manager.get(`/contacts/${id}`) };
}

describe('an edit lands once when the app is killed', () => {
  const moments = {
    'before it is sent': () => 'offline',
    'while it is in flight': (phone) => (queueMicrotask(phone.kill), 'offline'),
    'after the server has committed it': () => 'lost',
  };
  for (const [moment, fault] of Object.entries(moments)) {
    test(moment, async (t) => {
      const manager = await world.newManager();
      const phone = await signedInPhone(t, world, manager);
      Object.assign(phone, { fault: () => fault(phone), flagOnline: moment !== 'while it is in flight' });
      await phone.create('contacts', BUYER);
      phone.fault = null;
      await phone.restart();
      await phone.sync();
      assert.deepEqual([await namesOn(manager), phone.unsent()], [['Juliette Faure'], []]);
    });
  }
});

test('a refusal holds up only what depends on it, and a fix releases the rest', async (t) => {
  const manager = await world.newManager();
  const phone = await signedInPhone(t, world, manager, { fault: 'offline' });
  const buyer = await phone.create('contacts', { ...BUYER, email: 'not an address' });
  await phone.create('criteria', SEARCH, `/contacts/${buyer.id}/criteria`);
  await phone.create('contacts', { kind: 'seller', name: 'Unrelated' });
  phone.fault = null;
  await phone.sync();
  assert.deepEqual(await namesOn(manager), ['Unrelated']);
  assert.deepEqual(
    phone.unsent().map(({ refusal }) => refusal?.code),
    ['invalid_input', undefined],
  );

  await phone.workspace().edits.correct(phone.unsent()[0], { body: { ...buyer, email: null } });
  assert.equal((await manager.list(`/criteria?contactId=${buyer.id}`)).length, 1);
});

test('discarding a refused record discards what was made on it', async (t) => {
  const phone = await signedInPhone(t, world, await world.newManager());
  const buyer = await phone.create('contacts', { kind: 'buyer', name: '' });
  await phone.create('criteria', SEARCH, `/contacts/${buyer.id}/criteria`);
  await phone.workspace().edits.discard(phone.unsent()[0]);
  assert.deepEqual(phone.unsent(), []);
});

test('a refetch does not wipe a pending value from the screen', async (t) => {
  const { phone, id } = await withSeller(t);
  phone.fault = ({ method }) => method !== 'get' && 500;
  await phone.edit('contacts', id, { notes: 'mine' });
  await phone.read('contacts');
  assertHas(phone.shown('contacts')[0], { notes: 'mine', sync: 'pending' });
});

test('edits of different fields merge, and two from one phone do not conflict', async (t) => {
  const { manager, phone, id, onServer } = await withSeller(t);
  phone.fault = 'offline';
  await phone.edit('contacts', id, { notes: 'second' });
  await phone.edit('contacts', id, { notes: 'third' });
  await manager.patch(`/contacts/${id}`, { name: 'Hélène Roy' });
  phone.fault = null;
  await phone.sync();
  assertHas(await onServer(), { name: 'Hélène Roy', notes: 'third' });
  assertHas(phone.shown('contacts')[0], { name: 'Hélène Roy', notes: 'third', sync: undefined });
});

for (const [kept, mine] of [
  ['mine', ['notes']],
  ['theirs', []],
]) {
  test(`a conflict gives both values, and the agent keeps ${kept}`, async (t) => {
    const { manager, phone, id, onServer } = await withSeller(t);
    await manager.patch(`/contacts/${id}`, { notes: 'theirs' });
    const entry = await phone.edit('contacts', id, { notes: 'mine', name: 'Hélène Roy' });
    assert.deepEqual(entry.refusal.conflicts, [{ field: 'notes', mine: 'mine', theirs: 'theirs' }]);
    await phone.workspace().edits.settleConflict(entry, mine);
    assertHas(await onServer(), { notes: kept, name: 'Hélène Roy' });
  });
}

test('real requests decide, whatever the network flag says', async (t) => {
  const { phone, id, onServer } = await withSeller(t);
  phone.fault = 'offline';
  assert.equal((await phone.edit('contacts', id, { notes: 'kept' })).refusal, undefined);
  Object.assign(phone, { fault: null, flagOnline: false });
  await new Promise((resolve) => phone.workspace().edits.subscribe(resolve));
  assert.equal((await onServer()).notes, 'kept');
});

test('an edit on which the server keeps failing stops holding up the others', async (t) => {
  const { manager, phone, id } = await withSeller(t);
  phone.fault = ({ method }) => method === 'patch' && 500;
  await phone.edit('contacts', id, { notes: 'unlucky' });
  await phone.create('contacts', BUYER);
  await phone.sync();
  await phone.sync();
  assert.deepEqual([await namesOn(manager), phone.unsent().length], [['Hélène Marchand', 'Juliette Faure'], 1]);
});

test('a full phone gives up saved lists for an edit, and says so when that is not enough', async (t) => {
  const { phone, id } = await withSeller(t);
  await phone.edit('contacts', id, { notes: 'x'.repeat(2000) });
  phone.fault = 'offline';
  phone.storage.capacity = phone.storage.used;
  await phone.create('contacts', BUYER);
  await assert.rejects(phone.create('contacts', { ...BUYER, notes: 'x'.repeat(9000) }), StorageFullError);
  await phone.restart();
  assert.equal(phone.unsent().length, 1);
});

test('a queue in format 1 is sent whole', async (t) => {
  const manager = await world.newManager();
  const phone = await signedInPhone(t, world, manager);
  const id = '5d1c0a52-7d0b-4d8e-9a53-0c6a4a1f0001';
  await phone.storage.setItem(
    `linteau|https://linteau.example|${manager.agency.id}|${manager.user.id}|edits|7`,
    `{"format":1,"rank":7,"action":"create","resource":"contacts","recordId":"${id}","method":"POST","url":"/contacts",
      "body":{"id":"${id}","kind":"buyer","name":"Juliette Faure"},"shown":{"id":"${id}"},"label":"Juliette Faure",
      "requestId":"5d1c0a52-7d0b-4d8e-9a53-0c6a4a1f0002","queuedAt":"2027-01-07T10:00:00.000Z"}`,
  );
  await phone.restart();
  await phone.sync();
  assert.deepEqual(await namesOn(manager), ['Juliette Faure']);
});
