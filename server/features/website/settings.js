import { z } from 'zod';
import { agencyPageUrl } from '@linteau/core/listing/ads.js';
import { describeTransferFailure } from '@linteau/core/listing/delivery.js';
import { isManager } from '@linteau/core/permissions.js';
import { recordEvent } from '../../platform/events.js';
import { randomToken } from '../../platform/secrets.js';
import { sql, valuesOf } from '../../platform/sql.js';
import { findWebhook } from './webhook.js';

export async function readWebsite({ db, agency, settings: { publicUrl }, secrets, language }) {
  const { token, url, sealedSecret, failure, deliveredAt } = await db.one(sql`
    select a.website_feed_token as token, w.* from agencies a left join webhooks w on w.agency_id = a.id where a.id = ${agency.id}`);
  return {
    pageUrl: agencyPageUrl(publicUrl, agency.id),
    jsonFeedUrl: `${publicUrl}/feeds/${token}/listings.json`,
    kyeroFeedUrl: `${publicUrl}/feeds/${token}/kyero.xml`,
    webhookUrl: url,
    webhookSecret: sealedSecret && secrets.unseal(sealedSecret),
    webhookError: describeTransferFailure(failure, language),
    webhookDeliveredAt: deliveredAt,
  };
}

export async function editWebsite(ctx) {
  const { db, agency, secrets, body } = ctx;
  if (body.webhookUrl === null) await db.run(sql`delete from webhooks where agency_id = ${agency.id}`);
  if (body.webhookUrl) {
    await db.run(sql`
      insert into webhooks ${valuesOf({ agencyId: agency.id, url: body.webhookUrl, sealedSecret: secrets.seal(randomToken()) })}
      on conflict (agency_id) do update set url = excluded.url, failure = null`);
  }
  return readWebsite(ctx);
}

export async function replaceFeedToken(ctx) {
  await ctx.db.run(sql`update agencies set website_feed_token = ${randomToken()} where id = ${ctx.agency.id}`);
  await recordEvent(ctx, 'feedToken.replaced', { subjectId: ctx.agency.id });
  return readWebsite(ctx);
}

export const websiteToday = {
  fields: { webhookError: z.string().nullable() },
  async read(ctx) {
    const webhook = isManager(ctx.member) ? await findWebhook(ctx, ctx.agency.id) : null;
    return { webhookError: describeTransferFailure(webhook?.failure, ctx.language) };
  },
};
