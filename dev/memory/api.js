import { localDate } from '@linteau/core/dates.js';
import { Refusal } from '@linteau/core/refusal.js';
import { validate } from '@linteau/core/validate.js';
import { refusalResponse } from './faults.js';
import { PARTS } from './parts.js';

const offered = (key) => PARTS.flatMap((part) => part[key] ?? []);

function routeFor(method, path) {
  for (const route of offered('routes')) {
    const match = route.method === method && new RegExp(`^${route.url.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(path);
    if (match) return { route, params: { ...match.groups } };
  }
  throw new Refusal('not_found');
}

function admit({ table, now }, { access = 'member' }, authorization = '') {
  if (access === 'public') return {};
  const user = table('users').get(table('sessions').get(authorization.replace('Bearer ', '')));
  if (!user) throw new Refusal('sign_in_required');
  const member = [...table('members').values()].find(({ userId }) => userId === user.id) ?? null;
  if (!member && access !== 'user') throw new Refusal('agency_required');
  const agency = member && table('agencies').get(member.agencyId);
  return {
    user,
    member,
    agency,
    today: agency && localDate(now, agency.timeZone),
    own: (name) => table(`${name} ${agency.id}`),
  };
}

/**
 * The API without a server, for fast screen tests. It keeps records in maps and takes every decision from core.
 * A handler gets the server's context, with `table(name)` for a shared map and `own(name)` for the agency's.
 */
export function createMemoryApi({ clock = () => new Date().toISOString() } = {}) {
  const tables = new Map();
  const table = (name) => tables.get(name) ?? tables.set(name, new Map()).get(name);
  const mails = [];
  const newId = () => crypto.randomUUID();

  function answer({ method, url, params: query = {}, data, headers }) {
    const { pathname, searchParams } = new URL(url, 'http://memory');
    const { route, params } = routeFor(method.toUpperCase(), pathname);
    const ctx = { table, mails, newId, offered, params, now: clock() };
    Object.assign(ctx, admit(ctx, route, headers.Authorization));
    const given = Object.entries(query).filter(([, value]) => value !== undefined && value !== null);
    ctx.query =
      route.query &&
      validate(
        route.query,
        Object.fromEntries([...searchParams, ...given.map(([name, value]) => [name, String(value)])]),
      );
    ctx.body = route.body ? validate(route.body, JSON.parse(data ?? '{}')) : data;

    const replayKey = headers['X-Request-Id'] && JSON.stringify([ctx.user?.id, headers['X-Request-Id'], url, data]);
    const text = table('answers').get(replayKey) ?? JSON.stringify(route.handler(ctx) ?? {});
    if (replayKey) table('answers').set(replayKey, text);
    if (route.method !== 'GET' && ctx.member) offered('afterWrite').forEach((react) => react(ctx));
    return { status: route.status ?? 200, data: JSON.parse(text), headers: {} };
  }

  return {
    /** `{to, subject}` of each code that would have been mailed. */
    mails,
    /** An axios adapter. */
    async adapter(config) {
      try {
        return { ...answer(config), config };
      } catch (error) {
        if (error instanceof Refusal) return refusalResponse(error, config);
        console.error(error);
        return refusalResponse(new Refusal('server_error'), config);
      }
    },
  };
}
