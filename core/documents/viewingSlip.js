import { BRAND } from '../brand.js';
import { localDate, localTime } from '../dates.js';
import { formatDate, formatPhone, propertyTitle } from '../format.js';
import { markup, trusted } from '../html.js';
import { fieldName, say } from '../language.js';
import { numberOf } from '../mandates.js';
import { printFacts, printLayout, printSection } from './printLayout.js';

const TEXTS = {
  title: ['Viewing slip', 'Bon de visite'],
  visitor: ['Visitor', 'Visiteur'],
  viewing: ['Viewing', 'Visite'],
  reference: ['Reference', 'Référence'],
  mandate: ['Mandate no.', 'Mandat n°'],
  date: ['Date', 'Date'],
  moment: ['{{date}} at {{time}}', '{{date}} à {{time}}'],
  shownBy: ['Shown by', 'Assurée par'],
  statement: [
    'The visitor confirms that the agency introduced the property above, and showed it to them on the date stated.',
    'Le visiteur reconnaît que l’agence lui a présenté le bien désigné ci-dessus et le lui a fait visiter à la date indiquée.',
  ],
  scope: [
    'This slip is a record of the viewing. It is neither a mandate nor an offer, and nothing is payable for it.',
    'Ce bon atteste de la visite. Il ne constitue ni un mandat ni une offre, et ne donne lieu à aucun paiement.',
  ],
  privacy: [
    'The agency keeps these details to follow up the viewing. You may ask it to show, correct or erase them.',
    'L’agence conserve ces informations pour le suivi de la visite. Vous pouvez lui demander d’y accéder, de les rectifier ou de les effacer.',
  ],
  visitorSigns: ['The visitor’s signature', 'Signature du visiteur'],
  agentSigns: ['For the agency', 'Pour l’agence'],
};

const STYLE = trusted(`
  .signatures { display: flex; gap: 16px }
  .signatures div { flex: 1; height: 120px; padding: 8px 10px; border: 1px solid ${BRAND.divider}; border-radius: 8px; color: ${BRAND.slate} }`);

/** The slip that a visitor signs, in the agency's language. `agent` and `mandate` are left out when unknown. */
export function viewingSlip({ appointment: { start, contact, property }, agent, mandate, ...letterhead }) {
  const { language, timeZone } = letterhead.agency;
  const text = (key, params) => say(TEXTS[key], language, params);
  const field = (key) => fieldName(key, language);
  const moment = { date: formatDate(localDate(start, timeZone), language, 'long'), time: localTime(start, timeZone) };

  const sections = {
    [text('visitor')]: [
      [field('name'), contact.name],
      [field('phone'), contact.phone && formatPhone(contact.phone)],
    ],
    [field('propertyId')]: [
      [field('description'), propertyTitle(property, language)],
      [field('address'), property.address],
      [text('reference'), property.reference],
      [text('mandate'), mandate && numberOf(mandate)],
    ],
    [text('viewing')]: [
      [text('date'), text('moment', moment)],
      [text('shownBy'), agent?.displayName],
      [field('selfEmployedNumber'), agent?.selfEmployedNumber],
    ],
  };
  const content = markup`${Object.entries(sections).map(([title, facts]) => printSection(title, printFacts(facts)))}
<section><p>${text('statement')}</p><p>${text('scope')}</p></section>
<section class="signatures"><div>${text('visitorSigns')}</div><div>${text('agentSigns')}</div></section>
<p class="small">${text('privacy')}</p>`;

  return {
    name: `${text('title')} ${contact.name}`,
    html: printLayout({ ...letterhead, title: text('title'), content, style: STYLE }),
  };
}
