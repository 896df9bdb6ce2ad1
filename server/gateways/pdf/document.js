import pdfmake from 'pdfmake';
import { BRAND } from '@linteau/core/brand.js';
import { INTER } from './fonts.js';

pdfmake.setFonts({ Inter: INTER });
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy((path) => Object.values(INTER).includes(path));

const footerOf =
  (text, [side] = [40]) =>
  (page, pages) => ({
    columns: [text, { text: `${page} / ${pages}`, width: 60, alignment: 'right' }],
    margin: [side, 12],
    fontSize: 7,
    color: BRAND.slate,
  });

export default function renderDocument({ footerText, defaultStyle, ...definition }) {
  const frame = {
    pageSize: 'A4',
    footer: footerText && footerOf(footerText, definition.pageMargins),
    defaultStyle: { font: 'Inter', fontSize: 10, color: BRAND.ink, ...defaultStyle },
  };
  return pdfmake.createPdf({ ...frame, ...definition }).getBuffer();
}
