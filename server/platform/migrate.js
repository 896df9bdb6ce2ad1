import { readdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import { workerLogger } from './jobRunner.js';
import { SetupError } from './settings.js';
import { sql } from './sql.js';

export const MIGRATIONS_DIR = fileURLToPath(new URL('../migrations', import.meta.url));

export async function appliedMigrations({ db }) {
  const { exists } = await db.one(sql`select to_regclass('migrations') is not null as exists`);
  return exists ? (await db.all(sql`select name from migrations order by id`)).map(({ name }) => name) : [];
}

/** Older code would misread what a newer release has stored. */
export async function requireKnownMigrations(names, holder) {
  const files = await readdir(MIGRATIONS_DIR);
  const unknown = names.find((name) => !files.includes(`${name}.sql`));
  if (unknown)
    throw new SetupError(
      `The ${holder} is newer than this Linteau, which lacks its migration ${unknown}: upgrade Linteau.`,
    );
}

/** Brings the database up to this code. Processes that start together take turns. */
export async function migrate({ db, log }) {
  const client = await db.client.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('linteau migrations'))");
    await requireKnownMigrations(await appliedMigrations({ db }), 'database');
    await runMigrations({ pgPool: db.client, logger: workerLogger(log) });
    await runner({
      dbClient: client,
      dir: MIGRATIONS_DIR,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      noLock: true,
      log: (message) => log.debug(message),
    });
  } finally {
    // Closing the connection is what frees the lock.
    client.release(true);
  }
}
