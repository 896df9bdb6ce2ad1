import { userInfo } from 'node:os';
import pg from 'pg';
import { fieldOf } from './sql.js';

const MAX_PREPARED = 600;
const { builtins } = pg.types;
// Instants are read and spelled as text in UTC. Compiling a query, or starting workers for it, costs more than ours take.
const SESSION = "set timezone = 'UTC'; set datestyle = 'ISO'; set jit = off; set max_parallel_workers_per_gather = 0";

// Rows come out in the shape that the API gives them: dates and instants as ISO text, numbers as numbers.
const types = new pg.TypeOverrides();
types.setTypeParser(builtins.DATE, (text) => text);
types.setTypeParser(
  builtins.TIMESTAMPTZ,
  (text) => `${text.slice(0, 10)}T${text.slice(11, 19)}.${text.slice(20, -'+00'.length).padEnd(3, '0').slice(0, 3)}Z`,
);
types.setTypeParser(builtins.INT8, Number);
types.setTypeParser(builtins.NUMERIC, Number);

// pg reads only $USER, which service managers leave unset; psql asks the system.
pg.defaults.user ??= userInfo().username;

const fieldNames = new Map();
function fieldNameOf({ name }) {
  if (!fieldNames.has(name)) fieldNames.set(name, fieldOf(name));
  return fieldNames.get(name);
}

const statementNames = new Map();
function statementNameOf(text) {
  if (!statementNames.has(text) && statementNames.size < MAX_PREPARED)
    statementNames.set(text, `s${statementNames.size}`);
  return statementNames.get(text);
}

function toRecords({ fields, rows }) {
  if (rows.length === 0) return [];
  const names = fields.map(fieldNameOf);
  // Copies of one blank record share its shape, which keeps wide rows out of V8's slow dictionary mode.
  const blank = { ...Object.fromEntries(names.map((name) => [name, null])) };
  return rows.map((row) => {
    const record = { ...blank };
    for (let index = 0; index < names.length; index += 1) record[names[index]] = row[index];
    return record;
  });
}

function queriesOn(client) {
  const send = ({ text, values }, { replan = false } = {}) =>
    client.query({
      text,
      values,
      types,
      rowMode: 'array',
      name: replan || values.length === 0 ? undefined : statementNameOf(text),
    });
  return {
    client,
    /** Every row. Pass `{ replan: true }` where the best plan depends on the values, as in a text search. */
    all: async (query, options) => toRecords(await send(query, options)),
    /** The first row, or undefined. */
    one: async (query, options) => toRecords(await send(query, options))[0],
    /** The number of rows changed. */
    run: async (query, options) => (await send(query, options)).rowCount,
  };
}

export function openDatabase({ databaseUrl, databaseConnections }, log) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: databaseConnections,
    connectionTimeoutMillis: 10_000,
    onConnect: (client) => client.query(SESSION),
  });
  // A cut connection also fails its query; unheard, the event would end the process.
  const onLost = (err) => log.warn({ err }, 'database connection lost');
  pool.on('error', onLost);
  pool.on('connect', (client) => client.on('error', onLost));

  async function transaction(work) {
    const client = await pool.connect();
    let broken;
    try {
      await client.query('begin');
      const result = await work(queriesOn(client));
      await client.query('commit');
      return result;
    } catch (error) {
      await client.query('rollback').catch((failure) => (broken = failure));
      throw error;
    } finally {
      client.release(broken);
    }
  }

  return { ...queriesOn(pool), transaction, close: () => pool.end() };
}
