import { readFeedItem } from '@linteau/core/prospecting/feedItems.js';
import { FEED_LIMITS, isFeedFailure } from '@linteau/core/prospecting/feeds.js';
import { hash } from 'node:crypto';
import { setImmediate as giveWay } from 'node:timers/promises';
import { inBatches } from '../../../platform/bulk.js';
import { MEGABYTE } from '../../../platform/http/input.js';
import { FeedError, readAnswer } from './answers.js';

const BATCH = 250;
const PAGE_TIMEOUT_MS = 30_000;
const USUAL_KEY_NAMES = { header: 'Authorization', parameter: 'apiKey' };

/** With a `requestBody` it is a POST, and its parameters go in that body. Otherwise they go in the address. */
function requestOf(feed, position) {
  const { requestBody, apiKey, keyPlace, paging } = feed;
  const key = apiKey ? { [feed.keyName ?? USUAL_KEY_NAMES[keyPlace]]: apiKey } : {};
  const headers = { Accept: 'application/json, text/csv, */*', ...(keyPlace === 'header' && key) };
  const parameters = {
    ...(keyPlace === 'parameter' && key),
    ...(position !== undefined && { [feed.pageParameter ?? paging]: position }),
  };
  if (requestBody) {
    const body = JSON.stringify({ ...JSON.parse(requestBody), ...parameters });
    return { method: 'POST', url: feed.url, headers: { ...headers, 'Content-Type': 'application/json' }, body };
  }
  const url = new URL(feed.url);
  for (const [name, value] of Object.entries(parameters)) url.searchParams.set(name, value);
  return { url: url.href, headers };
}

/** A feed whose pages count from 0 says so in its own address or request. */
function firstPosition({ url, requestBody, paging, pageParameter }) {
  const usual = { page: 1, offset: 0 }[paging];
  const given = requestBody ? JSON.parse(requestBody) : Object.fromEntries(new URL(url).searchParams);
  const own = Number.parseInt(given[pageParameter ?? paging], 10);
  return usual === undefined || Number.isNaN(own) ? usual : own;
}

function nextPosition({ paging }, position, { items, cursor }) {
  if (paging === 'cursor') return cursor && cursor !== position && typeof cursor !== 'object' ? cursor : undefined;
  return items.length > 0 ? { page: position + 1, offset: position + items.length }[paging] : undefined;
}

async function* pagesOf({ gateways }, feed, deadline) {
  const seen = new Set();
  let position = firstPosition(feed);
  for (let count = 0; count < FEED_LIMITS.pages; count += 1) {
    const timeoutMs = Math.min(PAGE_TIMEOUT_MS, deadline - performance.now());
    const { status, body } = await gateways.http
      .request({ ...requestOf(feed, position), timeoutMs, maxBytes: FEED_LIMITS.megabytes * MEGABYTE })
      .catch(({ code }) => {
        if (code === 'timeout' && count > 0 && timeoutMs < PAGE_TIMEOUT_MS) throw new FeedError('unfinished');
        throw new FeedError(isFeedFailure(code) ? code : 'unreachable', code);
      });
    if (status === 404 && count > 0 && feed.paging === 'page') return;
    if (status >= 300) throw new FeedError([401, 403].includes(status) ? 'keyRefused' : 'refused', status);

    // Some feeds give their last page again for every page after it.
    const digest = hash('sha256', body);
    if (seen.has(digest)) return;
    seen.add(digest);
    const page = await readAnswer(body, feed);
    yield page;
    if (page.failure) throw page.failure;
    position = nextPosition(feed, position, page);
    if (position === undefined) return;
  }
  throw new FeedError('endless');
}

function adsOf(items, { valuesOf }, source, tally) {
  const note = (field, skipped) =>
    tally.faults.length < FEED_LIMITS.faultsNamed && tally.faults.push({ rank: tally.read, field, skipped });
  return items.flatMap((item) => {
    tally.read += 1;
    const values = valuesOf(item);
    const { ad, blanked = [], skippedFor = null } = values ? readFeedItem(values, source) : {};
    for (const field of blanked) note(field, false);
    if (ad) return ad;
    tally.skipped += 1;
    note(skippedFor, true);
    return [];
  });
}

/**
 * Hands a feed's ads to `take`, a batch at a time, until it ends, fails or runs out of time, or `take` gives true.
 * Gives `{read, skipped, faults, failure}`.
 */
export async function readFeed(ctx, feed, { seconds, take }) {
  const deadline = performance.now() + seconds * 1000;
  const source = { sourceName: feed.name, timeZone: ctx.agency.timeZone };
  const tally = { read: 0, skipped: 0, faults: [] };
  try {
    for await (const page of pagesOf(ctx, feed, deadline)) {
      for (const items of inBatches(page.items, BATCH)) {
        if (tally.read >= FEED_LIMITS.ads) throw new FeedError('endless');
        if (performance.now() > deadline) throw new FeedError('unfinished');
        const ads = adsOf(items, page, source, tally);
        if (await (ads.length > 0 ? take(ads) : giveWay())) return tally;
      }
    }
    if (tally.read > 0 && tally.skipped === tally.read) throw new FeedError('allSkipped');
    return tally;
  } catch (error) {
    if (!(error instanceof FeedError)) throw error;
    return { ...tally, failure: { code: error.code, detail: error.detail } };
  }
}
