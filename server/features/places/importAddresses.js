import { SetupError } from '../../platform/settings.js';
import { sql } from '../../platform/sql.js';
import { gazetteer, townKey } from './gazetteer.js';
import {
  bytesOfFile,
  cellReader,
  counted,
  leftOutLines,
  readFigure,
  readPoint,
  stageFile,
  tidy,
} from './publicFiles.js';
import { readStreetName, spellOut } from './streetNames.js';

/** As the Base Adresse Nationale names them, then as the versions of the BAL format do. */
const ADDRESS_COLUMNS = {
  id: ['id', 'cle_interop'],
  number: ['numero'],
  suffix: ['rep', 'suffixe'],
  street: ['nom_voie', 'voie_nom', 'toponyme'],
  postcode: ['code_postal'],
  cityCode: ['code_insee', 'commune_insee'],
  city: ['nom_commune', 'commune_nom'],
  locality: ['nom_ancienne_commune', 'commune_deleguee_nom'],
  lat: ['lat'],
  lng: ['lon', 'long'],
};
const POST_COLUMNS = {
  cityCode: ['code_commune_insee'],
  city: ['nom_de_la_commune', 'nom_commune'],
  postcode: ['code_postal'],
  locality: ['ligne_5'],
  point: ['_geopoint', 'coordonnees_gps'],
  lat: ['latitude'],
  lng: ['longitude'],
};
const WANTED =
  'a file of the Base Adresse Nationale (adresses-44.csv.gz, from adresse.data.gouv.fr), a BAL file or La Poste’s list of postcodes.';
const STAGED = `city_code text collate "C", city text collate "C", population integer, postcode text collate "C",
  locality text collate "C", town_key text collate "C", street_id text collate "C", name text collate "C",
  spelling text collate "C", key text collate "C", number integer, suffix text collate "C", lat float8, lng float8`;
/** What the BAL format gives as the number of a place that has none. */
const NO_NUMBER = 99999;

// A spreadsheet drops the zero that opens a code.
function readCode(text) {
  const code = String(readFigure(text) || text.toUpperCase());
  return /^(\d{4,5}|2[AB]\d{3})$/.test(code) ? code.padStart(5, '0') : null;
}

function townValues(code, { city, postcode, locality }) {
  const known = gazetteer().coded(code);
  const name = known?.name ?? tidy(city || code);
  return [code, name, known?.population ?? 0, readCode(postcode), tidy(locality), townKey(locality || name) || code];
}

function addressReader(read, leftOut) {
  // Files list a street's houses together, so its name is worked on once.
  let last = {};
  return ({ cells }) => {
    const row = read(cells);
    const [idCode, streetId, idNumber] = row.id.split('_');
    const [code, number, point] = [readCode(row.cityCode || idCode), readFigure(row.number), readPoint(row)];
    if (!code || !Number.isInteger(number) || number < 0) return void (leftOut.unreadable += 1);
    if (!point) return void (leftOut.unplaced += 1);

    const identity = [code, row.postcode, row.locality, streetId, row.street].join();
    if (identity !== last.identity) {
      const words = spellOut(townKey(row.street).split(' '));
      const { key } = readStreetName(words);
      const street = [idNumber && streetId, tidy(row.street), ` ${words.join(' ')} `, key];
      last = { identity, key, values: [...townValues(code, row), ...street] };
    }
    if (!last.key) return void (leftOut.unreadable += 1);
    return [...last.values, number % NO_NUMBER, row.suffix.toLowerCase(), point.lat, point.lng];
  };
}

function postReader(read, leftOut) {
  return ({ cells }) => {
    const row = read(cells);
    const code = readCode(row.cityCode);
    if (!code) return void (leftOut.unreadable += 1);
    const [lat, lng = ''] = row.point.split(',');
    const point = readPoint(row) ?? readPoint({ lat, lng });
    return [...townValues(code, row), ...Array(6).fill(null), point?.lat, point?.lng];
  };
}

async function replaceStreets(db) {
  await db.run(sql`delete from streets where city_code = any (array(select distinct city_code from staged))`);
  return db.run(sql`insert into streets (city_code, postcode, locality, name, city, population, spelling, key, houses)
    select city_code, postcode, locality, max(name), min(city), min(population), spelling, min(key),
      json_agg(json_build_array(number, coalesce(suffix, ''), lat, lng) order by number, suffix nulls first, lat, lng)
    from staged group by city_code, spelling, street_id, postcode, locality`);
}

async function replaceLocalities(db, source) {
  await db.run(sql`delete from localities where source = ${source} and city_code in (select city_code from staged)`);
  const { communes } = await db.one(sql`with added as (
      insert into localities (source, city_code, postcode, key, city, lat, lng)
      select ${source}, city_code, postcode, town_key, min(city), round(avg(lat)::numeric, 5), round(avg(lng)::numeric, 5)
      from staged group by city_code, postcode, town_key returning city_code)
    select count(distinct city_code) as communes from added`);
  return communes;
}

/** Loads a file whole or not at all. It replaces what an earlier file of its kind gave for the same communes. */
export async function loadAddresses(services, chunks, print) {
  const leftOut = { unplaced: 0, unreadable: 0 };
  let source;
  function readerOf(header) {
    const readAddress = cellReader(header, ADDRESS_COLUMNS, ['number', 'street', 'lat', 'lng']);
    const readPost = cellReader(header, POST_COLUMNS, ['cityCode', 'city', 'postcode']);
    source = readAddress ? 'streets' : 'post';
    return readAddress ? addressReader(readAddress, leftOut) : readPost && postReader(readPost, leftOut);
  }

  const report = await services.db.transaction(async (db) => {
    const rows = await stageFile(db, chunks, { columns: STAGED, readerOf, wanted: WANTED, print });
    const kept = rows - leftOut.unplaced - leftOut.unreadable;
    const reasons = leftOutLines([
      ['left out: no coordinates', leftOut.unplaced],
      ['left out: the commune, street or number cannot be read', leftOut.unreadable],
    ]);
    if (kept === 0) throw new SetupError(['Nothing was loaded: no row can be used.', ...reasons].join('\n'));
    const loaded =
      source === 'streets'
        ? `${counted(kept)} addresses in ${counted(await replaceStreets(db))} streets`
        : `${counted(kept)} postal places`;
    const communes = await replaceLocalities(db, source);
    return [`Read ${counted(rows)} rows. Loaded ${loaded} of ${counted(communes)} communes.`, ...reasons];
  });
  await services.db.run(sql`vacuum analyze streets, localities`);
  print(report.join('\n'));
}

export const importAddresses = {
  name: 'import-addresses',
  operands: ['FILE'],
  summary: 'Loads a Base Adresse Nationale, BAL or La Poste file',
  run: (services, [path], print) => loadAddresses(services, bytesOfFile(path), print),
};
