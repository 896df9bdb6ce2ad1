import { z } from 'zod';
import { id, paragraph } from '@linteau/core/fields.js';
import { say } from '@linteau/core/language.js';
import { found } from '@linteau/core/refusal.js';
import { fold } from '@linteau/core/text.js';
import { readPhone } from '@linteau/core/typed.js';
import { agencyContext } from '../../platform/context.js';
import { RawAnswer } from '../../platform/http/answers.js';
import { sql } from '../../platform/sql.js';
import { setConsents } from '../contacts/service.js';
import { ensureTask } from '../tasks/automatic.js';
import { markSent, stopMessage } from './lastChecks.js';
import { lockMessage, writeMessage } from './queries.js';
import { logReply } from './replies.js';

const MAX_REPLY = 2000;
// Wrongly stopping costs a phone call, and wrongly going on is unlawful: so "stop" counts anywhere in a short reply.
const ASKS_TO_STOP = /^(stop|arret(e[rz]?)?\b|desabonn|desinscri|unsubscribe)|^(\w+ ){1,3}stop( \w+){0,3}$/;
const REPLIED = ['Answer {{name}}’s text: “{{text}}”', 'Répondre au SMS de {{name}} : « {{text}} »'];

const textOf = (value) => (['string', 'number'].includes(typeof value) ? String(value) : '');
const isAmong = (values, status) => (values ?? '').split(',').some((value) => status && fold(value) === fold(status));

async function takeReceipt(ctx, gateway, messageId, status) {
  const message = await lockMessage(ctx, messageId);
  if (message?.channel !== 'sms' || message.attempts === 0 || message.status === 'delivered') return;
  if (isAmong(gateway.deliveredValues, status)) {
    // A receipt can overtake the gateway's own answer.
    if (!message.sentAt) await markSent(ctx, message);
    await writeMessage(ctx, messageId, { status: 'delivered', error: null });
  } else if (isAmong(gateway.failedValues, status) && message.status !== 'failed') {
    await stopMessage(ctx, message, { reason: 'undelivered' });
  }
}

async function takeReply(ctx, from, typed) {
  // Gateways often drop the plus of an international number.
  const phone = readPhone(
    from
      .trim()
      .slice(0, 30)
      .replace(/^(?=[1-9]\d{9})/, '+'),
  );
  const text = paragraph(MAX_REPLY * 3).safeParse(typed.slice(0, MAX_REPLY)).data;
  if (!phone || !text) return;
  // A couple may share a number: the reply is from whoever was texted last, and a STOP holds for both.
  const contacts = await ctx.db
    .all(sql`select id, name, owner_member_id from contacts c where agency_id = ${ctx.agency.id} and phone = ${phone}
    order by (select max(sent_at) from messages where contact_id = c.id and channel = 'sms') desc nulls last, created_at`);
  if (ASKS_TO_STOP.test(fold(text))) {
    for (const contact of contacts) await setConsents(ctx, contact.id, { consentSms: false }, 'stop');
  } else if (contacts.length > 0) {
    const [{ id: contactId, name, ownerMemberId }] = contacts;
    await logReply(ctx, contactId, { text, channel: 'sms' });
    const title = say(REPLIED, ctx.language, { name, text: text.replace(/\s+/g, ' ') });
    await ensureTask(
      ctx,
      { sourceRef: `contacts:${contactId}:textReply`, title, dueAt: ctx.now, assigneeId: ownerMemberId, contactId },
      { reopen: true },
    );
  }
}

async function receive(request) {
  const { agencyId, settings: gateway } = found(
    await request.db.one(
      sql`select agency_id, settings from channel_settings where channel = 'sms' and inbound_token = ${request.params.token}`,
    ),
  );
  const ctx = await agencyContext(request, request.db, agencyId);
  const fields = { ...request.query, ...request.body };
  const receipt = id.safeParse(request.query.receipt);
  if (receipt.success) await takeReceipt(ctx, gateway, receipt.data, textOf(fields[gateway.statusField]));
  else await takeReply(ctx, textOf(fields[gateway.replyFromField]), textOf(fields[gateway.replyTextField]));
  // Kannel would text any words of this answer back to the client.
  return new RawAnswer({ type: 'text/plain', body: '', headers: { 'cache-control': 'no-store' } });
}

const anyFields = z.looseObject({});
const inbound = {
  url: '/sms/:token',
  summary: 'Takes a delivery receipt, a reply or a STOP from the agency’s SMS gateway',
  access: 'public',
  params: { token: z.string().regex(/^[\w-]{43}$/) },
  query: anyFields,
  produces: 'text/plain',
};

export const smsInboundRoutes = [
  { ...inbound, method: 'POST', body: anyFields, handler: receive },
  // The one GET that writes: Kannel has no other way to send a receipt, and this address is never in a mail or on a page.
  { ...inbound, method: 'GET', handler: (ctx) => ctx.db.transaction((db) => receive({ ...ctx, db })) },
];
