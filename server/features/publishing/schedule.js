import { later } from '@linteau/core/dates.js';
import { BURST } from '@linteau/core/listing/delivery.js';
import { nudge } from '../../platform/queues.js';
import { sql } from '../../platform/sql.js';

export const UPLOAD_QUEUE = 'uploads';

export const wakeUploadsAt = ({ db, now }, dueAt) =>
  nudge(db, UPLOAD_QUEUE, (Date.parse(dueAt) - Date.parse(now)) / 1000);

/** Books an upload for these accounts. One that is uploading now looks for more work when it has done. */
export async function scheduleUploads(ctx, accountIds, { afterSeconds = BURST.quietSeconds } = {}) {
  const { db, agency, now } = ctx;
  const dueAt = later(now, afterSeconds, 'second');
  const booked = await db.run(sql`
    update portal_accounts set waiting_since = coalesce(waiting_since, ${now}),
      due_at = least(${dueAt}, coalesce(waiting_since, ${now}) + make_interval(secs => ${BURST.maxSeconds}))
    where agency_id = ${agency.id} and id = any(${accountIds}) and url is not null and confirmed and attempts = 0`);
  if (booked > 0) await wakeUploadsAt(ctx, dueAt);
}
