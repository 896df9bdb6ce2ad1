import { later } from '@linteau/core/dates.js';
import {
  connectionFields,
  FEED_DEFAULTS,
  FEED_LIMITS,
  layoutFields,
  wordFailure,
} from '@linteau/core/prospecting/feeds.js';
import { found, invalid, Refusal } from '@linteau/core/refusal.js';
import { takeTurn } from '../../../platform/context.js';
import { readPage } from '../../../platform/paging.js';
import { assignmentsOf, sql, valuesOf, when } from '../../../platform/sql.js';

export const FEED_QUEUE = 'adFeeds';
// A pull on demand often follows a save, and its report should be the one that counts the new ads.
const FIRST_PULL_SECONDS = 5;

const valuesIn = (shape, feed) => Object.fromEntries(Object.keys(shape).map((field) => [field, feed[field] ?? null]));

/** A row as a feed, with its key. */
export const openFeed = ({ secrets }, { connection, layout, agencyId, dueAt, attempts, ...row }) => ({
  ...row,
  ...layout,
  ...secrets.unseal(connection),
});

function toRow({ secrets, now }, feed) {
  if (feed.paging === 'cursor' && !feed.cursorPath) throw invalid({ cursorPath: 'required' });
  return {
    name: feed.name,
    enabled: feed.enabled,
    everyHours: feed.everyHours,
    connection: secrets.seal(valuesIn(connectionFields, feed)),
    layout: valuesIn(layoutFields, feed),
    dueAt: feed.enabled ? later(now, FIRST_PULL_SECONDS, 'second') : null,
  };
}

export const describeFeed = ({ language }, { apiKey, lastError, ...feed }) => ({
  ...feed,
  hasApiKey: Boolean(apiKey),
  lastError: lastError && wordFailure(lastError, language),
});
const answerOf = (ctx, row) => describeFeed(ctx, openFeed(ctx, row));

export async function getFeed(ctx, { lock = false } = {}) {
  const row = await ctx.db.one(
    sql`select * from ad_feeds where agency_id = ${ctx.agency.id} and id = ${ctx.params.id} ${when(lock, sql`for update`)}`,
  );
  return openFeed(ctx, found(row));
}

export async function listFeeds(ctx) {
  const { items, nextCursor } = await readPage(ctx, {
    select: sql`*`,
    from: sql`ad_feeds where agency_id = ${ctx.agency.id}`,
    orderBy: ['created_at', 'id'],
  });
  return { items: items.map((row) => answerOf(ctx, row)), nextCursor };
}

export async function createFeed(ctx) {
  const { db, agency, body, now } = ctx;
  const { count } = await db.one(sql`select count(*) from ad_feeds where agency_id = ${agency.id}`);
  if (count >= FEED_LIMITS.perAgency) throw new Refusal('too_many_feeds', { params: { max: FEED_LIMITS.perAgency } });
  const row = { id: body.id, agencyId: agency.id, ...toRow(ctx, { ...FEED_DEFAULTS, ...body }), createdAt: now };
  return answerOf(ctx, await db.one(sql`insert into ad_feeds ${valuesOf(row)} returning *`));
}

/** The feed that a repeated request had added. */
export async function readAddedFeed(ctx) {
  const { db, agency, body } = ctx;
  const row = await db.one(sql`select * from ad_feeds
    where agency_id = ${agency.id} and coalesce(id = ${body.id}, name = ${body.name}) order by created_at desc limit 1`);
  return answerOf(ctx, found(row));
}

// The name is the source of the feed's ads, which would all come in again under a new one.
async function renameSource(ctx, { id, name }, newName) {
  const { db, agency } = ctx;
  await takeTurn(ctx, 'ads');
  await db.run(sql`update ads set source_name = ${newName} where agency_id = ${agency.id} and source_name = ${name}
    and not exists (select from ad_feeds where agency_id = ${agency.id} and name = ${name} and id <> ${id})`);
}

export async function updateFeed(ctx) {
  const before = await getFeed(ctx, { lock: true });
  const feed = { ...before, ...ctx.body };
  const hasMoved = new URL(feed.url).origin !== new URL(before.url).origin;
  if (hasMoved && before.apiKey && ctx.body.apiKey === undefined) throw invalid({ apiKey: 'password_again' });
  if (feed.name !== before.name) await renameSource(ctx, before, feed.name);
  return answerOf(
    ctx,
    await ctx.db.one(sql`update ad_feeds set ${assignmentsOf(toRow(ctx, feed))} where id = ${feed.id} returning *`),
  );
}

export const removeFeed = async ({ db, agency, params }) =>
  found(await db.one(sql`delete from ad_feeds where agency_id = ${agency.id} and id = ${params.id} returning id`));
