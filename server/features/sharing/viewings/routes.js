import { pageOf } from '@linteau/core/fields.js';
import {
  viewingRequestAnswer,
  viewingRequestEdit,
  viewingRequestInput,
  viewingRequestQuery,
} from '@linteau/core/sharing/viewingRequests.js';
import { getViewingRequest, listViewingRequests } from './queries.js';
import { answerRequest, askForViewing } from './service.js';

export const viewingRoutes = [
  {
    method: 'GET',
    url: '/viewing-requests',
    summary: 'Viewings asked of other agencies and by them, newest first',
    query: viewingRequestQuery,
    answer: pageOf(viewingRequestAnswer),
    handler: listViewingRequests,
  },
  {
    method: 'POST',
    url: '/viewing-requests',
    summary: 'Asks the holder of a shared listing for a viewing',
    status: 201,
    limits: [{ name: 'viewing asked', by: ({ member }) => member.id, max: 100, minutes: 24 * 60 }],
    body: viewingRequestInput,
    answer: viewingRequestAnswer,
    handler: (ctx) => askForViewing(ctx, ctx.body),
  },
  {
    method: 'GET',
    url: '/viewing-requests/:id',
    summary: 'One viewing request',
    answer: viewingRequestAnswer,
    handler: (ctx) => getViewingRequest(ctx, ctx.params.id),
  },
  {
    method: 'PATCH',
    url: '/viewing-requests/:id',
    summary: 'Accepts, declines or calls off a viewing request',
    body: viewingRequestEdit,
    answer: viewingRequestAnswer,
    handler: (ctx) => answerRequest(ctx, ctx.params.id, ctx.body),
  },
];
