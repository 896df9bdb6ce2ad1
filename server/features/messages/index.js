import { pageOf } from '@linteau/core/fields.js';
import { messageAnswer, messageQuery } from '@linteau/core/messages.js';
import { deliveryQueue } from './delivery.js';
import { listMessages } from './queries.js';

export default {
  routes: [
    {
      method: 'GET',
      url: '/messages',
      summary: 'The send log, newest first',
      query: messageQuery,
      answer: pageOf(messageAnswer),
      handler: listMessages,
    },
  ],
  queues: [deliveryQueue],
};
