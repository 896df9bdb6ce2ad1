import { z } from 'zod';
import { localDate } from '@linteau/core/dates.js';
import { letterAnswer, letterOf } from '@linteau/core/documents/letter.js';
import { id } from '@linteau/core/fields.js';
import { isOnPaper, lettersInput } from '@linteau/core/messages.js';
import { invalid, Refusal } from '@linteau/core/refusal.js';
import { RawAnswer } from '../../platform/http/answers.js';
import { countUpTo100, sql } from '../../platform/sql.js';
import { getAgency } from '../accounts/agencies.js';
import { getMember } from '../accounts/members.js';
import { renderLetter } from './carriers.js';
import { makeLastChecks, markSent, stopMessage } from './lastChecks.js';
import { findMessages, getMessage, writeMessage } from './queries.js';
import { TO_POST } from './stops.js';

async function lockWaitingLetters(ctx) {
  const ids = [...new Set(ctx.body.messageIds)];
  const messages = await findMessages(ctx, ids, { lock: true });
  if (messages.length < ids.length) throw invalid({ messageIds: 'unknown_record' });
  return messages.filter(({ holdReason }) => holdReason === TO_POST.reason);
}

// Printing is a letter's last moment in our hands, so its last checks are made here.
async function prepareBatch(ctx) {
  const letters = [];
  for (const message of await lockWaitingLetters(ctx)) {
    const { parcel, stop } = await makeLastChecks(ctx, message);
    if (stop) await stopMessage(ctx, message, stop);
    if (!parcel) continue;
    await writeMessage(ctx, message.id, { address: parcel.address, memberId: parcel.agent.id });
    letters.push({ id: message.id, ...letterOf(parcel) });
  }
  return { letters };
}

async function markPosted(ctx) {
  const letters = await lockWaitingLetters(ctx);
  for (const letter of letters) await markSent(ctx, letter);
  return { posted: letters.length };
}

async function servePdf(ctx) {
  const message = await getMessage(ctx, ctx.params.id);
  if (!isOnPaper(message) || !message.body) throw new Refusal('not_found');
  const date = localDate(message.sentAt ?? message.createdAt, ctx.agency.timeZone);
  const parcel = { ...message, date, agency: await getAgency(ctx), agent: await getMember(ctx, message.memberId) };
  return new RawAnswer({
    type: 'application/pdf',
    body: await renderLetter(ctx, parcel),
    headers: { 'cache-control': 'no-store' },
  });
}

export const lettersToday = {
  fields: { letterCount: z.int() },
  read: ({ db, agency }) =>
    db.one(
      sql`select ${countUpTo100(sql`messages where agency_id = ${agency.id} and hold_reason = 'toPost'`)} as letter_count`,
    ),
};

export const letterRoutes = [
  {
    method: 'GET',
    url: '/messages/:id/pdf',
    summary: 'A letter or a fax as an A4 PDF',
    produces: 'application/pdf',
    handler: servePdf,
  },
  {
    method: 'POST',
    url: '/letters/batch',
    summary: 'Checks waiting letters once more, and lays out those that may leave',
    body: lettersInput,
    answer: z.object({ letters: z.array(letterAnswer.extend({ id })) }),
    secret: true,
    handler: prepareBatch,
  },
  {
    method: 'POST',
    url: '/letters/posted',
    summary: 'Marks waiting letters as posted',
    body: lettersInput,
    answer: z.object({ posted: z.int() }),
    handler: markPosted,
  },
];
