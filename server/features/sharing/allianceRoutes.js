import { z } from 'zod';
import { acceptInviteInput } from '@linteau/core/accounts.js';
import { pageOf } from '@linteau/core/fields.js';
import {
  allyAnswer,
  groupingAnswer,
  groupingEdit,
  groupingInput,
  partnerInviteInput,
  sharingAnswer,
  sharingDefaults,
  sharingDefaultsEdit,
  sharingInviteAnswer,
} from '@linteau/core/sharing/alliances.js';
import { sql } from '../../platform/sql.js';
import { editDefaults, readDefaults } from './defaults.js';
import { readFeeds } from './feeds/settings.js';
import { editGrouping, endMembership, foundGrouping, readGroupings } from './groupings.js';
import { acceptInvite, makeInvite, previewInvite, readOpenInvites, replayInvite, withdrawInvite } from './invites.js';
import { endPartnership } from './partners.js';
import { listAllies } from './sources.js';

const MAKES_A_CODE = { method: 'POST', status: 201, secret: true, replay: replayInvite, answer: sharingInviteAnswer };
const TAKES_A_CODE = {
  method: 'POST',
  limits: [{ name: 'sharing code tried', by: ({ user }) => user.id, max: 30, minutes: 15 }],
  body: acceptInviteInput,
  answer: allyAnswer,
};

async function readSharing(ctx) {
  return {
    ...(await readDefaults(ctx)),
    partners: (await listAllies(ctx)).filter(({ kind }) => kind === 'partner'),
    groupings: await readGroupings(ctx),
    invites: await readOpenInvites(ctx),
    feeds: await readFeeds(ctx),
    outlets: await ctx.db.all(
      sql`select id, name from portal_accounts where agency_id = ${ctx.agency.id} and for_grouping order by name`,
    ),
  };
}

const managersRoutes = [
  {
    method: 'GET',
    url: '/sharing',
    summary: 'The agency’s sharing default, partners, groupings, open codes and outside groupings',
    answer: sharingAnswer,
    handler: readSharing,
  },
  {
    method: 'PATCH',
    url: '/sharing',
    summary: 'Sets how new mandates are shared',
    body: sharingDefaultsEdit,
    answer: sharingDefaults,
    handler: (ctx) => editDefaults(ctx, ctx.body),
  },
  {
    ...MAKES_A_CODE,
    url: '/partners/invites',
    summary: 'Makes a code with which one agency can become a partner',
    body: partnerInviteInput,
    handler: (ctx) => makeInvite(ctx, ctx.body),
  },
  {
    ...TAKES_A_CODE,
    url: '/partners/preview',
    summary: 'Whom a code would join, and on what terms',
    handler: (ctx) => previewInvite(ctx, ctx.body.code),
  },
  {
    ...TAKES_A_CODE,
    url: '/partners/accept',
    summary: 'Joins the partner or the grouping whose code this is',
    handler: (ctx) => acceptInvite(ctx, ctx.body.code),
  },
  {
    method: 'DELETE',
    url: '/partners/:id',
    summary: 'Ends a partnership, for both sides',
    answer: z.object({}),
    handler: (ctx) => endPartnership(ctx, ctx.params.id),
  },
  {
    method: 'DELETE',
    url: '/sharing-invites/:id',
    summary: 'Withdraws a code that has not been used',
    answer: z.object({}),
    handler: (ctx) => withdrawInvite(ctx, ctx.params.id),
  },
  {
    method: 'POST',
    url: '/groupings',
    summary: 'Founds a grouping',
    status: 201,
    body: groupingInput,
    answer: groupingAnswer,
    handler: (ctx) => foundGrouping(ctx, ctx.body),
  },
  {
    method: 'PATCH',
    url: '/groupings/:id',
    summary: 'Changes the name or the fee split of a grouping that the agency runs',
    body: groupingEdit,
    answer: groupingAnswer,
    handler: (ctx) => editGrouping(ctx, ctx.params.id, ctx.body),
  },
  {
    ...MAKES_A_CODE,
    url: '/groupings/:id/invites',
    summary: 'Makes a code with which one agency can join the grouping',
    handler: (ctx) => makeInvite(ctx, { groupingId: ctx.params.id }),
  },
  {
    method: 'DELETE',
    url: '/grouping-members/:id',
    summary: 'Leaves a grouping, or removes an agency from one that the agency runs',
    answer: z.object({}),
    handler: (ctx) => endMembership(ctx, ctx.params.id),
  },
];

export const allianceRoutes = [
  {
    method: 'GET',
    url: '/partners',
    summary: 'Partners, groupings and outside groupings, each with its fee split',
    answer: pageOf(allyAnswer),
    handler: async (ctx) => ({ items: await listAllies(ctx), nextCursor: null }),
  },
  ...managersRoutes.map((route) => ({ ...route, access: 'manager' })),
];
