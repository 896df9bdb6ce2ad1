import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays, instantAt, localDate, localTime } from '@linteau/core/dates.js';
import { mergeList } from '@linteau/core/edits.js';
import { statusLabel } from '@linteau/core/format.js';
import { exceededCaps } from '@linteau/core/listing/rentalCaps.js';
import { feeOf, mandateStatus } from '@linteau/core/mandates.js';
import { bestScore, nextMatch, scoreSearch } from '@linteau/core/matching.js';
import { seeded } from '../support/assertions.js';
import { DISTRICT, FLAT, GRASLIN, SEARCH } from '../support/records.js';

const scoreOf = (facts, criteria) =>
  scoreSearch({ ...FLAT, ...GRASLIN, ...facts }, { minSurface: null, radiusKm: null, ...SEARCH, ...criteria })?.score;

test('the price earns 40 within budget, 20 up to 10% over, and otherwise nothing', () => {
  assert.deepEqual(
    [199_999, 200_000, 300_000, 300_001, 330_000, 330_001].map((price) => scoreOf({ price })),
    [60, 100, 100, 80, 80, 60],
  );
});

test('type and transaction are hard filters, and so are the two switches', () => {
  const ruledOut = [
    scoreOf({ type: 'house' }),
    scoreOf({ transaction: 'rent' }),
    scoreOf({ lat: 48 }, { onlyInAreas: true }),
    scoreOf({ price: 300_001 }, { onlyWithinBudget: true }),
  ];
  assert.deepEqual(ruledOut, [undefined, undefined, undefined, undefined]);
});

test('an edge is inside, and a property with no position earns no location points', () => {
  const nowhere = { lat: null, lng: null };
  assert.deepEqual(
    [scoreOf(DISTRICT[0]), scoreOf({ lat: 47.220001 }), scoreOf(nowhere), scoreOf(nowhere, { areas: [] })],
    [100, 70, 70, 100],
  );
});

test('a radius runs from the centre if there is one, else from each area’s centroid', () => {
  const north = { lat: 47.23, lng: -1.56 };
  assert.deepEqual(
    [{ radiusKm: 1.6 }, { radiusKm: 1.7 }, { radiusKm: 1.7, center: { lat: 47.2, lng: -1.56 } }].map((criteria) =>
      scoreOf(north, criteria),
    ),
    [70, 100, 70],
  );
});

test('a match takes the best search, is dropped under 60 only if new, and is made only for a draft or an available property', () => {
  const searches = [{ minRooms: 4 }, {}, { maxPrice: 270_000 }].map((criteria, id) => ({
    id,
    minSurface: null,
    radiusKm: null,
    ...SEARCH,
    ...criteria,
  }));
  assert.equal(bestScore({ ...FLAT, ...GRASLIN }, searches).score, 100);

  const stateOf = (stored, score, status) => nextMatch(stored && { state: stored }, { score }, { status })?.state;
  assert.deepEqual(
    ['new', 'sent', 'interested', 'rejected'].map((stored) => stateOf(stored, 55, 'available')),
    [undefined, 'sent', 'interested', 'rejected'],
  );
  assert.deepEqual(
    ['draft', 'available', 'underOffer', 'sold', 'withdrawn'].map((status) => stateOf(null, 60, status)),
    ['new', 'new', undefined, undefined, undefined],
  );
});

test('a sold rental reads “Let”', () => {
  const read = (transaction, language) => statusLabel({ status: 'sold', transaction }, language);
  assert.deepEqual([read('rent', 'en'), read('rent', 'fr'), read('sale', 'en')], ['Let', 'Loué', 'Sold']);
});

test('a home to let is warned of each amount over its cap, and of none at it', () => {
  const lease = { ...FLAT, transaction: 'rent', price: 890, surfaceM2: 40, rentCharges: 60.5, furnished: false };
  const atTheCaps = {
    ...lease,
    deposit: 829.5,
    tenantFee: 605.2,
    inventoryFee: 121.2,
    rentControlled: true,
    rentCeiling: 800,
    rentSupplement: 29.5,
  };
  const over = { ...atTheCaps, deposit: 830, tenantFee: 606, inventoryFee: 122, rentSupplement: 29 };
  assert.deepEqual(exceededCaps(over), { deposit: 829.5, tenantFee: 605.2, inventoryFee: 121.2, baseRent: 800 });
  for (const lawful of [
    lease,
    atTheCaps,
    { ...lease, furnished: true, deposit: 1659 },
    { ...over, type: 'commercial' },
  ])
    assert.deepEqual(exceededCaps(lawful), {});
});

test('a mandate is active on both of its dates', () => {
  const statusOn = (today) => mandateStatus({ startDate: '2027-01-02', endDate: '2027-01-03' }, today);
  assert.deepEqual(['2027-01-01', '2027-01-02', '2027-01-03', '2027-01-04'].map(statusOn), [
    'upcoming',
    'active',
    'active',
    'expired',
  ]);
});

test('a buyer-paid fee is a share of the price without it', () => {
  assert.deepEqual(
    ['buyer', 'seller'].map((feePayer) => feeOf({ price: 315_000, feePct: 5, feePayer })),
    [15_000, 15_750],
  );
});

test('a local date and time come back as they went in, in any zone', () => {
  const zones = fc.constantFrom('Europe/Paris', 'Indian/Reunion', 'America/Martinique', 'Pacific/Noumea');
  const roundTrip = fc.property(
    fc.nat(800),
    fc.constantFrom('00:00', '01:59', '03:00', '23:59'),
    zones,
    (days, time, zone) => {
      const date = addDays('2027-01-01', days);
      const instant = instantAt(date, time, zone);
      assert.deepEqual([localDate(instant, zone), localTime(instant, zone)], [date, time]);
    },
  );
  fc.assert(roundTrip, {
    ...seeded(),
    examples: [
      [86, '03:00', 'Europe/Paris'],
      [303, '01:59', 'Europe/Paris'],
    ],
  });
});

test('merging photo lists keeps what either side added, and drops what either removed', () => {
  const list = fc.shuffledSubarray([...'abcdefg']);
  const merges = fc.property(list, list, list, (base, current, mine) => {
    const survives = (item) =>
      base.includes(item)
        ? current.includes(item) && mine.includes(item)
        : current.includes(item) || mine.includes(item);
    assert.deepEqual(mergeList({ base, current, mine }).sort(), [...'abcdefg'].filter(survives));
  });
  fc.assert(merges, seeded());
});
