import { propertyTitle } from '@linteau/core/format.js';
import { markup } from '@linteau/core/html.js';
import { fieldName, label } from '@linteau/core/language.js';
import { agencyPageUrl, keyFactsOf, placeLine, tagsOf } from '@linteau/core/listing/ads.js';
import { energyScales } from '@linteau/core/listing/energyScales.js';
import { PROPERTY_TYPES, TRANSACTIONS } from '@linteau/core/properties/schemas.js';
import { linkTo, listLink, listOf, page, priceLine, smallPhoto } from './frame.js';
import { listMarkup } from './structuredData.js';
import { textsIn } from './texts.js';

const NO_PHOTO = markup`<svg viewBox="0 0 150 100" aria-hidden="true"><path d="M75 30 52 50h6v20h13V57h8v13h13V50h6z"/></svg>`;

function card(site, ad) {
  const { language } = site.agency;
  const [cover] = ad.photos;
  return markup`<a class="card" href="${linkTo(site, ad.url)}">
${cover ? markup`<img alt="" loading="lazy" src="${smallPhoto(cover)}">` : NO_PHOTO}${listOf('tags', tagsOf(ad, language))}
<div><p class="place">${placeLine(ad)}</p><h2>${propertyTitle(ad, language)}</h2>${priceLine(ad, language)}
${listOf('chips', keyFactsOf(ad, language))}${ad.mentions.fees && markup`<p class="small">${ad.mentions.fees}</p>`}
${energyScales(ad, language)}</div></a>`;
}

export function agencyPage(site, { ads, filters, nextBefore }) {
  const { language } = site.agency;
  const text = textsIn(language);

  function choices(name, values, { any, group }) {
    const links = [undefined, ...values].map(
      (value) =>
        markup`<a href="${listLink(site, { ...filters, [name]: value })}" aria-current="${String(filters[name] === value)}">${value ? label(group, value, language) : text(any)}</a>`,
    );
    return markup`<nav aria-label="${fieldName(name, language)}">${links}</nav>`;
  }

  return page(site, {
    title: text('ourListings'),
    head: markup`<link rel="canonical" href="${agencyPageUrl(site.publicUrl, site.agency.id)}">${listMarkup(ads)}`,
    content: markup`<h1>${text('ourListings')}</h1>
<div class="filters">${choices('transaction', TRANSACTIONS, { any: 'all', group: 'adKind' })}${choices('type', PROPERTY_TYPES, { any: 'anyType', group: 'propertyType' })}</div>
${ads.length > 0 ? markup`<div class="cards">${ads.map((ad) => card(site, ad))}</div>` : markup`<section class="alone"><p>${text('none')}</p></section>`}
${nextBefore && markup`<a class="button alone" rel="next" href="${listLink(site, { ...filters, before: nextBefore })}">${text('more')}</a>`}`,
  });
}
