import { hash } from 'node:crypto';
import { addDays, later, startOfDay } from '@linteau/core/dates.js';
import { adOf, blockersOf, headlineOf, isAdvertised, lettingBanDate } from '@linteau/core/listing/ads.js';
import { readPage } from '../../platform/paging.js';
import { sql } from '../../platform/sql.js';
import { isUnreleased } from '../contacts/importHold.js';
import { readListings } from '../portfolio/listings.js';
import { activeMandateOf } from '../portfolio/mandates/queries.js';

async function readStored({ db, agency, today }, ids) {
  const rows = await db.all(sql`
    select wanted.id, l.version_id, l.digest, l.dated_at, l.waived_class,
      (select ${isUnreleased('p')} from properties p where p.id = wanted.id) as unreleased,
      (select end_date from ${activeMandateOf({ today }, sql`wanted.id`)})
    from unnest(${ids}::uuid[]) wanted (id) left join listings l on l.property_id = wanted.id and l.agency_id = ${agency.id}`);
  return new Map(rows.map((row) => [row.id, row]));
}

function judge(listing, stored, { today, now, agency }) {
  const advertised = isAdvertised(listing) && !stored.unreleased;
  const blockers = advertised ? blockersOf(listing, { today, waivedClass: stored.waivedClass }) : [];
  const verdict = { listing, advertised, blockers, formerId: stored.versionId, datedAt: stored.datedAt };
  if (!advertised || blockers.length > 0) return { ...verdict, versionId: null };

  const digest = hash('sha1', JSON.stringify({ ...listing, updatedAt: null }), 'base64');
  const [lapseDate] = [addDays(stored.endDate ?? today, 1), lettingBanDate(listing, stored.waivedClass)]
    .filter(Boolean)
    .sort();
  Object.assign(verdict, { digest, lapsesAt: startOfDay(lapseDate, agency.timeZone) });
  if (digest === stored.digest) return { ...verdict, versionId: stored.versionId };
  // Kyero takes a change only when the date, in whole seconds, is a new one.
  const earliest = stored.datedAt && later(stored.datedAt, 1, 'second');
  return { ...verdict, isNew: true, datedAt: earliest > now ? earliest : now };
}

async function addVersions({ db, agency, now }, verdicts) {
  if (verdicts.length === 0) return;
  const column = (field) => verdicts.map(({ listing }) => listing[field]);
  const contents = verdicts.map(({ listing, datedAt }) => adOf({ ...listing, updatedAt: datedAt }));
  const added = await db.all(sql`
    insert into listing_versions (agency_id, published_at, property_id, transaction, type, content)
    select ${agency.id}, ${now}, unnest(${column('id')}::uuid[]),
      unnest(${column('transaction')}::text[]), unnest(${column('type')}::text[]), json_array_elements(${JSON.stringify(contents)})
    returning id, property_id`);
  const ids = new Map(added.map(({ id, propertyId }) => [propertyId, id]));
  for (const verdict of verdicts) verdict.versionId = ids.get(verdict.listing.id);
}

/**
 * Brings these properties' ads up to date, with a new version for each that has changed.
 * Gives `{listing, advertised, blockers, versionId, formerId}` for each; `versionId` is null when there may be no ad.
 */
export async function reviseAds(ctx, ids) {
  const { db, agency, now } = ctx;
  const listings = await readListings(ctx, ids);
  const stored = await readStored(ctx, ids);
  const verdicts = listings.map((listing) => judge(listing, stored.get(listing.id), ctx));
  await addVersions(
    ctx,
    verdicts.filter(({ isNew }) => isNew),
  );

  const ended = verdicts
    .filter(({ formerId, versionId }) => formerId && formerId !== versionId)
    .map(({ formerId }) => formerId);
  if (ended.length > 0) await db.run(sql`update listing_versions set ended_at = ${now} where id = any(${ended})`);

  const rows = verdicts.map(({ listing, versionId, digest, datedAt, lapsesAt }) => ({
    id: listing.id,
    version: versionId,
    digest,
    dated: datedAt,
    lapses: lapsesAt,
  }));
  await db.run(sql`
    insert into listings as l (agency_id, property_id, version_id, digest, dated_at, lapses_at, due_at)
    select ${agency.id}, r.*, r.lapses
    from json_to_recordset(${JSON.stringify(rows)}) r (id uuid, version bigint, digest text, dated timestamptz, lapses timestamptz)
    on conflict (property_id) do update
      set (version_id, digest, dated_at, lapses_at, due_at) = (excluded.version_id, excluded.digest, excluded.dated_at, excluded.lapses_at, excluded.due_at)
      where (l.version_id, l.due_at) is distinct from (excluded.version_id, excluded.due_at)`);
  return verdicts;
}

export async function listVersions(ctx) {
  const { items, nextCursor } = await readPage(ctx, {
    select: sql`id, published_at, ended_at, content`,
    from: sql`listing_versions where agency_id = ${ctx.agency.id} and property_id = ${ctx.query.propertyId}`,
    orderBy: ['id'],
    descending: true,
  });
  return {
    items: items.map(({ content: ad, ...version }) => ({
      ...version,
      mandateNumber: ad.mandateNumber,
      transaction: ad.transaction,
      price: ad.price,
      title: headlineOf(ad, ad.agency.language),
      description: ad.description,
      mentions: Object.values(ad.mentions),
    })),
    nextCursor,
  };
}
