import { messageAnswer } from '@linteau/core/messages.js';
import { readPage } from '../../platform/paging.js';
import { assignmentsOf, columnsOf, filtersOf, sql } from '../../platform/sql.js';

const COLUMNS = columnsOf(messageAnswer, 'g');

export function listMessages(ctx) {
  const { contactId, propertyId, channel, purpose, status } = ctx.query;
  return readPage(ctx, {
    select: COLUMNS,
    from: sql`messages g where agency_id = ${ctx.agency.id} ${filtersOf('g', { contactId, propertyId, channel, purpose, status })}`,
    orderBy: ['g.created_at', 'g.id'],
    descending: true,
  });
}

export const writeMessage = ({ db, agency }, id, changes) =>
  db.run(sql`update messages set ${assignmentsOf(changes)} where agency_id = ${agency.id} and id = ${id}`);
