import { appointmentTitle, isCancelled, placeOf } from '@linteau/core/agenda/appointments.js';
import { addDays, localDate, startOfDay } from '@linteau/core/dates.js';
import { changedFields } from '@linteau/core/edits.js';
import { formatPhone, propertyTitle } from '@linteau/core/format.js';

const DAYS = { back: 30, ahead: 365 };

function periodCopied({ timeZone }) {
  const today = localDate(new Date(), timeZone);
  return { from: addDays(today, -DAYS.back), to: addDays(today, DAYS.ahead) };
}

// In the agency's language, so that two phones on one cloud calendar agree.
function eventOf(appointment, mark, { language }) {
  const { start, end, contact, property, note } = appointment;
  const lines = [
    contact && [contact.name, contact.phone && formatPhone(contact.phone)].filter(Boolean).join(', '),
    property && `${propertyTitle(property, language)} (${property.reference})`,
    note,
    mark,
  ];
  return {
    title: appointmentTitle(appointment, language),
    start,
    end,
    location: placeOf(appointment),
    notes: lines.filter(Boolean).join('\n'),
  };
}

/** How appointments become events. An event's mark is the last line of its notes. */
export const calendarCopies = ({ calendar }, agency) => ({
  phone: calendar,
  resource: 'appointments',
  filters: periodCopied(agency),
  markOf: ({ notes }) => notes.trimEnd().split('\n').at(-1),
  wanted: (appointments) => appointments.filter((appointment) => !isCancelled(appointment)),
  isPast: ({ end }) => end <= startOfDay(periodCopied(agency).from, agency.timeZone),

  async write(appointment, mark, copy) {
    const event = eventOf(appointment, mark, agency);
    const zoned = { ...event, timeZone: agency.timeZone };
    if (!copy) await calendar.create(zoned);
    else if (Object.keys(changedFields(copy, event)).length > 0) await calendar.update(copy.deviceEventId, zoned);
  },

  remove: ({ deviceEventId }) => calendar.remove(deviceEventId),
});
