import assert from 'node:assert/strict';
import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import { startFtpPortal } from '../../dev/servers/ftpPortal.js';
import { PORTAL_PASSWORD } from '../../dev/servers/portalFiles.js';
import { FORMATS } from '../../server/features/publishing/formats/index.js';
import { sql } from '../../server/platform/sql.js';
import { assertHas, assertInvalid, assertRefused } from '../support/assertions.js';
import { addPushAccount, idxRows } from '../support/publishing.js';
import { openPublishingWorld } from '../support/publishingWorld.js';

const { world, manager, after, addAd, addPhoto, change, statesOf, keysAt, uploadsOf, pathOf, collect } =
  await openPublishingWorld();
const { ftpPortal, sftpPortal } = world;

describe('portal accounts', () => {
  test('a first upload waits until the manager has seen what it holds', async () => {
    await Promise.all([addAd(), addAd(), addAd({ energyClass: null })]);
    const account = await addPushAccount(manager, ftpPortal, { portal: 'superimmo', confirmed: undefined });
    assert.equal(account.confirmed, false);
    assertHas(account, { held: 2, leftOut: 1, shown: 0, options: { version: '4.11', encoding: 'windows-1252' } });
    await manager.post(pathOf(account, '/retry'));
    await after();
    assert.equal(uploadsOf(account), 0);
    await manager.patch(pathOf(account), { confirmed: true }).then(world.settle);
    assert.equal(keysAt(ftpPortal, account).length, 2);
  });

  test('pausing takes the ads down, and only then can the account go', async () => {
    const property = await addAd();
    const account = await addPushAccount(manager, ftpPortal);
    await after();
    await assertRefused(manager.attempt.delete(pathOf(account)), 409, 'portal_still_shows_ads');
    for (const [paused, keys] of [
      [true, []],
      [false, [property.reference]],
      [true, []],
    ]) {
      await manager.patch(pathOf(account), { paused }).then(world.settle);
      assert.deepEqual(keysAt(ftpPortal, account), keys);
    }
    await manager.delete(pathOf(account));
    assert.deepEqual(await statesOf(property), { Website: 'live' });
  });

  test('a login typed in the address works, and its password is neither stored in clear nor sent back', async () => {
    const url = `${sftpPortal.url.replace('//', `//moi%40port:${PORTAL_PASSWORD}@`)}/`;
    const account = await manager.post(
      '/portal-accounts',
      { name: 'Portail', format: 'kyero', url },
      { 'x-request-id': crypto.randomUUID() },
    );
    assertHas(account, { url: sftpPortal.url, username: 'moi@port', hasPassword: true });
    assertHas(await manager.post(pathOf(account, '/test')), { ok: true });
    assert.match((await manager.get(pathOf(account))).hostKey, /^SHA256:/);
    const stored = await world.db.all(
      sql`select a::text from portal_accounts a union all select answer from request_answers`,
    );
    assert.ok(!JSON.stringify([account, stored]).includes(PORTAL_PASSWORD));
    await assertInvalid(manager.attempt.patch(pathOf(account), { url: ftpPortal.url }), 'password');
  });

  test('a test names what is wrong, and FTPS never falls back to plain FTP', async () => {
    const outcomeAt = async (url, password = PORTAL_PASSWORD) =>
      (await manager.post(pathOf(await addPushAccount(manager, { url }, { portal: 'jinka', password }), '/test')))
        .errorCode;
    assert.equal(await outcomeAt(ftpPortal.url), null);
    assert.equal(await outcomeAt(sftpPortal.url, 'mauvais'), 'login_refused');
    for (const url of [`${ftpPortal.url}/absent`, `${sftpPortal.url}/absent`, ftpPortal.url.replace('ftp', 'ftps')]) {
      assert.equal(await outcomeAt(url), 'refused', url);
    }
  });

  test('an address is checked when it is saved, and again at each connection', async (t) => {
    const account = await addPushAccount(manager, ftpPortal);
    const allowed = world.services.settings.allowedPrivateHosts;
    const hosts = allowed.splice(0);
    t.after(() => allowed.push(...hosts));
    assertHas(await manager.post(pathOf(account, '/test')), { errorCode: 'private_host' });
    await assertInvalid(manager.attempt.post('/portal-accounts', { portal: 'seloger', url: ftpPortal.url }), 'url');
  });

  test('bad settings are refused by field, as is a second account that would overwrite the first’s file', async () => {
    const attempt = (input) => manager.attempt.post('/portal-accounts', { portal: 'seloger', ...input });
    for (const url of [
      'transferts.portail.example',
      ftpPortal.url.replace('ftp', 'http'),
      `${ftpPortal.url}/a%0Db`,
      `${ftpPortal.url}999`,
    ]) {
      await assertInvalid(attempt({ url }), 'url');
    }
    await assertInvalid(attempt({ portal: 'nulle-part' }), 'portal');
    await assertInvalid(attempt({ portal: undefined, name: 'Portail', format: 'csv' }), 'format');
    await assertInvalid(attempt({ options: { version: '5' } }), 'options.version');
    await assertInvalid(attempt({ fileName: '../annonces.zip' }), 'fileName');
    await attempt({ url: ftpPortal.url });
    await assertRefused(attempt({ portal: 'belles-demeures', url: ftpPortal.url }), 409, 'same_portal_file');
  });
});

test('a sold property leaves the file of every format', async () => {
  await manager.patch('/agency', { email: 'accueil@port.example', phone: '+33261910001' });
  const complete = { bathrooms: 1, photoKeys: [await addPhoto()] };
  const [sold] = [await addAd(complete), await addAd({ ...complete, price: 199000 })];
  const accounts = [];
  for (const { code } of FORMATS.filter(({ api }) => !api))
    accounts.push(await manager.post('/portal-accounts', { name: code, format: code }));
  async function assertPrices(...prices) {
    for (const account of accounts)
      assert.deepEqual(
        (await collect(account)).map(({ price }) => price),
        prices,
        account.format,
      );
  }
  await assertPrices('280000', '199000');
  await change(sold, { status: 'sold' });
  await assertPrices('199000');
});

test('IDX pictures go beside the file, and only ours leave with their ad', async () => {
  for (const portal of [ftpPortal, sftpPortal]) {
    const [kept, dropped] = [await addPhoto('teal'), await addPhoto('gold')];
    const property = await addAd({ photoKeys: [kept, dropped] });
    const { username } = await addPushAccount(manager, portal, { portal: 'homegate' });
    await after();
    const images = join(portal.homeOf(username), 'images');
    assert.deepEqual(readdirSync(images), idxRows(portal.read(username, 'data/unload.txt'))[0].slice(46, 48).sort());
    writeFileSync(join(images, 'logo.jpg'), '');
    await change(property, { photoKeys: [kept] }).then(() => after());
    assert.deepEqual(readdirSync(images), [`${kept}.jpg`, 'logo.jpg']);
    await change(property, { status: 'sold' });
  }
});

test('OpenImmo waits for the operator’s sender id', async (t) => {
  const { settings } = world.services;
  const { openimmoSenderId } = settings;
  t.after(() => Object.assign(settings, { openimmoSenderId }));
  settings.openimmoSenderId = undefined;
  await assertRefused(addPushAccount(manager.attempt, ftpPortal, { portal: 'immowelt' }), 409, 'no_sender_id');
});

test('a portal that is down is tried every minute for a day, and a wrong password less and less often', async () => {
  const flaky = await startFtpPortal(0);
  const property = await addAd();
  const down = await addPushAccount(manager, flaky);
  const refusing = await addPushAccount(manager, ftpPortal, { portal: 'jinka', password: 'mauvais' });
  await flaky.close();
  const waitOf = async (account) =>
    (Date.parse((await manager.get(pathOf(account))).nextDeliveryAt) - Date.parse(world.now())) / 1000;
  for (let hour = 0; hour < 6; hour += 1) await after(1, 'hour');
  assert.ok((await waitOf(down)) <= 45);
  assert.ok((await waitOf(refusing)) > 3000);

  const back = await startFtpPortal(Number(new URL(flaky.url).port));
  await after(45);
  assertHas(await statesOf(property), { Portail: 'live' });
  await back.close();
  await change(property, { price: 199000 }).then(() => after());
  for (let day = 0; day < 5; day += 1) await after(1, 'day');
  assert.ok((await waitOf(down)) > 3000);
});
