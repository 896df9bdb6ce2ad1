import { z } from 'zod';
import {
  enquiryAnswer,
  enquiryEdit,
  enquiryInput,
  enquiryQuery,
  visitorInput,
} from '@linteau/core/enquiries/enquiries.js';
import { inboxAnswer, inboxInput } from '@linteau/core/enquiries/inbox.js';
import { pageOf } from '@linteau/core/fields.js';
import { inboxQueue, readInbox, removeInbox, saveInbox, tryInbox } from './inbox.js';
import { enquiryForm } from './publicForm.js';
import { countEnquiries, enquiriesToday, getEnquiry, listEnquiries } from './queries.js';
import { createEnquiry, handOverEnquiries, markAnswered, updateEnquiry } from './service.js';
import { readForm, SITE_LIMITS, takeForm, takeFromSite } from './visitors.js';

// The answer holds the website's token.
const ofInbox = { url: '/inbox', access: 'manager', answer: inboxAnswer, secret: true };
const INBOX_TRIES = { name: 'inbox tried', by: ({ agency }) => agency.id, max: 30, minutes: 60 };

export default {
  routes: [
    {
      method: 'GET',
      url: '/enquiries',
      summary: 'Enquiries, newest first',
      query: enquiryQuery,
      answer: pageOf(enquiryAnswer),
      handler: listEnquiries,
    },
    {
      method: 'POST',
      url: '/enquiries',
      summary: 'Adds an enquiry, and its person as a contact if they are new',
      status: 201,
      body: enquiryInput,
      answer: enquiryAnswer,
      handler: createEnquiry,
    },
    {
      method: 'GET',
      url: '/enquiries/:id',
      summary: 'One enquiry',
      answer: enquiryAnswer,
      handler: (ctx) => getEnquiry(ctx, ctx.params.id),
    },
    {
      method: 'PATCH',
      url: '/enquiries/:id',
      summary: 'Sorts, assigns, answers or closes an enquiry',
      body: enquiryEdit,
      answer: enquiryAnswer,
      handler: (ctx) => updateEnquiry(ctx, ctx.params.id, ctx.body),
    },
    {
      method: 'POST',
      url: '/listings/:id/enquiry',
      summary: 'The form of an ad’s public page',
      access: 'public',
      body: z.looseObject({}),
      produces: 'text/html',
      prepare: readForm,
      handler: takeForm,
    },
    {
      method: 'POST',
      url: '/feeds/:token/enquiries',
      summary: 'An enquiry from the agency’s own site',
      access: 'public',
      params: { token: z.base64url().max(100) },
      limits: SITE_LIMITS,
      status: 201,
      body: visitorInput,
      answer: z.object({}),
      handler: takeFromSite,
    },
    {
      ...ofInbox,
      method: 'GET',
      summary: 'Where enquiries come in: the mailbox and the site’s address',
      handler: readInbox,
    },
    {
      ...ofInbox,
      method: 'POST',
      summary: 'Tries a mailbox, and reads it from now on',
      limits: [INBOX_TRIES],
      body: inboxInput,
      prepare: tryInbox,
      handler: saveInbox,
    },
    { ...ofInbox, method: 'DELETE', summary: 'Stops reading the mailbox', handler: removeInbox },
  ],
  queues: [inboxQueue],
  reactions: [
    {
      name: 'answerEnquiries',
      on: ['call.logged', 'message.sent', 'appointment.booked'],
      when: ({ kind, contactId, data }) => Boolean(contactId) && (kind !== 'message.sent' || data.purpose === 'manual'),
      run: markAnswered,
    },
  ],
  today: [enquiriesToday],
  handover: [handOverEnquiries],
  enquiryCounts: [countEnquiries],
  listingPageSections: [({ settings }, ad) => enquiryForm({ agency: ad.agency, publicUrl: settings.publicUrl }, ad.id)],
};
