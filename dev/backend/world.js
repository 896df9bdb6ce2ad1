import { later } from '@linteau/core/dates.js';
import { buildApp } from '../../server/app.js';
import { runDailyEverywhere } from '../../server/platform/daily.js';
import { migrate } from '../../server/platform/migrate.js';
import { drain } from '../../server/platform/queues.js';
import { readSettings } from '../../server/platform/settings.js';
import { closeServices, openServices, QUEUES } from '../../server/services.js';
import { peopleOf } from './people.js';

/** The environment of a server that talks to local stand-ins. */
export const localEnvironment = ({ databaseUrl, mediaDir, standIns, port = 0 }) => ({
  DATABASE_URL: databaseUrl,
  SECRET_KEY: 'a key for development and tests, never for production',
  HOST: '127.0.0.1',
  PORT: String(port),
  PUBLIC_URL: `http://127.0.0.1:${port}`,
  SMTP_URL: standIns.mailbox.url,
  MAIL_FROM: 'bonjour@linteau.example',
  MEDIA_DIR: mediaDir,
  ALLOWED_PRIVATE_HOSTS: '127.0.0.1',
  OPENIMMO_SENDER_ID: 'DEV',
  LOG_LEVEL: 'error',
});

/** The real server inside this process, with a clock that can be set and jobs that run when `settle` is called. */
export async function openWorld({ environment, standIns, log, onAnswer }) {
  let offsetMs = 0;
  const clock = () => new Date(Date.now() + offsetMs).toISOString();
  const services = await openServices(readSettings(environment), { clock, log });
  await migrate(services);

  const app = buildApp(services);
  app.addHook('onRequest', async (request, reply) => void reply.header('x-route', request.routeOptions.url ?? ''));
  async function transport({ body, ...request }) {
    const response = await app.inject({ ...request, payload: body });
    const isJson = response.headers['content-type']?.includes('json') && response.rawPayload.length > 0;
    const answer = {
      status: response.statusCode,
      headers: response.headers,
      body: isJson ? response.json() : response.rawPayload,
    };
    onAnswer?.({ method: request.method, url: response.headers['x-route'] }, answer);
    return answer;
  }

  const settle = () => drain(services, QUEUES);
  const setClock = (instant) => void (offsetMs = Date.parse(instant) - Date.now());
  async function nextMail(address) {
    await settle();
    return standIns.mailbox.takeUnread(address);
  }

  return {
    ...standIns,
    ...peopleOf({ transport, nextMail }),
    environment,
    services,
    db: services.db,
    transport,
    nextMail,
    settle,
    now: clock,
    setClock,
    advance: (amount, unit) => setClock(later(clock(), amount, unit)),
    async runDaily() {
      await runDailyEverywhere(services);
      await settle();
    },
    async close() {
      await app.close();
      await closeServices(services);
    },
  };
}
