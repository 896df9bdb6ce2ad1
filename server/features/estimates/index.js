import { estimateAnswer, estimateQuery } from '@linteau/core/estimates/schemas.js';
import { importSales } from './importSales.js';
import { estimate } from './valuation.js';

export default {
  commands: [importSales],
  routes: [
    {
      method: 'GET',
      url: '/estimate',
      summary: 'A price and its range, from comparable homes nearby',
      query: estimateQuery,
      answer: estimateAnswer,
      handler: (ctx) => estimate(ctx, ctx.query),
    },
  ],
};
