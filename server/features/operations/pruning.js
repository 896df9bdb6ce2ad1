import { later } from '@linteau/core/dates.js';
import { leaseNext } from '../../platform/queues.js';
import { raw, sql } from '../../platform/sql.js';
import { pruneUnattachedPhotos } from '../portfolio/photos/pruning.js';

/** How many days a row outlives the instant in its column. */
const KEPT = [
  { table: 'sessions', column: 'expires_at', days: 0 },
  { table: 'mailed_codes', column: 'expires_at', days: 0 },
  { table: 'attempts', column: 'expires_at', days: 0 },
  { table: 'invites', column: 'expires_at', days: 90 },
  { table: 'sharing_invites', column: 'expires_at', days: 90 },
  { table: 'shared_listings', column: 'ended_at', days: 90 },
  // Longer than a phone is likely to hold an edit whose answer it lost.
  { table: 'request_answers', column: 'created_at', days: 180 },
];
const UNATTACHED_PHOTO_DAYS = 30;

async function prune(services, { id }) {
  const { db } = services;
  const daysAgo = (days) => later(services.clock(), -days, 'day');
  for (const { table, column, days } of KEPT)
    await db.run(sql`delete from ${raw(table)} where ${raw(column)} < ${daysAgo(days)}`);
  // An event that is about no record is in no history: it only started reactions.
  await db.run(sql`delete from events e where coalesce(subject_id, property_id, contact_id) is null and at < ${daysAgo(1)}
    and not exists (select from pending_reactions where event_id = e.id)`);
  await pruneUnattachedPhotos(services, daysAgo(UNATTACHED_PHOTO_DAYS));
  await db.run(sql`update chores set attempts = 0, due_at = ${daysAgo(-1)} where id = ${id}`);
}

export const pruningQueue = {
  name: 'pruning',
  lanes: 1,
  runNext: (services) => leaseNext(services, 'chores', (chore) => prune(services, chore)),
};
