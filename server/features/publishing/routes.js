import { z } from 'zod';
import { id, listQuery, pageOf } from '@linteau/core/fields.js';
import {
  banOverrideInput,
  blockedAdAnswer,
  listingAnswer,
  printBatchAnswer,
  printBatchInput,
  publicationAnswer,
  publicationQuery,
  targetSwitch,
  versionAnswer,
  versionQuery,
} from '@linteau/core/listing/schemas.js';
import { mediaKey } from '@linteau/core/photos.js';
import { CALLS_OUT } from './callsOut.js';
import { previewBatch, recordBatch, servePrintPhoto } from './print.js';
import {
  listPublications,
  overrideLettingBan,
  readListingState,
  retryPublication,
  switchTarget,
} from './publications.js';
import { listBlockedAds } from './troubles.js';
import { listVersions } from './versions.js';

export const publicationRoutes = [
  {
    method: 'GET',
    url: '/publications',
    summary: 'The state of each property on each target',
    query: publicationQuery,
    answer: pageOf(publicationAnswer),
    handler: listPublications,
  },
  {
    method: 'POST',
    url: '/publications/:id/retry',
    summary: 'Tries a failed publication again now',
    limits: [CALLS_OUT],
    answer: publicationAnswer,
    handler: (ctx) => retryPublication(ctx, ctx.params.id),
  },
  {
    method: 'GET',
    url: '/properties/:id/listing',
    summary: 'A property’s publications, its public page and views, and the portals that it can go to',
    answer: listingAnswer,
    handler: (ctx) => readListingState(ctx, ctx.params.id),
  },
  {
    method: 'POST',
    url: '/properties/:id/targets',
    summary: 'Switches a portal account, or else the website, on or off for a property',
    access: 'manager',
    body: targetSwitch,
    answer: publicationAnswer,
    handler: (ctx) => switchTarget(ctx, ctx.params.id, ctx.body),
  },
  {
    method: 'POST',
    url: '/properties/:id/letting-override',
    summary: 'Lets a rental be advertised despite its energy class, with a reason that History keeps',
    access: 'manager',
    body: banOverrideInput,
    answer: listingAnswer,
    handler: (ctx) => overrideLettingBan(ctx, ctx.params.id, ctx.body),
  },
  {
    method: 'GET',
    url: '/listing-versions',
    summary: 'Every published version of a property’s ad, newest first',
    query: versionQuery,
    answer: pageOf(versionAnswer),
    handler: listVersions,
  },
  {
    method: 'GET',
    url: '/blocked-listings',
    summary: 'Properties whose ad lacks something. An agent gets their own',
    query: listQuery({ portalAccountId: id }),
    answer: pageOf(blockedAdAnswer),
    handler: listBlockedAds,
  },
  {
    method: 'POST',
    url: '/print-previews',
    summary: 'The ads of a print batch, and the properties that may not be printed',
    body: printBatchInput,
    answer: printBatchAnswer,
    secret: true,
    handler: previewBatch,
  },
  {
    method: 'POST',
    url: '/print-batches',
    summary: 'Records that these properties’ ads were printed',
    status: 201,
    body: printBatchInput,
    answer: z.object({ printed: z.int() }),
    handler: recordBatch,
  },
  {
    method: 'GET',
    url: '/media/:key/print',
    summary: 'A photo at the size that an A4 page needs',
    params: { key: mediaKey },
    produces: 'image/jpeg',
    handler: servePrintPhoto,
  },
];
