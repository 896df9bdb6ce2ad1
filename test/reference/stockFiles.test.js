import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readStock } from '../../server/features/sharing/readers/index.js';
import { assertHas } from '../support/assertions.js';
import { readReference } from './support.js';

test('Kyero’s own sample is read', async () => {
  const { listings, problems } = await readStock(Buffer.from(readReference('formats/kyero/sample.xml')));
  assert.deepEqual([listings.length, listings[0].photoUrls.length, problems], [1, 5, []]);
  assertHas(listings[0].facts, {
    type: 'house',
    price: 250000,
    surfaceM2: 150,
    plotM2: 500,
    rooms: 4,
    energyClass: 'D',
  });
});
