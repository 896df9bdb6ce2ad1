import { formatPhone, formatPrice, formatSurface, propertyTitle } from '@linteau/core/format.js';
import { markup } from '@linteau/core/html.js';
import { fieldName, label } from '@linteau/core/language.js';
import { keyFactsOf, placeLine, referenceLine, tagsOf } from '@linteau/core/listing/ads.js';
import { energyScales } from '@linteau/core/listing/energyScales.js';
import { PHOTO_SIZES } from '@linteau/core/photos.js';
import { listLink, listOf, page, priceLine, smallPhoto } from './frame.js';
import { listingMarkup } from './structuredData.js';
import { textsIn } from './texts.js';

const section = (title, content) => markup`<section><h2>${title}</h2>${content}</section>`;
const paragraphs = (texts) => texts.map((text) => text && markup`<p>${text}</p>`);

function gallery({ photos }, language) {
  if (photos.length === 0) return null;
  const nameOf = (index) => textsIn(language)('photo', { number: index + 1, count: photos.length });
  const slides = photos.map(
    (url, index) =>
      markup`<img id="photo-${index + 1}" alt="${nameOf(index)}" loading="${index > 1 ? 'lazy' : 'eager'}" src="${url}" srcset="${smallPhoto(url)} ${PHOTO_SIZES.thumb}w, ${url} ${PHOTO_SIZES.full}w" sizes="88vw">`,
  );
  const thumbs = photos.map(
    (url, index) =>
      markup`<a href="#photo-${index + 1}"><img alt="${nameOf(index)}" loading="lazy" src="${smallPhoto(url)}"></a>`,
  );
  const name = fieldName('photoKeys', language);
  return markup`<div class="gallery" role="group" aria-label="${name}" tabindex="0">${slides}</div>
${photos.length > 1 && markup`<nav class="thumbs" aria-label="${name}">${thumbs}</nav>`}`;
}

function details(ad, language) {
  const text = textsIn(language);
  const facts = Object.entries({
    type: label('propertyType', ad.type, language),
    surfaceM2: formatSurface(ad.surfaceM2, language),
    rooms: ad.rooms,
    bedrooms: ad.bedrooms,
    bathrooms: ad.bathrooms,
    plotM2: ad.plotM2 && formatSurface(ad.plotM2, language),
    floor: ad.floor === 0 ? text('groundFloor') : ad.floor,
    lift: ad.lift !== null && text(ad.lift ? 'yes' : 'no'),
    yearBuilt: ad.yearBuilt,
  }).filter(([, value]) => value);
  const features = ad.features.map((name) => label('feature', name, language));
  return section(
    text('details'),
    markup`<dl>${facts.map(([name, value]) => markup`<div><dt>${fieldName(name, language)}</dt><dd>${value}</dd></div>`)}</dl>
${features.length > 0 && listOf('chips', features)}`,
  );
}

function contact(ad, { name, phone: agencyPhone, email, language }) {
  const text = textsIn(language);
  const phone = ad.agent.phone ?? agencyPhone;
  const subject = encodeURIComponent(referenceLine(ad, language));
  return section(
    text('contact'),
    markup`<p><b>${ad.agent.displayName}</b><br>${name}</p>
${phone && markup`<a class="button main" target="_top" href="tel:${phone}">${formatPhone(phone)}</a>`}
${email && markup`<a class="button" target="_top" href="mailto:${email}?subject=${subject}">${text('write')}</a>`}`,
  );
}

/** `sections` is markup from other features, shown under the contact card. */
export function listingPage(site, ad, sections) {
  const { language } = site.agency;
  const text = textsIn(language);
  const title = propertyTitle(ad, language);
  const { fees, classes, energyCosts, feeSchedule, ...mentions } = ad.mentions;
  const summary = [formatPrice(ad, language), ad.city, ...keyFactsOf(ad, language)].filter(Boolean).join(' · ');

  return page(site, {
    title,
    head: markup`<link rel="canonical" href="${ad.url}"><meta name="description" content="${summary}">
<meta property="og:type" content="website"><meta property="og:url" content="${ad.url}"><meta property="og:title" content="${title}"><meta property="og:description" content="${summary}">
${ad.photos.length > 0 && markup`<meta property="og:image" content="${ad.photos[0]}">`}${listingMarkup(ad)}`,
    content: markup`<a class="back" href="${listLink(site)}">← ${text('allListings')}</a>${gallery(ad, language)}
<div class="columns"><div class="column">
<section>${listOf('tags', tagsOf(ad, language))}<h1>${title}</h1>
<p class="place">${[placeLine(ad), referenceLine(ad, language)].filter(Boolean).join(' · ')}</p>
<div>${priceLine(ad, language)}${fees && markup`<p class="small">${fees}</p>`}</div>${listOf('chips', keyFactsOf(ad, language))}</section>
${ad.description && section(fieldName('description', language), markup`<p class="text">${ad.description}</p>`)}
${details(ad, language)}
${(classes || energyCosts) && section(text('energy'), [energyScales(ad, language) || paragraphs([classes]), paragraphs([energyCosts])])}
${section(text('legal'), [paragraphs(Object.values(mentions)), markup`<p><a href="${ad.agency.feeScheduleUrl}" target="_blank" rel="noopener">${feeSchedule}</a></p>`])}
</div><aside class="column">${contact(ad, site.agency)}${sections}</aside></div>`,
  });
}
