import { addDays, startOfDay } from './dates.js';
import { blockOf } from './messages.js';

export const ALERTS = { perDay: 5, held: 5, extraDays: 3 };

export const ALERT_STATES = [
  'held',
  'queued',
  'sent',
  'delivered',
  'failed',
  'noConsent',
  'noAddress',
  'dailyCap',
  'notAvailable',
  'none',
];

/** Matches that could first be alerted before this instant have had their turn. */
export const alertWindowStart = (today, timeZone) => startOfDay(addDays(today, -ALERTS.extraDays), timeZone);

/**
 * Shares one buyer's allowance among their unalerted matches, best first.
 * `used` counts the alerts that left today or are about to, and `held` those held for other drafts.
 */
export function planAlerts(matches, { used, held }) {
  const ranked = [...matches].sort((left, right) => right.score - left.score);
  const best = (status, room) => ranked.filter((match) => match.propertyStatus === status).slice(0, Math.max(0, room));
  return { send: best('available', ALERTS.perDay - used), hold: best('draft', ALERTS.held - held) };
}

/** The state of a match's alert, or why it has none. */
export function alertState({ match, message, contact, property, windowStart }) {
  if (message) return message.holdReason === 'draft' ? 'held' : message.status;
  const block = blockOf(contact, 'email');
  if (block) return block;
  if (match.state !== 'new') return 'none';
  if (property.status !== 'available') return 'notAvailable';
  return match.createdAt >= windowStart || property.availableSince >= windowStart ? 'dailyCap' : 'none';
}
