import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { FLAT } from '../support/records.js';
import { signedInPhone } from '../support/signedInPhone.js';
import { openTestWorld } from '../support/world.js';

const world = await openTestWorld();
const PHOTOS = await Promise.all(
  ['red', 'green', 'blue'].map((background) =>
    sharp({ create: { width: 8, height: 8, channels: 3, background } })
      .jpeg()
      .toBuffer(),
  ),
);

async function queueOffline(t, photos) {
  const manager = await world.newManager();
  const phone = await signedInPhone(t, world, manager, { fault: 'offline' });
  const { id } = await phone.create('properties', FLAT);
  for (const [uri, bytes] of photos.entries()) {
    phone.files.cache.set(uri, bytes);
    await phone.workspace().photos.add({ propertyId: id, uri });
  }
  await phone.sync();
  return { phone, id, onServer: () => manager.get(`/properties/${id}`) };
}

test('photos outlive an emptied cache, a restart and lost answers, and arrive once', async (t) => {
  const { phone, onServer } = await queueOffline(t, PHOTOS);
  phone.files.cache.clear();
  await phone.restart();
  let requests = 0;
  phone.fault = () => (requests += 1) % 2 === 1 && 'lost';
  while (phone.unsent().length > 0) await phone.sync();
  assert.deepEqual([(await onServer()).photoKeys.length, phone.files.kept.size], [3, 0]);
});

test('a refused photo holds up neither the others nor its own file', async (t) => {
  const { phone, onServer } = await queueOffline(t, [PHOTOS[0], Buffer.from('no picture'), PHOTOS[2]]);
  phone.fault = null;
  await phone.sync();
  assert.equal((await onServer()).photoKeys.length, 2);
  assert.deepEqual([phone.unsent().map(({ refusal }) => refusal.code), phone.files.kept.size], [['not_an_image'], 1]);
});

test('failing uploads keep the photos queued, and hold up no text', async (t) => {
  const { phone, id, onServer } = await queueOffline(t, PHOTOS);
  await phone.edit('properties', id, { price: 275000 });
  phone.fault = ({ url }) => url === '/media' && 'offline';
  await phone.sync();
  assert.deepEqual([(await onServer()).price, phone.unsent().length], [275000, 3]);
});
