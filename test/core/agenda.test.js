import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { clashesOf } from '@linteau/core/agenda/appointments.js';
import { daysOf, nextSlot, periodAround, periodBefore, slicesOf } from '@linteau/core/agenda/periods.js';
import { addDays } from '@linteau/core/dates.js';
import { viewingSlip } from '@linteau/core/documents/viewingSlip.js';
import { withLanes } from '../../src/screens/calendar/lanes.js';
import { seeded } from '../support/assertions.js';
import { FLAT } from '../support/records.js';

const anyDate = fc.nat(4000).map((days) => addDays('2024-01-01', days));
const anyUnit = fc.constantFrom('day', 'week', 'month', 'quarter');

test('weeks start on Monday, and the period before a week, month or quarter is the one before', () => {
  assert.deepEqual(periodAround('2027-01-03', 'week'), { from: '2026-12-28', to: '2027-01-03' });
  assert.deepEqual(periodAround('2027-05-31', 'quarter'), { from: '2027-04-01', to: '2027-06-30' });
  const property = fc.property(anyDate, anyUnit, (date, unit) => {
    const period = periodAround(date, unit);
    assert.ok(period.from <= date && date <= period.to);
    assert.deepEqual(periodBefore(period), periodAround(addDays(period.from, -1), unit));
  });
  fc.assert(property, seeded());
});

test('slices hold each day of a period once', () => {
  const property = fc.property(anyDate, fc.nat(130), anyUnit, (from, days, unit) => {
    const period = { from, to: addDays(from, days) };
    assert.deepEqual(slicesOf(period, unit).flatMap(daysOf), daysOf(period));
  });
  fc.assert(property, seeded(60));
});

test('a form suggests the next whole hour of the working day', () => {
  assert.deepEqual(
    ['02:10', '13:20', '18:05'].map((time) => nextSlot(`2027-03-27T${time}:00Z`, 'Europe/Paris')),
    ['2027-03-27T08:00:00.000Z', '2027-03-27T14:00:00.000Z', '2027-03-28T07:00:00.000Z'],
  );
});

test('a clash is the same agent’s, overlaps, and still stands', () => {
  const at = (id, start, end, more) => ({ id, memberId: 'me', start, end, ...more });
  const draft = at('draft', '10:00', '11:00');
  const others = [
    draft,
    at('before', '09:00', '10:00'),
    at('after', '11:00', '12:00'),
    at('across', '10:59', '12:00'),
    at('around', '08:00', '18:00'),
    at('off', '10:00', '11:00', { outcome: 'cancelled' }),
    at('theirs', '10:00', '11:00', { memberId: 'you' }),
  ];
  assert.equal(
    clashesOf(draft, others)
      .map(({ id }) => id)
      .join(),
    'across,around',
  );
});

test('no block of a day hides another', () => {
  const block = fc
    .tuple(fc.nat(600), fc.integer({ min: 1, max: 200 }))
    .map(([top, height]) => ({ top, bottom: top + height }));
  const property = fc.property(fc.array(block), (blocks) => {
    const placed = withLanes(blocks);
    assert.equal(placed.filter(({ lane, lanes }) => lane < lanes).length, blocks.length);
    for (const one of placed) {
      for (const other of placed.filter((next) => next !== one && next.top < one.bottom && one.top < next.bottom))
        assert.ok(one.lane !== other.lane && one.lanes === other.lanes);
    }
  });
  fc.assert(property, seeded());
});

test('a viewing slip is in the agency’s language and zone, and names stay text', () => {
  const { html } = viewingSlip({
    agency: { name: 'Agence du Port', language: 'fr', timeZone: 'Indian/Reunion' },
    appointment: { start: '2027-01-31T20:00:00Z', contact: { name: '<b>Roy</b>' }, property: FLAT },
  });
  assert.match(html, /&lt;b&gt;Roy.+12 rue Crébillon.+1er février 2027 à 00:00/s);
  assert.doesNotMatch(html, /undefined|null/);
});
