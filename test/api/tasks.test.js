import assert from 'node:assert/strict';
import { test } from 'node:test';
import { closeTask, ensureTask } from '../../server/features/tasks/automatic.js';
import { inAgency } from '../../server/platform/context.js';
import { openTestWorld } from '../support/world.js';

const world = await openTestWorld();
const eventsOf = ({ history }) => history.map(({ event }) => event);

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
