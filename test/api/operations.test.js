import assert from 'node:assert/strict';
import { cp, readdir, truncate } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { fileForm } from '../../dev/backend/client.js';
import { openWorld } from '../../dev/backend/world.js';
import { picturesOf } from '../../dev/sample/pictures.js';
import { release } from '../../server/features/operations/restore.js';
import { registerFaults } from '../../server/features/portfolio/register/verify.js';
import { reactionQueue } from '../../server/platform/events.js';
import { appliedMigrations, migrate, MIGRATIONS_DIR } from '../../server/platform/migrate.js';
import { sql } from '../../server/platform/sql.js';
import { emptyEnvironment, runAdmin, temporaryFolder } from '../support/admin.js';
import { assertInvalid, assertRefused } from '../support/assertions.js';
import { furnishedAgency } from '../support/furnishedAgency.js';
import { addAvailableFlat, addBuyer, addFlat, addMandate, TERMS } from '../support/records.js';
import { rowsOf } from '../support/routeTable.js';
import { openTestWorld } from '../support/world.js';

const world = await openTestWorld();

test('backup and restore', async (t) => {
  const original = await furnishedAgency(world);
  const { property } = original.records;
  const unalerted = await addBuyer(original);
  const [folder, environment] = [await temporaryFolder(t), await emptyEnvironment(t, world)];
  assert.equal((await runAdmin(world.environment, 'backup', folder)).status, 0);
  const { lastNumber } = await original.get('/register');

  await t.test('a truncated backup, or a database in use, is refused with nothing changed', async () => {
    const cut = await temporaryFolder(t);
    await cp(folder, cut, { recursive: true });
    await truncate(join(cut, 'database.sql.gz'), 1000);
    const [damaged, inUse] = await Promise.all([
      runAdmin(environment, 'restore', cut),
      runAdmin(world.environment, 'restore', folder),
    ]);
    assert.match(`${damaged.status} ${damaged.output}`, /^1 .*database\.sql\.gz is missing or damaged/);
    assert.match(`${inUse.status} ${inUse.output}`, /^1 The database is not empty/);
    assert.deepEqual(await readdir(environment.MEDIA_DIR), []);
  });

  const outcome = await runAdmin(environment, 'restore', folder);
  assert.equal(outcome.status, 0, outcome.output);
  const restored = await openWorld({ environment, standIns: { mailbox: world.mailbox } });
  const rows = await rowsOf(restored.db, original.agency.id);
  const manager = await restored.signIn(original.email);

  await t.test('the rows and the photos are the same', async () => {
    assert.deepEqual({ ...rows, register_holds: [] }, await rowsOf(world.db, original.agency.id));
    assert.deepEqual(
      await manager.get(`/media/${property.photoKeys[0]}`),
      await original.get(`/media/${property.photoKeys[0]}`),
    );
  });

  await t.test('nothing is sent until released', async () => {
    assert.equal(await restored.nextMail(unalerted.email), undefined);
    await release.run(restored.services, [], String);
    assert.ok(await restored.nextMail(unalerted.email));
  });

  await t.test('no number is issued until confirmed, and lost ones are never reused', async () => {
    await assertRefused(
      manager.attempt.post('/mandates', { ...TERMS, propertyId: property.id, sellerContactId: unalerted.id }),
      409,
      'register_held',
    );
    await assertInvalid(manager.attempt.post('/register/confirm', { lastNumber: lastNumber - 1 }), 'lastNumber');
    assert.deepEqual((await manager.post('/register/confirm', { lastNumber: lastNumber + 2 })).lostNumbers, [
      lastNumber + 1,
      lastNumber + 2,
    ]);
    assert.equal((await addMandate(manager, property)).number, lastNumber + 3);
    assert.deepEqual(await registerFaults(restored.services), []);
  });
  await restored.close();
});

test('migrations run once when servers start together, and a newer database is refused', async (t) => {
  const environment = await emptyEnvironment(t, world);
  const servers = await Promise.all([1, 2, 3].map(() => openWorld({ environment, standIns: {} })));
  const [{ services }] = servers;
  await migrate(services);
  assert.deepEqual(
    (await appliedMigrations(services)).map((name) => `${name}.sql`),
    await readdir(MIGRATIONS_DIR),
  );

  await services.db.run(sql`insert into migrations (name, run_on) values ('9999_from_the_future', now())`);
  await assert.rejects(migrate(services), /database is newer than this Linteau/);
  await Promise.all(servers.map((server) => server.close()));
});

test('old tokens, codes and unattached photos are pruned, and attached photos are not', async () => {
  const manager = await world.newManager();
  await world.stranger.post('/auth/forgot-password', { email: manager.email });
  const [kept, stray] = await Promise.all(
    (await picturesOf('flat', 1)).map(async (bytes) => (await manager.post('/media', fileForm(bytes))).key),
  );
  await addFlat(manager, { photoKeys: [kept] });
  world.advance(61, 'day');
  await world.settle();

  assert.deepEqual(
    await world.db.one(
      sql`select (select count(*) from sessions) as sessions, (select count(*) from mailed_codes) as codes`,
    ),
    { sessions: 0, codes: 0 },
  );
  const files = (await readdir(world.environment.MEDIA_DIR, { recursive: true })).join();
  assert.deepEqual([files.includes(kept), files.includes(stray)], [true, false]);
});

test('a mail on its last retry leaves as soon as the mail server is back', async (t) => {
  const manager = await world.newManager();
  const buyer = await addBuyer(manager);
  const { mail } = world.services.gateways;
  t.mock.method(mail, 'send', () => Promise.reject(new Error('down')));
  t.mock.method(mail, 'isReachable', async () => false);
  await addAvailableFlat(manager);
  for (const seconds of [0, 11, 61]) {
    world.advance(seconds, 'second');
    await world.settle();
  }
  assert.equal((await manager.list(`/messages?contactId=${buyer.id}`))[0].attempts, 3);
  t.mock.restoreAll();
  assert.ok(await world.nextMail(buyer.email));
});

test('one agency’s backlog of reactions does not keep another’s waiting', async () => {
  const [busy, quiet] = [await world.newManager(), await world.newManager()];
  for (let count = 0; count < 20; count += 1) await addFlat(busy);
  await addBuyer(quiet);
  const waiting = async ({ agency }) =>
    (await world.db.one(sql`select count(*) from pending_reactions where agency_id = ${agency.id}`)).count;
  while (await waiting(quiet)) await reactionQueue.runNext(world.services);
  assert.ok((await waiting(busy)) > 10);
});

test('a list of domains limits who may create an agency, and answers carry safe headers', async (t) => {
  world.services.settings.agencyEmailDomains = ['reseau.example'];
  t.after(() => (world.services.settings.agencyEmailDomains = []));
  const create = async (email) => (await world.newUser({ email })).attempt.post('/agencies', { name: 'Agence' });
  await assertRefused(create('camille@autre-reseau.example'), 403, 'domain_not_allowed');
  const { status, headers } = await create('camille@reseau.example');
  assert.deepEqual(
    [status, headers['x-content-type-options'], headers['referrer-policy']],
    [201, 'nosniff', 'no-referrer'],
  );
});

test('public pages are limited for each address that the proxy names, and only for a while', async () => {
  const { agency } = await world.newManager();
  const visitFrom = (address) =>
    world.stranger.attempt.get(`/agencies/${agency.id}/listings`, undefined, { 'x-forwarded-for': address });
  await world.db.run(sql`delete from attempts`);
  await visitFrom('203.0.113.1');
  await world.db.run(sql`update attempts set count = 5999`);
  assert.equal((await visitFrom('203.0.113.1')).status, 200);
  await assertRefused(visitFrom('203.0.113.1'), 429, 'too_many_attempts');
  assert.equal((await visitFrom('203.0.113.2')).status, 200);
  world.advance(1, 'minute');
  assert.equal((await visitFrom('203.0.113.1')).status, 200);
});
