import { z } from 'zod';
import { sharedFeedAnswer, sharedFeedEdit, sharedFeedInput } from '@linteau/core/sharing/alliances.js';
import { refusePrivateAddress } from '../../publishing/addresses.js';
import { addFeed, askForPull, editFeed, removeFeed } from './settings.js';

const STARTS_A_PULL = {
  access: 'manager',
  limits: [{ name: 'shared feed pulled', by: ({ agency }) => agency.id, max: 120, minutes: 60 }],
  answer: sharedFeedAnswer,
};
const checkAddress = (ctx) => refusePrivateAddress(ctx, 'feedAddress');

export const feedRoutes = [
  {
    ...STARTS_A_PULL,
    method: 'POST',
    url: '/shared-feeds',
    summary: 'Adds an outside grouping’s Poliris or Kyero file, to pull every hour',
    status: 201,
    body: sharedFeedInput,
    prepare: checkAddress,
    handler: (ctx) => addFeed(ctx, ctx.body),
  },
  {
    ...STARTS_A_PULL,
    method: 'PATCH',
    url: '/shared-feeds/:id',
    summary: 'Changes an outside grouping',
    body: sharedFeedEdit,
    prepare: checkAddress,
    handler: (ctx) => editFeed(ctx, ctx.params.id, ctx.body),
  },
  {
    ...STARTS_A_PULL,
    method: 'POST',
    url: '/shared-feeds/:id/pull',
    summary: 'Starts a pull now. The feed is `waiting` until it ends',
    handler: (ctx) => askForPull(ctx, ctx.params.id),
  },
  {
    method: 'DELETE',
    url: '/shared-feeds/:id',
    summary: 'Removes an outside grouping with its listings',
    access: 'manager',
    answer: z.object({}),
    handler: (ctx) => removeFeed(ctx, ctx.params.id),
  },
];
