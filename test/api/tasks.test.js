import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, instantAt, localDate } from '@linteau/core/dates.js';
import { closeTask, ensureTask } from '../../server/features/tasks/automatic.js';
import { inAgency } from '../../server/platform/context.js';
import { assertHas, assertInvalid, assertRefused } from '../support/assertions.js';
import { addAvailableFlat, addMandate } from '../support/records.js';
import { openTestWorld } from '../support/world.js';

const PARIS = 'Europe/Paris';
const world = await openTestWorld();
world.setClock('2030-01-07T09:00:00Z');

const day = (offset) => addDays(localDate(world.now(), PARIS), offset);
const eventsOf = ({ history }) => history.map(({ event }) => event);

async function tasksOf(client, sourceRef) {
  await world.settle();
  return client.list(`/tasks?sourceRef=${sourceRef}`);
}

async function mandateEndingIn(days, client) {
  const property = await addAvailableFlat(client, {}, { endDate: day(days) });
  const { id } = property.mandate;
  return { property, url: `/mandates/${id}`, tasks: (step = 'expiry') => tasksOf(client, `mandates:${id}:${step}`) };
}

test('a source has one task, which moves and closes with it and keeps what the agent changed', async () => {
  const manager = await world.newManager();
  const asked = {
    sourceRef: 'ads:1',
    title: 'Rappeler',
    dueAt: '2030-01-10T08:00:00.000Z',
    assigneeId: manager.member.id,
  };
  const ensure = (changes, options) =>
    inAgency(world.services, manager.agency.id, (ctx) => ensureTask(ctx, { ...asked, ...changes }, options));
  await Promise.all([ensure(), ensure()]);
  const [task, ...others] = await manager.list('/tasks');
  assert.deepEqual([task.auto, others], [true, []]);
  const read = () => manager.get(`/tasks/${task.id}`);

  await manager.patch(`/tasks/${task.id}`, { dueAt: '2030-01-12T08:00:00Z' });
  await ensure();
  assert.equal((await read()).dueAt, '2030-01-12T08:00:00.000Z');
  await ensure({ dueAt: '2030-01-11T08:00:00.000Z' });
  await inAgency(world.services, manager.agency.id, (ctx) => closeTask(ctx, 'ads:1', 'done'));
  await ensure();
  assert.deepEqual(eventsOf(await read()), ['created', 'postponed', 'broughtForward', 'done']);
  await ensure({ dueAt: '2030-02-01T08:00:00.000Z' }, { reopen: true });
  assert.deepEqual(eventsOf(await read()).slice(4), ['postponed', 'reopened']);
});

test('only its agent, its author and managers change a task, and a handover moves the open ones', async () => {
  const manager = await world.newManager();
  const [alex, sam] = [await world.newColleague(manager), await world.newColleague(manager)];
  const add = () => alex.post('/tasks', { title: 'Rappeler', dueAt: world.now() });
  const [open, closed] = [await add(), await add()];
  await assertRefused(sam.attempt.patch(`/tasks/${open.id}`, { state: 'done' }), 403, 'not_owner');
  await assertInvalid(alex.attempt.patch(`/tasks/${open.id}`, { assigneeId: open.id }), 'assigneeId');
  await alex.patch(`/tasks/${closed.id}`, { state: 'cancelled' });

  await manager.post(`/members/${alex.member.id}/handover`, { toMemberId: sam.member.id });
  const [moved, ...others] = await sam.list('/tasks?mine=true');
  assert.deepEqual([moved.id, others], [open.id, []]);
  assertHas(moved.history[1], {
    event: 'assigned',
    from: alex.member.id,
    to: sam.member.id,
    authorName: 'Camille Martin',
  });
});

test('a mandate with under 30 days left has its task at once, which follows its end date and its agent', async () => {
  const manager = await world.newManager();
  const agent = await world.newColleague(manager);
  const { property, url, tasks } = await mandateEndingIn(10, manager);
  await world.runDaily();
  assertHas((await tasks())[0], { title: 'Le mandat n° 1 expire le 17 janvier 2030', auto: true });
  assert.deepEqual((await manager.get('/today')).taskCounts, { overdue: 0, today: 1, week: 0 });

  await manager.post(`${url}/amendments`, { endDate: day(100) });
  await manager.patch(`/properties/${property.id}`, { ownerMemberId: agent.member.id });
  assertHas((await tasks())[0], {
    dueAt: instantAt(day(70), '09:00', PARIS),
    assigneeId: agent.member.id,
    state: 'open',
  });

  await manager.patch(url, { status: 'cancelled', cancelReason: 'Retrait' });
  assert.deepEqual(
    (await tasks()).map(({ state }) => state),
    ['cancelled'],
  );
  assertHas((await tasks('ended'))[0], { state: 'open', assigneeId: agent.member.id });
  await addMandate(manager, property);
  assertHas((await tasks('ended'))[0], { state: 'done' });
});

test('a renewal or a sale closes the task of a mandate’s end', async () => {
  const manager = await world.newManager();
  const [renewed, sold] = [await mandateEndingIn(5, manager), await mandateEndingIn(5, manager)];
  await world.settle();
  await addMandate(manager, renewed.property, { startDate: day(6) });
  await manager.patch(`/properties/${sold.property.id}`, { status: 'sold' });
  assert.deepEqual(
    [...(await renewed.tasks()), ...(await sold.tasks())].map(({ state }) => state),
    ['done', 'cancelled'],
  );
});

test('a signing has one task, due the day before, which moves, closes and comes back with it', async () => {
  const manager = await world.newManager();
  const on = (offset) => ({
    start: instantAt(day(offset), '15:00', PARIS),
    end: instantAt(day(offset), '16:00', PARIS),
  });
  const { id } = await manager.post('/appointments', { kind: 'signing', ...on(3) });
  for (const edit of [{ note: 'Clés' }, on(5), { outcome: 'cancelled' }, { outcome: null }, { outcome: 'done' }])
    await manager.patch(`/appointments/${id}`, edit);
  const [task, ...others] = await manager.list('/tasks');
  assert.deepEqual([task.dueAt, others], [instantAt(day(4), '09:00', PARIS), []]);
  assert.deepEqual(eventsOf(task), ['created', 'edited', 'postponed', 'cancelled', 'reopened', 'done']);
});

test('the daily job makes a mandate’s task 30 days before its end, once, and the expiry replaces it', async () => {
  const manager = await world.newManager();
  const { tasks } = await mandateEndingIn(31, manager);
  const statesAfter = async (days) => {
    world.advance(days, 'day');
    await world.runDaily();
    return [...(await tasks()), ...(await tasks('ended'))].map(({ state }) => state);
  };
  assert.deepEqual(await statesAfter(0), []);
  assert.deepEqual(await statesAfter(1), ['open']);
  assert.deepEqual(await statesAfter(1), ['open']);
  assert.deepEqual(await statesAfter(30), ['cancelled', 'open']);
});
