import { countedRecordAnswer } from '@linteau/core/agenda/activity.js';
import { spanOf } from '@linteau/core/agenda/periods.js';
import { readPage } from '../../platform/paging.js';
import { raw, sql, when } from '../../platform/sql.js';
import { columnsWithLinks } from '../portfolio/linkedRecords.js';
import { periodAsked } from './report.js';

const factsOf =
  (kind, source, links) =>
  ({ from, to }) =>
    sql`select f.agency_id, f.source_id, f.day, f.at, f.member_id, array[f.member_id], ${raw(links)}
    from activity_events f left join ${raw(source)} s on s.id = f.source_id::${raw(source === 'events' ? 'bigint' : 'uuid')}
    where f.kind = ${kind} and f.day between ${from} and ${to}`;

const COLUMNS = raw('agency_id, id, rank, at, member_id, counts_for, resource, record_id, contact_id, property_id');

/** Each gives those columns, under the same conditions as its figure. */
const SOURCES = {
  calls: factsOf('call', 'events', `'contacts', s.contact_id, s.contact_id, s.property_id`),
  viewings: factsOf('viewing', 'appointments', `'appointments', s.id, s.contact_id, s.property_id`),
  mandates: factsOf('mandate', 'mandates', `'mandates', s.id, s.seller_contact_id, s.property_id`),
  messages: factsOf('message', 'messages', `'messages', s.id, s.contact_id, s.property_id`),
  sales: factsOf(
    'sale',
    'deals',
    `case when s.id is null then 'properties' else 'deals' end, f.source_id::uuid,
      s.contact_id, coalesce(s.property_id, f.source_id::uuid)`,
  ),
  deals: ({ from, to }) => sql`
    select agency_id, id::text, created_at, created_at, selling_member_id, array[listing_member_id, selling_member_id],
      'deals', id, contact_id, property_id
    from deals where state = 'open' or state = 'completed' and deed_date between ${from} and ${to}`,
  enquiries: ({ start, end }) => sql`
    select agency_id, id::text, created_at, created_at, assignee_id, array[assignee_id], 'enquiries', id, contact_id, property_id
    from enquiries where created_at >= ${start} and created_at < ${end} and contact_id is not null`,
};

export function listCountedRecords(ctx) {
  const { figure = 'calls', memberIds } = ctx.query;
  const period = periodAsked(ctx);
  return readPage(ctx, {
    select: columnsWithLinks(countedRecordAnswer, 'r'),
    from: sql`(${SOURCES[figure]({ ...period, ...spanOf(period, ctx.agency.timeZone) })}) r (${COLUMNS})
      where r.agency_id = ${ctx.agency.id} ${when(memberIds, sql`and r.counts_for && ${memberIds}::uuid[]`)}`,
    orderBy: ['r.rank', 'r.at', 'r.id'],
    descending: true,
  });
}
