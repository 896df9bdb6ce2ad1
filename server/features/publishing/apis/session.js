import { release, type } from 'node:os';
import { later } from '@linteau/core/dates.js';
import { asDetail, failureOfRequest } from '../../../platform/failures.js';
import { sql } from '../../../platform/sql.js';
import { APP_VERSION } from '../formats/cells.js';

const TIMEOUT_MS = 15_000;
const MAX_PAGES = 100;
const PAUSE_SECONDS = { unsaid: 60, max: 3600 };
const TOKEN_MARGIN_SECONDS = 60;

const HEADERS = {
  Accept: 'application/json',
  // AVIV requires these three parts.
  'User-Agent': `Linteau/${APP_VERSION} Node/${process.versions.node} ${type()}/${release()}`,
};

/** Carries the `{code, detail}` that is stored, and after a 429 the moment `until` which no call may leave. */
export class CallFailure extends Error {
  constructor(code, detail, until) {
    super(code);
    Object.assign(this, { failure: { code, detail }, until });
  }
}

function parsed(bytes) {
  try {
    return JSON.parse(bytes);
  } catch (error) {
    if (error instanceof SyntaxError) return undefined;
    throw error;
  }
}

// Both APIs explain a refusal in the manner of RFC 7807.
function reasonOf({ status, json }) {
  const faults = [json?.errors, json?.violations].filter(Array.isArray).flat();
  const said =
    faults.length > 0
      ? faults.map((fault) => `${fault?.name ?? fault?.propertyPath}: ${fault?.reason ?? fault?.message}`)
      : [json?.detail];
  return asDetail([`HTTP ${status}`, ...said.filter((part) => typeof part === 'string')].join(' · '));
}

function pauseEnd(now, retryAfter) {
  const asked = /^\d+$/.test(retryAfter) ? Number(retryAfter) : (Date.parse(retryAfter) - Date.parse(now)) / 1000;
  return later(now, asked > 0 ? Math.min(Math.ceil(asked), PAUSE_SECONDS.max) : PAUSE_SECONDS.unsaid, 'second');
}

/** An answer's body, as far as `schema` knows it. */
export function bodyIn({ json }, schema) {
  const { success, data } = schema.safeParse(json);
  if (!success) throw new CallFailure('bad_answer');
  return data;
}

/** All the items of a paged list. `readPage(cursor)` gives `{items, next}`. */
export async function allPages(readPage) {
  const all = [];
  let cursor;
  for (let count = 0; count < MAX_PAGES; count += 1) {
    const { items, next } = await readPage(cursor);
    all.push(...items);
    if (!next) return all;
    cursor = next;
  }
  throw new CallFailure('bad_answer');
}

/**
 * Gives `call(method, path, {body, headers, also})` for an account. It signs in only when the stored token has run
 * out, and throws a CallFailure for any status but a 2xx or one of `also`.
 */
export function openSession({ db, gateways, secrets, clock }, account, { signIn, authorize }) {
  let token = account.tokenExpiresAt > clock() ? secrets.unseal(account.sealedToken) : null;
  let isFresh = false;

  async function exchange(method, url, { body, headers }) {
    const answer = await gateways.http
      .request({
        method,
        url,
        body,
        headers: { ...HEADERS, ...(body && { 'Content-Type': 'application/json' }), ...headers },
        timeoutMs: TIMEOUT_MS,
      })
      .catch((error) => {
        const { code, detail } = failureOfRequest(error);
        throw new CallFailure(code, detail);
      });
    if (answer.status === 429)
      throw new CallFailure('rate_limited', undefined, pauseEnd(clock(), answer.headers['retry-after']));
    if (answer.status >= 500) throw new CallFailure('unreachable', `HTTP ${answer.status}`);
    return { ...answer, json: parsed(answer.body) };
  }

  async function post(credentials) {
    const answer = await exchange('POST', account.signInUrl, { body: JSON.stringify(credentials) });
    if (answer.status >= 300) throw new CallFailure('login_refused', `HTTP ${answer.status}`);
    return answer;
  }

  async function renewToken() {
    const issued = await signIn(post, { ...account, password: secrets.unseal(account.sealedPassword) });
    [token, isFresh] = [issued.token, true];
    await db.run(sql`
      update portal_accounts set sealed_token = ${secrets.seal(token)},
        token_expires_at = ${later(clock(), issued.seconds - TOKEN_MARGIN_SECONDS, 'second')}
      where id = ${account.id} and revision = ${account.revision} and sealed_password = ${account.sealedPassword}`);
  }

  return async function call(method, path, request = {}) {
    if (!token) await renewToken();
    const answer = await exchange(method, account.url + path, {
      ...request,
      headers: { ...request.headers, ...authorize(token) },
    });
    if (answer.status < 300 || request.also?.includes(answer.status)) return answer;
    if (answer.status === 401 && !isFresh) {
      token = null;
      return call(method, path, request);
    }
    const codes = { 400: 'ad_refused', 409: 'ad_refused', 422: 'ad_refused', 401: 'login_refused' };
    throw new CallFailure(codes[answer.status] ?? 'refused', reasonOf(answer));
  };
}
