import AppointmentFormScreen from './AppointmentFormScreen.js';
import AppointmentScreen from './AppointmentScreen.js';
import { AppointmentsPane, BookAction, bookingOf } from './Booking.js';
import CalendarScreen from './CalendarScreen.js';
import { CALENDAR_LOOK, TodaysAppointments, useAppointmentCount } from './TodaysAppointments.js';

const TAB = { name: 'appointments', title: 'calendar.appointments', Pane: AppointmentsPane };

const IN_HISTORY = {
  ...CALENDAR_LOOK,
  detail: ({ kind, start, outcome }, { label, moment }) =>
    [label('appointmentKind', kind), moment(start), outcome && label('appointmentOutcome', outcome)]
      .filter(Boolean)
      .join(' · '),
};

export default {
  tabs: [{ order: 4, name: 'Calendar', title: 'calendar.title', icon: 'calendar', Screen: CalendarScreen }],
  screens: { Appointment: AppointmentScreen, AppointmentForm: AppointmentFormScreen },
  records: [{ resource: 'appointments', screen: 'Appointment', form: 'AppointmentForm' }],
  quickActions: [
    { order: 4, title: 'today.add.appointment', hint: 'calendar.book', ...CALENDAR_LOOK, opens: bookingOf() },
  ],
  todayFigures: [
    {
      order: 1,
      title: 'calendar.todayCount',
      ...CALENDAR_LOOK,
      count: useAppointmentCount,
      opens: ['Calendar', { view: 'day', mine: true }],
    },
  ],
  todaySections: [{ order: 20, Section: TodaysAppointments }],
  contactActions: [{ order: 30, Action: BookAction }],
  propertyActions: [{ order: 10, Action: BookAction }],
  matchActions: [
    {
      order: 10,
      title: 'calendar.bookViewing',
      ...CALENDAR_LOOK,
      opens: ({ contactId, propertyId }) => bookingOf({ kind: 'viewing', contactId, propertyId }),
    },
  ],
  appointmentActions: [
    {
      order: 90,
      title: 'calendar.bookAgain',
      ...CALENDAR_LOOK,
      when: ({ outcome }) => Boolean(outcome),
      opens: ({ kind, title, place, contactId, propertyId }) =>
        bookingOf({ kind, title, place, contactId, propertyId }),
    },
  ],
  contactTabs: [{ ...TAB, order: 35 }],
  propertyTabs: [{ ...TAB, order: 45 }],
  historyKinds: [
    { kind: 'appointment.booked', title: 'calendar.events.booked', ...IN_HISTORY },
    { kind: 'appointment.moved', title: 'calendar.events.moved', ...IN_HISTORY },
    { kind: 'appointment.changed', title: 'calendar.events.changed', ...IN_HISTORY },
    { kind: 'appointment.closed', title: 'calendar.events.closed', ...IN_HISTORY },
  ],
};
