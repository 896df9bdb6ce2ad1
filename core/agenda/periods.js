import { addDays, addMonths, daysBetween, instantAt, localDate, localTime, startOfDay } from '../dates.js';
import { weekdayOf } from '../hours.js';

// A period is `{from, to}`: two dates, both included.

const DAYS = { day: 1, week: 7 };
const MONTHS = { month: 1, quarter: 3, year: 12 };
const WORKING_HOURS = { first: 9, last: 19 };

export const addUnits = (date, count, unit) =>
  unit in DAYS ? addDays(date, count * DAYS[unit]) : addMonths(date, count * MONTHS[unit]);

const monthIndexOf = (date) => Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7)) - 1;

function firstDayOf(unit, date) {
  if (unit in DAYS) return unit === 'week' ? addDays(date, 1 - weekdayOf(date)) : date;
  return addMonths(`${date.slice(0, 7)}-01`, -(monthIndexOf(date) % MONTHS[unit]));
}

/** The day, week, month or quarter that holds a date. Weeks start on Monday. */
export function periodAround(date, unit) {
  const from = firstDayOf(unit, date);
  return { from, to: addDays(addUnits(from, 1, unit), -1) };
}

export const lengthOf = ({ from, to }) => daysBetween(from, to) + 1;
export const daysOf = (period) => Array.from({ length: lengthOf(period) }, (_, index) => addDays(period.from, index));

/** As many whole months, if the period is made of them, or else as many days. */
export function periodBefore({ from, to }) {
  const isWholeMonths = [from, addDays(to, 1)].every((date) => date.endsWith('-01'));
  return {
    from: isWholeMonths
      ? addMonths(from, monthIndexOf(from) - monthIndexOf(to) - 1)
      : addDays(from, -lengthOf({ from, to })),
    to: addDays(from, -1),
  };
}

/** A period cut into shorter ones, of which the last may be partial. */
export function slicesOf({ from, to }, unit) {
  const slices = [];
  for (let first = from; first <= to;) {
    // Counted from the period's start, so that a short month does not shift the ones after it.
    const next = addUnits(from, slices.length + 1, unit);
    slices.push({ from: first, to: next > to ? to : addDays(next, -1) });
    first = next;
  }
  return slices;
}

/** The instants at which a period starts and ends in a zone. Either side may be open. */
export const spanOf = ({ from, to }, timeZone) => ({
  start: from && startOfDay(from, timeZone),
  end: to && startOfDay(addDays(to, 1), timeZone),
});

/** The time that a form suggests: the next whole hour of the working day. */
export function nextSlot(now, timeZone) {
  const next = Number(localTime(now, timeZone).slice(0, 2)) + 1;
  const isTooLate = next > WORKING_HOURS.last;
  const hour = isTooLate ? WORKING_HOURS.first : Math.max(next, WORKING_HOURS.first);
  return instantAt(
    addDays(localDate(now, timeZone), isTooLate ? 1 : 0),
    `${String(hour).padStart(2, '0')}:00`,
    timeZone,
  );
}

/** Adds to a schema with `from` and `to` the check that they are in order. */
export const inOrder = (schema) =>
  schema.refine(({ from, to }) => !(to < from), { path: ['to'], error: 'before_start' });
