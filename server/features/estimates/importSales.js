import { doorOf } from '@linteau/core/estimates/estimate.js';
import { MAX } from '@linteau/core/properties/schemas.js';
import { isMonthFirst, readDate } from '@linteau/core/typedDates.js';
import { SetupError } from '../../platform/settings.js';
import { sql } from '../../platform/sql.js';
import {
  bytesOfFile,
  cellReader,
  counted,
  leftOutLines,
  readFigure,
  readPoint,
  stageFile,
  tidy,
} from '../places/publicFiles.js';
import { cellOf } from './cells.js';

const COLUMNS = {
  deed: ['id_mutation'],
  date: ['date_mutation'],
  nature: ['nature_mutation'],
  price: ['valeur_fonciere'],
  premises: ['type_local'],
  surface: ['surface_reelle_bati'],
  lat: ['latitude'],
  lng: ['longitude'],
};
const DETAIL_COLUMNS = {
  rooms: ['nombre_pieces_principales'],
  parcel: ['id_parcelle'],
  lot: ['lot1_numero'],
  land: ['code_nature_culture'],
  specialLand: ['code_nature_culture_speciale'],
  landM2: ['surface_terrain'],
  number: ['adresse_numero'],
  suffix: ['adresse_suffixe'],
  street: ['adresse_nom_voie'],
  city: ['nom_commune'],
};
const WANTED =
  'a file of “Demandes de valeurs foncières géolocalisées”. Get full.csv.gz, or a department’s file, from https://files.data.gouv.fr/geo-dvf/latest/csv/';
const DATE_ADVICE = 'Save dates as 2024-01-31 or 31/01/2024.';
const STAGED = `deed text collate "C", sold_on date, price float8, is_plain boolean, type text collate "C",
  dwelling text collate "C", land text collate "C", surface_m2 float8, rooms integer, parcel text collate "C",
  address text collate "C", door text collate "C", lat float8, lng float8, cell bigint`;

/** By the first letter of `type_local`. The fourth kind, an outbuilding, goes with the home that it is sold with. */
const TYPES = { a: 'flat', m: 'house', l: 'commercial' };
const PLAUSIBLE = { surfaceM2: 9, lowestPerM2: 200, highestPerM2: 30_000 };
const REASONS = {
  notPlain: 'not a plain sale (off plan, auction, exchange, building land, expropriation)',
  noDwelling: 'with no house or flat',
  several: 'of several dwellings',
  mixed: 'with business premises',
  noPrice: 'with no price or no surface',
  unplaced: 'with no coordinates',
  implausible: `under ${PLAUSIBLE.surfaceM2} m², or outside ${PLAUSIBLE.lowestPerM2} to ${counted(PLAUSIBLE.highestPerM2)} € per m²`,
};

function readAmount(text) {
  const amount = readFigure(text);
  return amount > 0 ? amount : null;
}

function dwellingValues(row, type) {
  const [surface, rooms, point] = [readAmount(row.surface), readAmount(row.rooms), readPoint(row)];
  const address = [
    `${readAmount(row.number) ?? ''}${row.suffix} ${row.street}`,
    row.city.replace(/\sArrondissement$/, ''),
  ]
    .map(tidy)
    .filter(Boolean)
    .join(', ');
  return [
    [row.parcel, row.lot, type, surface, rooms].join(' '),
    // A house is listed once for each kind of land on its parcel. Twice on the same land, it is two houses.
    row.lot ? null : `on ${row.land} ${row.specialLand} ${row.landM2}`,
    surface,
    Number.isInteger(rooms) && rooms <= MAX.rooms ? rooms : null,
    row.parcel || `${point?.lat} ${point?.lng}`,
    address,
    doorOf(address),
    point?.lat,
    point?.lng,
    point && cellOf(point),
  ];
}
const NO_DWELLING = Array(10).fill(null);

function saleReader(header, unreadable) {
  const read = cellReader(header, { ...COLUMNS, ...DETAIL_COLUMNS }, Object.keys(COLUMNS));
  if (!read && header.includes('nodisposition'))
    throw new SetupError(`Nothing was loaded: the tax office’s raw layout has no coordinates. This takes ${WANTED}`);
  if (!read) return null;

  const width = header.findLastIndex(Boolean) + 1;
  return ({ line, cells }) => {
    const row = read(cells);
    const date = readDate(row.date);
    if (!date && isMonthFirst(row.date))
      throw new SetupError(
        `Nothing was loaded: the date ${row.date} on line ${line} has its month first. ${DATE_ADVICE}`,
      );
    if (!date || !row.deed || cells.slice(width).some(Boolean)) {
      unreadable.count += 1;
      unreadable.firstLine ??= line;
      return null;
    }
    const type = TYPES[row.premises[0]?.toLowerCase()];
    const dwelling = type === 'flat' || type === 'house' ? dwellingValues(row, type) : NO_DWELLING;
    return [row.deed, date, readAmount(row.price), row.nature.toLowerCase() === 'vente', type, ...dwelling];
  };
}

// The database gathers each sale's rows, so they need not follow each other, as after a spreadsheet's sort.
const KEEP_PLAIN_SALES = sql`with sales as (
    select sold_on, price, min(surface_m2) as surface_m2, min(rooms) as rooms, min(type) as type, min(parcel) as parcel,
      min(address) as address, min(door) as door, min(lat) as lat, min(lng) as lng, min(cell) as cell,
      case
        when not bool_and(is_plain) then 'notPlain'
        when count(dwelling) = 0 then 'noDwelling'
        when min(dwelling) <> max(dwelling) or count(land) > count(distinct land) then 'several'
        when bool_or(type = 'commercial') then 'mixed'
        when price is null or min(surface_m2) is null then 'noPrice'
        when min(cell) is null then 'unplaced'
        when min(surface_m2) < ${PLAUSIBLE.surfaceM2} or price > ${MAX.price}
          or price / min(surface_m2) not between ${PLAUSIBLE.lowestPerM2} and ${PLAUSIBLE.highestPerM2} then 'implausible'
        else 'kept'
      end as verdict
    from staged group by sold_on, deed, price
  ),
  added as (
    insert into public_sales (sold_on, price, surface_m2, rooms, type, parcel, address, door, lat, lng, cell, rank)
    select sold_on, price, surface_m2, rooms, type, parcel, address, door, lat, lng, cell,
      row_number() over (partition by sold_on, parcel, price::integer, surface_m2::integer)
    from sales where verdict = 'kept' on conflict do nothing returning 1
  )
  select verdict, count(*) from sales group by verdict union all select 'added', count(*) from added`;

/** Loads a file whole or not at all. A sale that is there already is not added again. */
export async function loadSales(services, chunks, print) {
  const unreadable = { count: 0 };
  const readerOf = (header) => saleReader(header, unreadable);
  const [rows, verdicts] = await services.db.transaction(async (db) => [
    await stageFile(db, chunks, { columns: STAGED, readerOf, wanted: WANTED, print }),
    await db.all(KEEP_PLAIN_SALES, { replan: true }),
  ]);
  const unread = `rows whose id, date or cells cannot be read, the first on line ${unreadable.firstLine}`;
  if (rows > 0 && unreadable.count === rows)
    throw new SetupError(`Nothing was loaded: it holds only ${unread}. ${DATE_ADVICE}`);
  // Estimates read the index alone, which takes a fresh visibility map.
  await services.db.run(sql`vacuum analyze public_sales`);

  const { kept = 0, added, ...leftOut } = Object.fromEntries(verdicts.map(({ verdict, count }) => [verdict, count]));
  const reasons = leftOutLines([
    ...Object.entries(REASONS).map(([verdict, reason]) => [reason, leftOut[verdict]]),
    [unread, unreadable.count],
  ]);
  print(`Read ${counted(rows)} rows. Added ${counted(added)} sales; ${counted(kept - added)} were there already.`);
  if (reasons.length > 0) print(['Left out:', ...reasons].join('\n'));
}

export const importSales = {
  name: 'import-sales',
  operands: ['FILE'],
  summary: 'Loads public sales from a geo-dvf file',
  run: (services, [path], print) => loadSales(services, bytesOfFile(path), print),
};
