import { criteriaAnswer, editCriteria, newCriteria, radiusCentres, SEARCH_LIMITS } from '@linteau/core/criteria.js';
import { microDegrees } from '@linteau/core/geo.js';
import { requireEditor } from '@linteau/core/permissions.js';
import { found, Refusal } from '@linteau/core/refusal.js';
import { recordEvent } from '../../platform/events.js';
import { readPage } from '../../platform/paging.js';
import { assignmentsOf, columnsOf, filtersOf, sql, valuesOf } from '../../platform/sql.js';
import { getContact } from './queries.js';

const COLUMNS = columnsOf(criteriaAnswer, 's');

/** The places of a search, in the forms that scoring reads. */
export const placeColumns = (criteria) => ({
  areas: JSON.stringify(criteria.areas),
  polygons: criteria.areas.map((area) => `(${area.map(microDegrees).map(({ x, y }) => `(${x},${y})`)})`),
  radiusCentres: radiusCentres(criteria).map(({ lat, lng }) => `(${lng},${lat})`),
});

const announce = (ctx, kind, { id, contactId }) => recordEvent(ctx, kind, { subjectId: id, contactId });

async function lockCriteria(ctx, id) {
  const criteria = found(
    await ctx.db.one(
      sql`select ${COLUMNS} from criteria s where agency_id = ${ctx.agency.id} and id = ${id} for update`,
    ),
  );
  return { criteria, contact: await getContact(ctx, criteria.contactId) };
}

export const listCriteria = (ctx) =>
  readPage(ctx, {
    select: COLUMNS,
    from: sql`criteria s where agency_id = ${ctx.agency.id} ${filtersOf('s', { contactId: ctx.query.contactId })}`,
    orderBy: ['s.contact_id', 's.created_at', 's.id'],
    descending: true,
  });

export async function addCriteria(ctx, contactId, input) {
  const contact = await getContact(ctx, contactId, { lock: true });
  const draft = newCriteria(input, { ...ctx, contact });
  const { count } = await ctx.db.one(
    sql`select count(*) from criteria where agency_id = ${ctx.agency.id} and contact_id = ${contact.id}`,
  );
  if (count >= SEARCH_LIMITS.perContact)
    throw new Refusal('too_many_searches', { params: { max: SEARCH_LIMITS.perContact } });

  const values = valuesOf({ ...draft, ...placeColumns(draft), agencyId: ctx.agency.id });
  const criteria = await ctx.db.one(sql`insert into criteria as s ${values} returning ${COLUMNS}`);
  await announce(ctx, 'criteria.added', criteria);
  return criteria;
}

export async function updateCriteria(ctx, id, edit) {
  const { criteria, contact } = await lockCriteria(ctx, id);
  const changes = editCriteria(criteria, edit, { ...ctx, contact });
  if (Object.keys(changes).length === 0) return criteria;
  const after = { ...criteria, ...changes };
  await ctx.db.run(
    sql`update criteria set ${assignmentsOf({ ...changes, ...placeColumns(after) })} where agency_id = ${ctx.agency.id} and id = ${id}`,
  );
  await announce(ctx, 'criteria.changed', after);
  return after;
}

export async function removeCriteria(ctx, id) {
  const { criteria, contact } = await lockCriteria(ctx, id);
  requireEditor(ctx.member, contact);
  await ctx.db.run(sql`delete from criteria where agency_id = ${ctx.agency.id} and id = ${id}`);
  await announce(ctx, 'criteria.removed', criteria);
  return { id };
}
