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
  todaySections: [{ order: 30, Section: TodaysTasks }],
};
