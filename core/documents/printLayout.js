import { BRAND, MARK } from '../brand.js';
import { formatPhone } from '../format.js';
import { markup, trusted } from '../html.js';

// iOS ignores a page's margins, so they are the body's padding.
const STYLE = trusted(`
  @page { size: A4; margin: 0 }
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact }
  body { width: 210mm; margin: 0 auto; padding: 14mm 16mm; box-decoration-break: clone; color: ${BRAND.ink}; font: 12px/1.5 Inter, -apple-system, Roboto, Helvetica, Arial, sans-serif; overflow-wrap: anywhere }
  header { display: flex; align-items: center; gap: 14px; padding-bottom: 12px; border-bottom: 3px solid ${BRAND.navy} }
  header img, header svg { flex: none; max-width: 110px; height: 46px; object-fit: contain }
  header b { flex: 1; color: ${BRAND.navy}; font-size: 18px; font-weight: 800 }
  header p { margin: 0; color: ${BRAND.slate}; font-size: 10px; text-align: right; white-space: pre-line }
  h1 { margin: 22px 0 14px; color: ${BRAND.navy}; font-size: 17px; letter-spacing: 1.5px; text-transform: uppercase }
  h1::after { content: ''; display: block; width: 30px; height: 3px; margin-top: 5px; background: ${BRAND.gold} }
  section { padding-top: 16px; break-inside: avoid }
  h2 { margin: 0 0 6px; padding: 5px 10px; border-radius: 5px; background: ${BRAND.navy}; color: ${BRAND.white}; font-size: 11px; letter-spacing: .6px; text-transform: uppercase }
  table { width: 100%; border-collapse: collapse }
  tr { break-inside: avoid }
  tr:nth-child(even) { background: ${BRAND.page} }
  th, td { padding: 5px 10px; text-align: left; vertical-align: top; white-space: pre-line }
  th { color: ${BRAND.slate}; font-weight: 500 }
  .facts th { width: 36% }
  .facts td { font-weight: 600 }
  .amount { text-align: right; white-space: nowrap }
  .small, footer { color: ${BRAND.slate}; font-size: 10px }
  footer { margin-top: 22px; padding-top: 8px; border-top: 1px solid ${BRAND.divider}; text-align: center; break-inside: avoid }`);

const MARK_SVG = markup`<svg viewBox="-14 -14 128 128"><rect x="-14" y="-14" width="128" height="128" rx="26" fill="${BRAND.navy}"/>${MARK.map(
  ({ x, y, width, height, rx }) =>
    markup`<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${rx}" fill="${BRAND.gold}"/>`,
)}</svg>`;

/** How to reach the agency, a line each. */
export const contactLines = ({ postalAddress, phone, email }) =>
  [postalAddress?.replaceAll('\n', ', '), phone && formatPhone(phone), email].filter(Boolean);

/** What business papers must carry: the company, its professional card and its guarantor. */
export const legalLine = ({ name, legalName, registration, cardNumber, guarantor }) =>
  [legalName ?? name, registration, cardNumber, guarantor].filter(Boolean).join(' · ');

export const printSection = (title, content) => markup`<section><h2>${title}</h2>${content}</section>`;

/** `[label, value]` pairs as a striped table. Those with no value are left out. */
export const printFacts = (facts) =>
  markup`<table class="facts">${facts.filter(([, value]) => value).map(([label, value]) => markup`<tr><th>${label}</th><td>${value}</td></tr>`)}</table>`;

/** An A4 document on the agency's letterhead, for the phone's print engine. `logo` is a data address, and `style` trusted CSS. */
export function printLayout({ agency, logo, title, content, style }) {
  return String(markup`<!doctype html>
<html lang="${agency.language}">
<head><meta charset="utf-8"><title>${title}</title><style>${STYLE}${style}</style></head>
<body>
<header>${logo ? markup`<img alt="" src="${logo}">` : MARK_SVG}<b>${agency.name}</b><p>${contactLines(agency).join('\n')}</p></header>
<h1>${title}</h1>
${content}
<footer>${legalLine(agency)}</footer>
</body>
</html>`);
}
