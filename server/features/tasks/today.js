import { z } from 'zod';
import { dueBounds, isDueIn, taskAnswer, TODAY_GROUPS } from '@linteau/core/agenda/tasks.js';
import { countUpTo100, join, raw, sql } from '../../platform/sql.js';
import { isDueWithin, TASK_COLUMNS } from './queries.js';

// For each group, so that a backlog of overdue tasks cannot hide today's.
const SHOWN = 20;

async function read({ db, agency, member, today }) {
  const bounds = dueBounds(today, agency.timeZone);
  const tasksOf = (group) =>
    sql`tasks t where t.agency_id = ${agency.id} and t.assignee_id = ${member.id} and t.state = 'open' ${isDueWithin(bounds[group])}`;
  const firstOf = (group) =>
    sql`(select ${TASK_COLUMNS} from ${tasksOf(group)} order by t.due_at, t.id limit ${raw(String(SHOWN))})`;
  const tasks = await db.all(sql`${join(TODAY_GROUPS.map(firstOf), ' union all ')} order by due_at, id`);

  const taskCounts = {};
  for (const group of TODAY_GROUPS) {
    const shown = tasks.filter((task) => isDueIn(task, bounds[group])).length;
    taskCounts[group] = shown < SHOWN ? shown : (await db.one(sql`select ${countUpTo100(tasksOf(group))}`)).count;
  }
  return { tasks, taskCounts };
}

export const tasksToday = {
  fields: { tasks: z.array(taskAnswer), taskCounts: z.record(z.enum(TODAY_GROUPS), z.int()) },
  read,
};
