import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { freshEmail, TEST_PASSWORD } from '../../dev/backend/people.js';
import { sql } from '../../server/platform/sql.js';
import { assertHas, assertInvalid, assertRefused } from '../support/assertions.js';
import { openTestWorld } from '../support/world.js';

const world = await openTestWorld();
const { stranger } = world;

async function startSignUp(email, password = TEST_PASSWORD) {
  await stranger.post('/auth/sign-up', { email, password, displayName: 'Camille Martin' });
  return world.codeSentTo(email.trim().toLowerCase());
}
const confirm = (body) => stranger.attempt.post('/auth/confirm', body);
const signIn = (email, password) => stranger.attempt.post('/auth/sign-in', { email, password });
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

test('an account works only once confirmed, whatever the case of its address', async () => {
  const email = freshEmail();
  const code = await startSignUp(` ${email.toUpperCase()} `);
  await assertRefused(signIn(email, TEST_PASSWORD), 401, 'wrong_credentials');
  assert.equal((await confirm({ email, code })).status, 200);
  await assertInvalid(confirm({ email, code }), 'code');
  assertHas(await world.signIn(email), { member: null, agency: null });
});

test('a code dies after five wrong tries, or after 15 minutes', async () => {
  const [guessed, late] = [freshEmail(), freshEmail()];
  const code = await startSignUp(guessed);
  await Promise.all(
    [1, 2, 3, 4, 5].map(() => assertInvalid(confirm({ email: guessed, code: otherThan(code) }), 'code')),
  );
  await assertInvalid(confirm({ email: guessed, code }), 'code');

  const lateCode = await startSignUp(late);
  world.advance(15, 'minute');
  await assertInvalid(confirm({ email: late, code: lateCode }), 'code');
});

test('a stranger’s sign-up never sets the owner’s password', async () => {
  const email = freshEmail();
  await startSignUp(email, 'the stranger, before');
  const code = await startSignUp(email);
  await startSignUp(email, 'the stranger, after');
  await confirm({ email, code });
  assert.equal((await signIn(email, TEST_PASSWORD)).status, 200);

  const misled = freshEmail();
  await confirm({ email: misled, code: await startSignUp(misled, 'the stranger, after'), password: TEST_PASSWORD });
  await assertRefused(signIn(misled, 'the stranger, after'), 401, 'wrong_credentials');
});

test('no answer tells whether an address has an account', async () => {
  const { email } = await world.newUser();
  for (const [url, body] of [
    ['/auth/sign-up', { password: 'another password', displayName: 'X' }],
    ['/auth/sign-in', { password: 'a wrong password' }],
    ['/auth/forgot-password', {}],
    ['/auth/reset-password', { code: '000000', password: 'another password' }],
  ]) {
    const [known, unknown] = await Promise.all(
      [email, freshEmail()].map((address) => stranger.attempt.post(url, { ...body, email: address })),
    );
    assert.deepEqual([known.status, known.body], [unknown.status, unknown.body]);
  }
  assert.equal((await signIn(email, TEST_PASSWORD)).status, 200);
});

test('a reset sets the password and ends earlier sign-ins', async () => {
  const user = await world.newUser();
  await stranger.post('/auth/forgot-password', { email: user.email });
  await stranger.post('/auth/reset-password', {
    email: user.email,
    code: await world.codeSentTo(user.email),
    password: 'a new password',
  });
  await assertRefused(user.attempt.get('/me'), 401, 'sign_in_required');
  await assertRefused(signIn(user.email, TEST_PASSWORD), 401, 'wrong_credentials');
  assert.equal((await signIn(user.email, 'a new password')).status, 200);
});

test('ten wrong passwords lock an address for a quarter of an hour', async () => {
  const { email } = await world.newUser();
  await Promise.all(Array.from({ length: 10 }, () => signIn(email, 'a wrong password')));
  await assertRefused(signIn(email, TEST_PASSWORD), 429, 'too_many_attempts');
  world.advance(15, 'minute');
  assert.equal((await signIn(email, TEST_PASSWORD)).status, 200);
});

test('a token ends on sign-out, or after 60 days unused', async () => {
  const [leaver, regular, absent] = [await world.newUser(), await world.newUser(), await world.newUser()];
  await leaver.post('/auth/sign-out');
  await assertRefused(leaver.attempt.get('/me'), 401, 'sign_in_required');
  world.advance(40, 'day');
  await regular.get('/me');
  world.advance(21, 'day');
  assert.equal((await regular.attempt.get('/me')).status, 200);
  await assertRefused(absent.attempt.get('/me'), 401, 'sign_in_required');
});

test('whoever creates an agency manages it, with the same token', async () => {
  const user = await world.newUser();
  await assertRefused(user.attempt.get('/properties'), 403, 'agency_required');
  const headers = { 'x-request-id': randomUUID() };
  const agency = await user.post('/agencies', { name: 'Agence du Port' }, headers);
  assertHas(agency, { timeZone: 'Europe/Paris', language: 'fr', firstMandateNumber: 1 });
  assert.equal((await user.get('/me')).member.role, 'manager');
  assert.deepEqual(await user.post('/agencies', { name: 'Agence du Port' }, headers), agency);
  await assertRefused(user.attempt.post('/agencies', { name: 'Another' }), 409, 'already_member');
});

test('an invite gives its role once, for seven days, however it is typed', async () => {
  const manager = await world.newManager();
  const [first, second] = [await world.newUser(), await world.newUser()];
  const invite = async ({ email }) =>
    manager.post('/invites', { email, role: 'agent' }).then(() => world.codeSentTo(email));

  const code = await invite(first);
  assertHas(await first.post('/invites/accept', { code: ` ${code.toLowerCase().replace('-', ' ')}` }), {
    role: 'agent',
    agencyId: manager.agency.id,
  });
  assert.equal((await first.get('/me')).agency.websiteFeedToken, undefined);
  await assertInvalid(second.attempt.post('/invites/accept', { code }), 'code');

  const lateCode = await invite(second);
  world.advance(7, 'day');
  await assertInvalid(second.attempt.post('/invites/accept', { code: lateCode }), 'code');
});

test('neither the database nor the log holds a password, a code or a token', async () => {
  const email = freshEmail();
  const once = () => ({ 'x-request-id': randomUUID() });
  await stranger.post('/auth/sign-up', { email, password: TEST_PASSWORD, displayName: 'X' }, once());
  const dump = async () =>
    JSON.stringify(
      await world.db.one(sql`select
      (select json_agg(t) from users t) a, (select json_agg(t) from sessions t) b, (select json_agg(t) from mailed_codes t) c,
      (select json_agg(t) from account_mails t) d, (select json_agg(t) from request_answers t) e`),
    );
  const whileWaiting = await dump();
  const code = await world.codeSentTo(email);
  const { token } = await stranger.post('/auth/confirm', { email, code }, once());

  const stored = whileWaiting + (await dump());
  assert.doesNotMatch(stored, new RegExp(`\\b${code}\\b|${token}|${TEST_PASSWORD}`));
  assert.doesNotMatch(JSON.stringify(world.logs), new RegExp(`${token}|${TEST_PASSWORD}|example\\.org`));
});
