import { hash, verify } from '@node-rs/argon2';
import { invalid, Refusal } from '@linteau/core/refusal.js';
import { forgetAttempts } from '../../platform/attempts.js';
import { endSession, endSessionsOf, startSession } from '../../platform/sessions.js';
import { sql, valuesOf } from '../../platform/sql.js';
import { issueCode, redeemCode } from './codes.js';
import { LIMITS } from './limits.js';
import { queueAccountMail } from './mailQueue.js';

const findUser = ({ db }, email) => db.one(sql`select id, password_hash from users where email = ${email}`);

// Keyboards spell an accent in two ways.
export const hashGivenPassword = ({ body }) => body.password && hash(body.password.normalize());

export async function signUp(ctx) {
  const { email, displayName } = ctx.body;
  // The answer is the same either way; only the mailbox's owner learns that there is an account.
  if (await findUser(ctx, email)) return queueAccountMail(ctx, email, 'alreadyRegistered');
  const code = await issueCode(ctx, { email, purpose: 'signUp', displayName, passwordHash: ctx.prepared });
  return queueAccountMail(ctx, email, 'signUp', { code });
}

export async function confirmSignUp(ctx) {
  const pending = await redeemCode(ctx, 'signUp');
  if (!pending) return invalid({ code: 'wrong_code' });
  // The app sends the password again, so that even a code from a stranger's sign-up sets the owner's password.
  const passwordHash = ctx.prepared ?? pending.passwordHash;
  const user = { email: ctx.body.email, displayName: pending.displayName, passwordHash, createdAt: ctx.now };
  const { id } = await ctx.db.one(sql`insert into users ${valuesOf(user)} returning id`);
  return startSession(ctx, id);
}

export async function checkCredentials(ctx) {
  const user = await findUser(ctx, ctx.body.email);
  // An unknown address costs a hash too, so that timing does not reveal it.
  if (!user) await hashGivenPassword(ctx);
  else if (await verify(user.passwordHash, ctx.body.password.normalize())) return user;
  throw new Refusal('wrong_credentials');
}

export async function signIn(ctx) {
  const { id, passwordHash } = ctx.prepared;
  // A reset may have ended every sign-in since the password was checked.
  const unchanged = await ctx.db.one(
    sql`select id from users where id = ${id} and password_hash = ${passwordHash} for share`,
  );
  if (!unchanged) throw new Refusal('wrong_credentials');
  await forgetAttempts(ctx, LIMITS.signIns);
  return startSession(ctx, id);
}

export async function signOut(ctx) {
  await endSession(ctx);
}

export async function changePassword({ db, user, body, prepared, tokenHash }) {
  const { passwordHash } = await db.one(sql`select password_hash from users where id = ${user.id} for no key update`);
  if (!(await verify(passwordHash, body.currentPassword.normalize())))
    throw invalid({ currentPassword: 'wrong_password' });
  await db.run(sql`update users set password_hash = ${prepared} where id = ${user.id}`);
  await db.run(sql`delete from sessions where user_id = ${user.id} and token_hash <> ${tokenHash}`);
}

export async function forgotPassword(ctx) {
  const { email } = ctx.body;
  const code = await issueCode(ctx, { email, purpose: 'reset' });
  if (await findUser(ctx, email)) await queueAccountMail(ctx, email, 'reset', { code });
}

export async function resetPassword(ctx) {
  const user =
    (await redeemCode(ctx, 'reset')) &&
    (await ctx.db.one(
      sql`update users set password_hash = ${ctx.prepared} where email = ${ctx.body.email} returning id`,
    ));
  if (!user) return invalid({ code: 'wrong_code' });
  await endSessionsOf(ctx, user.id);
  await forgetAttempts(ctx, LIMITS.signIns);
  return startSession(ctx, user.id);
}
