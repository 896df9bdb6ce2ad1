import { propertyTitle } from '@linteau/core/format.js';
import { label } from '@linteau/core/language.js';
import { adOf, withLinks } from '@linteau/core/listing/ads.js';
import { describeMissing } from '@linteau/core/listing/delivery.js';
import { PRINT } from '@linteau/core/listing/schemas.js';
import { invalid } from '@linteau/core/refusal.js';
import { sql } from '../../platform/sql.js';
import { servePhoto } from '../portfolio/photos/service.js';
import { publish } from './engine.js';

// About 190 dots an inch across a page, and light enough for a phone to hold a hundred.
const PRINT_PHOTO = { side: 1400, quality: 72 };

export async function servePrintPhoto(ctx) {
  const answer = await servePhoto({ ...ctx, query: { size: 'full' } });
  return Object.assign(answer, { body: await ctx.gateways.images.shrink(answer.body, PRINT_PHOTO) });
}

async function verdictsOf(ctx) {
  const ids = [...new Set(ctx.body.propertyIds)];
  const verdicts = await publish(ctx, ids);
  if (verdicts.length < ids.length) throw invalid({ propertyIds: 'unknown_record' });
  return verdicts;
}

/** The ads that may be printed, in the order asked, and why the others may not. */
export async function previewBatch(ctx) {
  const { language, settings } = ctx;
  const verdicts = await verdictsOf(ctx);
  return {
    ads: verdicts
      .filter(({ versionId }) => versionId)
      .map(({ listing }) => withLinks(adOf(listing), settings.publicUrl)),
    blocked: verdicts
      .filter(({ versionId }) => !versionId)
      .map(({ listing, advertised, blockers }) => ({
        id: listing.id,
        title: propertyTitle(listing, language),
        reason: advertised ? describeMissing(blockers, language) : label('adBlock', 'notAdvertised', language),
      })),
  };
}

export async function recordBatch(ctx) {
  const versionIds = (await verdictsOf(ctx)).flatMap(({ versionId }) => versionId ?? []);
  const printed = await ctx.db.run(sql`
    insert into publications (agency_id, property_id, target, version_id, shown_version_id, last_push_at)
    select agency_id, property_id, ${PRINT}, id, id, ${ctx.now} from listing_versions where id = any(${versionIds})
    on conflict (property_id, target_key) do update
      set (version_id, shown_version_id, last_push_at) = (excluded.version_id, excluded.version_id, excluded.last_push_at)`);
  return { printed };
}
