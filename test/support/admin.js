import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createDatabase, databaseUrlOf, dropDatabase, onDatabaseServer } from '../../dev/backend/databases.js';
import { ROOT } from '../../dev/backend/processes.js';

/** `npm run admin -- …` in an environment. Gives `{status, output}`. */
export const runAdmin = (environment, ...args) =>
  new Promise((resolve) => {
    execFile(
      process.execPath,
      ['server/admin.js', ...args],
      { cwd: ROOT, env: { ...process.env, ...environment } },
      (error, stdout, stderr) => resolve({ status: error?.code ?? 0, output: stdout + stderr }),
    );
  });

export async function temporaryFolder(t) {
  const folder = await mkdtemp(join(tmpdir(), 'linteau-'));
  t.after(() => rm(folder, { recursive: true }));
  return folder;
}

/** The same settings on an empty database and media folder, which last as long as the test `t`. */
export async function emptyEnvironment(t, { environment }) {
  const name = `linteau_test_${randomUUID().slice(0, 8)}`;
  await onDatabaseServer((client) => createDatabase(client, name));
  t.after(() => onDatabaseServer((client) => dropDatabase(client, name)));
  return { ...environment, DATABASE_URL: databaseUrlOf(name), MEDIA_DIR: await temporaryFolder(t) };
}
