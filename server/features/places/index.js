import { z } from 'zod';
import { latitude, line, longitude, pageOf } from '@linteau/core/fields.js';
import { PRECISIONS } from '@linteau/core/geo.js';
import { suggestPlaces } from './geocoder.js';
import { importAddresses } from './importAddresses.js';

const placeAnswer = z.object({
  label: z.string(),
  lat: latitude,
  lng: longitude,
  precision: z.enum(PRECISIONS),
  postcode: z.string().nullable(),
  city: z.string().nullable(),
  cityCode: z.string().nullable(),
});

export default {
  commands: [importAddresses],
  routes: [
    {
      method: 'GET',
      url: '/geocode',
      summary: 'Places that an address, or the start of one, may mean, best first',
      query: z.object({ q: line(300) }),
      answer: pageOf(placeAnswer),
      handler: async (ctx) => ({ items: await suggestPlaces(ctx, ctx.query.q), nextCursor: null }),
    },
  ],
};
