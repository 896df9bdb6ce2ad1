import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { sql } from '../../server/platform/sql.js';
import { assertHas, assertInvalid, assertRefused } from '../support/assertions.js';
import { addApiAccount, READERS } from '../support/publishing.js';
import { openPublishingWorld } from '../support/publishingWorld.js';

const { world, manager, after, addAd, addPhoto, change, publicationOn, pathOf } = await openPublishingWorld();
const { portalApis } = world;

beforeEach(() => portalApis.requests.splice(0));
const addAccount = (format, details) => addApiAccount(manager, portalApis, format, details);
const callsTo = (pattern) => portalApis.requests.filter(({ line }) => pattern.test(line)).length;
const pricesAt = ({ format, accountId }) =>
  READERS[format](JSON.stringify(portalApis.adsOf(accountId))).map(({ price }) => price);
const untilReported = () => after().then(() => after());
const answerOnce = (pattern, status, body, headers = {}) =>
  portalApis.once(pattern, (reply) => reply.code(status).headers(headers).send(body));
const CREATION = /^POST .*\/(classifieds|ads)$/;

async function liveOn(format, details) {
  const [property, account] = [await addAd(), await addAccount(format, details)];
  await untilReported();
  return { property, account, publication: () => publicationOn(account, property) };
}

for (const format of ['aviv', 'ubiflow-api']) {
  describe(format, () => {
    test('an ad is live once the portal says so, follows its property, and is removed, all on one token', async () => {
      const [property, account] = [
        await addAd(),
        await addAccount(format, { portal: format === 'aviv' ? 'seloger' : 'leboncoin' }),
      ];
      await after();
      assertHas(await publicationOn(account, property), { state: 'pending', awaitsVerdict: true, receipt: 'sent' });
      await after();
      assertHas(await publicationOn(account, property), { state: 'live', receipt: 'confirmed' });
      await change(property, { price: 199000 }).then(untilReported);
      assert.deepEqual(pricesAt(account), ['199000']);
      await change(property, { status: 'sold' }).then(untilReported);
      assertHas(await publicationOn(account, property), { state: 'removed' });
      assert.deepEqual([pricesAt(account), callsTo(/token$/)], [[], 1]);
    });

    test('a repeated reference takes over the ad that the portal holds', async () => {
      const { property, account, publication } = await liveOn(format);
      await world.db.run(sql`update publications set remote_id = null`);
      await change(property, { price: 199000 }).then(untilReported);
      assert.deepEqual([pricesAt(account), (await publication()).state], [['199000'], 'live']);
    });

    test('an ad whose answer was lost is still taken down', async () => {
      portalApis.once(CREATION, (reply) => void reply.raw.destroy());
      const { property, account, publication } = await liveOn(format);
      assert.deepEqual([pricesAt(account), (await publication()).state], [['280000'], 'error']);
      await change(property, { status: 'sold' }).then(untilReported);
      assert.deepEqual([pricesAt(account), (await publication()).state], [[], 'removed']);
    });

    test('a refused ad shows the portal’s reason, and the others go', async () => {
      answerOnce(CREATION, 400, { errors: [{ name: 'postalcode', reason: 'Unknown' }] });
      await addAd();
      const { account } = await liveOn(format);
      const publications = await manager.list(`/publications?portalAccountId=${account.id}`);
      assert.deepEqual(publications.map(({ state }) => state).sort(), ['error', 'live']);
      const { id, error } = publications.find(({ state }) => state === 'error');
      assert.match(error, /postalcode: Unknown/);
      await manager.post(`/publications/${id}/retry`).then(untilReported);
      assert.equal(pricesAt(account).length, 2);
    });

    test('after a 429, no call leaves until the time asked for, even for a new change', async () => {
      const { property, account } = await liveOn(format);
      answerOnce(/^PUT/, 429, {}, { 'retry-after': '120' });
      await change(property, { price: 199000 }).then(() => after());
      const calls = callsTo(/./);
      await change(property, { price: 198000 }).then(() => after(115));
      assert.equal(callsTo(/./), calls);
      await after(10);
      assert.deepEqual(pricesAt(account), ['198000']);
    });

    test('a token that the portal no longer takes is renewed', async () => {
      const { property, account } = await liveOn(format);
      answerOnce(/^PUT/, 401);
      await change(property, { price: 199000 }).then(untilReported);
      assert.deepEqual([pricesAt(account), callsTo(/token$/)], [['199000'], 2]);
    });

    test('a test names a wrong secret, and settings are refused by field', async () => {
      const [sound, mistyped] = [await addAccount(format), await addAccount(format, { password: 'mauvais' })];
      assertHas(await manager.post(pathOf(sound, '/test')), { ok: true });
      assertHas(await manager.post(pathOf(mistyped, '/test')), { errorCode: 'login_refused' });
      await assertInvalid(addApiAccount(manager.attempt, portalApis, format, { accountId: null }), 'accountId');
      await assertInvalid(addApiAccount(manager.attempt, portalApis, format, { url: world.ftpPortal.url }), 'url');
      await assertInvalid(
        manager.attempt.patch(pathOf(sound), { signInUrl: sound.signInUrl.replace('http', 'https') }),
        'password',
      );
    });
  });
}

const siteStatesOf = ({ sites }) => Object.fromEntries(sites.map(({ name, state }) => [name, state]));

test('AVIV: a 412 is answered by reading the ad again', async () => {
  const { property, account } = await liveOn('aviv');
  answerOnce(/^PUT/, 412);
  await change(property, { price: 199000 }).then(untilReported);
  assert.deepEqual([pricesAt(account), callsTo(/^PUT/)], [['199000'], 2]);
});

test('AVIV: each site has its own status, over several pages, and an ad that none took is an error', async () => {
  const { account, publication } = await liveOn('aviv', { portal: 'belles-demeures' });
  assertHas(await publication(), { state: 'error' });
  assert.match((await publication()).error, /At least one picture/);
  const { items } = await manager.get(pathOf(account, '/sites'));
  await manager.patch(pathOf(account), { sites: items.slice(0, 2) }).then(untilReported);
  assertHas(await publication(), { state: 'live' });
  assert.deepEqual(siteStatesOf(await publication()), { SeLoger: 'live', 'Belles Demeures': 'error' });
});

test('AVIV: a site for shops leaves a flat out, until another site is chosen', async () => {
  const { account, publication } = await liveOn('aviv', { portal: 'seloger-bureaux-commerces' });
  assertHas(await publication(), { state: 'error', missing: ['type'] });
  await manager.patch(pathOf(account), { sites: [{ code: 'SL', name: 'SeLoger' }] }).then(untilReported);
  assertHas(await publication(), { state: 'live' });
});

test('Ubiflow: the manager chooses among its open portals, and sees each one’s status and link', async () => {
  const { property, account, publication } = await liveOn('ubiflow-api');
  const { items } = await manager.get(pathOf(account, '/sites'));
  assert.deepEqual(
    items.map(({ name }) => name),
    ['Leboncoin', 'Bien’ici', 'Meilleurs Agents', 'ParuVendu', 'Superimmo'],
  );
  await manager.patch(pathOf(account), { sites: items.slice(0, 3) }).then(untilReported);
  const { sites } = await publication();
  assert.deepEqual(siteStatesOf({ sites }), { Leboncoin: 'live', 'Bien’ici': 'error', 'Meilleurs Agents': 'pending' });
  assert.match(sites[0].url, /^https:\/\/portail\.example\//);
  assert.match(sites[1].detail, /photo/);
  await change(property, { photoKeys: [await addPhoto()] }).then(untilReported);
  assertHas(siteStatesOf(await publication()), { 'Bien’ici': 'live' });

  answerOnce(/portals/, 503);
  await assertRefused(manager.attempt.get(pathOf(account, '/sites')), 409, 'sites_unknown');
});
