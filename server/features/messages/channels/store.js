import { CHANNEL_SETTINGS } from '@linteau/core/messaging/channelSettings.js';
import { invalid } from '@linteau/core/refusal.js';
import { randomToken } from '../../../platform/secrets.js';
import { sql, valuesOf } from '../../../platform/sql.js';

export const inboundUrlOf = ({ settings }, { inboundToken }) => `${settings.publicUrl}/sms/${inboundToken}`;

/** The agency's settings for a channel, with the password still sealed, or null. */
export async function findChannel({ db, agency }, channel) {
  const row = await db.one(
    sql`select settings, sealed_password, inbound_token from channel_settings where agency_id = ${agency.id} and channel = ${channel}`,
  );
  if (!row) return null;
  const { settings, ...secrets } = row;
  return { ...settings, ...secrets };
}

/** The same with its `password`, for a gateway. */
export async function openChannel(ctx, channel) {
  const stored = await findChannel(ctx, channel);
  return stored && { ...stored, password: stored.sealedPassword && ctx.secrets.unseal(stored.sealedPassword) };
}

/** With no `password` the stored one stays, but never for another destination, which could then read it. Null removes it. */
export async function saveChannel(ctx, channel, { password, ...settings }) {
  const stored = await findChannel(ctx, channel);
  const kept = password === undefined ? stored?.sealedPassword : null;
  if (kept && CHANNEL_SETTINGS[channel].destination.some((field) => stored[field] !== settings[field]))
    throw invalid({ password: 'password_again' });
  const row = {
    agencyId: ctx.agency.id,
    channel,
    settings,
    sealedPassword: password ? ctx.secrets.seal(password) : kept,
    inboundToken: randomToken(),
  };
  await ctx.db.run(sql`insert into channel_settings ${valuesOf(row)}
    on conflict (agency_id, channel) do update set settings = excluded.settings, sealed_password = excluded.sealed_password`);
}

export const removeChannel = ({ db, agency }, channel) =>
  db.run(sql`delete from channel_settings where agency_id = ${agency.id} and channel = ${channel}`);
