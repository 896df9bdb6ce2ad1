import { alertState, alertWindowStart } from '@linteau/core/alerts.js';
import { contactAnswer } from '@linteau/core/contacts.js';
import { later } from '@linteau/core/dates.js';
import { MATCH_THRESHOLD, MATCHABLE_STATUSES, matchAnswer, RECENT_MATCH_DAYS } from '@linteau/core/matching.js';
import { propertySummary } from '@linteau/core/properties/schemas.js';
import { found } from '@linteau/core/refusal.js';
import { sharedFacts } from '@linteau/core/sharing/listings.js';
import { readPage } from '../../platform/paging.js';
import { empty, filtersOf, objectOf, sql, when } from '../../platform/sql.js';
import { holderNameOf, isSharedWith } from '../sharing/sources.js';

const P = sql`p`;
const BUYER = matchAnswer.shape.contact.extend(contactAnswer.pick({ email: true, consentEmail: true }).shape);
const PAIR = sql`m.id, m.property_id, m.contact_id, m.score, m.misses, m.state, m.created_at`;

/** On the member's own properties or buyers, and not answered yet. */
function recentOf({ now, member }) {
  const isOpen = sql`and p.status = any (${MATCHABLE_STATUSES})`;
  const isOwnBuyer = sql`(select owner_member_id from contacts where id = m.contact_id) = ${member.id}`;
  return {
    pairs: sql`and m.created_at > ${later(now, -RECENT_MATCH_DAYS, 'day')} and m.state in ('new', 'sent') and m.score >= ${MATCH_THRESHOLD}`,
    own: sql`${isOpen} and (p.owner_member_id = ${member.id} or ${isOwnBuyer})`,
    shared: sql`${isOpen} and ${isOwnBuyer}`,
  };
}

/**
 * Own and shared matches as one `m`. A shared one counts only while its listing is shared.
 * A limit that the planner cannot read has the pairs sorted first, a few at a time, so that records are looked up only
 * until the page is full.
 */
function bothKinds(ctx, { pairs, own, shared = empty }, { onward, upTo }) {
  const rowsOf = (table) =>
    sql`(select * from ${table} m where m.agency_id = ${ctx.agency.id} ${pairs} ${onward} limit (select null::int)) m`;
  const ownProperty = sql`cross join lateral (select * from properties where id = m.property_id offset 0) p where true`;
  return sql`(
    (select ${PAIR}, false as shared, m.imported from ${rowsOf(sql`matches`)} ${when(own, sql`${ownProperty} ${own}`)} ${upTo})
    union all
    (select ${PAIR}, true, false from ${rowsOf(sql`shared_matches`)}
      cross join lateral (select * from shared_listings where id = m.property_id offset 0) p
      where ${isSharedWith(ctx, P)} ${shared} ${upTo})
  ) m where true`;
}

// Only one page of pairs is left by the time these are read.
const COLUMNS = sql`${PAIR}, m.shared, m.imported,
  case when m.shared then (select ${objectOf(sharedFacts, 'p')} from shared_listings p where p.id = m.property_id)
    else (select ${objectOf(propertySummary, 'p')} from properties p where p.id = m.property_id) end as property,
  case when m.shared then (select ${holderNameOf(P)} from shared_listings p where p.id = m.property_id) end as holder_name,
  (select available_since from properties where id = m.property_id and not m.shared),
  (select ${objectOf(BUYER, 'c')} from contacts c where c.id = m.contact_id) as contact,
  (select json_build_object('status', g.status, 'holdReason', g.hold_reason) from messages g
    where g.purpose = 'alert' and g.property_id = m.property_id and g.contact_id = m.contact_id and g.source_ref is null) as message`;

const readPairs = (ctx, conditions, list) =>
  readPage(ctx, { ...list, from: (page) => bothKinds(ctx, conditions, page), descending: true });

async function readMatches(ctx, conditions, orderBy) {
  const { items, nextCursor } = await readPairs(ctx, conditions, { select: COLUMNS, orderBy });
  const windowStart = alertWindowStart(ctx.today, ctx.agency.timeZone);
  function toAnswer({ contact: { email, consentEmail, ...contact }, availableSince, message, imported, ...match }) {
    const property = { status: match.property.status, availableSince };
    return {
      ...match,
      contact,
      alert:
        match.shared || imported
          ? 'none'
          : alertState({ match, message, contact: { email, consentEmail }, property, windowStart }),
    };
  }
  return { items: items.map(toAnswer), nextCursor };
}

const SHOWN_TODAY = 10;
const MOST_COUNTED = 100;
const NEWEST_FIRST = ['m.created_at', 'm.score', 'm.id'];

export const getMatch = async (ctx, id) =>
  found((await readMatches({ ...ctx, query: {} }, { pairs: sql`and m.id = ${id}` }, ['m.id'])).items[0]);

export function listMatches(ctx) {
  const { propertyId, contactId, state, recent } = ctx.query;
  const { pairs = empty, ...records } = recent ? recentOf(ctx) : {};
  return readMatches(
    ctx,
    { pairs: sql`${filtersOf('m', { propertyId, contactId, state })} ${pairs}`, ...records },
    propertyId || contactId ? ['m.score', 'm.id'] : NEWEST_FIRST,
  );
}

/** One walk finds both the count and the first few. */
export async function recentMatches(ctx) {
  const { items: counted } = await readPairs({ ...ctx, query: {} }, recentOf(ctx), {
    select: sql`m.id`,
    orderBy: NEWEST_FIRST,
    usualSize: MOST_COUNTED,
  });
  const pairs = sql`and m.id = any (${counted.slice(0, SHOWN_TODAY).map(({ id }) => id)})`;
  const matches = counted.length > 0 ? (await readMatches({ ...ctx, query: {} }, { pairs }, NEWEST_FIRST)).items : [];
  return { matches, matchCount: counted.length };
}
