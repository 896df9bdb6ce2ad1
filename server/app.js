import formbody from '@fastify/formbody';
import multipart from '@fastify/multipart';
import Fastify from 'fastify';
import { z } from 'zod';
import { Refusal } from '@linteau/core/refusal.js';
import { endpoint } from './platform/http/endpoint.js';
import { answerError } from './platform/http/errors.js';
import { MEGABYTE } from './platform/http/input.js';
import { describeApi } from './platform/http/openapi.js';
import { sql } from './platform/sql.js';
import { offered } from './services.js';

let description;

export const ROUTES = [
  {
    method: 'GET',
    url: '/health',
    summary: 'Answers once the server is ready',
    access: 'public',
    answer: z.object({ ready: z.boolean() }),
    handler: ({ db }) => db.one(sql`select true as ready`),
  },
  {
    method: 'GET',
    url: '/openapi.json',
    summary: 'This description',
    access: 'public',
    answer: z.looseObject({}),
    handler: ({ settings }) => (description ??= describeApi(ROUTES, settings)),
  },
  ...offered('routes'),
];

/** The API, not yet listening. */
export function buildApp(services) {
  const app = Fastify({
    loggerInstance: services.log,
    // Fastify's own request lines hold the address, and so searches and feed tokens.
    logController: new Fastify.LogController({ disableRequestLogging: true }),
    bodyLimit: MEGABYTE,
    trustProxy: services.settings.trustedProxies,
    routerOptions: { maxParamLength: 500 },
    frameworkErrors: answerError,
  });
  app.register(multipart);
  // For the forms of public pages. No route trusts a cookie, so another site's form can do nothing in a user's name.
  app.register(formbody);
  // Many clients label every POST as JSON, with a body or without.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text, done) =>
    parseJson(request, text || '{}', done),
  );
  app.setErrorHandler(answerError);
  app.setNotFoundHandler((request, reply) => answerError(new Refusal('not_found'), request, reply));
  for (const route of ROUTES) app.route({ method: route.method, url: route.url, handler: endpoint(route, services) });
  return app;
}
