import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { readFeedItem } from '@linteau/core/prospecting/feedItems.js';
import { FEED_LIMITS, isFailing, MAPPED_FIELDS } from '@linteau/core/prospecting/feeds.js';
import { readFeed } from '../../server/features/prospecting/feeds/reading.js';
import { agencyContext } from '../../server/platform/context.js';
import { sql } from '../../server/platform/sql.js';
import { assertHas, assertInvalid, seeded } from '../support/assertions.js';
import { openTestWorld } from '../support/world.js';

const world = await openTestWorld();
const adOf = (externalId, more) => ({ externalId, title: 'Appartement T3 64,5 m²', price: 280_000, ...more });

async function feedOf(handler, settings, manager) {
  const client = manager ?? (await world.newManager());
  const feed = await client.post('/ad-feeds', {
    name: 'Pige',
    enabled: false,
    url: world.adFeeds.serve(handler),
    ...settings,
  });
  const path = `/ad-feeds/${feed.id}`;
  const ids = async () => (await client.list('/ads')).map(({ externalId }) => externalId).sort();
  return { manager: client, path, ids, pull: () => client.post(`${path}/pull`) };
}

test('a new pull adds nothing twice, keeps state, log and corrections, and records a price drop', async () => {
  let price = 280_000;
  const item = () =>
    adOf(7, { price, address: 'Nantes', phone: '06.39.98.00.01', postedAt: '2026-03-02T08:00:00+01:00' });
  const { manager, path, pull, ids } = await feedOf(() => [item(), adOf('7', { price: 1 })]);
  assertHas((await manager.post(`${path}/test`)).ads[0], { externalId: '7', type: 'flat', rooms: 3, surfaceM2: 64.5 });
  assert.deepEqual(await ids(), []);

  await pull();
  const [ad] = await manager.list('/ads?state=new&q=06%2039%2098');
  assertHas(ad, { sourceName: 'Pige', phone: '+33639980001', postedAt: '2026-03-02T07:00:00.000Z', log: [] });
  const worked = await manager.patch(`/ads/${ad.id}`, {
    state: 'contacted',
    note: 'Passé',
    address: '9 rue Voltaire, Nantes',
  });
  assertHas((await pull()).lastSuccess, { added: 0, updated: 0 });
  assert.deepEqual(await manager.list('/ads'), [worked]);

  price = 265_000;
  await manager.patch(path, { name: 'Pige Ouest' });
  assertHas((await pull()).lastSuccess, { added: 0, priceDrops: 1 });
  const [dropped] = await manager.list('/ads?priceDropped=true');
  assertHas(dropped, { id: ad.id, state: 'contacted', price, previousPrice: 280_000, address: worked.address });
  assert.deepEqual(
    dropped.log.map((entry) => [entry.event, entry.memberId]),
    [
      ['outcome', manager.member.id],
      ['priceDrop', null],
    ],
  );
});

test('the same home on two sources is flagged and not merged, and a neighbour is not', async () => {
  const first = await feedOf(() => [adOf(1, { address: '9 boulevard Saint-Aignan, 44100 Nantes' })]);
  const { manager } = first;
  const address = '9 bd St Aignan Nantes';
  const others = [adOf(1, { address, price: 275_000 }), adOf(2, { address, title: 'Studio 20 m²', price: 90_000 })];
  await first.pull();
  await (await feedOf(() => others, { name: 'Autre' }, manager)).pull();
  const twins = await manager.list('/ads?hasTwin=true');
  assert.deepEqual(
    [await first.ids(), twins.map(({ externalId }) => externalId)],
    [
      ['1', '1', '2'],
      ['1', '1'],
    ],
  );
  assert.deepEqual((await manager.get(`/ads/${twins[0].id}/insight`)).twins, [twins[1]]);
});

test('a field map reads a provider’s shape, by page, offset or cursor', async () => {
  const all = [1, 2, 3, 4, 5].map((ref) => ({
    ref,
    label: 'Maison',
    cost: { value: '300 000 €' },
    where: [{ zip: 1400 }],
  }));
  const from = (start) => ({ data: { items: all.slice(start, start + 2), next: start < 3 ? `c${start + 2}` : null } });
  const fieldMap = { externalId: 'ref', title: 'label', price: 'cost.value', postcode: 'where.0.zip' };
  for (const [settings, handler] of [
    [{ paging: 'page' }, ({ query }) => from(Math.min(query.page - 1, 2) * 2)],
    [
      { paging: 'offset', pageParameter: 'from', requestBody: '{"size":2}' },
      ({ body }) => body.size && from(body.from),
    ],
    [{ paging: 'cursor', cursorPath: 'data.next' }, ({ query }) => from(Number(query.cursor?.slice(1) ?? 0))],
  ]) {
    const { manager, pull } = await feedOf(handler, { itemsPath: 'data.items', fieldMap, ...settings });
    assertHas((await pull()).lastSuccess, { read: 5, added: 5 });
    assertHas((await manager.list('/ads'))[0], { price: 300_000, address: '01400', type: 'house', rooms: null });
  }
});

test('a CSV feed loads as a spreadsheet saves it', async () => {
  const text =
    'Référence;Titre;Prix;Téléphone;Date\r\nA1;"Maison; cour";250 000;639980001;03/02/2026\r\nA2;Un;deux;1;2;3\r\n';
  const { manager, pull } = await feedOf(() => Buffer.from(text, 'latin1'));
  assertHas((await pull()).lastSuccess, { added: 1, faults: [{ rank: 2, field: null, skipped: true }] });
  assertHas((await manager.list('/ads'))[0], {
    title: 'Maison; cour',
    price: 250_000,
    phone: '+33639980001',
    postedAt: '2026-02-03T11:00:00.000Z',
  });
});

test('a partly malformed feed keeps what can be read, and says what it skipped', async () => {
  const { pull, ids } = await feedOf(() => [
    null,
    adOf(1, { price: 'cher' }),
    adOf(2, { phone: '12', price: null, description: 'Agences s’abstenir\u0000' }),
    adOf(3, { title: {} }),
    adOf(4, { phone: 'hidden' }),
  ]);
  const { skipped, faults } = (await pull()).lastSuccess;
  assert.deepEqual(
    [skipped, faults.map(({ rank, field }) => `${rank} ${field}`)],
    [3, ['1 externalId', '2 price', '3 phone', '4 title']],
  );
  assert.deepEqual(await ids(), ['2', '4']);
});

test('a feed that fails on its second page keeps the first, and says why', async () => {
  let second = () => [];
  const { pull, ids } = await feedOf(({ query }, reply) => (query.page === '1' ? [adOf(1)] : second(reply, query)), {
    paging: 'page',
  });
  const { lastSuccess } = await pull();
  for (const [code, answer] of Object.entries({
    refused: (reply) => reply.code(503).send(),
    keyRefused: (reply) => reply.code(401).send(),
    unreachable: (reply) => reply.hijack().raw.destroy(),
    brokenJson: () => '[{"externalId":',
    noList: () => ({ error: 'quota' }),
    noHeader: () => '<html>Connexion</html>',
    too_large: () => Buffer.alloc((FEED_LIMITS.megabytes + 1) * 2 ** 20),
    endless: (reply, { page }) => [adOf(1, { page })],
  })) {
    second = answer;
    const feed = await pull();
    assert.deepEqual(
      [feed.lastError?.code, feed.lastSuccess, isFailing(feed), await ids()],
      [code, lastSuccess, true, ['1']],
    );
  }
});

test('an answer that never ends is given up at the deadline', async () => {
  const url = world.adFeeds.serve((request, reply) => reply.hijack().raw.write('['));
  const ctx = await agencyContext(world.services, world.db, (await world.newManager()).agency.id);
  assert.equal((await readFeed(ctx, { url }, { seconds: 0.2, take: assert.fail })).failure.code, 'timeout');
});

test('the server pulls on a schedule, until the feed is paused', async () => {
  let pulls = 0;
  const { manager, path, ids } = await feedOf(() => [adOf((pulls += 1))], { enabled: true });
  for (const [minutes, expected] of [
    [1, ['1']],
    [30, ['1']],
    [31, ['1', '2']],
  ]) {
    world.advance(minutes, 'minute');
    await world.settle();
    assert.deepEqual(await ids(), expected);
  }
  await manager.patch(path, { enabled: false });
  world.advance(2, 'hour');
  await world.settle();
  assert.equal(pulls, 2);
});

test('a key is sent, is never shown or stored in clear, and does not follow the feed to another host', async () => {
  const answer = ({ headers }) => [adOf(headers['x-api-key'].length)];
  const { manager, path, pull, ids } = await feedOf(answer, { apiKey: 'sesame-44', keyName: 'X-API-Key' });
  const seen = JSON.stringify([await pull(), await world.db.all(sql`select * from ad_feeds`)]);
  assert.deepEqual([seen.includes('sesame'), await ids()], [false, ['9']]);
  await assertInvalid(manager.attempt.patch(path, { url: world.smsGateway.url }), 'apiKey');
});

test('any item is read or skipped, and a title gives only what it states', () => {
  const source = { sourceName: 'Pige', timeZone: 'Europe/Paris' };
  const anyItem = fc.record(Object.fromEntries(MAPPED_FIELDS.map((field) => [field, fc.jsonValue()])), {
    requiredKeys: [],
  });
  fc.assert(
    fc.property(anyItem, fc.boolean(), (item, isNamed) => {
      const { ad, skippedFor } = readFeedItem({ ...item, ...(isNamed && adOf(1)) }, source);
      assert.ok(skippedFor ?? (ad.externalId && ad.title));
    }),
    seeded(),
  );
  for (const [title, stated] of [
    ['Vends maison 5 pièces 120 m², terrain 800 m²', { type: 'house', rooms: 5, surfaceM2: null }],
    ['Maison avec jardin de 300 m2', { surfaceM2: null }],
    ['Beau T4 105 m² avec garage', { type: null, rooms: 4, surfaceM2: 105 }],
    ['Terrain 1 200 m²', { type: 'land', surfaceM2: 1200 }],
  ])
    assertHas(readFeedItem(adOf(1, { title }), source).ad, stated);
});
