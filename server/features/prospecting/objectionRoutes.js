import { z } from 'zod';
import { id, pageOf } from '@linteau/core/fields.js';
import { objectionAnswer, objectionInput, objectionQuery } from '@linteau/core/prospecting/objections.js';
import { invalid } from '@linteau/core/refusal.js';
import { identifyAddress } from '../places/streetLines.js';
import { addObjections, listObjections, removeObjection } from './objections.js';

export const objectionRoutes = [
  {
    method: 'GET',
    url: '/objections',
    summary: 'The do-not-contact list, latest first',
    query: objectionQuery,
    answer: pageOf(objectionAnswer),
    handler: listObjections,
  },
  {
    method: 'POST',
    url: '/objections',
    summary: 'Puts a phone number, an e-mail or an address on the do-not-contact list',
    status: 201,
    body: objectionInput,
    answer: z.object({ items: z.array(objectionAnswer) }),
    async handler(ctx) {
      const { postalAddress } = ctx.body;
      if (postalAddress && !identifyAddress(postalAddress)) throw invalid({ postalAddress: 'needs_street_and_town' });
      return { items: await addObjections(ctx, ctx.body) };
    },
  },
  {
    method: 'DELETE',
    url: '/objections/:id',
    summary: 'Takes an entry off the do-not-contact list',
    access: 'manager',
    answer: z.object({ id }),
    handler: (ctx) => removeObjection(ctx, ctx.params.id),
  },
];
