import { z } from 'zod';
import {
  appointmentAnswer,
  appointmentEdit,
  appointmentInput,
  appointmentQuery,
  busyDayAnswer,
  busyDayQuery,
} from '@linteau/core/agenda/appointments.js';
import { pageOf } from '@linteau/core/fields.js';
import { getAppointment, listAppointments, listBusyDays, todaysAppointments } from './queries.js';
import { bookAppointment, handOverAppointments, updateAppointment } from './service.js';

export default {
  today: [
    {
      fields: { appointments: z.array(appointmentAnswer), unreportedViewings: z.array(appointmentAnswer) },
      read: todaysAppointments,
    },
  ],
  handover: [handOverAppointments],
  routes: [
    {
      method: 'GET',
      url: '/appointments',
      summary: 'Appointments, earliest first. `from` and `to` are the agency’s days',
      query: appointmentQuery,
      answer: pageOf(appointmentAnswer),
      handler: listAppointments,
    },
    {
      method: 'POST',
      url: '/appointments',
      summary: 'Books an appointment',
      status: 201,
      body: appointmentInput,
      answer: appointmentAnswer,
      handler: (ctx) => bookAppointment(ctx, ctx.body),
    },
    {
      method: 'GET',
      url: '/appointments/:id',
      summary: 'One appointment',
      answer: appointmentAnswer,
      handler: (ctx) => getAppointment(ctx, ctx.params.id),
    },
    {
      method: 'PATCH',
      url: '/appointments/:id',
      summary: 'Changes an appointment, or gives it an outcome',
      body: appointmentEdit,
      answer: appointmentAnswer,
      handler: (ctx) => updateAppointment(ctx, ctx.params.id, ctx.body),
    },
    {
      method: 'GET',
      url: '/appointment-days',
      summary: 'How many appointments each agent has on each day',
      query: busyDayQuery,
      answer: pageOf(busyDayAnswer),
      handler: listBusyDays,
    },
  ],
};
