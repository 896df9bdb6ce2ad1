import { fork } from 'node:child_process';
import { once } from 'node:events';
import { buildApp } from './app.js';
import { migrate } from './platform/migrate.js';
import { listenOn, onShutdown, runProgram } from './platform/program.js';
import { readSettings } from './platform/settings.js';
import { closeServices, openServices } from './services.js';

const RESTART_MS = 2000;

// Jobs get a process of their own, so that a large feed or PDF never stalls a request.
function superviseWorker(log) {
  let worker;
  let restart;
  function start() {
    worker = fork(new URL('./worker.js', import.meta.url));
    worker.once('exit', (code, signal) => {
      if (code === 0) return;
      log.error({ code, signal }, 'the job runner stopped, and will be started again');
      restart = setTimeout(start, RESTART_MS);
    });
  }
  start();

  return async function stop() {
    clearTimeout(restart);
    worker.removeAllListeners('exit');
    if (worker.kill('SIGTERM')) await once(worker, 'exit');
  };
}

await runProgram(async () => {
  const services = await openServices(readSettings(process.env));
  await migrate(services);
  const app = buildApp(services);
  await listenOn(app, services.settings, 'HOST or PORT');
  const stopWorker = superviseWorker(services.log);
  onShutdown(async () => {
    await Promise.all([app.close(), stopWorker()]);
    await closeServices(services);
  });
});
