import { alertState, alertWindowStart } from '@linteau/core/alerts.js';
import { later } from '@linteau/core/dates.js';
import { MATCH_THRESHOLD, MATCHABLE_STATUSES, RECENT_MATCH_DAYS } from '@linteau/core/matching.js';
import { propertySummary } from '@linteau/core/properties/schemas.js';
import { readPage } from '../../platform/paging.js';
import { filtersOf, objectOf, sql } from '../../platform/sql.js';

const COLUMNS = sql`m.id, m.property_id, m.contact_id, m.score, m.misses, m.state, m.created_at,
  ${objectOf(propertySummary, 'p')} as property, p.available_since,
  c.name, c.phone, c.email, c.consent_email, c.owner_member_id,
  (select json_build_object('status', g.status, 'holdReason', g.hold_reason) from messages g
    where g.purpose = 'alert' and g.property_id = m.property_id and g.contact_id = m.contact_id) as message`;

const ofAgency = ({ agency }) => sql`matches m
  join properties p on p.id = m.property_id join contacts c on c.id = m.contact_id
  where m.agency_id = ${agency.id}`;

async function readMatches(ctx, conditions, orderBy) {
  const { items, nextCursor } = await readPage(ctx, {
    select: COLUMNS,
    from: sql`${ofAgency(ctx)} ${conditions}`,
    orderBy,
    descending: true,
  });
  const windowStart = alertWindowStart(ctx.today, ctx.agency.timeZone);
  const toAnswer = ({ name, phone, email, consentEmail, ownerMemberId, availableSince, message, ...match }) => ({
    ...match,
    contact: { id: match.contactId, name, phone, ownerMemberId },
    alert: alertState({
      match,
      message,
      contact: { email, consentEmail },
      property: { status: match.property.status, availableSince },
      windowStart,
    }),
  });
  return { items: items.map(toAnswer), nextCursor };
}

const NEWEST_FIRST = ['m.created_at', 'm.score', 'm.id'];

export function listMatches(ctx) {
  const { propertyId, contactId, state } = ctx.query;
  return readMatches(
    ctx,
    filtersOf('m', { propertyId, contactId, state }),
    propertyId || contactId ? ['m.score', 'm.id'] : NEWEST_FIRST,
  );
}

/** The latest matches on the member's own properties or buyers that nobody has answered yet. */
export async function recentMatches(ctx, limit) {
  const conditions = sql`and m.created_at > ${later(ctx.now, -RECENT_MATCH_DAYS, 'day')}
    and m.state in ('new', 'sent') and m.score >= ${MATCH_THRESHOLD} and p.status = any (${MATCHABLE_STATUSES})
    and ${ctx.member.id} in (p.owner_member_id, c.owner_member_id)`;
  return (await readMatches({ ...ctx, query: { limit } }, conditions, NEWEST_FIRST)).items;
}
