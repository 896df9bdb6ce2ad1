import { pageOf } from '@linteau/core/fields.js';
import { eventAnswer, historyQuery } from '@linteau/core/history.js';
import { readPage } from '../../platform/paging.js';
import { filtersOf, sql } from '../../platform/sql.js';

function listEvents(ctx) {
  const { propertyId, contactId } = ctx.query;
  const own = sql`agency_id = ${ctx.agency.id}`;
  return readPage(ctx, {
    select: sql`e.id, e.kind, e.subject_id, e.data, e.at,
      (select display_name from members where ${own} and id = e.member_id) as author_name,
      (select name from contacts where ${own} and id = e.contact_id) as contact_name,
      (select reference from properties where ${own} and id = e.property_id) as property_reference`,
    from: sql`events e where ${own} ${filtersOf('e', { propertyId, contactId })}`,
    orderBy: ['e.id'],
    descending: true,
  });
}

export const historyRoute = {
  method: 'GET',
  url: '/events',
  summary: 'The history of a property or of a contact, newest first',
  query: historyQuery,
  answer: pageOf(eventAnswer),
  handler: listEvents,
};
