import { join } from 'node:path';
import { EXPO_CLI, EXPO_ENVIRONMENT, ROOT, runNode } from './processes.js';

/** Builds the browser entry for production, and gives its folder. */
export async function buildWebApp() {
  const folder = join(ROOT, 'dev', '.cache', 'web');
  await runNode([EXPO_CLI, 'export', '--platform', 'web', '--output-dir', folder], {
    cwd: join(ROOT, 'dev'),
    env: EXPO_ENVIRONMENT,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  return folder;
}
