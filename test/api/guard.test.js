import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { after, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { createGuard } from '../../server/gateways/guard.js';
import { createHttpGateway } from '../../server/gateways/http.js';

const seen = [];
const server = createServer((request, response) => {
  const { pathname, searchParams } = new URL(request.url, 'http://site.test');
  seen.push({ path: pathname, method: request.method, ...request.headers });
  if (pathname === '/go')
    response.writeHead(Number(searchParams.get('status') ?? 302), { location: searchParams.get('to') ?? '/go' }).end();
  else if (pathname === '/bomb')
    response.writeHead(200, { 'content-encoding': 'gzip' }).end(gzipSync(Buffer.alloc(1e6)));
  else if (pathname === '/drip') {
    const timer = setInterval(() => response.write('.'), 10);
    response.on('close', () => clearInterval(timer));
  } else request.pipe(response);
}).listen(0, '127.0.0.1');
await once(server, 'listening');
after(() => server.close().closeAllConnections());

// Every name leads to the server above, and only two are allowed to.
const { request } = createHttpGateway(
  createGuard({ allowedPrivateHosts: ['site.test', 'other.test'] }, () => ['127.0.0.1']),
);
const urlOf = (host, path) => `http://${host}:${server.address().port}${path}`;

test('the guard gives public addresses, and private ones only where they are allowed', async () => {
  const resolve = (addresses, allowedPrivateHosts = []) =>
    createGuard({ allowedPrivateHosts }, () => addresses).resolve('Site.test');
  const refused = [
    '127.0.0.1',
    '10.1.2.3',
    '172.16.0.9',
    '192.168.1.1',
    '169.254.10.10',
    '100.64.0.1',
    '0.0.0.0',
    '224.0.0.1',
  ];
  for (const address of [
    ...refused,
    '::1',
    '::',
    'fd00::1',
    'fe80::1',
    '::ffff:10.0.0.1',
    '::7f00:1',
    '64:ff9b::a00:1',
    '2002:a00:1::',
  ])
    await assert.rejects(resolve([address]), { code: 'private_host' }, address);
  assert.equal(await resolve(['10.0.0.1', '51.15.1.1']), '51.15.1.1');
  assert.equal(await resolve(['2a01:e0a::1']), '2a01:e0a::1');
  assert.equal(await resolve(['10.0.0.1'], ['site.test']), '10.0.0.1');
  assert.equal(await resolve(['10.0.0.2', '10.0.0.1'], ['10.0.0.1']), '10.0.0.1');
});

test('a request goes to the address that was checked, with its body as given', async () => {
  const answer = await request({
    method: 'POST',
    url: urlOf('site.test', '/echo'),
    headers: { 'Content-Type': 'application/json' },
    body: ' é € ',
  });
  assert.deepEqual([answer.status, answer.body], [200, Buffer.from(' é € ')]);
  await assert.rejects(request({ url: urlOf('inside.test', '/secret') }), { code: 'private_host' });
});

test('each redirect is guarded, and takes no credential to another site', async () => {
  const go = (to, rest) => request({ url: urlOf('site.test', `/go?to=${to}`), headers: { 'X-Key': 'k' }, ...rest });
  await assert.rejects(go(urlOf('inside.test', '/secret')), { code: 'private_host' });
  await assert.rejects(go(urlOf('127.0.0.1', '/secret')), { code: 'private_host' });
  await assert.rejects(go('data:,text'), { code: 'bad_protocol' });
  assert.ok(seen.every(({ path }) => path !== '/secret'));
  await go('/echo');
  assert.equal(seen.at(-1)['x-key'], 'k');
  await go(urlOf('other.test', '/echo'));
  assert.equal(seen.at(-1)['x-key'], undefined);
  assert.equal((await go('/echo', { method: 'POST', body: 'a' })).status, 302);
  assert.equal(String((await go('/echo&status=307', { method: 'POST', body: 'a' })).body), 'a');
  await assert.rejects(request({ url: urlOf('site.test', '/go') }), { code: 'too_many_redirects' });
});

test('an answer that is too large or too slow is cut off', async () => {
  await assert.rejects(request({ url: urlOf('site.test', '/bomb'), maxBytes: 50_000 }), { code: 'too_large' });
  await assert.rejects(request({ url: urlOf('site.test', '/drip'), timeoutMs: 150 }), { code: 'timeout' });
});
