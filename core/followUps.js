import { addDays, startOfDay } from './dates.js';
import { blockOf } from './messages.js';

const SILENCE_DAYS = { first: 30, last: 60 };

/** A job that catches up after missed days leaves this long before the next message of the same kind. */
export const BREATHING_DAYS = 7;

/** Activity before `first` is more than 30 of the agency's days old, and before `last` more than 60. */
export function silenceCutoffs(today, timeZone) {
  const cutoff = (days) => startOfDay(addDays(today, -days), timeZone);
  return { first: cutoff(SILENCE_DAYS.first), last: cutoff(SILENCE_DAYS.last) };
}

/**
 * `{channel, stop}` of a follow-up: fax for whoever chose it, else e-mail, SMS or a letter. `gateways` says whether the
 * agency can send `sms` and `fax`. When no channel serves, `stop` says why the likeliest does not.
 */
export function followUpRoute(contact, gateways) {
  const channels = [...(contact.prefersFax ? ['fax'] : []), 'email', 'sms', 'letter'];
  const allowed = channels.filter((channel) => !blockOf(contact, channel));
  const working = allowed.find((channel) => gateways[channel] ?? true);
  if (working) return { channel: working };
  if (allowed.length > 0) return { channel: allowed[0], stop: { reason: `${allowed[0]}Unavailable` } };
  const channel = channels.find((candidate) => blockOf(contact, candidate) === 'noConsent') ?? 'email';
  return { channel, stop: { reason: blockOf(contact, channel) } };
}
