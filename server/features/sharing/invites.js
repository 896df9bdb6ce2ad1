import { later } from '@linteau/core/dates.js';
import { found } from '@linteau/core/refusal.js';
import { requireUsableInvite, SHARING_CODE_DAYS } from '@linteau/core/sharing/alliances.js';
import { randomCode } from '../../platform/secrets.js';
import { sql, valuesOf } from '../../platform/sql.js';
import { joinGrouping, lockGrouping, requireRunner } from './groupings.js';
import { requireRoom } from './limits.js';
import { startPartnership } from './partners.js';
import { listAllies } from './sources.js';

const hashOf = ({ secrets }, code) => secrets.digest('sharing', code);
const isOpen = ({ now }) => sql`used_at is null and expires_at > ${now}`;

async function readInvites({ db, agency, secrets }, condition) {
  const rows = await db.all(sql`
    select id, sealed_code, grouping_id, expires_at,
      coalesce(fee_share_pct, (select g.fee_share_pct from groupings g where g.id = grouping_id)) as fee_share_pct
    from sharing_invites where agency_id = ${agency.id} and ${condition} order by expires_at desc`);
  return rows.map(({ sealedCode, ...invite }) => ({ ...invite, code: secrets.unseal(sealedCode) }));
}

export const readOpenInvites = (ctx) => readInvites(ctx, isOpen(ctx));

export const replayInvite = async (ctx) =>
  found((await readInvites(ctx, sql`request_id = ${ctx.headers['x-request-id']}`))[0]);

/** `terms` is a partnership's `{feeSharePct}`, or `{groupingId}`. */
export async function makeInvite(ctx, terms) {
  if (terms.groupingId) await requireRunner(ctx, terms.groupingId);
  await requireRoom(ctx, 'openInvites', sql`sharing_invites where agency_id = ${ctx.agency.id} and ${isOpen(ctx)}`);
  const code = randomCode();
  const row = {
    ...terms,
    agencyId: ctx.agency.id,
    codeHash: hashOf(ctx, code),
    sealedCode: ctx.secrets.seal(code),
    requestId: ctx.headers['x-request-id'],
    expiresAt: later(ctx.now, SHARING_CODE_DAYS, 'day'),
  };
  const { id } = await ctx.db.one(sql`insert into sharing_invites ${valuesOf(row)} returning id`);
  return (await readInvites(ctx, sql`id = ${id}`))[0];
}

export async function withdrawInvite({ db, agency }, id) {
  found(
    await db.run(sql`delete from sharing_invites where agency_id = ${agency.id} and id = ${id} and used_at is null`),
  );
}

export async function acceptInvite(ctx, code) {
  const theInvite = sql`select * from sharing_invites where code_hash = ${hashOf(ctx, code)}`;
  // The grouping's lock comes first, as it does when a member leaves.
  const { groupingId } = (await ctx.db.one(theInvite)) ?? {};
  if (groupingId) await lockGrouping(ctx, groupingId);
  const invite = await ctx.db.one(sql`${theInvite} for update`);
  requireUsableInvite(invite, ctx);
  await (groupingId ? joinGrouping(ctx, groupingId) : startPartnership(ctx, invite));
  await ctx.db.run(sql`update sharing_invites set used_at = ${ctx.now} where id = ${invite.id}`);
  return (await listAllies(ctx)).find(({ id }) => id === (groupingId ?? invite.id));
}

/** Whom a code would join, and on what terms, for a manager to see before any listing crosses. */
export async function previewInvite(ctx, code) {
  const invite = await ctx.db.one(sql`
    select i.agency_id, i.used_at, i.expires_at, json_build_object('id', coalesce(g.id, i.id), 'name', coalesce(g.name, a.name),
      'kind', case when g.id is null then 'partner' else 'grouping' end, 'feeSharePct', coalesce(g.fee_share_pct, i.fee_share_pct)) as ally
    from sharing_invites i join agencies a on a.id = i.agency_id left join groupings g on g.id = i.grouping_id
    where i.code_hash = ${hashOf(ctx, code)}`);
  requireUsableInvite(invite, ctx);
  return invite.ally;
}
