import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TEST_PASSWORD } from '../../dev/backend/people.js';
import { assertHas, assertInvalid, assertRefused } from '../support/assertions.js';
import { addFlat, addSeller } from '../support/records.js';
import { openTestWorld } from '../support/world.js';

const world = await openTestWorld();
const urlOf = ({ member }) => `/members/${member.id}`;

test('the last active manager stays, even when two demote each other at once', async () => {
  const manager = await world.newManager();
  for (const edit of [{ role: 'agent' }, { active: false }])
    await assertRefused(manager.attempt.patch(urlOf(manager), edit), 409, 'last_manager');
  const second = await world.newColleague(manager, { role: 'manager' });
  await Promise.all([
    manager.attempt.patch(urlOf(second), { role: 'agent' }),
    second.attempt.patch(urlOf(manager), { role: 'agent' }),
  ]);
  assert.deepEqual((await manager.list('/members')).map(({ role }) => role).sort(), ['agent', 'manager']);
});

test('a handover moves open work with its history, and ends the leaver’s sign-ins', async () => {
  const manager = await world.newManager();
  const [leaver, heir] = [await world.newColleague(manager), await world.newColleague(manager)];
  const [open, sold, contact] = [
    await addFlat(leaver),
    await addFlat(leaver, { status: 'sold' }),
    await addSeller(leaver),
  ];
  await manager.post(`${urlOf(leaver)}/handover`, { toMemberId: heir.member.id, deactivate: true });

  const owners = await Promise.all(
    [`/properties/${open.id}`, `/properties/${sold.id}`, `/contacts/${contact.id}`].map(
      async (url) => (await heir.get(url)).ownerMemberId,
    ),
  );
  assert.deepEqual(owners, [heir.member.id, leaver.member.id, heir.member.id]);
  assert.deepEqual((await heir.list(`/events?contactId=${contact.id}`))[0].data.changes, {
    ownerMemberId: { from: leaver.member.id, to: heir.member.id },
  });
  await assertRefused(leaver.attempt.get('/me'), 401, 'sign_in_required');
  await assertInvalid(
    heir.attempt.patch(`/contacts/${contact.id}`, { ownerMemberId: leaver.member.id }),
    'ownerMemberId',
  );
});

test('changing the password needs the current one, and ends only the other sign-ins', async () => {
  const manager = await world.newManager();
  const elsewhere = await world.signIn(manager.email);
  const password = 'un nouveau mot de passe';
  await assertInvalid(
    manager.attempt.post('/auth/change-password', { currentPassword: 'wrong', password }),
    'currentPassword',
  );
  await manager.post('/auth/change-password', { currentPassword: TEST_PASSWORD, password });
  await assertRefused(elsewhere.attempt.get('/me'), 401, 'sign_in_required');
  assert.ok((await world.stranger.post('/auth/sign-in', { email: manager.email, password })).token);
  assertHas(await manager.patch('/me', { displayName: 'Camille Roy', phone: '06 39 98 00 01', role: 'agent' }), {
    phone: '+33639980001',
    role: 'manager',
  });
  assert.equal((await manager.get('/me')).user.displayName, 'Camille Roy');
});

test('resending an invite kills its first code, and revoking kills the second', async () => {
  const [manager, guest] = [await world.newManager(), await world.newUser()];
  const invite = async () => ({
    ...(await manager.post('/invites', { email: guest.email })),
    code: await world.codeSentTo(guest.email),
  });
  const [first, second] = [await invite(), await invite()];
  await assertInvalid(guest.attempt.post('/invites/accept', first), 'code');
  await manager.delete(`/invites/${second.id}`);
  await assertInvalid(guest.attempt.post('/invites/accept', second), 'code');
});
