import assert from 'node:assert/strict';
import { test } from 'node:test';
import { polling } from '../../src/queries/polling.js';

test('polling slows down and stops while nothing changes, and starts again on news', () => {
  const { refetchInterval } = polling(({ waiting }) => waiting && 1000);
  const delayAt = (data, looks, error) =>
    refetchInterval({ state: { data, error, dataUpdateCount: looks, errorUpdateCount: 0 } });
  const unchanged = { waiting: true };
  assert.deepEqual(
    [1, 10, 11, 60, 61].map((looks) => delayAt(unchanged, looks)),
    [1000, 1000, 2000, 32_000, false],
  );
  assert.equal(delayAt({ waiting: true }, 62), 1000);
  assert.equal(delayAt({ waiting: true }, 63, { isRefusal: true }), false);
  assert.equal(delayAt({ waiting: false }, 64), false);
});
