import { localDate } from '@linteau/core/dates.js';
import { withLinks } from '@linteau/core/listing/ads.js';
import { WEBSITE } from '@linteau/core/listing/schemas.js';
import { found } from '@linteau/core/refusal.js';
import { RawAnswer } from '../../platform/http/answers.js';
import { filtersOf, sql, when } from '../../platform/sql.js';
import { PUBLIC_AGENCY_COLUMNS } from '../portfolio/listings.js';
import { readPhoto } from '../portfolio/photos/service.js';
import { countView, hasOpenPage } from '../publishing/audience.js';
import { isStillAdvertised } from '../publishing/feeds.js';
import { agencyPage } from './pages/agencyPage.js';
import { gonePage } from './pages/frame.js';
import { listingPage } from './pages/listingPage.js';

export const PHOTO_FILE = /^([0-9a-f]{32})(-small)?\.jpg$/;

const PAGE_SIZE = 24;
const ROBOTS = /bot\b|crawl|spider|slurp|preview|externalhit|whatsapp/i;
const AGENCY = sql`${PUBLIC_AGENCY_COLUMNS}, a.logo_key, a.time_zone`;

// No script runs on these pages, and any site may frame them.
export const pageAnswer = ({ settings }, body, status) =>
  new RawAnswer({
    type: 'text/html; charset=utf-8',
    body,
    status,
    headers: {
      'cache-control': 'no-cache',
      'content-security-policy': `default-src 'none'; img-src 'self' data: ${new URL(settings.publicUrl).origin}; style-src 'unsafe-inline'; form-action 'self'; base-uri 'none'`,
    },
  });

// Short, so that a shared cache lets go of a photo soon after its ad comes down.
const photoAnswer = async (ctx, key, size) =>
  new RawAnswer({
    type: 'image/jpeg',
    body: await readPhoto(ctx, key, size),
    headers: { 'cache-control': 'public, max-age=600' },
  });

const siteOf = ({ settings, query }, agency) => ({
  agency,
  publicUrl: settings.publicUrl,
  embed: query.embed !== undefined,
});

export async function serveAgencyPage(ctx) {
  const { db, params, query } = ctx;
  const agency = await db.one(sql`select ${AGENCY} from agencies a where a.id = ${params.id}`);
  if (!agency) return pageAnswer(ctx, gonePage(siteOf(ctx), ctx.language), 404);

  const filters = { transaction: query.transaction, type: query.type };
  const rows = await db.all(sql`
    select v.id, v.content from listing_versions v
    where v.agency_id = ${agency.id} and v.ended_at is null ${filtersOf('v', filters)} ${when(query.before, sql`and v.id < ${query.before}`)}
      and (select p.version_id = v.id and ${isStillAdvertised(ctx, sql`p.property_id`)} from publications p
        where p.property_id = v.property_id and p.target_key = ${WEBSITE})
    order by v.id desc limit ${PAGE_SIZE + 1}`);
  const ads = rows.slice(0, PAGE_SIZE).map(({ content }) => withLinks(content, ctx.settings.publicUrl));
  const nextBefore = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1].id : null;
  return pageAnswer(ctx, agencyPage(siteOf(ctx, agency), { ads, filters, nextBefore }));
}

export async function serveListingPage(ctx) {
  const { db, params, headers, now } = ctx;
  // Only an ad that was once public leads to its agency.
  const row = await db.one(sql`
    select ${AGENCY}, (select content from listing_versions where id = l.version_id and ${hasOpenPage(ctx, sql`l.property_id`)})
    from listings l join agencies a on a.id = l.agency_id where l.property_id = ${params.id} and l.dated_at is not null`);
  if (!row?.content) return pageAnswer(ctx, gonePage(siteOf(ctx, row), ctx.language), 404);

  const { content, ...agency } = row;
  const ad = withLinks(content, ctx.settings.publicUrl);
  if (!ROBOTS.test(headers['user-agent'])) {
    await countView(ctx, { agencyId: agency.id, propertyId: ad.id, day: localDate(now, agency.timeZone) });
  }
  const sections = await Promise.all(ctx.offered('listingPageSections').map((render) => render(ctx, ad)));
  return pageAnswer(ctx, listingPage(siteOf(ctx, agency), ad, sections));
}

export async function serveListingPhoto(ctx) {
  const [, key, small] = PHOTO_FILE.exec(ctx.params.file);
  const shown = await ctx.db.one(sql`
    select v.content -> 'photoKeys' as keys from listings l join listing_versions v on v.id = l.version_id
    where l.property_id = ${ctx.params.id} and ${hasOpenPage(ctx, sql`l.property_id`)}`);
  found(shown?.keys.includes(key));
  return photoAnswer(ctx, key, small ? 'thumb' : 'full');
}

export async function serveLogo(ctx) {
  const agency = await ctx.db.one(sql`select logo_key from agencies where id = ${ctx.params.id}`);
  return photoAnswer(ctx, found(agency?.logoKey), 'thumb');
}
