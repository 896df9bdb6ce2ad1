import {
  acceptInviteInput,
  agencyAnswer,
  agencyEdit,
  agencyInput,
  inviteAnswer,
  inviteInput,
  meAnswer,
  memberAnswer,
} from '@linteau/core/accounts.js';
import { listQuery, pageOf } from '@linteau/core/fields.js';
import { createAgency, editAgency, readAgency, readMe } from './agencies.js';
import { acceptInvite, listInvites, revokeInvite, sendInvite } from './invites.js';
import { LIMITS } from './limits.js';

// The answer holds the website feed's token.
const answersAgency = { answer: agencyAnswer, secret: true, replay: readAgency };

export const agencyRoutes = [
  {
    method: 'GET',
    url: '/me',
    summary: 'The user, their membership and their agency',
    access: 'user',
    answer: meAnswer,
    handler: readMe,
  },
  {
    method: 'POST',
    url: '/agencies',
    summary: 'Creates an agency, with the caller as its manager',
    access: 'user',
    status: 201,
    body: agencyInput,
    ...answersAgency,
    handler: createAgency,
  },
  {
    method: 'PATCH',
    url: '/agency',
    summary: 'Changes the agency’s details',
    access: 'manager',
    body: agencyEdit,
    ...answersAgency,
    handler: editAgency,
  },

  {
    method: 'GET',
    url: '/invites',
    summary: 'Invitations not yet accepted',
    access: 'manager',
    query: listQuery(),
    answer: pageOf(inviteAnswer),
    handler: listInvites,
  },
  {
    method: 'POST',
    url: '/invites',
    summary: 'Sends an invitation code, replacing any earlier one',
    access: 'manager',
    limits: [LIMITS.invitesSent],
    status: 201,
    body: inviteInput,
    answer: inviteAnswer,
    handler: sendInvite,
  },
  {
    method: 'DELETE',
    url: '/invites/:id',
    summary: 'Revokes an invitation',
    access: 'manager',
    answer: inviteAnswer,
    handler: revokeInvite,
  },
  {
    method: 'POST',
    url: '/invites/accept',
    summary: 'Joins the agency that sent the code',
    access: 'user',
    limits: [LIMITS.invitesTried],
    body: acceptInviteInput,
    answer: memberAnswer,
    handler: acceptInvite,
  },
];
