import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { describe, test } from 'node:test';
import { PORTAL_PASSWORD } from '../../dev/servers/portalFiles.js';
import { startSftpPortal } from '../../dev/servers/sftpPortal.js';
import { uploadQueue } from '../../server/features/publishing/uploads.js';
import { sql } from '../../server/platform/sql.js';
import { assertHas, assertRefused } from '../support/assertions.js';
import { addPushAccount, FEE_SCHEDULE, LAWFUL, LEASE, receivedBy } from '../support/publishing.js';
import { openPublishingWorld } from '../support/publishingWorld.js';
import { addFlat, makeAvailable } from '../support/records.js';

const {
  world,
  manager,
  after,
  addAd,
  change,
  publicationsOf,
  statesOf,
  publicationOn,
  keysAt,
  uploadsOf,
  pathOf,
  collect,
} = await openPublishingWorld();
const { ftpPortal, sftpPortal } = world;

test('7. Removing a sold property from portals', async () => {
  const [sold, kept] = [await addAd(), await addAd({ price: 199000 })];
  const accounts = [
    [ftpPortal, await addPushAccount(manager, ftpPortal, { portal: 'seloger' })],
    [ftpPortal, await addPushAccount(manager, ftpPortal, { portal: 'leboncoin' })],
    [sftpPortal, await addPushAccount(manager, sftpPortal, { portal: 'jinka' })],
  ];
  const everywhere = (state, Website = state) => ({ Website, SeLoger: state, Leboncoin: state, Jinka: state });
  assert.deepEqual(await statesOf(sold), everywhere('pending', 'live'));
  await after();
  assert.deepEqual(await statesOf(sold), everywhere('live'));
  for (const place of accounts) assert.deepEqual(keysAt(...place), [sold.reference, kept.reference]);

  await change(sold, { status: 'sold' });
  await after();
  assert.deepEqual(await statesOf(sold), everywhere('removed'));
  assert.deepEqual(await statesOf(kept), everywhere('live'));
  for (const [portal, account] of accounts) {
    assert.deepEqual(keysAt(portal, account), [kept.reference]);
    assert.deepEqual(portal.filesOf(account.username), [account.file]);
  }
});

describe('what goes out', () => {
  test('a draft never does, and a burst of edits makes one upload of the last', async () => {
    const account = await addPushAccount(manager, ftpPortal);
    const draft = await addFlat(manager, LAWFUL);
    await change(draft, { price: 1000 });
    await after();
    assert.deepEqual([await publicationsOf(draft), uploadsOf(account)], [[], 0]);

    await makeAvailable(manager, draft);
    for (const price of [1, 2, 3, 4]) await change(draft, { price }).then(() => after(0.5));
    await after();
    assert.deepEqual([receivedBy(ftpPortal, account)[0].price, uploadsOf(account)], ['4', 1]);
    await change(draft, { sharedScope: 'partners' });
    await after();
    assert.equal(uploadsOf(account), 1);
    await after(7, 'day');
    assert.equal(uploadsOf(account), 2);
  });

  test('an ad that lacks a mention is left out and named, and the others go', async () => {
    const [faulty, sound] = [await addAd({ climateClass: null }), await addAd()];
    const account = await addPushAccount(manager, ftpPortal);
    await after();
    assertHas(await publicationOn(account, faulty), {
      state: 'error',
      missing: ['climateClass'],
      error: 'Missing: Climate class',
    });
    assert.deepEqual(keysAt(ftpPortal, account), [sound.reference]);
    assertHas((await manager.list('/blocked-listings'))[0], { id: faulty.id, missing: ['climateClass'] });

    await change(faulty, { climateClass: 'A' });
    await change(sound, { energyClass: null });
    await after();
    assert.deepEqual(keysAt(ftpPortal, account), [faulty.reference]);
    await change(sound, { status: 'withdrawn' });
    await after();
    assert.deepEqual(await statesOf(sound), { Website: 'removed', Portail: 'removed' });
  });

  test('what one format cannot carry is an error for that portal alone', async () => {
    const property = await addAd({ price: 100_000_000 });
    const kyero = await manager.post('/portal-accounts', { portal: 'kyero' });
    await manager.post('/portal-accounts', { portal: 'trovit' });
    assert.deepEqual(await statesOf(property), { Website: 'live', Kyero: 'error', Trovit: 'live' });
    assertHas(await publicationOn(kyero, property), { missing: ['price'] });
  });

  test('a change of the agency reaches every ad', async () => {
    const property = await addAd();
    await manager.patch('/agency', { feeScheduleUrl: null }).then(world.settle);
    assertHas((await publicationsOf(property))[0], { state: 'error', missing: ['feeScheduleUrl'] });
    await manager.patch('/agency', FEE_SCHEDULE).then(world.settle);
    assert.deepEqual(await statesOf(property), { Website: 'live' });
    await manager.patch('/me', { selfEmployedNumber: 'Nantes 512' }).then(world.settle);
    assert.match(
      (await manager.list(`/listing-versions?propertyId=${property.id}`))[0].mentions.join(),
      /agent commercial.*Nantes 512/,
    );
  });

  test('a manager switches a target off, even before the property goes out', async () => {
    const account = await manager.post('/portal-accounts', { portal: 'trovit' });
    const property = await addFlat(manager, LAWFUL);
    await manager.post(`/properties/${property.id}/targets`, { portalAccountId: account.id, enabled: false });
    await makeAvailable(manager, property).then(world.settle);
    assert.deepEqual([await statesOf(property), await collect(account)], [{ Website: 'live', Trovit: 'removed' }, []]);
    await manager.post(`/properties/${property.id}/targets`, { portalAccountId: account.id, enabled: true });
    await manager.post(`/properties/${property.id}/targets`, { enabled: false });
    assert.deepEqual(await statesOf(property), { Website: 'removed', Trovit: 'live' });
  });

  test('an ad under offer stays up, and comes down at the midnight when its mandate ends', async () => {
    const account = await manager.post('/portal-accounts', { portal: 'trovit' });
    const property = await addAd({}, { endDate: '2027-03-02' });
    await change(property, { status: 'underOffer' }).then(world.settle);
    assert.match((await collect(account))[0].text, /^Sous offre/);
    world.setClock('2027-03-02T23:00:01Z');
    assert.deepEqual(await collect(account), []);
    await world.settle();
    assert.deepEqual(await statesOf(property), { Website: 'removed', Trovit: 'removed' });
  });

  test('a class G rental waits for a manager’s override, which is logged', async () => {
    const property = await addAd({ ...LEASE, energyClass: 'G' });
    await world.settle();
    assertHas((await publicationsOf(property))[0], { state: 'error', missing: ['lettingBan'] });
    await manager.post(`/properties/${property.id}/letting-override`, { overrideReason: 'Résidence secondaire' });
    assert.deepEqual(await statesOf(property), { Website: 'live' });
    assertHas(
      await world.db.one(
        sql`select * from events where property_id = ${property.id} and kind = 'listing.banOverridden'`,
      ),
      {
        memberId: manager.member.id,
        data: { overrideReason: 'Résidence secondaire', energyClass: 'G' },
      },
    );
  });

  test('each published version is kept with its mandate number', async () => {
    const property = await addAd();
    await world.settle();
    await change(property, { price: 270000 }).then(world.settle);
    await change(property, { status: 'sold' }).then(world.settle);
    const versions = await manager.list(`/listing-versions?propertyId=${property.id}`);
    assert.deepEqual(
      versions.map(({ price, mandateNumber, endedAt }) => [price, mandateNumber, endedAt !== null]),
      [
        [270000, 1, true],
        [280000, 1, true],
      ],
    );
  });

  test('a printed ad needs printing again after a change, and an unlawful one is not printed', async () => {
    const [sound, faulty, draft] = [await addAd(), await addAd({ energyClass: null }), await addFlat(manager, LAWFUL)];
    const propertyIds = [draft.id, sound.id, faulty.id];
    const { ads, blocked } = await manager.post('/print-previews', { propertyIds });
    assert.deepEqual([ads.map(({ id }) => id), blocked.map(({ id }) => id)], [[sound.id], [draft.id, faulty.id]]);
    assert.equal((await statesOf(sound)).Print, undefined);
    assert.deepEqual(await manager.post('/print-batches', { propertyIds }), { printed: 1 });
    for (const [changes, state] of [
      [{}, 'live'],
      [{ price: 1 }, 'pending'],
      [{ status: 'sold' }, 'removed'],
    ]) {
      await change(sound, changes).then(world.settle);
      assert.equal((await statesOf(sound)).Print, state);
    }
  });
});

describe('delivery', () => {
  test('an error shows the portal’s reason, is on the manager’s Today, and can be retried', async () => {
    const property = await addAd();
    const account = await addPushAccount(manager, ftpPortal, { portal: 'superimmo', password: 'mauvais' });
    await after();
    const failed = await publicationOn(account, property);
    assertHas(failed, { state: 'error', error: 'The user name or password was refused — 530 Login incorrect' });
    assert.deepEqual((await manager.get('/today')).failingPortals, [
      { id: account.id, name: 'Superimmo', error: failed.error },
    ]);

    assertHas(await manager.post(`/publications/${failed.id}/retry`), { state: 'pending' });
    await world.settle();
    assertHas(await publicationOn(account, property), { state: 'error' });
    await manager.patch(pathOf(account), { password: PORTAL_PASSWORD }).then(world.settle);
    assertHas(await publicationOn(account, property), { state: 'live', error: null, receipt: 'sent' });
    assert.deepEqual((await manager.get('/today')).failingPortals, []);
  });

  test('a failed removal keeps trying, and a server whose key has changed gets nothing until a manager agrees', async (t) => {
    const first = await startSftpPortal(0);
    const property = await addAd();
    const account = await addPushAccount(manager, first);
    await after();
    await first.close();
    await change(property, { status: 'sold' });
    await after();
    assertHas(await publicationOn(account, property), { state: 'error', removing: true });

    const second = await startSftpPortal(new URL(first.url).port, 'another key');
    t.after(second.close);
    await after(1, 'minute');
    assert.deepEqual([(await manager.get(pathOf(account))).errorCode, second.uploads], ['host_key_changed', []]);
    await manager.patch(pathOf(account), { hostKey: null }).then(world.settle);
    assert.deepEqual([(await publicationOn(account, property)).state, keysAt(second, account)], ['removed', []]);
  });

  test('a silent portal delays no other', async (t) => {
    const silent = createServer().listen(0, '127.0.0.1');
    t.after(() => silent.close());
    await once(silent, 'listening');
    const property = await addAd();
    await addPushAccount(manager, { url: `sftp://127.0.0.1:${silent.address().port}` }, { portal: 'jinka' });
    await addPushAccount(manager, ftpPortal);
    world.advance(3, 'second');
    const hanging = uploadQueue.runNext(world.services);
    const [socket] = await once(silent, 'connection');
    await world.settle();
    assert.deepEqual(await statesOf(property), { Website: 'live', Jinka: 'pending', Portail: 'live' });
    socket.destroy();
    await hanging;
    assert.equal((await statesOf(property)).Jinka, 'error');
  });

  test('a property sold during its first upload is taken down by the next', async (t) => {
    const property = await addAd();
    const account = await addPushAccount(manager, ftpPortal);
    const { fileTransfer } = world.services.gateways;
    const { send } = fileTransfer;
    const sellMeanwhile = (...request) =>
      change(property, { status: 'sold' })
        .then(world.settle)
        .then(() => send(...request));
    t.mock.method(fileTransfer, 'send', sellMeanwhile, { times: 1 });
    await after();
    assertHas(await publicationOn(account, property), { state: 'pending', removing: true });
    await after();
    assert.deepEqual([(await publicationOn(account, property)).state, keysAt(ftpPortal, account)], ['removed', []]);
  });

  test('SeLoger gets four uploads a day, the last only for a removal', async () => {
    const [edited, sold] = [await addAd(), await addAd()];
    const account = await addPushAccount(manager, ftpPortal, { portal: 'seloger' });
    for (const price of [1, 2, 3, 4]) await change(edited, { price }).then(() => after());
    assert.equal(uploadsOf(account), 3);
    assertHas(await publicationOn(account, edited), { state: 'pending', nextDeliveryAt: '2027-03-02T23:00:00.000Z' });

    await change(sold, { status: 'sold' }).then(() => after());
    await change(edited, { price: 5 }).then(() => after());
    assert.deepEqual([uploadsOf(account), receivedBy(ftpPortal, account).map(({ price }) => price)], [4, ['4']]);
    await after(14, 'hour');
    assert.equal(receivedBy(ftpPortal, account)[0].price, '5');
  });

  test('a collected feed says when it was collected, and its last removal gives the manager a task', async () => {
    const property = await addAd();
    const account = await manager.post('/portal-accounts', { portal: 'kyero', accountId: '1' });
    assertHas(await publicationOn(account, property), { state: 'live', target: 'kyero', receipt: 'served' });
    assert.equal((await collect(account))[0].key, property.reference);
    assertHas(await publicationOn(account, property), { receipt: 'collected' });

    await change(property, { status: 'sold' }).then(world.settle);
    assert.deepEqual(await collect(account), []);
    assert.match((await manager.list('/tasks'))[0].title, /^Vérifier que Kyero a retiré/);
    await manager.delete(pathOf(account));
    await assertRefused(world.stranger.attempt.get(new URL(account.feedUrl).pathname), 404, 'not_found');
  });
});
