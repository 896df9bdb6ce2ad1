import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fileForm } from '../../dev/backend/client.js';
import { picturesOf } from '../../dev/sample/pictures.js';
import { ROUTES } from '../../server/app.js';
import { assertRefused } from '../support/assertions.js';
import { furnishedAgency } from '../support/furnishedAgency.js';
import { LAWFUL, unzip } from '../support/publishing.js';
import { addBuyer, addFlat, addSeller } from '../support/records.js';
import { linkFieldsOf, nameOf, requestFor, rowsOf, send } from '../support/routeTable.js';
import { addSharedFlat, askForViewing, makeGrouping, makePartners, VIEWING_TIME } from '../support/sharing.js';
import { openTestWorld } from '../support/world.js';

const SECRET = 'Zxqsecret';
const PIN = { lat: 47.213771, lng: -1.560913 };
const MARKERS = [SECRET, '639987711', '639987722', '47.21377', '1.56091', '4.3719283', '299871', '2097-11-23'];

const world = await openTestWorld();
const holder = await furnishedAgency(world);
const upload = async (number) => (await holder.post('/media', fileForm((await picturesOf('land', number))[0]))).key;
const [photoKey, privateKey] = [await upload(1), await upload(2)];

const seller = await addSeller(holder, {
  ...{ name: SECRET, email: `${SECRET}@example.org`, postalAddress: SECRET, notes: SECRET },
  ...{ phone: '06 39 98 77 11', fax: '06 39 98 77 22', consentEmail: true },
});
const property = await addSharedFlat(
  holder,
  {
    ...LAWFUL,
    ...PIN,
    sharedScope: 'grouping',
    price: 299871,
    address: `3 rue ${SECRET}, 44000 Nantes`,
    photoKeys: [photoKey],
  },
  {
    sellerContactId: seller.id,
    coSellerContactIds: [(await addSeller(holder, { name: `Co ${SECRET}` })).id],
    feePct: 4.3719283,
    endDate: '2097-11-23',
  },
);
const about = { propertyId: property.id, contactId: seller.id };
await holder.patch(`/properties/${property.id}`, { price: 280000 });
await holder.post(`/contacts/${seller.id}/calls`, { note: SECRET });
await holder.post('/tasks', { ...about, title: SECRET, note: SECRET, dueAt: VIEWING_TIME });
await holder.post('/appointments', {
  ...about,
  kind: 'viewing',
  start: VIEWING_TIME,
  end: VIEWING_TIME,
  note: SECRET,
  place: SECRET,
});
await holder.post('/messages', { contactIds: [seller.id], channel: 'email', subject: SECRET, body: SECRET });
await holder.post('/seller-reports', { propertyId: property.id });
await addBuyer(holder, { name: SECRET });
await addFlat(holder, { title: SECRET, sharedScope: 'grouping', photoKeys: [privateKey] });
const outlets = [];
for (const format of ['poliris', 'kyero', 'trovit', 'ubiflow'])
  outlets.push(await holder.post('/portal-accounts', { name: format, format, forGrouping: true }));

const [partner, member, former, stranger] = [
  await world.newManager(),
  await world.newManager(),
  await world.newManager(),
  await world.newManager(),
];
await makePartners(holder, partner);
await makeGrouping(holder, member);
const ended = await makePartners(holder, former);
const callers = { partner, member, former, stranger };
for (const caller of Object.values(callers))
  caller.buyer = await addBuyer(caller, { name: 'Wvkbuyer', notes: 'Wvkbuyer' });
await world.settle();
for (const caller of [partner, former]) await askForViewing(caller, property, { contactId: caller.buyer.id });
await holder.delete(`/partners/${ended.id}`);

/** The holder's rows, the marked ones first, less those of its agreements with a caller, which are the caller's to end. */
async function holdersRows() {
  const rank = (row) => Number(![property.id, seller.id, privateKey].some((id) => JSON.stringify(row).includes(id)));
  const rows = Object.entries(await rowsOf(world.db, holder.agency.id)).map(([table, all]) => [
    table,
    all.filter((row) => row.partner_agency_id !== partner.agency.id).sort((left, right) => rank(left) - rank(right)),
  ]);
  return Object.fromEntries(rows);
}

function assertClean({ body }, markers, what) {
  const bytes = Buffer.isBuffer(body) ? body : Buffer.from(JSON.stringify(body));
  const text = String(bytes.indexOf('PK') === 0 ? Object.values(unzip(bytes)) : bytes)
    .replace(/:\d\d\.\d{3}Z/g, '')
    .toLowerCase();
  assert.deepEqual(
    markers.filter((marker) => text.includes(marker.toLowerCase())),
    [],
    what,
  );
  return text;
}

/** Each route on the rows `theirs`, named in its path and in each of its links. */
function* requestsOn(theirs, ownRows) {
  for (const route of ROUTES.filter(({ url, access }) => access !== 'public' && url !== '/auth/sign-out')) {
    const plain = requestFor(route, { pathRows: theirs, ownRows: theirs });
    if (plain) yield { route, request: plain, namesTheirs: route.url.includes(':') };
    for (const field of linkFieldsOf(route)) {
      const request = requestFor(route, { pathRows: ownRows, ownRows, links: { [field]: theirs } });
      if (request) yield { route, request, namesTheirs: true };
    }
  }
}

const theirs = await holdersRows();

test('the markers are all there for the holder', () => {
  assert.deepEqual(
    MARKERS.filter((marker) => !JSON.stringify(theirs).includes(marker)),
    [],
  );
});

for (const [who, caller] of Object.entries(callers)) {
  const isAllied = caller === partner || caller === member;

  test(`${who}: no route gives a private field, and every write on the holder’s records is refused`, async () => {
    for (const url of [`/shared-listings/${property.id}`, `/media/${photoKey}`])
      assert.equal((await caller.attempt.get(url)).status, isAllied ? 200 : 404, url);
    for (const url of ['/shared-listings', '/shared-listing-map', `/matches?contactId=${caller.buyer.id}`])
      assert.equal((await caller.list(url)).length, Number(isAllied), url);
    for (const url of [`/properties/${property.id}`, `/media/${privateKey}`])
      await assertRefused(caller.attempt.get(url), 404, 'not_found');
    const aroundPin = { south: PIN.lat - 1e-4, north: PIN.lat + 1e-4, west: PIN.lng - 1e-4, east: PIN.lng + 1e-4 };
    for (const probe of [{ q: SECRET }, { q: 'rue' }, aroundPin])
      assert.deepEqual(await caller.list(`/shared-listings?${new URLSearchParams(probe)}`), []);

    for (const { route, request, namesTheirs } of requestsOn(theirs, await rowsOf(world.db, caller.agency.id))) {
      // Asking for a viewing is the one thing that an ally may do.
      if (isAllied && nameOf(route) === 'POST /viewing-requests') continue;
      const answer = await send(caller, route, request);
      assertClean(answer, MARKERS, nameOf(route));
      assert.ok(answer.status < 500, nameOf(route));
      if (route.method !== 'GET' && namesTheirs) assert.ok(answer.status >= 400, nameOf(route));
    }
    assert.deepEqual(await holdersRows(), theirs);
  });
}

test('no feed and no page gives a private field', async () => {
  const { pageUrl, jsonFeedUrl, kyeroFeedUrl } = await holder.get('/website');
  const urls = [
    pageUrl,
    jsonFeedUrl,
    kyeroFeedUrl,
    ...outlets.map(({ feedUrl }) => feedUrl),
    `/listings/${property.id}`,
  ];
  for (const url of urls) {
    const answer = await world.stranger.attempt.get(new URL(url, pageUrl).pathname);
    assert.ok(assertClean(answer, MARKERS, url).includes(property.id), url);
  }
});

test('the holder learns nothing of the others’ buyers', async () => {
  const markers = ['Wvkbuyer', ...Object.values(callers).map(({ buyer }) => buyer.id)];
  const partnersRows = await rowsOf(world.db, partner.agency.id);
  assert.equal((await holder.list(`/viewing-requests?propertyId=${property.id}`)).length, 2);
  for (const { route, request } of [...requestsOn(theirs, theirs), ...requestsOn(partnersRows, theirs)]) {
    if (route.method === 'GET') assertClean(await send(holder, route, request), markers, nameOf(route));
  }
});
