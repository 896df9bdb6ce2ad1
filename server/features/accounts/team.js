import { changedFields, describeChanges, mergeEdit } from '@linteau/core/edits.js';
import { found, invalid, Refusal } from '@linteau/core/refusal.js';
import { takeTurn } from '../../platform/context.js';
import { recordEvent } from '../../platform/events.js';
import { endSessionsOf } from '../../platform/sessions.js';
import { assignmentsOf, sql } from '../../platform/sql.js';
import { getMember, requireActiveMember } from './members.js';

async function changeMember(ctx, before, changes) {
  if (Object.keys(changes).length === 0) return before;
  const { db, agency } = ctx;
  await db.run(sql`update members set ${assignmentsOf(changes)} where agency_id = ${agency.id} and id = ${before.id}`);
  if (
    !(await db.one(sql`select id from members where agency_id = ${agency.id} and active and role = 'manager' limit 1`))
  )
    throw new Refusal('last_manager');
  if (changes.displayName)
    await db.run(sql`update users set display_name = ${changes.displayName} where id = ${before.userId}`);
  if (changes.active === false) await endSessionsOf(ctx, before.userId);
  await recordEvent(ctx, 'member.changed', {
    subjectId: before.id,
    data: { changes: describeChanges(before, changes) },
  });
  return { ...before, ...changes };
}

// One at a time, or two managers could each demote the other.
async function lockMember(ctx, id) {
  await takeTurn(ctx, 'members');
  return found(await getMember(ctx, id));
}

export async function updateMember(ctx, id, edit) {
  const before = await lockMember(ctx, id);
  return changeMember(ctx, before, mergeEdit(before, edit));
}

/** Moves a member's open work to a colleague. What they did stays theirs. */
export async function handOver(ctx, fromId, { toMemberId: toId, deactivate }) {
  const leaver = await lockMember(ctx, fromId);
  if (toId === fromId) throw invalid({ toMemberId: 'same_member' });
  await requireActiveMember(ctx, 'toMemberId', toId);
  for (const move of ctx.offered('handover')) await move(ctx, { fromId, toId });
  // Ads name their agent, so they hear of this as of any change to one.
  await recordEvent(ctx, 'member.changed', { subjectId: toId, data: { tookOverFromId: fromId } });
  return changeMember(ctx, leaver, changedFields(leaver, deactivate ? { active: false } : {}));
}
