import { FEATURES } from './features/index.js';
import { createGateways } from './gateways/index.js';
import { dailyQueue } from './platform/daily.js';
import { openDatabase } from './platform/database.js';
import { reactionQueue } from './platform/events.js';
import { createLog } from './platform/log.js';
import { createSecrets } from './platform/secrets.js';
import { SetupError } from './platform/settings.js';
import { sql } from './platform/sql.js';
import { createReactionTable } from './reactions.js';

/** All that features list under one key, lowest feature first. This is how a feature hears from those above it. */
export const offered = (key) => FEATURES.flatMap((feature) => feature[key] ?? []);

/** A queue that `sends` to clients or portals does nothing while a restored server is held. */
const unlessHeld = (queue) => ({
  ...queue,
  runNext: async (services) =>
    !(await services.db.one(sql`select since from sending_holds limit 1`)) && queue.runNext(services),
});

export const QUEUES = [
  dailyQueue,
  reactionQueue,
  ...offered('queues').map((queue) => (queue.sends ? unlessHeld(queue) : queue)),
];

const systemClock = () => new Date().toISOString();

/** What routes, jobs and commands work with. Tests hand in their own clock and log. */
export async function openServices(settings, { clock = systemClock, log = createLog(settings.logLevel) } = {}) {
  const db = openDatabase(settings, log);
  try {
    await db.one(sql`select 1`);
  } catch (error) {
    throw new SetupError(`DATABASE_URL does not lead to a database (${error.message || error.code}).`);
  }
  const gateways = await createGateways(settings);
  return {
    settings,
    db,
    clock,
    log,
    gateways,
    offered,
    secrets: createSecrets(settings.secretKey),
    reactions: createReactionTable(offered('reactions')),
  };
}

export async function closeServices({ db, gateways }) {
  await Promise.all(Object.values(gateways).map((gateway) => gateway.close?.()));
  await db.close();
}
