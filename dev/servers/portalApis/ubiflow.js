import { randomInt } from 'node:crypto';
import { PORTAL_PASSWORD } from '../portalFiles.js';

const TOKEN = 'jeton-essai';
const PAGE_SIZE = 3;

const PORTALS = [
  { code: 'LEBONCOIN_IMMO_V2', name: 'Leboncoin' },
  { code: 'INSOON_EB', name: 'Bien’ici', needsPhoto: true },
  { code: 'MEILLEURSAGENTS', name: 'Meilleurs Agents', isSlow: true },
  { code: 'PARUVENDU', name: 'ParuVendu' },
  { code: 'FERME', name: 'Portail fermé', active: false },
  { code: 'PRIVE', name: 'Site d’un confrère', private: true },
  { code: 'SUPERIMMO', name: 'Superimmo' },
];

function publicationOn({ code, needsPhoto, isSlow }, { id, body }) {
  const selected = body.adPublications?.adPublications.some(
    ({ advertiserPublication }) => advertiserPublication.portal.code === code,
  );
  const publishable = !needsPhoto || body.mediaSupports.pictures.length > 0;
  const isPublished = selected && publishable && !isSlow;
  return {
    advertiserPublication: { portal: { code } },
    selected,
    publishable,
    publicationIncompatibilities: publishable ? [] : [{ description: 'Une photo au moins est exigée' }],
    lastPublishedAt: isPublished ? new Date().toISOString() : null,
    urlOnPortal: isPublished ? `https://portail.example/${code.toLowerCase()}/${id}` : null,
  };
}

export function playUbiflow(api, stockOf) {
  const ads = new Map();
  const withReference = (advertiser, reference) =>
    [...stockOf(advertiser).values()].filter(({ body }) => body && (!reference || body.reference === reference));

  api.addHook('preHandler', async ({ url, headers, params }, reply) => {
    if (!url.endsWith('/token') && headers['x-auth-token'] !== `Bearer ${TOKEN}`) return reply.code(401).send();
    if (params.id && !ads.get(params.id)?.body) return reply.code(404).send();
  });
  api.post('/token', ({ body }, reply) =>
    body.password === PORTAL_PASSWORD ? { token: TOKEN } : reply.code(401).send(),
  );
  api.get('/portals', ({ query: { page = 1 } }) => PORTALS.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE));
  api.get('/ads', ({ query }) =>
    withReference(query['advertiser.code'], query.reference).map(({ id, body }) => ({ id, ...body })),
  );
  api.post('/ads', ({ body }, reply) => {
    if (withReference(body.advertiser.code, body.reference).length > 0)
      return reply.code(422).send({ violations: [{ propertyPath: 'reference', message: 'Déjà utilisée' }] });
    const ad = { id: randomInt(2 ** 40), body };
    ads.set(String(ad.id), ad);
    stockOf(body.advertiser.code).set(ad.id, ad);
    return reply.code(201).send({ id: ad.id });
  });
  api.put('/ads/:id', ({ params, body }) => ({ id: Object.assign(ads.get(params.id), { body }).id }));
  api.delete('/ads/:id', ({ params }, reply) => {
    ads.get(params.id).body = null;
    return reply.code(204).send();
  });
  api.get('/ad_publications', ({ query }) => {
    const ad = ads.get(query['ad.id']);
    return ad?.body ? PORTALS.map((portal) => publicationOn(portal, ad)) : [];
  });
}
