import { INVITE_DAYS, inviteAnswer } from '@linteau/core/accounts.js';
import { later } from '@linteau/core/dates.js';
import { say } from '@linteau/core/language.js';
import { withPlainPunctuation } from '@linteau/core/messaging/sms.js';
import { found, invalid, Refusal } from '@linteau/core/refusal.js';
import { recordEvent } from '../../platform/events.js';
import { readPage } from '../../platform/paging.js';
import { randomCode } from '../../platform/secrets.js';
import { columnsOf, sql, valuesOf } from '../../platform/sql.js';
import { queueAccountMail, queueAccountText } from './mailQueue.js';
import { addMember } from './members.js';

const COLUMNS = columnsOf(inviteAnswer, 'i');
const INVITE_TEXT = [
  '{{inviter}} invites you to join {{agency}} in the Linteau app. Your code: {{code}}',
  '{{inviter}} vous invite à rejoindre {{agency}} dans l’application Linteau. Votre code : {{code}}',
];
const hashOf = ({ secrets }, code) => secrets.digest('invite', code);

export const listInvites = (ctx) =>
  readPage(ctx, {
    select: COLUMNS,
    from: sql`invites i where agency_id = ${ctx.agency.id}`,
    orderBy: ['i.created_at', 'i.id'],
    descending: true,
  });

export async function sendInvite(ctx) {
  const { db, now, agency, member, body } = ctx;
  const colleague = await db.one(sql`
    select m.id from members m join users u on u.id = m.user_id where m.agency_id = ${agency.id} and m.active and u.email = ${body.email}`);
  if (colleague) throw invalid({ email: 'already_in_team' });

  const code = randomCode();
  const row = {
    ...body,
    agencyId: agency.id,
    codeHash: hashOf(ctx, code),
    expiresAt: later(now, INVITE_DAYS, 'day'),
    createdAt: now,
  };
  await db.run(
    sql`delete from invites where agency_id = ${agency.id} and (email = ${body.email} or phone = ${body.phone})`,
  );
  const invite = await db.one(sql`insert into invites as i ${valuesOf(row)} returning ${COLUMNS}`);
  const details = { code, agency: agency.name, inviter: member.displayName };
  if (body.email) await queueAccountMail(ctx, body.email, 'invite', details);
  if (body.phone)
    await queueAccountText(ctx, body.phone, withPlainPunctuation(say(INVITE_TEXT, ctx.language, details)));
  return invite;
}

export const revokeInvite = async ({ db, agency, params }) =>
  found(
    await db.one(sql`delete from invites i where agency_id = ${agency.id} and id = ${params.id} returning ${COLUMNS}`),
  );

export async function acceptInvite(ctx) {
  if (ctx.member) throw new Refusal('already_member');
  const invite = await ctx.db.one(sql`
    delete from invites where code_hash = ${hashOf(ctx, ctx.body.code)} and expires_at > ${ctx.now} returning agency_id, role`);
  if (!invite) throw invalid({ code: 'wrong_code' });
  const member = await addMember(ctx, invite);
  // The ads of someone who comes back name them again.
  await recordEvent({ ...ctx, agency: { id: invite.agencyId }, member }, 'member.changed', {
    subjectId: member.id,
    data: { changes: { active: { from: false, to: true } } },
  });
  return member;
}
