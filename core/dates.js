import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

const DATE = 'YYYY-MM-DD';
const DAY_MS = 86_400_000;
const wallClocks = new Map();

/** The `{date, time}` of an instant in a zone. dayjs's timezone plugin is wrong on Hermes, so this goes through Intl. */
export function wallClock(instant, timeZone) {
  if (!wallClocks.has(timeZone)) {
    const digits = { month: '2-digit', day: '2-digit', hour: '2-digit', minute: '2-digit' };
    wallClocks.set(
      timeZone,
      new Intl.DateTimeFormat('en-GB', { timeZone, hourCycle: 'h23', year: 'numeric', ...digits }),
    );
  }
  const [day, month, year, hour, minute] = wallClocks.get(timeZone).format(new Date(instant)).match(/\d+/g);
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

/** The `YYYY-MM-DD` date of an instant in a zone. */
export const localDate = (instant, timeZone) => wallClock(instant, timeZone).date;

/** The `HH:mm` time of an instant in a zone. */
export const localTime = (instant, timeZone) => wallClock(instant, timeZone).time;

/** When a zone's clocks show a date and time. A repeated time is its first; a skipped one moves forward. */
export function instantAt(date, time, timeZone) {
  const wall = Date.parse(`${date}T${time}:00Z`);
  const offsetAt = (ms) => {
    const shown = wallClock(ms, timeZone);
    return Date.parse(`${shown.date}T${shown.time}:00Z`) - ms;
  };
  const guesses = [wall - offsetAt(wall - DAY_MS), wall - offsetAt(wall + DAY_MS)];
  return new Date(guesses.find((ms) => ms + offsetAt(ms) === wall) ?? guesses[0]).toISOString();
}

export const startOfDay = (date, timeZone) => instantAt(date, '00:00', timeZone);
export const addDays = (date, days) => dayjs.utc(date).add(days, 'day').format(DATE);
export const addMonths = (date, months) => dayjs.utc(date).add(months, 'month').format(DATE);
export const daysBetween = (from, to) => dayjs.utc(to).diff(dayjs.utc(from), 'day');

/** An instant moved by a span, as in `later(now, 15, 'minute')`. */
export const later = (instant, amount, unit) => dayjs.utc(instant).add(amount, unit).toISOString();

export function isTimeZone(name) {
  try {
    return /^[A-Za-z]/.test(new Intl.DateTimeFormat('en-GB', { timeZone: name }).resolvedOptions().timeZone);
  } catch (error) {
    if (error instanceof RangeError) return false;
    throw error;
  }
}
