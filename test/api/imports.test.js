import assert from 'node:assert/strict';
import { test } from 'node:test';
import { zipSync } from 'fflate';
import iconv from 'iconv-lite';
import sharp from 'sharp';
import { scrubRows } from '../../server/features/imports/retention.js';
import { importQueue } from '../../server/features/imports/runner.js';
import { registerFaults } from '../../server/features/portfolio/register/verify.js';
import { inAgency } from '../../server/platform/context.js';
import { sql } from '../../server/platform/sql.js';
import { assertHas, assertInvalid, assertRefused } from '../support/assertions.js';
import { importFile, uploadFile, workbookOf } from '../support/imports.js';
import { addAvailableFlat } from '../support/records.js';
import { openTestWorld } from '../support/world.js';

const world = await openTestWorld();
const run = (...args) => importFile(world, ...args);
const reasonsOf = async (manager, { id }) =>
  (await manager.list(`/imports/${id}/rows`)).map(({ line, outcome, reason }) => [line, outcome, reason]);
const manyContacts = (count) => [
  ['Nom', 'E-mail'],
  ...Array.from({ length: count }, (_, index) => [`Client ${index}`, `c${index}@example.org`]),
];

const MIXED = `Nom;Téléphone;E-mail;Dernier contact

Marie Dupont;0639980001;;
Jean Dupont;0639980001;;
DUPONT Marie;06 39 98 00 01;marie@example.org;
=Luc Roy;06 39;;
;;anne@example.org;
Paul Roy;;;01/13/2024
Rose Roy;;;01/02/2024
Yves;Roy;;;0639980002`;

test('the preview and the import account for every row, and the same file adds nothing more', async () => {
  const manager = await world.newManager();
  const { body: preview } = await uploadFile(manager, 'contacts', MIXED);
  assert.deepEqual(preview.columns[1], { heading: 'Téléphone', field: 'phone', example: '0639980001' });
  await world.settle();
  const counts = { rowCount: 8, imported: 2, merged: 1, rejected: 5 };
  assertHas(await manager.get(`/imports/${preview.id}`), { state: 'ready', ...counts });
  assert.deepEqual(await manager.list('/contacts'), []);

  const done = await run(manager, 'contacts', MIXED);
  assertHas(done, counts);
  const monthFirst = 'Last contact: this column has dates with the month first. Write them as 31/12/2026.';
  assert.deepEqual(await reasonsOf(manager, done), [
    [5, 'merged', null],
    [6, 'rejected', 'Phone: enter a number like 06 39 98 00 01.'],
    [7, 'rejected', 'Name: required.'],
    [8, 'rejected', monthFirst],
    [9, 'rejected', monthFirst],
    [10, 'rejected', 'File: this row has more cells than the header, so a value holds the separator without quotes.'],
  ]);
  assert.match(String(await manager.get(`/imports/${done.id}/rejected.csv`)), /\r\n'=Luc Roy;06 39;;;6;Phone: enter/);
  const contacts = await manager.list('/contacts');
  assert.deepEqual(
    contacts.map(({ name, email }) => [name, email]),
    [
      ['Jean Dupont', null],
      ['Marie Dupont', 'marie@example.org'],
    ],
  );
  assertHas(await run(manager, 'contacts', MIXED), { imported: 0, merged: 3 });
  assert.deepEqual(await manager.list('/contacts'), contacts);
});

test('columns that were not guessed are named by hand', async () => {
  const manager = await world.newManager();
  const url = `/imports/${(await uploadFile(manager, 'contacts', 'Qui;Joignable au\nAnne Roy;0639980003')).body.id}`;
  await assertInvalid(manager.attempt.post(`${url}/commit`), 'name');
  await assertInvalid(manager.attempt.patch(url, { columns: ['name', 'name'] }), 'columns');
  await manager.patch(url, { columns: ['name', 'phone'], contactKind: 'seller' });
  await assertRefused(manager.attempt.post(`${url}/release`), 409, 'import_unfinished');
  await manager.post(`${url}/commit`);
  await assertRefused(manager.attempt.delete(url), 409, 'import_started');
  await world.settle();
  assertHas((await manager.list('/contacts'))[0], { name: 'Anne Roy', phone: '+33639980003', kind: 'seller' });
});

test('an import gives no consent back, renews none, and honours objections', async () => {
  const manager = await world.newManager();
  await manager.post('/contacts', { kind: 'seller', name: 'Anne', email: 'anne@example.org' });
  await manager.post('/objections', { phone: '0639980004' });
  await run(
    manager,
    'contacts',
    'name,email,phone,consentEmail,consentCalls,consentCallsAt,doNotContact\nAnne,anne@example.org,,oui\nBob,,0639980004,oui,oui,01/01/2020\nCléo,,0639980005,,,,oui',
  );
  const [anne, bob, cleo] = await manager.list('/contacts');
  assertHas(anne, { consentEmail: false, kind: 'seller' });
  assertHas(bob, { doNotContact: true, consentCalls: false });
  assertHas(cleo, { doNotContact: true });
  assert.deepEqual(
    await world.db.all(sql`select consent, source from consent_log where contact_id = ${bob.id} and given`),
    [{ consent: 'consentEmail', source: 'import' }],
  );
});

test('a heavy workbook is read by the job, which resumes after a crash', async () => {
  const manager = await world.newManager();
  const { body } = await uploadFile(manager, 'contacts', workbookOf(manyContacts(1500), ' '.repeat(1_100_000)));
  assertHas(body, { state: 'checking', columns: [] });
  await manager.post(`/imports/${body.id}/commit`);
  await world.db.run(sql`alter table contacts add constraint crash check (name <> 'Client 1200')`);
  await assert.rejects(importQueue.runNext(world.services), /crash/);
  assertHas(await manager.get(`/imports/${body.id}`), { state: 'importing', imported: 1000 });
  await world.db.run(sql`alter table contacts drop constraint crash`);
  world.advance(1, 'minute');
  await world.settle();
  assertHas(await manager.get(`/imports/${body.id}`), { state: 'done', imported: 1500, merged: 0 });
  assertHas(await world.db.one(sql`select count(*) from contacts where agency_id = ${manager.agency.id}`), {
    count: 1500,
  });
});

const STOCK = `Réf;Type;Prix;Surface;Pièces;Adresse;CP;Ville;Propriétaire;N° de mandat;Début du mandat;Fin du mandat;Honoraires;DPE;GES;Motif d’exemption;Copropriété
A12;Appartement;250 000 €;64,5;3;1 place Graslin;44000;Nantes;Odile Perraud;2024-118;01/02/2024;31/12/2099;5 %;;;Monument historique;non
A13;Maison;390000;120;5;2 rue Haute;44000;Nantes;Odile Perraud;2024-119;01/02/2024;;5;c;b`;

test('imported records publish and send nothing until released, and nothing about the past after it', async () => {
  const manager = await world.newManager();
  await manager.patch('/agency', { feeScheduleUrl: 'https://example.org/tarifs' });
  const buyers = await run(
    manager,
    'contacts',
    'Nom;E-mail;Accord e-mail;Budget;Secteur;Dernier contact\nAnne Roy;anne@example.org;oui;300000;Nantes;01/02/2024',
  );
  const stock = await run(manager, 'properties', STOCK);
  assert.deepEqual(await reasonsOf(manager, stock), [
    [3, 'imported', 'End date: missing, so the mandate is not imported.'],
  ]);
  const [flat] = await manager.list('/properties?status=available');
  assertHas(flat, { price: 250_000, surfaceM2: 64.5, city: 'Nantes' });
  assertHas((await manager.list(`/matches?propertyId=${flat.id}`))[0], { score: 100, alert: 'none' });

  const newcomer = await manager.post('/contacts', {
    kind: 'buyer',
    name: 'Bob',
    email: 'bob@example.org',
    consentEmail: true,
  });
  await manager.post(`/contacts/${newcomer.id}/criteria`, { transaction: 'sale', types: ['flat'] });
  await manager.patch(`/properties/${flat.id}`, { title: 'Graslin' });
  const ads = () =>
    world.db.all(
      sql`select content ->> 'mandateNumber' as number from listing_versions where property_id = ${flat.id}`,
    );
  const messages = async () =>
    (await manager.list('/messages')).map(({ contactId, status, holdReason }) => [contactId, status, holdReason]);
  await world.settle();
  await world.runDaily();
  assert.deepEqual([await ads(), await messages()], [[], [[newcomer.id, 'queued', 'importUnreleased']]]);

  assertHas(await manager.get(`/properties/${flat.id}/listing`), { unreleased: true });
  for (const { id } of [buyers, stock]) await manager.post(`/imports/${id}/release`);
  await world.runDaily();
  assert.deepEqual([await ads(), await messages()], [[{ number: '2024-118' }], [[newcomer.id, 'sent', null]]]);
  assertHas(await run(manager, 'properties', STOCK), { imported: 0, merged: 2 });
});

test('buyers with no date of last contact are not followed up a month later', async () => {
  const manager = await world.newManager();
  const { id } = await run(manager, 'contacts', 'Nom;E-mail;Accord e-mail\nAnne Roy;anne@example.org;oui');
  assertHas(await manager.get('/today'), { unreleasedImportId: id });
  await manager.post(`/imports/${id}/release`);
  world.advance(35, 'day');
  await world.runDaily();
  assert.deepEqual(await world.db.all(sql`select id from messages where agency_id = ${manager.agency.id}`), []);
});

test('an imported mandate keeps its number, and leaves the register alone', async () => {
  const manager = await world.newManager();
  await run(manager, 'properties', STOCK);
  await addAvailableFlat(manager);
  const [ours, theirs] = await manager.list('/mandates');
  assertHas(ours, { number: 1, formerNumber: null });
  assertHas(theirs, { number: null, formerNumber: '2024-118', status: 'active', feePct: 5 });
  await manager.post(`/mandates/${theirs.id}/amendments`, { price: 240_000 });
  await manager.patch(`/mandates/${theirs.id}`, { status: 'cancelled', cancelReason: 'Vendu ailleurs' });
  assert.deepEqual(
    (await manager.list('/register-lines')).map(({ number }) => number),
    [1],
  );
  assert.deepEqual(await registerFaults(world.services), []);
});

test('stock comes from a Kyero feed or a Poliris zip, with its photos', async () => {
  const manager = await world.newManager();
  const jpeg = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
    .jpeg()
    .toBuffer();
  const [good, bad] = [jpeg, 'no image'].map((body) => world.adFeeds.serve(() => body));
  const kyero = await run(
    manager,
    'properties',
    `<root><kyero><feed_version>3</feed_version></kyero><property><id>7</id><ref>K7</ref><price>180000</price><price_freq>sale</price_freq><type>apartment</type><town>Nantes</town><beds>1</beds><surface_area><built>41</built></surface_area><images><image id="1"><url>${good}</url></image><image id="2"><url>${bad}</url></image></images></property>\n<property><id>8</id><ref>K8</ref></property></root>`,
  );
  assertHas(kyero, { imported: 1, rejected: 1, photos: { waiting: 0, fetched: 1, failed: 1 } });
  const [flat] = await manager.list('/properties');
  assertHas(flat, { type: 'flat', price: 180_000, status: 'draft' });
  assert.equal(flat.photoKeys.length, 1);

  const cells = {
    2: 'P1',
    3: 'vente',
    4: 'maison',
    5: '44400',
    6: 'Rezé',
    11: '315000',
    15: '5',
    16: '98',
    18: '4',
    85: 'P1 salon.jpg',
    112: '771',
    113: '01/01/2026',
    116: 'Yann Thébaud',
    121: 'Clés à l’agence',
    302: '1',
  };
  const line = Array.from({ length: 333 }, (_, index) => `"${cells[index + 1] ?? ''}"`).join('!#');
  const { body } = await uploadFile(
    manager,
    'properties',
    zipSync({ 'Annonces.csv': iconv.encode(line, 'windows-1252'), 'P1 salon.jpg': jpeg }),
  );
  await manager.patch(`/imports/${body.id}`, { mandateMonths: 12 });
  await manager.post(`/imports/${body.id}/commit`);
  await world.settle();
  assert.equal((await manager.list('/properties?type=house'))[0].photoKeys.length, 1);
  assertHas((await manager.list('/mandates'))[0], {
    formerNumber: '771',
    endDate: '2026-12-31',
    propertyAddress: '44400 Rezé',
  });
  assertHas((await manager.list('/contacts'))[0], { name: 'Yann Thébaud', kind: 'seller', notes: 'Clés à l’agence' });
});

test('kept rows lose an erased person at once, and go after 14 days', async () => {
  const manager = await world.newManager();
  await uploadFile(manager, 'contacts', MIXED);
  await run(manager, 'contacts', MIXED);
  const kept = async () =>
    JSON.stringify(await world.db.all(sql`select cells from import_rows where agency_id = ${manager.agency.id}`));
  await inAgency(world.services, manager.agency.id, (ctx) =>
    scrubRows(ctx, { name: 'Marie Dupont', email: 'anne@example.org', phone: null }),
  );
  assert.doesNotMatch(await kept(), /marie|anne/i);
  assert.match(await kept(), /Jean Dupont/);
  world.advance(15, 'day');
  await world.runDaily();
  assert.equal(await kept(), '[]');
  assert.deepEqual(
    (await manager.list('/imports')).map(({ state }) => state),
    ['done'],
  );
});
