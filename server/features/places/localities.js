import { sql } from '../../platform/sql.js';
import { gazetteer } from './gazetteer.js';
import { sharesDepartment } from './towns.js';

function townOf({ cityCode, city, postcode, lat, lng }) {
  const known = gazetteer().coded(cityCode) ?? { postcodes: [], lat: null, lng: null, precision: null };
  return {
    ...known,
    code: cityCode,
    name: city,
    postcodes: postcode ? [postcode, ...known.postcodes] : known.postcodes,
    ...(lat !== null && { lat, lng, precision: 'commune' }),
  };
}

/** People still write the names of communes that have merged. */
async function withFormerNames({ db }, reading) {
  const { unknownNames = [], postcode, segments } = reading;
  if (unknownNames.length === 0) return reading;
  const rows = await db.all(sql`select distinct on (key, city_code) * from localities where key = any (${unknownNames})
    order by key, city_code, source = 'streets' desc, postcode`);

  for (const name of unknownNames) {
    const named = rows.filter(({ key }) => key === name).map(townOf);
    const towns = named.filter((town) => !postcode || sharesDepartment(town, postcode));
    if (towns.length === 0) continue;
    const isSetApart = segments.includes(name) || segments.join(' ').includes(`${postcode} ${name}`);
    return isSetApart ? { towns, name, postcode, segments } : { ...reading, hunch: reading.hunch ?? { towns, name } };
  }
  return reading;
}

/** The bundled gazetteer knows some villages by their postcode's centre alone. */
async function withOwnCentres({ db }, reading) {
  const vague = reading.towns.filter(({ precision }) => precision !== 'commune').map(({ code }) => code);
  if (vague.length === 0) return reading;
  const centres = await db.all(sql`select city_code as code, avg(lat) as lat, avg(lng) as lng, 'commune' as precision
    from localities where city_code = any (${vague}) and lat is not null group by city_code`);
  const towns = reading.towns.map((town) => ({ ...town, ...centres.find(({ code }) => code === town.code) }));
  return { ...reading, towns };
}

/** What `readTown` gave, improved by the files that an operator has loaded. */
export const withLocalities = async (ctx, reading) => withOwnCentres(ctx, await withFormerNames(ctx, reading));
