import { pageOf } from '@linteau/core/fields.js';
import { matchAnswer, matchQuery } from '@linteau/core/matching.js';
import { touches } from '../../platform/events.js';
import { listMatches } from './queries.js';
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
  ],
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
