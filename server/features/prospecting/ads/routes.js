import { pageOf } from '@linteau/core/fields.js';
import {
  adAnswer,
  adEdit,
  adInsightAnswer,
  adQuery,
  conversionInput,
  leadInput,
} from '@linteau/core/prospecting/ads.js';
import { adConsentInput, attemptInput } from '@linteau/core/prospecting/canvassing.js';
import { convertAd } from './conversion.js';
import { getAd, listAds } from './queries.js';
import {
  createLead,
  logAttempt,
  readInsight,
  recordConsent,
  recordObjection,
  updateAd,
  writeLetter,
} from './service.js';

const actionRoute = (path, summary, handler, body) => ({
  method: 'POST',
  url: `/ads/:id/${path}`,
  summary: `${summary}, and answers the ad`,
  status: 201,
  body,
  answer: adAnswer,
  handler,
});

export const adRoutes = [
  {
    method: 'GET',
    url: '/ads',
    summary: 'Private sellers’ ads, latest first',
    query: adQuery,
    answer: pageOf(adAnswer),
    handler: listAds,
  },
  {
    method: 'POST',
    url: '/ads',
    summary: 'Adds a lead seen in the street',
    status: 201,
    body: leadInput,
    answer: adAnswer,
    handler: createLead,
  },
  { method: 'GET', url: '/ads/:id', summary: 'One ad', answer: adAnswer, handler: (ctx) => getAd(ctx, ctx.params.id) },
  {
    method: 'PATCH',
    url: '/ads/:id',
    summary: 'Changes an ad or adds a note. A follow-up date keeps one task',
    body: adEdit,
    answer: adAnswer,
    handler: updateAd,
  },
  {
    method: 'GET',
    url: '/ads/:id/insight',
    summary: 'How many buyers would match an ad, and the same home on other sources',
    answer: adInsightAnswer,
    handler: readInsight,
  },
  actionRoute('consent', 'Records what the seller agrees to', recordConsent, adConsentInput),
  actionRoute('attempts', 'Logs a call or a text', logAttempt, attemptInput),
  actionRoute('letter', 'Puts a letter to the seller among those to post', writeLetter),
  actionRoute('objection', 'Puts the seller on the do-not-contact list', recordObjection),
  actionRoute('convert', 'Makes a seller and a draft property, once', convertAd, conversionInput),
];
