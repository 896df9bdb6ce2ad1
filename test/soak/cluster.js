import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { httpTransport } from '../../dev/backend/client.js';
import { freePort, ROOT, SERVER_ARGUMENTS } from '../../dev/backend/processes.js';

/** Production servers on one database. Each is started again whenever it ends, as a service manager would. */
export async function startCluster(environment, size) {
  const ports = await Promise.all(Array.from({ length: size }, () => freePort()));
  const servers = [];
  let stopping = false;
  let turn = 0;

  function start(index) {
    // Its own process group, so that a kill takes its job runner too.
    const env = { ...process.env, ...environment, PORT: String(ports[index]), PGAPPNAME: 'soak' };
    servers[index] = spawn(process.execPath, SERVER_ARGUMENTS, { cwd: ROOT, env, stdio: 'ignore', detached: true });
    servers[index].once('exit', () => stopping || start(index));
  }
  ports.forEach((port, index) => start(index));
  const kill = (index) => process.kill(-servers[index].pid, 'SIGKILL');

  return {
    kill,

    /** As a phone does: the same request id, on whichever server, until there is a definite answer. */
    async transport(request) {
      const headers = { ...request.headers, 'x-request-id': randomUUID() };
      for (;;) {
        const answer = await httpTransport(`http://127.0.0.1:${ports[(turn += 1) % size]}`)({
          ...request,
          headers,
        }).catch(() => null);
        if (answer?.status < 500) return answer;
        await sleep(50);
      }
    },

    stop() {
      stopping = true;
      return Promise.all(servers.map((server, index) => (kill(index), once(server, 'exit'))));
    },
  };
}
