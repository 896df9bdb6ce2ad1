import { taskAnswer, taskEdit, taskInput, taskQuery } from '@linteau/core/agenda/tasks.js';
import { pageOf } from '@linteau/core/fields.js';
import { touches } from '../../platform/events.js';
import { followAmendment, followMandateEnd, reviewMandateTasks, warnOfExpiries } from './mandateTasks.js';
import { getTask, listTasks } from './queries.js';
import { createTask, handOverTasks, updateTask } from './service.js';
import { tasksToday } from './today.js';

export default {
  today: [tasksToday],
  daily: [warnOfExpiries],
  handover: [handOverTasks],
  reactions: [
    {
      name: 'reviewMandateTasks',
      on: ['mandate.entered', 'mandate.cancelled', 'mandate.expired'],
      run: reviewMandateTasks,
    },
    {
      name: 'followSaleOrTransfer',
      on: ['property.changed'],
      when: touches('status', 'ownerMemberId'),
      run: reviewMandateTasks,
    },
    { name: 'moveExpiryTask', on: ['mandate.amended'], when: touches('endDate'), run: followAmendment },
    { name: 'followMandateEnd', on: ['property.mandateEnded'], run: followMandateEnd },
  ],
  routes: [
    {
      method: 'GET',
      url: '/tasks',
      summary: 'Tasks, soonest first; closed ones latest first',
      query: taskQuery,
      answer: pageOf(taskAnswer),
      handler: listTasks,
    },
    {
      method: 'POST',
      url: '/tasks',
      summary: 'Adds a task',
      status: 201,
      body: taskInput,
      answer: taskAnswer,
      handler: (ctx) => createTask(ctx, ctx.body),
    },
    {
      method: 'GET',
      url: '/tasks/:id',
      summary: 'One task, with its history',
      answer: taskAnswer,
      handler: (ctx) => getTask(ctx, ctx.params.id),
    },
    {
      method: 'PATCH',
      url: '/tasks/:id',
      summary: 'Changes, finishes or cancels a task, and may book the next',
      body: taskEdit,
      answer: taskAnswer,
      handler: (ctx) => updateTask(ctx, ctx.params.id, ctx.body),
    },
  ],
};
