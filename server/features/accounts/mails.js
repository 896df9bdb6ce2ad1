import { CODE, INVITE_DAYS } from '@linteau/core/accounts.js';
import { BRAND } from '@linteau/core/brand.js';
import { emailLayout } from '@linteau/core/documents/emailLayout.js';
import { markup } from '@linteau/core/html.js';
import { say } from '@linteau/core/language.js';

const SENDER = 'Linteau';
const NOT_YOU = [
  'If you were not expecting this e-mail, you can ignore it.',
  'Si vous n’attendiez pas cet e-mail, vous pouvez l’ignorer.',
];

const MAILS = {
  signUp: {
    subject: ['{{code}} is your Linteau code', '{{code}} est votre code Linteau'],
    lead: [
      'Welcome. Enter this code in the app to confirm your address. It is valid for {{minutes}} minutes.',
      'Bienvenue. Saisissez ce code dans l’application pour confirmer votre adresse. Il est valable {{minutes}} minutes.',
    ],
  },
  alreadyRegistered: {
    subject: ['You already have a Linteau account', 'Vous avez déjà un compte Linteau'],
    lead: [
      'Someone tried to sign up with this address, which already has an account. Sign in, or choose “Forgot your password?” in the app.',
      'Une inscription a été demandée avec cette adresse, qui a déjà un compte. Connectez-vous, ou choisissez « Mot de passe oublié ? » dans l’application.',
    ],
  },
  reset: {
    subject: ['{{code}} resets your Linteau password', '{{code}} est votre code de réinitialisation Linteau'],
    lead: [
      'Enter this code in the app to choose a new password. It is valid for {{minutes}} minutes.',
      'Saisissez ce code dans l’application pour choisir un nouveau mot de passe. Il est valable {{minutes}} minutes.',
    ],
  },
  invite: {
    subject: ['{{code}} is your invitation to {{agency}}', '{{code}} : votre invitation à rejoindre {{agency}}'],
    lead: [
      '{{inviter}} invites you to join {{agency}} on Linteau. Create your account in the app, then enter this code. It is valid for {{days}} days.',
      '{{inviter}} vous invite à rejoindre {{agency}} sur Linteau. Créez votre compte dans l’application, puis saisissez ce code. Il est valable {{days}} jours.',
    ],
  },
};

export function accountMail(kind, language, details = {}) {
  const params = { ...details, minutes: CODE.minutes, days: INVITE_DAYS };
  const [subject, lead, footer] = [MAILS[kind].subject, MAILS[kind].lead, NOT_YOU].map((pair) =>
    say(pair, language, params),
  );
  const codeBox =
    details.code &&
    markup`<p style="margin:20px 0 0;padding:18px 8px;background:${BRAND.recess};border-radius:12px;color:${BRAND.navy};font-size:28px;font-weight:800;letter-spacing:4px;text-align:center">${details.code}</p>`;
  const content = markup`<p style="margin:0">${lead}</p>${codeBox}`;
  return {
    senderName: SENDER,
    subject,
    text: [lead, details.code, footer].filter(Boolean).join('\n\n'),
    html: emailLayout({ language, sender: SENDER, title: subject, content, footer }),
  };
}
