import { pageOf } from '@linteau/core/fields.js';
import { clusterAnswer } from '@linteau/core/maps.js';
import { sharedListingAnswer, sharedListingQuery, sharedListingSummary } from '@linteau/core/sharing/listings.js';
import { touches } from '../../platform/events.js';
import { LISTING_EVENTS } from '../portfolio/listings.js';
import { allianceRoutes } from './allianceRoutes.js';
import { shareByDefault } from './defaults.js';
import { feedQueue } from './feeds/pulling.js';
import { feedRoutes } from './feeds/routes.js';
import { getSharedListing, isSharedPhoto, listSharedListings, mapSharedListings } from './listings.js';
import { refreshShare, refreshShares } from './shares.js';
import { viewingRoutes } from './viewings/routes.js';
import { handOverRequests } from './viewings/service.js';

export default {
  routes: [
    {
      method: 'GET',
      url: '/shared-listings',
      summary: 'Listings shared with the agency, or with `direction=out` by it, newest first unless sorted',
      query: sharedListingQuery,
      answer: pageOf(sharedListingSummary),
      handler: listSharedListings,
    },
    {
      method: 'GET',
      url: '/shared-listing-map',
      summary: 'The same listings as markers, at their public positions',
      query: sharedListingQuery,
      answer: pageOf(clusterAnswer),
      handler: mapSharedListings,
    },
    {
      method: 'GET',
      url: '/shared-listings/:id',
      summary: 'A listing shared with the agency, with its holder and the fee split',
      answer: sharedListingAnswer,
      handler: (ctx) => getSharedListing(ctx, ctx.params.id),
    },
    ...allianceRoutes,
    ...feedRoutes,
    ...viewingRoutes,
  ],
  atOnce: [
    { on: ['mandate.entered'], run: shareByDefault },
    { on: LISTING_EVENTS, run: refreshShare },
  ],
  reactions: [{ name: 'refreshShares', on: ['agency.changed'], when: touches('timeZone'), run: refreshShares }],
  queues: [feedQueue],
  handover: [handOverRequests],
  photoGrants: [isSharedPhoto],
};
