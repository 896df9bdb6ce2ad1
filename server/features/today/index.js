import { z } from 'zod';
import { date } from '@linteau/core/fields.js';
import { matchAnswer } from '@linteau/core/matching.js';
import { sql } from '../../platform/sql.js';
import { recentMatches } from '../matching/queries.js';

const MATCHES_SHOWN = 10;

const todayAnswer = z.object({
  date,
  matches: z.array(matchAnswer),
  started: z.object({ property: z.boolean(), mandate: z.boolean(), search: z.boolean() }),
});

async function readToday(ctx) {
  const { db, agency, today } = ctx;
  const [matches, started] = await Promise.all([
    recentMatches(ctx, MATCHES_SHOWN),
    db.one(sql`select
      exists (select from properties where agency_id = ${agency.id}) as property,
      exists (select from mandates where agency_id = ${agency.id}) as mandate,
      exists (select from criteria where agency_id = ${agency.id}) as search`),
  ]);
  return { date: today, matches, started };
}

export default {
  routes: [
    {
      method: 'GET',
      url: '/today',
      summary: 'What the member has to do, in one request',
      answer: todayAnswer,
      handler: readToday,
    },
  ],
};
