import { alertState, alertWindowStart } from '@linteau/core/alerts.js';
import { later } from '@linteau/core/dates.js';
import { MATCH_THRESHOLD, MATCHABLE_STATUSES, RECENT_MATCH_DAYS } from '@linteau/core/matching.js';
import { propertySummary } from '@linteau/core/properties/schemas.js';
import { found } from '@linteau/core/refusal.js';
import { readPage } from '../../platform/paging.js';
import { countUpTo100, filtersOf, objectOf, sql, when } from '../../platform/sql.js';

const COLUMNS = sql`m.id, m.property_id, m.contact_id, m.score, m.misses, m.state, m.created_at,
  ${objectOf(propertySummary, 'p')} as property, p.available_since,
  c.name, c.phone, c.email, c.consent_email, c.owner_member_id, c.do_not_contact,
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
  const toAnswer = ({
    name,
    phone,
    email,
    consentEmail,
    ownerMemberId,
    doNotContact,
    availableSince,
    message,
    ...match
  }) => ({
    ...match,
    contact: { id: match.contactId, name, phone, ownerMemberId, doNotContact },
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

const SHOWN_TODAY = 10;
const NEWEST_FIRST = ['m.created_at', 'm.score', 'm.id'];

/** On the member's own properties or buyers, and not answered yet. */
const isRecent = ({ now, member }) => sql`and m.created_at > ${later(now, -RECENT_MATCH_DAYS, 'day')}
  and m.state in ('new', 'sent') and m.score >= ${MATCH_THRESHOLD} and p.status = any (${MATCHABLE_STATUSES})
  and ${member.id} in (p.owner_member_id, c.owner_member_id)`;

export const getMatch = async (ctx, id) =>
  found((await readMatches({ ...ctx, query: {} }, sql`and m.id = ${id}`, ['m.id'])).items[0]);

export function listMatches(ctx) {
  const { propertyId, contactId, state, recent } = ctx.query;
  return readMatches(
    ctx,
    sql`${filtersOf('m', { propertyId, contactId, state })} ${when(recent, isRecent(ctx))}`,
    propertyId || contactId ? ['m.score', 'm.id'] : NEWEST_FIRST,
  );
}

export async function recentMatches(ctx) {
  const { items } = await readMatches({ ...ctx, query: { limit: SHOWN_TODAY } }, isRecent(ctx), NEWEST_FIRST);
  if (items.length < SHOWN_TODAY) return { matches: items, matchCount: items.length };
  return {
    matches: items,
    ...(await ctx.db.one(sql`select ${countUpTo100(sql`${ofAgency(ctx)} ${isRecent(ctx)}`)} as match_count`)),
  };
}
