import { later } from '@linteau/core/dates.js';
import { asDetail } from '../../platform/failures.js';
import { nudge } from '../../platform/queues.js';
import { sql } from '../../platform/sql.js';

// A stop is why a message does not leave now: `{reason, detail}` fails it, and with `holds` it waits, `until` a time or a release.

export const DELIVERY_QUEUE = 'messages';
export const TO_POST = { reason: 'toPost', holds: true };

export const wakeDelivery = ({ db }, afterSeconds) => nudge(db, DELIVERY_QUEUE, afterSeconds);

/** What a stop writes on its message. */
export const stoppedBy = ({ reason, detail = null, holds, until = null }) =>
  holds
    ? { status: 'queued', holdReason: reason, dueAt: until }
    : { status: 'failed', holdReason: null, error: reason, errorDetail: detail, dueAt: null };

/** For each of these messages, the stop that a feature's `sendChecks` puts on it, if any. A block comes before a hold. */
export async function askSendChecks(ctx, messages) {
  const stops = messages.map(() => null);
  for (const { reason, holds = false, appliesTo } of messages.length > 0 ? ctx.offered('sendChecks') : []) {
    const stop = { reason, holds, until: later(ctx.now, 1, 'day') };
    (await appliesTo(ctx, messages)).forEach((applies, index) => {
      if (applies && (stops[index]?.holds ?? true)) stops[index] = stop;
    });
  }
  return stops;
}

/** Has the agency's messages that wait for this reason looked at again now. */
export async function releaseHeld(ctx, reason) {
  const { db, agency, now } = ctx;
  // One that is due within the minute may be in a sender's hands already.
  const released = await db.run(
    sql`update messages set due_at = ${now} where agency_id = ${agency.id} and hold_reason = ${reason} and due_at > ${later(now, 1, 'minute')}`,
  );
  if (released > 0) await wakeDelivery(ctx);
}

/** What a gateway's failure means for its message. */
export function stopOfFailure({ code, response }) {
  if (code === 'private_host') return { reason: 'privateHost' };
  if (!response) return { reason: 'unreachable', detail: code ?? 'EUNKNOWN' };
  return { reason: 'refused', detail: asDetail(response) };
}
