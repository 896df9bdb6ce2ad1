import { propertyTitle } from '@linteau/core/format.js';
import { say } from '@linteau/core/language.js';
import { found, Refusal } from '@linteau/core/refusal.js';
import { answerViewingRequest, requestedListing, requireFutureStart } from '@linteau/core/sharing/viewingRequests.js';
import { agencyContext } from '../../../platform/context.js';
import { recordEvent } from '../../../platform/events.js';
import { assignmentsOf, sql, valuesOf } from '../../../platform/sql.js';
import { getProperty } from '../../portfolio/properties/queries.js';
import { closeTask, ensureTask } from '../../tasks/automatic.js';
import { getSharedListing } from '../listings.js';
import { getViewingRequest, requestsOf } from './queries.js';

const TASK_TITLES = {
  asked: ['{{agency}} asks for a viewing: {{listing}}', '{{agency}} demande une visite : {{listing}}'],
  accepted: ['{{agency}} accepts the viewing: {{listing}}', '{{agency}} accepte la visite : {{listing}}'],
  declined: ['{{agency}} declines the viewing: {{listing}}', '{{agency}} refuse la visite : {{listing}}'],
  cancelled: ['{{agency}} calls off the viewing: {{listing}}', '{{agency}} annule la visite : {{listing}}'],
};

const sourceRefOf = ({ id }, state) => `viewing-requests:${id}:${state}`;

/** Each side in its own context, with the one record of its own that its task and history may name. */
async function sidesOf(ctx, { agencyId, memberId, contactId, holderId, propertyId }) {
  const [asker, holder] = [await agencyContext(ctx, ctx.db, agencyId), await agencyContext(ctx, ctx.db, holderId)];
  const { ownerMemberId } = await getProperty(holder, propertyId);
  const sides = [
    { ctx: asker, assigneeId: memberId, link: { contactId } },
    { ctx: holder, assigneeId: ownerMemberId, link: { propertyId } },
  ];
  return agencyId === ctx.agency.id ? sides : sides.toReversed();
}

/** Puts a request's new state in both histories, and gives the other side a task in place of any earlier one. */
async function announce(ctx, request, formerState) {
  const { id, state, listing } = request;
  const [own, other] = await sidesOf(ctx, request);
  const note = (context, { link }, { agency }) =>
    recordEvent(context, 'viewingRequest.changed', {
      subjectId: id,
      ...link,
      data: { state, agencyName: agency.name },
    });
  await note(ctx, own, other.ctx);
  await note(other.ctx, other, ctx);

  if (formerState) {
    for (const side of [own, other])
      await closeTask(side.ctx, sourceRefOf(request, formerState), state === 'cancelled' ? 'cancelled' : 'done');
  }
  if (state === 'cancelled' && formerState === 'asked') return;
  const { language } = other.ctx;
  await ensureTask(other.ctx, {
    sourceRef: sourceRefOf(request, state),
    title: say(TASK_TITLES[state], language, { agency: ctx.agency.name, listing: propertyTitle(listing, language) }),
    dueAt: ctx.now,
    assigneeId: other.assigneeId,
    ...other.link,
  });
}

export async function askForViewing(ctx, input) {
  const listing = await getSharedListing(ctx, input.propertyId);
  if (listing.through.kind === 'outside') throw new Refusal('holder_is_outside');
  requireFutureStart(input.start, ctx.now);
  const row = {
    ...input,
    agencyId: ctx.agency.id,
    memberId: ctx.member.id,
    holderId: listing.agency.id,
    listing: requestedListing.parse(listing),
    createdAt: ctx.now,
  };
  const request = await ctx.db.one(sql`insert into viewing_requests ${valuesOf(row)} returning *`);
  await announce(ctx, request);
  return getViewingRequest(ctx, request.id);
}

export async function answerRequest(ctx, id, edit) {
  const stored = found(await ctx.db.one(sql`select r.* from ${requestsOf(ctx)} and r.id = ${id} for update`));
  const changes = answerViewingRequest({ ...stored, received: stored.holderId === ctx.agency.id }, edit, ctx);
  await ctx.db.run(sql`update viewing_requests set ${assignmentsOf(changes)} where id = ${id}`);
  await announce(ctx, { ...stored, state: changes.state }, stored.state);
  return getViewingRequest(ctx, id);
}

export const handOverRequests = ({ db, agency, now }, { fromId, toId }) =>
  db.run(sql`update viewing_requests set member_id = ${toId}
    where agency_id = ${agency.id} and member_id = ${fromId} and (state = 'asked' or state = 'accepted' and start > ${now})`);
