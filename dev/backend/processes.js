import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { SetupError } from '../../server/platform/settings.js';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** What `npm run server` gives to Node. */
export const SERVER_ARGUMENTS = createRequire(import.meta.url)('../../package.json')
  .scripts.server.split(' ')
  .slice(1);

/** Keeps Expo's tools off the network: Linteau needs no Expo account or service. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Starts a Node program that ends with this one. */
export function startNode(args, { env, cwd = ROOT, stdio = 'inherit' } = {}) {
  const child = spawn(process.execPath, args, { cwd, stdio, env: { ...process.env, ...env } });
  const kill = () => child.kill();
  process.once('exit', kill);
  const exited = once(child, 'exit').then(([code]) => {
    process.off('exit', kill);
    return code;
  });
  return { child, exited, stop: () => (kill(), exited) };
}

export async function runNode(args, options) {
  if ((await startNode(args, options).exited) !== 0) throw new SetupError(`Failed: node ${args.join(' ')}`);
}

/** The port, once seen to be free. With none given, any free port. */
export async function freePort(port = 0) {
  const probe = createServer().listen(port, '127.0.0.1');
  await once(probe, 'listening').catch(() => {
    throw new SetupError(`Port ${port} is in use: stop what holds it, or set PORT to the first of ten free ports.`);
  });
  const bound = probe.address().port;
  await once(probe.close(), 'close');
  return bound;
}

export async function untilAnswering(url, { child }) {
  while (child.exitCode === null && child.signalCode === null) {
    if (
      await fetch(url).then(
        ({ ok }) => ok,
        () => false,
      )
    )
      return;
    await sleep(100);
  }
  throw new SetupError(`The program behind ${url} stopped while starting.`);
}

/** Production's own entry point, in a process of its own. */
export async function startServer(environment, options) {
  const server = startNode(SERVER_ARGUMENTS, { env: environment, ...options });
  await untilAnswering(`${environment.PUBLIC_URL}/health`, server);
  return server;
}
