import { unescape } from 'node:querystring';
import { describeTransferFailure } from '@linteau/core/listing/delivery.js';
import { found, invalid, Refusal } from '@linteau/core/refusal.js';
import { takeTurn } from '../../../platform/context.js';
import { nudge } from '../../../platform/queues.js';
import { assignmentsOf, filtersOf, sql, valuesOf } from '../../../platform/sql.js';
import { requireRoom } from '../limits.js';
import { feedQueue } from './pulling.js';

const describeFailure = (failure, language) =>
  failure?.refusal
    ? new Refusal(failure.refusal, failure).describe(language).message
    : describeTransferFailure(failure, language);

export async function readFeeds({ db, agency, language }, id) {
  const rows = await db.all(sql`
    select id, name, fee_share_pct, host, listing_count, problem_count, problems, failure, waiting, pulled_at
    from shared_feeds f where agency_id = ${agency.id} ${filtersOf('f', { id })} order by name`);
  return rows.map(({ failure, problems, ...feed }) => ({
    ...feed,
    error: describeFailure(failure, language),
    problems: problems.map(({ fields, ...problem }) => ({
      ...problem,
      text: invalid(fields).describe(language).message,
    })),
  }));
}

const getFeed = async (ctx, id) => found((await readFeeds(ctx, id))[0]);

function accessOf({ secrets }, { feedAddress, username, password }) {
  if (!URL.canParse(feedAddress)) throw invalid({ feedAddress: 'not_a_feed_address' });
  const url = new URL(feedAddress);
  const login = {
    username: username ?? (unescape(url.username) || undefined),
    password: password ?? (unescape(url.password) || undefined),
  };
  Object.assign(url, { username: '', password: '' });
  return { host: url.hostname, hostKey: null, sealedAccess: secrets.seal({ url: url.href, ...login }) };
}

export async function addFeed(ctx, { id, name, feeSharePct, ...access }) {
  const { db, agency, now } = ctx;
  await requireRoom(ctx, 'feeds', sql`shared_feeds where agency_id = ${agency.id}`);
  const row = { id, name, feeSharePct, ...accessOf(ctx, access), agencyId: agency.id, dueAt: now, createdAt: now };
  const feed = await db.one(sql`insert into shared_feeds ${valuesOf(row)} returning id`);
  await nudge(db, feedQueue.name);
  return getFeed(ctx, feed.id);
}

const writeFeed = ({ db, agency }, id, changes) =>
  db.run(
    sql`update shared_feeds set ${assignmentsOf({ ...changes, agencyId: agency.id })} where agency_id = ${agency.id} and id = ${id}`,
  );

export async function askForPull(ctx, id, changes = {}) {
  found(await writeFeed(ctx, id, { ...changes, revision: sql`revision + 1`, waiting: true, dueAt: ctx.now }));
  await nudge(ctx.db, feedQueue.name);
  return getFeed(ctx, id);
}

/** The address and its login change only together, so that a stored password cannot be sent to another server. */
export async function editFeed(ctx, id, { name, feeSharePct, ...access }) {
  if (access.feedAddress) return askForPull(ctx, id, { name, feeSharePct, ...accessOf(ctx, access) });
  if (access.username || access.password) throw invalid({ feedAddress: 'required' });
  await writeFeed(ctx, id, { name, feeSharePct });
  return getFeed(ctx, id);
}

export async function removeFeed(ctx, id) {
  await takeTurn(ctx, 'matches');
  found(await ctx.db.run(sql`delete from shared_feeds where agency_id = ${ctx.agency.id} and id = ${id}`));
}
