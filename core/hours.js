import dayjs from 'dayjs';
import { addDays, instantAt, localDate } from './dates.js';

/** Code du travail L3133-1: eight fixed days, and Easter Monday, Ascension and Whit Monday. */
const FIXED_HOLIDAYS = ['01-01', '05-01', '05-08', '07-14', '08-15', '11-01', '11-11', '12-25'];
const DAYS_AFTER_EASTER = [1, 39, 50];

/** The day on which each overseas department marks the abolition of slavery. */
const ABOLITION_DAYS = {
  'Indian/Mayotte': '04-27',
  'America/Martinique': '05-22',
  'America/Guadeloupe': '05-27',
  'America/Cayenne': '06-10',
  'Indian/Reunion': '12-20',
};

/** Monday is 1. */
export const weekdayOf = (date) => dayjs.utc(date).day() || 7;

// The Sunday after the paschal full moon. This short form of Gauss's rule holds from 1900 to 2199.
function easterOf(year) {
  const moon = (19 * (year % 19) + 24) % 30;
  const fullMoon = addDays(`${year}-03-21`, moon >= 28 ? moon - 1 : moon);
  return addDays(fullMoon, 7 - (weekdayOf(fullMoon) % 7));
}

export function isPublicHoliday(date, timeZone) {
  const easter = easterOf(Number(date.slice(0, 4)));
  return (
    [...FIXED_HOLIDAYS, ABOLITION_DAYS[timeZone]].includes(date.slice(5)) ||
    DAYS_AFTER_EASTER.some((days) => addDays(easter, days) === date)
  );
}

/** The first instant from `now` on that lies in one of LAW's windows, and on no public holiday. It is `now` itself while open. */
export function nextOpening({ days, hours }, now, timeZone) {
  for (let date = localDate(now, timeZone); ; date = addDays(date, 1)) {
    if (!days.includes(weekdayOf(date)) || isPublicHoliday(date, timeZone)) continue;
    const span = hours
      .map((times) => times.map((time) => instantAt(date, time, timeZone)))
      .find(([, end]) => end > now);
    if (span) return span[0] > now ? span[0] : now;
  }
}
