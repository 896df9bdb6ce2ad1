import { BRAND } from '../brand.js';
import { formatPhone, formatPrice, propertyTitle } from '../format.js';
import { markup } from '../html.js';
import { label, say } from '../language.js';
import { emailLayout } from './emailLayout.js';

const TEXTS = {
  subject: ['New for you: {{title}}', 'Nouveau pour vous : {{title}}'],
  greeting: ['Hello {{name}},', 'Bonjour {{name}},'],
  lead: ['This property matches your search.', 'Ce bien correspond à votre recherche.'],
  misses: ['Worth knowing: {{misses}}.', 'À noter : {{misses}}.'],
  invitation: [
    'Reply to this e-mail to hear more or to book a viewing.',
    'Répondez à cet e-mail pour en savoir plus ou organiser une visite.',
  ],
  footer: [
    'You agreed to receive alerts from {{agency}}. To stop them, just tell us in a reply.',
    'Vous avez accepté de recevoir les alertes de {{agency}}. Pour les arrêter, il suffit de nous répondre.',
  ],
};

/** The alert for one match, in the agency's language. It names the town and never the street. */
export function alertMail({ agency, agent, contact, property, misses }) {
  const { language } = agency;
  const title = [propertyTitle(property, language), property.city].filter(Boolean).join(' · ');
  const price = formatPrice(property, language);
  const params = {
    title,
    name: contact.name,
    agency: agency.name,
    misses: misses.map((miss) => label('matchMiss', miss, language).toLowerCase()).join(', '),
  };
  const text = (key) => say(TEXTS[key], language, params);
  const caveat = misses.length > 0 && text('misses');
  const signature = [agent.displayName, agent.phone && formatPhone(agent.phone)].filter(Boolean).join(' · ');

  const content = markup`<p style="margin:0 0 16px">${text('greeting')}<br>${text('lead')}</p>
<div style="padding:18px;background:${BRAND.recess};border-radius:12px">
<div style="font-weight:700">${title}</div>
<div style="color:${BRAND.navy};font-size:24px;font-weight:800">${price}</div>
<div style="color:${BRAND.slate};font-size:13px">${caveat}</div>
</div>
<p>${text('invitation')}</p><p style="margin:0;font-weight:700">${signature}</p>`;

  return {
    subject: text('subject'),
    text: [text('greeting'), text('lead'), `${title}\n${price}`, caveat, text('invitation'), signature, text('footer')]
      .filter(Boolean)
      .join('\n\n'),
    html: emailLayout({ language, sender: agency.name, title, content, footer: text('footer') }),
  };
}
