import assert from 'node:assert/strict';
import { createHmac } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { beforeEach, test } from 'node:test';
import { fileForm } from '../../dev/backend/client.js';
import { picturesOf } from '../../dev/sample/pictures.js';
import { audienceOf } from '../../server/features/publishing/audience.js';
import { inAgency } from '../../server/platform/context.js';
import { assertHas, assertRefused } from '../support/assertions.js';
import { onBothApis } from '../support/bothApis.js';
import { FEE_SCHEDULE, LAWFUL, parseXml } from '../support/publishing.js';
import { addAvailableFlat, addFlat } from '../support/records.js';
import { AWKWARD_TEXT } from '../support/sampleAds.js';

const pathOf = (url) => url.replace(new URL(url).origin, '');

await onBothApis((world) => {
  let manager;
  beforeEach(async () => (manager = await world.newManager(FEE_SCHEDULE)));

  const settled = (answer) => world.settle().then(() => answer);
  const addAd = (facts) => addAvailableFlat(manager, { ...LAWFUL, ...facts }).then(settled);
  const change = ({ id }, changes) => manager.patch(`/properties/${id}`, changes).then(settled);
  const visit = (path, headers) => world.stranger.attempt.get(path, undefined, headers);
  const feed = (file = 'listings.json', headers = {}) =>
    visit(`/feeds/${manager.agency.websiteFeedToken}/${file}`, headers);

  test('the website’s publication is in error, then live, then removed', async () => {
    const property = await addAd({ energyClass: null });
    const publication = async () => (await manager.list(`/publications?propertyId=${property.id}`))[0];
    assertHas(await publication(), { target: 'website', state: 'error', error: 'Missing: Energy class' });
    assert.equal((await manager.get('/today')).blockedAdCount, 1);
    await change(property, { energyClass: 'C' });
    assertHas(await publication(), { state: 'live', error: null });
    await change(property, { status: 'sold' });
    assertHas(await publication(), { state: 'removed' });
  });

  // Feeds and pages exist only on the real server.
  if (!world.db) return;

  test('the feeds follow each change, with an ETag, and drop a sold property before any job has run', async () => {
    const property = await addAd();
    const first = await feed();
    assertHas(first.body.items[0], {
      id: property.id,
      price: 280000,
      address: null,
      title: 'Appartement 3\u00a0pièces, 64,5\u00a0m²',
    });
    const cached = { 'if-none-match': first.headers.etag };
    assert.equal((await feed('listings.json', cached)).status, 304);

    const kyeroDate = async () => parseXml((await feed('kyero.xml')).body).root.property[0].date;
    const before = await kyeroDate();
    await change(property, { price: 275000 });
    assert.equal((await feed('listings.json', cached)).body.items[0].price, 275000);
    assert.ok((await kyeroDate()) > before);

    await manager.patch(`/properties/${property.id}`, { status: 'sold' });
    assert.deepEqual((await feed()).body, { items: [] });
  });

  test('a replaced token closes the old address', async () => {
    const { jsonFeedUrl } = await manager.post('/website/token');
    await assertRefused(feed(), 404, 'not_found');
    assert.equal((await visit(pathOf(jsonFeedUrl))).status, 200);
  });

  test('a photo’s address is stable, and closes with the ad, as does the page', async () => {
    const [shown, other] = await Promise.all(
      (await picturesOf('flat', 0)).slice(0, 2).map((bytes) => manager.post('/media', fileForm(bytes))),
    );
    const property = await addAd({ photoKeys: [shown.key] });
    const [{ url, photos }] = (await feed()).body.items;
    await change(property, { price: 1000 });
    assert.deepEqual((await feed()).body.items[0].photos, photos);
    assert.equal((await visit(pathOf(photos[0]))).headers['content-type'], 'image/jpeg');
    assert.equal((await visit(pathOf(photos[0]).replace(shown.key, other.key))).status, 404);

    await change(property, { status: 'withdrawn' });
    assert.equal((await visit(pathOf(photos[0]))).status, 404);
    const gone = await visit(pathOf(url));
    assert.equal(gone.status, 404);
    assert.match(String(gone.body), /Ce bien n’est plus proposé/);
  });

  test('pages keep text as text, carry schema.org markup, set no cookie and may be framed', async () => {
    const property = await addAd({ title: AWKWARD_TEXT, description: AWKWARD_TEXT });
    const draft = await addFlat(manager, LAWFUL);
    assert.equal((await visit(`/listings/${draft.id}`)).status, 404);
    const data = [];
    for (const path of [`/listings/${property.id}`, `/agencies/${manager.agency.id}/listings`]) {
      const { headers, body } = await visit(path);
      assert.doesNotMatch(String(body), /<script>|Crébillon|47\.2138/);
      assert.match(String(body), /&lt;script&gt;[^]*Classe énergie D/);
      assert.match(headers['content-security-policy'], /^default-src 'none'/);
      assert.doesNotMatch(JSON.stringify(headers), /cookie|frame/);
      data.push(JSON.parse(/ld\+json">(.*?)<\/script>/s.exec(body)[1]));
    }
    assert.deepEqual(
      [data[0]['@type'], data[0].name, data[0].offers.price],
      ['RealEstateListing', property.title, 280000],
    );
    assert.deepEqual(
      data[1].itemListElement.map(({ url }) => url),
      [data[0].url],
    );
  });

  test('the list is filtered and paged', async () => {
    await Promise.all(
      Array.from({ length: 26 }, (_, index) =>
        addAvailableFlat(manager, { ...LAWFUL, type: index ? 'flat' : 'house' }),
      ),
    );
    await world.settle();
    const cardsOf = (html) => html.split('class="card"').length - 1;
    const first = String((await visit(`/agencies/${manager.agency.id}/listings?type=flat&embed=1`)).body);
    const next = /rel="next" href="([^"]+)"/.exec(first)[1].replaceAll('&amp;', '&');
    const second = String((await visit(pathOf(next))).body);
    assert.deepEqual([cardsOf(first), cardsOf(second)], [24, 1]);
    assert.doesNotMatch(second, /<header>|rel="next"/);
  });

  test('a visitor counts once a day and a robot never, and a draft’s views are not reported', async () => {
    const [property, draft] = [await addAd(), await addFlat(manager)];
    for (const [address, agent] of [
      [1, 'Firefox'],
      [1, 'Firefox'],
      [2, 'Safari'],
      [3, 'Googlebot/2.1'],
    ]) {
      await visit(`/listings/${property.id}`, { 'x-forwarded-for': `203.0.113.${address}`, 'user-agent': agent });
    }
    const audience = ({ id }, to = '2199-01-01') =>
      inAgency(world.services, manager.agency.id, (ctx) => audienceOf(ctx, id, { from: '2020-01-01', to }));
    assert.deepEqual(await audience(property), { views: 2, shownOn: ['Site de l’agence'] });
    assert.equal((await audience(property, '2020-01-02')).views, 0);
    assert.deepEqual(await audience(draft), { views: null, shownOn: [] });
  });

  test('the webhook is signed, names each change, and is tried again after a failure', async (t) => {
    const calls = [];
    const site = createServer(async (request, response) => {
      calls.push({ signature: request.headers['linteau-signature'], body: await text(request) });
      response.writeHead(calls.length === 1 ? 503 : 204, { connection: 'close' }).end();
    });
    t.after(() => site.close());
    await once(site.listen(0, '127.0.0.1'), 'listening');
    const { webhookSecret } = await manager.patch('/website', {
      webhookUrl: `http://127.0.0.1:${site.address().port}/linteau`,
    });

    const property = await addAd();
    assert.match((await manager.get('/today')).webhookError, /HTTP 503/);
    world.advance(1, 'minute');
    await world.settle();
    await change(property, { price: 1000 });
    await change(property, { status: 'sold' });
    assertHas(await manager.post('/website/test'), { ok: true });
    assert.deepEqual(
      calls.map(({ body }) => JSON.parse(body).changes[0]?.change),
      ['published', 'published', 'updated', 'removed', undefined],
    );
    for (const { signature, body } of calls) {
      const [, seconds, digest] = /^t=(\d+),v1=(\w+)$/.exec(signature);
      assert.equal(digest, createHmac('sha256', webhookSecret).update(`${seconds}.${body}`).digest('hex'));
    }
    assert.equal((await manager.get('/today')).webhookError, null);
  });
});
