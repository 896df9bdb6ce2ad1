import { randomUUID } from 'node:crypto';
import { later } from '@linteau/core/dates.js';
import { changedFields } from '@linteau/core/edits.js';
import { FEED_LIMITS, wordFailure } from '@linteau/core/prospecting/feeds.js';
import { newAd, refreshAd } from '@linteau/core/prospecting/followUp.js';
import { agencyContext, takeTurn } from '../../../platform/context.js';
import { nudge } from '../../../platform/queues.js';
import { assignmentsOf, sql } from '../../../platform/sql.js';
import { leaseInTurns } from '../../../platform/turns.js';
import { AD_COLUMNS, insertAds, writeAd } from '../ads/queries.js';
import { flagTwins } from '../ads/twins.js';
import { readFeed } from './reading.js';
import { FEED_QUEUE, openFeed } from './store.js';

// The app waits 15 seconds for an answer. What a pull on demand leaves undone, the queue takes up at once.
const SECONDS = { onDemand: 10, scheduled: 600 };

const keyOf = ({ sourceName, externalId }) => JSON.stringify([sourceName, externalId]);
const stated = (values) => Object.fromEntries(Object.entries(values).filter(([, value]) => value !== null));

async function storeBatch(ctx, batch, counts) {
  await takeTurn(ctx, 'ads');
  const stored = await ctx.db.all(sql`
    select known.* from unnest(${batch.map((ad) => ad.sourceName)}::text[], ${batch.map((ad) => ad.externalId)}::text[]) given (source, reference),
    lateral (select ${AD_COLUMNS}, a.feed_values from ads a
      where agency_id = ${ctx.agency.id} and source_name = source and external_id = reference for no key update) known`);
  const known = new Map(stored.map((ad) => [keyOf(ad), ad]));
  const [added, updated] = [[], []];

  for (const { postedAt, ...given } of batch) {
    const values = stated(given);
    const { feedValues, ...ad } = known.get(keyOf(values)) ?? {};
    if (!ad.id) added.push(newAd({ id: randomUUID(), ...values, postedAt, feedValues: values }, ctx));
    if (!ad.id || Object.keys(changedFields(feedValues ?? {}, values)).length === 0) continue;
    const changes = refreshAd(ad, changedFields(feedValues ?? {}, values), ctx);
    updated.push(await writeAd(ctx, ad, { ...changes, feedValues: { ...feedValues, ...values } }));
    counts.priceDrops += Number(changes.price < ad.price);
  }
  await insertAds(ctx, added);
  await flagTwins(ctx, [...added, ...updated]);
  counts.added += added.length;
  counts.updated += updated.length;
}

/** Each batch is stored in a transaction of its own, so a failure loses nothing that came before it. `ctx.db` is the pool. */
export async function pullFeed(ctx, feed, seconds = SECONDS.onDemand) {
  const counts = { added: 0, updated: 0, priceDrops: 0 };
  const seen = new Set();
  // An ad that a feed lists twice would otherwise change back and forth at every pull.
  const isFirstSight = (ad) => !seen.has(keyOf(ad)) && seen.add(keyOf(ad));
  const take = (ads) => ctx.db.transaction((db) => storeBatch({ ...ctx, db }, ads.filter(isFirstSight), counts));
  const { failure, ...tally } = await readFeed(ctx, feed, { seconds, take });

  const at = ctx.clock();
  const goesOn = failure?.code === 'unfinished' && seconds === SECONDS.onDemand;
  const report = { [failure ? 'lastError' : 'lastSuccess']: { at, ...tally, ...counts, ...failure } };
  await ctx.db.run(sql`update ad_feeds set ${assignmentsOf(report)}, attempts = 0,
      due_at = case when enabled or ${goesOn} then ${goesOn ? at : later(at, feed.everyHours, 'hour')}::timestamptz end
    where id = ${feed.id}`);
  if (goesOn) await nudge(ctx.db, FEED_QUEUE);
}

/** Reads the first ads, and stores nothing. */
export async function testFeed(ctx, feed) {
  const ads = [];
  const take = (batch) => ads.push(...batch) >= FEED_LIMITS.previewed;
  const { failure, ...tally } = await readFeed(ctx, feed, { seconds: SECONDS.onDemand, take });
  return {
    ...tally,
    ads: ads.slice(0, FEED_LIMITS.previewed),
    error: failure ? wordFailure(failure, ctx.language) : null,
  };
}

async function pullOnSchedule(services, row) {
  const ctx = await agencyContext(services, services.db, row.agencyId);
  await pullFeed(ctx, openFeed(ctx, row), SECONDS.scheduled);
}

export const feedQueue = {
  name: FEED_QUEUE,
  lanes: 2,
  runNext: leaseInTurns('ad_feeds', pullOnSchedule, { lanesPerAgency: 1 }),
};
