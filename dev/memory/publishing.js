import { label } from '@linteau/core/language.js';
import { blockersOf, isAdvertised } from '@linteau/core/listing/ads.js';
import { describeMissing } from '@linteau/core/listing/delivery.js';
import { publicListing } from '@linteau/core/listing/publicListing.js';
import { publicationQuery, WEBSITE } from '@linteau/core/listing/schemas.js';
import { mandateStatus } from '@linteau/core/mandates.js';
import { found } from '@linteau/core/refusal.js';
import { pageOf, put, recordsOf } from './records.js';

// There are no portal accounts here, so the website is the one target.
function publish(ctx, property) {
  const mandate = recordsOf(ctx, 'mandates', { propertyId: property.id }).find(
    (entry) => mandateStatus(entry, ctx.today) === 'active',
  );
  const listing = publicListing({ property, mandate, agency: ctx.table('agencies').get(ctx.agency.id) });
  const [stored] = recordsOf(ctx, 'publications', { propertyId: property.id });
  if (!stored && !isAdvertised(listing)) return;

  const missing = isAdvertised(listing) ? blockersOf(listing, ctx) : [];
  const whenAdvertised = missing.length > 0 ? 'error' : 'live';
  const lastPushAt = missing.length > 0 ? null : ctx.now;
  put(ctx, 'publications', {
    id: stored?.id,
    propertyId: property.id,
    target: WEBSITE,
    portalAccountId: null,
    name: label('ownTarget', WEBSITE, 'en'),
    enabled: true,
    state: isAdvertised(listing) ? whenAdvertised : 'removed',
    error: describeMissing(missing, 'en') || null,
    missing,
    removing: false,
    awaitsVerdict: false,
    sites: [],
    lastPushAt,
    receipt: lastPushAt && 'served',
    receiptAt: lastPushAt,
    nextDeliveryAt: null,
  });
}

export default {
  routes: [
    {
      method: 'GET',
      url: '/publications',
      query: publicationQuery,
      handler: (ctx) =>
        pageOf(ctx, recordsOf(ctx, 'publications', { propertyId: ctx.query.propertyId, state: ctx.query.state })),
    },
    {
      method: 'GET',
      url: '/properties/:id/listing',
      handler(ctx) {
        const { id } = found(ctx.own('properties').get(ctx.params.id));
        const publications = recordsOf(ctx, 'publications', { propertyId: id });
        return { publications, accounts: [], pageUrl: null, views: null, waivedClass: null };
      },
    },
  ],
  afterWrite: [(ctx) => recordsOf(ctx, 'properties').forEach((property) => publish(ctx, property))],
  today: [
    (ctx) => ({
      failingPortals: [],
      webhookError: null,
      blockedAdCount: recordsOf(ctx, 'publications', { state: 'error' }).length,
    }),
  ],
};
