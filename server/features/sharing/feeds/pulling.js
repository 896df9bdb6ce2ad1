import { hash } from 'node:crypto';
import { later } from '@linteau/core/dates.js';
import { Refusal } from '@linteau/core/refusal.js';
import { FEED_PULL_MINUTES } from '@linteau/core/sharing/alliances.js';
import { agencyContext, inAgency, takeTurn } from '../../../platform/context.js';
import { failureOfRequest } from '../../../platform/failures.js';
import { MEGABYTE } from '../../../platform/http/input.js';
import { assignmentsOf, sql } from '../../../platform/sql.js';
import { leaseInTurns } from '../../../platform/turns.js';
import { STOCK_FILE_LIMITS } from '../readers/limits.js';
import { replaceStock, rowsOfFile } from './stock.js';

const TIMEOUT_MS = 120_000;
const PROBLEMS_KEPT = 50;
const maxBytes = STOCK_FILE_LIMITS.megabytes * MEGABYTE;

/** `{bytes, hostKey}`, or `{failure}`. */
async function download({ gateways, secrets }, { sealedAccess, hostKey }) {
  const { url, username, password } = secrets.unseal(sealedAccess);
  if (!url.startsWith('http')) return gateways.fileTransfer.fetch({ url, username, password, hostKey }, maxBytes);
  const headers = username
    ? { Authorization: `Basic ${Buffer.from(`${username}:${password ?? ''}`).toString('base64')}` }
    : {};
  try {
    const { status, body } = await gateways.http.request({ url, headers, maxBytes, timeoutMs: TIMEOUT_MS });
    if (status === 200) return { bytes: body };
    return { failure: { code: status === 401 ? 'login_refused' : 'refused', detail: `HTTP ${status}` } };
  } catch (error) {
    return { failure: error.code === 'too_large' ? { code: error.code } : failureOfRequest(error) };
  }
}

/** What a pull changes in its feed, with `rows` when there is a new stock. */
async function outcomeOf(ctx, feed) {
  const { bytes, hostKey, failure } = await download(ctx, feed);
  if (failure?.code === 'too_large') throw new Refusal('too_large', { params: STOCK_FILE_LIMITS });
  if (failure) return { failure };
  const pulled = { hostKey, failure: null, pulledAt: ctx.now, fileDigest: hash('sha256', bytes) };
  if (pulled.fileDigest === feed.fileDigest) return pulled;

  const { readStock } = await import('../readers/index.js');
  const { listings, problems } = await readStock(bytes);
  const report = { problemCount: problems.length, problems: JSON.stringify(problems.slice(0, PROBLEMS_KEPT)) };
  // When most of a file is unreadable, its writer has gone wrong: the listings have not been sold.
  if (problems.filter(({ skipped }) => skipped).length > listings.length)
    return { ...report, fileDigest: null, failure: { refusal: 'mostly_unreadable' } };
  return { ...pulled, ...report, listingCount: listings.length, rows: await rowsOfFile(ctx, feed, listings) };
}

async function pull(services, feed) {
  const { rows, ...changes } = await outcomeOf(await agencyContext(services, services.db, feed.agencyId), feed).catch(
    (err) => {
      if (err instanceof Refusal) return { failure: { refusal: err.code, params: err.params } };
      services.log.error({ err, feedId: feed.id }, 'shared feed not read');
      return { failure: { refusal: 'server_error' } };
    },
  );
  await inAgency(services, feed.agencyId, async (ctx) => {
    // Matches must not be made meanwhile for listings that are going.
    if (rows) await takeTurn(ctx, 'matches');
    const settled = { ...changes, waiting: false, attempts: 0, dueAt: later(ctx.now, FEED_PULL_MINUTES, 'minute') };
    const isCurrent = await ctx.db.run(
      sql`update shared_feeds set ${assignmentsOf(settled)} where id = ${feed.id} and revision = ${feed.revision}`,
    );
    if (isCurrent && rows) await replaceStock(ctx, feed, rows);
  });
}

export const feedQueue = {
  name: 'sharedFeeds',
  lanes: 2,
  runNext: leaseInTurns('shared_feeds', pull, { lanesPerAgency: 1 }),
};
