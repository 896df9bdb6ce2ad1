import TaskAction from './TaskAction.js';
import TaskFormScreen from './TaskFormScreen.js';
import TaskScreen from './TaskScreen.js';
import TasksScreen from './TasksScreen.js';
import { TASK_LOOK, TodaysTasks, useDueCount } from './TodaysTasks.js';

export default {
  screens: { Tasks: TasksScreen, Task: TaskScreen, TaskForm: TaskFormScreen },
  records: [{ resource: 'tasks', screen: 'Task', form: 'TaskForm' }],
  moreTiles: [{ order: 5, title: 'tasks.title', hint: 'tasks.hint', ...TASK_LOOK, opens: ['Tasks'] }],
  todayFigures: [
    { order: 2, title: 'tasks.dueCount', ...TASK_LOOK, count: useDueCount, opens: ['Tasks', { due: 'byToday' }] },
  ],
  propertyActions: [{ order: 40, Action: TaskAction }],
  appointmentActions: [
    {
      order: 80,
      title: 'tasks.new',
      ...TASK_LOOK,
      when: ({ outcome }) => Boolean(outcome),
      opens: ({ contactId, propertyId }) => ['TaskForm', { defaults: { contactId, propertyId } }],
    },
  ],
  todaySections: [{ order: 30, Section: TodaysTasks }],
};
