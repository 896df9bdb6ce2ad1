import assert from 'node:assert/strict';
import { test } from 'node:test';
import { unzipSync } from 'fflate';
import sharp from 'sharp';
import { EXPORTED_LISTS } from '@linteau/core/imports.js';
import { fileForm } from '../../dev/backend/client.js';
import { assertHas, assertRefused } from '../support/assertions.js';
import { furnishedAgency } from '../support/furnishedAgency.js';
import { importFile } from '../support/imports.js';
import { addAvailableFlat, addBuyer, addFlat, DISTRICT, GRASLIN } from '../support/records.js';
import { openTestWorld } from '../support/world.js';

const world = await openTestWorld();
const run = (...args) => importFile(world, ...args);

const OWN_FIELDS = /^(id|agencyId|contactId|ownerMemberId|consentProofs|number|formerNumber|availableSince)$|At$/;
const contentsOf = async (manager, list) =>
  (await manager.list(`/${list}`))
    .map((record) => JSON.stringify(record, (key, value) => (OWN_FIELDS.test(key) ? undefined : value)))
    .sort();

for (const language of ['fr', 'en']) {
  test(`an export in ${language} imported into a fresh agency gives equal contacts and properties`, async () => {
    const [leaver, arriver] = [await world.newManager(), await world.newManager()];
    const buyer = await addBuyer(
      leaver,
      { name: '=Zoé "Z"; Roy', phone: '+447400123456', fax: '0199000001', notes: '- un\n- deux', consentCalls: true },
      { areas: [DISTRICT] },
    );
    await leaver.post(`/contacts/${buyer.id}/criteria`, { transaction: 'rent', center: GRASLIN, radiusKm: 2.125 });
    await addAvailableFlat(
      leaver,
      {
        surfaceM2: 64.125,
        floor: -1,
        lift: false,
        features: ['stepFree', 'cellar'],
        energyCostYears: [2021, 2022],
        description: 'Clair.\n\nCalme.',
        descriptionEn: 'Bright',
        energyClass: 'C',
      },
      { feePct: 4.125, feePayer: 'buyer' },
    );
    await addFlat(leaver, {
      lat: null,
      lng: null,
      type: 'commercial',
      transaction: 'rent',
      price: 900,
      rentCharges: 45.5,
      rentChargesMode: 'provision',
      status: 'sold',
    });
    const archive = await leaver.get('/exports/agency.zip', undefined, { 'accept-language': language });
    for (const kind of ['contacts', 'properties'])
      assertHas(await run(arriver, kind, archive), { imported: 2, rejected: 0 });
    for (const list of ['contacts', 'criteria', 'properties'])
      assert.deepEqual(await contentsOf(arriver, list), await contentsOf(leaver, list));
    for (const kind of ['contacts', 'properties'])
      assertHas(await run(leaver, kind, archive), { imported: 0, merged: 2 });
    assert.deepEqual(await contentsOf(arriver, 'criteria'), await contentsOf(leaver, 'criteria'));
    assert.match(
      String(await leaver.get('/exports/list.csv?list=contacts')),
      /^\ufeffName;Kind;[^]*\r\n"'=Zoé ""Z""; Roy";Buyer;/,
    );
  });
}

test('photos travel inside the archive', async () => {
  const [leaver, arriver] = [await world.newManager(), await world.newManager()];
  const photoKeys = [];
  for (const width of [8, 16]) {
    const jpeg = await sharp({ create: { width, height: 8, channels: 3, background: 'red' } })
      .jpeg()
      .toBuffer();
    photoKeys.push((await leaver.post('/media', fileForm(jpeg))).key);
  }
  await addFlat(leaver, { photoKeys });
  await run(arriver, 'properties', await leaver.get('/exports/agency.zip'));
  const [flat] = await arriver.list('/properties');
  const widthOf = async (key) => (await sharp(await arriver.get(`/media/${key}`)).metadata()).width;
  assert.deepEqual(await Promise.all(flat.photoKeys.map(widthOf)), [8, 16]);
});

test('a link gives every list, record and photo, once, and no secret', async () => {
  const manager = await furnishedAgency(world);
  const { pathname } = new URL((await manager.post('/export-links')).url);
  const files = unzipSync(await world.stranger.get(pathname));
  await assertRefused(world.stranger.attempt.get(pathname), 404, 'not_found');
  const textOf = (name) => Buffer.from(files[name]).toString();
  for (const list of EXPORTED_LISTS) assert.ok(textOf(`${list}.csv`).trim().includes('\r\n'), list);
  const properties = textOf('records/properties.jsonl')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  for (const key of properties.flatMap(({ photoKeys }) => photoKeys)) assert.ok(files[`photos/${key}.jpg`].length > 0);
  assert.doesNotMatch(
    Object.keys(files)
      .filter((name) => name.startsWith('records'))
      .map(textOf)
      .join(),
    /"\w*(sealed|token|password)\w*":/i,
  );
});
