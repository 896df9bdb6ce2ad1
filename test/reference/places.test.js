import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';
import { addMonths } from '@linteau/core/dates.js';
import { percentile } from '@linteau/core/estimates/estimate.js';
import { distanceKm } from '@linteau/core/geo.js';
import { loadSales } from '../../server/features/estimates/importSales.js';
import { estimate } from '../../server/features/estimates/valuation.js';
import { locate } from '../../server/features/places/geocoder.js';
import { loadAddresses } from '../../server/features/places/importAddresses.js';
import { bytesOfFile, cellReader, readPoint } from '../../server/features/places/publicFiles.js';
import { agencyContext } from '../../server/platform/context.js';
import { readTable } from '../../server/platform/spreadsheets.js';
import { sql } from '../../server/platform/sql.js';
import { openTestWorld } from '../support/world.js';

const AT_ONCE = 4;
const world = await openTestWorld();
const ctx = await agencyContext(world.services, world.db, (await world.newManager()).agency.id);
const bytesOf = (path) => bytesOfFile(join(process.env.REFERENCE_DIR, path));
const percent = (share) => `${(100 * share).toFixed(1)}%`;
const shareOf = (items, holds) => items.filter(holds).length / items.length;

async function load(loader, path) {
  const lines = [];
  await loader(world.services, bytesOf(path), (line) => lines.push(line));
  return lines.join('\n');
}

async function mapInBatches(items, work) {
  const results = [];
  for (let at = 0; at < items.length; at += AT_ONCE)
    results.push(...(await Promise.all(items.slice(at, at + AT_ONCE).map(work))));
  return results;
}

/** Values each sale that has `months` of data before it, from strictly earlier sales. */
async function backtest(department, months) {
  const sales = await world.db.all(sql`select sold_on as as_of, type, lat, lng, address, price, surface_m2, rooms
    from public_sales where parcel like ${`${department}%`} order by sold_on, id`);
  const firstDay = addMonths(sales[0].asOf, months);
  const trials = await mapInBatches(
    sales.filter(({ asOf }) => asOf >= firstDay),
    async ({ price, ...facts }) => {
      const answer = await estimate(ctx, { ...facts, transaction: 'sale' });
      return { paid: price, estimate: answer.estimate, refined: answer.refined };
    },
  );
  return ['estimate', 'refined'].map((name) => {
    const valued = trials.filter((trial) => trial[name]).map((trial) => ({ paid: trial.paid, ...trial[name] }));
    const errors = Float64Array.from(valued, ({ price, paid }) => Math.abs(price / paid - 1)).sort();
    const inRange = shareOf(valued, ({ low, paid, high }) => low <= paid && paid <= high);
    const median = percentile(errors, 0.5);
    const line = `${name}: ${valued.length} of ${trials.length} valued, median error ${percent(median)}, ${percent(shareOf(errors, (error) => error <= 0.2))} within 20%, ${percent(inRange)} in its range`;
    return { median, inRange, line };
  });
}

// The weights were chosen on Nantes alone. The Paris file holds six months, so its subjects have three before them.
for (const { town, department, files, months = 24, toBeat } of [
  { town: 'Nantes', department: '44', files: ['nantes-2014-2019'], toBeat: 0.126 },
  { town: 'Toulon', department: '83', files: ['toulon-2023', 'toulon-2024-2025-resaved'], toBeat: 0.162 },
  { town: 'Paris', department: '75', files: ['paris-2023'], months: 3 },
]) {
  test(`in ${town}, the refined figure errs less than the estimate, and its range holds eight prices in ten`, async (t) => {
    for (const file of files) await load(loadSales, `dvf/${file}.csv.gz`);
    const [plain, refined] = await backtest(department, months);
    for (const { line } of [plain, refined]) t.diagnostic(`${town}, ${line}`);
    assert.ok(refined.median < (toBeat ?? plain.median));
    assert.ok(Math.abs(refined.inRange - 0.8) < 0.05);
  });
}

test('a file that a spreadsheet has saved again holds the same sales', async () => {
  await load(loadSales, 'dvf/toulon-2024-2025-resaved.csv.gz');
  assert.match(await load(loadSales, 'dvf/toulon-2024.csv.gz'), /Added 0 sales; 2,577 were there already/);
});

test('both raw layouts are refused with the file to get instead', async () => {
  for (const file of ['ain-2025-first1000', 'sample-2020-old-header'])
    await assert.rejects(load(loadSales, `dvf-raw/${file}.txt.gz`), /no coordinates.*geo-dvf/);
});

test('BAL and La Poste files load', async () => {
  assert.match(await load(loadAddresses, 'ban/bal-1.3-ain-sample.csv.gz'), /Loaded 10 addresses/);
  assert.equal((await locate(ctx, '630 la Chèvre, L’Abergement-Clémenciat')).precision, 'housenumber');
  assert.match(await load(loadAddresses, 'gazetteer/laposte-codes-postaux.csv.gz'), /39,201 postal places/);
  assert.equal((await locate(ctx, 'Lomme')).city, 'Lille');
});

test('95% of the Paris sales’ addresses are placed within 100 m', async (t) => {
  await load(loadAddresses, 'ban/adresses-75.csv.gz');
  const columns = {
    number: ['adresse_numero'],
    suffix: ['adresse_suffixe'],
    street: ['adresse_nom_voie'],
    postcode: ['code_postal'],
    lat: ['latitude'],
    lng: ['longitude'],
  };
  function readerOf(header) {
    const read = cellReader(header, columns, []);
    return ({ cells }) => read(cells);
  }
  const sales = [];
  for await (const rows of readTable(bytesOf('dvf/paris-2023.csv.gz'), readerOf)) sales.push(...rows.filter(readPoint));
  const gaps = await mapInBatches(sales, async (sale) => {
    const place = await locate(ctx, `${sale.number}${sale.suffix} ${sale.street} ${sale.postcode} Paris`);
    return place ? distanceKm(place, readPoint(sale)) : Infinity;
  });
  const placed = shareOf(gaps, (km) => km <= 0.1);
  t.diagnostic(`Paris: ${percent(placed)} of ${gaps.length} addresses placed within 100 m`);
  assert.ok(placed >= 0.95);
});
