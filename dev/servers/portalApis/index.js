import Fastify from 'fastify';
import { PORTAL_PASSWORD } from '../portalFiles.js';
import { playAviv } from './aviv.js';
import { playUbiflow } from './ubiflow.js';

const PLAYERS = { aviv: playAviv, 'ubiflow-api': playUbiflow };

/** Plays AVIV's and Ubiflow's APIs. Any login works with the stand-ins' password. */
export async function startPortalApis(port = 0) {
  const server = Fastify({ forceCloseConnections: true });
  const stocks = new Map();
  const requests = [];
  const mishaps = [];
  const stockOf = (accountId) => stocks.get(accountId) ?? stocks.set(accountId, new Map()).get(accountId);

  server.addHook('preHandler', async ({ method, url, headers, body }, reply) => {
    const line = `${method} ${url}`;
    requests.push({ line, headers, body });
    const index = mishaps.findIndex(({ pattern }) => pattern.test(line));
    if (index >= 0) return mishaps.splice(index, 1)[0].answer(reply);
  });
  for (const [format, play] of Object.entries(PLAYERS))
    server.register(async (api) => play(api, stockOf), { prefix: `/${format}` });
  const origin = await server.listen({ host: '127.0.0.1', port });

  return {
    requests,
    /** What an account of this format needs, to be served here. */
    accountFor: (format, accountId) => ({
      ...{ format, accountId, username: 'linteau', password: PORTAL_PASSWORD },
      url: `${origin}/${format}`,
      signInUrl: `${origin}/${format}/token`,
    }),
    /** The last body that was sent for each of an account's ads. */
    adsOf: (accountId) => [...stockOf(accountId).values()].flatMap(({ body }) => body ?? []),
    /** Runs `answer(reply)` on the next request whose method and path match. If it sends nothing, the request goes on. */
    once: (pattern, answer) => mishaps.push({ pattern, answer }),
    close: () => server.close(),
  };
}
