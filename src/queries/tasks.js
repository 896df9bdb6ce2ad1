import { dueBounds, editTask, followingTask, isDueIn, newTask, TODAY_GROUPS } from '@linteau/core/agenda/tasks.js';
import { cachedRecord } from '../offline/cache.js';
import { overlayList } from '../offline/overlay.js';
import { useInOrderOf, useLinked } from './links.js';
import { useList, useRecord } from './reads.js';
import { useMe, useTodayDate, useWorkspace } from './session.js';
import { useUnsent } from './sync.js';

export const TASK = {
  resource: 'tasks',
  labelOf: ({ title }) => title,
  create: newTask,
  check: editTask,
  remark: 'comment',
};

/** Gives a function that filters tasks as the server will, once it has the queued changes. */
function useSifter() {
  const { member, agency } = useMe();
  const { queryClient } = useWorkspace();
  const bounds = dueBounds(useTodayDate(), agency.timeZone);
  const inOrder = useInOrderOf('dueAt');
  // A next task travels with the one that it follows, so it can be seen before it can be opened.
  const booked = useUnsent()
    .filter(({ resource, body, refusal }) => resource === 'tasks' && body.next && !refusal)
    .map(({ recordId, body }) => ({
      ...followingTask(cachedRecord(queryClient, 'tasks', recordId) ?? { assigneeId: member.id }, body.next),
      state: 'open',
      sync: 'pending',
      isPreview: true,
    }));

  return (tasks, { state, mine, due }) =>
    tasks &&
    inOrder([...tasks, ...booked.filter(({ id }) => !tasks.some((task) => task.id === id))]).filter(
      (task) =>
        task.state === state && (!mine || task.assigneeId === member.id) && (!due || isDueIn(task, bounds[due])),
    );
}

export function useTasks(filters) {
  const query = useList('tasks', filters);
  return { ...query, data: useSifter()(query.data, filters) };
}

export const useTask = (id) => useLinked(useRecord('tasks', id));

/** `{due, tasks, count}` for each of Today's groups. The count includes those that the server left out. */
export function useTodaysTasks({ tasks: items, taskCounts, date }) {
  const sift = useSifter();
  const bounds = dueBounds(date, useMe().agency.timeZone);
  const overlaid = overlayList({ resource: 'tasks', params: {}, items }, useUnsent());
  return TODAY_GROUPS.map((due) => {
    const tasks = sift(overlaid, { state: 'open', mine: true, due });
    return {
      due,
      tasks,
      count: tasks.length + taskCounts[due] - items.filter((task) => isDueIn(task, bounds[due])).length,
    };
  });
}
