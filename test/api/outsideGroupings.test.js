import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterEach, test } from 'node:test';
import { PORTAL_PASSWORD } from '../../dev/servers/portalFiles.js';
import { kyero } from '../../server/features/publishing/formats/kyero.js';
import { poliris } from '../../server/features/publishing/formats/poliris.js';
import { readStock } from '../../server/features/sharing/readers/index.js';
import { sql } from '../../server/platform/sql.js';
import { assertHas, assertInvalid, assertRefused } from '../support/assertions.js';
import { LAWFUL } from '../support/publishing.js';
import { addBuyer } from '../support/records.js';
import { fileOf, SAMPLE_ADS, sampleAd } from '../support/sampleAds.js';
import { addSharedFlat, VIEWING_TIME } from '../support/sharing.js';
import { BLURRED, openSharingWorld, seenBy } from '../support/sharingWorld.js';

const { world, holder, other, change, matchesOf } = await openSharingWorld();

afterEach(() => world.db.run(sql`delete from shared_feeds`));
const feedNow = () => world.settle().then(async () => (await other.get('/sharing')).feeds[0]);

test('a pulled file shows as shared in, and a broken one keeps the last good stock', async () => {
  const [kept, sold] = [sampleAd({ showExactAddress: true, bedrooms: 2 }), SAMPLE_ADS.land];
  let file = String(await fileOf(kyero, [kept, sold])).replace('<town>', '<notes>Vendeur pressé</notes><town>');
  const feedAddress = world.adFeeds.serve((_, reply) => (file === 503 ? reply.code(503).send() : file));
  const buyer = await addBuyer(other);
  const { id } = await other.post('/shared-feeds', { name: 'Côte de Jade', feedAddress, feeSharePct: 40 });
  assertHas(await feedNow(), { listingCount: 2, error: null, waiting: false });
  const [match] = await matchesOf(buyer);
  assertHas(match, { shared: true, holderName: 'Côte de Jade', score: 100 });
  const listing = await other.get(`/shared-listings/${match.propertyId}`);
  assertHas(listing, { ...BLURRED, reference: kept.reference, address: null, feeSharePct: 40 });
  assert.doesNotMatch(JSON.stringify(await world.db.all(sql`select * from shared_listings`)), /pressé/);
  assert.deepEqual([await seenBy(holder), await seenBy(other, 'direction=out')], [[], []]);
  await assertRefused(
    other.attempt.post('/viewing-requests', { propertyId: listing.id, start: VIEWING_TIME }),
    409,
    'holder_is_outside',
  );

  world.advance(61, 'minute');
  await feedNow();
  const matchings = await world.db.all(sql`select data from events where data ? 'propertyIds'`);
  assert.equal(matchings.length, 1, 'an unchanged file is not matched again');

  const stock = await seenBy(other);
  const breakages = [
    [file.slice(0, -200), /cut short at line/],
    ['', /neither a Poliris/],
    [503, /HTTP 503/],
    [file.replaceAll('EUR', 'GBP'), /cannot be read/],
  ];
  for (const [broken, error] of breakages) {
    file = broken;
    world.advance(61, 'minute');
    assert.match((await feedNow()).error, error);
    assert.deepEqual(await seenBy(other), stock);
  }
  assertHas((await feedNow()).problems[0], { reference: kept.reference, text: 'Price: not in euros.' });

  file = await fileOf(kyero, [{ ...kept, price: 320000 }]);
  await other.post(`/shared-feeds/${id}/pull`);
  assertHas(await feedNow(), { listingCount: 1, error: null, problems: [] });
  assert.deepEqual(await seenBy(other), [listing.id]);
  assertHas((await matchesOf(buyer))[0], { id: match.id, score: 80 });
  await other.delete(`/shared-feeds/${id}`);
  assert.deepEqual([await seenBy(other), await other.list('/matches')], [[], []]);
});

test('a Poliris zip is pulled by FTP or SFTP, with a login that is never shown', async () => {
  await assertInvalid(
    other.attempt.post('/shared-feeds', { name: 'Dossier', feedAddress: world.ftpPortal.url }),
    'feedAddress',
  );
  for (const server of [world.ftpPortal, world.sftpPortal]) {
    writeFileSync(
      join(server.homeOf('jade'), 'stock.zip'),
      await fileOf(poliris, [SAMPLE_ADS.sale, SAMPLE_ADS.rental]),
    );
    const access = { feedAddress: `${server.url}/stock.zip`, username: 'jade' };
    const { id } = await other.post('/shared-feeds', { name: 'Côte de Jade', ...access, password: 'périmé' });
    assert.match((await feedNow()).error, /password was refused/);
    await other.patch(`/shared-feeds/${id}`, { ...access, password: PORTAL_PASSWORD });
    assertHas(await feedNow(), { listingCount: 2, error: null });
    assertHas((await other.list('/shared-listings?transaction=rent'))[0], { price: 890, precision: 'commune' });
    assert.deepEqual(await seenBy(other, 'q=crebillon'), []);
    assert.ok(!JSON.stringify(await world.db.all(sql`select * from shared_feeds`)).includes(PORTAL_PASSWORD));
    const login = { url: access.feedAddress, username: 'jade', password: PORTAL_PASSWORD };
    assert.equal((await world.services.gateways.fileTransfer.fetch(login, 100)).failure.code, 'too_large');
    await other.delete(`/shared-feeds/${id}`);
  }
});

test('a grouping’s account sends only what is shared with groupings', async () => {
  const { feedUrl } = await holder.post('/portal-accounts', {
    name: 'Côte de Jade',
    format: 'poliris',
    forGrouping: true,
  });
  const sent = async () =>
    (await readStock(await world.stranger.get(new URL(feedUrl).pathname))).listings.map(({ reference }) => reference);
  await addSharedFlat(holder, LAWFUL);
  const wide = await addSharedFlat(holder, { ...LAWFUL, sharedScope: 'grouping' });
  await world.settle();
  assert.deepEqual(await sent(), [wide.reference]);
  await change(wide, { sharedScope: 'partners' });
  assert.deepEqual(await sent(), []);
});

test('a feed cannot take an agency’s id, and with it that agency’s listings', async () => {
  await addSharedFlat(holder);
  const feed = await other.post('/shared-feeds', {
    id: holder.agency.id,
    name: 'Sosie',
    feedAddress: world.adFeeds.serve(() => ''),
  });
  assert.notEqual(feed.id, holder.agency.id);
  assert.deepEqual(await seenBy(other), []);
});
