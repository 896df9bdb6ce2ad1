import { alertState, alertWindowStart } from '@linteau/core/alerts.js';
import { contactAnswer } from '@linteau/core/contacts.js';
import { later } from '@linteau/core/dates.js';
import { MATCH_THRESHOLD, MATCHABLE_STATUSES, matchAnswer, RECENT_MATCH_DAYS } from '@linteau/core/matching.js';
import { propertySummary } from '@linteau/core/properties/schemas.js';
import { found } from '@linteau/core/refusal.js';
import { sharedFacts } from '@linteau/core/sharing/listings.js';
import { readPage } from '../../platform/paging.js';
import { countUpTo100, filtersOf, objectOf, sql, when } from '../../platform/sql.js';
import { holderNameOf, isSharedWith } from '../sharing/sources.js';

const P = sql`p`;
const BUYER = matchAnswer.shape.contact.extend(contactAnswer.pick({ email: true, consentEmail: true }).shape);
const PAIR = sql`m.id, m.property_id, m.contact_id, m.score, m.misses, m.state, m.created_at`;

/** The two kinds of match, each as `m` with its property `p`. A shared one counts only while its listing is shared. */
const kindsOf = (ctx, conditions) => ({
  own: sql`matches m left join properties p on p.id = m.property_id where m.agency_id = ${ctx.agency.id} ${conditions(sql`p.owner_member_id`)}`,
  shared: sql`shared_matches m join shared_listings p on p.id = m.property_id
    where m.agency_id = ${ctx.agency.id} and ${isSharedWith(ctx, P)} ${conditions(sql`null`)}`,
});

// Only one page of pairs is left by the time these are read.
const COLUMNS = sql`${PAIR}, m.shared,
  case when m.shared then (select ${objectOf(sharedFacts, 'p')} from shared_listings p where p.id = m.property_id)
    else (select ${objectOf(propertySummary, 'p')} from properties p where p.id = m.property_id) end as property,
  case when m.shared then (select ${holderNameOf(P)} from shared_listings p where p.id = m.property_id) end as holder_name,
  (select available_since from properties where id = m.property_id and not m.shared),
  (select ${objectOf(BUYER, 'c')} from contacts c where c.id = m.contact_id) as contact,
  (select json_build_object('status', g.status, 'holdReason', g.hold_reason) from messages g
    where g.purpose = 'alert' and g.property_id = m.property_id and g.contact_id = m.contact_id) as message`;

async function readMatches(ctx, conditions, orderBy, usualSize) {
  const { own, shared } = kindsOf(ctx, conditions);
  const { items, nextCursor } = await readPage(ctx, {
    select: COLUMNS,
    from: (page) =>
      sql`((select ${PAIR}, false as shared from ${own} ${page}) union all (select ${PAIR}, true from ${shared} ${page})) m where true`,
    orderBy,
    descending: true,
    usualSize,
  });
  const windowStart = alertWindowStart(ctx.today, ctx.agency.timeZone);
  function toAnswer({ contact: { email, consentEmail, ...contact }, availableSince, message, ...match }) {
    const property = { status: match.property.status, availableSince };
    return {
      ...match,
      contact,
      alert: match.shared
        ? 'none'
        : alertState({ match, message, contact: { email, consentEmail }, property, windowStart }),
    };
  }
  return { items: items.map(toAnswer), nextCursor };
}

const SHOWN_TODAY = 10;
const MOST_COUNTED = 100;
const NEWEST_FIRST = ['m.created_at', 'm.score', 'm.id'];

/** On the member's own properties or buyers, and not answered yet. */
const isRecent = ({ now, member }, propertyOwner) => sql`and m.created_at > ${later(now, -RECENT_MATCH_DAYS, 'day')}
  and m.state in ('new', 'sent') and m.score >= ${MATCH_THRESHOLD} and p.status = any (${MATCHABLE_STATUSES})
  and (${propertyOwner} = ${member.id}::uuid or (select owner_member_id from contacts where id = m.contact_id) = ${member.id})`;

export const getMatch = async (ctx, id) =>
  found((await readMatches({ ...ctx, query: {} }, () => sql`and m.id = ${id}`, ['m.id'])).items[0]);

export function listMatches(ctx) {
  const { propertyId, contactId, state, recent } = ctx.query;
  return readMatches(
    ctx,
    (propertyOwner) =>
      sql`${filtersOf('m', { propertyId, contactId, state })} ${when(recent, isRecent(ctx, propertyOwner))}`,
    propertyId || contactId ? ['m.score', 'm.id'] : NEWEST_FIRST,
  );
}

export async function recentMatches(ctx) {
  const conditions = (propertyOwner) => isRecent(ctx, propertyOwner);
  const { own, shared } = kindsOf(ctx, conditions);
  const [{ items }, count] = await Promise.all([
    readMatches({ ...ctx, query: {} }, conditions, NEWEST_FIRST, SHOWN_TODAY),
    ctx.db.one(sql`select least(${MOST_COUNTED}, ${countUpTo100(own)} + ${countUpTo100(shared)}) as match_count`),
  ]);
  return { matches: items, ...count };
}
