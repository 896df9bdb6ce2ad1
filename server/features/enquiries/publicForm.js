import { BRAND } from '@linteau/core/brand.js';
import { CONSENTS } from '@linteau/core/consent.js';
import { markup, trusted } from '@linteau/core/html.js';
import { fieldName, say } from '@linteau/core/language.js';
import { listingPageUrl } from '@linteau/core/listing/ads.js';

const TEXTS = {
  title: ['Ask about this property', 'Se renseigner sur ce bien'],
  consentEmail: ['Send me similar properties by e-mail', 'Recevoir par e-mail des biens similaires'],
  consentSms: ['Send me similar properties by text message', 'Recevoir par SMS des biens similaires'],
  consentCalls: [
    '{{agency}} may phone me about other properties, for one year',
    '{{agency}} peut m’appeler pour d’autres biens, pendant un an',
  ],
  send: ['Send', 'Envoyer'],
  notice: [
    '{{agency}} uses your details to answer you, and keeps them three years at most after you last get in touch. Sales calls need your consent. Contact the agency at any time to withdraw a consent, see its proof, or get or erase your data.',
    '{{agency}} utilise vos coordonnées pour vous répondre et les conserve au plus trois ans après votre dernier contact. Le démarchage téléphonique nécessite votre accord. Contactez l’agence à tout moment pour retirer un accord, en obtenir la preuve, consulter vos données ou les effacer.',
  ],
  thanks: ['Thank you, your message has been sent', 'Merci, votre message a bien été envoyé'],
  soon: ['{{agency}} will answer you shortly.', '{{agency}} vous répondra très vite.'],
  back: ['Back to the property', 'Revenir à l’annonce'],
};

const STYLE = trusted(`
  .ask, .ask label { display: grid; gap: 4px; font-size: 14px; font-weight: 600 }
  .ask { gap: 12px }
  .ask input, .ask textarea { width: 100%; min-height: 46px; padding: 10px 12px; border: 1px solid ${BRAND.slate}; border-radius: 10px; font: inherit; font-size: 16px; font-weight: 400 }
  .ask .tick { grid-template-columns: 24px 1fr; align-items: center; gap: 10px; min-height: 32px; font-weight: 400 }
  .ask .tick input { min-height: 24px; accent-color: ${BRAND.navy} }
  .ask [role=alert] { color: #CC2121 }
  .ask button { font: inherit; font-size: 16px; cursor: pointer }`);

export const formTexts =
  ({ name, language }) =>
  (key) =>
    say(TEXTS[key], language, { agency: name });

/** The form, with what was `typed` and the `refusal` if it comes back. No box is ticked but by the visitor. */
export function enquiryForm({ agency, publicUrl }, propertyId, { typed = {}, refusal } = {}) {
  const text = formTexts(agency);
  const valueOf = (name) => (typeof typed[name] === 'string' ? typed[name] : '');
  const alert = (words) => words && markup`<span role="alert">${words}</span>`;
  const field = (name, control) =>
    markup`<label>${fieldName(name, agency.language)}${control}${alert(refusal?.fields?.[name])}</label>`;
  const input = (name, type) =>
    field(
      name,
      markup`<input name="${name}" type="${type}" autocomplete="${type === 'text' ? name : type}" value="${valueOf(name)}" ${name === 'name' && 'required'}>`,
    );

  return markup`<section><style>${STYLE}</style><h2>${text('title')}</h2>
<form class="ask" method="post" action="${listingPageUrl(publicUrl, propertyId)}/enquiry">
${!refusal?.fields && alert(refusal?.message)}${input('name', 'text')}${input('email', 'email')}${input('phone', 'tel')}
${field('message', markup`<textarea name="message" rows="4">${valueOf('message')}</textarea>`)}
${CONSENTS.map((name) => markup`<label class="tick"><input type="checkbox" name="${name}" ${valueOf(name) && 'checked'}>${text(name)}</label>`)}
<button class="button main">${text('send')}</button></form><p class="small">${text('notice')}</p></section>`;
}

export function thanks({ agency, publicUrl }, propertyId) {
  const text = formTexts(agency);
  return markup`<section class="alone"><h1>${text('thanks')}</h1><p>${text('soon')}</p>
<a class="button main" href="${listingPageUrl(publicUrl, propertyId)}">${text('back')}</a></section>`;
}
