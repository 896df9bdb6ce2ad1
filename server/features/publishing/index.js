import { PUBLIC_AGENCY_FACTS, PUBLIC_AGENT_FACTS } from '@linteau/core/listing/publicListing.js';
import { touches } from '../../platform/events.js';
import { LISTING_EVENTS } from '../portfolio/listings.js';
import { accountRoutes } from './accountRoutes.js';
import { forgetVisitors } from './audience.js';
import { publish } from './engine.js';
import { reviewQueue, reviewStock } from './reviews.js';
import { publicationRoutes } from './routes.js';
import { troublesToday } from './troubles.js';
import { uploadQueue } from './uploads.js';

export default {
  routes: [...publicationRoutes, ...accountRoutes],
  reactions: [
    {
      name: 'publishProperty',
      on: LISTING_EVENTS,
      run: (ctx, { propertyId }) => publish(ctx, [propertyId]),
    },
    {
      name: 'reviewAds',
      on: ['agency.changed', 'member.changed'],
      when: touches(...PUBLIC_AGENCY_FACTS, ...PUBLIC_AGENT_FACTS, 'timeZone', 'active'),
      run: reviewStock,
    },
  ],
  queues: [reviewQueue, uploadQueue],
  daily: [forgetVisitors],
  today: [troublesToday],
};
