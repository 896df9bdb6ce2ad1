import { z } from 'zod';
import { id, listQuery, pageOf } from '@linteau/core/fields.js';
import { feedAnswer, feedEdit, feedInput, feedTestAnswer } from '@linteau/core/prospecting/feeds.js';
import { pullFeed, testFeed } from './pulling.js';
import { createFeed, describeFeed, getFeed, listFeeds, readAddedFeed, removeFeed, updateFeed } from './store.js';

const READS_ON_DEMAND = { name: 'ad feed read', by: ({ agency }) => agency.id, max: 300, minutes: 60 };

const readFeed = async (ctx) => describeFeed(ctx, await getFeed(ctx));
// The address or the request may hold a key.
const answersFeed = { answer: feedAnswer, secret: true, replay: readFeed };

export const feedRoutes = [
  {
    method: 'GET',
    url: '/ad-feeds',
    summary: 'The agency’s ad feeds, each with its last success and its last error',
    query: listQuery(),
    answer: pageOf(feedAnswer),
    handler: listFeeds,
  },
  {
    method: 'POST',
    url: '/ad-feeds',
    summary: 'Adds an ad feed',
    status: 201,
    body: feedInput,
    ...answersFeed,
    replay: readAddedFeed,
    handler: createFeed,
  },
  {
    method: 'GET',
    url: '/ad-feeds/:id',
    summary: 'One ad feed',
    answer: feedAnswer,
    handler: readFeed,
  },
  {
    method: 'PATCH',
    url: '/ad-feeds/:id',
    summary: 'Changes or pauses an ad feed',
    body: feedEdit,
    ...answersFeed,
    handler: updateFeed,
  },
  {
    method: 'DELETE',
    url: '/ad-feeds/:id',
    summary: 'Removes an ad feed. Its ads stay',
    answer: z.object({ id }),
    handler: removeFeed,
  },
  {
    method: 'POST',
    url: '/ad-feeds/:id/test',
    summary: 'Shows a feed’s first ads, and stores nothing',
    answer: feedTestAnswer,
    limits: [READS_ON_DEMAND],
    secret: true,
    prepare: async (ctx) => testFeed(ctx, await getFeed(ctx)),
    handler: ({ prepared }) => prepared,
  },
  {
    method: 'POST',
    url: '/ad-feeds/:id/pull',
    summary: 'Pulls a feed now, and answers it with its report',
    ...answersFeed,
    limits: [READS_ON_DEMAND],
    prepare: async (ctx) => pullFeed(ctx, await getFeed(ctx)),
    handler: readFeed,
  },
].map((route) => ({ ...route, access: 'manager' }));
