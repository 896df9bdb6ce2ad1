import assert from 'node:assert/strict';
import { test } from 'node:test';
import { seedSampleNetwork } from '../../dev/sample/index.js';
import { ROUTES } from '../../server/app.js';
import { assertRefused } from '../support/assertions.js';
import { furnishedAgency } from '../support/furnishedAgency.js';
import { linkFieldsOf, nameOf, requestFor, rowsOf, send } from '../support/routeTable.js';
import { openTestWorld } from '../support/world.js';

const world = await openTestWorld();
const { people } = await seedSampleNetwork(world);
const outsider = await furnishedAgency(world);
const theirs = await rowsOf(world.db, people.claire.agency.id);
const ownRows = await rowsOf(world.db, outsider.agency.id);

const UUID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
const secrets = [
  ...new Set(JSON.stringify(theirs).match(UUID)),
  'erdre.example',
  'courriel.example',
  'Le Goff',
  'Dervallières',
];

function assertNothingOfTheirs({ status, body }, request) {
  assert.ok(status < 500, `answered ${status}`);
  const text = Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);
  assert.deepEqual(
    secrets.filter((secret) => text.includes(secret) && !JSON.stringify(request).includes(secret)),
    [],
  );
}

for (const route of ROUTES.filter(({ access }) => access !== 'public')) {
  const ownRequest = requestFor(route, { pathRows: theirs, ownRows: theirs });

  test(`${nameOf(route)} needs a sign-in${route.access === 'manager' ? ', as a manager' : ''}`, async () => {
    assert.ok(ownRequest, 'the sample network needs a record for this route');
    await assertRefused(send(world.stranger, route, ownRequest), 401, 'sign_in_required');
    if (route.access === 'manager') await assertRefused(send(people.karim, route, ownRequest), 403, 'managers_only');
  });
  if (route.url === '/auth/sign-out') continue;

  test(`${nameOf(route)} gives a second agency nothing of the first`, async () => {
    const request = requestFor(route, { pathRows: theirs, ownRows }) ?? ownRequest;
    const answer = await send(outsider, route, request);
    assertNothingOfTheirs(answer, request);
    if (route.url.includes(':')) await assertRefused(answer, 404, 'not_found');

    for (const field of linkFieldsOf(route)) {
      const linked = requestFor(route, { pathRows: ownRows, ownRows, links: { [field]: theirs } });
      if (!linked) continue;
      const attempt = await send(outsider, route, linked);
      assertNothingOfTheirs(attempt, linked);
      if (route.method !== 'GET') assert.ok(attempt.status >= 400, `${field} took another agency's record`);
    }
  });
}

test('none of those requests changed anything of the first agency', async () => {
  assert.deepEqual(await rowsOf(world.db, people.claire.agency.id), theirs);
});
