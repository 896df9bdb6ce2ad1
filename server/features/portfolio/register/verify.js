import { isDeepStrictEqual } from 'node:util';
import { registeredTerms } from '@linteau/core/register.js';
import { SetupError } from '../../../platform/settings.js';
import { columnsOf, sql } from '../../../platform/sql.js';
import { MANDATE_COUNTER } from '../../accounts/agencies.js';
import { everyLine, hashOfLine, LINE_COUNTER } from './lines.js';

async function* faultsOf(db, agency) {
  const latestTerms = new Map();
  let previous = { id: 0, hash: agency.id };
  for await (const line of everyLine({ db, agency })) {
    if (line.hash !== hashOfLine(previous.hash, line))
      yield `line ${line.id} (mandate ${line.number}) was altered, or the line before it was`;
    latestTerms.set(line.number, line.terms);
    previous = line;
  }

  const issued = async (name) =>
    (await db.one(sql`select issued from counters where agency_id = ${agency.id} and name = ${name}`))?.issued ?? 0;
  if ((await issued(LINE_COUNTER)) !== previous.id || (await issued(MANDATE_COUNTER)) !== latestTerms.size)
    yield 'lines are missing';

  for (const mandate of await db.all(
    sql`select ${columnsOf(registeredTerms, 'm')} from mandates m where agency_id = ${agency.id} and number is not null`,
  )) {
    if (!isDeepStrictEqual(mandate, latestTerms.get(mandate.number)))
      yield `mandate ${mandate.number} differs from what was entered`;
    latestTerms.delete(mandate.number);
  }
  for (const [number, terms] of latestTerms) if (terms) yield `mandate ${number} was removed`;
}

/** One sentence for each way in which any agency's register is not what was entered. */
export async function registerFaults(services) {
  const faults = [];
  for (const agency of await services.db.all(sql`select id, name from agencies order by created_at`)) {
    await services.db.transaction(async (db) => {
      // One snapshot, so that a mandate entered meanwhile is no fault.
      await db.run(sql`set transaction isolation level repeatable read, read only`);
      for await (const fault of faultsOf(db, agency)) faults.push(`${agency.name}: ${fault}.`);
    });
  }
  return faults;
}

export const verifyRegister = {
  name: 'verify-register',
  operands: [],
  summary: 'Checks that no register has been altered',
  async run(services, operands, print) {
    const faults = await registerFaults(services);
    if (faults.length > 0) throw new SetupError(faults.join('\n'));
    print('Every register is intact.');
  },
};
