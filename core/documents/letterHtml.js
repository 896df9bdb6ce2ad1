import { BRAND } from '../brand.js';
import { markup, trusted } from '../html.js';
import { LETTER_PAGE } from './letter.js';

const { margin, top, address, textTop } = LETTER_PAGE;

// The page has no margin of its own, so that the address is placed from the paper's own corner.
const STYLE = trusted(`
  @page { size: A4; margin: 0 }
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact }
  body { margin: 0; color: ${BRAND.ink}; font: 10.5pt/1.5 Inter, -apple-system, Roboto, Helvetica, Arial, sans-serif; overflow-wrap: anywhere }
  article { position: relative; display: flex; flex-direction: column; width: 210mm; min-height: 292mm; padding: ${top}mm ${margin}mm 10mm; box-decoration-break: clone; white-space: pre-line }
  article + article { break-before: page }
  header { flex: none; width: ${address.left - margin - 10}mm; height: ${textTop - top}mm; color: ${BRAND.slate}; font-size: 8.5pt }
  header img { display: block; max-width: 40mm; max-height: 16mm; margin-bottom: 3mm }
  header b { display: block; color: ${BRAND.navy}; font-size: 15pt; line-height: 1.2 }
  header b::after { content: ''; display: block; width: 10mm; height: 2pt; margin: 2mm 0; background: ${BRAND.gold} }
  address { position: absolute; left: ${address.left}mm; top: ${address.top}mm; width: ${address.width}mm; font-style: normal; line-height: 1.3 }
  p { margin: 0 0 10pt }
  .right { margin-left: ${address.left - margin}mm; padding-bottom: 12pt; break-inside: avoid }
  footer { margin-top: auto; color: ${BRAND.slate}; font-size: 7pt }`);

function articleOf(letter, logo) {
  const [name, ...details] = letter.signature;
  return markup`<article>${[
    markup`<header>${logo && markup`<img alt="" src="${logo}">`}<b>${letter.sender}</b>${letter.senderLines.join('\n')}</header>`,
    markup`<address style="font-size:${letter.addressSize}pt">${letter.address.join('\n')}</address>`,
    markup`<p class="right">${letter.date}</p>`,
    letter.subject && markup`<p><b>${letter.subject}</b></p>`,
    letter.paragraphs.map((paragraph) => markup`<p>${paragraph}</p>`),
    markup`<p class="right"><br><b>${name}</b><br>${details.join('\n')}</p>`,
    markup`<footer>${letter.footer.join('\n')}</footer>`,
  ]}</article>`;
}

/** Letters for the phone's print engine, each from a new sheet. `logo` is a data address. */
export const lettersHtml = ({ agency, logo, letters }) =>
  String(markup`<!doctype html>
<html lang="${agency.language}">
<head><meta charset="utf-8"><title>${agency.name}</title><style>${STYLE}</style></head>
<body>${letters.map((letter) => articleOf(letter, logo))}</body>
</html>`);
