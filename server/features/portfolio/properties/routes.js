import { z } from 'zod';
import { pageOf } from '@linteau/core/fields.js';
import { clusterAnswer } from '@linteau/core/maps.js';
import { mediaKey } from '@linteau/core/photos.js';
import { propertyAnswer, propertyEdit, propertyInput, propertyQuery } from '@linteau/core/properties/schemas.js';
import { getProperty, listProperties, mapProperties } from './queries.js';
import { attachPhoto, createProperty, updateProperty } from './service.js';

export const propertyRoutes = [
  {
    method: 'GET',
    url: '/properties',
    summary: 'Properties, newest or nearest first unless sorted',
    query: propertyQuery,
    answer: pageOf(propertyAnswer),
    handler: listProperties,
  },
  {
    method: 'GET',
    url: '/property-map',
    summary: 'The same properties as markers, 144 at most',
    query: propertyQuery,
    answer: pageOf(clusterAnswer),
    handler: mapProperties,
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
