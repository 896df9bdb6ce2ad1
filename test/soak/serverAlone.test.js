import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { temporaryFolder } from '../support/admin.js';
import { runMainJob } from '../support/mainJob.js';
import { openTestWorld } from '../support/world.js';

const world = await openTestWorld();

test('the server alone, installed as docs/operations.md says, runs the main job', { timeout: 300_000 }, async (t) => {
  const cwd = await temporaryFolder(t);
  for (const path of ['package.json', 'package-lock.json', 'core', 'server'])
    cpSync(path, join(cwd, path), { recursive: true, filter: (source) => !source.includes('node_modules') });
  execFileSync('npm', ['ci', '--omit=dev', '--workspace=server', '--workspace=core'], { cwd, stdio: 'pipe' });

  assert.deepEqual(
    ['react-native', 'expo', 'smtp-server', 'jest'].filter((name) => existsSync(join(cwd, 'node_modules', name))),
    [],
  );
  await runMainJob(t, world, { cwd });
});
