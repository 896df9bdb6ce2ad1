import { addDays } from '@linteau/core/dates.js';
import { label } from '@linteau/core/language.js';
import { lettingBanDate, listingPageUrl } from '@linteau/core/listing/ads.js';
import { describeMissing, describeTransferFailure } from '@linteau/core/listing/delivery.js';
import { PRINT, VIEW_DAYS, WEBSITE } from '@linteau/core/listing/schemas.js';
import { found, Refusal } from '@linteau/core/refusal.js';
import { recordEvent } from '../../platform/events.js';
import { readPage } from '../../platform/paging.js';
import { filtersOf, sql, valuesOf } from '../../platform/sql.js';
import { isUnreleased } from '../contacts/importHold.js';
import { readListings } from '../portfolio/listings.js';
import { getProperty } from '../portfolio/properties/queries.js';
import { getAccount, retryAccount } from './accounts.js';
import { hasOpenPage, viewsOf } from './audience.js';
import { publish, takePublishingTurn, targetOf } from './engine.js';

const COLUMNS = sql`p.id, p.property_id, p.target, p.portal_account_id, p.enabled, p.state, p.missing, p.last_push_at,
  p.version_id is null and (p.shown_version_id is not null or p.awaits is not null) as removing,
  case when (p.version_id is distinct from p.shown_version_id or p.awaits is not null) and a.due_at is not null
    then greatest(a.due_at, p.check_at) end as next_delivery_at,
  p.awaits is not distinct from 'verdict' and p.version_id is not distinct from p.shown_version_id as awaits_verdict,
  p.sites, p.reported_at, p.failure, a.name, a.url, a.delivered_at`;

const publicationsOf = ({ agency }) =>
  sql`publications p left join portal_accounts a on a.id = p.portal_account_id where p.agency_id = ${agency.id}`;

function receiptOf({ target, lastPushAt, state, sites }, { url, deliveredAt, reportedAt }) {
  if (!lastPushAt) return { receipt: null, receiptAt: null };
  const isConfirmed =
    reportedAt && (state === 'removed' || (state === 'live' && sites.some((site) => site.state === 'live')));
  if (isConfirmed) return { receipt: 'confirmed', receiptAt: reportedAt };
  if (url || target === PRINT) return { receipt: url ? 'sent' : 'printed', receiptAt: lastPushAt };
  return deliveredAt >= lastPushAt
    ? { receipt: 'collected', receiptAt: deliveredAt }
    : { receipt: 'served', receiptAt: lastPushAt };
}

function present({ language }, { failure, name, url, deliveredAt, reportedAt, ...publication }) {
  const reasons = [describeMissing(publication.missing, language), describeTransferFailure(failure, language)];
  return {
    ...publication,
    ...receiptOf(publication, { url, deliveredAt, reportedAt }),
    name: name ?? label('ownTarget', publication.target, language),
    error: publication.state === 'error' ? reasons.filter(Boolean).join('. ') : null,
  };
}

const getPublication = async (ctx, id) =>
  present(ctx, found(await ctx.db.one(sql`select ${COLUMNS} from ${publicationsOf(ctx)} and p.id = ${id}`)));

export async function listPublications(ctx) {
  const { propertyId, portalAccountId, target, state } = ctx.query;
  const { items, nextCursor } = await readPage(ctx, {
    select: COLUMNS,
    from: sql`${publicationsOf(ctx)} ${filtersOf('p', { propertyId, portalAccountId, target, state })}`,
    orderBy: [propertyId ? 'p.target_key' : 'p.id'],
  });
  return { items: items.map((row) => present(ctx, row)), nextCursor };
}

export async function retryPublication(ctx, id) {
  const { propertyId, portalAccountId } = await getPublication(ctx, id);
  await publish(ctx, [propertyId]);
  if (portalAccountId) await retryAccount(ctx, portalAccountId);
  return getPublication(ctx, id);
}

export async function switchTarget(ctx, propertyId, { portalAccountId, enabled }) {
  await getProperty(ctx, propertyId);
  await takePublishingTurn(ctx);
  const account = portalAccountId && (await getAccount(ctx, portalAccountId));
  const row = {
    agencyId: ctx.agency.id,
    propertyId,
    portalAccountId,
    target: account ? targetOf(account) : WEBSITE,
    enabled,
  };
  const { id } = await ctx.db.one(sql`
    insert into publications ${valuesOf(row)} on conflict (property_id, target_key) do update set enabled = excluded.enabled returning id`);
  await recordEvent(ctx, enabled ? 'listing.switchedOn' : 'listing.switchedOff', {
    propertyId,
    data: { name: account?.name },
  });
  await publish(ctx, [propertyId]);
  return getPublication(ctx, id);
}

/** All that the Publishing tab needs. */
export async function readListingState(ctx, propertyId) {
  const { db, agency, today, settings } = ctx;
  const { isOpen, ...state } = found(
    await db.one(sql`
      select ${hasOpenPage(ctx, sql`own.id`)} as is_open,
        ${viewsOf(sql`own.id`, { from: addDays(today, 1 - VIEW_DAYS), to: today })} as views,
        (select waived_class from listings where property_id = own.id),
        (select coalesce(json_agg(json_build_object('id', a.id, 'name', name, 'paused', paused, 'confirmed', confirmed) order by a.created_at), '[]')
          from portal_accounts a where a.agency_id = own.agency_id) as accounts,
        ${isUnreleased('own')} as unreleased
      from properties own where own.agency_id = ${agency.id} and own.id = ${propertyId}`),
  );
  const rows = await db.all(sql`select ${COLUMNS} from ${publicationsOf(ctx)} and p.property_id = ${propertyId}`);
  const publications = rows.map((row) => present(ctx, row));
  return { ...state, publications, pageUrl: isOpen ? listingPageUrl(settings.publicUrl, propertyId) : null };
}

export async function overrideLettingBan(ctx, propertyId, { overrideReason }) {
  await takePublishingTurn(ctx);
  const listing = found((await readListings(ctx, [propertyId]))[0]);
  if (!lettingBanDate(listing)) throw new Refusal('no_letting_ban');
  await ctx.db.run(sql`
    insert into listings ${valuesOf({ agencyId: ctx.agency.id, propertyId, waivedClass: listing.energyClass })}
    on conflict (property_id) do update set waived_class = excluded.waived_class`);
  await recordEvent(ctx, 'listing.banOverridden', {
    propertyId,
    data: { overrideReason, energyClass: listing.energyClass },
  });
  await publish(ctx, [propertyId]);
  return readListingState(ctx, propertyId);
}
