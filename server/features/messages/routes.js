import { contactAnswer } from '@linteau/core/contacts.js';
import { pageOf } from '@linteau/core/fields.js';
import {
  messageAnswer,
  messageQuery,
  previewAnswer,
  replyInput,
  sendAnswer,
  sendInput,
} from '@linteau/core/messages.js';
import { cancelMessage, previewSend, retryMessage, sendByHand } from './byHand.js';
import { getMessage, listMessages } from './queries.js';
import { logReply } from './replies.js';

const SEND_LIMIT = { name: 'sends', by: ({ member }) => member.id, max: 2000, minutes: 60 };

const onMessage = (method, path, summary, work) => ({
  method,
  url: `/messages/:id${path}`,
  summary,
  answer: messageAnswer,
  handler: (ctx) => work(ctx, ctx.params.id),
});

export const messageRoutes = [
  {
    method: 'GET',
    url: '/messages',
    summary: 'The send log, newest first',
    query: messageQuery,
    answer: pageOf(messageAnswer),
    handler: listMessages,
  },
  {
    method: 'POST',
    url: '/messages',
    summary: 'Queues a message for each recipient who may get it',
    status: 201,
    limits: [SEND_LIMIT],
    body: sendInput,
    answer: sendAnswer,
    handler: (ctx) => sendByHand(ctx, ctx.body),
  },
  {
    method: 'POST',
    url: '/messages/preview',
    summary: 'What each recipient would get, or why they are blocked',
    body: sendInput,
    answer: previewAnswer,
    secret: true,
    handler: (ctx) => previewSend(ctx, ctx.body),
  },
  onMessage('GET', '', 'One message', getMessage),
  onMessage('POST', '/retry', 'Queues a failed message again', retryMessage),
  onMessage('POST', '/cancel', 'Cancels a message that is held', cancelMessage),
  {
    method: 'POST',
    url: '/contacts/:id/replies',
    summary: 'Logs a reply, and answers the contact',
    status: 201,
    body: replyInput,
    answer: contactAnswer,
    handler: (ctx) => logReply(ctx, ctx.params.id, ctx.body),
  },
];
