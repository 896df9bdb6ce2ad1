import proxy from '@fastify/http-proxy';
import serveFiles from '@fastify/static';
import Fastify from 'fastify';
import { isWithin } from '@linteau/core/geo.js';
import { markup } from '@linteau/core/html.js';
import { gazetteer } from '../../server/features/places/gazetteer.js';
import { runNode } from './processes.js';

const TOWNS_NAMED = 60;

/** The one address that the browser uses: the app, the API under /api, and the stand-ins' pages. */
export async function startFront({ port, environment, standIns, app }) {
  const front = Fastify({ forceCloseConnections: true });
  front.register(proxy, { upstream: environment.PUBLIC_URL, prefix: '/api' });
  if (app.folder) front.register(serveFiles, { root: app.folder });
  else front.register(proxy, { upstream: app.url, websocket: true });
  for (const standIn of Object.values(standIns)) standIn.addPages?.(front);

  front.get('/stand-ins', (request, reply) => {
    const pages = Object.values(standIns).flatMap(({ page }) => page ?? []);
    const links = pages.map(({ title, path }) => markup`<li><a href="${path}">${title}</a></li>`);
    return reply
      .type('text/html; charset=utf-8')
      .send(String(markup`<!doctype html><title>Stand-ins</title><ul>${links}</ul>`));
  });
  const towns = gazetteer().all();
  front.get('/dev/towns', ({ query }) =>
    towns.filter((town) => town.precision === 'commune' && isWithin(town, query)).slice(0, TOWNS_NAMED),
  );
  front.post('/dev/daily', () => runNode(['server/admin.js', 'daily'], { env: environment }).then(() => ({})));

  const url = await front.listen({ host: '127.0.0.1', port });
  return { url, close: () => front.close() };
}
