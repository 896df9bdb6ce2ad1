import { hash } from 'node:crypto';
import { later } from '@linteau/core/dates.js';
import { Refusal } from '@linteau/core/refusal.js';
import { randomToken } from './secrets.js';
import { sql, valuesOf } from './sql.js';

const SESSION_IDLE_DAYS = 60;
// Using a token extends it, but at most once a day, so that reads stay reads.
const EXTEND_UNDER_MS = (SESSION_IDLE_DAYS - 1) * 86_400_000;

const hashOf = (token) => hash('sha256', token, 'buffer');
const expiryFrom = (now) => later(now, SESSION_IDLE_DAYS, 'day');

export async function startSession({ db, now }, userId) {
  const token = randomToken();
  await db.run(sql`insert into sessions ${valuesOf({ tokenHash: hashOf(token), userId, expiresAt: expiryFrom(now) })}`);
  return { token };
}

export const endSession = ({ db, tokenHash }) => db.run(sql`delete from sessions where token_hash = ${tokenHash}`);
export const endSessionsOf = ({ db }, userId) => db.run(sql`delete from sessions where user_id = ${userId}`);

/** Who is calling: `{tokenHash, user, member, agency}`. The last two are null until they have an agency. */
export async function identify({ db, now }, authorization = '') {
  const token = /^bearer (\S{1,200})$/i.exec(authorization)?.[1];
  if (!token) throw new Refusal('sign_in_required');
  const tokenHash = hashOf(token);
  const row = await db.one(sql`
    select s.user_id, s.expires_at, u.email, u.display_name, m.id, m.role, m.agency_id, a.name, a.time_zone, a.language
    from sessions s
    join users u on u.id = s.user_id
    left join members m on m.user_id = s.user_id and m.active
    left join agencies a on a.id = m.agency_id
    where s.token_hash = ${tokenHash}`);
  if (!row || row.expiresAt <= now) throw new Refusal('sign_in_required');
  if (Date.parse(row.expiresAt) - Date.parse(now) < EXTEND_UNDER_MS) {
    await db.run(sql`update sessions set expires_at = ${expiryFrom(now)} where token_hash = ${tokenHash}`);
  }

  const { id, userId, agencyId, email, displayName, role, name, timeZone, language } = row;
  return {
    tokenHash,
    user: { id: userId, email, displayName },
    member: id && { id, agencyId, role, displayName },
    agency: id && { id: agencyId, name, timeZone, language },
  };
}
