import { handoverInput, memberAnswer, memberEdit, profileEdit } from '@linteau/core/accounts.js';
import { listQuery, pageOf } from '@linteau/core/fields.js';
import { listMembers } from './members.js';
import { handOver, updateMember } from './team.js';

export const teamRoutes = [
  {
    method: 'GET',
    url: '/members',
    summary: 'The agency’s team',
    query: listQuery(),
    answer: pageOf(memberAnswer),
    handler: listMembers,
  },
  {
    method: 'PATCH',
    url: '/me',
    summary: 'Changes the caller’s own profile',
    body: profileEdit,
    answer: memberAnswer,
    handler: (ctx) => updateMember(ctx, ctx.member.id, ctx.body),
  },
  {
    method: 'PATCH',
    url: '/members/:id',
    summary: 'Changes a member’s role, or deactivates them',
    access: 'manager',
    body: memberEdit,
    answer: memberAnswer,
    handler: (ctx) => updateMember(ctx, ctx.params.id, ctx.body),
  },
  {
    method: 'POST',
    url: '/members/:id/handover',
    summary: 'Moves all of a member’s open work to a colleague',
    access: 'manager',
    body: handoverInput,
    answer: memberAnswer,
    handler: (ctx) => handOver(ctx, ctx.params.id, ctx.body),
  },
];
