import { found, Refusal } from '@linteau/core/refusal.js';
import { agencyContext } from '../../platform/context.js';
import { assignmentsOf, filtersOf, sql, valuesOf } from '../../platform/sql.js';
import { requireRoom } from './limits.js';
import { announceAlliance } from './partners.js';

const groupingsOf = ({ agency }) =>
  sql`groupings g where g.id in (select grouping_id from grouping_members where agency_id = ${agency.id})`;

export const readGroupings = (ctx, id) =>
  ctx.db.all(sql`
    select g.id, g.name, g.fee_share_pct,
      (select json_agg(json_build_object('id', m.id, 'name', a.name, 'own', a.id = ${ctx.agency.id}, 'runs', a.id = g.agency_id)
        order by a.id <> g.agency_id, a.name) from grouping_members m join agencies a on a.id = m.agency_id where m.grouping_id = g.id) as members
    from ${groupingsOf(ctx)} ${filtersOf('g', { id })} order by g.name`);

const getGrouping = async (ctx, id) => found((await readGroupings(ctx, id))[0]);

/** Every change of membership holds this lock. */
export const lockGrouping = async ({ db }, id) =>
  found(await db.one(sql`select * from groupings where id = ${id} for update`));

export async function requireRunner(ctx, id) {
  found(await ctx.db.one(sql`select g.id from ${groupingsOf(ctx)} and g.id = ${id}`));
  if ((await lockGrouping(ctx, id)).agencyId !== ctx.agency.id) throw new Refusal('grouping_runner_only');
}

const memberIdsOf = async ({ db }, id) =>
  (await db.all(sql`select agency_id from grouping_members where grouping_id = ${id} order by created_at`)).map(
    ({ agencyId }) => agencyId,
  );

export async function joinGrouping(ctx, groupingId) {
  const fellows = await memberIdsOf(ctx, groupingId);
  if (fellows.includes(ctx.agency.id)) throw new Refusal('already_in_grouping');
  await requireRoom(ctx, 'groupings', groupingsOf(ctx));
  await requireRoom(ctx, 'groupingMembers', sql`grouping_members where grouping_id = ${groupingId}`);
  await ctx.db.run(
    sql`insert into grouping_members ${valuesOf({ agencyId: ctx.agency.id, groupingId, createdAt: ctx.now })}`,
  );
  await announceAlliance(ctx, fellows);
}

export async function foundGrouping(ctx, input) {
  const { id } = await ctx.db.one(
    sql`insert into groupings ${valuesOf({ ...input, agencyId: ctx.agency.id, createdAt: ctx.now })} returning id`,
  );
  await joinGrouping(ctx, id);
  return getGrouping(ctx, id);
}

export async function editGrouping(ctx, id, edit) {
  await requireRunner(ctx, id);
  await ctx.db.run(sql`update groupings set ${assignmentsOf({ ...edit, id })} where id = ${id}`);
  return getGrouping(ctx, id);
}

/** An agency leaves, or the one that runs the grouping removes it. The longest-standing member takes over from a runner. */
export async function endMembership(ctx, membershipId) {
  const { db, agency } = ctx;
  const membership = sql`grouping_members where id = ${membershipId}`;
  const { groupingId, agencyId } = found(await db.one(sql`select * from ${membership}`));
  await (agencyId === agency.id ? lockGrouping : requireRunner)(ctx, groupingId);
  await db.run(sql`delete from ${membership}`);
  await db.run(
    sql`delete from sharing_invites where grouping_id = ${groupingId} and agency_id = ${agencyId} and used_at is null`,
  );

  const fellows = await memberIdsOf(ctx, groupingId);
  await db.run(
    fellows.length === 0
      ? sql`delete from groupings where id = ${groupingId}`
      : sql`update groupings set agency_id = ${fellows[0]} where id = ${groupingId} and agency_id = ${agencyId}`,
  );
  await announceAlliance(await agencyContext(ctx, db, agencyId), fellows);
}
