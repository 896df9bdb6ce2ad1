import { contactAnswer } from '@linteau/core/contacts.js';
import { listQuery, pageOf } from '@linteau/core/fields.js';
import { erasureAnswer, erasureInput, erasurePreview, erasureQuery } from '@linteau/core/privacy/erasure.js';
import { mergeInput } from '@linteau/core/privacy/merging.js';
import { erasePerson } from './erasure.js';
import { mergeContacts } from './merging.js';
import { exportPerson } from './personalData.js';
import { listErasures, previewErasure } from './receipts.js';
import { listSilentProspects, purgeStaleLeads } from './retention.js';

export default {
  daily: [purgeStaleLeads],
  routes: [
    {
      method: 'POST',
      url: '/contacts/:id/merge',
      summary: 'Merges a duplicate into this contact',
      body: mergeInput,
      answer: contactAnswer,
      handler: (ctx) => mergeContacts(ctx, ctx.params.id, ctx.body.duplicateContactId),
    },
    {
      method: 'GET',
      url: '/contacts/:id/personal-data',
      summary: 'All that the agency holds on one person, as a file',
      access: 'manager',
      produces: 'application/json',
      handler: exportPerson,
    },
    {
      method: 'GET',
      url: '/contacts/:id/erasure',
      summary: 'Whether a person can be erased, and what would be kept',
      access: 'manager',
      answer: erasurePreview,
      handler: previewErasure,
    },
    {
      method: 'POST',
      url: '/contacts/:id/erasure',
      summary: 'Erases a person for good, and answers what was kept',
      access: 'manager',
      status: 201,
      body: erasureInput,
      answer: erasureAnswer,
      handler: (ctx) => erasePerson(ctx, ctx.params.id),
    },
    {
      method: 'GET',
      url: '/erasures',
      summary: 'Past erasures with their proof of consent, latest first, or those of a phone number or an e-mail',
      access: 'manager',
      query: erasureQuery,
      answer: pageOf(erasureAnswer),
      handler: listErasures,
    },
    {
      method: 'GET',
      url: '/silent-prospects',
      summary: 'Contacts silent for three years, longest first',
      access: 'manager',
      query: listQuery(),
      answer: pageOf(contactAnswer),
      handler: listSilentProspects,
    },
  ],
};
