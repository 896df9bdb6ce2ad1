import { editTask, followingTask, newTask, withHistory } from '@linteau/core/agenda/tasks.js';
import { sql } from '../../platform/sql.js';
import { requireActiveMember } from '../accounts/members.js';
import { getTask, insertTask, writeTask } from './queries.js';

export async function createTask(ctx, input) {
  await requireActiveMember(ctx, 'assigneeId', input.assigneeId);
  return insertTask(ctx, newTask(input, ctx));
}

export async function updateTask(ctx, id, edit) {
  const before = await getTask(ctx, id, { lock: true });
  const changes = editTask(before, edit, ctx);
  await requireActiveMember(ctx, 'assigneeId', changes.assigneeId);
  const task = Object.keys(changes).length > 0 ? await writeTask(ctx, id, changes) : before;
  if (edit.next) await createTask(ctx, followingTask(task, edit.next));
  return task;
}

export function handOverTasks(ctx, { fromId, toId }) {
  const { history } = withHistory({ assigneeId: fromId, history: [] }, { assigneeId: toId }, ctx);
  return ctx.db.run(sql`
    update tasks set assignee_id = ${toId}, history = history || ${JSON.stringify(history)}::jsonb
    where agency_id = ${ctx.agency.id} and assignee_id = ${fromId} and state = 'open'`);
}
