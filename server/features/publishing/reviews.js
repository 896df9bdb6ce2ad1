import { later } from '@linteau/core/dates.js';
import { inAgency } from '../../platform/context.js';
import { nudge } from '../../platform/queues.js';
import { sql } from '../../platform/sql.js';
import { ADS_A_BATCH, advertisedStock, publish, takePublishingTurn } from './engine.js';

const REVIEW_QUEUE = 'adReviews';

/** Has the whole stock looked at again, a batch at a time, so that single changes can pass between the batches. */
export async function reviewStock(ctx) {
  await takePublishingTurn(ctx);
  const due = await ctx.db.run(sql`
    insert into listings (agency_id, property_id, due_at) select agency_id, id, ${ctx.now} from ${advertisedStock(ctx)}
    on conflict (property_id) do update set due_at = excluded.due_at`);
  if (due > 0) await nudge(ctx.db, REVIEW_QUEUE);
}

async function reviewDue(ctx) {
  await takePublishingTurn(ctx);
  const due = await ctx.db.all(sql`
    select property_id from listings where agency_id = ${ctx.agency.id} and due_at <= ${ctx.now} order by due_at limit ${ADS_A_BATCH}`);
  await publish(
    ctx,
    due.map(({ propertyId }) => propertyId),
  );
}

async function reviewNext(services) {
  const first = await services.db.one(
    sql`select agency_id from listings where due_at <= ${services.clock()} order by due_at limit 1`,
  );
  if (!first) return false;
  await inAgency(services, first.agencyId, reviewDue).catch((err) => {
    services.log.error({ err, agencyId: first.agencyId }, 'review of ads failed');
    // To the back of the line, so that other agencies go on.
    const now = services.clock();
    return services.db.run(
      sql`update listings set due_at = ${later(now, 1, 'minute')} where agency_id = ${first.agencyId} and due_at <= ${now}`,
    );
  });
  return true;
}

/** Also takes an ad down at the midnight when its mandate ends, without waiting for the daily job. */
export const reviewQueue = { name: REVIEW_QUEUE, lanes: 1, runNext: reviewNext };
