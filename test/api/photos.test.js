import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { fileForm } from '../../dev/backend/client.js';
import { assertHas, assertInvalid, assertRefused } from '../support/assertions.js';
import { addFlat } from '../support/records.js';
import { openTestWorld } from '../support/world.js';

const world = await openTestWorld();
const manager = await world.newManager();
const canvas = (width, height, background = 'teal') => sharp({ create: { width, height, channels: 3, background } });
const upload = (bytes) => manager.attempt.post('/media', fileForm(bytes));

test('a photo is turned upright, resized and stripped of its metadata, with a thumbnail', async () => {
  const sideways = await canvas(4000, 3000)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '47/1 12/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const { key } = (await upload(sideways)).body;
  assertHas(await sharp(await manager.get(`/media/${key}`)).metadata(), {
    format: 'jpeg',
    width: 1536,
    height: 2048,
    exif: undefined,
    orientation: undefined,
  });
  assertHas(await sharp(await manager.get(`/media/${key}?size=thumb`)).metadata(), { width: 540, height: 720 });
  assert.equal((await upload(sideways)).body.key, key);
});

test('what is no photo, or too large, is refused with the reason', async () => {
  await assertRefused(upload(Buffer.from('%PDF-1.7')), 400, 'not_an_image');
  await assertRefused(upload(Buffer.alloc(0)), 400, 'not_an_image');
  await assertRefused(
    upload(Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')),
    400,
    'not_an_image',
  );
  await assertRefused(upload((await canvas(900, 900).jpeg().toBuffer()).subarray(0, 1500)), 400, 'not_an_image');
  await assertRefused(upload(Buffer.alloc(21 * 1024 * 1024)), 413, 'too_large');
  await assertRefused(
    upload(await canvas(8000, 6300).jpeg({ optimiseCoding: false }).toBuffer()),
    400,
    'too_many_pixels',
  );
  await assertInvalid(manager.attempt.post('/media', {}), 'file');
});

test('reordering keeps a photo that was added meanwhile, and does not revive one that was removed', async () => {
  const [a, b, c, d] = await Promise.all(
    ['red', 'green', 'blue', 'gold'].map(
      async (colour) => (await upload(await canvas(20, 20, colour).png().toBuffer())).body.key,
    ),
  );
  const url = `/properties/${(await addFlat(manager, { photoKeys: [a, b, c] })).id}`;
  await Promise.all([d, d].map((key) => manager.post(`${url}/photos`, { key })));
  await manager.patch(url, { photoKeys: [a, c, d] });
  assertHas(await manager.patch(url, { photoKeys: [c, b, a], base: { photoKeys: [a, b, c] } }), {
    photoKeys: [c, a, d],
  });
});
