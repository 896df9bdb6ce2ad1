import { z } from 'zod';
import { raw, sql } from '../../server/platform/sql.js';
import { FURNISHINGS } from './furnishedAgency.js';

const gathered = (key) => Object.assign({}, ...FURNISHINGS.map((furnishing) => furnishing[key]));
const TABLES = { assignee: 'members', ...gathered('tables') };
const REQUIRED_VALUES = gathered('requiredValues');

export const nameOf = ({ method, url }) => `${method} ${url}`;
const jsonSchemaOf = (schema) => z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
const plain = (schema) => (schema.anyOf ?? schema.oneOf)?.[0] ?? schema;

function exampleOf(schema) {
  const {
    type,
    format,
    properties = {},
    required = [],
    minimum,
    exclusiveMinimum = 0,
    minLength = 1,
    minItems = 0,
    items,
    ...rest
  } = plain(schema);
  if (rest.const !== undefined || rest.enum) return rest.const ?? rest.enum[0];
  if (type === 'object') return Object.fromEntries(required.map((field) => [field, exampleOf(properties[field])]));
  if (type === 'array') return Array.from({ length: minItems }, () => exampleOf(items));
  if (type === 'boolean') return true;
  if (type !== 'string') return Math.max(minimum ?? 1, exclusiveMinimum + 1);
  const formatted = {
    date: '2030-01-15',
    'date-time': '2030-01-15T10:00:00Z',
    uri: 'http://127.0.0.1:9/',
    uuid: '00000000-0000-4000-8000-000000000000',
  };
  return formatted[format] ?? 'x'.repeat(minLength);
}

export async function tablesWithAgency(db) {
  const rows = await db.all(
    sql`select table_name from information_schema.columns where table_schema = 'public' and column_name = 'agency_id' order by 1`,
  );
  return rows.map(({ tableName }) => tableName);
}

/** Every row that an agency has, by table. */
export async function rowsOf(db, agencyId) {
  const rows = {};
  for (const table of await tablesWithAgency(db)) {
    const found = await db.all(
      sql`select to_jsonb(t) as row from ${raw(table)} t where agency_id = ${agencyId} order by t::text`,
    );
    rows[table] = found.map(({ row }) => row);
  }
  return rows;
}

/** The id of one of these rows that a path's word or a field, such as `sellerContactId`, can name. */
function idAmong(rows, name) {
  if (/^key$|Keys?$/.test(name)) return rows.media[0]?.key;
  const words = name
    .replace(/Ids?$/, '')
    .split(/-|(?=[A-Z])/)
    .map((word) => word.toLowerCase());
  const guesses = words.flatMap((_, index) => {
    const stem = words.slice(index).join('_');
    return [TABLES[stem], stem, `${stem}s`, `${stem}es`, stem.replace(/y$/, 'ies')];
  });
  const [row] = rows[guesses.find((table) => table in rows)] ?? [];
  return row?.id ?? row?.key;
}

const isLink = (field) => /[a-z](Ids?|Keys?)$|^key$/.test(field);
const holdsId = (schema) => {
  const { format, pattern, items } = plain(schema);
  return items ? holdsId(items) : format === 'uuid' || pattern?.includes('{32}');
};

/** The fields of a route's body or query that name another record. */
export function linkFieldsOf(route) {
  const schema = route.body ?? route.query;
  const { properties = {} } = schema ? plain(jsonSchemaOf(schema)) : {};
  return Object.keys(properties).filter((field) => isLink(field) && holdsId(properties[field]));
}

/**
 * A valid request for a route. Its path names one of `pathRows`, its required links name `ownRows`, and each field in
 * `links` names one of the rows given there. Null when there is no row to name.
 */
export function requestFor(route, { pathRows, ownRows, links = {} }) {
  const schema = route.body ?? route.query;
  const described = schema && plain(jsonSchemaOf(schema));
  const values = { ...(described && exampleOf(described)), ...REQUIRED_VALUES[nameOf(route)] };
  if (values.email) values.email = 'someone@example.org';
  for (const field of linkFieldsOf(route).filter((name) => name in values || name in links)) {
    const id = idAmong(links[field] ?? ownRows, field);
    if (!id) return null;
    values[field] = plain(described.properties[field]).type === 'array' ? [id] : id;
  }
  const url = route.url.replace(/([\w-]+)\/:\w+/g, (_, word) => `${word}/${idAmong(pathRows, word)}`);
  if (url.includes('undefined')) return null;
  return route.body ? { url, body: values } : { url: `${url}?${new URLSearchParams(values)}` };
}

export const send = (client, route, { url, body }) => client.attempt[route.method.toLowerCase()](url, body);
