import { contactLines, legalLine } from '@linteau/core/documents/printLayout.js';
import { formatMoney, formatPhone } from '@linteau/core/format.js';
import { markup } from '@linteau/core/html.js';
import { agencyPageUrl, priceNoteOf } from '@linteau/core/listing/ads.js';
import { SCALES_STYLE } from '@linteau/core/listing/energyScales.js';
import { STYLE } from './style.js';
import { textsIn } from './texts.js';

/** An address on these pages, which stays embedded if this one is. */
export function linkTo({ embed }, url, params = {}) {
  const query = new URLSearchParams(Object.entries({ ...params, embed: embed && '1' }).filter(([, value]) => value));
  return query.size > 0 ? `${url}?${query}` : url;
}

export const listLink = (site, params) => linkTo(site, agencyPageUrl(site.publicUrl, site.agency.id), params);
export const smallPhoto = (url) => url.replace(/\.jpg$/, '-small.jpg');
export const listOf = (kind, texts) =>
  markup`<ul class="${kind}">${texts.map((text) => markup`<li>${text}</li>`)}</ul>`;

export const priceLine = (ad, language) =>
  markup`<p class="price"><b>${formatMoney(ad.price, language)}</b> ${priceNoteOf(ad, language)}</p>`;

function banner(site) {
  const { id, name, phone, logoKey, websiteUrl } = site.agency;
  const logo = logoKey && markup`<img alt="" src="${site.publicUrl}/agencies/${id}/logo.jpg">`;
  return markup`<header><div class="wrap"><a href="${websiteUrl ?? listLink(site)}">${logo}${name}</a>
${phone && markup`<a href="tel:${phone}">${formatPhone(phone)}</a>`}</div></header>`;
}

const foot = (
  agency,
) => markup`<footer><div class="wrap"><p>${contactLines(agency).join(' · ')}</p><p>${legalLine(agency)}</p>
${agency.feeScheduleUrl && markup`<p><a href="${agency.feeScheduleUrl}" target="_blank" rel="noopener">${textsIn(agency.language)('feeSchedule')}</a></p>`}</div></footer>`;

/** `site` is `{agency, publicUrl, embed}`. An embedded page leaves the banner to the site around it. */
export function page(site, { language = site.agency.language, title, head, content }) {
  const { agency, embed } = site;
  return String(markup`<!doctype html>
<html lang="${language}">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
<title>${[title, agency?.name].filter(Boolean).join(' · ')}</title><link rel="icon" href="data:,">${head}
<style>${SCALES_STYLE}${STYLE}</style></head>
<body>${agency && !embed && banner(site)}<main class="wrap">${content}</main>${agency && foot(agency)}</body>
</html>`);
}

export function gonePage(site, readerLanguage) {
  const language = site.agency?.language ?? readerLanguage;
  const text = textsIn(language);
  return page(site, {
    language,
    title: text('gone'),
    content: markup`<section class="alone"><h1>${text('gone')}</h1><p>${text('goneHint')}</p>
${site.agency && markup`<a class="button main" href="${listLink(site)}">${text('allListings')}</a>`}</section>`,
  });
}
