import { activityAnswer, activityQuery } from '@linteau/core/agenda/activity.js';
import { touches } from '../../platform/events.js';
import { countCall, countDeal, countMandate, countMessage, countSaleWithoutDeal, countViewing } from './counting.js';
import { readActivity } from './report.js';

export default {
  routes: [
    {
      method: 'GET',
      url: '/activity',
      summary: 'What each member did in a period, this month by default, and in the one before',
      access: 'manager',
      query: activityQuery,
      answer: activityAnswer,
      handler: readActivity,
    },
  ],
  reactions: [
    { name: 'countCall', on: ['call.logged'], run: countCall },
    { name: 'countMandate', on: ['mandate.entered'], run: countMandate },
    { name: 'countMessage', on: ['message.sent'], when: ({ memberId }) => memberId !== null, run: countMessage },
    {
      name: 'countViewing',
      on: ['appointment.booked', 'appointment.moved', 'appointment.changed', 'appointment.closed'],
      run: countViewing,
    },
    { name: 'countDeal', on: ['deal.changed', 'deal.ended'], run: countDeal },
    {
      name: 'countSaleWithoutDeal',
      on: ['property.changed', 'deal.changed', 'deal.ended'],
      when: touches('status', 'soldAt'),
      run: countSaleWithoutDeal,
    },
  ],
};
