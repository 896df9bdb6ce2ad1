import { BRAND } from '../brand.js';
import { COMPARABLES } from '../estimates/estimate.js';
import { formatDate, formatMoney, formatPhone, formatPrice, formatSurface, propertyTitle } from '../format.js';
import { markup, trusted } from '../html.js';
import { fieldName, label, say } from '../language.js';
import { printFacts, printLayout, printSection } from './printLayout.js';

const ROWS_PRINTED = 10;

const TEXTS = {
  title: ['Valuation', 'Avis de valeur'],
  date: ['Value on', 'Valeur au'],
  author: ['Prepared by', 'Établi par'],
  value: ['Value', 'Valeur'],
  estimate: ['Estimate', 'Estimation'],
  refined: ['Refined estimate', 'Estimation affinée'],
  range: ['from {{low}} to {{high}}', 'de {{low}} à {{high}}'],
  estimateMethod: [
    'The median price per m², times the surface. The middle half of the comparables lie in this range.',
    'Le prix médian au m², multiplié par la surface. La moitié centrale des références se situe dans cette fourchette.',
  ],
  refinedMethod: [
    'Near, recent and similar homes count for more. About eight prices in ten fall in this range.',
    'Les biens proches, récents et semblables comptent davantage. Environ huit prix sur dix se situent dans cette fourchette.',
  ],
  market: [
    '{{count}} comparables within {{radiusKm}} km, over {{months}} months: price per m²',
    '{{count}} références à moins de {{radiusKm}} km, sur {{months}} mois : prix au m²',
  ],
  closest: ['The closest comparables', 'Les références les plus proches'],
  month: ['Month', 'Mois'],
  source: ['Source', 'Source'],
  perM2: ['Per m²', 'Au m²'],
  approximate: [
    'The address could be placed only at the centre of its town, so the figures are approximate.',
    'L’adresse n’a pu être située qu’au centre de sa commune : les chiffres sont donc approximatifs.',
  ],
  scope: [
    'This opinion is a guide, and not a survey. It takes no account of the home’s condition, floor, outlook or land.',
    'Cet avis est indicatif et ne constitue pas une expertise. Il ne tient compte ni de l’état du bien, ni de son étage, de son exposition ou de son terrain.',
  ],
  credit: [
    'Recorded sales: DGFiP, “Demandes de valeurs foncières”, geolocated by Etalab, under the Licence Ouverte.',
    'Ventes enregistrées : DGFiP, « Demandes de valeurs foncières », géolocalisées par Etalab, sous Licence Ouverte.',
  ],
};

const STYLE = trusted(`
  section { padding-top: 12px }
  .figures { display: flex; gap: 12px }
  .figures div { flex: 1; padding: 10px 14px; border-radius: 8px; background: ${BRAND.page} }
  .figures strong { display: block; color: ${BRAND.navy}; font-size: 26px; font-weight: 800; line-height: 1.25 }
  .figures p { margin: 4px 0 0 }
  .spread { display: flex; gap: 4px; height: 100px; padding: 0 10px }
  .spread div { display: flex; flex: 1; flex-direction: column; justify-content: flex-end; text-align: center; white-space: nowrap }
  .spread i { border-bottom: 1px solid ${BRAND.slate}; border-radius: 3px 3px 0 0; background: ${BRAND.gold} }
  .spread span { font-size: 9px; text-align: left }
  .rows td:first-child::first-letter { text-transform: uppercase }
  .rows th, .rows td { padding: 3px 10px; font-size: 10.5px }`);

// The licence of the public sales forbids making a seller identifiable, and this paper leaves the agency.
const withoutNumber = (address) => address?.replace(/^(.*?,\s*)??\d{1,4}(?!\d)(\s?(bis|ter)\b|[a-z]\b)?,?\s*/i, '');

/** The valuation that an agent leaves with a seller, in the agency's language. `answer` must hold an estimate. */
export function valuation({ query, answer, agent, ...letterhead }) {
  const { language } = letterhead.agency;
  const text = (key, params) => say(TEXTS[key], language, params);
  const field = (key) => fieldName(key, language);
  const money = (euros) => formatMoney(euros, language);
  const peak = Math.max(...answer.spread.map(({ count }) => count));

  const facts = [
    [field('description'), propertyTitle(query, language)],
    [field('address'), query.address],
    [text('date'), formatDate(answer.date, language, 'long')],
    [text('author'), [agent.displayName, agent.phone && formatPhone(agent.phone)].filter(Boolean).join(' · ')],
    [field('selfEmployedNumber'), agent.selfEmployedNumber],
  ];
  function figure(key) {
    const { price, low, high } = answer[key];
    return markup`<div><b>${text(key)}</b><strong>${formatPrice({ ...query, price }, language)}</strong>
${text('range', { low: money(low), high: money(high) })}<p class="small">${text(`${key}Method`)}</p></div>`;
  }
  const bar = ({ from, count }) =>
    markup`<div>${count || ''}<i style="height:${Math.round((66 * count) / peak)}px"></i><span>${money(from)}</span></div>`;
  const row = ({ address, source, date, price, surfaceM2 }) => markup`<tr><td>${withoutNumber(address)}</td>
<td>${label('comparableSource', source, language)}</td><td>${formatDate(date, language, 'month')}</td>
${[formatSurface(surfaceM2, language), money(price), money(Math.round(price / surfaceM2))].map((cell) => markup`<td class="amount">${cell}</td>`)}</tr>`;
  const head = markup`<tr><th>${field('address')}</th><th>${text('source')}</th><th>${text('month')}</th>
${[field('surfaceM2'), field('price'), text('perM2')].map((cell) => markup`<th class="amount">${cell}</th>`)}</tr>`;
  const notes = [answer.approximate && 'approximate', 'scope', answer.publicCount > 0 && 'credit'].filter(Boolean);

  const content = [
    printSection(field('propertyId'), printFacts(facts)),
    printSection(text('value'), markup`<div class="figures">${['estimate', 'refined'].map(figure)}</div>`),
    printSection(
      text('market', { ...answer, months: COMPARABLES.months }),
      markup`<div class="spread small">${answer.spread.map(bar)}</div>`,
    ),
    printSection(
      text('closest'),
      markup`<table class="rows">${head}${answer.comparables.slice(0, ROWS_PRINTED).map(row)}</table>`,
    ),
    markup`<p class="small">${notes.map((key) => text(key)).join(' ')}</p>`,
  ];
  return {
    name: `${text('title')} ${query.address}`,
    html: printLayout({ ...letterhead, title: text('title'), content, style: STYLE }),
  };
}
