import { addressOf, messageQuery, sendInput } from '@linteau/core/messages.js';
import { BUILT_IN_TEMPLATES } from '@linteau/core/messaging/builtInTemplates.js';
import { allBlocked, templateOfSend, writeText } from '@linteau/core/messaging/drafts.js';
import { propertyValues } from '@linteau/core/messaging/placeholders.js';
import { reasonText } from '@linteau/core/messaging/reasons.js';
import { smsParts } from '@linteau/core/messaging/sms.js';
import { templateQuery } from '@linteau/core/messaging/templates.js';
import { found } from '@linteau/core/refusal.js';
import { pageOf, put, recordsOf } from './records.js';

const LANGUAGE = 'en';

/** Nothing is delivered here, so a message stays queued. */
export const queueMessage = (ctx, { holdReason = null, ...values }) =>
  put(ctx, 'messages', {
    status: 'queued',
    attempts: 0,
    createdAt: ctx.now,
    holdReason,
    holdText: holdReason && reasonText({ reason: holdReason }, values.channel, LANGUAGE),
    ...values,
  });

function preview(ctx) {
  const { channel, contactIds, templateId, propertyId } = ctx.body;
  const template = templateOfSend(ctx.body, ctx.own('templates').get(templateId));
  const values = propertyId && {
    property: propertyValues(found(ctx.own('properties').get(propertyId)), ctx.agency.language),
  };
  const outcome = { ready: [], blocked: [], warning: null };
  for (const contactId of new Set(contactIds)) {
    const contact = found(ctx.own('contacts').get(contactId));
    const { stop, ...text } = writeText({ ...ctx, channel, template, contact, agent: ctx.member, values });
    const recipient = { contactId, name: contact.name };
    if (stop) outcome.blocked.push({ ...recipient, reason: stop.reason, message: reasonText(stop, channel, LANGUAGE) });
    else
      outcome.ready.push({
        ...recipient,
        ...text,
        address: addressOf(contact, channel),
        parts: channel === 'sms' ? smsParts(text.body) : null,
      });
  }
  return outcome;
}

function send(ctx) {
  const { channel } = ctx.body;
  const { ready, blocked } = preview(ctx);
  if (ready.length === 0) throw allBlocked(blocked, LANGUAGE);
  const holdReason = channel === 'letter' ? 'toPost' : null;
  return {
    queued: ready.map((draft) => queueMessage(ctx, { ...draft, channel, purpose: 'manual', holdReason })),
    blocked,
  };
}

const listOf = (name) => (ctx) => {
  const { limit, cursor, ...filters } = ctx.query;
  return pageOf(ctx, recordsOf(ctx, name, filters));
};

function listTemplates(ctx) {
  if (ctx.own('templates').size === 0) BUILT_IN_TEMPLATES.forEach((template) => put(ctx, 'templates', template));
  return listOf('templates')(ctx);
}

export default {
  routes: [
    { method: 'GET', url: '/messages', query: messageQuery, handler: listOf('messages') },
    { method: 'POST', url: '/messages', status: 201, body: sendInput, handler: send },
    { method: 'POST', url: '/messages/preview', body: sendInput, handler: preview },
    { method: 'GET', url: '/templates', query: templateQuery, handler: listTemplates },
  ],
  today: [(ctx) => ({ letterCount: recordsOf(ctx, 'messages', { holdReason: 'toPost' }).length })],
};
