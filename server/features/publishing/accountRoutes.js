import { z } from 'zod';
import { listQuery, pageOf } from '@linteau/core/fields.js';
import {
  catalogueAnswer,
  connectionTestAnswer,
  portalAccountAnswer,
  portalAccountDetail,
  portalAccountEdit,
  portalAccountInput,
  siteListAnswer,
} from '@linteau/core/listing/schemas.js';
import { createAccount, listAccounts, readAccount, removeAccount, retryAccount, updateAccount } from './accounts.js';
import { refusePrivateAddress } from './addresses.js';
import { CALLS_OUT } from './callsOut.js';
import { CATALOGUE } from './catalogue.js';
import { listSites, recordTry, tryAccount } from './connectionTests.js';
import { feedToken, servePortalFeed } from './feeds.js';

const guarded = {
  access: 'manager',
  prepare: (ctx) => refusePrivateAddress(ctx, 'url').then(() => refusePrivateAddress(ctx, 'signInUrl')),
  answer: portalAccountDetail,
};

export const accountRoutes = [
  {
    method: 'GET',
    url: '/portals',
    summary: 'The whole catalogue of portals, and the formats',
    answer: catalogueAnswer,
    handler: () => CATALOGUE,
  },
  {
    method: 'GET',
    url: '/portal-accounts',
    summary: 'The agency’s portal accounts',
    access: 'manager',
    query: listQuery(),
    answer: pageOf(portalAccountAnswer),
    handler: listAccounts,
  },
  {
    method: 'POST',
    url: '/portal-accounts',
    summary: 'Adds a portal account, which is uploaded to at `url`, or else collected at `feedUrl`',
    status: 201,
    body: portalAccountInput,
    ...guarded,
    handler: (ctx) => createAccount(ctx, ctx.body),
  },
  {
    method: 'GET',
    url: '/portal-accounts/:id',
    summary: 'One portal account, with what its file holds',
    access: 'manager',
    answer: portalAccountDetail,
    handler: (ctx) => readAccount(ctx, ctx.params.id),
  },
  {
    method: 'PATCH',
    url: '/portal-accounts/:id',
    summary: 'Changes, pauses or resumes an account, or confirms its first upload',
    body: portalAccountEdit,
    ...guarded,
    handler: (ctx) => updateAccount(ctx, ctx.params.id, ctx.body),
  },
  {
    method: 'DELETE',
    url: '/portal-accounts/:id',
    summary: 'Removes an account',
    access: 'manager',
    answer: z.object({}),
    handler: (ctx) => removeAccount(ctx, ctx.params.id),
  },
  {
    method: 'POST',
    url: '/portal-accounts/:id/test',
    summary: 'Signs in to the portal’s server, and sends nothing',
    access: 'manager',
    limits: [CALLS_OUT],
    answer: connectionTestAnswer,
    prepare: tryAccount,
    handler: recordTry,
  },
  {
    method: 'GET',
    url: '/portal-accounts/:id/sites',
    summary: 'The sites that an account’s API can serve, as the gateway lists them now',
    access: 'manager',
    limits: [CALLS_OUT],
    answer: siteListAnswer,
    handler: listSites,
  },
  {
    method: 'POST',
    url: '/portal-accounts/:id/retry',
    summary: 'Tries a failed upload again now',
    access: 'manager',
    limits: [CALLS_OUT],
    answer: portalAccountDetail,
    handler: (ctx) => retryAccount(ctx, ctx.params.id).then(() => readAccount(ctx, ctx.params.id)),
  },
  {
    method: 'GET',
    url: '/portal-feeds/:token/:file',
    summary: 'An account’s file, for its portal to collect',
    access: 'public',
    params: { token: feedToken, file: z.string() },
    produces: 'application/xml',
    handler: servePortalFeed,
  },
];
