import { startJobRunner } from './platform/jobRunner.js';
import { onShutdown, runProgram } from './platform/program.js';
import { readSettings } from './platform/settings.js';
import { closeServices, openServices, QUEUES } from './services.js';

await runProgram(async () => {
  const services = await openServices(readSettings(process.env));
  const runner = await startJobRunner(services, QUEUES);
  onShutdown(async () => {
    await runner.stop();
    await closeServices(services);
  });
  // The API's process may have died while this one was starting, before anything listened for that.
  if (process.connected === false) process.emit('disconnect');
});
