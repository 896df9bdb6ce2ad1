import { memberAnswer } from '@linteau/core/accounts.js';
import { invalid } from '@linteau/core/refusal.js';
import { readPage } from '../../platform/paging.js';
import { columnsOf, raw, sql, valuesOf } from '../../platform/sql.js';

const COLUMNS = sql`${columnsOf(memberAnswer, 'm', { except: ['email'] })}, (select email from users where id = m.user_id)`;

export const getMember = ({ db, agency }, id) =>
  db.one(sql`select ${COLUMNS} from members m where agency_id = ${agency.id} and id = ${id}`);

/** Refuses, under the field's name, a member who is unknown here or has left. */
export async function requireActiveMember(ctx, field, id) {
  if (id === undefined || id === ctx.member?.id) return;
  if (!(await getMember(ctx, id))?.active) throw invalid({ [field]: 'unknown_record' });
}

/** What follows `from` to read that member, aliased `m`, while they are active, or else a manager. */
export const memberOrManagerRow = ({ agency }, memberId) => sql`members m
  where m.agency_id = ${agency.id} and m.active and (m.id = ${memberId} or m.role = 'manager')
  order by m.id is distinct from ${memberId}, m.created_at limit 1`;

/** The id of that row. */
export const memberOrManager = async (ctx, memberId) =>
  (await ctx.db.one(sql`select m.id from ${memberOrManagerRow(ctx, memberId)}`)).id;

/** A handover step for a table whose rows have an owner. Each record's history gets the change, as a `<kind>.changed` event. */
export const reassignRecords =
  (table, kind, isOpen = sql`true`) =>
  ({ db, agency, member, now }, { fromId, toId }) =>
    db.run(sql`
    with moved as (update ${raw(table)} set owner_member_id = ${toId}, updated_at = ${now} where agency_id = ${agency.id} and owner_member_id = ${fromId} and ${isOpen} returning id)
    insert into events (agency_id, kind, ${raw(kind)}_id, member_id, data, at)
    select ${agency.id}, ${`${kind}.changed`}, id, ${member.id}, ${{ changes: { ownerMemberId: { from: fromId, to: toId } } }}, ${now} from moved`);

export const listMembers = (ctx) =>
  readPage(ctx, {
    select: COLUMNS,
    from: sql`members m where agency_id = ${ctx.agency.id}`,
    orderBy: ['m.created_at', 'm.id'],
  });

/** Someone who comes back to an agency gets their old membership, and so their history. */
export const addMember = ({ db, user, now }, { agencyId, role }) =>
  db.one(sql`
    insert into members as m ${valuesOf({ agencyId, userId: user.id, role, displayName: user.displayName, createdAt: now })}
    on conflict (agency_id, user_id) do update set active = true, role = excluded.role, display_name = excluded.display_name
    returning ${COLUMNS}`);
