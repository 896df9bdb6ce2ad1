import { fileURLToPath } from 'node:url';
import { runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import { workerLogger } from './jobRunner.js';

export const MIGRATIONS_DIR = fileURLToPath(new URL('../migrations', import.meta.url));

/** Brings the database up to this code. Processes that start together take turns. */
export async function migrate({ db, log }) {
  const client = await db.client.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('linteau migrations'))");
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
