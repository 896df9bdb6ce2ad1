import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { bestScore, MATCH_THRESHOLD } from '@linteau/core/matching.js';
import { fileForm } from '../../dev/backend/client.js';
import { picturesOf } from '../../dev/sample/pictures.js';
import { sql } from '../../server/platform/sql.js';
import { assertHas, assertInvalid, assertRefused, seeded } from '../support/assertions.js';
import { importFile } from '../support/imports.js';
import { addAvailableFlat, addBuyer, addFlat, addMandate, GRASLIN } from '../support/records.js';
import { addSharedFlat, askForViewing, makeGrouping, makePartners, VIEWING_TIME } from '../support/sharing.js';
import { BLURRED, openSharingWorld, seenBy } from '../support/sharingWorld.js';

const { world, holder, other, change, matchesOf } = await openSharingWorld();
const [PHOTO] = await picturesOf('land', 0);

const idsOf = (records) => records.map(({ id }) => id);
const accept = (client, { code }) => client.attempt.post('/partners/accept', { code });
const openTasksOf = async (client) =>
  (await client.list('/tasks?state=open')).filter(({ sourceRef }) => sourceRef.startsWith('viewing'));

describe('partners and groupings', () => {
  test('a code works once, for another agency’s manager, within seven days', async () => {
    const once = { 'x-request-id': randomUUID() };
    const invite = await holder.post('/partners/invites', { feeSharePct: '37,5' }, once);
    assert.deepEqual(await holder.post('/partners/invites', { feeSharePct: '37,5' }, once), invite);
    assert.deepEqual(
      await world.db.all(sql`select key from request_answers where answer like ${`%${invite.code}%`}`),
      [],
    );
    const [spare, withdrawn] = [await holder.post('/partners/invites'), await holder.post('/partners/invites')];
    await holder.delete(`/sharing-invites/${withdrawn.id}`);

    await assertRefused(accept(holder, invite), 409, 'sharing_code_own');
    await assertRefused(accept(other, withdrawn), 400, 'sharing_code_unknown');
    const terms = await other.post('/partners/preview', { code: invite.code.toLowerCase().replace('-', ' ') });
    assertHas(terms, { kind: 'partner', name: 'Titulaire', feeSharePct: 37.5 });
    const tries = await Promise.all([accept(other, invite), accept(other, invite)]);
    assert.deepEqual(tries.map(({ body }) => body.code).sort(), ['sharing_code_used', undefined]);
    assert.deepEqual(await other.list('/partners'), [terms]);
    assert.deepEqual(await holder.list('/partners'), [{ ...terms, name: 'Voisine' }]);
    await assertRefused(accept(other, spare), 409, 'already_partners');
    world.advance(7, 'day');
    await assertRefused(accept(other, spare), 409, 'sharing_code_expired');
  });

  test('a grouping sees only what is shared that widely, and a partner’s own terms come first', async () => {
    const partner = await world.newManager();
    const grouping = await makeGrouping(holder, other, partner);
    const partnership = await makePartners(partner, holder);
    const [narrow, wide] = [await addSharedFlat(holder), await addSharedFlat(holder, { sharedScope: 'grouping' })];
    const third = await addSharedFlat(other, { sharedScope: 'grouping' });
    assert.deepEqual(await seenBy(other), [wide.id]);
    assert.deepEqual(await seenBy(partner), idsOf([third, wide, narrow]));
    assert.deepEqual(await seenBy(partner, `through=${partnership.id}`), idsOf([wide, narrow]));
    await assertRefused(other.attempt.get(`/shared-listings/${narrow.id}`), 404, 'not_found');
    assertHas(await other.get(`/shared-listings/${wide.id}`), {
      feeSharePct: 40,
      through: { id: grouping.id, kind: 'grouping', name: 'Loire Océan' },
    });
    assert.deepEqual(
      (await partner.list('/shared-listings')).map(({ feeSharePct }) => feeSharePct),
      [40, 50, 50],
    );
  });

  test('the founder runs a grouping until it leaves, and the last to leave ends it', async () => {
    const third = await world.newManager({ name: 'Zénith' });
    const { id, members } = await makeGrouping(holder, other, third);
    await addSharedFlat(holder, { sharedScope: 'grouping' });
    await assertRefused(other.attempt.post(`/groupings/${id}/invites`), 403, 'grouping_runner_only');
    await assertRefused(other.attempt.delete(`/grouping-members/${members[2].id}`), 403, 'grouping_runner_only');
    const invite = await holder.post(`/groupings/${id}/invites`);
    await assertRefused(accept(other, invite), 409, 'already_in_grouping');

    await holder.delete(`/grouping-members/${members[2].id}`);
    assert.deepEqual(await seenBy(third), []);
    await holder.delete(`/grouping-members/${members[0].id}`);
    assert.deepEqual(await seenBy(other), []);
    await assertRefused(accept(third, invite), 400, 'sharing_code_unknown');
    assertHas(await other.patch(`/groupings/${id}`, { feeSharePct: 45 }), { feeSharePct: 45 });
    await other.delete(`/grouping-members/${members[1].id}`);
    assert.deepEqual(await world.db.all(sql`select id from groupings where id = ${id}`), []);
  });
});

describe('what is shared', () => {
  test('only advertised properties, to search, filter and map, with their holder and its agent', async () => {
    await makePartners(holder, other);
    await addAvailableFlat(holder);
    await addMandate(holder, await addFlat(holder, { sharedScope: 'partners' }));
    await addFlat(holder, { sharedScope: 'partners', status: 'underOffer' });
    const flat = await addSharedFlat(holder, { title: 'Sous les toits' });
    const house = await addSharedFlat(holder, {
      type: 'house',
      price: 450000,
      rooms: 6,
      surfaceM2: 140,
      showExactAddress: true,
    });
    await change(house, { status: 'underOffer' });

    assert.deepEqual(await seenBy(holder, 'direction=out'), idsOf([house, flat]));
    assert.deepEqual([await seenBy(holder), await seenBy(other, 'direction=out')], [[], []]);
    assert.deepEqual(await seenBy(other, 'sort=cheapest&transaction=sale'), idsOf([flat, house]));
    for (const query of ['q=TOITS nantes', 'maxPrice=280000', 'type=flat'])
      assert.deepEqual(await seenBy(other, query), [flat.id], query);
    for (const query of ['q=crebillon', 'minPrice=280001', 'minRooms=4', 'minSurface=65'])
      assert.deepEqual(await seenBy(other, query), [house.id], query);
    assertHas((await other.list('/shared-listing-map?type=flat'))[0], { ...BLURRED, count: 1 });
    const listing = await other.get(`/shared-listings/${flat.id}`);
    assertHas(listing, { ...BLURRED, address: null, feeSharePct: 50, feePct: null });
    assert.deepEqual([listing.agency.name, listing.agent.displayName], ['Titulaire', 'Camille Martin']);
  });

  test('the default shares an agent’s new exclusive mandate, but never against a manager’s choice', async () => {
    const agent = await world.newColleague(holder);
    await makePartners(holder, other);
    await holder.patch('/sharing', { defaultScope: 'partners' });
    const [simple, exclusive] = [await addAvailableFlat(agent, {}, { kind: 'simple' }), await addAvailableFlat(agent)];
    assert.deepEqual(await seenBy(other), [exclusive.id]);
    await assertRefused(
      agent.attempt.patch(`/properties/${simple.id}`, { sharedScope: 'partners' }),
      403,
      'managers_only',
    );
    await change(exclusive, { sharedScope: 'none' });
    await holder.patch('/sharing', { exclusiveOnly: false });
    for (const property of [simple, exclusive]) await addMandate(agent, property, { kind: 'simple' });
    assert.deepEqual(await seenBy(other), [simple.id]);
  });

  const ENDINGS = {
    'the share': ({ flat }) => change(flat, { sharedScope: 'none' }),
    'the sale': ({ flat }) => change(flat, { status: 'sold' }),
    'the partnership': ({ partnership }) => other.delete(`/partners/${partnership.id}`),
    'the mandate under offer': async ({ flat }) => {
      await change(flat, { status: 'underOffer' });
      await holder.patch(`/mandates/${flat.mandate.id}`, { status: 'cancelled', cancelReason: 'Retrait' });
    },
    'the mandate’s last day': () => world.setClock('2027-03-02T23:00:00Z'),
  };
  for (const [what, end] of Object.entries(ENDINGS)) {
    test(`the end of ${what} shows on the next read, with no job in between`, async () => {
      const partnership = await makePartners(holder, other);
      const { key } = await holder.post('/media', fileForm(PHOTO));
      const flat = await addSharedFlat(holder, { photoKeys: [key] }, { endDate: '2027-03-02' });
      const [match] = await matchesOf(await addBuyer(other));
      const lists = [
        '/shared-listings',
        '/shared-listings?q=nantes',
        '/shared-listing-map',
        '/matches',
        `/matches?propertyId=${flat.id}`,
      ];
      const glimpses = async () =>
        new Set([
          ...(await Promise.all(lists.map(other.list))).map(({ length }) => length === 1),
          (await other.attempt.get(`/shared-listings/${flat.id}`)).status === 200,
          (await other.attempt.get(`/media/${key}?size=thumb`)).status === 200,
          (await other.get('/today')).matchCount === 1,
        ]);
      world.setClock('2027-03-02T22:59:00Z');
      assert.deepEqual(await glimpses(), new Set([true]));
      assert.equal((await other.attempt.get(`/media/${key}`)).headers['cache-control'], 'no-store');
      await end({ flat, partnership });
      assert.deepEqual(await glimpses(), new Set([false]));
      await assertRefused(other.attempt.patch(`/matches/${match.id}`, { state: 'interested' }), 404, 'not_found');
    });
  }
});

describe('matches', () => {
  test('a shared listing ranks among our own, marked as shared, and is mailed to nobody', async () => {
    const [flat, buyer] = [await addSharedFlat(holder), await addBuyer(other)];
    const own = await addFlat(other, { rooms: 2 });
    await makePartners(holder, other);
    const [shared, second] = await matchesOf(buyer);
    assertHas(shared, { propertyId: flat.id, score: 100, shared: true, holderName: 'Titulaire', alert: 'none' });
    assertHas(second, { propertyId: own.id, score: 85, shared: false });
    const { nextCursor } = await other.get(`/matches?contactId=${buyer.id}&limit=1`);
    assert.deepEqual(await other.list(`/matches?contactId=${buyer.id}&limit=1&cursor=${nextCursor}`), [second]);
    assert.deepEqual(
      (await other.list(`/messages?contactId=${buyer.id}`)).map(({ propertyId }) => propertyId),
      [own.id],
    );
    assert.deepEqual(await holder.list(`/matches?propertyId=${flat.id}`), []);

    await other.patch(`/matches/${shared.id}`, { state: 'rejected' });
    for (const changes of [{ sharedScope: 'none' }, { sharedScope: 'partners' }, { price: 320000 }])
      await change(flat, changes).then(world.settle);
    assertHas((await matchesOf(buyer))[1], { id: shared.id, state: 'rejected', score: 80 });
  });

  test('an imported buyer is matched with the shared stock, and the others’ matches stay', async () => {
    const [flat, buyer] = [await addSharedFlat(holder), await addBuyer(other)];
    await makePartners(holder, other);
    const before = await matchesOf(buyer);
    await importFile(world, other, 'contacts', 'Nom;Budget;Secteur\nMaud Kerbrat;400 000 €;Nantes');
    const [imported] = await other.list('/contacts?q=kerbrat');
    assertHas((await matchesOf(imported))[0], { propertyId: flat.id, shared: true, alert: 'none' });
    assert.deepEqual([before.length, await matchesOf(buyer)], [1, before]);
  });

  test('a listing that is shared later, or moves away, is matched afresh', async () => {
    await makeGrouping(holder, other);
    const [flat, buyer] = [await addAvailableFlat(holder), await addBuyer(other)];
    assert.deepEqual(await matchesOf(buyer), []);
    await change(flat, { sharedScope: 'grouping' });
    assertHas((await matchesOf(buyer))[0].property, BLURRED);
    await change(flat, { lat: 47.3, lng: -1.4 });
    assert.deepEqual(await matchesOf(buyer), []);
  });

  test('it matches only where a search names its blurred position, at core’s score', async () => {
    await makePartners(holder, other);
    const flat = await addSharedFlat(holder);
    const buyer = await addBuyer(other);
    const point = fc.record({
      lat: fc.nat(8).map((n) => 47.2025 + n / 400),
      lng: fc.nat(8).map((n) => -1.5725 + n / 400),
    });
    const areas = fc.array(fc.array(point, { minLength: 3, maxLength: 5 }), { maxLength: 2 });
    const place = fc.oneof(
      areas.map((drawn) => ({ areas: drawn, center: null, radiusKm: null })),
      fc.record({ areas, center: point, radiusKm: fc.constantFrom(0.3, 0.76, 1.12) }),
    );
    const verdicts = new Set();
    const holds = fc.asyncProperty(place, fc.constantFrom(260000, 300000), async (where, maxPrice) => {
      const search = await other.patch(`/criteria/${buyer.search.id}`, { ...where, maxPrice });
      const result =
        (search.center || search.areas.length > 0) &&
        bestScore({ ...flat, ...BLURRED }, [{ ...search, onlyInAreas: true }]);
      const expected = result?.score >= MATCH_THRESHOLD ? [result] : [];
      assert.deepEqual(
        (await matchesOf(buyer)).map(({ score, misses }) => ({ score, misses })),
        expected,
      );
      verdicts.add(expected.length);
    });
    const examples = [
      [{ areas: [], center: GRASLIN, radiusKm: 0.05 }, 300000],
      [{ areas: [], center: null, radiusKm: null }, 300000],
    ];
    await fc.assert(holds, { ...seeded(30), examples });
    assert.equal(verdicts.size, 2);
  });
});

test('a viewing request gives the holder’s agent a task, and the answer comes back', async () => {
  const agent = await world.newColleague(holder);
  await makePartners(holder, other);
  const [flat, buyer] = [
    await addSharedFlat(holder, { ownerMemberId: agent.member.id, title: 'Graslin' }),
    await addBuyer(other),
  ];
  await assertInvalid(
    other.attempt.post('/viewing-requests', { propertyId: flat.id, start: '2027-03-01T09:00:00Z' }),
    'start',
  );
  const foreign = { propertyId: flat.id, start: VIEWING_TIME, contactId: (await addBuyer(holder)).id };
  await assertInvalid(other.attempt.post('/viewing-requests', foreign), 'contactId');
  const path = `/viewing-requests/${(await askForViewing(other, flat, { contactId: buyer.id, note: 'Prêt accordé' })).id}`;

  assertHas((await openTasksOf(holder))[0], {
    assigneeId: agent.member.id,
    contactId: null,
    title: 'Voisine demande une visite\u00a0: Graslin',
  });
  assertHas(await agent.get(path), { received: true, contact: null, note: 'Prêt accordé', otherAgencyName: 'Voisine' });
  await assertRefused(other.attempt.patch(path, { state: 'accepted' }), 403, 'holder_only');
  const answer = { state: 'accepted', start: '2027-03-05T15:00:00.000Z', reply: 'Plutôt vendredi' };
  await agent.patch(path, answer);
  assertHas(await other.get(path), answer);
  assert.deepEqual(await openTasksOf(holder), []);
  assertHas((await openTasksOf(other))[0], {
    contactId: buyer.id,
    title: 'Titulaire accepte la visite\u00a0: Graslin',
  });
  await assertRefused(agent.attempt.patch(path, { state: 'declined' }), 409, 'viewing_request_closed');

  await other.patch(`/viewing-requests/${(await askForViewing(other, flat)).id}`, { state: 'cancelled' });
  assert.deepEqual(await openTasksOf(holder), []);
  await other.patch(path, { state: 'cancelled' });
  assert.deepEqual(
    (await openTasksOf(holder)).map(({ title }) => title),
    ['Voisine annule la visite\u00a0: Graslin'],
  );
});

test('a leaver’s open request goes to the colleague who takes over', async () => {
  const agent = await world.newColleague(other);
  await makePartners(holder, other);
  const { id } = await askForViewing(agent, await addSharedFlat(holder));
  await other.post(`/members/${agent.member.id}/handover`, { toMemberId: other.member.id });
  assert.equal((await holder.get(`/viewing-requests/${id}`)).asker.displayName, 'Hugo Perrin');
});

test('a mandate ends at the holder’s own midnight', async () => {
  await makePartners(holder, other);
  const flat = await addSharedFlat(holder, {}, { endDate: '2027-03-02' });
  await holder.patch('/agency', { timeZone: 'America/Martinique' }).then(world.settle);
  world.setClock('2027-03-03T03:59:00Z');
  assert.deepEqual(await seenBy(other), [flat.id]);
  world.advance(1, 'minute');
  assert.deepEqual(await seenBy(other), []);
});
