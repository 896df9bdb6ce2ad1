import { z } from 'zod';
import { asDetail } from '../../../platform/failures.js';
import { aviv } from '../formats/aviv.js';
import { allPages, bodyIn, CallFailure } from './session.js';

const UPDATE_TRIES = 3;
const DAY_SECONDS = 86_400;

const token = z.object({ access_token: z.string(), expires_in: z.number() });
const classified = z.object({ classifiedId: z.guid() });
const status = z.object({
  portals: z.array(z.string()),
  status: z.string(),
  message: z.string(),
  statusDate: z.coerce.date(),
});

const listAt = (call, path, query, item) =>
  allPages(async (nextToken) => {
    const answer = await call('GET', `${path}?${new URLSearchParams({ ...query, ...(nextToken && { nextToken }) })}`, {
      also: [404],
    });
    if (answer.status === 404) return { items: [] };
    const page = bodyIn(answer, z.object({ items: z.array(item), nextToken: z.string().nullish() }));
    return { items: page.items, next: page.nextToken };
  });

const find = async (call, { id }) =>
  (await listAt(call, '/classifieds', { offererEstateId: id }, classified))[0]?.classifiedId;

/** A 412 means that the classified changed since it was read, so it is read again. */
async function update(call, id, body) {
  for (let tries = 0; tries < UPDATE_TRIES; tries += 1) {
    const { status: found, headers } = await call('GET', `/classifieds/${id}`, { also: [404] });
    if (found === 404) return false;
    const answer = await call('PUT', `/classifieds/${id}`, {
      body,
      headers: { 'If-Match': headers.etag },
      also: [412],
    });
    if (answer.status !== 412) return true;
  }
  throw new CallFailure('unreachable', 'HTTP 412');
}

function siteStateOf(code) {
  if (code.endsWith('_FAILED')) return 'error';
  if (code === 'DELETED') return 'removed';
  return /^(CREATED|UPDATED)/.test(code) ? 'live' : 'pending';
}

async function report(call, id, sites) {
  const statuses = await listAt(call, `/classifieds/${id}/statuses`, { filter: 'latest' }, status);
  statuses.sort((one, other) => other.statusDate - one.statusDate);
  return sites.flatMap(({ code, name }) => {
    const last = statuses.find(({ portals }) => portals.includes(code));
    if (!last) return [];
    return {
      name,
      state: siteStateOf(last.status),
      detail: /_(FAILED|ERROR)$/.test(last.status) ? asDetail(last.message) : null,
      url: null,
    };
  });
}

export const avivCalls = {
  async signIn(post, { url, username, password, accountId }) {
    const answer = await post({
      grant_type: 'client_credentials',
      client_id: username,
      client_secret: password,
      audience: url,
      intermediary_id: accountId,
    });
    const issued = bodyIn(answer, token);
    return { token: issued.access_token, seconds: Math.min(Math.max(issued.expires_in, 0), DAY_SECONDS) };
  },
  authorize: (value) => ({ Authorization: `Bearer ${value}` }),
  test: (call) => call('GET', '/classifieds?limit=1'),
  sites: () => aviv.sites,
  create: async (call, body) => bodyIn(await call('POST', '/classifieds', { body }), classified).classifiedId,
  remove: (call, id) => call('DELETE', `/classifieds/${id}`, { also: [404] }),
  find,
  update,
  report,
  answersLater: true,
};
