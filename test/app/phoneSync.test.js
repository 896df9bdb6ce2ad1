import assert from 'node:assert/strict';
import { test } from 'node:test';
import { later } from '@linteau/core/dates.js';
import { createPhoneBooks } from '../../dev/memory/phoneBooks.js';
import { createPhoneSync } from '../../src/phoneSync/createPhoneSync.js';
import { assertHas } from '../support/assertions.js';
import { addFlat, addSeller, FLAT } from '../support/records.js';
import { signedInPhone } from '../support/signedInPhone.js';
import { openTestWorld } from '../support/world.js';

const world = await openTestWorld();

const inDays = (days) => ({ start: later(world.now(), days, 'day'), end: later(world.now(), days * 24 + 1, 'hour') });
const book = (client, details) => client.post('/appointments', { kind: 'viewing', ...inDays(1), ...details });

/** A fresh install of the app, on a phone whose calendar and contacts are in `store`. */
async function install(t, client, store = new Map()) {
  const phone = await signedInPhone(t, world, client);
  const books = createPhoneBooks(store);
  const stopped = [];
  const sync = createPhoneSync({ ...books, crashes: { report: assert.ifError } }, phone.workspace(), (name) =>
    stopped.push(name),
  );
  const titles = async () => (await books.calendar.list()).map(({ title }) => title).sort();
  return { ...books, phone, store, sync, stopped, titles };
}

test('an edit updates the same event, a cancellation removes it, and a colleague’s are not copied', async (t) => {
  const manager = await world.newManager();
  await book(await world.newColleague(manager));
  const { id } = await book(manager, {
    contactId: (await addSeller(manager)).id,
    propertyId: (await addFlat(manager)).id,
  });
  const { sync, calendar } = await install(t, manager);
  await sync.turnOn('calendar', manager);
  const [copy] = await calendar.list();
  assertHas(copy, { title: 'Visite · Hélène Marchand', location: FLAT.address });

  const moved = inDays(3);
  await manager.patch(`/appointments/${id}`, moved);
  await sync.run('calendar', manager);
  assert.deepEqual(await calendar.list(), [{ ...copy, ...moved }]);
  await manager.patch(`/appointments/${id}`, { outcome: 'cancelled' });
  await sync.run('calendar', manager);
  assert.deepEqual(await calendar.list(), []);
});

test('a second run, a reinstall and a second phone make no duplicate, and touch nothing that is not ours', async (t) => {
  const manager = await world.newManager();
  await book(manager);
  const first = await install(t, manager);
  await first.calendar.create({ title: 'Dentiste', notes: '', ...inDays(1) });
  await Promise.all([first.sync.turnOn('calendar', manager), first.sync.turnOn('calendar', manager)]);
  const written = first.store.get('calendar');

  const [reinstalled, second] = [await install(t, manager, first.store), await install(t, manager)];
  for (const { sync } of [reinstalled, second]) await sync.turnOn('calendar', manager);
  assert.equal(first.store.get('calendar'), written);
  assert.deepEqual([await first.titles(), await second.titles()], [['Dentiste', 'Visite'], ['Visite']]);

  const [copy] = await second.calendar.list();
  await second.calendar.remove(copy.deviceEventId);
  await first.calendar.create(copy);
  await first.calendar.create({ ...copy, ...inDays(-40), title: 'Ancienne', notes: `${copy.notes}0` });
  for (const { sync } of [first, second]) await sync.run('calendar', manager);
  assert.deepEqual([await first.titles(), await second.titles()], [['Ancienne', 'Dentiste', 'Visite'], ['Visite']]);

  await first.sync.turnOff(manager, () => true);
  await second.sync.turnOff(manager, () => false);
  assert.deepEqual([await first.titles(), await second.titles()], [['Dentiste'], ['Visite']]);
});

test('a revoked permission turns off its own sync alone, and having no signal removes nothing', async (t) => {
  const manager = await world.newManager();
  await book(manager);
  const { sync, store, phone, stopped, titles } = await install(t, manager);
  for (const name of ['calendar', 'contacts']) await sync.turnOn(name, manager);
  store.set('addressBookAccess', 'limited');
  phone.fault = 'offline';
  for (const name of ['calendar', 'contacts']) await sync.run(name, manager);
  assert.deepEqual(sync.state(), { calendar: { on: true, problem: 'offline' }, contacts: { problem: 'limited' } });
  assert.deepEqual([stopped, await titles()], [['contacts'], ['Visite']]);
});

test('the agent’s own contacts are copied once, and the user’s own cards and lines are left alone', async (t) => {
  const manager = await world.newManager();
  const agent = await world.newColleague(manager);
  const { id } = await addSeller(agent, { phone: '06 39 98 00 01' });
  await addSeller(agent, { name: 'Paul Lacave', phone: '+33639980002' });
  await addSeller(agent, { name: 'Dupont', email: 'dupont@example.org' });
  await addSeller(manager, { name: 'Anne Roy', phone: '06 39 98 00 03' });
  const { sync, store, addressBook } = await install(t, agent);
  const cards = async () =>
    (await addressBook.list()).map(({ familyName, phones }) =>
      [familyName, ...phones.map(({ number }) => number)].join(),
    );
  await addressBook.create({ familyName: 'Paulo', phones: [{ label: 'mobile', number: '06 39 98 00 02' }] });
  await sync.turnOn('contacts', agent);
  await (await install(t, agent, store)).sync.turnOn('contacts', agent);
  assert.deepEqual(await cards(), ['Paulo,06 39 98 00 02', 'Dupont', 'Marchand,+33639980001']);

  const card = (await addressBook.list()).at(-1);
  await addressBook.update(card.id, { phones: [...card.phones, { label: 'home', number: '0261910000' }] });
  await agent.patch(`/contacts/${id}`, { phone: '06 39 98 00 09' });
  await sync.run('contacts', agent);
  assert.equal((await cards()).at(-1), 'Marchand,0261910000,+33639980009');
  await sync.turnOff(agent, () => true);
  assert.deepEqual(await cards(), ['Paulo,06 39 98 00 02', 'Marchand,0261910000']);
});

test('two copies that the phone has merged into one card are not made again', async (t) => {
  const manager = await world.newManager();
  for (const phone of ['06 39 98 00 01', '06 39 98 00 01']) await addSeller(manager, { phone });
  const { sync, addressBook } = await install(t, manager);
  await sync.turnOn('contacts', manager);
  const [kept, merged] = await addressBook.list();
  await addressBook.update(kept.id, { urlAddresses: [...kept.urlAddresses, ...merged.urlAddresses] });
  await addressBook.remove(merged.id);
  await sync.run('contacts', manager);
  assert.equal((await addressBook.list()).length, 1);
});
