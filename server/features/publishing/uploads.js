import { later } from '@linteau/core/dates.js';
import { BURST, nextUploadAt, REFRESH_DAYS, retryAt, uploadsToday } from '@linteau/core/listing/delivery.js';
import { inAgency } from '../../platform/context.js';
import { assignmentsOf, sql } from '../../platform/sql.js';
import { leaseInTurns } from '../../platform/turns.js';
import { portalOf } from './catalogue.js';
import { takePublishingTurn } from './engine.js';
import { fileFor, fileNameOf, streamOf, versionsFor } from './feeds.js';
import { UPLOAD_QUEUE, wakeUploadsAt } from './schedule.js';

export const unsentOf = (accountId) =>
  sql`portal_account_id = ${accountId} and version_id is distinct from shown_version_id`;

/** Signs in to the account's server, and uploads the file if there is one. */
export const reachPortal = ({ gateways, secrets }, { url, username, sealedPassword, hostKey }, file) =>
  gateways.fileTransfer.send(
    {
      url,
      hostKey,
      username: username ?? undefined,
      password: sealedPassword ? secrets.unseal(sealedPassword) : undefined,
    },
    file,
  );

const release = ({ db }, { id }, changes) =>
  db.run(
    sql`update portal_accounts set ${assignmentsOf({ attempts: 0, waitingSince: null, ...changes })} where id = ${id}`,
  );

const refreshAt = (deliveredAt) => later(deliveredAt, REFRESH_DAYS, 'day');

/** `{versionIds, unsent}` to upload now, or null once the account is booked for when it has something to send. */
async function plan(ctx, account) {
  const versionIds = await versionsFor(ctx, ctx.agency.id, account.id);
  const unsent = await ctx.db.all(sql`select id, version_id from publications where ${unsentOf(account.id)}`);
  const { deliveredAt, attempts, failures, revision, sentRevision } = account;

  const nextRefresh = deliveredAt && versionIds.length > 0 ? refreshAt(deliveredAt) : null;
  // After a failure or a crash, nobody knows which file the portal holds.
  const isStale =
    attempts > 1 || failures > 0 || revision !== sentRevision || (nextRefresh !== null && nextRefresh <= ctx.now);
  // A first file that is empty would only wipe what the portal already shows.
  if (unsent.length === 0 && !(deliveredAt && isStale)) {
    await release(ctx, account, { dueAt: nextRefresh, failure: null, failures: 0 });
    return null;
  }

  const removes = unsent.some(({ versionId }) => versionId === null);
  const dueAt = nextUploadAt(
    { uploadsPerDay: portalOf(account)?.uploadsPerDay, used: uploadsToday(account, ctx), removes },
    ctx,
  );
  if (dueAt <= ctx.now) return { versionIds, unsent };
  await release(ctx, account, { dueAt });
  return null;
}

async function recordDelivery(ctx, account, { versionIds, unsent, hostKey }) {
  const { db, now } = ctx;
  const inFile = new Set(versionIds);
  const shown = unsent.map(({ versionId }) => (inFile.has(versionId) ? versionId : null));
  await db.run(sql`
    update publications p set shown_version_id = sent.version, failure = null, last_push_at = ${now}
    from unnest(${unsent.map(({ id }) => id)}::uuid[], ${shown}::bigint[]) sent (id, version) where p.id = sent.id`);

  const { behind, edited } = await db.one(sql`select
    exists (select from publications where ${unsentOf(account.id)}) as behind,
    exists (select from portal_accounts where id = ${account.id} and revision <> ${account.revision}) as edited`);
  const dueAt = behind || edited ? later(now, BURST.quietSeconds, 'second') : refreshAt(now);
  await release(ctx, account, {
    dueAt,
    deliveredAt: now,
    uploadsThatDay: uploadsToday(account, ctx) + 1,
    sentRevision: account.revision,
    hostKey: edited ? undefined : hostKey,
    failure: null,
    failures: 0,
  });
  if (behind || edited) await wakeUploadsAt(ctx, dueAt);
}

async function recordFailure(ctx, account, { failure }) {
  const failures = account.failures + 1;
  const dueAt = retryAt(ctx.now, failures);
  await ctx.db.run(
    sql`update publications set failure = ${failure} where ${unsentOf(account.id)} and failure is distinct from ${failure}`,
  );
  await release(ctx, account, { dueAt, failure, failures });
  await wakeUploadsAt(ctx, dueAt);
}

async function send(services, account, { versionIds }) {
  try {
    const content = streamOf(fileFor(services, account, versionIds));
    content.on('error', (err) => services.log.warn({ err, portalAccountId: account.id }, 'file cut short'));
    return await reachPortal(services, account, { name: fileNameOf(account), content });
  } catch (err) {
    services.log.error({ err, portalAccountId: account.id }, 'upload failed');
    return { failure: { code: 'internal' } };
  }
}

const lastInLine = new Map();

// Lanes wait for their agency's turn here, and not in the database, where each would hold a connection.
function inTurn(services, agencyId, work) {
  const run = () => inAgency(services, agencyId, (ctx) => takePublishingTurn(ctx).then(() => work(ctx)));
  const mine = lastInLine.get(agencyId)?.then(run, run) ?? run();
  lastInLine.set(agencyId, mine);
  return mine.finally(() => lastInLine.get(agencyId) === mine && lastInLine.delete(agencyId));
}

async function upload(services, account) {
  const step = (work, details) => inTurn(services, account.agencyId, (ctx) => work(ctx, account, details));
  const planned = await step(plan);
  if (!planned) return;
  const outcome = await send(services, account, planned);
  await step(outcome.failure ? recordFailure : recordDelivery, { ...planned, ...outcome });
}

/** A lane that waits on a portal holds no database connection, so there can be many. */
export const uploadQueue = {
  name: UPLOAD_QUEUE,
  lanes: 40,
  sends: true,
  runNext: leaseInTurns('portal_accounts', upload, { lanesPerAgency: 24 }),
};
