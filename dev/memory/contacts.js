import {
  activityChanges,
  callInput,
  contactEdit,
  contactInput,
  contactQuery,
  editContact,
  newContact,
} from '@linteau/core/contacts.js';
import { criteriaInput, criteriaQuery, newCriteria } from '@linteau/core/criteria.js';
import { found } from '@linteau/core/refusal.js';
import { contactSearchText, contactSearchWords, hasWords } from '@linteau/core/search.js';
import { fold } from '@linteau/core/text.js';
import { pageOf, put, recordsOf } from './records.js';

const theContact = (ctx) => found(ctx.own('contacts').get(ctx.params.id));
const change = (ctx, changesOf) =>
  put(ctx, 'contacts', { ...theContact(ctx), ...changesOf(theContact(ctx)), updatedAt: ctx.now });

function list(ctx) {
  const { kind, ownerMemberId, mine, inactive, q } = ctx.query;
  const contacts = recordsOf(ctx, 'contacts', { inactive, ownerMemberId: mine ? ctx.member.id : ownerMemberId })
    .filter((contact) => !kind || [kind, 'both'].includes(contact.kind))
    .filter((contact) => !q || hasWords(contactSearchText(contact), contactSearchWords(q)));
  return pageOf(
    ctx,
    contacts.sort((left, right) => (fold(left.name) < fold(right.name) ? -1 : 1)),
  );
}

export default {
  routes: [
    { method: 'GET', url: '/contacts', query: contactQuery, handler: list },
    {
      method: 'POST',
      url: '/contacts',
      status: 201,
      body: contactInput,
      handler: (ctx) => put(ctx, 'contacts', newContact(ctx.body, ctx)),
    },
    { method: 'GET', url: '/contacts/:id', handler: theContact },
    {
      method: 'PATCH',
      url: '/contacts/:id',
      body: contactEdit,
      handler: (ctx) => change(ctx, (contact) => editContact(contact, ctx.body, ctx)),
    },
    {
      method: 'POST',
      url: '/contacts/:id/calls',
      status: 201,
      body: callInput,
      handler: (ctx) => change(ctx, (contact) => activityChanges(contact, ctx.body.at ?? ctx.now, ctx)),
    },
    {
      method: 'POST',
      url: '/contacts/:id/criteria',
      status: 201,
      body: criteriaInput,
      handler: (ctx) => put(ctx, 'criteria', newCriteria(ctx.body, { ...ctx, contact: theContact(ctx) })),
    },
    {
      method: 'GET',
      url: '/criteria',
      query: criteriaQuery,
      handler: (ctx) => pageOf(ctx, recordsOf(ctx, 'criteria', { contactId: ctx.query.contactId })),
    },
  ],
};
