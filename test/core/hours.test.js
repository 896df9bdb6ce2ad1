import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isPublicHoliday, nextOpening } from '@linteau/core/hours.js';
import { LAW } from '@linteau/core/law.js';

const PARIS = 'Europe/Paris';

test('holidays follow Easter, and the agency’s department', () => {
  const holidays = [
    '1981-04-20',
    '2008-03-24',
    '2024-04-01',
    '2025-05-29',
    '2026-05-25',
    '2027-03-29',
    '2038-04-26',
    '2049-04-19',
    '2027-07-14',
  ];
  assert.deepEqual(
    holidays.filter((date) => !isPublicHoliday(date, PARIS)),
    [],
  );
  assert.deepEqual(
    [PARIS, 'Indian/Reunion'].map((zone) => isPublicHoliday('2027-12-20', zone)),
    [false, true],
  );
});

test('calls wait through lunch, and through a weekend followed by a holiday', () => {
  const from = (now) => nextOpening(LAW.canvassing.window, now, PARIS);
  assert.equal(from('2027-01-07T10:30:00.000Z'), '2027-01-07T10:30:00.000Z');
  assert.equal(from('2027-01-07T12:00:00.000Z'), '2027-01-07T13:00:00.000Z');
  assert.equal(from('2027-03-26T19:00:00.000Z'), '2027-03-30T08:00:00.000Z');
});
