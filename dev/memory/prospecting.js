import { newTask } from '@linteau/core/agenda/tasks.js';
import { adEdit, adQuery, leadInput } from '@linteau/core/prospecting/ads.js';
import { adConsentInput, attemptChanges, attemptInput, consentChanges } from '@linteau/core/prospecting/canvassing.js';
import {
  editAd,
  followUpTask,
  lastDayOnToday,
  newLead,
  taskEnding,
  taskRefOf,
} from '@linteau/core/prospecting/followUp.js';
import { found } from '@linteau/core/refusal.js';
import { pageOf, put, recordsOf } from './records.js';

const theAd = (ctx) => found(ctx.own('ads').get(ctx.params.id));

function keepTask(ctx, ad, changes) {
  const [task] = recordsOf(ctx, 'tasks', { sourceRef: taskRefOf(ad) });
  if (ad.nextFollowUp) {
    const wanted = newTask(followUpTask(ad, ctx.agency), { now: ctx.now });
    put(ctx, 'tasks', { ...wanted, agencyId: ad.agencyId, id: task?.id });
  } else if (task?.state === 'open') put(ctx, 'tasks', { ...task, state: taskEnding(changes) });
}

const changeBy = (rule) => (ctx) => {
  const changes = rule(theAd(ctx), ctx.body, ctx);
  const ad = put(ctx, 'ads', { ...theAd(ctx), ...changes });
  keepTask(ctx, ad, changes);
  return ad;
};

const readToday = (ctx) => ({
  ads: recordsOf(ctx, 'ads', { assigneeId: ctx.member.id }).filter(
    ({ nextFollowUp }) => nextFollowUp && nextFollowUp <= lastDayOnToday(ctx.today),
  ),
  newAdCount: recordsOf(ctx, 'ads', { state: 'new' }).length,
});

// No feed is pulled here, so every ad is a lead.
export default {
  today: [readToday],
  routes: [
    {
      method: 'GET',
      url: '/ads',
      query: adQuery,
      handler: (ctx) => pageOf(ctx, recordsOf(ctx, 'ads', { state: ctx.query.state })),
    },
    {
      method: 'POST',
      url: '/ads',
      status: 201,
      body: leadInput,
      handler: (ctx) => put(ctx, 'ads', newLead({ id: ctx.newId(), ...ctx.body }, ctx)),
    },
    { method: 'GET', url: '/ads/:id', handler: theAd },
    { method: 'PATCH', url: '/ads/:id', body: adEdit, handler: changeBy(editAd) },
    { method: 'POST', url: '/ads/:id/consent', status: 201, body: adConsentInput, handler: changeBy(consentChanges) },
    { method: 'POST', url: '/ads/:id/attempts', status: 201, body: attemptInput, handler: changeBy(attemptChanges) },
  ],
};
