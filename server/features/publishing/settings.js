import { Refusal } from '@linteau/core/refusal.js';
import { sql } from '../../platform/sql.js';
import { portalOf } from './catalogue.js';
import { formatOf } from './formats/index.js';

/** What an account's format is written with: its defaults, then the catalogue's options, then the account's own. */
export function settingsOf(account) {
  const defaults = Object.entries(formatOf(account).choices ?? {}).map(([name, [first]]) => [name, first]);
  const { accountId, agencyId, username, sites, url, createdAt } = account;
  return {
    ...Object.fromEntries(defaults),
    ...portalOf(account)?.options,
    ...account.options,
    ...{ accountId, agencyId, username, sites, pushed: Boolean(url), openedAt: createdAt },
  };
}

/** Null for an account that calls an API. */
export const fileNameOf = (account) => account.fileName ?? formatOf(account).file?.(settingsOf(account)).name ?? null;

export function senderIdFor({ settings }, account) {
  if (formatOf(account).needsSenderId && !settings.openimmoSenderId) throw new Refusal('no_sender_id');
  return settings.openimmoSenderId;
}

/** The settings, with what some formats say of their sender at the head of a file. */
export async function fileSettingsOf(services, account) {
  const senderId = senderIdFor(services, account);
  const sender =
    formatOf(account).sections &&
    (await services.db.one(
      sql`select name as agency_name, email as agency_email, phone as agency_phone from agencies where id = ${account.agencyId}`,
    ));
  return { ...settingsOf(account), ...sender, senderId };
}
