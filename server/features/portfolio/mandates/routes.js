import { pageOf } from '@linteau/core/fields.js';
import {
  amendmentInput,
  mandateAnswer,
  mandateCancellation,
  mandateInput,
  mandateQuery,
} from '@linteau/core/mandates.js';
import { getMandate, listMandates } from './queries.js';
import { amend, cancel, enterMandate } from './service.js';

export const mandateRoutes = [
  {
    method: 'GET',
    url: '/mandates',
    summary: 'The register, latest number first',
    query: mandateQuery,
    answer: pageOf(mandateAnswer),
    handler: listMandates,
  },
  {
    method: 'POST',
    url: '/mandates',
    summary: 'Enters a mandate under the next number',
    status: 201,
    body: mandateInput,
    answer: mandateAnswer,
    handler: (ctx) => enterMandate(ctx, ctx.body),
  },
  {
    method: 'GET',
    url: '/mandates/:id',
    summary: 'One mandate',
    answer: mandateAnswer,
    handler: (ctx) => getMandate(ctx, ctx.params.id),
  },
  {
    method: 'POST',
    url: '/mandates/:id/amendments',
    summary: 'Amends or renews a mandate, by a new line in the register',
    status: 201,
    body: amendmentInput,
    answer: mandateAnswer,
    handler: (ctx) => amend(ctx, ctx.params.id, ctx.body),
  },
  {
    method: 'PATCH',
    url: '/mandates/:id',
    summary: 'Cancels a mandate, which stays in the register',
    body: mandateCancellation,
    answer: mandateAnswer,
    handler: (ctx) => cancel(ctx, ctx.params.id, ctx.body),
  },
];
