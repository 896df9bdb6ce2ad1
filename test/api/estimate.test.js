import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { valuation } from '@linteau/core/documents/valuation.js';
import { estimateFrom, subjectOf } from '@linteau/core/estimates/estimate.js';
import { readDate } from '@linteau/core/typedDates.js';
import { csvFile, saleRow } from '../../dev/sample/publicFiles.js';
import { loadSales } from '../../server/features/estimates/importSales.js';
import { bytesOfFile } from '../../server/features/places/publicFiles.js';
import { sql } from '../../server/platform/sql.js';
import { runAdmin, temporaryFolder } from '../support/admin.js';
import { assertHas, assertInvalid, seeded } from '../support/assertions.js';
import { addAvailableFlat, addFlat, FLAT, GRASLIN } from '../support/records.js';
import { openTestWorld } from '../support/world.js';

const world = await openTestWorld();
world.setClock('2025-06-15T10:00:00Z');
const manager = await world.newManager();
const urlOf = (query) => `/estimate?${new URLSearchParams({ type: 'flat', surfaceM2: 50, ...query })}`;
const estimateAt = (query, client = manager) => client.get(urlOf({ ...GRASLIN, ...query }));
const northBy = (km) => GRASLIN.lat + km / 111.195;
const storedSales = () =>
  world.db.all(sql`select sold_on, price, surface_m2, lat, address from public_sales order by price`);

const sale = (id, values) =>
  saleRow({
    id_mutation: `2025-${id}`,
    date_mutation: '2025-02-03',
    valeur_fonciere: 200_000 + id,
    id_parcelle: `44109000AB${id}`,
    surface_reelle_bati: 50,
    latitude: GRASLIN.lat,
    longitude: GRASLIN.lng,
    ...values,
  });

async function load(chunks, { afresh = true } = {}) {
  if (afresh) await world.db.run(sql`delete from public_sales`);
  const lines = [];
  await loadSales(world.services, chunks, (line) => lines.push(line));
  return lines.join('\n');
}

test('import-sales keeps plain sales of one dwelling, wherever their rows are, and counts the rest', async (t) => {
  const house = { type_local: 'Maison', code_nature_culture: 'S' };
  const rows = [
    sale(1, { type_local: 'Dépendance', surface_reelle_bati: '' }),
    sale(2, house),
    sale(2, { ...house, code_nature_culture: 'J' }),
    sale(3, { lot1_numero: 1 }),
    sale(4, house),
    sale(4, house),
    sale(5, { nature_mutation: 'Vente en l’état futur d’achèvement' }),
    sale(6, { type_local: '' }),
    sale(7),
    sale(7, { type_local: 'Local industriel. commercial ou assimilé' }),
    sale(8, { valeur_fonciere: '' }),
    sale(9, { latitude: '' }),
    sale(10, { valeur_fonciere: 1 }),
    sale(11, { date_mutation: 'hier' }),
    sale(3, { lot1_numero: 2 }),
    sale(1),
  ];
  const path = join(await temporaryFolder(t), 'ventes');
  await writeFile(path, gzipSync(csvFile(rows)[0]));
  const { status, output } = await runAdmin(world.environment, 'import-sales', path);
  assert.equal(status, 0, output);
  assert.match(
    output,
    /Read 16 rows. Added 2 sales.*1 not a plain.*1 with no house.*2 of several.*1 with business.*1 with no price.*1 with no coord.*1 under 9.*1 rows.*line 15/s,
  );
  assert.deepEqual(
    (await storedSales()).map(({ price }) => price),
    [200_001, 200_002],
  );

  await writeFile(path, gzipSync(csvFile([sale(12)])[0]).subarray(0, -12));
  await assert.rejects(load(bytesOfFile(path), { afresh: false }), /damaged or cut short/);
  assert.equal((await storedSales()).length, 2);
});

test('overlapping files add nothing twice, even under other ids, and twin sales both count', async () => {
  const twins = (...ids) => ids.map((id) => sale(1, { id_mutation: id }));
  await load(csvFile(twins('a', 'b')));
  assert.match(await load(csvFile([...twins('c', 'd'), sale(2)]), { afresh: false }), /Added 1 sales; 2 were there/);
});

test('a file that a spreadsheet has saved again loads alike', async () => {
  const street = { adresse_numero: 3, adresse_nom_voie: 'ALLÉE DES FRÈRES GONCOURT' };
  await load(csvFile([sale(1, street)]));
  const clean = await storedSales();
  const french = {
    date_mutation: '03/02/2025',
    valeur_fonciere: '200 001,00 €',
    latitude: '47,2138',
    longitude: '-1,5609',
  };
  const text = `Ventes;;;;;;;;;;;;;;\n${csvFile([sale(1, { ...street, ...french })], ';')}\n\n`.replaceAll(
    '\n',
    '\r\n',
  );
  const windows = Buffer.from(text.replace('€', '\x80'), 'latin1');
  for (const bytes of [
    Buffer.from(`\ufeff${text}`),
    Buffer.from(`\ufeff${text}`, 'utf16le'),
    windows,
    Buffer.from(text.replace('latitude\r', 'latitude')),
  ]) {
    await load([bytes]);
    assert.deepEqual(await storedSales(), clean);
  }
});

test('a file that cannot be trusted is refused whole, with the cause', async () => {
  for (const [file, cause] of [
    [csvFile([sale(1), sale(2, { date_mutation: '01/13/2025' })]), /line 3 has its month first/],
    [csvFile([sale(1), sale(2, { adresse_nom_voie: '"RUE' }), sale(3)]), /quotation mark on line 3/],
    [[Buffer.from('No disposition|Date mutation|Valeur fonciere\n1|07/01/2025|468000,00')], /no coordinates.*geo-dvf/],
    [[Buffer.from('<html>')], /this is not a file of/],
    [[], /this is not a file of/],
  ]) {
    await assert.rejects(load(file), cause);
    assert.deepEqual(await storedSales(), []);
  }
});

test('the search is 1 km, or 3 km when that finds under five', async () => {
  const at = (...kms) => load(csvFile(kms.map((km, id) => sale(id, { latitude: northBy(km) }))));
  await at(0, 0.2, -0.5, 0.99, -0.99, 1.01, 2.99, 3.01);
  assertHas(await estimateAt(), { count: 5, radiusKm: 1, publicCount: 5 });
  await at(0, 0.2, -0.5, 0.99, 1.01, -2.99, 3.01);
  assertHas(await estimateAt(), { count: 6, radiusKm: 3 });
  for (const other of [{ type: 'house' }, { transaction: 'rent' }])
    assertHas(await estimateAt(other), { count: 0, estimate: null, refined: null });
});

test('a past date takes strictly earlier sales, of the 24 months before it, and no asking price', async () => {
  const dates = ['2022-05-09', '2022-05-10', '2024-05-09', '2024-05-10', '2025-06-15'];
  await load(csvFile(dates.map((date, id) => sale(id, { date_mutation: date }))));
  const datesOf = async (...asked) => (await estimateAt(...asked)).comparables.map(({ date }) => date).sort();
  assert.deepEqual(await datesOf({ asOf: '2024-05-10' }), dates.slice(1, 3));
  assert.deepEqual(await datesOf(), dates.slice(2));

  const other = await world.newManager();
  await addAvailableFlat(other, { type: 'house' });
  const { id } = await addFlat(other, { type: 'house', status: 'sold' });
  world.advance(2, 'day');
  assert.equal((await datesOf({ type: 'house' }, other)).length, 2);
  assert.equal((await datesOf({ type: 'house', asOf: '2025-06-16' }, other)).length, 1);
  await world.db.run(sql`update properties set sold_at = '2023-06-16T12:00Z' where id = ${id}`);
  assert.equal((await datesOf({ type: 'house' }, other)).length, 1);
});

test('the refined figure leans to the same building, and the paper names no house number', async () => {
  const here = {
    adresse_numero: 12,
    adresse_nom_voie: 'RUE CREBILLON',
    latitude: northBy(0.04),
    valeur_fonciere: 300_000,
  };
  await load(csvFile([1, 2, 3, 4, 5].map((id) => sale(id, id < 3 ? here : { latitude: northBy(0.6) }))));
  const query = { ...FLAT, address: '12 rue Crébillon, Nantes <b>', surfaceM2: 50 };
  const answer = await estimateAt(query);
  assert.equal(answer.estimate.price, 200_005);
  assert.ok(answer.refined.price > 285_000);
  assertHas(answer.comparables[0], { sameBuilding: true, distanceM: 40, address: '12 RUE CREBILLON, Nantes' });

  const { html } = valuation({ query, answer, agent: manager.member, agency: manager.agency });
  assert.match(html, /Nantes &lt;b&gt;.*200\s005\s€.*<td>RUE CREBILLON, Nantes.*Licence Ouverte/s);
});

test('an address known only by its town is approximate, and an unknown one is refused', async () => {
  assertHas(await manager.get(urlOf({ address: FLAT.address })), { approximate: true });
  await assertInvalid(manager.attempt.get(urlOf({ address: 'Nulle part' })), 'address');
  await assertInvalid(manager.attempt.get(urlOf({ lat: 47 })), 'lng');
});

test('for any comparables, each range holds its price and the chart counts them all', () => {
  const subject = subjectOf({ surfaceM2: 60, rooms: 3 }, { ...GRASLIN, precision: 'pin' }, '2025-06-15');
  const comparable = fc.record({
    lat: fc.integer({ min: -29, max: 29 }).map((tenths) => northBy(tenths / 10)),
    lng: fc.constant(GRASLIN.lng),
    date: fc.constantFrom('2023-07-01', '2024-09-30', '2025-06-15'),
    price: fc.integer({ min: 1, max: 100_000_000 }),
    surfaceM2: fc.integer({ min: 1, max: 100_000 }),
    rooms: fc.integer({ min: 0, max: 50 }),
  });
  fc.assert(
    fc.property(fc.array(comparable, { minLength: 3 }), (comparables) => {
      const { estimate, refined, count, spread } = estimateFrom(comparables, subject);
      for (const { low, price, high } of [estimate, refined])
        assert.ok(low <= price && price <= high && high < Infinity);
      assert.equal(
        spread.reduce((sum, step) => sum + step.count, 0),
        count,
      );
    }),
    seeded(),
  );
});

test('any day reads the same, year first or day first', () => {
  fc.assert(
    fc.property(
      fc.date({ min: new Date('2000-01-01'), max: new Date('2099-12-31'), noInvalidDate: true }),
      (moment) => {
        const date = moment.toISOString().slice(0, 10);
        const [year, month, day] = date.split('-');
        for (const text of [date, `${day}/${month}/${year} 00:00`, `${Number(day)}.${Number(month)}.${year.slice(2)}`])
          assert.equal(readDate(text), date);
      },
    ),
    seeded(),
  );
  assert.equal(readDate('30/02/2024'), null);
});
