import qrcode from 'qrcode-generator';
import { BRAND } from '../brand.js';
import { contactLines, legalLine } from '../documents/printLayout.js';
import { formatMoney, propertyTitle } from '../format.js';
import { markup, trusted } from '../html.js';
import { label } from '../language.js';
import { keyFactsOf, placeLine, priceNoteOf, referenceLine, tagsOf } from './ads.js';
import { energyScales, SCALES_STYLE } from './energyScales.js';
import { shorten } from './shorten.js';

/**
 * `photos` and `textLength` are for each ad, and `sharedLength` for its text and mentions together.
 * A `largeCover` fills the page's width, and so needs more pixels.
 */
export const PRINT_LAYOUTS = {
  window: { columns: 1, rows: 1, photos: 4, textLength: 420, largeCover: true },
  two: { columns: 1, rows: 2, photos: 2, textLength: 240 },
  four: { columns: 2, rows: 2, photos: 1, textLength: 150 },
  press: { columns: 3, rows: 3, photos: 1, textLength: 100, sharedLength: 830 },
};
const ONE_LINE = 35;

// Mentions are never cut: the photo and the agent's words give way, and past that the ad grows.
// iOS ignores a page's margins, so they are padding.
const STYLE = trusted(`
  @page { size: A4; margin: 0 }
  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact }
  body { color: ${BRAND.ink}; font-family: Inter, -apple-system, Roboto, Helvetica, Arial, sans-serif; line-height: 1.3; overflow-wrap: anywhere }
  .page { display: flex; flex-direction: column; gap: 3mm; width: 210mm; min-height: 284mm; margin: 0 auto; padding: 10mm 10mm 0; box-decoration-break: clone }
  .page + .page { break-before: page }
  header { display: flex; align-items: center; gap: 3mm; padding-bottom: 2mm; border-bottom: .7mm solid ${BRAND.gold}; color: ${BRAND.navy} }
  header img { max-width: 30mm; height: 9mm; object-fit: contain }
  header b { flex: 1; font-size: 15pt; font-weight: 800 }
  header span { max-width: 60%; font-size: 8pt; font-weight: 600; text-align: right }
  footer { color: ${BRAND.slate}; font-size: 6.5pt; text-align: center }
  main { display: grid; flex: 1; gap: 4mm }
  article { display: flex; flex-direction: column; gap: .5em; min-width: 0; break-inside: avoid }
  .photos { display: flex; flex: 1; flex-direction: column; gap: .5em }
  .cover { position: relative; flex: 1; min-height: 12mm; overflow: hidden; border-radius: .6em; background: ${BRAND.recess} }
  .cover img { position: absolute; width: 100%; height: 100%; object-fit: cover }
  .tags { position: absolute; top: .7em; left: .7em; display: flex; flex-wrap: wrap; gap: .4em }
  .tags b { padding: .3em .8em; border-radius: .35em; background: ${BRAND.white}; color: ${BRAND.navy}; font-size: .95em; letter-spacing: .05em; text-transform: uppercase }
  .tags b:first-child { background: ${BRAND.navy}; color: ${BRAND.white} }
  .strip { display: flex; gap: .5em }
  .strip img { flex: 1; min-width: 0; height: 38mm; border-radius: .6em; object-fit: cover }
  .words { display: flex; flex-direction: column; gap: .45em }
  .place { color: ${BRAND.slate}; font-size: .9em; font-weight: 700; letter-spacing: .03em; text-transform: uppercase }
  h2 { color: ${BRAND.navy}; font-size: 1.55em; font-weight: 800; line-height: 1.15 }
  .price b { color: ${BRAND.navy}; font-size: 2.2em; font-weight: 800; line-height: 1; white-space: nowrap }
  .facts, .classes { font-weight: 700 }
  .classes { text-transform: uppercase }
  .foot { display: flex; align-items: center; justify-content: space-between; gap: 1.2em }
  .foot .scales { flex: 1; flex-wrap: nowrap; max-width: 40em; font-size: .85em }
  .qr { flex: none; width: 6em; height: 6em; margin-left: auto }
  .mentions { color: ${BRAND.slate}; font-size: max(.7em, 6pt) }
  .window { font-size: 12pt }
  .window h2 { font-size: 1.9em }
  .window .price b { font-size: 2.9em }
  .two { font-size: 9.5pt }
  .two main { gap: 11mm }
  .two article { flex-direction: row; gap: 5mm }
  .two .words { flex: none; width: 94mm }
  .two .strip { position: relative; flex: 1 }
  .two .strip img { position: absolute; width: 100%; height: 100% }
  .two .foot { margin-top: auto }
  .four { font-size: 8pt }
  .four main { gap: 5mm 6mm }
  .press { font-size: 6.5pt; line-height: 1.2 }
  .press main { gap: 3mm 4mm }
  .press h2 { font-size: 1.3em }
  .press .words { gap: .3em }
  .press .price b { font-size: 1.8em }
  .press .qr { position: absolute; right: 0; bottom: 0; width: 16mm; height: 16mm }
  .press .cover { min-height: 16mm }
  .press .tags { right: 16mm; font-size: .85em }`);

const QUIET_ZONE = 2;

function qrCode(url) {
  const code = qrcode(0, 'L');
  code.addData(url);
  code.make();
  const side = code.getModuleCount();
  let path = '';
  for (let row = 0; row < side; row += 1) {
    for (let column = 0; column < side; column += 1) {
      if (code.isDark(row, column)) path += `M${column + QUIET_ZONE} ${row + QUIET_ZONE}h1v1h-1z`;
    }
  }
  const box = side + 2 * QUIET_ZONE;
  return markup`<svg class="qr" viewBox="0 0 ${box} ${box}" shape-rendering="crispEdges"><rect width="${box}" height="${box}" fill="#fff"/><path d="${path}"/></svg>`;
}

function printedAd(ad, { layout, pictures, language }) {
  const [cover, ...others] = pictures[ad.id] ?? [];
  const { classes, energyCosts, ...smallPrint } = ad.mentions;
  // The press takes the classes in words, which like the energy costs may be no smaller than the ad's text.
  const isPress = layout === 'press';
  const scales = !isPress && energyScales(ad, language);
  const { textLength, sharedLength = Infinity } = PRINT_LAYOUTS[layout];
  const room = Math.min(textLength, sharedLength - Object.values(ad.mentions).join('').length);

  return markup`<article><div class="photos">
<div class="cover">${cover && markup`<img alt="" src="${cover}">`}<div class="tags">${tagsOf(ad, language).map((tag) => markup`<b>${tag}</b>`)}</div>${isPress && qrCode(ad.url)}</div>
${others.length > 0 && markup`<div class="strip">${others.map((picture) => markup`<img alt="" src="${picture}">`)}</div>`}
</div><div class="words">
<p class="place">${[placeLine(ad), referenceLine(ad, language)].filter(Boolean).join(' · ')}</p>
<h2>${shorten(propertyTitle(ad, language), room < 0 ? ONE_LINE : 2 * ONE_LINE)}</h2>
<p class="price"><b>${formatMoney(ad.price, language)}</b> ${priceNoteOf(ad, language)}</p>
<p class="facts">${keyFactsOf(ad, language).join(' · ')}</p>
${ad.description && room >= ONE_LINE && markup`<p>${shorten(ad.description, room)}</p>`}
${!isPress && markup`<div class="foot">${scales}${qrCode(ad.url)}</div>`}
${!scales && classes && markup`<p class="classes">${classes}</p>`}
${energyCosts && markup`<p>${energyCosts}</p>`}
<p class="mentions">${Object.values(smallPrint).join(' — ')}</p>
</div></article>`;
}

/** A4 pages of ads. `pictures` holds each ad's photos under its id, and like `logo` as data addresses. */
export function printAds({ ads, layout, pictures, agency, logo }) {
  const { columns, rows } = PRINT_LAYOUTS[layout];
  const { language } = agency;
  const perPage = columns * rows;
  const grid = trusted(`main { grid-template: repeat(${rows}, auto) / repeat(${columns}, 1fr) }`);
  const pages = Array.from({ length: Math.ceil(ads.length / perPage) }, (_, index) => {
    const own = ads.slice(index * perPage, (index + 1) * perPage);
    // Rows share what room is left, so that a wordy ad borrows from the others. Empty rows keep their full share.
    const isShort = own.length <= perPage - columns;
    return markup`<div class="page">
<header>${logo && markup`<img alt="" src="${logo}">`}<b>${agency.name}</b><span>${contactLines(agency).join(' · ')}</span></header>
<main${isShort && markup` style="grid-template-rows: repeat(${rows}, 1fr)"`}>${own.map((ad) => printedAd(ad, { layout, pictures, language }))}</main>
<footer>${legalLine(agency)}</footer></div>`;
  });
  return String(markup`<!doctype html>
<html lang="${language}">
<head><meta charset="utf-8"><title>${label('printLayout', layout, language)}</title><style>${SCALES_STYLE}${STYLE}${grid}</style></head>
<body class="${layout}">${pages}</body>
</html>`);
}
