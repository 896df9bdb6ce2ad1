import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { addDays, localDate } from '@linteau/core/dates.js';
import { registerFaults } from '../../server/features/portfolio/register/verify.js';
import { raw, sql } from '../../server/platform/sql.js';
import { assertHas, assertInvalid, assertRefused } from '../support/assertions.js';
import { addAvailableFlat, addFlat, addMandate, addSeller } from '../support/records.js';
import { openTestWorld } from '../support/world.js';

const world = await openTestWorld();
const day = (offset) => addDays(localDate(world.now(), 'Europe/Paris'), offset);

test('an entry freezes its several sellers, and later acts are appended', async () => {
  const manager = await world.newManager();
  const other = await addSeller(manager, { name: 'Paul Marchand', postalAddress: '1 rue Kervégan, Nantes' });
  const flat = await addAvailableFlat(manager, {}, { coSellerContactIds: [other.id, other.id], endDate: day(10) });
  const url = `/mandates/${flat.mandate.id}`;
  await manager.patch(`/contacts/${other.id}`, { name: 'Renamed' });
  await manager.post(`${url}/amendments`, { price: '270 000', note: 'Baisse' });
  await manager.post(`${url}/amendments`, { endDate: day(100) });
  await manager.patch(url, { status: 'cancelled', cancelReason: 'Vendu par ailleurs' });

  const lines = await manager.list(`/register-lines?mandateId=${flat.mandate.id}`);
  assert.deepEqual(
    lines.map(({ act, terms }) => [act, terms.price, terms.endDate]),
    [
      ['entry', 280000, day(10)],
      ['amendment', 270000, day(10)],
      ['renewal', 270000, day(100)],
      ['cancellation', 270000, day(100)],
    ],
  );
  const [{ sellers }] = await manager.list(`/mandates?sellerContactId=${other.id}`);
  assert.deepEqual(
    sellers.map(({ name }) => name),
    ['Hélène Marchand', 'Paul Marchand'],
  );
  assert.equal((await manager.get(`/properties/${flat.id}`)).price, 270000);
  await assertRefused(manager.attempt.post(`${url}/amendments`, { price: 1 }), 409, 'mandate_ended');
});

test('an amendment must change something, and cannot end a mandate in the past', async () => {
  const manager = await world.newManager();
  const url = `/mandates/${(await addAvailableFlat(manager)).mandate.id}/amendments`;
  await assertRefused(manager.attempt.post(url, { feePct: 5 }), 409, 'nothing_amended');
  await assertInvalid(manager.attempt.post(url, { endDate: day(-1) }), 'endDate');
});

test('expiry withdraws an available property once, unless another mandate takes over', async () => {
  const manager = await world.newManager();
  const [lapsed, relayed, underOffer] = await Promise.all(
    [1, 2, 3].map(() => addAvailableFlat(manager, {}, { endDate: day(1) })),
  );
  await addMandate(manager, relayed, { startDate: day(2) });
  await manager.patch(`/properties/${underOffer.id}`, { status: 'underOffer' });
  world.advance(3, 'day');
  assert.equal((await manager.get(`/mandates/${lapsed.mandate.id}`)).status, 'expired');
  await world.runDaily();
  await world.runDaily();

  const statuses = await Promise.all(
    [lapsed, relayed, underOffer].map(async ({ id }) => (await manager.get(`/properties/${id}`)).status),
  );
  assert.deepEqual(statuses, ['withdrawn', 'available', 'underOffer']);
  const events = (await manager.list(`/events?propertyId=${lapsed.id}`)).filter(
    ({ kind, authorName }) => !authorName && /^(mandate|property)\./.test(kind),
  );
  assert.deepEqual(
    events.map(({ kind }) => kind),
    ['property.mandateEnded', 'property.changed', 'mandate.expired'],
  );
  assertHas(events[1].data, { reason: 'mandateExpired' });
});

test('verifying finds each way of altering the register behind the database’s back', async () => {
  const manager = await world.newManager({ name: 'Agence Douteuse' });
  const flat = await addFlat(manager);
  for (const feePct of [4.5, 5, 6]) await addMandate(manager, flat, { feePct });
  await assert.rejects(world.db.run(sql`update register_lines set note = 'x'`), /append-only/);
  assert.deepEqual(await registerFaults(world.services), []);

  const alterations = [
    ['update mandates set fee_pct = 9 where number = 1', /mandate 1 differs/],
    [`update register_lines set terms = terms || '{"feePct": 9}' where number = 1`, /line 1 \(mandate 1\) was altered/],
    ['delete from register_lines where number = 3', /lines are missing/],
  ];
  await world.db.run(sql`alter table mandates disable trigger user; alter table register_lines disable trigger user`);
  for (const [statement, fault] of alterations) {
    await world.db.run(sql`${raw(statement)} and agency_id = ${manager.agency.id}`);
    assert.match((await registerFaults(world.services)).join(), fault);
  }
});

test('the register exports as CSV with formulas kept as text, and as a PDF', async () => {
  const manager = await world.newManager({ firstMandateNumber: 412 });
  const seller = await addSeller(manager, { name: '=SOMME(1;2)', postalAddress: '1 rue "Haute"\n44000 Nantes' });
  await addMandate(manager, await addFlat(manager), {
    sellerContactId: seller.id,
    coSellerContactIds: [(await addSeller(manager)).id],
  });

  const rows = parse(await manager.get('/register.csv'), {
    bom: true,
    delimiter: ';',
    columns: true,
    record_delimiter: ['\r\n', '\n'],
  });
  assertHas(rows[0], {
    'N°': '412',
    Acte: 'Inscription',
    'Mandants et adresses': '\'=SOMME(1;2), 1 rue "Haute", 44000 Nantes\nHélène Marchand',
  });
  assert.equal(String((await manager.get('/register.pdf')).subarray(0, 5)), '%PDF-');
});
