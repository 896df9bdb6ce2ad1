import { localDate } from '@linteau/core/dates.js';
import { sql } from './sql.js';

/** What a service gets when no member is calling: the same context as a request's, for one agency. */
export async function agencyContext(services, db, agencyId) {
  const agency = await db.one(sql`select id, name, time_zone, language from agencies where id = ${agencyId}`);
  const now = services.clock();
  return {
    ...services,
    db,
    now,
    today: localDate(now, agency.timeZone),
    agency,
    member: null,
    language: agency.language,
  };
}

/** Runs `work(ctx)` for an agency, in a transaction of its own. */
export const inAgency = (services, agencyId, work) =>
  services.db.transaction(async (db) => work(await agencyContext(services, db, agencyId)));

/** Makes the agency's other transactions that take the same turn wait for this one. */
export const takeTurn = ({ db, agency }, name) =>
  db.run(sql`select pg_advisory_xact_lock(hashtextextended(${`${name} ${agency.id}`}, 0))`);
