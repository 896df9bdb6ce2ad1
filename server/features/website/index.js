import { z } from 'zod';
import { id } from '@linteau/core/fields.js';
import { connectionTestAnswer, websiteAnswer, websiteEdit } from '@linteau/core/listing/schemas.js';
import { PROPERTY_TYPES, TRANSACTIONS } from '@linteau/core/properties/schemas.js';
import { refusePrivateAddress } from '../publishing/addresses.js';
import { CALLS_OUT, outcomeOf } from '../publishing/callsOut.js';
import { feedToken } from '../publishing/feeds.js';
import { serveJsonFeed, serveKyeroFeed } from './feeds.js';
import { PHOTO_FILE, serveAgencyPage, serveListingPage, serveListingPhoto, serveLogo } from './serving.js';
import { editWebsite, readWebsite, replaceFeedToken, websiteToday } from './settings.js';
import { queueCall, tryWebhook, webhookQueue } from './webhook.js';

// The answer holds the feed's token and the webhook's secret.
const forManagers = { access: 'manager', answer: websiteAnswer, secret: true, replay: readWebsite };
const forAnyone = { method: 'GET', access: 'public' };
// High, since a portal fetches all of a new stock's photos from one address.
const VISITS = { name: 'page visited', by: ({ clientIp }) => clientIp(), max: 6000, minutes: 1 };
const forVisitors = { ...forAnyone, limits: [VISITS] };

export default {
  routes: [
    {
      method: 'GET',
      url: '/website',
      summary: 'The addresses of the agency’s pages and feeds, and its webhook',
      ...forManagers,
      handler: readWebsite,
    },
    {
      method: 'PATCH',
      url: '/website',
      summary: 'Sets or removes the webhook',
      body: websiteEdit,
      ...forManagers,
      prepare: (ctx) => refusePrivateAddress(ctx, 'webhookUrl'),
      handler: editWebsite,
    },
    {
      method: 'POST',
      url: '/website/token',
      summary: 'Replaces the feed’s token. The old addresses stop at once',
      ...forManagers,
      handler: replaceFeedToken,
    },
    {
      method: 'POST',
      url: '/website/test',
      summary: 'Calls the webhook with no changes',
      access: 'manager',
      limits: [CALLS_OUT],
      answer: connectionTestAnswer,
      prepare: tryWebhook,
      handler: ({ prepared: failure, language }) => ({ ok: !failure, ...outcomeOf(failure, language) }),
    },
    {
      ...forAnyone,
      url: '/feeds/:token/listings.json',
      summary: 'Every ad of the agency’s website',
      params: { token: feedToken },
      answer: z.object({ items: z.array(z.looseObject({ id, price: z.int() })) }),
      handler: serveJsonFeed,
    },
    {
      ...forAnyone,
      url: '/feeds/:token/kyero.xml',
      summary: 'The same ads as Kyero XML',
      params: { token: feedToken },
      produces: 'application/xml',
      handler: serveKyeroFeed,
    },
    {
      ...forVisitors,
      url: '/agencies/:id/listings',
      summary: 'The public page of an agency’s ads',
      query: z
        .object({
          transaction: z.enum(TRANSACTIONS),
          type: z.enum(PROPERTY_TYPES),
          before: z.string().regex(/^\d{1,15}$/),
          embed: z.string().max(5),
        })
        .partial(),
      produces: 'text/html',
      handler: serveAgencyPage,
    },
    {
      ...forVisitors,
      url: '/agencies/:id/logo.jpg',
      summary: 'An agency’s logo',
      produces: 'image/jpeg',
      handler: serveLogo,
    },
    {
      ...forVisitors,
      url: '/listings/:id',
      summary: 'The public page of one ad',
      query: z.object({ embed: z.string().max(5).optional() }),
      produces: 'text/html',
      handler: serveListingPage,
    },
    {
      ...forVisitors,
      url: '/listings/:id/photos/:file',
      summary: 'A photo of an ad, for as long as the ad is up',
      params: { file: z.string().regex(PHOTO_FILE) },
      produces: 'image/jpeg',
      handler: serveListingPhoto,
    },
  ],
  websiteChanged: [queueCall],
  queues: [webhookQueue],
  today: [websiteToday],
};
