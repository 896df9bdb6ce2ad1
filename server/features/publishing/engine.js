import { ADVERTISED_STATUSES } from '@linteau/core/listing/ads.js';
import { PRINT, WEBSITE } from '@linteau/core/listing/schemas.js';
import { inBatches } from '../../platform/bulk.js';
import { takeTurn } from '../../platform/context.js';
import { filtersOf, sql } from '../../platform/sql.js';
import { faultsIn, formatOf } from './formats/index.js';
import { watchLastAd } from './lastAd.js';
import { scheduleUploads } from './schedule.js';
import { settingsOf } from './settings.js';
import { reviseAds } from './versions.js';

export const ADS_A_BATCH = 100;
const UNPUBLISHED = { enabled: true, versionId: null, shownVersionId: null, missing: [], lastPushAt: null };

/** Every change of publications takes this turn and then reads afresh, so a late job cannot bring a sold property back. */
export const takePublishingTurn = (ctx) => takeTurn(ctx, 'publishing');

export const targetOf = (account) => account.portal ?? account.id;

// A target that reads from us has a change at once. Paper has only a removal at once, and an upload neither.
async function readTargets({ db, agency }, propertyIds) {
  const accounts = await db.all(
    sql`select id, portal, name, format, options, sites, paused, for_grouping, url, delivered_at from portal_accounts where agency_id = ${agency.id}`,
  );
  const pooled = accounts.some(({ forGrouping }) => forGrouping)
    ? await db.all(sql`select id from properties where id = any(${propertyIds}) and shared_scope = 'grouping'`)
    : [];
  return [
    { key: WEBSITE, target: WEBSITE, hasAtOnce: () => true },
    { key: PRINT, target: PRINT, onlyOnceShown: true, hasAtOnce: (versionId) => versionId === null },
    ...accounts.map((account) => ({
      key: account.id,
      target: targetOf(account),
      account,
      format: formatOf(account),
      settings: settingsOf(account),
      hasAtOnce: () => !account.url,
      declines: (listing) => account.paused || (account.forGrouping && !pooled.some(({ id }) => id === listing.id)),
    })),
  ];
}

/** What a publication becomes, or null when it stays as it is. */
function changeOf({ listing, advertised, blockers, versionId: current }, to, stored = UNPUBLISHED) {
  const isWanted =
    advertised && stored.enabled && !to.declines?.(listing) && !(to.onlyOnceShown && !stored.shownVersionId);
  const missing = isWanted
    ? [...new Set([...blockers, ...(to.format ? faultsIn(to.format, listing, to.settings) : [])])]
    : [];
  const versionId = isWanted && missing.length === 0 ? current : null;
  if (versionId === stored.versionId && missing.join() === stored.missing.join()) return null;
  const isShownNow = versionId !== stored.shownVersionId && to.hasAtOnce(versionId);
  return {
    to,
    listing,
    formerId: stored.versionId,
    row: {
      property: listing.id,
      target: to.target,
      account: to.account?.id,
      version: versionId,
      shown: isShownNow ? versionId : stored.shownVersionId,
      missing: to.onlyOnceShown ? [] : missing,
      handed: isShownNow,
    },
  };
}

const writeChanges = ({ db, agency, now }, changes) =>
  db.run(sql`
    insert into publications as p (agency_id, property_id, target, portal_account_id, version_id, shown_version_id, missing, last_push_at)
    select ${agency.id}, property, target, account, version, shown, missing, case when handed then ${now}::timestamptz end
    from json_to_recordset(${JSON.stringify(changes.map(({ row }) => row))})
      r (property uuid, target text, account uuid, version bigint, shown bigint, missing text[], handed boolean)
    on conflict (property_id, target_key) do update
      set version_id = excluded.version_id, shown_version_id = excluded.shown_version_id, missing = excluded.missing,
        last_push_at = coalesce(excluded.last_push_at, p.last_push_at), failure = null, check_at = null`);

// History alone reads these, so they are written in one statement and start no reaction.
async function recordHistory({ db, agency, now }, verdicts) {
  const turned = verdicts.filter(({ formerId, versionId }) => Boolean(formerId) !== Boolean(versionId));
  if (turned.length === 0) return;
  await db.run(sql`
    insert into events (agency_id, at, property_id, kind, data)
    select ${agency.id}, ${now}, unnest(${turned.map(({ listing }) => listing.id)}::uuid[]),
      unnest(${turned.map(({ versionId }) => (versionId ? 'listing.published' : 'listing.removed'))}::text[]), '{}'`);
}

async function announce(ctx, changes) {
  const moved = changes.filter(({ formerId, row }) => formerId !== row.version);
  const pushed = moved.filter(({ to }) => to.account?.url).map(({ to }) => to.key);
  if (pushed.length > 0) await scheduleUploads(ctx, [...new Set(pushed)]);

  const thinned = moved.filter(({ to, row }) => to.account && !row.version).map(({ to }) => to.account);
  for (const account of new Set(thinned)) await watchLastAd(ctx, account);

  const onWebsite = moved
    .filter(({ to }) => to.key === WEBSITE)
    .map(({ listing: { id, reference }, formerId, row }) => {
      const kept = row.version ? 'updated' : 'removed';
      return { id, reference, change: formerId ? kept : 'published' };
    });
  if (onWebsite.length > 0) for (const tell of ctx.offered('websiteChanged')) await tell(ctx, onWebsite);
}

/** Makes every target's publication of these properties what it should be now. Running it again changes nothing. */
export async function publish(ctx, ids, { portalAccountId } = {}) {
  await takePublishingTurn(ctx);
  const verdicts = await reviseAds(ctx, ids);
  const targets = (await readTargets(ctx, ids)).filter(({ key }) => !portalAccountId || key === portalAccountId);
  const rows = await ctx.db.all(sql`
    select property_id, target_key, enabled, version_id, shown_version_id, missing
    from publications p where property_id = any(${verdicts.map(({ listing }) => listing.id)}) ${filtersOf('p', { targetKey: portalAccountId })}`);
  const stored = new Map(rows.map((row) => [row.propertyId + row.targetKey, row]));

  const changes = verdicts.flatMap((verdict) =>
    targets.flatMap((to) => changeOf(verdict, to, stored.get(verdict.listing.id + to.key)) ?? []),
  );
  if (changes.length > 0) await writeChanges(ctx, changes);
  await recordHistory(ctx, verdicts);
  await announce(ctx, changes);
  return verdicts;
}

export const advertisedStock = ({ agency }) =>
  sql`properties where agency_id = ${agency.id} and status = any(${ADVERTISED_STATUSES})`;

/** Publishes the whole stock, on one account if given, in this transaction: no portal gets a file with only part of it. */
export async function publishStock(ctx, portalAccountId) {
  await takePublishingTurn(ctx);
  const { ids } = await ctx.db.one(
    sql`select coalesce(json_agg(id order by created_at), '[]') as ids from ${advertisedStock(ctx)}`,
  );
  for (const batch of inBatches(ids, ADS_A_BATCH)) await publish(ctx, batch, { portalAccountId });
}
