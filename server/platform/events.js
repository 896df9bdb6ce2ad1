import { later } from '@linteau/core/dates.js';
import { agencyContext } from './context.js';
import { nudgeCall } from './queues.js';
import { sql, valuesOf } from './sql.js';
import { inTurns } from './turns.js';

const MAX_RETRY_SECONDS = 3600;

/**
 * Records a fact, and in the same statement the reactions that it starts. What features offer as `atOnce` runs right here.
 * `propertyId` and `contactId` name the histories that show it, and `subjectId` any other record that it is about.
 */
export async function recordEvent(ctx, kind, { subjectId = null, propertyId = null, contactId = null, data = {} }) {
  const event = {
    agencyId: ctx.agency.id,
    kind,
    subjectId,
    propertyId,
    contactId,
    memberId: ctx.member?.id ?? null,
    data,
    at: ctx.now,
  };
  await storeEvent(ctx, event);
  for (const { on, run } of ctx.offered('atOnce')) if (on.includes(kind)) await run(ctx, event);
}

function storeEvent(ctx, event) {
  const insert = sql`insert into events ${valuesOf(event)}`;
  const names = ctx.reactions.startedBy(event);
  if (names.length === 0) return ctx.db.run(insert);
  return ctx.db.run(sql`
    with event as (${insert} returning agency_id, id, at),
    pending as (insert into pending_reactions (agency_id, event_id, reaction, due_at) select agency_id, id, unnest(${names}::text[]), at from event)
    select ${nudgeCall('reactions')}`);
}

/** Records the same fact about many `{contactId, propertyId}` in one statement. */
export function recordEvents(ctx, kind, subjects) {
  if (ctx.reactions.startedBy({ kind, data: {} }).length > 0)
    return Promise.all(subjects.map((subject) => recordEvent(ctx, kind, subject)));
  return ctx.db.run(sql`insert into events (agency_id, kind, member_id, data, at, contact_id, property_id)
    select ${ctx.agency.id}, ${kind}, ${ctx.member?.id}, '{}', ${ctx.now}, *
    from json_to_recordset(${JSON.stringify(subjects)}) as given ("contactId" uuid, "propertyId" uuid)`);
}

/** A reaction's `when`: true unless the event is an edit that left all these fields alone. */
export const touches =
  (...fields) =>
  ({ data }) =>
    !data.changes || fields.some((field) => field in data.changes);

// A reaction commits together with the removal of its row, so it happens exactly once, whatever is killed when.
const runNextReaction = (services, agencyId) =>
  services.db.transaction(async (db) => {
    const now = services.clock();
    const pending = await db.one(sql`
      select r.id as pending_id, r.reaction, r.attempts,
        e.id, e.agency_id, e.kind, e.subject_id, e.property_id, e.contact_id, e.member_id, e.data, e.at
      from (select * from pending_reactions where agency_id = ${agencyId} and due_at <= ${now} order by due_at, id limit 1 for update skip locked) r
      left join events e on e.id = r.event_id`);
    if (!pending) return false;

    const { pendingId, reaction, attempts, ...event } = pending;
    await db.run(sql`savepoint reaction`);
    try {
      // An erasure may have taken the event away.
      if (event.id) await services.reactions.named(reaction).run(await agencyContext(services, db, agencyId), event);
      await db.run(sql`delete from pending_reactions where id = ${pendingId}`);
    } catch (err) {
      services.log.error({ err, reaction, eventId: event.id }, 'reaction failed');
      const dueAt = later(now, Math.min(2 ** attempts, MAX_RETRY_SECONDS), 'second');
      await db.run(sql`rollback to reaction`);
      await db.run(
        sql`update pending_reactions set attempts = attempts + 1, due_at = ${dueAt} where id = ${pendingId}`,
      );
    }
    return true;
  });

export const reactionQueue = {
  name: 'reactions',
  lanes: 3,
  runNext: inTurns('pending_reactions', runNextReaction, { lanesPerAgency: 2 }),
};
