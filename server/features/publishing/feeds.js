import { hash } from 'node:crypto';
import { Readable } from 'node:stream';
import { z } from 'zod';
import { ADVERTISED_STATUSES, withLinks } from '@linteau/core/listing/ads.js';
import { found } from '@linteau/core/refusal.js';
import { inBatches } from '../../platform/bulk.js';
import { RawAnswer } from '../../platform/http/answers.js';
import { sql } from '../../platform/sql.js';
import { mediaTypeOf, writeFile } from './formats/files.js';
import { formatOf } from './formats/index.js';
import { fileSettingsOf } from './settings.js';

// Small enough that other requests pass between two batches.
const BATCH = 100;

/** That the property `id` may still be advertised. Readers check it, so that a late job cannot keep an ad up. */
export const isStillAdvertised = ({ now }, id) => sql`
  exists (select from listings where property_id = ${id} and lapses_at > ${now})
  and exists (select from properties where properties.id = ${id} and status = any(${ADVERTISED_STATUSES}))`;

/** The versions that a target should show. They never change, so a file made from this list is of one moment. */
export async function versionsFor(ctx, agencyId, targetKey) {
  const { ids } = await ctx.db.one(
    sql`select coalesce(json_agg(p.version_id order by p.version_id), '[]') as ids from publications p
      where p.agency_id = ${agencyId} and p.target_key = ${targetKey} and p.version_id is not null
        and ${isStillAdvertised(ctx, sql`p.property_id`)}
        and (not exists (select from portal_accounts where agency_id = ${agencyId} and id::text = ${targetKey} and for_grouping)
          or exists (select from properties where id = p.property_id and shared_scope = 'grouping'))`,
    { replan: true },
  );
  return ids;
}

export async function* adBatches({ db, settings }, versionIds) {
  for (const ids of inBatches(versionIds, BATCH)) {
    const rows = await db.all(sql`select content from listing_versions where id = any(${ids}) order by id`);
    yield rows.map(({ content }) => withLinks(content, settings.publicUrl));
  }
}

export const streamOf = (chunks) => Readable.from(chunks, { objectMode: false });

export function fileFor(services, account, versionIds, settings) {
  const batches = { [Symbol.asyncIterator]: () => adBatches(services, versionIds) };
  return writeFile(formatOf(account), batches, { ...settings, now: services.clock() });
}

/** Streams `chunks`, or answers 304 to a reader who has them already. `inputs` is all that they are made from. */
export function feedAnswer({ headers, settings }, { type, inputs, chunks }) {
  const etag = `"${hash('sha1', JSON.stringify([settings.publicUrl, type, inputs]), 'base64url')}"`;
  const answer = {
    type,
    headers: { etag, 'cache-control': 'no-cache', 'x-robots-tag': 'noindex', 'access-control-allow-origin': '*' },
  };
  return new RawAnswer(
    headers['if-none-match']?.includes(etag) ? { ...answer, status: 304 } : { ...answer, body: streamOf(chunks) },
  );
}

export async function servePortalFeed(ctx) {
  const account = found(
    await ctx.db.one(
      sql`update portal_accounts set delivered_at = ${ctx.now} where feed_token = ${ctx.params.token} returning *`,
    ),
  );
  const versionIds = await versionsFor(ctx, account.agencyId, account.id);
  const settings = await fileSettingsOf(ctx, account);
  return feedAnswer(ctx, {
    type: mediaTypeOf(formatOf(account).file(settings)),
    inputs: [settings, versionIds],
    chunks: fileFor(ctx, account, versionIds, settings),
  });
}

export const feedToken = z.string().regex(/^[\w-]{20,100}$/);
