import {
  activityAnswer,
  activityQuery,
  countedRecordAnswer,
  countedRecordQuery,
} from '@linteau/core/agenda/activity.js';
import { pageOf } from '@linteau/core/fields.js';
import { touches } from '../../platform/events.js';
import { countCall, countDeal, countMandate, countMessage, countSaleWithoutDeal, countViewing } from './counting.js';
import { listCountedRecords } from './records.js';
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
    {
      method: 'GET',
      url: '/activity/records',
      summary: 'The records that one figure counts in a period, latest first: this month’s calls by default',
      access: 'manager',
      query: countedRecordQuery,
      answer: pageOf(countedRecordAnswer),
      handler: listCountedRecords,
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
