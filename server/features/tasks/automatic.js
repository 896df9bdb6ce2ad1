import { MAX_TASK_TITLE, newTask, withHistory } from '@linteau/core/agenda/tasks.js';
import { changedFields } from '@linteau/core/edits.js';
import { shorten } from '@linteau/core/listing/shorten.js';
import { memberOrManager } from '../accounts/members.js';
import { insertTask, lockTaskOf, writeTask } from './queries.js';

// The history credits automation, even when a member's request set it off.
const asAutomation = (ctx) => ({ ...ctx, member: null });

/**
 * Makes the one task of `sourceRef`, which is `<resource>:<id>[:<step>]`. A repeat brings an open task in line with
 * what the source has changed since. A closed task stays closed, unless `reopen` is set.
 */
export async function ensureTask(ctx, { sourceRef, ...asked }, { reopen = false } = {}) {
  const sourceValues = { ...asked, title: shorten(asked.title, MAX_TASK_TITLE) };
  const values = { ...sourceValues, assigneeId: await memberOrManager(ctx, asked.assigneeId) };
  if (await insertTask(ctx, newTask({ ...values, sourceRef, sourceValues }, asAutomation(ctx)))) return;

  const task = await lockTaskOf(ctx, sourceRef);
  if (task.state !== 'open' && !reopen) return;
  const moved = Object.keys(changedFields(task.sourceValues, sourceValues)).map((field) => [field, values[field]]);
  const wanted = task.state === 'open' ? Object.fromEntries(moved) : { ...values, state: 'open' };
  if (Object.keys(wanted).length === 0) return;
  await writeTask(ctx, task.id, { ...withHistory(task, changedFields(task, wanted), asAutomation(ctx)), sourceValues });
}

/** Ends a source's task as `done` or `cancelled`, if it has an open one. */
export async function closeTask(ctx, sourceRef, state) {
  const task = await lockTaskOf(ctx, sourceRef);
  if (task?.state === 'open') await writeTask(ctx, task.id, withHistory(task, { state }, asAutomation(ctx)));
}
