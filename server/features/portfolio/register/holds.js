import { MAX_LOST_NUMBERS } from '@linteau/core/register.js';
import { invalid, Refusal } from '@linteau/core/refusal.js';
import { nextNumber } from '../../../platform/counters.js';
import { sql } from '../../../platform/sql.js';
import { MANDATE_COUNTER } from '../../accounts/agencies.js';
import { appendLine } from './lines.js';

export const readRegister = ({ db, agency }) =>
  db.one(sql`select exists (select from register_holds where agency_id = a.id) as held,
      first_mandate_number - 1 + coalesce((select issued from counters where agency_id = a.id and name = ${MANDATE_COUNTER}), 0) as last_number,
      array(select number from register_lines where agency_id = a.id and mandate_id is null order by id) as lost_numbers
    from agencies a where id = ${agency.id}`);

export async function requireOpenRegister({ db, agency }) {
  if (await db.one(sql`select agency_id from register_holds where agency_id = ${agency.id}`))
    throw new Refusal('register_held');
}

/** Reopens a restored register. The numbers given out since the backup are entered as lost, so that none is used twice. */
export async function confirmLastNumber(ctx) {
  if (!(await ctx.db.run(sql`delete from register_holds where agency_id = ${ctx.agency.id}`)))
    throw new Refusal('register_not_held');
  const { lastNumber: known } = await readRegister(ctx);
  const { lastNumber } = ctx.body;
  if (lastNumber < known) throw invalid({ lastNumber: ['too_low', { min: known }] });
  if (lastNumber > known + MAX_LOST_NUMBERS)
    throw invalid({ lastNumber: ['too_high', { max: known + MAX_LOST_NUMBERS }] });

  for (let number = known + 1; number <= lastNumber; number += 1) {
    await nextNumber(ctx, MANDATE_COUNTER);
    await appendLine(ctx, { act: 'lost', number });
  }
  return readRegister(ctx);
}
