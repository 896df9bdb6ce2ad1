import { BRAND } from '../brand.js';
import { LETTER_PAGE } from './letter.js';

const points = (millimetres) => (millimetres * 72) / 25.4;
const { margin, top, address, textTop } = LETTER_PAGE;

const box = (left, fromTop, width, stack) => ({
  absolutePosition: { x: points(left), y: points(fromTop) },
  columns: [{ width: points(width), stack }],
});

/** A letter as a pdfmake definition. `logo` is a data address. */
export function letterPdf(letter, logo) {
  const [name, ...details] = letter.signature;
  const indent = points(address.left - margin);
  const letterhead = [
    logo && { image: logo, fit: [points(40), points(16)], marginBottom: 8 },
    { text: letter.sender, bold: true, fontSize: 15, lineHeight: 1, color: BRAND.navy },
    { canvas: [{ type: 'rect', x: 0, y: 0, w: points(10), h: 2, color: BRAND.gold }], margin: [0, 6] },
    { text: letter.senderLines.join('\n'), fontSize: 8.5, color: BRAND.slate },
  ];
  return {
    info: { title: letter.subject ?? letter.sender, author: letter.sender },
    pageMargins: [points(margin), points(top), points(margin), points(24)],
    defaultStyle: { fontSize: 10.5, lineHeight: 1.24 },
    footerText: letter.footer.join('\n'),
    content: [
      box(margin, top, address.left - margin - 10, letterhead.filter(Boolean)),
      box(address.left, address.top, address.width, [
        { text: letter.address.join('\n'), fontSize: letter.addressSize, lineHeight: 1.08 },
      ]),
      { text: letter.date, margin: [indent, points(textTop - top), 0, 22] },
      letter.subject && { text: letter.subject, bold: true, marginBottom: 10 },
      ...letter.paragraphs.map((text) => ({ text, marginBottom: 10 })),
      { stack: [{ text: name, bold: true }, ...details], unbreakable: true, margin: [indent, 16, 0, 0] },
    ].filter(Boolean),
  };
}
