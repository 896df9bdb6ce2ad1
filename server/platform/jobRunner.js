import { Logger, run } from 'graphile-worker';

const SWEEP_MS = 15_000;

export const workerLogger = (log) =>
  new Logger(() => (level, message) => (level === 'error' ? log.warn(message) : log.debug(message)));

/** Works one queue on its own few lanes, so that a slow queue never holds up another. */
function createLanes(queue, services) {
  const running = new Set();
  let wakings = 0;
  let stopping = false;

  async function work() {
    let more = true;
    while (more && !stopping) {
      const seen = wakings;
      // A nudge that came during an empty look may be for a row that the look could not see yet.
      more = (await queue.runNext(services)) || seen !== wakings;
    }
  }

  return {
    wake() {
      wakings += 1;
      while (running.size < queue.lanes && !stopping) {
        const lane = work()
          .catch((err) => services.log.error({ err, queue: queue.name }, 'queue failed'))
          .finally(() => running.delete(lane));
        running.add(lane);
      }
    },
    stop() {
      stopping = true;
      return Promise.all(running);
    },
  };
}

export async function startJobRunner(services, queues) {
  const lanes = queues.map((queue) => createLanes(queue, services));
  const runner = await run({
    pgPool: services.db.client,
    concurrency: 2,
    noHandleSignals: true,
    logger: workerLogger(services.log),
    parsedCronItems: [],
    taskList: Object.fromEntries(queues.map(({ name }, index) => [name, lanes[index].wake])),
  });
  const sweep = () => lanes.forEach(({ wake }) => wake());
  const timer = setInterval(sweep, SWEEP_MS);
  sweep();

  return {
    async stop() {
      clearInterval(timer);
      await Promise.all([runner.stop(), ...lanes.map(({ stop }) => stop())]);
    },
  };
}
