import { hash } from 'node:crypto';
import { id } from '@linteau/core/fields.js';
import { invalid, Refusal } from '@linteau/core/refusal.js';
import { retryingDeadlocks } from '../deadlocks.js';
import { sql } from '../sql.js';
import { jsonAnswer, toAnswer } from './answers.js';

/** Stands in for a stored answer that named a person who was then erased. */
export const ERASED_ANSWER = 'erased';

function replayKey(route, { headers, secrets, user, agency, params, query, body, file }) {
  const requestId = headers['x-request-id'];
  if (requestId === undefined) return null;
  if (!id.safeParse(requestId).success) throw invalid({ 'X-Request-Id': 'malformed' });
  if (route.produces || (route.secret && !route.replay)) return null;
  // Joining an agency must not change the key of the request that joined it.
  const agencyId = route.access === 'user' ? null : agency?.id;
  return secrets.digest(
    user?.id,
    agencyId,
    requestId.toLowerCase(),
    route.method,
    route.url,
    params,
    query,
    body,
    file && hash('sha256', file.bytes),
  );
}

async function answerOnce(route, ctx, key) {
  // A twin that arrives meanwhile waits on this row, and then finds the answer.
  const isFirst = await ctx.db.run(sql`
    insert into request_answers (key, agency_id, created_at) values (${key}, ${ctx.agency?.id}, ${ctx.now}) on conflict do nothing`);
  if (isFirst) {
    const result = await route.handler(ctx);
    if (route.secret) return result;
    const answer = toAnswer(result, route);
    await ctx.db.run(sql`update request_answers set answer = ${answer.body} where key = ${key}`);
    return answer;
  }
  if (route.secret) return route.replay(ctx);
  const { answer } = await ctx.db.one(sql`select answer from request_answers where key = ${key}`);
  if (answer === ERASED_ANSWER) throw new Refusal('answer_erased');
  return jsonAnswer(answer, route.status);
}

/**
 * The path of every write: one transaction, done once per request id, answered after the commit.
 * A `secret` route's answer is never stored; its `replay(ctx)`, if it has one, reads the answer afresh.
 * A secret route may return its Refusal instead of throwing it, to keep what it wrote, such as a wrong try.
 */
export async function runWrite(route, ctx) {
  const key = replayKey(route, ctx);
  // Slow work that needs no transaction, such as hashing or resizing, holds no connection.
  const prepared = await route.prepare?.(ctx);
  function work(db) {
    const inTransaction = { prepared, ...ctx, db };
    return key ? answerOnce(route, inTransaction, key) : route.handler(inTransaction);
  }
  const result = await retryingDeadlocks(() => ctx.db.transaction(work));
  if (result instanceof Refusal) throw result;
  return result;
}
