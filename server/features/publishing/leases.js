import { uploadRetryAt } from '@linteau/core/listing/delivery.js';
import { inAgency } from '../../platform/context.js';
import { assignmentsOf, sql } from '../../platform/sql.js';
import { takePublishingTurn } from './engine.js';
import { wakeUploadsAt } from './schedule.js';

// What uploads and API calls share while they hold an account.

export const unsentOf = (accountId) =>
  sql`portal_account_id = ${accountId} and (version_id is distinct from shown_version_id or awaits is not null)`;

export const RECOVERED = { failure: null, failures: 0, failingSince: null };

export const release = ({ db }, { id }, changes) =>
  db.run(
    sql`update portal_accounts set ${assignmentsOf({ attempts: 0, waitingSince: null, ...changes })} where id = ${id}`,
  );

export async function recordFailure(ctx, account, { failure }) {
  const trouble = { failure, failures: account.failures + 1, failingSince: account.failingSince ?? ctx.now };
  const dueAt = uploadRetryAt(ctx.now, trouble);
  await ctx.db.run(sql`
    update publications set failure = ${failure}
    where ${unsentOf(account.id)} and failure is distinct from ${failure} and coalesce(check_at <= ${ctx.now}, true)`);
  await release(ctx, account, { dueAt, ...trouble });
  await wakeUploadsAt(ctx, dueAt);
}

const lastInLine = new Map();

/** Runs `work(ctx, account, details)` in the agency's turn. Lanes wait here, and not in the database, where each would hold a connection. */
export function inTurn(services, account, work, details) {
  const { agencyId } = account;
  const run = () =>
    inAgency(services, agencyId, (ctx) => takePublishingTurn(ctx).then(() => work(ctx, account, details)));
  const mine = lastInLine.get(agencyId)?.then(run, run) ?? run();
  lastInLine.set(agencyId, mine);
  return mine.finally(() => lastInLine.get(agencyId) === mine && lastInLine.delete(agencyId));
}
