import { z } from 'zod';
import { pageOf } from '@linteau/core/fields.js';
import { mediaKey } from '@linteau/core/photos.js';
import { propertyAnswer, propertyEdit, propertyInput, propertyQuery } from '@linteau/core/properties/schemas.js';
import { getProperty, listProperties } from './queries.js';
import { attachPhoto, createProperty, updateProperty } from './service.js';

export const propertyRoutes = [
  {
    method: 'GET',
    url: '/properties',
    summary: 'Properties, newest first',
    query: propertyQuery,
    answer: pageOf(propertyAnswer),
    handler: listProperties,
  },
  {
    method: 'POST',
    url: '/properties',
    summary: 'Adds a property and places its address',
    status: 201,
    body: propertyInput,
    answer: propertyAnswer,
    handler: (ctx) => createProperty(ctx, ctx.body),
  },
  {
    method: 'GET',
    url: '/properties/:id',
    summary: 'One property',
    answer: propertyAnswer,
    handler: (ctx) => getProperty(ctx, ctx.params.id),
  },
  {
    method: 'PATCH',
    url: '/properties/:id',
    summary: 'Changes a property',
    body: propertyEdit,
    answer: propertyAnswer,
    handler: (ctx) => updateProperty(ctx, ctx.params.id, ctx.body),
  },
  {
    method: 'POST',
    url: '/properties/:id/photos',
    summary: 'Adds an uploaded photo after the others',
    body: z.object({ key: mediaKey }),
    answer: propertyAnswer,
    handler: (ctx) => attachPhoto(ctx, ctx.params.id, ctx.body.key),
  },
];
