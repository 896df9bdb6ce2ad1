import { localDate } from '@linteau/core/dates.js';
import { requireManager } from '@linteau/core/permissions.js';
import { Refusal } from '@linteau/core/refusal.js';
import { countAttempt } from '../attempts.js';
import { identify } from '../sessions.js';
import { sendAnswer, toAnswer } from './answers.js';
import { languageOf, readInput } from './input.js';
import { runWrite } from './write.js';

async function admit(ctx, access = 'member') {
  if (access === 'public') return {};
  const caller = await identify(ctx, ctx.headers.authorization);
  if (access !== 'user' && !caller.member) throw new Refusal('agency_required');
  if (access === 'manager') requireManager(caller.member);
  return caller;
}

/** Turns a row of the route table into a Fastify handler. docs/architecture.md lists a row's keys. */
export const endpoint = (route, services) => async (request, reply) => {
  const [now, { headers }] = [services.clock(), request];
  const caller = await admit({ db: services.db, now, headers }, route.access);
  // V8 is many times slower at a literal that starts with a spread and then adds fields.
  const ctx = {
    now,
    headers,
    today: caller.agency && localDate(now, caller.agency.timeZone),
    language: languageOf(request),
    clientIp: () => request.ip,
    ...services,
    ...caller,
    ...(await readInput(request, route)),
  };
  // Counted before the transaction opens, so that a refusal does not roll the count back.
  for (const limit of route.limits ?? []) await countAttempt(ctx, limit);
  const result = await (route.method === 'GET' ? route.handler(ctx) : runWrite(route, ctx));
  return sendAnswer(reply, toAnswer(result, route));
};
