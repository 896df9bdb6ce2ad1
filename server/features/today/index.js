import { z } from 'zod';
import { date } from '@linteau/core/fields.js';
import { countUpTo100, sql } from '../../platform/sql.js';

const overview = {
  fields: {
    date,
    availableCount: z.int(),
    started: z.object({ property: z.boolean(), mandate: z.boolean(), search: z.boolean() }),
  },
  async read({ db, agency, today }) {
    const { availableCount, ...started } = await db.one(sql`select
      ${countUpTo100(sql`properties where agency_id = ${agency.id} and status = 'available'`)} as available_count,
      exists (select from properties where agency_id = ${agency.id}) as property,
      exists (select from mandates where agency_id = ${agency.id}) as mandate,
      exists (select from criteria where agency_id = ${agency.id}) as search`);
    return { date: today, availableCount, started };
  },
};

/** Today is made of the parts, `{fields, read(ctx)}`, that the features below offer under `today`. */
export default function todayOf(features) {
  const parts = [overview, ...features.flatMap(({ today }) => today ?? [])];
  return {
    routes: [
      {
        method: 'GET',
        url: '/today',
        summary: 'What the member has to do, in one request. Counts stop at 100',
        answer: z.object(Object.assign({}, ...parts.map(({ fields }) => fields))),
        handler: async (ctx) => Object.assign({}, ...(await Promise.all(parts.map(({ read }) => read(ctx))))),
      },
    ],
  };
}
