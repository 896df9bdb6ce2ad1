import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listKey } from '../../src/offline/cache.js';
import { addFlat, addSeller } from '../support/records.js';
import { signedInPhone } from '../support/signedInPhone.js';
import { openTestWorld } from '../support/world.js';

const world = await openTestWorld();
const namesOf = (contacts) => contacts.map(({ name }) => name);

test('a list stays readable, and its user signed in, days later with no network', async (t) => {
  const manager = await world.newManager();
  await addSeller(manager);
  const phone = await signedInPhone(t, world, manager);
  await phone.read('contacts');
  phone.fault = 'offline';
  await phone.read('contacts');
  await phone.session.close();

  t.mock.timers.enable({ apis: ['Date'], now: Date.now() + 30 * 86_400_000 });
  await phone.restart();
  assert.equal(phone.session.state().me.user.email, manager.email);
  assert.deepEqual(namesOf(phone.shown('contacts')), ['Hélène Marchand']);
});

test('5,000 properties under many filters stay within Android’s limits, and leave room for edits', async (t) => {
  const manager = await world.newManager();
  const flat = await addFlat(manager, { description: 'Très lumineux. '.repeat(20) });
  function pageAfter(url) {
    const page = Number(/cursor=(\d+)/.exec(url)?.[1] ?? 0);
    return {
      items: Array.from({ length: 50 }, (_, row) => ({ ...flat, id: `${page}-${row}` })),
      nextCursor: page < 99 ? String(page + 1) : null,
    };
  }
  const transport = async (request) =>
    request.url.startsWith('/properties') ? { status: 200, body: pageAfter(request.url) } : world.transport(request);
  const phone = await signedInPhone(t, { transport }, manager);
  for (let filter = 1; filter <= 15; filter += 1) await phone.read('properties', { filter });
  assert.equal(phone.shown('properties', { filter: 15 }).length, 5000);
  await phone.session.close();

  phone.fault = 'offline';
  await phone.restart();
  assert.ok(phone.storage.used < 3_100_000);
  assert.ok(phone.shown('properties', { filter: 15 }).length >= 200);
  assert.deepEqual([phone.shown('properties', { filter: 1 }), phone.reports], [[], []]);
});

test('a read that is dropped, as those of an erased person are, leaves the disk too', async (t) => {
  const manager = await world.newManager();
  await addSeller(manager);
  const phone = await signedInPhone(t, world, manager);
  await phone.read('contacts');
  await phone.session.close();
  await phone.restart();
  phone.workspace().queryClient.removeQueries({ queryKey: ['contacts'] });
  await phone.session.close();
  assert.doesNotMatch([...phone.storage.rows.values()].join(), /Marchand/);
});

test('memory holds no more reads than the disk does', async (t) => {
  const phone = await signedInPhone(t, world, await world.newManager());
  const { queryClient } = phone.workspace();
  for (let rank = 0; rank < 20; rank += 1) queryClient.setQueryData(['large', rank], { text: 'x'.repeat(400_000) });
  await phone.create('contacts', { kind: 'buyer', name: 'Paul Lacave' });
  await phone.sync();
  assert.deepEqual(
    queryClient.getQueriesData({ queryKey: ['large'] }).map(([[, rank]]) => rank),
    [13, 14, 15, 16, 17, 18, 19],
  );
});

test('an edit of one of its rows updates a long list in place, and a new row has it read again', async (t) => {
  const manager = await world.newManager();
  const [first] = await Promise.all(['Anne', 'Bruno', 'Chloé'].map((name) => addSeller(manager, { name })));
  const phone = await signedInPhone(t, world, manager);
  const [short, long] = [{}, { limit: 1 }];
  const isDue = (params) => phone.workspace().queryClient.getQueryState(listKey('contacts', params)).isInvalidated;
  await Promise.all([short, long].map((params) => phone.read('contacts', params)));

  await phone.edit('contacts', first.id, { name: 'Annie' });
  await phone.sync();
  assert.deepEqual(namesOf(phone.shown('contacts', long)), ['Annie', 'Bruno', 'Chloé']);
  assert.deepEqual([short, long].map(isDue), [true, false]);
  await phone.create('contacts', { kind: 'buyer', name: 'Denis' });
  await phone.sync();
  assert.equal(isDue(long), true);
});

test('signing out leaves nothing for the next user, even with a read in flight', async (t) => {
  const [first, second] = [await world.newManager(), await world.newManager()];
  await addSeller(first);
  const phone = await signedInPhone(t, world, first, { fault: ({ url }) => url === '/contacts' && 'offline' });
  await phone.create('contacts', { kind: 'buyer', name: 'Unsent' });
  phone.fault = ({ method, url }) => method === 'post' && url === '/contacts' && 'offline';
  await Promise.all([phone.read('contacts'), phone.session.signOut()]);
  assert.deepEqual([...phone.storage.rows], []);

  phone.fault = null;
  await phone.session.signIn(second.token);
  await phone.sync();
  assert.deepEqual([phone.shown('contacts'), await second.list('/contacts')], [[], []]);
});

test('a 401 keeps the queue for its own user, and for nobody else', async (t) => {
  const manager = await world.newManager();
  const colleague = await world.newColleague(manager);
  const phone = await signedInPhone(t, world, manager, { fault: 401 });
  await Promise.all([
    new Promise(phone.session.subscribe),
    phone.create('contacts', { kind: 'buyer', name: 'Unsent' }),
  ]);
  assert.equal(phone.session.state().expired, manager.email);

  phone.fault = null;
  await phone.session.signIn(colleague.token);
  assert.deepEqual(phone.unsent(), []);
  await phone.session.signOut();
  await phone.session.signIn(manager.token);
  await phone.sync();
  assert.deepEqual(
    (await manager.list('/contacts')).map(({ name, ownerMemberId }) => [name, ownerMemberId]),
    [['Unsent', manager.member.id]],
  );
});
