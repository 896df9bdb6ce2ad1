import { basename } from 'node:path';
import { later } from '@linteau/core/dates.js';
import { BURST, nextUploadAt, REFRESH_DAYS, uploadsToday } from '@linteau/core/listing/delivery.js';
import { sql } from '../../platform/sql.js';
import { leaseInTurns } from '../../platform/turns.js';
import { readPhoto } from '../portfolio/photos/service.js';
import { callPortal } from './calls.js';
import { portalOf } from './catalogue.js';
import { adBatches, fileFor, streamOf, versionsFor } from './feeds.js';
import { formatOf } from './formats/index.js';
import { inTurn, recordFailure, RECOVERED, release, unsentOf } from './leases.js';
import { UPLOAD_QUEUE, wakeUploadsAt } from './schedule.js';
import { fileNameOf, fileSettingsOf } from './settings.js';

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
    await release(ctx, account, { dueAt: nextRefresh, ...RECOVERED });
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
    ...RECOVERED,
  });
  if (behind || edited) await wakeUploadsAt(ctx, dueAt);
}

const PICTURE_NAME = /^[\da-f]{32}\.jpg$/;

async function picturesOf(services, versionIds, { folder, perAd }) {
  const names = [];
  for await (const ads of adBatches(services, versionIds))
    names.push(...ads.flatMap(({ photoKeys }) => photoKeys.slice(0, perAd).map((key) => `${key}.jpg`)));
  return {
    folder,
    names,
    isOurs: (name) => PICTURE_NAME.test(name),
    read: (name) => readPhoto(services, basename(name, '.jpg'), 'full'),
  };
}

async function send(services, account, { versionIds }) {
  try {
    const settings = await fileSettingsOf(services, account);
    const { folder, pictures } = formatOf(account).file(settings);
    const beside = pictures && (await picturesOf(services, versionIds, pictures));
    const content = streamOf(fileFor(services, account, versionIds, settings));
    content.on('error', (err) => services.log.warn({ err, portalAccountId: account.id }, 'file cut short'));
    return await reachPortal(services, account, { name: fileNameOf(account), folder, content, pictures: beside });
  } catch (err) {
    services.log.error({ err, portalAccountId: account.id }, 'upload failed');
    return { failure: { code: err.code === 'no_sender_id' ? err.code : 'internal' } };
  }
}

async function upload(services, account) {
  const planned = await inTurn(services, account, plan);
  if (!planned) return;
  const outcome = await send(services, account, planned);
  await inTurn(services, account, outcome.failure ? recordFailure : recordDelivery, { ...planned, ...outcome });
}

const deliver = (services, account) => (formatOf(account).api ? callPortal : upload)(services, account);

/** A lane that waits on a portal holds no database connection, so there can be many. */
export const uploadQueue = {
  name: UPLOAD_QUEUE,
  lanes: 40,
  sends: true,
  runNext: leaseInTurns('portal_accounts', deliver, { lanesPerAgency: 24 }),
};
