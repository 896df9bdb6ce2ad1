import { z } from 'zod';
import { httpUrl } from '@linteau/core/fields.js';
import { asDetail } from '../../../platform/failures.js';
import { allPages, bodyIn } from './session.js';

// Ubiflow does not say how long a token lasts. A 401 renews it sooner.
const TOKEN_SECONDS = 10 * 3600;

const said = z.string().transform(asDetail);
const ad = z.object({ id: z.int().transform(String), reference: z.string().optional() });
const portal = z.object({ code: said, name: said, active: z.boolean().nullish(), private: z.boolean().nullish() });
const adPublication = z.object({
  advertiserPublication: z.object({ portal: z.object({ code: said }) }),
  selected: z.boolean().nullish(),
  publishable: z.boolean().nullish(),
  publicationIncompatibilities: z.array(z.object({ description: z.string().nullish() })).nullish(),
  lastPublishedAt: z.string().nullish(),
  // The app opens this address, so it can only be a web one.
  urlOnPortal: z
    .string()
    .regex(/^[!-~]+$/)
    .pipe(httpUrl(1000))
    .nullable()
    .catch(null),
});

const listAt = async (call, path, query, item) =>
  bodyIn(await call('GET', `${path}?${new URLSearchParams(query)}`), z.array(item));

async function sites(call) {
  // The list ends with an empty page.
  const portals = await allPages(async (page = 1) => {
    const items = await listAt(call, '/portals', { 'universe.code': 'IMMO', page }, portal);
    return { items, next: items.length > 0 && page + 1 };
  });
  return portals.filter((one) => one.active !== false && !one.private).map(({ code, name }) => ({ code, name }));
}

async function report(call, id, chosen) {
  const publications = await listAt(call, '/ad_publications', { 'ad.id': id }, adPublication);
  return publications
    .filter(({ selected }) => selected)
    .map(
      ({ advertiserPublication, publishable, publicationIncompatibilities: reasons, lastPublishedAt, urlOnPortal }) => {
        const { code } = advertiserPublication.portal;
        const whenTaken = lastPublishedAt ? 'live' : 'pending';
        return {
          name: chosen.find((site) => site.code === code)?.name ?? code,
          state: publishable === false ? 'error' : whenTaken,
          detail: asDetail((reasons ?? []).map(({ description }) => description).join(' · ')) || null,
          url: urlOnPortal,
        };
      },
    );
}

export const ubiflowCalls = {
  async signIn(post, { username, password }) {
    const { token } = bodyIn(await post({ username, password }), z.object({ token: z.string() }));
    return { token, seconds: TOKEN_SECONDS };
  },
  authorize: (token) => ({ 'X-AUTH-TOKEN': `Bearer ${token}` }),
  test: (call, { accountId }) => listAt(call, '/ads', { 'advertiser.code': accountId }, ad),
  create: async (call, body) => bodyIn(await call('POST', '/ads', { body }), ad).id,
  update: async (call, id, body) => (await call('PUT', `/ads/${id}`, { body, also: [404] })).status !== 404,
  remove: (call, id) => call('DELETE', `/ads/${id}`, { also: [404] }),
  async find(call, { reference }, { accountId }) {
    const found = await listAt(call, '/ads', { 'advertiser.code': accountId, reference }, ad);
    return found.find((one) => one.reference === reference)?.id;
  },
  sites,
  report,
};
