import { estimateFrom, ownComparables, pinnedPlace, subjectOf } from '@linteau/core/estimates/estimate.js';
import { estimateQuery } from '@linteau/core/estimates/schemas.js';
import { invalid } from '@linteau/core/refusal.js';
import { recordsOf } from './records.js';

// There is no gazetteer here, and no public sale.
function estimate(ctx) {
  const place = pinnedPlace(ctx.query);
  if (!place) throw invalid({ address: 'address_not_found' });
  const subject = subjectOf(ctx.query, place, ctx.today);
  return estimateFrom(ownComparables(recordsOf(ctx, 'properties'), subject, ctx.agency), subject);
}

export default { routes: [{ method: 'GET', url: '/estimate', query: estimateQuery, handler: estimate }] };
