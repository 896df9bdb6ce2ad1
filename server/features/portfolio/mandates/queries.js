import { mandateAnswer, mandateStatus } from '@linteau/core/mandates.js';
import { found } from '@linteau/core/refusal.js';
import { readPage } from '../../../platform/paging.js';
import { columnsOf, empty, filtersOf, sql } from '../../../platform/sql.js';
import { namesSeller } from './sellers.js';

const COLUMNS = sql`${columnsOf(mandateAnswer, 'm', { except: ['status', 'ownerMemberId'] })},
  (select owner_member_id from properties where id = m.property_id)`;

/** The condition that a mandate aliased `m` is active. */
const isActiveOn = (today) => sql`m.cancelled_at is null and ${today}::date between m.start_date and m.end_date`;

/** What follows `from` to read a property's active mandate, aliased `m`. Of two, the later one counts. */
export const activeMandateOf = ({ today }, propertyId) =>
  sql`mandates m where m.property_id = ${propertyId} and ${isActiveOn(today)} order by m.number desc nulls last limit 1`;

const STATUS_FILTERS = {
  active: isActiveOn,
  upcoming: (today) => sql`m.cancelled_at is null and m.start_date > ${today}`,
  expired: (today) => sql`m.cancelled_at is null and m.end_date < ${today}`,
  cancelled: () => sql`m.cancelled_at is not null`,
};

const withStatus = (row, today) => ({ ...row, status: mandateStatus(row, today) });

export async function getMandate({ db, agency, today }, id) {
  return withStatus(
    found(await db.one(sql`select ${COLUMNS} from mandates m where agency_id = ${agency.id} and id = ${id}`)),
    today,
  );
}

export async function listMandates(ctx) {
  const { number, kind, propertyId, sellerContactId, status } = ctx.query;
  const { items, nextCursor } = await readPage(ctx, {
    select: COLUMNS,
    from: sql`mandates m where agency_id = ${ctx.agency.id} ${filtersOf('m', { number, kind, propertyId })}
      ${sellerContactId ? sql`and ${namesSeller(sellerContactId)}` : empty}
      ${status ? sql`and ${STATUS_FILTERS[status](ctx.today)}` : empty}`,
    orderBy: ['coalesce(m.number, 0)', 'm.id'],
    descending: true,
    replan: Boolean(sellerContactId),
  });
  return { items: items.map((row) => withStatus(row, ctx.today)), nextCursor };
}
