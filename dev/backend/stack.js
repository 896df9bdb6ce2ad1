import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { seedSampleNetwork } from '../sample/index.js';
import { startStandIns, stopStandIns } from '../servers/index.js';
import { buildDatabase, databaseExists, databaseUrlOf, dropDatabase, onDatabaseServer } from './databases.js';
import { startFront } from './front.js';
import { freePort, ROOT, startServer } from './processes.js';
import { localEnvironment, openWorld } from './world.js';

const mediaDirOf = (name) => join(ROOT, '.cache', 'media', name);

export async function forgetStack(name) {
  await onDatabaseServer((client) => dropDatabase(client, name));
  await rm(mediaDirOf(name), { recursive: true, force: true });
}

/** The real server on a database with the sample network, its stand-ins and the front. Ports count up from `firstPort`. */
export async function startStack({ name, firstPort, app }) {
  const portAt = (offset) => freePort(firstPort && firstPort + offset);
  const port = await portAt(0);
  const standIns = await startStandIns((index) => portAt(3 + index));
  const environmentOn = (databaseUrl) => localEnvironment({ databaseUrl, mediaDir: mediaDirOf(name), standIns, port });

  await onDatabaseServer(async (client) => {
    if (await databaseExists(client, name)) return;
    await buildDatabase(client, name, async (databaseUrl) => {
      const world = await openWorld({ environment: environmentOn(databaseUrl), standIns });
      await seedSampleNetwork(world).finally(world.close);
    });
  });

  const environment = environmentOn(databaseUrlOf(name));
  const server = await startServer(environment);
  const front = await startFront({ port: await portAt(1), environment, standIns, app });
  return {
    appUrl: front.url,
    apiUrl: environment.PUBLIC_URL,
    async stop() {
      await front.close();
      await server.stop();
      await stopStandIns(standIns);
    },
  };
}
