import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { test } from 'node:test';
import { ROOT } from '../../dev/backend/processes.js';
import { ROUTES } from '../../server/app.js';
import { runMainJob } from '../support/mainJob.js';
import { openTestWorld } from '../support/world.js';

const world = await openTestWorld();
const run = (args, changes) =>
  spawnSync(process.execPath, args, {
    cwd: ROOT,
    encoding: 'utf8',
    env: { ...process.env, ...world.environment, ...changes },
  });

test('the server refuses to start on a missing or bad setting, and names it', () => {
  const { status, stderr } = run(['server/main.js'], { SECRET_KEY: 'short', SMTP_URL: '' });
  assert.equal(status, 1);
  assert.match(stderr, /^SECRET_KEY is not valid: .*\nSMTP_URL is missing: .*\n$/);
  assert.match(
    run(['server/main.js'], { DATABASE_URL: `${world.environment.DATABASE_URL.split('?')[0]}_none` }).stderr,
    /^DATABASE_URL .*\n$/,
  );
});

test('the production entry runs the main job by itself, and stops cleanly', { timeout: 60_000 }, (t) =>
  runMainJob(t, world),
);

test('the daily command succeeds, and an unknown command lists the known ones', () => {
  assert.equal(run(['server/admin.js', 'daily']).status, 0);
  assert.match(run(['server/admin.js', 'weekly']).stderr, /Usage[^]*daily/);
});

test('the OpenAPI document describes every route', async () => {
  const { paths } = await world.stranger.get('/openapi.json');
  assert.equal(
    Object.values(paths)
      .flatMap(Object.values)
      .filter(({ summary }) => summary).length,
    ROUTES.length,
  );
  const { schema } = paths['/properties'].post.requestBody.content['application/json'];
  assert.deepEqual(schema.required, ['type', 'transaction', 'price', 'surfaceM2', 'rooms', 'address']);
  assert.deepEqual(schema.properties.price, { type: 'integer', minimum: 1, maximum: 100000000 });
});
