import { alertState, alertWindowStart, planAlerts } from '@linteau/core/alerts.js';
import { isBuyer } from '@linteau/core/contacts.js';
import { bestScore, matchQuery, nextMatch } from '@linteau/core/matching.js';
import { blockOf } from '@linteau/core/messages.js';
import { propertySummary } from '@linteau/core/properties/schemas.js';
import { queueMessage } from './messages.js';
import { pageOf, put, recordsOf } from './records.js';

function recompute(ctx, contact) {
  const searches = isBuyer(contact) ? recordsOf(ctx, 'criteria', { contactId: contact.id }) : [];
  for (const property of recordsOf(ctx, 'properties')) {
    const pair = { propertyId: property.id, contactId: contact.id };
    const [stored] = recordsOf(ctx, 'matches', pair);
    const match = nextMatch(stored, bestScore(property, searches), property);
    if (match) put(ctx, 'matches', { ...pair, createdAt: ctx.now, ...match });
    else ctx.own('matches').delete(stored?.id);
  }
}

function queueAlerts(ctx, contact) {
  const statusOf = ({ propertyId }) => ctx.own('properties').get(propertyId).status;
  const alerts = () => recordsOf(ctx, 'messages', { contactId: contact.id, purpose: 'alert' });
  alerts()
    .filter((alert) => alert.holdReason && statusOf(alert) !== 'draft')
    .forEach(({ id }) => ctx.own('messages').delete(id));
  if (blockOf(contact, 'email')) return;

  const waiting = recordsOf(ctx, 'matches', { contactId: contact.id, state: 'new' }).filter(
    (match) => !alerts().some(({ propertyId }) => propertyId === match.propertyId),
  );
  const held = alerts().filter(({ holdReason }) => holdReason).length;
  const { send, hold } = planAlerts(
    waiting.map((match) => ({ ...match, propertyStatus: statusOf(match) })),
    { held, used: alerts().length - held },
  );
  for (const match of [...send, ...hold]) {
    const { propertyId, contactId } = match;
    queueMessage(ctx, {
      propertyId,
      contactId,
      name: contact.name,
      channel: 'email',
      purpose: 'alert',
      holdReason: hold.includes(match) ? 'draft' : null,
    });
  }
}

function readMatches(ctx, filters) {
  const windowStart = alertWindowStart(ctx.today, ctx.agency.timeZone);
  return recordsOf(ctx, 'matches', filters)
    .sort((left, right) => right.score - left.score)
    .map((match) => {
      const { propertyId, contactId } = match;
      const [property, contact] = [ctx.own('properties').get(propertyId), ctx.own('contacts').get(contactId)];
      const [message] = recordsOf(ctx, 'messages', { propertyId, contactId, purpose: 'alert' });
      const { id, name, phone, ownerMemberId } = contact;
      return {
        ...match,
        shared: false,
        holderName: null,
        property: propertySummary.parse(property),
        contact: { id, name, phone, ownerMemberId, doNotContact: contact.doNotContact },
        alert: alertState({ match, message, contact, property, windowStart }),
      };
    });
}

export default {
  routes: [
    {
      method: 'GET',
      url: '/matches',
      query: matchQuery,
      handler: (ctx) =>
        pageOf(ctx, readMatches(ctx, { propertyId: ctx.query.propertyId, contactId: ctx.query.contactId })),
    },
  ],
  afterWrite: [recompute, queueAlerts].map(
    (step) => (ctx) => recordsOf(ctx, 'contacts').forEach((contact) => step(ctx, contact)),
  ),
  today: [
    (ctx) => ({
      matches: readMatches(ctx, { state: 'new' }),
      matchCount: recordsOf(ctx, 'matches', { state: 'new' }).length,
    }),
  ],
};
