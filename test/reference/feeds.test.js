import assert from 'node:assert/strict';
import { test } from 'node:test';
import { kyero } from '../../server/features/publishing/formats/kyero.js';
import { poliris } from '../../server/features/publishing/formats/poliris.js';
import { trovit } from '../../server/features/publishing/formats/trovit.js';
import { polirisRows } from '../support/publishing.js';
import { fileOf, SAMPLE_ADS } from '../support/sampleAds.js';
import { assertFitsSchema, readReference, schemaErrors } from './support.js';

const ADS = Object.values(SAMPLE_ADS);
const KYERO_SCHEMA = 'formats/kyero/kyeroV3.0-rev3.4.xsd';

test('Kyero fits Kyero’s schema', async () => assertFitsSchema(await fileOf(kyero, ADS), KYERO_SCHEMA));

test('Kyero’s schema has no empty file, which is why the last removal makes a task', async () => {
  assert.match((await schemaErrors(await fileOf(kyero, []), KYERO_SCHEMA)).join(), /Missing child.*property/);
});

test('Trovit fits the unofficial schema', async () =>
  assertFitsSchema(await fileOf(trovit, ADS), 'formats/trovit/unofficial.xsd'));

// That schema types a position as a whole number, which Trovit's own sample does not follow.
test('Trovit fits Trovit’s older schema, positions aside', async () => {
  const unplaced = ADS.map((ad) => ({ ...ad, lat: null, lng: null }));
  await assertFitsSchema(await fileOf(trovit, unplaced), 'formats/trovit/homes-old-official.xsd');
});

test('Poliris puts each value in the column of its name', async () => {
  const names = readReference('formats/poliris/columns-4.12.csv').trim().split(/\r?\n/)[1].split(';');
  const [sale, rental] = polirisRows(await fileOf(poliris, [SAMPLE_ADS.sale, SAMPLE_ADS.rental]));
  assert.equal(sale.length - 1, names.length);
  const under = (row, pattern) =>
    names.flatMap((name, index) => (pattern.test(name) && row[index + 1]) || []).join('|');

  const expected = [
    [sale, /^identifiant agence/i, 'port44'],
    [sale, /^type d.(annonce| bien)/i, 'vente|Appartement'],
    [sale, /^(cp|ville)$/i, '44000|Nantes'],
    [sale, /^prix/i, '315000|300000'],
    [sale, /^honoraires/i, '5|1'],
    [sale, /^surface|^nb de (pièces|chambres|salles)/i, '64.5|3|2|1'],
    [sale, /^(ascenseur|cave|piscine|etage|année de c)/i, '0|1860|NON|OUI|OUI'],
    [sale, /mandat\b/i, 'OUI|12'],
    [sale, /^bilan/i, 'D|B'],
    [sale, /^dpe/i, '980|1360|01/01/2023'],
    [sale, /copro|lots|^charges annuelles$/i, 'OUI|14|1260|NON'],
    [sale, /itude$/i, '47.213800|-1.560900'],
    [sale, /barème/i, SAMPLE_ADS.sale.agency.feeScheduleUrl],
    [sale, /^photo \d/i, SAMPLE_ADS.sale.photos.slice(0, 30).join('|')],
    [sale, /mandataire|privés/i, ''],
    [rental, /loyer/i, '890|OUI|29.5|800|810|OUI'],
    [rental, /charges|garantie|meublé/i, '60.5|NON|829|2'],
    [rental, /^(part )?honoraires/i, '640|190'],
  ];
  for (const [row, pattern, values] of expected) assert.equal(under(row, pattern), values, String(pattern));
});
