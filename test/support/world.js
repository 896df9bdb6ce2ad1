import assert from 'node:assert/strict';
import { hash, randomUUID } from 'node:crypto';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after } from 'node:test';
import {
  buildDatabase,
  createDatabase,
  databaseExists,
  databaseUrlOf,
  dropDatabase,
  onDatabaseServer,
} from '../../dev/backend/databases.js';
import { localEnvironment, openWorld } from '../../dev/backend/world.js';
import { startStandIns, stopStandIns } from '../../dev/servers/index.js';
import { ROUTES } from '../../server/app.js';
import { openDatabase } from '../../server/platform/database.js';
import { createLog } from '../../server/platform/log.js';
import { migrate, MIGRATIONS_DIR } from '../../server/platform/migrate.js';

const ERROR_LEVEL = 50;

async function migratedTemplate(client) {
  const files = await Promise.all(
    (await readdir(MIGRATIONS_DIR)).map(async (file) => file + (await readFile(join(MIGRATIONS_DIR, file)))),
  );
  // Only its owner may copy a database, so each user has a template.
  const name = `linteau_template_${hash('sha1', [client.user, ...files].join()).slice(0, 10)}`;
  await client.query('select pg_advisory_lock(hashtext($1))', [name]);
  if (await databaseExists(client, name)) return name;
  await buildDatabase(client, name, async (databaseUrl) => {
    const log = createLog('error');
    const db = openDatabase({ databaseUrl }, log);
    await migrate({ db, log }).finally(db.close);
  });
  return name;
}

const keysOf = (value) =>
  value && typeof value === 'object'
    ? Object.fromEntries(
        Object.entries(value)
          .filter(([, item]) => item !== undefined)
          .map(([key, item]) => [key, keysOf(item)]),
      )
    : null;

// The server does not spend time checking its own answers, so every test does.
function checkAnswer({ method, url }, { status, body }) {
  const route = ROUTES.find((candidate) => candidate.method === method && candidate.url === url);
  if (status >= 300 || !route?.answer) return;
  assert.deepEqual(
    keysOf(body),
    keysOf(route.answer.parse(body)),
    `${method} ${url} answers fields that it does not declare`,
  );
}

/** The real server on a database of its own, gone when the file's tests end. A logged error fails the file. */
export async function openTestWorld(overrides = {}) {
  const name = `linteau_test_${randomUUID().slice(0, 8)}`;
  await onDatabaseServer(async (client) => createDatabase(client, name, await migratedTemplate(client)));
  const mediaDir = await mkdtemp(join(tmpdir(), 'linteau-'));
  const standIns = await startStandIns();
  const environment = {
    ...localEnvironment({ databaseUrl: databaseUrlOf(name), mediaDir, standIns, port: 4999 }),
    DATABASE_CONNECTIONS: '5',
    ...overrides,
  };

  const logs = [];
  const log = createLog('info', { write: (line) => logs.push(JSON.parse(line)) });
  const world = await openWorld({ environment, standIns, log, onAnswer: checkAnswer });

  after(async () => {
    await world.close();
    await stopStandIns(standIns);
    await rm(mediaDir, { recursive: true });
    await onDatabaseServer((client) => dropDatabase(client, name));
    assert.deepEqual(
      logs.filter(({ level }) => level >= ERROR_LEVEL),
      [],
    );
  });
  return Object.assign(world, { logs });
}
