import { randomUUID } from 'node:crypto';
import { attemptChanges, consentChanges } from '@linteau/core/prospecting/canvassing.js';
import { editAd, followUpTask, logged, newLead, taskEnding, taskRefOf } from '@linteau/core/prospecting/followUp.js';
import { say } from '@linteau/core/language.js';
import { adDetails } from '@linteau/core/prospecting/ads.js';
import { Refusal } from '@linteau/core/refusal.js';
import { recordEvent } from '../../../platform/events.js';
import { sql } from '../../../platform/sql.js';
import { requireActiveMember } from '../../accounts/members.js';
import { matchingBuyers } from '../../matching/scoring.js';
import { sendOrRefuse } from '../../messages/byHand.js';
import { locate } from '../../places/geocoder.js';
import { identifyAddress } from '../../places/streetLines.js';
import { closeTask, ensureTask } from '../../tasks/automatic.js';
import { addObjections } from '../objections.js';
import { getAd, insertAds, writeAd } from './queries.js';
import { flagTwins, twinsOf } from './twins.js';

const UNNAMED_SELLER = ['To the owner', 'À l’attention du propriétaire'];

export const lockAd = (ctx) => getAd(ctx, ctx.params.id, { lock: true });

export async function createLead(ctx) {
  const lead = newLead({ id: randomUUID(), ...ctx.body }, ctx);
  await requireActiveMember(ctx, 'assigneeId', lead.assigneeId ?? undefined);
  await insertAds(ctx, [lead]);
  await flagTwins(ctx, [lead]);
  return getAd(ctx, lead.id);
}

/** Writes changes that the rules have allowed, and keeps the ad's one task in step. `before` must be locked. */
export async function changeAd(ctx, before, changes) {
  const changed = (...fields) => fields.some((field) => field in changes);
  if (changed(...Object.keys(adDetails))) await flagTwins(ctx, [{ ...before, ...changes }]);
  const ad = await writeAd(ctx, before, changes);
  if (before.nextFollowUp && !ad.nextFollowUp) await closeTask(ctx, taskRefOf(ad), taskEnding(changes));
  if (ad.nextFollowUp && changed('state', 'nextFollowUp', 'assigneeId', 'title'))
    await ensureTask(ctx, followUpTask(ad, ctx.agency), { reopen: changed('state', 'nextFollowUp') });
  return ad;
}

export async function updateAd(ctx) {
  const before = await lockAd(ctx);
  const changes = editAd(before, ctx.body, ctx);
  await requireActiveMember(ctx, 'assigneeId', changes.assigneeId ?? undefined);
  return changeAd(ctx, before, changes);
}

export async function recordConsent(ctx) {
  const ad = await lockAd(ctx);
  return changeAd(ctx, ad, consentChanges(ad, ctx.body, ctx));
}

/** An attempt is a fact, so it is logged whatever the rules would have said of it. */
export async function logAttempt(ctx) {
  const before = await lockAd(ctx);
  const ad = await changeAd(ctx, before, attemptChanges(before, ctx.body, ctx));
  if (ctx.body.channel === 'call')
    await recordEvent(ctx, 'call.logged', { subjectId: ad.id, data: { note: null, at: ad.log.at(-1).at } });
  return ad;
}

export async function recordObjection(ctx) {
  const ad = await lockAd(ctx);
  const entries = await addObjections(ctx, { phone: ad.phone, postalAddress: ad.address });
  if (entries.length === 0) throw new Refusal('ad_has_no_details');
  return changeAd(ctx, ad, ad.state === 'converted' ? {} : editAd(ad, { state: 'refused' }, ctx));
}

export async function writeLetter(ctx) {
  const ad = await lockAd(ctx);
  const place = ad.address && identifyAddress(ad.address);
  if (ad.objection) throw new Refusal('ad_objected');
  if (!place || !(place.isNumbered || ad.sellerName)) throw new Refusal('ad_needs_address');
  const lastId = ad.log.findLast((entry) => entry.event === 'letter')?.changes.messageId;
  if (lastId && (await ctx.db.one(sql`select id from messages where id = ${lastId} and status = 'queued'`)))
    throw new Refusal('ad_letter_waiting');

  const contact = { name: ad.sellerName ?? say(UNNAMED_SELLER, ctx.agency.language), postalAddress: ad.address };
  const { queued } = await sendOrRefuse(ctx, [{ contact, channel: 'letter', builtIn: 'privateSeller' }]);
  return changeAd(ctx, ad, {
    ...(ad.state === 'new' && { state: 'contacted' }),
    assigneeId: ad.assigneeId ?? ctx.member.id,
    log: logged(ad, 'letter', ctx, { changes: { messageId: queued[0].id } }),
  });
}

export async function readInsight(ctx) {
  const ad = await getAd(ctx, ctx.params.id);
  const place = ad.address && (await locate(ctx, ad.address));
  return {
    ...(ad.price
      ? await matchingBuyers(ctx, { ...ad, ...place, transaction: 'sale' })
      : { buyerCount: null, buyers: [] }),
    twins: await twinsOf(ctx, ad),
  };
}

export const handOverAds = ({ db, agency }, { fromId, toId }) =>
  db.run(
    sql`update ads set assignee_id = ${toId} where agency_id = ${agency.id} and assignee_id = ${fromId} and state <> 'converted'`,
  );
