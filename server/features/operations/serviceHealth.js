import { z } from 'zod';
import { instant } from '@linteau/core/fields.js';
import { raw, sql } from '../../platform/sql.js';

// A message can leave long after it was written, so the latest to leave is sought among the latest few.
const lastSent = ({ agency }, channel) => sql`(select max(sent_at) from (
  select sent_at from messages where agency_id = ${agency.id} and channel = '${raw(channel)}' and status in ('sent', 'delivered') order by created_at desc limit 100) latest)`;

const readHealth = (ctx) =>
  ctx.db
    .one(sql`select exists (select from sending_holds) as sending_held, ${lastSent(ctx, 'email')} as email, ${lastSent(ctx, 'sms')} as sms,
    (select max(delivered_at) from portal_accounts where agency_id = ${ctx.agency.id}) as portals,
    (select max((last_success ->> 'at')::timestamptz) from ad_feeds where agency_id = ${ctx.agency.id}) as ad_feeds,
    (select succeeded_at from daily_runs where agency_id = ${ctx.agency.id}) as daily_job`);

const last = instant.nullable();

export const serviceHealthRoute = {
  method: 'GET',
  url: '/service-health',
  summary: 'When each thing that runs by itself last succeeded',
  access: 'manager',
  answer: z.object({ sendingHeld: z.boolean(), email: last, sms: last, portals: last, adFeeds: last, dailyJob: last }),
  handler: readHealth,
};
