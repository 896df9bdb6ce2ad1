import { z } from 'zod';
import {
  callInput,
  contactAnswer,
  contactEdit,
  contactInput,
  contactQuery,
  duplicateQuery,
} from '@linteau/core/contacts.js';
import { criteriaAnswer, criteriaEdit, criteriaInput, criteriaQuery } from '@linteau/core/criteria.js';
import { id, pageOf } from '@linteau/core/fields.js';
import { sql } from '../../platform/sql.js';
import { reassignRecords } from '../accounts/members.js';
import { addCriteria, listCriteria, removeCriteria, updateCriteria } from './criteria.js';
import { findLookalikes, getContact, listContacts } from './queries.js';
import { createContact, endLapsedCallConsents, logCall, updateContact } from './service.js';

export default {
  daily: [endLapsedCallConsents],
  handover: [reassignRecords('contacts', 'contact', sql`retired_at is null`)],
  routes: [
    {
      method: 'GET',
      url: '/contacts',
      summary: 'Contacts by name',
      query: contactQuery,
      answer: pageOf(contactAnswer),
      handler: listContacts,
    },
    {
      method: 'POST',
      url: '/contacts',
      summary: 'Adds a contact',
      status: 201,
      body: contactInput,
      answer: contactAnswer,
      handler: (ctx) => createContact(ctx, ctx.body),
    },
    {
      method: 'GET',
      url: '/contacts/:id',
      summary: 'One contact',
      answer: contactAnswer,
      handler: (ctx) => getContact(ctx, ctx.params.id),
    },
    {
      method: 'PATCH',
      url: '/contacts/:id',
      summary: 'Changes a contact',
      body: contactEdit,
      answer: contactAnswer,
      handler: (ctx) => updateContact(ctx, ctx.params.id, ctx.body),
    },
    {
      method: 'GET',
      url: '/contact-duplicates',
      summary: 'Contacts who already have a name, phone or e-mail',
      query: duplicateQuery,
      answer: pageOf(contactAnswer),
      handler: async (ctx) => ({ items: await findLookalikes(ctx, ctx.query), nextCursor: null }),
    },
    {
      method: 'POST',
      url: '/contacts/:id/calls',
      summary: 'Logs a call, and answers the contact',
      status: 201,
      body: callInput,
      answer: contactAnswer,
      handler: (ctx) => logCall(ctx, ctx.params.id, ctx.body),
    },
    {
      method: 'POST',
      url: '/contacts/:id/criteria',
      summary: 'Adds a search to a buyer',
      status: 201,
      body: criteriaInput,
      answer: criteriaAnswer,
      handler: (ctx) => addCriteria(ctx, ctx.params.id, ctx.body),
    },
    {
      method: 'GET',
      url: '/criteria',
      summary: 'Buyers’ searches',
      query: criteriaQuery,
      answer: pageOf(criteriaAnswer),
      handler: listCriteria,
    },
    {
      method: 'PATCH',
      url: '/criteria/:id',
      summary: 'Changes a search',
      body: criteriaEdit,
      answer: criteriaAnswer,
      handler: (ctx) => updateCriteria(ctx, ctx.params.id, ctx.body),
    },
    {
      method: 'DELETE',
      url: '/criteria/:id',
      summary: 'Removes a search',
      answer: z.object({ id }),
      handler: (ctx) => removeCriteria(ctx, ctx.params.id),
    },
  ],
};
