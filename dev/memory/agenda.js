import {
  appointmentEdit,
  appointmentInput,
  appointmentQuery,
  awaitsOutcome,
  busyDayQuery,
  editAppointment,
  fallsIn,
  isCancelled,
  newAppointment,
  OUTCOME_DAYS,
} from '@linteau/core/agenda/appointments.js';
import { linkedContact, linkedProperty } from '@linteau/core/agenda/links.js';
import { daysOf, spanOf } from '@linteau/core/agenda/periods.js';
import {
  dueBounds,
  editTask,
  followingTask,
  isDueIn,
  newTask,
  taskEdit,
  taskInput,
  taskQuery,
  TODAY_GROUPS,
} from '@linteau/core/agenda/tasks.js';
import { addDays, startOfDay } from '@linteau/core/dates.js';
import { activityChanges } from '@linteau/core/contacts.js';
import { found, invalid } from '@linteau/core/refusal.js';
import { pageOf, put, recordsOf } from './records.js';

const by = (field) => (left, right) => left[field].localeCompare(right[field]);

function withLinks(ctx, record) {
  function linked(field, table, schema) {
    if (!record[field]) return null;
    if (!ctx.own(table).has(record[field])) throw invalid({ [field]: 'unknown_record' });
    return schema.parse(ctx.own(table).get(record[field]));
  }
  return {
    ...record,
    contact: linked('contactId', 'contacts', linkedContact),
    property: linked('propertyId', 'properties', linkedProperty),
  };
}

const store = (ctx, table, record) => put(ctx, table, withLinks(ctx, { ...record, agencyId: ctx.agency.id }));
const theRecord = (table) => (ctx) => withLinks(ctx, found(ctx.own(table).get(ctx.params.id)));

function change(ctx, table, edit) {
  const record = theRecord(table)(ctx);
  return store(ctx, table, { ...record, ...edit(record, ctx.body, ctx) });
}

function tasksOf(ctx, { state, due, mine, assigneeId, contactId, propertyId }) {
  return recordsOf(ctx, 'tasks', { state, assigneeId: mine ? ctx.member.id : assigneeId, contactId, propertyId })
    .filter((task) => !due || isDueIn(task, dueBounds(ctx.today, ctx.agency.timeZone)[due]))
    .map((task) => withLinks(ctx, task))
    .sort(by('dueAt'));
}

function updateTask(ctx) {
  const task = change(ctx, 'tasks', editTask);
  if (ctx.body.next) store(ctx, 'tasks', newTask(followingTask(task, ctx.body.next), ctx));
  return task;
}

function appointmentsOf(ctx, { from = '1970-01-01', to = '2199-01-01', mine, memberId, contactId, propertyId }) {
  return recordsOf(ctx, 'appointments', { memberId: mine ? ctx.member.id : memberId, contactId, propertyId })
    .filter((appointment) => fallsIn(appointment, spanOf({ from, to }, ctx.agency.timeZone)))
    .map((appointment) => withLinks(ctx, appointment))
    .sort(by('start'));
}

const keptOn = (ctx, date, filters) =>
  appointmentsOf(ctx, { from: date, to: date, ...filters }).filter((appointment) => !isCancelled(appointment));

function book(ctx) {
  const appointment = store(ctx, 'appointments', newAppointment(ctx.body, ctx));
  const contact = ctx.own('contacts').get(appointment.contactId);
  if (contact) put(ctx, 'contacts', { ...contact, ...activityChanges(contact, appointment.start, ctx) });
  return appointment;
}

function busyDays(ctx) {
  const items = daysOf(ctx.query).flatMap((date) => {
    const agents = keptOn(ctx, date).map(({ memberId }) => memberId);
    return [...new Set(agents)].map((memberId) => ({
      date,
      memberId,
      count: agents.filter((id) => id === memberId).length,
    }));
  });
  return { items, nextCursor: null };
}

function readToday(ctx) {
  const groups = TODAY_GROUPS.map((due) => [due, tasksOf(ctx, { due, mine: true, state: 'open' })]);
  return {
    tasks: groups.flatMap(([, tasks]) => tasks),
    taskCounts: Object.fromEntries(groups.map(([due, tasks]) => [due, tasks.length])),
    appointments: keptOn(ctx, ctx.today, { mine: true }),
    unreportedViewings: appointmentsOf(ctx, {
      mine: true,
      from: addDays(ctx.today, -OUTCOME_DAYS),
      to: ctx.today,
    }).filter((appointment) => awaitsOutcome(appointment, startOfDay(ctx.today, ctx.agency.timeZone))),
  };
}

export default {
  today: [readToday],
  routes: [
    { method: 'GET', url: '/tasks', query: taskQuery, handler: (ctx) => pageOf(ctx, tasksOf(ctx, ctx.query)) },
    {
      method: 'POST',
      url: '/tasks',
      status: 201,
      body: taskInput,
      handler: (ctx) => store(ctx, 'tasks', newTask(ctx.body, ctx)),
    },
    { method: 'GET', url: '/tasks/:id', handler: theRecord('tasks') },
    { method: 'PATCH', url: '/tasks/:id', body: taskEdit, handler: updateTask },
    {
      method: 'GET',
      url: '/appointments',
      query: appointmentQuery,
      handler: (ctx) => pageOf(ctx, appointmentsOf(ctx, ctx.query)),
    },
    { method: 'POST', url: '/appointments', status: 201, body: appointmentInput, handler: book },
    { method: 'GET', url: '/appointments/:id', handler: theRecord('appointments') },
    {
      method: 'PATCH',
      url: '/appointments/:id',
      body: appointmentEdit,
      handler: (ctx) => change(ctx, 'appointments', editAppointment),
    },
    { method: 'GET', url: '/appointment-days', query: busyDayQuery, handler: busyDays },
  ],
};
