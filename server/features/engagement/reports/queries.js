import { found } from '@linteau/core/refusal.js';
import { reportAnswer } from '@linteau/core/sellerReports.js';
import { readPage } from '../../../platform/paging.js';
import { columnsOf, filtersOf, sql } from '../../../platform/sql.js';
import { wordReason } from '../../messages/queries.js';
import { activeMandateOf } from '../../portfolio/mandates/queries.js';
import { SELLER_IDS } from '../../portfolio/mandates/sellers.js';

const COLUMNS = sql`${columnsOf(reportAnswer, 'r', { except: ['auto', 'recipients', 'sentMessageId'] })}, r.cycle is not null as auto,
  (select coalesce(json_agg(json_build_object(
      'contactId', c.id, 'name', c.name, 'messageId', g.id, 'channel', coalesce(g.channel, 'email'), 'status', g.status,
      'stop', case when g.status = 'failed' then jsonb_build_object('reason', g.error, 'detail', g.error_detail) else s.stop end
    ) order by s.ordinality), '[]')
    from rows from (jsonb_to_recordset(r.recipients) as ("contactId" uuid, "messageId" uuid, stop jsonb)) with ordinality s
    cross join lateral (select id, name from contacts where id = s."contactId" offset 0) c
    left join lateral (select * from messages where id = s."messageId" offset 0) g on true) as recipients`;

const toAnswer = (ctx, { recipients, ...report }) => ({
  ...report,
  recipients: recipients.map(({ stop, ...seller }) => ({
    ...seller,
    problem: stop && wordReason(ctx, stop, seller.channel),
  })),
  sentMessageId: recipients.find(({ messageId }) => messageId)?.messageId ?? null,
});

export async function listReports(ctx) {
  const { items, nextCursor } = await readPage(ctx, {
    select: COLUMNS,
    from: sql`seller_reports r where agency_id = ${ctx.agency.id} ${filtersOf('r', { propertyId: ctx.query.propertyId })}`,
    orderBy: ['r.created_at', 'r.id'],
    descending: true,
  });
  return { items: items.map((report) => toAnswer(ctx, report)), nextCursor };
}

export async function getReport(ctx, id, { lock = false } = {}) {
  const theRow = sql`seller_reports r where agency_id = ${ctx.agency.id} and id = ${id}`;
  if (lock) await ctx.db.run(sql`select from ${theRow} for no key update`);
  return toAnswer(ctx, found(await ctx.db.one(sql`select ${COLUMNS} from ${theRow}`)));
}

/** What a report needs of a property, aliased `p`, with the sellers of its active mandate. */
export const reportedColumns = (
  ctx,
) => sql`p.id, p.owner_member_id, p.reference, p.status, p.title, p.type, p.transaction, p.price,
  p.rooms, p.surface_m2, p.address, p.city, p.listed_at,
  (select ${SELLER_IDS} from ${activeMandateOf(ctx, sql`p.id`)}) as seller_ids`;
