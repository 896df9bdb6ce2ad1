import { withLinks } from '@linteau/core/listing/ads.js';
import { nextReportAt, resendAt } from '@linteau/core/listing/delivery.js';
import { assignmentsOf, sql } from '../../platform/sql.js';
import { openApi, outcomeOfError } from './apis/index.js';
import { isStillAdvertised } from './feeds.js';
import { inTurn, recordFailure, RECOVERED, release, unsentOf } from './leases.js';
import { wakeUploadsAt } from './schedule.js';

// Small, so that a removal waits little behind a first publication of the whole stock.
const BATCH = 20;

// An ad that may no longer be shown waits for the engine to turn it into a removal.
const sendable = (ctx) => sql`(version_id is null or ${isStillAdvertised(ctx, sql`publications.property_id`)})`;

/** The publications to call about now: changes before questions and second tries, and removals first. */
async function plan(ctx, { id, revision, sentRevision }) {
  const { db, now } = ctx;
  if (revision !== sentRevision) {
    await db.run(sql`
      update publications set awaits = 'sending', check_at = null, failure = null where portal_account_id = ${id} and version_id is not null`);
    await db.run(sql`update portal_accounts set sent_revision = ${revision} where id = ${id}`);
  }
  // Marked before the call, so that an ad whose answer is lost is still taken down later.
  return db.all(sql`
    with due as (
      update publications set awaits = case when version_id is distinct from shown_version_id then 'sending' else awaits end
      where id in (
        select id from publications
        where (${unsentOf(id)} and check_at is null or portal_account_id = ${id} and check_at <= ${now}) and ${sendable(ctx)}
        order by check_at nulls first, version_id nulls first limit ${BATCH})
      returning *)
    select due.*, (select reference from properties where id = due.property_id), (select content from listing_versions where id = due.version_id)
    from due order by check_at nulls first, version_id nulls first`);
}

async function send({ clock, settings }, api, { propertyId, reference, content, versionId, remoteId: knownId }) {
  const remoteId = await (content
    ? api.put(withLinks(content, settings.publicUrl), knownId)
    : api.remove({ id: propertyId, reference }, knownId));
  const now = clock();
  return {
    ...{ remoteId, shownVersionId: versionId, lastPushAt: now, reportedAt: null, sites: '[]', failure: null },
    awaits: remoteId && 'verdict',
    checkAt: remoteId && nextReportAt(now, { sentAt: now, isAwaited: true }),
  };
}

const refused = (now, failure, { versionId }) => ({
  failure,
  awaits: 'sending',
  checkAt: resendAt(now, { removes: !versionId }),
});

async function ask({ clock }, api, publication) {
  const { remoteId, versionId, lastPushAt: sentAt } = publication;
  const sites = await api.report(remoteId);
  const now = clock();
  const heard = { sites: JSON.stringify(sites), reportedAt: now, failure: null };
  const inState = (...states) => sites.filter(({ state }) => states.includes(state));

  const against = versionId ? inState('error', 'removed') : inState('error');
  if (against.length > 0 && (!versionId || against.length === sites.length)) {
    const detail = [...new Set(against.flatMap((site) => site.detail ?? []))].join(' · ');
    return { ...heard, ...refused(now, { code: 'ad_refused', detail }, publication) };
  }
  if (!versionId && inState('live', 'pending').length === 0)
    return { ...heard, awaits: null, checkAt: null, remoteId: null };

  const isAwaited = api.answersLater && (!versionId || sites.length === 0 || inState('pending').length > 0);
  // Where the verdict is final there is nothing more to ask. A gateway's portals go on changing.
  const isFinal = !isAwaited && api.answersLater;
  return {
    ...heard,
    awaits: isAwaited ? 'verdict' : null,
    checkAt: isFinal ? null : nextReportAt(now, { sentAt, isAwaited }),
  };
}

/** Gives `{results}`, with `failure` and `until` if the account as a whole could go no further. */
async function callAbout(services, account, publications) {
  const api = openApi(services, account);
  const results = [];
  for (const publication of publications) {
    try {
      results.push([publication, await (publication.awaits === 'sending' ? send : ask)(services, api, publication)]);
    } catch (error) {
      const outcome = outcomeOfError(services, error);
      const now = services.clock();
      // To the back of the line, in case it is this one ad that the portal chokes on.
      if (outcome.failure.code !== 'ad_refused')
        return {
          results: [...results, [publication, { checkAt: outcome.until ? publication.checkAt : now }]],
          ...outcome,
        };
      results.push([publication, refused(now, outcome.failure, publication)]);
    }
  }
  return { results };
}

async function bookNext(ctx, account, changes) {
  const { id, revision } = account;
  const { isBehind, checkAt } = await ctx.db.one(sql`select
    exists (select from publications where ${unsentOf(id)} and check_at is null and ${sendable(ctx)})
      or exists (select from portal_accounts where id = ${id} and revision <> ${revision}) as is_behind,
    (select min(check_at) from publications where portal_account_id = ${id} and check_at is not null and ${sendable(ctx)}) as check_at`);
  const wanted = isBehind ? ctx.now : checkAt;
  const pausedUntil = changes.pausedUntil ?? account.pausedUntil;
  const dueAt = wanted && pausedUntil > wanted ? pausedUntil : wanted;
  await release(ctx, account, { ...changes, dueAt });
  if (dueAt) await wakeUploadsAt(ctx, dueAt);
}

async function record(ctx, account, { results, failure, until }) {
  for (const [{ id, versionId }, changes] of results) {
    const current = await ctx.db.one(
      sql`update publications set ${assignmentsOf(changes)} where id = ${id} returning version_id`,
    );
    if (current && current.versionId !== versionId)
      await ctx.db.run(sql`update publications set check_at = null, failure = null where id = ${id}`);
  }
  if (failure && !until) return recordFailure(ctx, account, { failure });
  const deliveredAt = results.findLast(([, changes]) => changes.lastPushAt)?.[1].lastPushAt;
  return bookNext(ctx, account, { ...RECOVERED, deliveredAt, pausedUntil: until });
}

/** Brings an account's API up to date with one batch of its publications. */
export async function callPortal(services, account) {
  if (account.pausedUntil > services.clock()) return inTurn(services, account, bookNext, {});
  const publications = await inTurn(services, account, plan);
  return inTurn(services, account, record, await callAbout(services, account, publications));
}
