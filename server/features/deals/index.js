import { z } from 'zod';
import { dealAnswer, dealEdit, dealQuery } from '@linteau/core/deals/deals.js';
import { salesAnswer } from '@linteau/core/deals/funnel.js';
import { offerAnswer, offerEdit, offerInput, offerQuery } from '@linteau/core/deals/offers.js';
import { date, pageOf } from '@linteau/core/fields.js';
import { followProperty, updateDeal } from './deals.js';
import { readSales, restage } from './funnel.js';
import { createOffer, updateOffer } from './offers.js';
import { deals, offers } from './queries.js';

export default {
  routes: [
    {
      method: 'GET',
      url: '/offers',
      summary: 'Offers, newest first',
      query: offerQuery,
      answer: pageOf(offerAnswer),
      handler: offers.list,
    },
    {
      method: 'POST',
      url: '/offers',
      summary: 'Records an offer',
      status: 201,
      body: offerInput,
      answer: offerAnswer,
      handler: (ctx) => createOffer(ctx, ctx.body),
    },
    {
      method: 'GET',
      url: '/offers/:id',
      summary: 'One offer',
      answer: offerAnswer,
      handler: (ctx) => offers.get(ctx, ctx.params.id),
    },
    {
      method: 'PATCH',
      url: '/offers/:id',
      summary: 'Revises, counters, refuses or withdraws an offer, or accepts it, which opens a deal',
      body: offerEdit,
      answer: offerAnswer,
      handler: (ctx) => updateOffer(ctx, ctx.params.id, ctx.body),
    },
    {
      method: 'GET',
      url: '/deals',
      summary: 'Deals, newest first',
      query: dealQuery,
      answer: pageOf(dealAnswer),
      handler: deals.list,
    },
    {
      method: 'GET',
      url: '/deals/:id',
      summary: 'One deal',
      answer: dealAnswer,
      handler: (ctx) => deals.get(ctx, ctx.params.id),
    },
    {
      method: 'PATCH',
      url: '/deals/:id',
      summary: 'Changes a deal, completes it, or records that it fell through',
      body: dealEdit,
      answer: dealAnswer,
      handler: (ctx) => updateDeal(ctx, ctx.params.id, ctx.body),
    },
    {
      method: 'GET',
      url: '/activity/sales',
      summary: 'Fees, and the funnel of the enquiries of a period',
      access: 'manager',
      query: z.object({ from: date, to: date }),
      answer: salesAnswer,
      handler: readSales,
    },
  ],
  reactions: [
    {
      name: 'followDealsProperty',
      on: ['property.changed'],
      when: ({ data }) => ['underOffer', 'sold', 'withdrawn'].includes(data.changes?.status?.from),
      run: followProperty,
    },
    {
      name: 'restageEnquiries',
      on: ['appointment.booked', 'appointment.closed', 'offer.made', 'deal.ended'],
      when: ({ contactId }) => Boolean(contactId),
      run: restage,
    },
  ],
};
