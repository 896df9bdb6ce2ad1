import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { isBuyer } from '@linteau/core/contacts.js';
import { bestScore, nextMatch } from '@linteau/core/matching.js';
import { sql } from '../../server/platform/sql.js';
import { seeded } from '../support/assertions.js';
import { addFlat } from '../support/records.js';
import { openTestWorld } from '../support/world.js';

const world = await openTestWorld();

// Few values, close together, so that edges, corners and exact limits come up often.
const point = fc.record({ lat: fc.nat(4).map((n) => 47.2 + n / 100), lng: fc.nat(4).map((n) => -1.58 + n / 100) });
const orBlank = (...values) => fc.constantFrom(null, ...values);
const transaction = fc.constantFrom('sale', 'sale', 'sale', 'rent');
const facts = fc
  .tuple(
    fc.record({
      type: fc.constantFrom('flat', 'house'),
      transaction,
      price: fc.constantFrom(199999, 200000, 300000, 300001, 330000, 330001),
      surfaceM2: fc.constantFrom(59.9, 60),
      rooms: fc.nat(4),
      status: fc.constantFrom('draft', 'draft', 'draft', 'sold'),
    }),
    fc.oneof(point, point, fc.constant({ lat: null, lng: null })),
  )
  .map(([record, position]) => ({ ...record, ...position, address: 'Nulle part' }));
const area = fc.array(point, { minLength: 3, maxLength: 6 });
const place = fc.oneof(
  fc.record({ areas: fc.array(area, { maxLength: 2 }), center: orBlank(), radiusKm: orBlank() }),
  fc.record({
    areas: fc.array(area, { minLength: 1, maxLength: 2 }),
    center: fc.option(point),
    radiusKm: fc.constantFrom(0.5, 1.2),
  }),
);
const search = fc
  .tuple(
    fc.record({
      transaction,
      types: fc.subarray(['flat', 'house']),
      minPrice: orBlank(200000),
      maxPrice: orBlank(300000),
      minSurface: orBlank(60),
      minRooms: orBlank(3),
      onlyInAreas: fc.constantFrom(false, false, true),
      onlyWithinBudget: fc.constantFrom(false, false, true),
    }),
    place,
  )
  .map(([record, where]) => ({ ...record, ...where }));

const EDITS = {
  addProperty: ({ client }, step) => addFlat(client, step.facts),
  addSearch: ({ client, pick, contacts }, step) =>
    client.attempt.post(`/contacts/${pick(contacts)}/criteria`, step.search),
  editProperty: ({ client, pick, properties }, step) =>
    client.attempt.patch(`/properties/${pick(properties)}`, step.facts),
  editSearch: ({ client, pick, searches }, step) => client.attempt.patch(`/criteria/${pick(searches)}`, step.search),
  removeSearch: ({ client, pick, searches }) => client.attempt.delete(`/criteria/${pick(searches)}`),
  changeKind: ({ client, pick, contacts }, step) => client.patch(`/contacts/${pick(contacts)}`, { kind: step.kind }),
  reject: ({ pick, matches }) => world.db.run(sql`update matches set state = 'rejected' where id = ${pick(matches)}`),
};
const step = fc.record({
  edit: fc.constantFrom('addProperty', 'addSearch', 'addProperty', 'addSearch', ...Object.keys(EDITS)),
  index: fc.nat(20),
  facts,
  search,
  kind: fc.constantFrom('seller', 'both'),
});

const pairOf = ({ propertyId, contactId }) => `${propertyId} ${contactId}`;
const byPair = (matches) =>
  Object.fromEntries(matches.map(({ state, score, misses, ...match }) => [pairOf(match), { state, score, misses }]));

async function readAll(client) {
  const [properties, contacts, searches, matches] = await Promise.all(
    ['properties', 'contacts', 'criteria', 'matches'].map((path) => client.list(`/${path}?limit=200`)),
  );
  return { properties, contacts, searches, matches };
}

function expectedMatches({ properties, contacts, searches, matches }) {
  const stored = byPair(matches);
  const pairs = properties.flatMap((property) =>
    contacts.map((contact) => {
      const pair = pairOf({ propertyId: property.id, contactId: contact.id });
      const own = searches.filter(({ contactId }) => contactId === contact.id && isBuyer(contact));
      return [pair, nextMatch(stored[pair], bestScore(property, own), property)];
    }),
  );
  return Object.fromEntries(pairs.filter(([, match]) => match));
}

test('after any series of edits, stored matches equal core’s scores, from both sides', async () => {
  let compared = 0;
  const series = fc.asyncProperty(fc.array(step, { minLength: 20, maxLength: 30 }), async (steps) => {
    const client = await world.newManager();
    for (const name of ['A', 'B', 'C']) await client.post('/contacts', { kind: 'buyer', name });
    let state = await readAll(client);
    for (const current of steps) {
      await EDITS[current.edit](
        { ...state, client, pick: (records) => records[current.index % records.length]?.id },
        current,
      );
      state = await readAll(client);
      const expected = expectedMatches(state);
      await world.settle();
      state.matches = await client.list('/matches?limit=200');
      assert.deepEqual(byPair(state.matches), expected);
      compared += state.matches.length;
    }
    for (const [field, records] of [
      ['propertyId', state.properties],
      ['contactId', state.contacts],
    ]) {
      const lists = await Promise.all(records.map(({ id }) => client.list(`/matches?${field}=${id}`)));
      assert.deepEqual(byPair(lists.flat()), byPair(state.matches));
      for (const list of lists)
        assert.ok(list.every((match, index) => index === 0 || list[index - 1].score >= match.score));
    }
  });
  await fc.assert(series, { ...seeded(15), endOnFailure: true });
  assert.ok(compared > 500, `only ${compared} matches were compared`);
});
