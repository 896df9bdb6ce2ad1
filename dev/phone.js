import { networkInterfaces } from 'node:os';
import proxy from '@fastify/http-proxy';
import Fastify from 'fastify';
import { listenOn, runProgram } from '../server/platform/program.js';
import { SetupError } from '../server/platform/settings.js';
import { FIRST_PORT, PHONE_PORT } from './backend/ports.js';
import { EXPO_CLI, EXPO_ENVIRONMENT, startNode } from './backend/processes.js';

await runProgram(async () => {
  const upstream = `http://127.0.0.1:${FIRST_PORT}`;
  await fetch(`${upstream}/health`).catch(() => {
    throw new SetupError('The dev API is not running: start "npm run dev" in another terminal first.');
  });
  const host =
    process.env.HOST ||
    Object.values(networkInterfaces())
      .flat()
      .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
  if (!host) throw new SetupError('This computer is on no network that a phone could share.');

  // The dev API has well-known logins, so the local network reaches it only while this command runs.
  const relay = Fastify({ forceCloseConnections: true }).register(proxy, { upstream });
  const apiUrl = await listenOn(relay, { host, port: PHONE_PORT }, 'HOST or PORT');
  await startNode([EXPO_CLI, 'start', '--clear', ...process.argv.slice(2)], {
    env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: apiUrl },
  }).exited;
  await relay.close();
});
