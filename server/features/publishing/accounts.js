import { changedFields } from '@linteau/core/edits.js';
import { found, invalid, Refusal } from '@linteau/core/refusal.js';
import { recordEvent } from '../../platform/events.js';
import { readPage } from '../../platform/paging.js';
import { randomToken } from '../../platform/secrets.js';
import { assignmentsOf, sql, valuesOf } from '../../platform/sql.js';
import { checkAccount } from './accountChecks.js';
import { splitLogin } from './addresses.js';
import { outcomeOf } from './callsOut.js';
import { portalOf } from './catalogue.js';
import { publishStock, takePublishingTurn } from './engine.js';
import { formatOf } from './formats/index.js';
import { unsentOf } from './leases.js';
import { scheduleUploads } from './schedule.js';
import { fileNameOf, senderIdFor, settingsOf } from './settings.js';

const COLUMNS = sql`a.*, exists (select from publications where ${unsentOf(sql`a.id`)}) as behind`;
const SENT_SETTINGS = ['url', 'username', 'fileName', 'accountId', 'options', 'sites'];
const SIGN_IN_SETTINGS = ['url', 'signInUrl', 'username', 'sealedPassword', 'accountId'];

export const getAccount = async ({ db, agency }, id) =>
  found(await db.one(sql`select ${COLUMNS} from portal_accounts a where agency_id = ${agency.id} and id = ${id}`));

const asRow = ({ sites, ...fields }) => ({ ...fields, sites: sites && JSON.stringify(sites) });

const writeAccount = ({ db }, id, changes) =>
  db.run(sql`update portal_accounts set ${assignmentsOf(asRow(changes))} where id = ${id}`);

function present({ settings, language }, account) {
  const { id, portal, name, format, accountId, url, username, fileName, hostKey, paused, confirmed } = account;
  const written = settingsOf(account);
  return {
    ...{ id, portal, name, format, accountId, url, username, fileName, hostKey, paused, confirmed },
    ...outcomeOf(account.failure, language),
    options: Object.fromEntries(
      Object.keys(formatOf(account).choices ?? {}).map((option) => [option, written[option]]),
    ),
    hasPassword: account.sealedPassword !== null,
    realTime: Boolean(formatOf(account).api),
    signInUrl: account.signInUrl,
    sites: account.sites,
    forGrouping: account.forGrouping,
    feedUrl: account.feedToken && `${settings.publicUrl}/portal-feeds/${account.feedToken}/${fileNameOf(account)}`,
    deliveredAt: account.deliveredAt,
    nextDeliveryAt: account.behind || account.failures > 0 ? account.dueAt : null,
    createdAt: account.createdAt,
  };
}

export async function listAccounts(ctx) {
  const { items, nextCursor } = await readPage(ctx, {
    select: COLUMNS,
    from: sql`portal_accounts a where agency_id = ${ctx.agency.id}`,
    orderBy: ['a.created_at', 'a.id'],
  });
  return { items: items.map((account) => present(ctx, account)), nextCursor };
}

export async function readAccount(ctx, id) {
  const account = await getAccount(ctx, id);
  const counts = await ctx.db.one(sql`
    select count(version_id) as held, count(shown_version_id) as shown, count(*) filter (where missing <> '{}') as left_out
    from publications where portal_account_id = ${id}`);
  return {
    ...present(ctx, account),
    ...counts,
    formatName: formatOf(account).name,
    file: fileNameOf(account),
    uploadsPerDay: portalOf(account)?.uploadsPerDay ?? null,
  };
}

/** An input's fields as they are stored. */
function storable({ secrets }, { url, username, password, ...fields }) {
  const typed = url ? splitLogin(url) : { url };
  const secret = password ?? typed.password ?? password;
  return {
    ...fields,
    url: typed.url,
    username: username ?? typed.username ?? username,
    sealedPassword: secret && secrets.seal(secret),
  };
}

/** The site that the catalogue names for a portal, or else an API's own first one. */
function usualSitesOf(format, portal) {
  if (!format?.api) return [];
  return portal?.options.site ? [{ code: portal.options.site, name: portal.name }] : (format.sites?.slice(0, 1) ?? []);
}

export async function createAccount(ctx, input) {
  const portal = portalOf(input);
  if (input.portal && !portal) throw invalid({ portal: 'not_a_portal' });
  const format = !portal || input.format === portal.also ? input.format : portal.format;
  const account = {
    name: portal?.name,
    sites: usualSitesOf(formatOf({ format }), portal),
    ...storable(ctx, input),
    format,
    agencyId: ctx.agency.id,
    feedToken: input.url ? null : randomToken(),
    confirmed: !input.url || input.confirmed === true,
    createdAt: ctx.now,
  };
  await takePublishingTurn(ctx);
  await checkAccount(ctx, account);
  senderIdFor(ctx, account);
  const { id } = await ctx.db.one(sql`insert into portal_accounts ${valuesOf(asRow(account))} returning id`);
  await recordEvent(ctx, 'portalAccount.added', { subjectId: id, data: { name: account.name } });
  await publishStock(ctx, id);
  return readAccount(ctx, id);
}

/** Tries an account's upload now, whatever wait its failures had earned. */
export async function retryAccount(ctx, id) {
  await takePublishingTurn(ctx);
  await getAccount(ctx, id);
  await ctx.db.run(
    sql`update publications set failure = null, check_at = null where ${unsentOf(id)} and (failure is not null or check_at is not null)`,
  );
  await writeAccount(ctx, id, { failure: null });
  await scheduleUploads(ctx, [id], { afterSeconds: 0 });
}

export async function updateAccount(ctx, id, edit) {
  await takePublishingTurn(ctx);
  const before = await getAccount(ctx, id);
  const changes = changedFields({ ...before, options: present(ctx, before).options }, storable(ctx, edit));
  const fields = Object.keys(changes);
  if (fields.length === 0) return readAccount(ctx, id);
  if ('url' in changes && !(before.url && changes.url)) throw invalid({ url: 'delivery_is_fixed' });

  const serverOf = (url) => url.split('/', 3).join('/');
  if (
    ['url', 'signInUrl'].some((field) => changes[field] && serverOf(changes[field]) !== serverOf(before[field] ?? ''))
  ) {
    // Otherwise a stored password could be read by pointing the account at one's own server.
    if (before.sealedPassword && !('sealedPassword' in changes)) throw invalid({ password: 'password_for_new_server' });
    changes.hostKey = null;
  }
  if (changes.options) changes.options = { ...before.options, ...changes.options };
  if (SENT_SETTINGS.some((field) => field in changes)) changes.revision = before.revision + 1;
  if (SIGN_IN_SETTINGS.some((field) => field in changes))
    Object.assign(changes, { sealedToken: null, tokenExpiresAt: null });
  await checkAccount(ctx, { ...before, ...changes });
  await writeAccount(ctx, id, changes);
  await recordEvent(ctx, 'portalAccount.changed', { subjectId: id, data: { fields } });
  if ('paused' in changes || 'sites' in changes) await publishStock(ctx, id);
  await retryAccount(ctx, id);
  return readAccount(ctx, id);
}

export async function removeAccount(ctx, id) {
  await takePublishingTurn(ctx);
  const { name, url, shown, paused, error } = await readAccount(ctx, id);
  // A paused account that cannot be reached may go, since its contract has usually ended.
  if (url && shown > 0 && !(paused && error)) throw new Refusal('portal_still_shows_ads');
  await ctx.db.run(sql`delete from portal_accounts where id = ${id}`);
  await recordEvent(ctx, 'portalAccount.removed', { subjectId: id, data: { name } });
}
