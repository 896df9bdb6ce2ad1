import { say } from '@linteau/core/language.js';
import { sql } from '../../platform/sql.js';
import { findContact } from '../contacts/queries.js';
import { setConsents } from '../contacts/service.js';
import { signedPage } from './signedPages.js';

const TEXTS = {
  ask: ['Stop our e-mails?', 'Vous désinscrire ?'],
  effect: [
    'You will get no more alerts, reports or other e-mails from {{name}}.',
    '{{name}} ne vous enverra plus ni alerte, ni compte rendu, ni autre e-mail.',
  ],
  confirm: ['Unsubscribe', 'Me désinscrire'],
  done: ['You are unsubscribed', 'Votre désinscription est enregistrée'],
};

const { urlOf, route } = signedPage('/unsubscribe', 'contacts');
export const unsubscribeUrlOf = urlOf;

// Someone who has been erased is no contact any more, and is told that they are unsubscribed.
function pageOf({ agency, language }, { consentEmail } = {}) {
  const text = (key) => say(TEXTS[key], language, agency);
  const buttons = consentEmail ? [{ label: text('confirm'), answer: 'stop', main: true }] : [];
  return { title: text(consentEmail ? 'ask' : 'done'), text: text('effect'), buttons };
}

// A couple or a duplicate may share the address, and the page promises that nothing more goes to it.
async function unsubscribe(ctx, id) {
  const contact = await findContact(ctx, id);
  const subscribed = await ctx.db.all(sql`select id from contacts
    where agency_id = ${ctx.agency.id} and consent_email and (id = ${contact?.id} or email = ${contact?.email}) order by id`);
  for (const one of subscribed) await setConsents(ctx, one.id, { consentEmail: false }, 'link');
  return pageOf(ctx);
}

export const unsubscribeRoutes = [
  route({
    method: 'GET',
    summary: 'Asks a client whether to stop e-mails',
    page: async (ctx, id) => pageOf(ctx, await findContact(ctx, id)),
  }),
  route({
    method: 'POST',
    summary: 'Withdraws e-mail consent, from the page or in one click (RFC 8058)',
    page: unsubscribe,
  }),
];
