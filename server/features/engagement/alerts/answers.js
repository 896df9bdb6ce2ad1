import { z } from 'zod';
import { listingMarkup } from '@linteau/core/documents/alertMail.js';
import { propertyTitle } from '@linteau/core/format.js';
import { label, say } from '@linteau/core/language.js';
import { MATCH_ANSWERS } from '@linteau/core/matching.js';
import { countAttempt } from '../../../platform/attempts.js';
import { takeTurn } from '../../../platform/context.js';
import { sql } from '../../../platform/sql.js';
import { setMatchState } from '../../matching/answers.js';
import { dataAddressOf } from '../../messages/embeddedPhotos.js';
import { logReply } from '../../messages/replies.js';
import { signedPage } from '../../messages/signedPages.js';
import { readListings } from '../../portfolio/listings.js';
import { ensureTask } from '../../tasks/automatic.js';

const CHANGES_OF_MIND = { name: 'alert answered', max: 10, minutes: 24 * 60 };

/** A title and a text for each state of the page. */
const PAGES = {
  ask: [
    ['What do you think of it?', 'Qu’en pensez-vous ?'],
    [
      'Confirm your answer, and we will tell your agent.',
      'Confirmez votre réponse : nous la transmettrons à votre conseiller.',
    ],
  ],
  interested: [
    ['Thank you, it is noted', 'Merci, c’est noté'],
    [
      'Your agent knows that you are interested, and will be in touch soon.',
      'Votre conseiller sait que ce bien vous intéresse et vous recontactera très vite.',
    ],
  ],
  rejected: [
    ['Thank you for telling us', 'Merci pour votre retour'],
    ['We will not offer you this property again.', 'Nous ne vous proposerons plus ce bien.'],
  ],
  gone: [
    ['This property is no longer available', 'Ce bien n’est plus disponible'],
    [
      'Your answer still helps your agent to find you another.',
      'Votre réponse aidera tout de même votre conseiller à vous en trouver un autre.',
    ],
  ],
};

const TASKS = {
  interested: ['Call {{name}}, who is interested in: {{title}}', 'Rappeler {{name}}, qui s’intéresse à : {{title}}'],
  rejected: [
    'Review the search of {{name}}, who turned down: {{title}}',
    'Revoir la recherche de {{name}}, qui a écarté : {{title}}',
  ],
};

const { urlOf, route } = signedPage('/alerts', 'messages');

export function answerUrlsOf(ctx, messageId) {
  const url = urlOf(ctx, messageId);
  return Object.fromEntries(MATCH_ANSWERS.map((answer) => [answer, `${url}?answer=${answer}`]));
}

async function readAlert(ctx, messageId) {
  const match = await ctx.db.one(sql`select m.id, m.state, g.property_id, g.contact_id from messages g
    left join matches m on m.contact_id = g.contact_id and m.property_id = g.property_id where g.agency_id = ${ctx.agency.id} and g.id = ${messageId}`);
  const [listing] = await readListings(ctx, [match.propertyId]);
  return { match, listing };
}

const isOnOffer = ({ status, mandateNumber }) => status === 'available' && mandateNumber !== null;

async function pageOf(ctx, listing, state, { offered, main }) {
  const [title, text] = PAGES[state].map((pair) => say(pair, ctx.language));
  const buttons = offered.map((answer) => ({
    answer,
    label: label('buyerAnswer', answer, ctx.language),
    main: answer === main,
  }));
  if (!isOnOffer(listing)) return { title, text, buttons };
  const photo = await dataAddressOf(ctx, listing.photoKeys[0]);
  return { title, text, buttons, below: listingMarkup(listing, photo) };
}

// Mail scanners open every link, so this page only asks.
async function ask(ctx, messageId) {
  const { listing } = await readAlert(ctx, messageId);
  return pageOf(ctx, listing, isOnOffer(listing) ? 'ask' : 'gone', { offered: MATCH_ANSWERS, main: ctx.query.answer });
}

async function recordAnswer(ctx, messageId) {
  const { answer } = ctx.body;
  await takeTurn(ctx, 'matches');
  const { match, listing } = await readAlert(ctx, messageId);
  if (match.state !== answer) {
    await countAttempt(ctx, { ...CHANGES_OF_MIND, by: () => messageId });
    const { contactId, propertyId } = match;
    const title = propertyTitle(listing, ctx.language);
    await setMatchState(ctx, match, answer);
    const { name, ownerMemberId } = await logReply(ctx, contactId, {
      channel: 'email',
      text: `${label('buyerAnswer', answer, ctx.language)} (${title})`,
    });
    const task = {
      title: say(TASKS[answer], ctx.language, { name, title }),
      dueAt: ctx.now,
      assigneeId: ownerMemberId,
      contactId,
      propertyId,
    };
    await ensureTask(ctx, { sourceRef: `messages:${messageId}:answer`, ...task }, { reopen: true });
  }
  return pageOf(ctx, listing, answer, { offered: [] });
}

export const alertAnswerRoutes = [
  route({
    method: 'GET',
    summary: 'Asks a buyer what they think of an alert',
    query: z.object({ answer: z.enum(MATCH_ANSWERS).catch('interested') }),
    page: ask,
  }),
  route({
    method: 'POST',
    summary: 'Records a buyer’s answer to an alert',
    body: z.object({ answer: z.enum(MATCH_ANSWERS) }),
    page: recordAnswer,
  }),
];
