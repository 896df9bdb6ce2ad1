import {
  acceptInviteInput,
  agencyAnswer,
  agencyInput,
  confirmInput,
  inviteInput,
  signInInput,
  signUpInput,
} from '@linteau/core/accounts.js';
import { blanks, listQuery } from '@linteau/core/fields.js';
import { requireManager } from '@linteau/core/permissions.js';
import { invalid, Refusal } from '@linteau/core/refusal.js';
import { pageOf } from './records.js';

const digits = (length) => [...crypto.getRandomValues(new Uint8Array(length))].map((byte) => byte % 10).join('');
const post = (url, access, body, handler, status) => ({ method: 'POST', url, access, body, handler, status });

function startSession({ table, newId }, user) {
  const token = newId();
  table('sessions').set(token, user.id);
  return { token };
}

function mailCode({ table, mails }, code, details) {
  table('codes').set(code, details);
  mails.push({ to: details.email, subject: code });
}

function redeem({ table, body }) {
  const details = table('codes').get(body.code);
  if (!details || (body.email && body.email !== details.email)) throw invalid({ code: 'wrong_code' });
  table('codes').delete(body.code);
  return details;
}

function join({ table, newId, user, member: current }, { agencyId, role }) {
  if (current) throw new Refusal('already_member');
  const member = {
    id: newId(),
    agencyId,
    role,
    userId: user.id,
    displayName: user.displayName,
    email: user.email,
    phone: null,
    active: true,
  };
  table('members').set(member.id, member);
  return member;
}

function confirm(ctx) {
  const user = { ...redeem(ctx), id: ctx.newId() };
  ctx.table('users').set(user.id, user);
  return startSession(ctx, user);
}

function signIn(ctx) {
  const user = [...ctx.table('users').values()].find(
    ({ email, password }) => email === ctx.body.email && password === ctx.body.password,
  );
  if (!user) throw new Refusal('wrong_credentials');
  return startSession(ctx, user);
}

function createAgency(ctx) {
  const defaults = { ...blanks(agencyAnswer.shape), timeZone: 'Europe/Paris', language: 'fr', firstMandateNumber: 1 };
  const agency = { ...defaults, ...ctx.body, id: ctx.newId(), websiteFeedToken: ctx.newId(), createdAt: ctx.now };
  join(ctx, { agencyId: agency.id, role: 'manager' });
  ctx.table('agencies').set(agency.id, agency);
  return agency;
}

function invite(ctx) {
  requireManager(ctx.member);
  mailCode(ctx, `${digits(5)}-${digits(5)}`, { ...ctx.body, agencyId: ctx.agency.id });
  return ctx.body;
}

export default {
  routes: [
    post('/auth/sign-up', 'public', signUpInput, (ctx) => mailCode(ctx, digits(6), ctx.body)),
    post('/auth/confirm', 'public', confirmInput, confirm),
    post('/auth/sign-in', 'public', signInInput, signIn),
    post('/agencies', 'user', agencyInput, createAgency, 201),
    post('/invites', 'member', inviteInput, invite, 201),
    post('/invites/accept', 'user', acceptInviteInput, (ctx) => join(ctx, redeem(ctx))),
    {
      method: 'GET',
      url: '/me',
      access: 'user',
      handler: ({ user, member, agency }) => ({ user: { ...user, password: undefined }, member, agency }),
    },
    {
      method: 'GET',
      url: '/members',
      query: listQuery(),
      handler: (ctx) =>
        pageOf(
          ctx,
          [...ctx.table('members').values()].filter(({ agencyId }) => agencyId === ctx.agency.id),
        ),
    },
  ],
};
