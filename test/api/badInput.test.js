import assert from 'node:assert/strict';
import { test } from 'node:test';
import { z } from 'zod';
import { seedSampleNetwork } from '../../dev/sample/index.js';
import { ROUTES } from '../../server/app.js';
import { assertInvalid, assertRefused } from '../support/assertions.js';
import { FLAT } from '../support/records.js';
import { nameOf, requestFor, rowsOf, send } from '../support/routeTable.js';
import { openTestWorld } from '../support/world.js';

const world = await openTestWorld();
const { claire } = (await seedSampleNetwork(world)).people;
const rows = await rowsOf(world.db, claire.agency.id);

const AWKWARD = [
  null,
  '',
  ' ',
  'a\u0000b',
  '\ud800',
  "'; --",
  'constructor',
  '0000-00-00',
  '9999-12-31',
  1e308,
  -1,
  0.5,
  2 ** 31,
  true,
  [],
  [null],
  [[{}]],
  {},
  { lat: 'x' },
];

for (const route of ROUTES.filter(({ body, query }) => body ?? query)) {
  test(`no value causes a 500 on ${nameOf(route)}`, async () => {
    const valid = requestFor(route, { pathRows: rows, ownRows: rows }) ?? { url: `${route.url}?`, body: {} };
    const { properties = {} } = z.toJSONSchema(route.body ?? route.query, { io: 'input', unrepresentable: 'any' });
    for (const field of Object.keys(properties)) {
      for (const value of AWKWARD) {
        const [path, query] = valid.url.split('?');
        const url = `${path}?${new URLSearchParams({ ...Object.fromEntries(new URLSearchParams(query)), [field]: value })}`;
        const { status } = await send(
          claire,
          route,
          route.body ? { url: path, body: { ...valid.body, [field]: value } } : { url },
        );
        assert.ok(status < 500, `${field} = ${JSON.stringify(value)}: ${JSON.stringify(world.logs.at(-1))}`);
      }
    }
  });
}

const asJson = { 'content-type': 'application/json' };

test('bodies that are too large, too deep or not JSON are refused with the reason', async () => {
  await assertRefused(
    claire.attempt.post('/properties', { ...FLAT, description: 'x'.repeat(1_100_000) }),
    413,
    'too_large',
  );
  await assertRefused(
    claire.attempt.post('/properties', `${'['.repeat(100_000)}${']'.repeat(100_000)}`, asJson),
    400,
    'too_deep',
  );
  await assertRefused(claire.attempt.post('/properties', '{"type":', asJson), 400, 'unreadable_request');
  await assertRefused(
    claire.attempt.post('/properties', '<a/>', { 'content-type': 'text/xml' }),
    415,
    'unsupported_type',
  );
  await assertInvalid(claire.attempt.post('/properties', '[]', asJson), 'request');
});

test('a path or a cursor that names nothing is refused', async () => {
  await assertRefused(claire.attempt.get('/properties/12'), 404, 'not_found');
  await assertRefused(claire.attempt.get('/properties/%E0%A4%A'), 400, 'unreadable_request');
  await assertRefused(
    claire.attempt.get(`/properties?cursor=${Buffer.from('a\x1fb').toString('base64url')}`),
    400,
    'invalid_input',
  );
  await assertInvalid(claire.attempt.get('/properties?limit=201'), 'limit');
});

test('a refusal names its field, in the language asked for', async () => {
  const attempt = (language) =>
    claire.attempt.post('/properties', { ...FLAT, price: 0 }, { 'accept-language': language });
  assert.equal((await attempt('de')).body.message, 'Price: must be at least 1.');
  assert.equal((await attempt('en;q=0.5, fr-FR')).body.message, 'Prix\u00a0: au minimum 1.');
});
