import { sql } from './sql.js';

async function advance({ db, agency }, name, step) {
  const { issued } = await db.one(sql`
    insert into counters as c values (${agency.id}, ${name}, ${step})
    on conflict (agency_id, name) do update set issued = c.issued + excluded.issued
    returning issued`);
  return issued;
}

/** The agency's next number, from 1. The counter stays locked until the transaction ends, so none is skipped. */
export const nextNumber = (ctx, name) => advance(ctx, name, 1);

/** The first of that many next numbers. */
export const nextNumbers = async (ctx, name, count) => (await advance(ctx, name, count)) - count + 1;

/** How many numbers were given out. None can be until the transaction ends. */
export const holdCounter = (ctx, name) => advance(ctx, name, 0);
