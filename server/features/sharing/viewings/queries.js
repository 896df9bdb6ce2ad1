import { found } from '@linteau/core/refusal.js';
import { viewingRequestAnswer } from '@linteau/core/sharing/viewingRequests.js';
import { readPage } from '../../../platform/paging.js';
import { columnsOf, filtersOf, objectOf, sql } from '../../../platform/sql.js';

const { asker, contact } = viewingRequestAnswer.shape;
const STORED = columnsOf(viewingRequestAnswer, 'r', { except: ['received', 'otherAgencyName', 'asker', 'contact'] });

const columns = ({ agency }) => sql`${STORED}, r.holder_id = ${agency.id} as received,
  (select name from agencies where id in (r.agency_id, r.holder_id) and id <> ${agency.id}) as other_agency_name,
  (select ${objectOf(asker, 'm')} from members m where m.id = r.member_id) as asker,
  (select ${objectOf(contact.unwrap(), 'c')} from contacts c where c.agency_id = ${agency.id} and c.id = r.contact_id) as contact`;

export const requestsOf = ({ agency }) => sql`viewing_requests r where ${agency.id} in (r.agency_id, r.holder_id)`;

export const getViewingRequest = async (ctx, id) =>
  found(await ctx.db.one(sql`select ${columns(ctx)} from ${requestsOf(ctx)} and r.id = ${id}`));

export const listViewingRequests = (ctx) =>
  readPage(ctx, {
    select: columns(ctx),
    from: sql`${requestsOf(ctx)} ${filtersOf('r', { propertyId: ctx.query.propertyId })}`,
    orderBy: ['r.created_at', 'r.id'],
    descending: true,
  });
