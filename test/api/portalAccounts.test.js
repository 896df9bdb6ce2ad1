import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { PORTAL_PASSWORD } from '../../dev/servers/portalFiles.js';
import { sql } from '../../server/platform/sql.js';
import { assertHas, assertInvalid, assertRefused } from '../support/assertions.js';
import { addPushAccount } from '../support/publishing.js';
import { openPublishingWorld } from '../support/publishingWorld.js';

const { world, manager, after, addAd, statesOf, keysAt, uploadsOf, pathOf } = await openPublishingWorld();
const { ftpPortal, sftpPortal } = world;

describe('portal accounts', () => {
  test('a first upload can wait until the manager has seen what it holds', async () => {
    await Promise.all([addAd(), addAd(), addAd({ energyClass: null })]);
    const account = await addPushAccount(manager, ftpPortal, { portal: 'superimmo', confirmed: false });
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
