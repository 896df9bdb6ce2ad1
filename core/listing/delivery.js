import { addDays, later, localDate, startOfDay } from '../dates.js';
import { fieldName, label, say } from '../language.js';
import { LETTING_BAN } from './ads.js';

/** An upload waits until edits have paused for `quietSeconds`, and never longer than `maxSeconds`. */
export const BURST = { quietSeconds: 2, maxSeconds: 20 };

/** SeLoger asks for a file at least once a week, changed or not. */
export const REFRESH_DAYS = 7;

const RETRY_SECONDS = [15, 60, 300, 900, 3600];

/** When to try again after this many failures in a row. */
export const retryAt = (now, failures) => later(now, RETRY_SECONDS[failures - 1] ?? RETRY_SECONDS.at(-1), 'second');

const secondsSince = (instant, now) => (Date.parse(now) - Date.parse(instant)) / 1000;
const [MINUTE, HOUR, DAY] = [60, 3600, 86_400];

const OUTAGES = ['unreachable', 'timeout'];
// With the 15 seconds that a silent server is given, a try starts every minute.
const OUTAGE_RETRY_SECONDS = 45;

/** An outage ends by itself, so for a day it is tried often. A refusal needs someone to act, and waits longer and longer. */
export function uploadRetryAt(now, { failure, failures, failingSince }) {
  const isOutage = OUTAGES.includes(failure.code) && secondsSince(failingSince, now) < DAY;
  return isOutage && failures > 1 ? later(now, OUTAGE_RETRY_SECONDS, 'second') : retryAt(now, failures);
}

/** When an ad that an API refused is sent again unchanged. */
export const resendAt = (now, { removes }) => later(now, removes ? MINUTE : HOUR, 'second');

/** When to ask an API about an ad again: within a minute while its verdict is awaited, else less and less often. */
export function nextReportAt(now, { sentAt, isAwaited }) {
  const age = Math.round(secondsSince(sentAt, now));
  const longestAwaited = age < DAY ? MINUTE : HOUR;
  const [shortest, longest] = isAwaited ? [BURST.quietSeconds, longestAwaited] : [MINUTE, DAY];
  return later(now, Math.min(Math.max(age, shortest), longest), 'second');
}

export const uploadsToday = ({ deliveredAt, uploadsThatDay }, { today, agency }) =>
  deliveredAt && localDate(deliveredAt, agency.timeZone) === today ? uploadsThatDay : 0;

/** When a portal's daily limit next allows an upload. The day's last one is kept for taking an ad down. */
export function nextUploadAt({ uploadsPerDay, used, removes }, { now, today, agency }) {
  const allowed = !uploadsPerDay || used < (removes ? uploadsPerDay : uploadsPerDay - 1);
  return allowed ? now : startOfDay(addDays(today, 1), agency.timeZone);
}

/** A stored `{code, detail}` in words. `detail` is what the other side said. */
export const describeTransferFailure = (failure, language) =>
  failure ? [label('transferFailure', failure.code, language), failure.detail].filter(Boolean).join(' — ') : null;

export function describeMissing(missing, language) {
  const fields = missing.filter((field) => field !== LETTING_BAN).map((field) => fieldName(field, language));
  return [
    missing.includes(LETTING_BAN) && label('adBlock', LETTING_BAN, language),
    fields.length > 0 &&
      say(['Missing: {{fields}}', 'À compléter : {{fields}}'], language, { fields: fields.join(' · ') }),
  ]
    .filter(Boolean)
    .join('. ');
}
