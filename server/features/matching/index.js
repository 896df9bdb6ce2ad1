import { z } from 'zod';
import { pageOf } from '@linteau/core/fields.js';
import { matchAnswer, matchEdit, matchQuery } from '@linteau/core/matching.js';
import { touches } from '../../platform/events.js';
import { followViewing, updateMatch } from './answers.js';
import { listMatches, recentMatches } from './queries.js';
import { recomputeMatches } from './scoring.js';
import { announceShare, announceStocks, recomputeSharedMatches } from './sharedStock.js';

const SCORED = ['type', 'transaction', 'price', 'surfaceM2', 'rooms', 'lat', 'lng', 'status'];
const SCORED_ONCE_SHARED = [...SCORED, 'sharedScope', 'showExactAddress'];

export default {
  routes: [
    {
      method: 'GET',
      url: '/matches',
      summary: 'A property’s or a buyer’s matches, best first',
      query: matchQuery,
      answer: pageOf(matchAnswer),
      handler: listMatches,
    },
    {
      method: 'PATCH',
      url: '/matches/:id',
      summary: 'Marks a match interested or rejected',
      body: matchEdit,
      answer: matchAnswer,
      handler: (ctx) => updateMatch(ctx, ctx.params.id, ctx.body),
    },
  ],
  today: [{ fields: { matches: z.array(matchAnswer), matchCount: z.int() }, read: recentMatches }],
  reactions: [
    {
      name: 'matchProperty',
      on: ['property.created', 'property.changed'],
      when: touches(...SCORED),
      run: (ctx, { propertyId }) => recomputeMatches(ctx, { propertyId }),
    },
    {
      name: 'matchBuyer',
      on: ['criteria.added', 'criteria.changed', 'criteria.removed', 'contact.changed', 'contact.merged'],
      when: touches('kind'),
      async run(ctx, { contactId }) {
        await recomputeMatches(ctx, { contactId });
        await recomputeSharedMatches(ctx, { contactId });
      },
    },
    {
      name: 'followViewing',
      on: ['appointment.booked', 'appointment.closed', 'appointment.changed'],
      when: ({ kind, propertyId, contactId, data }) =>
        data.kind === 'viewing' && Boolean(propertyId && contactId && (kind === 'appointment.booked' || data.interest)),
      run: followViewing,
    },
    {
      name: 'announceShare',
      on: ['share.changed'],
      when: ({ data: { fields } }) => fields?.some((field) => SCORED_ONCE_SHARED.includes(field)) ?? true,
      run: announceShare,
    },
    { name: 'announceStocks', on: ['alliance.changed'], run: announceStocks },
    {
      name: 'matchSharedStock',
      on: ['sharedStock.changed'],
      run: (ctx, { data }) => recomputeSharedMatches(ctx, data),
    },
  ],
};
