import { spawnSync } from 'node:child_process';
import { findChromium } from '../dev/backend/chromium.js';
import { onDatabaseServer } from '../dev/backend/databases.js';
import { runProgram } from '../server/platform/program.js';
import { SetupError } from '../server/platform/settings.js';

// Says in one line what is missing, before each test file would say so in its own way.
await runProgram(async () => {
  await onDatabaseServer((client) => client.query('select 1'));
  findChromium();
  for (const program of ['pg_dump', 'psql'])
    if (spawnSync(program, ['--version']).error)
      throw new SetupError(`${program} was not found: the backup tests need PostgreSQL’s client programs on the PATH.`);
});
