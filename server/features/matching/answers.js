import { answerMatch } from '@linteau/core/matching.js';
import { takeTurn } from '../../platform/context.js';
import { recordEvent } from '../../platform/events.js';
import { sql } from '../../platform/sql.js';
import { getMatch } from './queries.js';

/** Records what the buyer thinks of a match, whoever reports it. */
export async function setMatchState(ctx, { id, contactId, ...match }, state) {
  // Another agency's property has no history here.
  const [table, propertyId] = match.shared ? [sql`shared_matches`, null] : [sql`matches`, match.propertyId];
  await ctx.db.run(sql`update ${table} set state = ${state} where agency_id = ${ctx.agency.id} and id = ${id}`);
  await recordEvent(ctx, 'match.answered', { subjectId: id, propertyId, contactId, data: { state } });
}

/** Booking a viewing shows interest, and what the visitor then says has the last word. */
export async function followViewing(ctx, { propertyId, contactId, data: { interest } }) {
  await takeTurn(ctx, 'matches');
  const match = await ctx.db.one(sql`select id, property_id, contact_id, state from matches
    where agency_id = ${ctx.agency.id} and property_id = ${propertyId} and contact_id = ${contactId}`);
  const state = interest === 'none' ? 'rejected' : 'interested';
  if (match && match.state !== state) await setMatchState(ctx, match, state);
}

export async function updateMatch(ctx, id, edit) {
  await takeTurn(ctx, 'matches');
  const match = await getMatch(ctx, id);
  const { state } = answerMatch(match, edit, ctx);
  if (!state) return match;
  await setMatchState(ctx, match, state);
  return getMatch(ctx, id);
}
