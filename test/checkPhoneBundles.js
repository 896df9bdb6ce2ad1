import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { EXPO_CLI, EXPO_ENVIRONMENT, ROOT, runNode } from '../dev/backend/processes.js';

const PLATFORMS = ['ios', 'android'];
const folder = join(ROOT, '.cache', 'phone');

await runNode(
  [
    EXPO_CLI,
    'export',
    ...PLATFORMS.flatMap((platform) => ['-p', platform]),
    '--no-bytecode',
    '--source-maps',
    '--output-dir',
    folder,
  ],
  {
    env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: 'https://linteau.example' },
    stdio: ['ignore', 'ignore', 'inherit'],
  },
);

for (const platform of PLATFORMS) {
  const scripts = join(folder, '_expo', 'static', 'js', platform);
  const map = (await readdir(scripts)).find((file) => file.endsWith('.map'));
  const ours = JSON.parse(await readFile(join(scripts, map))).sources.filter(
    (path) => path.startsWith('/') && !path.includes('node_modules'),
  );
  assert.ok(ours.includes('/src/device/maps.js'), `The ${platform} bundle lacks the phone’s own modules`);
  assert.deepEqual(
    ours.filter((path) => !/^\/(src\/|core\/|App\.js|index\.js)/.test(path)),
    [],
  );
  console.log(`${platform}: ${ours.length} files of ours, none from dev/, test/ or server/`);
}
