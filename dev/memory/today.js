import { recordsOf } from './records.js';

const overview = (ctx) => ({
  date: ctx.today,
  availableCount: recordsOf(ctx, 'properties', { status: 'available' }).length,
  started: {
    property: ctx.own('properties').size > 0,
    mandate: ctx.own('mandates').size > 0,
    search: ctx.own('criteria').size > 0,
  },
  // This API holds no enquiries.
  enquiries: [],
  enquiryCount: 0,
});

export default {
  routes: [
    {
      method: 'GET',
      url: '/today',
      handler: (ctx) => Object.assign(overview(ctx), ...ctx.offered('today').map((read) => read(ctx))),
    },
  ],
};
