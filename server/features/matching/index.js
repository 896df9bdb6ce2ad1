import { z } from 'zod';
import { pageOf } from '@linteau/core/fields.js';
import { matchAnswer, matchEdit, matchQuery } from '@linteau/core/matching.js';
import { touches } from '../../platform/events.js';
import { updateMatch } from './answers.js';
import { listMatches, recentMatches } from './queries.js';
import { recomputeMatches } from './scoring.js';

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
      when: touches('type', 'transaction', 'price', 'surfaceM2', 'rooms', 'lat', 'lng', 'status'),
      run: (ctx, { propertyId }) => recomputeMatches(ctx, { propertyId }),
    },
    {
      name: 'matchBuyer',
      on: ['criteria.added', 'criteria.changed', 'criteria.removed', 'contact.changed'],
      when: touches('kind'),
      run: (ctx, { contactId }) => recomputeMatches(ctx, { contactId }),
    },
  ],
};
