import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { invalid, Refusal } from '@linteau/core/refusal.js';
import { kyero } from '../../server/features/publishing/formats/kyero.js';
import { poliris } from '../../server/features/publishing/formats/poliris.js';
import { readStock } from '../../server/features/sharing/readers/index.js';
import { assertHas, seeded } from '../support/assertions.js';
import { fileOf, SAMPLE_ADS } from '../support/sampleAds.js';

const { sale, rental } = SAMPLE_ADS;
const ADS = Object.values(SAMPLE_ADS);
const [ZIP, XML] = [await fileOf(poliris, ADS), await fileOf(kyero, ADS)];

const read = (text) => readStock(Buffer.from(text));
const factsOf = (ad, names) => Object.fromEntries(names.split(' ').map((name) => [name, ad[name]]));
const wordsOf = ({ line, skipped, fields }) => [line, skipped, invalid(fields).describe('en').message];

function lineOf(ad, changes = {}) {
  const cells = poliris.entry(ad, { version: '4.12', encoding: 'windows-1252' }).trim().split('!#');
  return cells.map((cell, index) => (index + 1 in changes ? `"${changes[index + 1]}"` : cell)).join('!#');
}

test('Poliris gives back what was written', async () => {
  const { listings, problems } = await readStock(ZIP);
  assert.deepEqual([listings.length, problems], [ADS.length, []]);
  for (const [index, ad] of ADS.entries())
    assertHas(listings[index].facts, factsOf(ad, 'type transaction price surfaceM2 rooms'));
  assertHas(listings[0].facts, factsOf(sale, 'address lat lng title bedrooms floor lift energyClass coOwnershipLots'));
  assertHas(listings[0], { feePayer: 'buyer', feePct: 5, mandateNumber: '12', photoUrls: sale.photos.slice(0, 30) });
  assertHas(listings[1].facts, factsOf(rental, 'rentCharges rentChargesMode deposit tenantFee rentCeiling furnished'));
  assert.ok(listings[0].facts.description.startsWith(sale.description));
});

test('Kyero gives back what was written', async () => {
  const { listings, problems } = await readStock(XML);
  assert.deepEqual([listings.length, problems], [ADS.length, []]);
  for (const [index, ad] of ADS.entries()) assertHas(listings[index].facts, factsOf(ad, 'type transaction price'));
  assertHas(listings[0].facts, {
    ...factsOf(sale, 'lat lng title rooms bedrooms energyClass features'),
    surfaceM2: 64,
  });
  assertHas(listings[0], { key: sale.id, city: 'Nantes', photoUrls: sale.photos.slice(0, 50) });
  const marked = String(XML).replace('Séjour sur balcon.\n', 'S&eacute;jour sur balcon.<br/>');
  assert.deepEqual((await read(marked)).listings[0], listings[0]);
});

test('a Poliris file reads the same however it was saved', async () => {
  const text = `${lineOf(sale)}\r\n${lineOf(rental)}\r\n`;
  const forms = [
    iconv.encode(text, 'windows-1252'),
    iconv.encode(text, 'utf16le', { addBOM: true }),
    `\ufeff${text.replaceAll('\r\n', '\n')}\n\n`,
    zipSync({ 'export/ANNONCES.CSV': Buffer.from(text) }),
    `${lineOf(sale, { 3: 'VENTE', 11: '315 000,00 €', 16: '64,5', 41: 'non' })}\n${lineOf(rental, { 11: '829.50', 13: 'NON' })}`,
  ];
  for (const form of forms) assert.deepEqual(await read(form), await read(text));
  const [listing] = (await read(lineOf(sale, { 5: '1000', 21: 'Dite "la Folie" –\nà voir', 114: 'Aubry' }))).listings;
  assertHas(listing, { postcode: '01000', sellerName: 'Aubry' });
  assert.equal(listing.facts.description, 'Dite "la Folie" –\nà voir');
});

test('a faulty listing is reported with its line, and the others are read', async () => {
  const lines = [lineOf(sale, { 177: 'Z' }), lineOf(rental, { 11: 'NC' }), lineOf(sale), '"a"!#"b"', 'Fatal error'];
  const { listings, problems } = await read(lines.join('\n'));
  assert.deepEqual(
    listings.map(({ facts }) => [facts.price, facts.energyClass]),
    [[315000, undefined]],
  );
  assert.deepEqual(problems.map(wordsOf), [
    [1, false, 'Energy class: must be one of A, B, C, D, E, F, G.'],
    [2, true, 'Price: enter a number.'],
    [3, true, 'Listing id: already used higher in the file.'],
    [4, true, 'File: this line has too few columns (2).'],
    [5, true, 'File: this line has too few columns (1).'],
  ]);
  assert.deepEqual((await read(String(XML).replace('EUR', 'GBP'))).problems.map(wordsOf), [
    [3, true, 'Price: not in euros.'],
  ]);
});

test('a file that is cut, too large or of another kind is refused as such', async () => {
  const swollen = Buffer.from(zipSync({ 'Annonces.csv': Buffer.from(lineOf(sale)) }));
  swollen.writeUInt32LE(2 ** 30, swollen.indexOf('PK\x01\x02') + 24);
  const cases = [
    [ZIP.subarray(0, -40), 'damaged_archive'],
    [XML.subarray(0, -9), 'broken_stock_file'],
    [lineOf(sale).slice(0, 200), 'broken_stock_file'],
    [`<root><property>${'<a>'.repeat(99)}`, 'broken_stock_file'],
    ['', 'not_a_stock_file'],
    ['<!doctype html><html><body>Maintenance</body></html>', 'not_a_stock_file'],
    ['<root><error>Quota</error></root>', 'not_a_stock_file'],
    ['nom;prix\nA;1', 'not_a_stock_file'],
    [swollen, 'stock_unpacks_too_large'],
    ['"a"!#"b"\n'.repeat(50_001), 'too_many_listings'],
  ];
  for (const [content, code] of cases) await assert.rejects(read(content), { code });
});

test('no damage to a file does worse than a refusal', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(ZIP, XML, Buffer.from(lineOf(sale))),
      fc.nat(),
      fc.nat(255),
      async (file, place, byte) => {
        const damaged = Buffer.from(file).fill(byte, place % file.length, (place % file.length) + 1);
        try {
          assert.ok((await readStock(damaged)).listings.length <= ADS.length);
        } catch (error) {
          assert.ok(error instanceof Refusal, error);
        }
      },
    ),
    seeded(60),
  );
});
