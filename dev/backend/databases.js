import pg from 'pg';
import '../../server/platform/database.js';
import { SetupError } from '../../server/platform/settings.js';

const SERVER_URL = process.env.DATABASE_URL || 'postgres://127.0.0.1:5432/postgres';

/** The address of one of our databases, on the server that DATABASE_URL names. */
export const databaseUrlOf = (name) => SERVER_URL.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);

/** Runs `work(client)` on the server's maintenance database. */
export async function onDatabaseServer(work) {
  let client;
  try {
    client = new pg.Client({ connectionString: databaseUrlOf('postgres'), connectionTimeoutMillis: 5000 });
    await client.connect();
  } catch (error) {
    throw new SetupError(
      `Cannot reach PostgreSQL (${error.message || error.code}): start it, or set DATABASE_URL=postgres://user:password@host:5432`,
    );
  }
  try {
    return await work(client);
  } catch (error) {
    if (error.code !== '42501') throw error;
    throw new SetupError('This PostgreSQL user may not create databases: set DATABASE_URL to one who may.');
  } finally {
    await client.end();
  }
}

export const databaseExists = async (client, name) =>
  (await client.query('select from pg_database where datname = $1', [name])).rowCount > 0;

export const createDatabase = (client, name, template = 'template0') =>
  client.query(`create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(template)}`);

export const dropDatabase = (client, name) =>
  client.query(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`);

/** Fills a database under another name first, so that one that exists is always whole. */
export async function buildDatabase(client, name, fill) {
  const draft = `${name}_draft`;
  await dropDatabase(client, draft);
  await createDatabase(client, draft);
  await fill(databaseUrlOf(draft));
  await client.query(`alter database ${pg.escapeIdentifier(draft)} rename to ${pg.escapeIdentifier(name)}`);
}
