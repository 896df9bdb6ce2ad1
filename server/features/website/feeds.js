import { propertyTitle } from '@linteau/core/format.js';
import { WEBSITE } from '@linteau/core/listing/schemas.js';
import { found } from '@linteau/core/refusal.js';
import { sql } from '../../platform/sql.js';
import { adBatches, feedAnswer, versionsFor } from '../publishing/feeds.js';
import { mediaTypeOf, writeFile } from '../publishing/formats/files.js';
import { faultsIn } from '../publishing/formats/index.js';
import { kyero } from '../publishing/formats/kyero.js';

const serveFeed = (type, write) => async (ctx) => {
  const { id } = found(await ctx.db.one(sql`select id from agencies where website_feed_token = ${ctx.params.token}`));
  const versionIds = await versionsFor(ctx, id, WEBSITE);
  return feedAnswer(ctx, { type, inputs: versionIds, chunks: write(adBatches(ctx, versionIds)) });
};

const itemOf = (ad) => Object.assign(ad, { title: propertyTitle(ad, ad.agency.language), photoKeys: undefined });

async function* asJson(batches) {
  let separator = '';
  yield '{"items":[';
  for await (const ads of batches) {
    yield separator + JSON.stringify(ads.map(itemOf)).slice(1, -1);
    separator = ',';
  }
  yield ']}';
}

async function* fitForKyero(batches) {
  for await (const ads of batches) yield ads.filter((ad) => faultsIn(kyero, ad).length === 0);
}

export const serveJsonFeed = serveFeed('application/json; charset=utf-8', asJson);
export const serveKyeroFeed = serveFeed(mediaTypeOf(kyero.file()), (batches) => writeFile(kyero, fitForKyero(batches)));
