import sql, { empty, join, raw } from 'sql-template-tag';
import { instant } from '@linteau/core/fields.js';
import { fold } from '@linteau/core/text.js';

export { empty, join, raw, sql };

const MAX_SEARCH_WORDS = 8;

// Names come from our schemas and code, never from a request: schemas drop unknown keys.
export const columnOf = (field) => field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
export const fieldOf = (column) => column.replace(/_(.)/g, (_, letter) => letter.toUpperCase());

const given = (values) => Object.entries(values).filter(([, value]) => value !== undefined);
const equalities = (values, prefix = '') =>
  given(values).map(([field, value]) => sql`${raw(prefix + columnOf(field))} = ${value}`);

/** The select list for an answer schema, less the fields that are worked out apart. */
export function columnsOf(schema, alias, { except = [] } = {}) {
  const fields = Object.keys(schema.shape).filter((field) => !except.includes(field));
  return raw(fields.map((field) => `${alias}.${columnOf(field)}`).join(', '));
}

function isInstant(schema) {
  const inner = schema.def.innerType ?? schema.def.out;
  return schema === instant || (inner !== undefined && isInstant(inner));
}

/** The same list as the API spells it, names and instants, for JSON that PostgreSQL writes. */
export function answerColumnsOf(schema, alias, { except = [] } = {}) {
  const columns = Object.entries(schema.shape)
    .filter(([field]) => !except.includes(field))
    .map(([field, type]) => {
      const column = `${alias}.${columnOf(field)}`;
      return `${isInstant(type) ? `to_char(${column}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')` : column} as "${field}"`;
    });
  return raw(columns.join(', '));
}

/** A schema's fields as one nested object. */
export const objectOf = (schema, alias) =>
  sql`(select row_to_json(object) from (select ${answerColumnsOf(schema, alias)}) object)`;

/** `(a, b) values ($1, $2)`. A list bound for a jsonb column must be JSON text already. */
export function valuesOf(record) {
  const entries = given(record);
  return sql`(${raw(entries.map(([field]) => columnOf(field)).join(', '))}) values (${join(entries.map(([, value]) => value))})`;
}

/** `a = $1, b = $2` */
export const assignmentsOf = (changes) => join(equalities(changes), ', ');

/** `and alias.a = $1` for each filter that has a value. */
export function filtersOf(alias, filters) {
  const conditions = equalities(filters, `${alias}.`);
  return conditions.length > 0 ? join(conditions, ' and ', ' and ') : empty;
}

/** For a figure that reads "99+", and so costs the same however many rows there are. */
export const countUpTo100 = (from) => sql`(select count(*) from (select from ${from} limit 100) counted)`;

export const when = (condition, fragment) => (condition ? fragment : empty);

/** `and column like …` for each word typed, against a column of folded text. */
export function containsWords(column, typed) {
  if (!typed) return empty;
  const words = fold(typed).split(' ').filter(Boolean).slice(0, MAX_SEARCH_WORDS);
  if (words.length === 0) return sql` and false`;
  return join(
    words.map((word) => sql`${raw(column)} like ${`%${word}%`}`),
    ' and ',
    ' and ',
  );
}
