import Fastify from 'fastify';
import { OUTSIDE_STOCK } from '../sample/outsideStock.js';
import { SAMPLE_FEEDS } from '../sample/privateAds.js';

/** Plays the providers of private sellers' ads, and outside groupings. It serves the sample's feeds, and any that a test adds. */
export async function startAdFeeds(port = 0) {
  const feeds = new Map(Object.entries({ ...SAMPLE_FEEDS, ...OUTSIDE_STOCK }));
  const server = Fastify({ forceCloseConnections: true });
  server.all('/:name', (request, reply) => feeds.get(request.params.name)?.(request, reply) ?? reply.callNotFound());
  const url = await server.listen({ host: '127.0.0.1', port });
  return {
    url,
    /** Answers at a path with a Fastify handler, and gives its address. */
    serve(handler, name = `feed-${feeds.size}`) {
      feeds.set(name, handler);
      return `${url}/${name}`;
    },
    close: () => server.close(),
  };
}
