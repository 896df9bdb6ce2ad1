import { z } from 'zod';
import { enquiryAnswer } from '@linteau/core/enquiries/enquiries.js';
import { found } from '@linteau/core/refusal.js';
import { readPage } from '../../platform/paging.js';
import { countUpTo100, filtersOf, sql, when } from '../../platform/sql.js';
import { columnsWithLinks } from '../portfolio/linkedRecords.js';

const COLUMNS = columnsWithLinks(enquiryAnswer, 'e');
const SHOWN_TODAY = 5;

// One that is nobody's yet is everybody's.
const isMine = ({ member }) => sql`and coalesce(e.assignee_id, ${member.id}) = ${member.id}`;

export const getEnquiry = async ({ db, agency }, id, { lock = false } = {}) =>
  found(
    await db.one(
      sql`select ${COLUMNS} from enquiries e where agency_id = ${agency.id} and id = ${id} ${when(lock, sql`for update`)}`,
    ),
  );

export function listEnquiries(ctx) {
  const { state, source, propertyId, contactId, assigneeId, mine } = ctx.query;
  return readPage(ctx, {
    select: COLUMNS,
    from: sql`enquiries e where e.agency_id = ${ctx.agency.id} ${filtersOf('e', { state, source, propertyId, contactId, assigneeId })} ${when(mine, isMine(ctx))}`,
    orderBy: ['e.created_at', 'e.id'],
    descending: true,
  });
}

export const enquiriesToday = {
  fields: { enquiries: z.array(enquiryAnswer), enquiryCount: z.int() },
  async read(ctx) {
    const { items: enquiries, nextCursor } = await listEnquiries({
      ...ctx,
      query: { state: 'new', mine: true, limit: SHOWN_TODAY },
    });
    const waiting = sql`enquiries e where agency_id = ${ctx.agency.id} and state = 'new' ${isMine(ctx)}`;
    return {
      enquiries,
      enquiryCount: nextCursor ? (await ctx.db.one(sql`select ${countUpTo100(waiting)}`)).count : enquiries.length,
    };
  },
};

export async function countEnquiries({ db, agency }, periods) {
  const rows = await db.all(sql`
    select (select count(*) from enquiries where agency_id = ${agency.id} and property_id = "propertyId" and created_at >= "from" and created_at < until)
    from rows from (json_to_recordset(${JSON.stringify(periods)}) as ("propertyId" uuid, "from" timestamptz, until timestamptz)) with ordinality order by ordinality`);
  return rows.map(({ count }) => count);
}
