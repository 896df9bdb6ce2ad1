import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { PORTALS_PAGE, portalsPage } from '../../dev/portalsPage.js';
import { PORTALS } from '../../server/features/publishing/catalogue.js';
import { formatOf, FORMATS } from '../../server/features/publishing/formats/index.js';
import texts from '../../src/i18n/texts/publishing.js';
import { sampleAd, sampleSettings } from '../support/sampleAds.js';

test('the catalogue has more than 100 distinct portals, each with a format and graded evidence', () => {
  assert.ok(PORTALS.length > 100);
  for (const column of ['code', 'name'])
    assert.equal(new Set(PORTALS.map((portal) => portal[column])).size, PORTALS.length);
  for (const portal of PORTALS) {
    assert.ok(formatOf(portal), portal.code);
    assert.ok(!portal.also || formatOf({ format: portal.also }).api, portal.code);
    assert.match(`${portal.evidence} ${portal.source}`, /^[ABC] (https?:\/\/|search:|[\w.-]+\/[\w.-]+:)\S/);
  }
});

test('the app has words for every country and note, and says what to get for every format', () => {
  const { countries, notes, asks } = texts.portals;
  const used = (rows, column) => new Set(rows.flatMap((row) => row[column] ?? []));
  assert.deepEqual(used(PORTALS, 'country'), new Set(Object.keys(countries)));
  assert.deepEqual(used(PORTALS, 'note'), new Set(Object.keys(notes)));
  assert.deepEqual(used(FORMATS, 'asks'), new Set(Object.keys(asks)));
});

test('docs/portals.md is what `npm run docs:portals` writes', () =>
  assert.equal(readFileSync(PORTALS_PAGE, 'utf8'), portalsPage()));

test('an English title and description go to foreign portals, and French ones keep the French', () => {
  const ad = sampleAd({
    title: 'Plein sud',
    description: 'Au calme',
    titleEn: 'Facing south',
    descriptionEn: 'Quiet street',
  });
  const textsIn = (code, account) => {
    const format = formatOf({ format: code });
    return format
      .entry(ad, sampleSettings(format, account))
      .match(/Plein sud|Au calme|Facing south|Quiet street/g)
      .sort()
      .join();
  };
  for (const code of ['poliris', 'idx', 'trovit']) assert.equal(textsIn(code), 'Au calme,Plein sud', code);
  for (const code of ['rightmove', 'openimmo', 'daft']) assert.equal(textsIn(code), 'Facing south,Quiet street', code);
  for (const code of ['kyero', 'green-acres', 'idealista', 'swissrets'])
    assert.equal(textsIn(code), 'Au calme,Facing south,Plein sud,Quiet street', code);
  assert.equal(textsIn('trovit', { portal: 'luxuryestate' }), 'Facing south,Quiet street');
});
