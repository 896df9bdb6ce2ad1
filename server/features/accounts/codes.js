import { timingSafeEqual } from 'node:crypto';
import { CODE } from '@linteau/core/accounts.js';
import { later } from '@linteau/core/dates.js';
import { randomDigits } from '../../platform/secrets.js';
import { sql, valuesOf } from '../../platform/sql.js';

export async function issueCode({ db, now, secrets }, details) {
  const code = randomDigits();
  const row = {
    ...details,
    codeHash: secrets.digest(details.email, code),
    expiresAt: later(now, CODE.minutes, 'minute'),
  };
  await db.run(sql`insert into mailed_codes ${valuesOf(row)}`);
  return code;
}

/** The row of the body's code, which uses up all of the address's codes. A wrong try counts against them all. */
export async function redeemCode({ db, now, secrets, body }, purpose) {
  const ofAddress = sql`email = ${body.email} and purpose = ${purpose}`;
  const live = await db.all(sql`
    select code_hash, display_name, password_hash from mailed_codes
    where ${ofAddress} and expires_at > ${now} and wrong_tries < ${CODE.wrongTries}
    order by id for update`);
  const given = secrets.digest(body.email, body.code);
  const match = live.find(({ codeHash }) => timingSafeEqual(codeHash, given));
  await db.run(
    match
      ? sql`delete from mailed_codes where ${ofAddress}`
      : sql`update mailed_codes set wrong_tries = wrong_tries + 1 where ${ofAddress}`,
  );
  return match;
}
