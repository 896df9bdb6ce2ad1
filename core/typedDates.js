import { fold } from './text.js';

const YEAR_FIRST = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)(?:$|[T ])/;
const DAY_FIRST = /^(\d\d?)[-/.](\d\d?)[-/.](\d{4}|\d\d)(?:$|[T, ])/;

const NAMED_MONTH = [
  /^(?:[a-z]+ )?(?<day>\d\d?)(?:er|st|nd|rd|th)? (?<month>[a-z]+) (?<year>\d{4}|\d\d)(?: |$)/,
  /^(?:[a-z]+ )?(?<month>[a-z]+) (?<day>\d\d?)(?:st|nd|rd|th)? (?<year>\d{4})(?: |$)/,
];
/** How each month's name starts, in English and in French. */
const MONTHS = 'jan,feb|fev,mar,apr|avr,may|mai,jun|juin,jul|juil,aug|aou,sep,oct,nov,dec'
  .split(',')
  .map((starts) => new RegExp(`^(${starts})`));

function dateOf(year, month, day) {
  const lastDay = new Date(Date.UTC(year, month, 0)).getUTCDate();
  if (year < 1900 || year >= 2200 || month < 1 || month > 12 || day < 1 || day > lastDay) return null;
  return `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

function readWordedDate(words) {
  const { day, month, year } = NAMED_MONTH.map((pattern) => pattern.exec(words)).find(Boolean)?.groups ?? {};
  if (!month) return null;
  return dateOf(year.padStart(4, '20'), String(MONTHS.findIndex((start) => start.test(month)) + 1), day);
}

/** `YYYY-MM-DD` from a date as files spell it, year or day first or with its month named, or null. A two-digit year is of this century. */
export function readDate(typed) {
  const text = typed.trim();
  const iso = YEAR_FIRST.exec(text);
  if (iso) return dateOf(iso[1], iso[2], iso[3]);
  const french = DAY_FIRST.exec(text);
  return french ? dateOf(french[3].padStart(4, '20'), french[2], french[1]) : readWordedDate(fold(text));
}

/** True for `01/13/2024`, which shows that a file's `01/02/2024` cannot be trusted to be in February. */
export function isMonthFirst(typed) {
  const [, first, second] = DAY_FIRST.exec(typed.trim()) ?? [];
  return first <= 12 && second > 12 && second <= 31;
}
