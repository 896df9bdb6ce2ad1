import { z } from 'zod';
import { mediaKey, PHOTO_LIMITS, PHOTO_SIZES } from '@linteau/core/photos.js';
import { registerPhoto, servePhoto, storePhoto } from './service.js';

export const photoRoutes = [
  {
    method: 'POST',
    url: '/media',
    summary: 'Stores a photo, upright and without its metadata',
    status: 201,
    limits: [{ name: 'photo uploaded', by: ({ member }) => member.id, max: 3000, minutes: 24 * 60 }],
    upload: { megabytes: PHOTO_LIMITS.megabytes },
    answer: z.object({ key: mediaKey }),
    prepare: (ctx) => storePhoto(ctx, ctx.file.bytes),
    handler: (ctx) => registerPhoto(ctx, ctx.prepared),
  },
  {
    method: 'GET',
    url: '/media/:key',
    summary: 'A photo, or its thumbnail',
    params: { key: mediaKey },
    query: z.object({ size: z.enum(Object.keys(PHOTO_SIZES)).default('full') }),
    produces: 'image/jpeg',
    handler: servePhoto,
  },
];
