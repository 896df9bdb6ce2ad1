import assert from 'node:assert/strict';
import { test } from 'node:test';
import { zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { assertHas, assertRefused } from '../support/assertions.js';
import { importFile, uploadFile, workbookOf } from '../support/imports.js';
import { openTestWorld } from '../support/world.js';

const world = await openTestWorld();
const run = (...args) => importFile(world, ...args);
const csv = (rows, separator = ';') => rows.map((cells) => cells.join(separator)).join('\r\n');

const HEADER = [
  'Nom',
  'Prénom',
  'Téléphone',
  'E-mail',
  'Code postal',
  'Ville',
  'Accord e-mail',
  'Accord SMS',
  'Dernier contact',
  'Budget',
  'Surface min',
];
const ROW = [
  'Lecœur',
  'Hélène',
  '0639980001',
  'helene@example.org',
  '01000',
  'Bourg-en-Bresse',
  'true',
  'false',
  '2024-02-03',
  '250000',
  '64.5',
];
const typed = (changes) => csv([HEADER, Object.assign([...ROW], changes)]);
const FORMS = {
  commas: csv([HEADER, ROW], ','),
  semicolons: typed(),
  tabs: csv([HEADER, ROW], '\t'),
  'Windows-1252': iconv.encode(typed({ 9: '250 000 €' }), 'windows-1252'),
  'UTF-16': iconv.encode(csv([HEADER, ROW], '\t'), 'utf16'),
  'a byte-order mark': `\ufeff${typed()}`,
  'a title above the header': `Clients, acquéreurs, vendeurs\n\n${typed({ 10: '64,5' })}`,
  'empty rows': csv([[], HEADER, [], ['', '', ''], ROW, [], []]),
  'capitals in headings and e-mails': csv([
    HEADER.map((heading) => heading.toUpperCase()),
    ROW.with(3, 'HELENE@EXAMPLE.ORG'),
  ]),
  'English headings': csv([
    [
      'Last name',
      'First name',
      'Mobile',
      'Email',
      'Zip',
      'City',
      'Email consent',
      'consent_sms',
      'Last activity',
      'Max price',
      'minSurface',
    ],
    ROW,
  ]),
  'typed amounts': typed({ 9: '250\u202f000,00 €', 10: '64,5 m²' }),
  'a day-first date': typed({ 8: '03/02/2024' }),
  'a month named in French': typed({ 8: 'samedi 3 févr. 2024' }),
  'a month named as Excel shows it': typed({ 8: '03-Feb-24' }),
  'a month named first': typed({ 8: 'February 3rd, 2024' }),
  'a date as a count of days': typed({ 8: '45325' }),
  'oui and non': typed({ 6: 'OUI', 7: 'non' }),
  'a full stop after the answer': typed({ 6: 'Oui.', 7: 'Non.' }),
  'an unknown consent': typed({ 7: 'peut-être' }),
  'lost leading zeros': typed({ 2: '639980001', 4: '1000' }),
  'a workbook': workbookOf([
    ['Mes clients'],
    [],
    HEADER,
    Object.assign([...ROW], { 2: 639980001, 4: 1000, 8: new Date('2024-02-03'), 9: 250000, 10: 64.5 }),
  ]),
};

for (const [form, bytes] of Object.entries(FORMS)) {
  test(`a file with ${form} gives the same contact`, async () => {
    const manager = await world.newManager();
    assertHas(await run(manager, 'contacts', bytes), { state: 'done', imported: 1, merged: 0, rejected: 0 });
    assertHas((await manager.list('/contacts?q=lecoeur'))[0], {
      name: 'Hélène Lecœur',
      kind: 'buyer',
      phone: '+33639980001',
      email: 'helene@example.org',
      postalAddress: '01000 Bourg-en-Bresse',
      consentEmail: true,
      consentSms: false,
      consentCalls: false,
      lastActivityAt: '2024-02-02T23:00:00.000Z',
    });
    assertHas((await manager.list('/criteria'))[0], { transaction: 'sale', maxPrice: 250_000, minSurface: 64.5 });
  });
}

test('files that cannot be imported are refused by name, and leave nothing', async () => {
  const manager = await world.newManager();
  const swollen = Buffer.from(zipSync({ 'contacts.csv': new Uint8Array(9) }));
  swollen.writeUInt32LE(2e8, swollen.indexOf('PK\x01\x02') + 24);
  for (const [bytes, status, code] of [
    ['%PDF-1.7', 400, 'not_a_table'],
    [Buffer.from('d0cf11e0a1b11ae1', 'hex'), 400, 'unread_workbook'],
    ['<?xml version="1.0"?><root/>', 400, 'stock_is_not_contacts'],
    ['', 400, 'import_without_rows'],
    ['Nom;E-mail\n', 400, 'import_without_rows'],
    ['Anne Roy;anne@example.org', 400, 'import_without_header'],
    ['Nom;Notes\nAnne;"sans fin\nBob;\n', 400, 'import_open_quote'],
    [`Nom;${'x;'.repeat(400)}\nAnne`, 413, 'import_too_wide'],
    [`Nom;Notes\n${'a\n'.repeat(200_001)}`, 413, 'import_too_long'],
    [swollen, 413, 'import_unpacks_too_large'],
    [workbookOf([HEADER], '<row r="1000000"><c r="XFD1000000"><v>1</v></c></row>'), 413, 'import_unpacks_too_large'],
    [workbookOf([HEADER, ROW]).subarray(0, 300), 400, 'damaged_archive'],
    [Buffer.alloc(50 * 1024 * 1024 + 1, 'a'), 413, 'too_large'],
  ])
    await assertRefused(uploadFile(manager, 'contacts', bytes), status, code);
  assert.deepEqual(await manager.list('/imports'), []);
});
