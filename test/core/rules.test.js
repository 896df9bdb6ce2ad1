import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays, instantAt, localDate, localTime } from '@linteau/core/dates.js';
import { mergeList } from '@linteau/core/edits.js';
import { feeOf, mandateStatus } from '@linteau/core/mandates.js';
import { scoreSearch } from '@linteau/core/matching.js';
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
